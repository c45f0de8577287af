import type { Journal } from './journal';
import type { Game, Team } from './records';

export type GameResult = 'win' | 'loss' | 'draw';

/** Returns null if `teamId` did not play or a score is missing. A shoot-out stays a draw. */
export function getTeamResult(game: Game, teamId: string): GameResult | null {
  const isHomeTeam = game.homeTeamId === teamId;
  if (
    game.homeScore === null ||
    game.awayScore === null ||
    !(isHomeTeam || game.awayTeamId === teamId)
  ) {
    return null;
  }
  if (game.homeScore === game.awayScore) {
    return 'draw';
  }
  const isHomeWin = game.homeScore > game.awayScore;
  return isHomeWin === isHomeTeam ? 'win' : 'loss';
}

/** Returns the favourite team that played in `game`; of two, the one that the user ranks first. */
export function getFavoriteTeam(teams: Journal['teams'], game: Game): Team | null {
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
