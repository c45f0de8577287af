import { UserFacingError } from '@/domain/errors';
import type { PhotoVariant } from '@/domain/photos';
import type { Photo } from '@/domain/records';

import type { PhotoFileStore } from './PhotoFileStore';
import { SerialQueue } from './SerialQueue';

/**
 * Downloads one file into the `PhotoFileStore`. Resolves to false if the server has no such file,
 * and rejects if the server cannot be reached.
 */
export type PhotoDownloader = (photo: Photo, variant: PhotoVariant) => Promise<boolean>;

/** Produces a photo's files on demand, by downloading them or by scaling the full image. */
export class PhotoLoader {
  private readonly photoFiles: PhotoFileStore;
  private readonly pendingLoads = new Map<string, Promise<boolean>>();
  /** Decoding a full image takes about 12 MB, so thumbnails are created one at a time. */
  private readonly thumbnailQueue = new SerialQueue();
  private readonly listeners = new Set<() => void>();
  private downloader: PhotoDownloader | null = null;

  constructor(photoFiles: PhotoFileStore) {
    this.photoFiles = photoFiles;
  }

  /** `downloader` is null while the user is signed out. */
  setDownloader(downloader: PhotoDownloader | null): void {
    this.downloader = downloader;
    this.invalidateFiles();
  }

  /** Tells subscribers that the results of earlier `loadFile` calls may have changed. */
  invalidateFiles(): void {
    this.listeners.forEach(listener => listener());
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /**
   * Resolves to true once the file is on the device, or to false if it exists nowhere. Rejects if the
   * server may have it and cannot be reached.
   */
  loadFile(photo: Photo, variant: PhotoVariant): Promise<boolean> {
    const path = this.photoFiles.getPath(photo, variant);
    let load = this.pendingLoads.get(path);
    if (!load) {
      load = this.produceFile(photo, variant).finally(() => this.pendingLoads.delete(path));
      this.pendingLoads.set(path, load);
    }
    return load;
  }

  private async produceFile(photo: Photo, variant: PhotoVariant): Promise<boolean> {
    if (await this.photoFiles.hasFile(photo, variant)) {
      return true;
    }
    if (variant === 'thumbnail' && (await this.photoFiles.hasFile(photo, 'full'))) {
      await this.thumbnailQueue.runTask(() => this.photoFiles.createThumbnail(photo));
      return true;
    }
    if (photo.uploadState === 'none') {
      return false;
    }
    if (this.downloader === null) {
      throw new UserFacingError('Some photos aren’t on this phone yet. Sign in to download them.');
    }
    return this.downloader(photo, variant);
  }
}
