import { isLocalOnly } from '@/domain/isLocalOnly';
import type { Journal } from '@/domain/journal';
import type { LongTask } from '@/domain/LongTask';
import type { CatalogKind, Photo, SyncedKind } from '@/domain/records';
import { getRole } from '@/domain/roles';
import type { JournalTransaction } from '@/storage/JournalTransaction';

import { indexPhotos } from './indexPhotos';
import { foldBackupDefault, mergeCollections } from './mergeCollections';
import { mergeLocalRecord } from './mergeLocalRecord';
import { createOutcomeCounts, type OutcomeCounts, type RecordOutcome } from './RestoreSummary';
import { insertLocalRecord, type LocalRecord, type LocalRecords } from './toLocalRecords';

function isReadOnlyGame(journal: Journal, gameId: string): boolean {
  const game = journal.games.get(gameId);
  return game !== undefined && getRole(journal, game.collectionId) === 'viewer';
}

/** The user's own catalog record wins over a copy embedded in someone else's game. */
function mergeCatalogRecord(
  transaction: JournalTransaction,
  incoming: LocalRecord<CatalogKind>,
): RecordOutcome {
  const stored = transaction.findRecord(incoming.kind, incoming.record.id);
  if (!stored || stored.isEmbedded === incoming.record.isEmbedded) {
    return mergeLocalRecord(transaction, incoming, stored);
  }
  if (incoming.record.isEmbedded) {
    return 'skipped';
  }
  insertLocalRecord(transaction, incoming);
  return 'added';
}

function mergeGame(transaction: JournalTransaction, incoming: LocalRecord<'game'>): RecordOutcome {
  const { journal } = transaction;
  const { id, collectionId, deletedAt } = incoming.record;
  const stored = transaction.findRecord('game', id);
  if (stored && (stored.deletedAt || deletedAt || isReadOnlyGame(journal, id))) {
    return 'skipped';
  }
  // A synced game's Firestore path holds its collection id.
  const canChangeCollection =
    isLocalOnly(journal, 'game', id) &&
    transaction.findRecord('collection', collectionId)?.deletedAt === null;
  return mergeLocalRecord(
    transaction,
    incoming,
    stored,
    canChangeCollection ? [] : ['collectionId'],
  );
}

function mergePhoto(
  transaction: JournalTransaction,
  incoming: LocalRecord<'photo'>,
  stored: Photo | undefined,
): RecordOutcome {
  const { journal } = transaction;
  const { gameId, deletedAt } = incoming.record;
  const isSkipped = stored
    ? stored.deletedAt || deletedAt || isReadOnlyGame(journal, stored.gameId)
    : journal.games.get(gameId)?.deletedAt;
  return isSkipped ? 'skipped' : mergeLocalRecord(transaction, incoming, stored);
}

/**
 * Merges `backupRecords`, referenced records first. A stored record is never deleted or undeleted.
 * The photos in `filledPhotoIds` have gained an image, so they count as updated.
 */
export async function mergeRecords(
  transaction: JournalTransaction,
  backupRecords: LocalRecords,
  filledPhotoIds: ReadonlySet<string>,
  task: LongTask,
): Promise<OutcomeCounts> {
  const records = foldBackupDefault(transaction.journal, backupRecords);
  const storedPhotos = indexPhotos(transaction.journal);
  const outcomeCounts = createOutcomeCounts();

  function mergeList<Kind extends SyncedKind>(
    list: LocalRecord<Kind>[],
    subtask: LongTask,
    mergeItem: (incoming: LocalRecord<Kind>) => RecordOutcome,
  ): Promise<void> {
    return subtask.processItems(list, incoming => {
      outcomeCounts[incoming.kind][mergeItem(incoming)] += 1;
    });
  }

  await mergeList(records.catalog, task.createSubtask(0, 0.05), record =>
    mergeCatalogRecord(transaction, record),
  );
  // The catalog goes first because folding a default collection already writes games.
  mergeCollections(transaction, records, outcomeCounts);
  await mergeList(records.games, task.createSubtask(0.05, 0.3), game =>
    mergeGame(transaction, game),
  );
  await mergeList(records.photos, task.createSubtask(0.3, 0.95), photo => {
    const outcome = mergePhoto(transaction, photo, storedPhotos.get(photo.record.id));
    return filledPhotoIds.has(photo.record.id) ? 'updated' : outcome;
  });
  await mergeList(records.attendance, task.createSubtask(0.95, 1), attendance =>
    mergeLocalRecord(
      transaction,
      attendance,
      transaction.findRecord('attendance', attendance.record.id),
    ),
  );
  return outcomeCounts;
}
