import { splitIntoChunks } from '../arrays';
import { countDaysInMonth } from '../dates';
import type { IsoDate } from '../records';
import { getDateInMonth, getMonthNumber, getYear, type IsoMonth } from './months';

export const DAYS_PER_WEEK = 7;

/** The values of a locale's `fw` extension, indexed as `Date.prototype.getDay` counts. */
const WEEKDAY_CODES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

/** The regions whose week does not start on Monday, from Unicode CLDR. Hermes has no `Intl.Locale`. */
const REGIONS_BY_WEEKDAY_CODE = {
  sun:
    'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO ' +
    'MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
  fri: 'MV',
  sat: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY',
};

/** Returns the first day of the week for a BCP 47 `locale`: 0 for Sunday to 6 for Saturday. */
export function getFirstWeekday(locale: string): number {
  const preferredCode = WEEKDAY_CODES.find(code => locale.includes(`-fw-${code}`));
  const region = locale.split('-').find(subtag => /^[A-Z]{2}$/.test(subtag));
  const regionalCode = Object.entries(REGIONS_BY_WEEKDAY_CODE).find(
    ([, regions]) => region !== undefined && regions.includes(region),
  )?.[0];
  return WEEKDAY_CODES.indexOf(preferredCode ?? regionalCode ?? 'mon');
}

/** Returns the dates of `month` in rows of seven. A cell outside the month is null. */
export function listWeeks(month: IsoMonth, firstWeekday: number): (IsoDate | null)[][] {
  const year = getYear(month);
  const monthNumber = getMonthNumber(month);
  const dayCount = countDaysInMonth(year, monthNumber);
  const startWeekday = new Date(Date.UTC(year, monthNumber - 1)).getUTCDay();
  const leadingCellCount = (startWeekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);
  const cells = Array.from({ length: weekCount * DAYS_PER_WEEK }, (_, cellIndex) => {
    const day = cellIndex - leadingCellCount + 1;
    return day >= 1 && day <= dayCount ? getDateInMonth(month, day) : null;
  });
  return splitIntoChunks(cells, DAYS_PER_WEEK);
}
