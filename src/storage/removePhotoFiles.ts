import type { Photo } from '@/domain/records';

import type { JournalStorage } from './JournalStorage';

/** Also drops the cached file URIs, since a restore can bring a photo back without its files. */
export async function removePhotoFiles(
  { photoFiles, photoLoader }: JournalStorage,
  photos: readonly Pick<Photo, 'localUri'>[],
): Promise<void> {
  if (photos.length > 0) {
    await photoFiles.removeFiles(photos);
    photoLoader.invalidateFiles();
  }
}
