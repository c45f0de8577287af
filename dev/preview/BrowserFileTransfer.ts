import type { FileTransfer, FileTransferRequest } from '@/platform/FileTransfer';

import type { BrowserFileSystem } from './BrowserFileSystem';

export class BrowserFileTransfer implements FileTransfer {
  constructor(private readonly fileSystem: BrowserFileSystem) {}

  async uploadFile({ url, path, headers, timeoutMs }: FileTransferRequest): Promise<number> {
    const body = this.fileSystem.readBlob(path);
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await fetch(url, { method: 'PUT', headers, body, signal });
    return response.status;
  }

  async downloadFile({ url, path, headers, timeoutMs }: FileTransferRequest): Promise<number> {
    const response = await fetch(url, { headers, signal: AbortSignal.timeout(timeoutMs) });
    await this.fileSystem.writeBlob(path, await response.blob());
    return response.status;
  }
}
