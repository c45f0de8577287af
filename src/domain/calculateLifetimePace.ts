import dayjs from 'dayjs';

import { toLocalDate } from './dates';
import type { IsoDate } from './records';

/** Returns `gameCount` per year of fractional age, or null if the age on `today` is under 1. */
export function calculateLifetimePace(
  gameCount: number,
  birthday: IsoDate,
  today: IsoDate,
): number | null {
  const ageInYears = dayjs(toLocalDate(today)).diff(toLocalDate(birthday), 'year', true);
  return ageInYears >= 1 ? gameCount / ageInYears : null;
}
