import { formatDaysUntil, formatYearsSince } from '@/domain/relativeDates';

it.each([
  ['2027-01-01', '2026-12-31', 'Tomorrow'],
  ['2028-03-01', '2028-02-28', 'In 2 days'],
  ['2026-04-01', '2026-03-01', 'In 31 days'],
])('formats the days until %s from %s as %p', (date, today, expectedText) => {
  expect(formatDaysUntil(date, today)).toBe(expectedText);
});

it('counts a whole year from 29 February to 28 February', () => {
  expect(formatYearsSince('2024-02-29', '2025-02-28')).toBe('1 year ago');
});
