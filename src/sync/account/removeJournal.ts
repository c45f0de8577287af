import { createProfile } from '@/domain/journal';
import { listAllPhotos } from '@/domain/photos';
import type { JournalStorage } from '@/storage/JournalStorage';
import { removePhotoFiles } from '@/storage/removePhotoFiles';

/** Removes the records, queue, settings, draft and photo files. Only the device id stays. */
export async function removeJournal(storage: JournalStorage): Promise<void> {
  const { repository, drafts } = storage;
  const draft = await drafts.readDraft();
  const photos = [...listAllPhotos(repository.getJournal()), ...(draft?.values.photos ?? [])];
  await drafts.removeDraft();
  await repository.replaceJournal(transaction =>
    transaction.updateProfile(createProfile(transaction.profile.deviceId)),
  );
  await removePhotoFiles(storage, photos);
  await repository.removeStaleGenerations();
}
