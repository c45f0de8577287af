import { groupByKey } from '@/domain/arrays';
import type { Catalog, Journal } from '@/domain/journal';
import type { Game, Profile } from '@/domain/records';
import { compareGamesNewestFirst } from '@/domain/sortGames';

import type { RecordLists } from './storedRecords';

function indexById<R extends { id: string }>(records: R[] = []): Map<string, R> {
  const recordsById = new Map<string, R>();
  for (const record of records) {
    recordsById.set(record.id, record);
  }
  return recordsById;
}

/**
 * Replaces each parsed id in `games` with the catalog's equal string. That frees the copies, and later
 * lookups and comparisons then match by identity instead of reading every character.
 */
function internCatalogIds(games: Game[], { teams, leagues, venues }: Catalog): void {
  games.forEach(game => {
    const { homeTeamId, awayTeamId, leagueId, venueId } = game;
    game.homeTeamId = teams.get(homeTeamId)?.id ?? homeTeamId;
    game.awayTeamId = teams.get(awayTeamId)?.id ?? awayTeamId;
    game.leagueId = leagueId && (leagues.get(leagueId)?.id ?? leagueId);
    game.venueId = venueId && (venues.get(venueId)?.id ?? venueId);
  });
}

export function buildJournal(profile: Profile, records: Partial<RecordLists>): Journal {
  const games = records.game ?? [];
  const catalog = {
    teams: indexById(records.team),
    leagues: indexById(records.league),
    venues: indexById(records.venue),
  };
  internCatalogIds(games, catalog);
  return {
    profile,
    collections: indexById(records.collection),
    participants: indexById(records.participant),
    games: indexById(games),
    activeGames: games.filter(game => game.deletedAt === null).sort(compareGamesNewestFirst),
    photosByGameId: groupByKey(records.photo ?? [], photo => photo.gameId),
    ...catalog,
    attendance: indexById(records.attendance),
    syncQueue: indexById(records.syncQueueEntry),
    syncCursors: indexById(records.syncCursor),
    syncNotices: indexById(records.syncNotice),
  };
}
