import { listRecoverableGames } from '@/domain/deletion';
import { getRecord, type Journal } from '@/domain/journal';
import { LongTask } from '@/domain/LongTask';
import { getInitialUploadState } from '@/domain/photos';
import type { Photo } from '@/domain/records';
import { canEditGames } from '@/domain/roles';
import type { JournalStorage } from '@/storage/JournalStorage';
import type { JournalTransaction } from '@/storage/JournalTransaction';

import { indexPhotos } from './indexPhotos';
import { mergeRecords } from './mergeRecords';
import type { OpenedBackup } from './openBackup';
import { planImages, runWithNewImages, type ImagePlan } from './restoreImages';
import type { RestoreSummary } from './RestoreSummary';
import { toLocalRecords, type LocalRecords } from './toLocalRecords';

/** Returns the backup's photos, apart from those that the journal has deleted alone or with their game. */
function listRestorablePhotos(journal: Journal, records: LocalRecords): Photo[] {
  const storedPhotos = indexPhotos(journal);
  return records.photos
    .map(({ record }) => record)
    .filter(({ id, gameId }) => !(storedPhotos.get(id) ?? journal.games.get(gameId))?.deletedAt);
}

/**
 * Queues an upload of each stored photo that is about to get its image, which the server may lack too.
 * Returns their ids.
 */
function queueFilledPhotos(transaction: JournalTransaction, { newImages }: ImagePlan): Set<string> {
  const { journal } = transaction;
  const storedPhotos = indexPhotos(journal);
  const filledPhotos = newImages.flatMap(({ photo }) => storedPhotos.get(photo.id) ?? []);
  const uploadState = getInitialUploadState(journal.profile);
  for (const photo of filledPhotos) {
    if (canEditGames(journal, getRecord(journal.games, photo.gameId).collectionId)) {
      transaction.saveRecord('photo', { ...photo, uploadState });
    }
  }
  return new Set(filledPhotos.map(photo => photo.id));
}

function countDeletedGames(
  { journal, time }: JournalTransaction,
  records: LocalRecords,
): Pick<RestoreSummary, 'recentlyDeletedGameCount' | 'unrecoverableGameCount'> {
  const deletedIds = new Set(
    records.games.map(({ record }) => record.id).filter(id => journal.games.get(id)?.deletedAt),
  );
  const recentlyDeletedGameCount = listRecoverableGames(journal, time).filter(game =>
    deletedIds.has(game.id),
  ).length;
  return {
    recentlyDeletedGameCount,
    unrecoverableGameCount: deletedIds.size - recentlyDeletedGameCount,
  };
}

/**
 * Adds the records and images of `backup` that the journal lacks, and takes its newer edits. Sync must
 * be paused. It is idempotent, so repeating an interrupted Merge completes it.
 */
export async function mergeBackup(
  storage: JournalStorage,
  backup: OpenedBackup,
  task = new LongTask(),
): Promise<RestoreSummary> {
  const { repository } = storage;
  const { birthday } = backup.manifest;
  const journal = repository.getJournal();
  const records = await toLocalRecords(backup.manifest, journal, task.createSubtask(0, 0.1));
  const photos = listRestorablePhotos(journal, records);
  const imagePlan = await planImages(storage, backup, photos, task.createSubtask(0.1, 0.2));
  // This precedes the files: once an image exists, a repeated Merge would not queue it.
  const filledPhotoIds = await repository.runTransaction(transaction =>
    queueFilledPhotos(transaction, imagePlan),
  );
  return runWithNewImages(storage, imagePlan, task.createSubtask(0.2, 0.5), () =>
    repository.runTransaction(async transaction => {
      if (birthday && transaction.profile.birthday === null) {
        transaction.updateProfile({ birthday });
      }
      return {
        mode: 'merge',
        outcomeCounts: await mergeRecords(
          transaction,
          records,
          filledPhotoIds,
          task.createSubtask(0.5, 0.95),
        ),
        ...countDeletedGames(transaction, records),
        filledImageCount: filledPhotoIds.size,
        missingImageCount: imagePlan.missingImageCount,
      };
    }),
  );
}
