import {
  getMediaHeaders,
  getMediaUrl,
  MAX_MEDIA_BYTE_COUNT,
  MAX_MEDIA_MEGABYTE_COUNT,
  MEDIA_STATUS,
} from '@/domain/cloud/media';
import { UserFacingError } from '@/domain/errors';
import type { FileTransferRequest } from '@/platform/FileTransfer';
import type { PlatformServices } from '@/platform/PlatformServices';

import { ConnectionError, RefusedError, throwCloudError } from './cloudErrors';
import type { AuthSession } from './createAuthSession';
import type { MediaStore } from './MediaStore';

const TRANSFER_TIMEOUT_MS = 120_000;
const REMOVAL_TIMEOUT_MS = 15_000;

interface MediaServices extends Pick<PlatformServices, 'fileSystem' | 'fileTransfer'> {
  auth: AuthSession;
  functionsUrl: string;
}

function assertSuccess(status: number): void {
  if (status === MEDIA_STATUS.notAllowed) {
    throw new RefusedError('notAllowed');
  }
  if (status !== MEDIA_STATUS.ok) {
    throw new ConnectionError(new Error(`The media function responded with status ${status}`));
  }
}

/** Moves files to and from the media function, without loading them into JavaScript. */
export class HttpMediaStore implements MediaStore {
  private readonly services: MediaServices;
  private readonly collectionId: string;

  constructor(services: MediaServices, collectionId: string) {
    this.services = services;
    this.collectionId = collectionId;
  }

  async put(mediaId: string, filePath: string): Promise<void> {
    const { fileSystem, fileTransfer } = this.services;
    if ((await fileSystem.getFileSize(filePath)) > MAX_MEDIA_BYTE_COUNT) {
      throw new UserFacingError(
        `This photo is over the ${MAX_MEDIA_MEGABYTE_COUNT} MB limit, so it stays on this phone.`,
      );
    }
    const request = await this.createRequest(mediaId, filePath);
    assertSuccess(await fileTransfer.uploadFile(request).catch(throwCloudError));
  }

  getUrl(mediaId: string): string {
    return getMediaUrl(this.services.functionsUrl, this.collectionId, mediaId);
  }

  async download(mediaId: string, filePath: string): Promise<boolean> {
    const request = await this.createRequest(mediaId, filePath);
    const status = await this.services.fileTransfer.downloadFile(request).catch(throwCloudError);
    if (status === MEDIA_STATUS.notFound) {
      return false;
    }
    assertSuccess(status);
    return true;
  }

  async remove(mediaId: string): Promise<void> {
    const response = await fetch(this.getUrl(mediaId), {
      method: 'DELETE',
      headers: await this.getHeaders(),
      signal: AbortSignal.timeout(REMOVAL_TIMEOUT_MS),
    }).catch(throwCloudError);
    assertSuccess(response.status);
  }

  private async getHeaders(): Promise<Record<string, string>> {
    return getMediaHeaders(await this.services.auth.getIdToken());
  }

  private async createRequest(mediaId: string, path: string): Promise<FileTransferRequest> {
    const headers = await this.getHeaders();
    return { url: this.getUrl(mediaId), path, headers, timeoutMs: TRANSFER_TIMEOUT_MS };
  }
}
