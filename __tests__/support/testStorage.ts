import { toFormValues } from '@/domain/gameForm';
import { createRandomId } from '@/domain/ids';
import { createJournalStorage } from '@/storage/JournalStorage';

import { createPickedImage } from '../../dev/fakes/FakePhotoPicker';
import { addReferencedDefaults } from './recordFactories';

/** Loads the journal that `services` holds, as a launch does. */
export async function openStorage(services) {
  const storage = createJournalStorage(services);
  await storage.repository.loadJournal();
  return storage;
}

/** Stores `records` (see `buildTestJournal`) and a file for each photo, without queuing uploads. */
export async function seedStorage(services, { profile = {}, ...records } = {}) {
  const storage = await openStorage(services);
  for (const photo of records.photo ?? []) {
    const { path } = await services.imageEncoder.encodeJpeg(createPickedImage().uri, 2048);
    await storage.photoFiles.storeFile(path, photo, 'full');
    await storage.photoFiles.createThumbnail(photo);
  }
  await storage.repository.runTransaction(transaction => {
    transaction.updateProfile(profile);
    for (const [kind, kindRecords] of Object.entries(addReferencedDefaults(records))) {
      kindRecords.forEach(record => transaction.putRecord(kind, record));
    }
  });
  return storage;
}

/** Returns the draft of an editor that opened the stored game and then made `changes`. */
export function buildEditDraft(storage, gameId, changes = {}) {
  const journal = storage.repository.getJournal();
  const initialValues = toFormValues(journal, journal.games.get(gameId));
  const values = { ...initialValues, ...changes };
  return { id: createRandomId(), gameId, isNewGame: false, initialValues, values };
}
