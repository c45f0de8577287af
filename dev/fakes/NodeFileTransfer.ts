import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { request as createRequest, type IncomingMessage } from 'node:http';
import { pipeline } from 'node:stream/promises';

import type { FileTransfer, FileTransferRequest } from '@/platform/FileTransfer';

async function sendRequest(
  method: string,
  { url, headers, timeoutMs }: FileTransferRequest,
  body?: Buffer,
): Promise<IncomingMessage & { statusCode: number }> {
  // Without an agent no socket is reused, so a request never meets one that the server is closing.
  const request = createRequest(url, {
    method,
    headers,
    agent: false,
    signal: AbortSignal.timeout(timeoutMs),
  });
  request.end(body);
  const [response] = await once(request, 'response');
  request.on('error', error => response.destroy(error));
  return response;
}

/** Transfers real files over Node's HTTP client. */
export class NodeFileTransfer implements FileTransfer {
  async uploadFile(request: FileTransferRequest): Promise<number> {
    const response = await sendRequest('PUT', request, await readFile(request.path));
    response.resume();
    return response.statusCode;
  }

  async downloadFile(request: FileTransferRequest): Promise<number> {
    const response = await sendRequest('GET', request);
    await pipeline(response, createWriteStream(request.path));
    return response.statusCode;
  }
}
