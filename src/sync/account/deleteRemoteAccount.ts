import { isRefusal } from '@/api/cloudErrors';
import type { CloudServices } from '@/api/CloudServices';
import type { LongTask } from '@/domain/LongTask';
import { hasOwnDeletion, listAllPhotos } from '@/domain/photos';
import { getRecord } from '@/domain/journal';
import { getRole } from '@/domain/roles';
import type { JournalStorage } from '@/storage/JournalStorage';

/** The device will hold the only copy of these images. */
function downloadOwnImages(
  { repository, photoLoader }: JournalStorage,
  task: LongTask,
): Promise<void> {
  const journal = repository.getJournal();
  const photos = listAllPhotos(journal).filter(
    photo =>
      !hasOwnDeletion(photo) &&
      getRole(journal, getRecord(journal.games, photo.gameId).collectionId) === 'owner',
  );
  return task.processItems(photos, async photo => {
    await photoLoader.loadFile(photo, 'full');
  });
}

/** Deletes the account from the server, once the images of its own collections are on the device. */
export async function deleteRemoteAccount(
  cloud: CloudServices,
  storage: JournalStorage,
  task: LongTask,
): Promise<void> {
  const { callFunction } = cloud.getConnection();
  await downloadOwnImages(storage, task);
  task.assertNotAborted();
  try {
    await callFunction('deleteAccount', { credential: null });
  } catch (error) {
    // Apple requires that the app's access is revoked, which takes a new authorization code.
    const credential =
      isRefusal(error, 'credentialRequired') &&
      (await cloud.identityProviders[0].requestCredential());
    if (!credential) {
      throw error;
    }
    await callFunction('deleteAccount', { credential });
  }
}
