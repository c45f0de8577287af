import { groupByKey } from '@/domain/arrays';
import type { Journal } from '@/domain/journal';
import { getStoredPhotos } from '@/domain/photos';
import type { Game } from '@/domain/records';
import { findGameIndex } from '@/domain/sortGames';

import {
  getRecordsById,
  JOURNAL_PROPERTY_BY_KIND,
  type RecordChange,
  type StoredRecord,
} from './storedRecords';

function updateRecordMap<R extends StoredRecord>(
  entries: Iterable<[string, R]>,
  changes: { record: R; isRemoved: boolean }[],
): Map<string, R> {
  const records = new Map(entries);
  for (const { record, isRemoved } of changes) {
    if (isRemoved) {
      records.delete(record.id);
    } else {
      records.set(record.id, record);
    }
  }
  return records;
}

function updateActiveGames(journal: Journal, changes: RecordChange<'game'>[]): Game[] {
  const activeGames = [...journal.activeGames];
  for (const { record: game, isRemoved } of changes) {
    const previousGame = journal.games.get(game.id);
    if (previousGame?.deletedAt === null) {
      activeGames.splice(findGameIndex(activeGames, previousGame), 1);
    }
    if (!isRemoved && game.deletedAt === null) {
      activeGames.splice(findGameIndex(activeGames, game), 0, game);
    }
  }
  return activeGames;
}

function updatePhotos(
  journal: Journal,
  changes: RecordChange<'photo'>[],
): Journal['photosByGameId'] {
  const photosByGameId = new Map(journal.photosByGameId);
  for (const [gameId, gameChanges] of groupByKey(changes, change => change.record.gameId)) {
    const photos = updateRecordMap(
      getStoredPhotos(journal, gameId).map(photo => [photo.id, photo]),
      gameChanges,
    );
    if (photos.size === 0) {
      photosByGameId.delete(gameId);
    } else {
      photosByGameId.set(gameId, [...photos.values()]);
    }
  }
  return photosByGameId;
}

/**
 * Returns the snapshot after `changes`, which hold at most one change per record. Properties without
 * changes keep their identity.
 */
export function applyChanges(journal: Journal, changes: RecordChange[]): Journal {
  const result = { ...journal };
  for (const [kind, kindChanges] of groupByKey(changes, change => change.kind)) {
    if (kind !== 'photo') {
      const records = updateRecordMap<StoredRecord>(getRecordsById(journal, kind), kindChanges);
      Object.assign(result, { [JOURNAL_PROPERTY_BY_KIND[kind]]: records });
    }
  }
  const gameChanges = changes.filter(change => change.kind === 'game');
  if (gameChanges.length > 0) {
    result.activeGames = updateActiveGames(journal, gameChanges);
  }
  const photoChanges = changes.filter(change => change.kind === 'photo');
  if (photoChanges.length > 0) {
    result.photosByGameId = updatePhotos(journal, photoChanges);
  }
  return result;
}
