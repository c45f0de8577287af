import type { Journal } from '@/domain/journal';
import { LongTask } from '@/domain/LongTask';
import { listAllPhotos } from '@/domain/photos';
import type { Photo } from '@/domain/records';
import type { JournalStorage } from '@/storage/JournalStorage';
import type { JournalTransaction } from '@/storage/JournalTransaction';

import { indexPhotos } from './indexPhotos';
import type { OpenedBackup } from './openBackup';
import { planImages, removeImages, runWithNewImages } from './restoreImages';
import { createOutcomeCounts, type RestoreSummary } from './RestoreSummary';
import {
  insertLocalRecord,
  toLocalRecords,
  type LocalRecord,
  type LocalRecords,
} from './toLocalRecords';

/** Replace empties Recently Deleted, so a deleted photo keeps its image only if `backup` has it too. */
function listPhotosWithKeptImages(
  journal: Journal,
  backup: OpenedBackup,
  records: LocalRecords,
): Photo[] {
  const storedPhotos = indexPhotos(journal);
  return records.photos
    .map(({ record }) => record)
    .filter(({ id }) => backup.imagePaths.has(id) || !storedPhotos.get(id)?.deletedAt);
}

/**
 * Makes `backup` the whole journal, atomically. Sync must be paused. The sync queue and cursors are
 * dropped, so the server is sent no deletion and its records are downloaded again.
 */
export async function replaceFromBackup(
  storage: JournalStorage,
  backup: OpenedBackup,
  task = new LongTask(),
): Promise<RestoreSummary> {
  const { repository } = storage;
  const { manifest } = backup;
  const previousJournal = repository.getJournal();
  const records = await toLocalRecords(manifest, previousJournal, task.createSubtask(0, 0.1));
  const photos = listPhotosWithKeptImages(previousJournal, backup, records);
  const imagePlan = await planImages(storage, backup, photos, task.createSubtask(0.1, 0.2));
  const outcomeCounts = createOutcomeCounts();

  async function fillJournal(transaction: JournalTransaction): Promise<void> {
    const allRecords: LocalRecord[] = Object.values(records).flat();
    await task.createSubtask(0.5, 0.6).processItems(allRecords, localRecord => {
      insertLocalRecord(transaction, localRecord);
      outcomeCounts[localRecord.kind].added += 1;
    });
    // Without its participants, an editor's collection would be read-only until the next sync.
    for (const participant of previousJournal.participants.values()) {
      if (transaction.findRecord('collection', participant.collectionId)) {
        transaction.putRecord('participant', participant);
      }
    }
    if (manifest.birthday !== undefined) {
      transaction.updateProfile({ birthday: manifest.birthday });
    }
  }

  const writeTask = task.createSubtask(0.6, 1);
  await runWithNewImages(storage, imagePlan, task.createSubtask(0.2, 0.5), () =>
    repository.replaceJournal(fillJournal, fraction => {
      writeTask.onProgress(fraction);
      writeTask.assertNotAborted();
    }),
  );

  // The new journal is complete, and the next launch repeats a clean-up that fails.
  await removeImages(storage, listAllPhotos(previousJournal), photos).catch(console.warn);
  storage.photoLoader.invalidateFiles();
  await repository.removeStaleGenerations().catch(console.warn);
  return {
    mode: 'replace',
    outcomeCounts,
    recentlyDeletedGameCount: 0,
    unrecoverableGameCount: 0,
    filledImageCount: 0,
    missingImageCount: imagePlan.missingImageCount + records.photos.length - photos.length,
  };
}
