import dayjs from 'dayjs';

import type { IsoDate } from './records';

export const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** Returns the calendar date of `time` in the device's time zone. */
export function toIsoDate(time: number | Date): IsoDate {
  return dayjs(time).format('YYYY-MM-DD');
}

/** Returns noon of `date` in the device's time zone, an hour that daylight saving never skips. */
export function toLocalDate(date: IsoDate): Date {
  return dayjs(`${date}T12:00`).toDate();
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(dayjs(toLocalDate(date)).add(dayCount, 'day').toDate());
}

/** `month` is 1 for January to 12 for December. */
export function countDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Returns whether `text` is `YYYY-MM-DD` and names a day that exists. */
export function isIsoDate(text: string): boolean {
  if (!/^\d{4}-\d\d-\d\d$/.test(text)) {
    return false;
  }
  const [year, month, day] = text.split('-').map(Number);
  return month >= 1 && month <= 12 && day >= 1 && day <= countDaysInMonth(year, month);
}
