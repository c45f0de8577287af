import { createProfile } from '@/domain/journal';
import { listAllPhotos } from '@/domain/photos';
import type { JournalStorage } from '@/storage/JournalStorage';
import { removePhotoFiles } from '@/storage/removePhotoFiles';

/** Removes the records, queue, settings, drafts and photo files. Only the device id stays. */
export async function removeJournal(storage: JournalStorage): Promise<void> {
  const { repository, drafts } = storage;
  const draftPhotos = await drafts.readDraftPhotos();
  const photos = [...listAllPhotos(repository.getJournal()), ...draftPhotos];
  await drafts.removeAllDrafts();
  await repository.replaceJournal(transaction =>
    transaction.updateProfile(createProfile(transaction.profile.deviceId)),
  );
  await removePhotoFiles(storage, photos);
  await repository.removeStaleGenerations();
}
