import type { Photo } from '@/domain/records';

import type { JournalStorage } from './JournalStorage';

/**
 * Keeps the files that a draft names, since its editor can still save them in a copy of the game.
 * Also drops the cached file URIs, since a restore can bring a photo back without its files.
 */
export async function removePhotoFiles(
  { drafts, photoFiles, photoLoader }: JournalStorage,
  photos: readonly Pick<Photo, 'localUri'>[],
): Promise<void> {
  if (photos.length > 0) {
    const draftUris = new Set((await drafts.readDraftPhotos()).map(photo => photo.localUri));
    await photoFiles.removeFiles(photos.filter(photo => !draftUris.has(photo.localUri)));
    photoLoader.invalidateFiles();
  }
}
