import {
  getIsoMonth,
  getMonthNumber,
  getYear,
  MONTHS_PER_YEAR,
  type IsoMonth,
} from '../calendar/months';
import type { Game } from '../records';

export interface MonthlySeries {
  firstMonth: IsoMonth;
  /** One count for each consecutive month from `firstMonth`, zeros included. */
  gameCounts: number[];
}

/** Appended to a year, each sorts after every date of its month and before the next month. */
const MONTH_END_SUFFIXES = Array.from(
  { length: MONTHS_PER_YEAR },
  (_, index) => `-${String(index + 1).padStart(2, '0')}-32`,
);

/** Covers the oldest to the newest of `sortedGames` (newest first). Returns null if it is empty. */
export function countGamesPerMonth(sortedGames: readonly Game[]): MonthlySeries | null {
  let gameIndex = sortedGames.length - 1;
  if (gameIndex < 0) {
    return null;
  }

  const firstMonth = getIsoMonth(sortedGames[gameIndex].date);
  const gameCounts: number[] = [];
  let year = getYear(firstMonth);
  let monthIndex = getMonthNumber(firstMonth) - 1;
  while (gameIndex >= 0) {
    const monthEnd = year + MONTH_END_SUFFIXES[monthIndex];
    const startIndex = gameIndex;
    while (gameIndex >= 0 && sortedGames[gameIndex].date < monthEnd) {
      gameIndex--;
    }
    gameCounts.push(startIndex - gameIndex);
    monthIndex = (monthIndex + 1) % MONTHS_PER_YEAR;
    if (monthIndex === 0) {
      year++;
    }
  }
  return { firstMonth, gameCounts };
}
