import { listAllPhotos } from '@/domain/photos';

import type { JournalStorage } from './JournalStorage';

/**
 * Removes the keys and files that an interrupted operation left behind. Does nothing for a journal
 * without games, which cannot be told apart from storage that failed to return its records.
 */
export async function removeUnreferencedData({
  repository,
  drafts,
  photoFiles,
}: JournalStorage): Promise<void> {
  // Drafts are read first: a save stores its photo records before it removes its draft.
  const draftPhotos = await drafts.readDraftPhotos();
  const journal = repository.getJournal();
  if (journal.games.size === 0) {
    return;
  }
  // After lost records, a backup without photos can still bring back the records of these files.
  if (!journal.profile.hasLostRecords) {
    await photoFiles.removeUnreferencedFiles([...listAllPhotos(journal), ...draftPhotos]);
  }
  await repository.removeStaleGenerations();
}
