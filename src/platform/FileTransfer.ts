export interface FileTransferRequest {
  url: string;
  path: string;
  headers: Record<string, string>;
  timeoutMs: number;
}

/**
 * Moves files over HTTP without loading them into JavaScript. Each method resolves to the HTTP
 * status code, and rejects on a network failure or after `timeoutMs`.
 */
export interface FileTransfer {
  /** Sends the bytes of `path` as the body of a PUT request. */
  uploadFile(request: FileTransferRequest): Promise<number>;
  /** Writes the body of a GET response to `path`. The file is complete only for status 200. */
  downloadFile(request: FileTransferRequest): Promise<number>;
}
