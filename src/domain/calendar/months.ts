import { MAX_DATE, MIN_DATE } from '../limits';
import type { IsoDate } from '../records';

/** A calendar month, `YYYY-MM`. */
export type IsoMonth = string;

export const MONTHS_PER_YEAR = 12;

export function getIsoMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

/** `monthNumber` is 1 for January to 12 for December. */
export function createIsoMonth(year: number, monthNumber: number): IsoMonth {
  return `${year}-${String(monthNumber).padStart(2, '0')}`;
}

export function parseIsoMonth(month: IsoMonth): { year: number; monthNumber: number } {
  const [year, monthNumber] = month.split('-').map(Number);
  return { year, monthNumber };
}

export function getDateInMonth(month: IsoMonth, day = 1): IsoDate {
  return `${month}-${String(day).padStart(2, '0')}`;
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  const { year, monthNumber } = parseIsoMonth(month);
  return getIsoMonth(new Date(Date.UTC(year, monthNumber - 1 + monthCount)).toISOString());
}

/** Returns whether a game can be dated in `month`. */
export function isMonthInRange(month: IsoMonth): boolean {
  return month >= getIsoMonth(MIN_DATE) && month <= getIsoMonth(MAX_DATE);
}
