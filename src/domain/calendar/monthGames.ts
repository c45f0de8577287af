import type { Game } from '../records';
import { findGameIndex } from '../sortGames';
import { createIsoMonth, getDateInMonth, MONTHS_PER_YEAR, type IsoMonth } from './months';

/** Returns the range of `sortedGames` (newest first) that lies in `month`, by binary search. */
function findMonthRange(
  sortedGames: readonly Game[],
  month: IsoMonth,
): { startIndex: number; endIndex: number } {
  // No game is dated on day 32 or day 0, so only the date of the search key is compared.
  const findDayIndex = (day: number): number =>
    findGameIndex(sortedGames, { ...sortedGames[0], date: getDateInMonth(month, day) });
  return { startIndex: findDayIndex(32), endIndex: findDayIndex(0) };
}

export function getMonthGames(sortedGames: readonly Game[], month: IsoMonth): Game[] {
  const { startIndex, endIndex } = findMonthRange(sortedGames, month);
  return sortedGames.slice(startIndex, endIndex);
}

/** Returns the games from `firstYear` to `lastYear`, inclusive. */
export function getYearGames(
  sortedGames: readonly Game[],
  firstYear: number,
  lastYear = firstYear,
): Game[] {
  return sortedGames.slice(
    findMonthRange(sortedGames, createIsoMonth(lastYear, MONTHS_PER_YEAR)).startIndex,
    findMonthRange(sortedGames, createIsoMonth(firstYear, 1)).endIndex,
  );
}

/** Returns the last game before `month` or, if there is none, the first game after it. */
export function findAdjacentGame(sortedGames: readonly Game[], month: IsoMonth): Game | undefined {
  const { startIndex, endIndex } = findMonthRange(sortedGames, month);
  return sortedGames[endIndex] ?? sortedGames[startIndex - 1];
}
