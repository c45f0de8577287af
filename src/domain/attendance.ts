import type { Journal } from './journal';
import type { Game, IsoDate } from './records';
import { isCreatedByUser } from './roles';

type AttendanceSource = Pick<Journal, 'attendance' | 'profile'>;

/** Returns the state of "I was there": the user's answer, or else whether they logged `game`. */
export function isMarkedAttended(journal: AttendanceSource, game: Game): boolean {
  return journal.attendance.get(game.id)?.isAttended ?? isCreatedByUser(journal.profile, game);
}

/** Returns whether `game` counts in the user's figures. An upcoming game counts from its date. */
export function isGameAttended(journal: AttendanceSource, game: Game, today: IsoDate): boolean {
  return game.date <= today && isMarkedAttended(journal, game);
}

/** Returns the games of `sortedGames` (newest first) for which `isGameAttended` holds. */
export function filterAttendedGames(
  journal: AttendanceSource,
  sortedGames: readonly Game[],
  today: IsoDate,
): Game[] {
  const startIndex = sortedGames.findIndex(game => isGameAttended(journal, game, today));
  const pastGames = startIndex === -1 ? [] : sortedGames.slice(startIndex);
  const { attendance, profile } = journal;
  // Most journals have no answers, and looking up each game's id doubles the cost.
  return attendance.size === 0
    ? pastGames.filter(game => isCreatedByUser(profile, game))
    : pastGames.filter(game => isMarkedAttended(journal, game));
}
