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

function toMonthOrdinal(month: IsoMonth): number {
  return getYear(month) * MONTHS_PER_YEAR + getMonthNumber(month);
}

/** Covers the oldest to the newest of `sortedGames` (newest first). Returns null if it is empty. */
export function countGamesPerMonth(sortedGames: readonly Game[]): MonthlySeries | null {
  const oldestGame = sortedGames.at(-1);
  if (!oldestGame) {
    return null;
  }

  const firstMonth = getIsoMonth(oldestGame.date);
  const firstOrdinal = toMonthOrdinal(firstMonth);
  let month = getIsoMonth(sortedGames[0].date);
  let monthIndex = toMonthOrdinal(month) - firstOrdinal;
  const gameCounts = new Array<number>(monthIndex + 1).fill(0);
  for (const { date } of sortedGames) {
    if (date < month) {
      month = getIsoMonth(date);
      monthIndex = toMonthOrdinal(month) - firstOrdinal;
    }
    gameCounts[monthIndex]++;
  }
  return { firstMonth, gameCounts };
}
