import { MS_PER_DAY } from './dates';
import type { IsoDate } from './records';
import { formatCount } from './text';

/** Returns "Tomorrow" or text such as "In 5 days". `date` must be after `today`. */
export function formatDaysUntil(date: IsoDate, today: IsoDate): string {
  const dayCount = (Date.parse(date) - Date.parse(today)) / MS_PER_DAY;
  return dayCount === 1 ? 'Tomorrow' : `In ${formatCount(dayCount, 'day')}`;
}

/** Returns text such as "3 years ago", counting calendar years. */
export function formatYearsSince(date: IsoDate, today: IsoDate): string {
  return `${formatCount(Number(today.slice(0, 4)) - Number(date.slice(0, 4)), 'year')} ago`;
}
