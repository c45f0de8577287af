import { isGameAttended } from './attendance';
import type { Journal } from './journal';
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
  if (season) {
    games = games.filter(game => getGameSeason(journal.leagues, game) === season);
  }
  return isAttendedOnly ? games.filter(game => isGameAttended(journal, game, today)) : games;
}
