import { isRefusal } from '@/api/cloudErrors';
import type { MediaStore } from '@/api/MediaStore';
import { getMediaId } from '@/domain/cloud/media';
import { findPhoto, type PhotoVariant } from '@/domain/photos';
import type { Photo } from '@/domain/records';
import type { FileSystem } from '@/platform/FileSystem';
import type { JournalStorage } from '@/storage/JournalStorage';
import type { PhotoDownloader } from '@/storage/PhotoLoader';

const MAX_CONCURRENT_DOWNLOAD_COUNT = 4;

/** Serves the latest request first: while the user scrolls, that is the photo on screen. */
export function createPhotoDownloader(
  { repository, photoFiles }: JournalStorage,
  fileSystem: FileSystem,
  createMediaStore: (collectionId: string) => MediaStore,
): PhotoDownloader {
  const waitingRequests: (() => void)[] = [];
  let activeCount = 0;

  async function acquireSlot(): Promise<void> {
    if (activeCount < MAX_CONCURRENT_DOWNLOAD_COUNT) {
      activeCount += 1;
    } else {
      await new Promise<void>(resolve => waitingRequests.push(resolve));
    }
  }

  function releaseSlot(): void {
    const resumeRequest = waitingRequests.pop();
    if (resumeRequest) {
      resumeRequest();
    } else {
      activeCount -= 1;
    }
  }

  async function downloadFile(photo: Photo, variant: PhotoVariant): Promise<boolean> {
    const game = repository.getJournal().games.get(photo.gameId);
    if (!game) {
      return false;
    }
    const mediaId = getMediaId(photo.id, variant);
    const temporaryPath = `${fileSystem.cacheDirectory}/${mediaId}.download`;
    try {
      const isFound = await createMediaStore(game.collectionId).download(mediaId, temporaryPath);
      // The photo can leave the device during the download, with its collection or its account.
      if (!isFound || !findPhoto(repository.getJournal(), photo.gameId, photo.id)) {
        return false;
      }
      await photoFiles.storeFile(temporaryPath, photo, variant);
      return true;
    } catch (error) {
      // The server denies a request for a collection that it does not have yet.
      if (isRefusal(error, 'notAllowed')) {
        return false;
      }
      throw error;
    } finally {
      await fileSystem.removePath(temporaryPath);
    }
  }

  return async (photo, variant) => {
    await acquireSlot();
    return downloadFile(photo, variant).finally(releaseSlot);
  };
}
