import { execFileSync } from 'node:child_process';

import { createDateFormat } from '@/domain/dateFormat';
import { addDays, isIsoDate } from '@/domain/dates';

/** A process reads its time zone at start-up, so `expression` is evaluated in a child process. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `
    const { toIsoDate, toLocalDate } = require('./src/domain/dates');
    const { createDateFormat } = require('./src/domain/dateFormat');
    const { getSeason } = require('./src/domain/seasons');
    console.log(JSON.stringify(${expression}));`;
  const options = { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' };
  return JSON.parse(
    execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], options),
  );
}

it('takes the local date on a morning in Auckland that is the previous day in UTC', () => {
  expect(evaluateInTimeZone('Pacific/Auckland', "toIsoDate(Date.parse('2022-12-31T20:00Z'))")).toBe(
    '2023-01-01',
  );
});

it('shows the same date and season in Los Angeles', () => {
  const expression = `[
    createDateFormat('en-GB').formatDate('2023-01-01'),
    toIsoDate(toLocalDate('2023-01-01')),
    getSeason('2023-01-01', 1),
  ]`;

  expect(evaluateInTimeZone('America/Los_Angeles', expression)).toEqual([
    '1 Jan 2023',
    '2023-01-01',
    '2023',
  ]);
});

it.each([
  ['2024-02-29', true],
  ['2023-02-29', false],
  ['2023-13-01', false],
  ['2023-1-1', false],
])('reports whether %s is a date', (text, isValid) => {
  expect(isIsoDate(text)).toBe(isValid);
});

it('adds days across the end of a year', () => {
  expect(addDays('2026-12-31', 2)).toBe('2027-01-02');
});

it.each([
  ['en-US', 'Mar 4, 2026'],
  ['de-DE', '4. März 2026'],
])('formats a date for locale %s', (locale, expectedText) => {
  expect(createDateFormat(locale).formatDate('2026-03-04')).toBe(expectedText);
});
