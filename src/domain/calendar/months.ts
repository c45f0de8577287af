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

/** Returns the year with which a date, a month or a season starts. */
export function getYear(period: string): number {
  return Number(period.slice(0, 4));
}

export function getMonthNumber(month: IsoMonth): number {
  return Number(month.slice(5, 7));
}

export function getDateInMonth(month: IsoMonth, day = 1): IsoDate {
  return `${month}-${String(day).padStart(2, '0')}`;
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  const time = Date.UTC(getYear(month), getMonthNumber(month) - 1 + monthCount);
  return getIsoMonth(new Date(time).toISOString());
}

/** Returns whether a game can be dated in `month`. */
export function isMonthInRange(month: IsoMonth): boolean {
  return month >= getIsoMonth(MIN_DATE) && month <= getIsoMonth(MAX_DATE);
}

/** Returns every year that a game can have: from `firstYear` backwards, then the later ones. */
export function listYears(firstYear: number): number[] {
  const minYear = getYear(MIN_DATE);
  const years = Array.from(
    { length: getYear(MAX_DATE) - minYear + 1 },
    (_, index) => minYear + index,
  );
  return [
    ...years.filter(year => year <= firstYear).reverse(),
    ...years.filter(year => year > firstYear),
  ];
}
