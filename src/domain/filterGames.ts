import { filterAttendedGames } from './attendance';
import { getYearGames } from './calendar/monthGames';
import { getYear } from './calendar/months';
import type { Catalog, Journal } from './journal';
import type { Game, IsoDate } from './records';
import { getGameSeason } from './seasons';

/** Every property that is set must match. */
export interface GameFilter {
  collectionId?: string;
  teamId?: string;
  leagueId?: string;
  venueId?: string;
  season?: string;
  /** Keeps the games that count in the user's figures. */
  isAttendedOnly?: boolean;
}

export type FilterSource = Pick<Journal, 'activeGames' | 'attendance' | 'leagues' | 'profile'>;

/** Returns the undeleted games that match `filter`, newest first. */
export function filterGames(
  journal: FilterSource,
  filter: GameFilter,
  today: IsoDate,
): readonly Game[] {
  const { collectionId, teamId, leagueId, venueId, season, isAttendedOnly } = filter;
  let games = journal.activeGames;
  if (season) {
    const startYear = getYear(season);
    games = getYearGames(games, startYear, startYear + 1).filter(
      game => getGameSeason(journal.leagues, game) === season,
    );
  }
  if (collectionId) {
    games = games.filter(game => game.collectionId === collectionId);
  }
  if (teamId) {
    games = games.filter(game => game.homeTeamId === teamId || game.awayTeamId === teamId);
  }
  if (leagueId) {
    games = games.filter(game => game.leagueId === leagueId);
  }
  if (venueId) {
    games = games.filter(game => game.venueId === venueId);
  }
  return isAttendedOnly ? filterAttendedGames(journal, games, today) : games;
}

/** Returns `filter` without the ids of records that have left the journal since it was chosen. */
export function removeStaleIds(
  journal: Catalog & Pick<Journal, 'collections'>,
  filter: GameFilter,
): GameFilter {
  const { collectionId = '', teamId = '', leagueId = '', venueId = '' } = filter;
  const collection = journal.collections.get(collectionId);
  return {
    ...filter,
    collectionId: collection?.deletedAt === null ? collectionId : undefined,
    teamId: journal.teams.get(teamId)?.id,
    leagueId: journal.leagues.get(leagueId)?.id,
    venueId: journal.venues.get(venueId)?.id,
  };
}
