import type { Journal } from './journal';
import type { Game, Team } from './records';

export type GameResult = 'win' | 'loss' | 'draw';

/** Returns the home or away side's result, or null if a score is missing. A shoot-out stays a draw. */
export function getSideResult(
  { homeScore, awayScore }: Game,
  isHomeSide: boolean,
): GameResult | null {
  if (homeScore === null || awayScore === null) {
    return null;
  }
  if (homeScore === awayScore) {
    return 'draw';
  }
  const isHomeWin = homeScore > awayScore;
  return isHomeWin === isHomeSide ? 'win' : 'loss';
}

/** Returns null if `teamId` did not play or a score is missing. */
export function getTeamResult(game: Game, teamId: string): GameResult | null {
  const isHomeTeam = game.homeTeamId === teamId;
  return isHomeTeam || game.awayTeamId === teamId ? getSideResult(game, isHomeTeam) : null;
}

/** Returns the favourite team that played in `game`; of two, the one that the user ranks first. */
function getFavoriteTeam(teams: Journal['teams'], game: Game): Team | null {
  const homeTeam = teams.get(game.homeTeamId);
  const awayTeam = teams.get(game.awayTeamId);
  if (!homeTeam?.isFavorite) {
    return awayTeam?.isFavorite ? awayTeam : null;
  }
  return awayTeam?.isFavorite && awayTeam.sortOrder < homeTeam.sortOrder ? awayTeam : homeTeam;
}

/** Returns the result for `getFavoriteTeam`, or null if no favourite played or there is no score. */
export function getFavoriteResult(teams: Journal['teams'], game: Game): GameResult | null {
  const team = getFavoriteTeam(teams, game);
  return team && getTeamResult(game, team.id);
}
