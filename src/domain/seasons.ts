import type { Journal } from './journal';
import type { Game, IsoDate } from './records';

export const DEFAULT_SEASON_START_MONTH = 1;

/** Returns "2026" for a season that starts in January and "2026–27" for any other. */
export function getSeason(date: IsoDate, seasonStartMonth: number): string {
  const year = date.slice(0, 4);
  if (seasonStartMonth === 1) {
    return year;
  }
  const startYear = Number(year) - (Number(date.slice(5, 7)) < seasonStartMonth ? 1 : 0);
  return `${startYear}–${String(startYear + 1).slice(2)}`;
}

export function getGameSeason(leagues: Journal['leagues'], game: Game): string {
  const league = game.leagueId === null ? undefined : leagues.get(game.leagueId);
  return getSeason(game.date, league?.seasonStartMonth ?? DEFAULT_SEASON_START_MONTH);
}

/** Returns the seasons in which `games` were played, latest first. */
export function listSeasons(leagues: Journal['leagues'], games: readonly Game[]): string[] {
  return [...new Set(games.map(game => getGameSeason(leagues, game)))].sort().reverse();
}
