import { randomUUID } from 'node:crypto';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { BlobKey, BlobStore } from '../../functions/src/dependencies';

/** Returns a rejection handler that turns an error with `code` into null. */
function ignoreError(code: string): (error: NodeJS.ErrnoException) => null {
  return error => {
    if (error.code !== code) {
      throw error;
    }
    return null;
  };
}

export class DirectoryBlobStore implements BlobStore {
  constructor(private readonly rootDirectory: string) {}

  async createBlob(key: BlobKey, bytes: Buffer): Promise<void> {
    const blobPath = this.getPath(key);
    const temporaryPath = `${blobPath}.${randomUUID()}`;
    await mkdir(path.dirname(blobPath), { recursive: true });
    await writeFile(temporaryPath, bytes);
    // Unlike a rename, a link never replaces an existing file.
    await link(temporaryPath, blobPath).catch(ignoreError('EEXIST'));
    await rm(temporaryPath);
  }

  readBlob(key: BlobKey): Promise<Buffer | null> {
    return readFile(this.getPath(key)).catch(ignoreError('ENOENT'));
  }

  removeBlob(key: BlobKey): Promise<void> {
    return rm(this.getPath(key), { force: true });
  }

  removeCollectionBlobs(collectionId: string): Promise<void> {
    return rm(path.join(this.rootDirectory, collectionId), { recursive: true, force: true });
  }

  private getPath({ collectionId, mediaId }: BlobKey): string {
    return path.join(this.rootDirectory, collectionId, `${mediaId}.jpg`);
  }
}
