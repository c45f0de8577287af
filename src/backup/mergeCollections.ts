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

/** Folds the journal's default collection into the backup's, if it never synced. Returns whether it did. */
function foldLocalDefault(
  transaction: JournalTransaction,
  { localDefault, backupDefaultId }: DefaultCollections,
): boolean {
  const target = transaction.findRecord('collection', backupDefaultId);
  if (
    target?.deletedAt === null &&
    isLocalOnly(transaction.journal, 'collection', localDefault.id)
  ) {
    foldCollection(transaction, localDefault, target);
  }
  return !transaction.findRecord('collection', localDefault.id);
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
  const defaults = findDistinctDefaults(transaction.journal, records);
  for (const collection of records.collections) {
    const { id } = collection.record;
    const outcome = mergeCollection(transaction, collection, idsWithNewGames.has(id));
    const isFolded = id === defaults?.backupDefaultId && foldLocalDefault(transaction, defaults);
    outcomeCounts.collection[isFolded ? 'updated' : outcome] += 1;
  }
}
