import { countDaysInMonth, MS_PER_DAY } from '@/domain/dates';
import type { IsoDate } from '@/domain/records';
import { normalizeName } from '@/domain/text';

import { MONTHS_BY_NAME, WEEKDAY_WORDS } from './calendarNames';
import { normalizeDigits } from './cellText';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export const FIRST_PART_NAMES: Record<DateOrder, string> = {
  dayFirst: 'day',
  monthFirst: 'month',
  yearFirst: 'year',
};

/** The date that a cell means in each order, or null if it is no date in that order. */
export type DateCandidates = Record<DateOrder, IsoDate | null>;

/**
 * Each `pattern` matches a cell's words, joined by spaces. `parts` names its groups in order, and
 * the other two do so for a month-first or year-first file where that differs.
 */
const DATE_FORMATS: {
  pattern: RegExp;
  parts: string;
  monthFirstParts?: string;
  yearFirstParts?: string;
}[] = [
  // 2019-08-09, 2019/8/9, 2019 Aug 9
  { pattern: /^(\d{4}) (\d\d?|[a-z]+) (\d\d?)$/, parts: 'YMD' },
  // 09/08/19, 19-08-09
  {
    pattern: /^(\d\d) (\d\d?) (\d\d)$/,
    parts: 'DMY',
    monthFirstParts: 'MDY',
    yearFirstParts: 'YMD',
  },
  // 09/08/2019, 9.8.19, 8-9-19
  { pattern: /^(\d\d?) (\d\d?) (\d\d|\d{4})$/, parts: 'DMY', monthFirstParts: 'MDY' },
  // 9th August 2019, 09-Aug-19
  { pattern: /^(\d\d?) ([a-z]+) (\d\d|\d{4})$/, parts: 'DMY' },
  // Fri Aug 9 2019, August 9, '19
  { pattern: /^([a-z]+) (\d\d?) (\d\d|\d{4})$/, parts: 'MDY' },
  // 20190809, 20190809.0
  { pattern: /^(\d{4})(\d\d)(\d\d)(?: 0+)?$/, parts: 'YMD' },
];

/** A spreadsheet's day count, whose fraction is the time. Four digits would be a year. */
const SERIAL_DATE_PATTERN = /^([1-9]\d{4})(?:[.,]\d+)?$/;
const SERIAL_DATE_EPOCH = Date.UTC(1899, 11, 30);

/** Matches "T19:45:00.000Z", "7:05 PM ET", "15:00 +01:00", "20h45", "15.30 Uhr" and "3pm". */
const TIME_PATTERN =
  /(?:^|[ t,])\d\d?(?:(?:[:h]\d\d)+(?:\.\d+)?(?: ?[ap]\.?m\b\.?)?|(?:\.\d\d)? ?(?:[ap]\.?m\b\.?|uhr))(?: ?(?:z|utc|uhr|(?!oct|set|mrt)[abcegmpw][a-z]{0,2}t)\b)?(?: ?[+-]\d\d(?::?\d\d)?)?/;
/** "15.00" is a time only after a full year; elsewhere it can be part of a date. */
const DOTTED_TIME_PATTERN = /(\D\d{4}),? \d\d?\.\d\d$/;
const ORDINAL_PATTERN = /(\d)(?:st|nd|rd|th|er)\b/g;
/** A question mark or tilde counts as a word, so an uncertain date matches no format. */
const WORD_PATTERN = /\d+|[a-z]+|[?~]/g;
const IGNORED_WORDS = new Set([...WEEKDAY_WORDS, 'the', 'of', 'at', 'de']);
/** Before a whole date, "mar" is the French, Spanish or Italian Tuesday, not March. */
const TUESDAY_PATTERN = /^mar (?=\S+ \S+ \S+$)/;
/** "Aug 9-11" is a range of days, not a day in 2011. */
const DAY_RANGE_PATTERN = /[a-z]\.? \d\d? ?[-–/&] ?\d\d$/;

function expandYear(yearText: string, maxYear: number): number {
  const year = Number(yearText);
  return yearText.length === 2 ? maxYear - ((maxYear - year) % 100) : year;
}

function buildDate(values: string[], parts: string, maxYear: number): IsoDate | null {
  const year = expandYear(values[parts.indexOf('Y')], maxYear);
  const monthText = values[parts.indexOf('M')];
  const month = MONTHS_BY_NAME.get(monthText) ?? Number(monthText);
  const day = Number(values[parts.indexOf('D')]);
  const isValid = month >= 1 && month <= 12 && day >= 1 && day <= countDaysInMonth(year, month);
  return isValid ? [year, month, day].map(part => String(part).padStart(2, '0')).join('-') : null;
}

function parseSerialDate(text: string, maxYear: number): IsoDate | null {
  const match = SERIAL_DATE_PATTERN.exec(text);
  const date = match && new Date(SERIAL_DATE_EPOCH + Number(match[1]) * MS_PER_DAY);
  return date && date.getUTCFullYear() <= maxYear ? date.toISOString().slice(0, 10) : null;
}

/** `maxYear` is the latest year that a two-digit year or a serial date can mean. */
export function parseDateCell(cell: string, maxYear: number): DateCandidates {
  const text = normalizeName(normalizeDigits(cell))
    .replace(TIME_PATTERN, ' ')
    .replace(DOTTED_TIME_PATTERN, '$1')
    .replace(ORDINAL_PATTERN, '$1');
  const words = DAY_RANGE_PATTERN.test(text) ? [] : (text.match(WORD_PATTERN) ?? []);
  const dateText = words
    .filter(word => !IGNORED_WORDS.has(word))
    .join(' ')
    .replace(TUESDAY_PATTERN, '');
  for (const { pattern, parts, monthFirstParts, yearFirstParts } of DATE_FORMATS) {
    const values = pattern.exec(dateText)?.slice(1);
    if (values) {
      const dayFirst = buildDate(values, parts, maxYear);
      const monthFirst = monthFirstParts ? buildDate(values, monthFirstParts, maxYear) : dayFirst;
      const yearFirst = yearFirstParts ? buildDate(values, yearFirstParts, maxYear) : dayFirst;
      return { dayFirst, monthFirst, yearFirst };
    }
  }
  const serialDate = parseSerialDate(text, maxYear);
  return { dayFirst: serialDate, monthFirst: serialDate, yearFirst: serialDate };
}
