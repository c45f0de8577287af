import { getRecord, type Journal } from './journal';
import type { Game, Venue } from './records';

export interface TeamNames {
  homeName: string;
  awayName: string;
}

export function getTeamNames(teams: Journal['teams'], game: Game): TeamNames {
  return {
    homeName: getRecord(teams, game.homeTeamId).name,
    awayName: getRecord(teams, game.awayTeamId).name,
  };
}

/** Returns text such as "3–1", or null if either score is missing. */
export function formatScore(game: Game): string | null {
  return game.homeScore === null || game.awayScore === null
    ? null
    : `${game.homeScore}–${game.awayScore}`;
}

/** Returns text such as "Gulls 3–1 Otters", or "Gulls v Otters" for an unscored game. */
export function formatScoreLine(teams: Journal['teams'], game: Game): string {
  const { homeName, awayName } = getTeamNames(teams, game);
  return `${homeName} ${formatScore(game) ?? 'v'} ${awayName}`;
}

/** Returns text such as "Shoot-out 4–3", or null if either shoot-out score is missing. */
export function formatShootout(
  game: Pick<Game, 'homeShootoutScore' | 'awayShootoutScore'>,
): string | null {
  return game.homeShootoutScore === null || game.awayShootoutScore === null
    ? null
    : `Shoot-out ${game.homeShootoutScore}–${game.awayShootoutScore}`;
}

export function formatVenue(venue: Venue): string {
  return venue.city ? `${venue.name}, ${venue.city}` : venue.name;
}
