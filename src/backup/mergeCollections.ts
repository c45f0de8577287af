import { findDefaultCollection } from '@/domain/collections';
import { isLocalOnly } from '@/domain/isLocalOnly';
import type { Journal } from '@/domain/journal';
import type { Collection } from '@/domain/records';
import { getRole } from '@/domain/roles';
import { foldCollection } from '@/storage/foldCollection';
import type { JournalTransaction } from '@/storage/JournalTransaction';

import { mergeLocalRecord } from './mergeLocalRecord';
import type { OutcomeCounts, RecordOutcome } from './RestoreSummary';
import { insertLocalRecord, type LocalRecord, type LocalRecords } from './toLocalRecords';

interface DefaultCollections {
  localDefault: Collection;
  backupDefaultId: string;
}

/** Returns null unless the backup has a default collection and does not list the journal's. */
function findDistinctDefaults(journal: Journal, records: LocalRecords): DefaultCollections | null {
  const collections = records.collections.map(({ record }) => record);
  const localDefault = findDefaultCollection(journal);
  const backupDefault = collections.find(collection => collection.isDefault);
  return localDefault && backupDefault && !collections.some(({ id }) => id === localDefault.id)
    ? { localDefault, backupDefaultId: backupDefault.id }
    : null;
}

/** Folds the backup's default collection into the journal's, if that has synced and is private. */
export function foldBackupDefault(journal: Journal, records: LocalRecords): LocalRecords {
  const defaults = findDistinctDefaults(journal, records);
  if (
    !defaults ||
    defaults.localDefault.isShared ||
    isLocalOnly(journal, 'collection', defaults.localDefault.id) ||
    journal.collections.get(defaults.backupDefaultId)?.deletedAt === null
  ) {
    return records;
  }
  const { localDefault, backupDefaultId } = defaults;
  return {
    ...records,
    collections: records.collections.filter(({ record }) => record.id !== backupDefaultId),
    games: records.games.map(game =>
      game.record.collectionId === backupDefaultId
        ? { ...game, record: { ...game.record, collectionId: localDefault.id } }
        : game,
    ),
  };
}

/** Folds the journal's default collection into the backup's, if it never synced. */
function foldLocalDefault(transaction: JournalTransaction, records: LocalRecords): void {
  const { journal } = transaction;
  const defaults = findDistinctDefaults(journal, records);
  if (defaults && isLocalOnly(journal, 'collection', defaults.localDefault.id)) {
    const target = transaction.findRecord('collection', defaults.backupDefaultId);
    if (target?.deletedAt === null) {
      foldCollection(transaction, defaults.localDefault, target);
    }
  }
}

function mergeCollection(
  transaction: JournalTransaction,
  incoming: LocalRecord<'collection'>,
  hasNewGames: boolean,
): RecordOutcome {
  const { journal } = transaction;
  const stored = journal.collections.get(incoming.record.id);
  // A deleted collection returns only to hold games that have since been purged.
  if (stored?.deletedAt && hasNewGames) {
    insertLocalRecord(transaction, incoming);
    return 'added';
  }
  if (stored && (stored.deletedAt || getRole(journal, stored.id) !== 'owner')) {
    return 'skipped';
  }
  return mergeLocalRecord(transaction, incoming, stored);
}

export function mergeCollections(
  transaction: JournalTransaction,
  records: LocalRecords,
  outcomeCounts: OutcomeCounts,
): void {
  const idsWithNewGames = new Set(
    records.games
      .filter(({ record }) => !transaction.journal.games.has(record.id))
      .map(({ record }) => record.collectionId),
  );
  for (const collection of records.collections) {
    const hasNewGames = idsWithNewGames.has(collection.record.id);
    outcomeCounts.collection[mergeCollection(transaction, collection, hasNewGames)] += 1;
  }
  foldLocalDefault(transaction, records);
}
