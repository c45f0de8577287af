import type { LongTask } from '@/domain/LongTask';
import { listAllPhotos } from '@/domain/photos';
import type { Photo } from '@/domain/records';
import type { JournalStorage } from '@/storage/JournalStorage';

import type { OpenedBackup } from './openBackup';

export interface ImagePlan {
  /** The images that the backup has and the device lacks. An existing image is never overwritten. */
  newImages: { photo: Photo; sourcePath: string }[];
  /** The photos whose image is neither in the backup nor on the device. */
  missingImageCount: number;
}

export async function planImages(
  { photoFiles }: JournalStorage,
  { imagePaths }: OpenedBackup,
  photos: readonly Photo[],
  task: LongTask,
): Promise<ImagePlan> {
  const plan: ImagePlan = { newImages: [], missingImageCount: 0 };
  await task.processItems(photos, async photo => {
    if (await photoFiles.hasFile(photo, 'full')) {
      return;
    }
    const sourcePath = imagePaths.get(photo.id);
    if (sourcePath === undefined) {
      plan.missingImageCount += 1;
    } else {
      plan.newImages.push({ photo, sourcePath });
    }
  });
  return plan;
}

/** Removes the files of `photos`, except those of `keptPhotos` and of the editor's drafts. */
export async function removeImages(
  { drafts, photoFiles }: JournalStorage,
  photos: readonly Photo[],
  keptPhotos: readonly Photo[],
): Promise<void> {
  const draftPhotos = await drafts.readDraftPhotos();
  const keptUris = new Set([...keptPhotos, ...draftPhotos].map(photo => photo.localUri));
  await photoFiles.removeFiles(photos.filter(photo => !keptUris.has(photo.localUri)));
}

/**
 * Moves the new images into the photo store, then runs `writeRecords`. After a failure it removes the
 * images that got no record. `PhotoLoader` creates thumbnails when they are first displayed.
 */
export async function runWithNewImages<Result>(
  storage: JournalStorage,
  { newImages }: ImagePlan,
  task: LongTask,
  writeRecords: () => Promise<Result>,
): Promise<Result> {
  try {
    await task.processItems(newImages, ({ photo, sourcePath }) =>
      storage.photoFiles.storeFile(sourcePath, photo, 'full'),
    );
    return await writeRecords();
  } catch (error) {
    const photos = newImages.map(image => image.photo);
    const storedPhotos = listAllPhotos(storage.repository.getJournal());
    await removeImages(storage, photos, storedPhotos).catch(console.warn);
    throw error;
  } finally {
    storage.photoLoader.invalidateFiles();
  }
}
