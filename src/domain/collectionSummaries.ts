import { groupByKey } from './arrays';
import { listCollections } from './collections';
import type { Journal } from './journal';
import { getCoverPhoto, getStoredPhotos } from './photos';
import type { Collection, Game, Photo, Role } from './records';
import { getRole, type RoleSource } from './roles';
import type { SyncQueueEntry } from './syncRecords';

type SummarySource = RoleSource &
  Pick<Journal, 'activeGames' | 'games' | 'photosByGameId' | 'syncQueue'>;

export type SyncState = 'local' | 'synced' | 'pending' | 'error';

export interface CollectionSummary {
  collection: Collection;
  role: Role;
  syncState: SyncState;
  gameCount: number;
  photoCount: number;
  /** The cover of the latest game that has one. */
  coverPhoto: Photo | null;
}

function countPhotos(journal: SummarySource, games: readonly Game[]): number {
  let photoCount = 0;
  for (const game of games) {
    photoCount += getStoredPhotos(journal, game.id).filter(photo => !photo.deletedAt).length;
  }
  return photoCount;
}

/** Returns undefined for a catalog or attendance entry, which belongs to no collection. */
function getEntryCollectionId(journal: SummarySource, entry: SyncQueueEntry): string | undefined {
  if (entry.kind === 'collection') {
    return entry.recordId;
  }
  const gameId = entry.kind === 'game' ? entry.recordId : entry.gameId;
  return gameId === null ? undefined : journal.games.get(gameId)?.collectionId;
}

function getSyncState(journal: SummarySource, entries: readonly SyncQueueEntry[]): SyncState {
  if (journal.profile.accountUserId === null) {
    return 'local';
  }
  if (entries.length === 0) {
    return 'synced';
  }
  return entries.some(entry => entry.errorMessage !== null) ? 'error' : 'pending';
}

/** Returns each undeleted collection with the counts of its undeleted games and photos. */
export function summarizeCollections(journal: SummarySource): CollectionSummary[] {
  const gamesByCollectionId = groupByKey(journal.activeGames, game => game.collectionId);
  const entriesByCollectionId = groupByKey(journal.syncQueue.values(), entry =>
    getEntryCollectionId(journal, entry),
  );
  return listCollections(journal).map(collection => {
    const games = gamesByCollectionId.get(collection.id) ?? [];
    const coverGame = games.find(game => getCoverPhoto(journal, game.id));
    return {
      collection,
      role: getRole(journal, collection.id),
      syncState: getSyncState(journal, entriesByCollectionId.get(collection.id) ?? []),
      gameCount: games.length,
      photoCount: countPhotos(journal, games),
      coverPhoto: coverGame ? getCoverPhoto(journal, coverGame.id) : null,
    };
  });
}
