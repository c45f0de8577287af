import { groupByKey } from '@/domain/arrays';
import type { Journal } from '@/domain/journal';
import type { Profile } from '@/domain/records';
import { compareGamesNewestFirst } from '@/domain/sortGames';

import type { RecordLists } from './storedRecords';

function indexById<R extends { id: string }>(records: R[] = []): Map<string, R> {
  const recordsById = new Map<string, R>();
  for (const record of records) {
    recordsById.set(record.id, record);
  }
  return recordsById;
}

export function buildJournal(profile: Profile, records: Partial<RecordLists>): Journal {
  const games = records.game ?? [];
  return {
    profile,
    collections: indexById(records.collection),
    participants: indexById(records.participant),
    games: indexById(games),
    activeGames: games.filter(game => game.deletedAt === null).sort(compareGamesNewestFirst),
    photosByGameId: groupByKey(records.photo ?? [], photo => photo.gameId),
    teams: indexById(records.team),
    leagues: indexById(records.league),
    venues: indexById(records.venue),
    attendance: indexById(records.attendance),
    syncQueue: indexById(records.syncQueueEntry),
    syncCursors: indexById(records.syncCursor),
    syncNotices: indexById(records.syncNotice),
  };
}
