import { splitIntoChunks } from '@/domain/arrays';
import type { LongTask } from '@/domain/LongTask';
import type { Photo } from '@/domain/records';

import type { BackupContext } from './BackupContext';
import { assertFreeSpace } from './limits';

const CONCURRENT_DOWNLOAD_COUNT = 4;
/** After this many the server counts as unreachable, or every remaining photo would time out in turn. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 12;

interface LocalImages {
  presentPhotos: Photo[];
  absentPhotos: Photo[];
  byteCount: number;
}

export interface CollectedImages {
  /** The photos whose full image is on the device. */
  photos: Photo[];
  byteCount: number;
  /** The images that exist nowhere. */
  missingImageCount: number;
  /** The images that may be on the server and could not be downloaded. */
  unreachableImageCount: number;
}

/** Splits `photos` by whether their full image is on the device, and sums the sizes of those that are. */
export async function measureLocalImages(
  { services, storage: { photoFiles } }: BackupContext,
  photos: readonly Photo[],
  task: LongTask,
): Promise<LocalImages> {
  const images: LocalImages = { presentPhotos: [], absentPhotos: [], byteCount: 0 };
  await task.processItems(photos, async photo => {
    if (await photoFiles.hasFile(photo, 'full')) {
      images.byteCount += await services.fileSystem.getFileSize(photoFiles.getPath(photo, 'full'));
      images.presentPhotos.push(photo);
    } else {
      images.absentPhotos.push(photo);
    }
  });
  return images;
}

/** Resolves to the number of images that the server does not have. */
async function downloadImages(
  { storage }: BackupContext,
  photos: readonly Photo[],
  task: LongTask,
): Promise<number> {
  let missingImageCount = 0;
  let consecutiveFailureCount = 0;

  async function downloadImage(photo: Photo): Promise<void> {
    try {
      if (!(await storage.photoLoader.loadFile(photo, 'full'))) {
        missingImageCount += 1;
      }
      consecutiveFailureCount = 0;
    } catch {
      consecutiveFailureCount += 1;
    }
  }

  // A download cannot be stopped, so Cancel does not wait for it.
  const abortEvent = new Promise(resolve => task.signal.addEventListener('abort', resolve));
  await task.processItems(splitIntoChunks(photos, CONCURRENT_DOWNLOAD_COUNT), async chunk => {
    if (consecutiveFailureCount < MAX_CONSECUTIVE_FAILURE_COUNT) {
      await Promise.race([Promise.all(chunk.map(downloadImage)), abortEvent]);
    }
  });
  return missingImageCount;
}

/** Downloads the full images of `photos` that are only on the server. */
export async function collectImages(
  context: BackupContext,
  photos: readonly Photo[],
  task: LongTask,
): Promise<CollectedImages> {
  const local = await measureLocalImages(context, photos, task.createSubtask(0, 0.1));
  await assertFreeSpace(context.services.fileSystem, local.byteCount);
  const { absentPhotos } = local;
  const missingImageCount = await downloadImages(
    context,
    absentPhotos,
    task.createSubtask(0.1, 0.9),
  );
  const downloaded = await measureLocalImages(context, absentPhotos, task.createSubtask(0.9, 1));
  return {
    photos: [...local.presentPhotos, ...downloaded.presentPhotos],
    byteCount: local.byteCount + downloaded.byteCount,
    missingImageCount,
    unreachableImageCount: downloaded.absentPhotos.length - missingImageCount,
  };
}
