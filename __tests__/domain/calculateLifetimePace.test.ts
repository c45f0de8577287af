import { calculateLifetimePace } from '@/domain/calculateLifetimePace';
import { formatPace } from '@/domain/stats/statsText';

it('divides by a whole age on the birthday', () => {
  expect(calculateLifetimePace(142, '1955-03-01', '2026-03-01')).toBe(2);
});

it('divides by a fractional age between birthdays', () => {
  expect(calculateLifetimePace(15, '2025-01-01', '2026-07-01')).toBe(10);
});

it.each(['2025-06-16', '2026-06-15', '2030-01-01'])(
  'returns null on 2026-06-15 for the birthday %s',
  birthday => {
    expect(calculateLifetimePace(3, birthday, '2026-06-15')).toBeNull();
  },
);

it('completes a year from 29 February on 28 February of a non-leap year', () => {
  expect(calculateLifetimePace(4, '2024-02-29', '2025-02-27')).toBeNull();
  expect(calculateLifetimePace(4, '2024-02-29', '2025-02-28')).toBe(4);
  expect(calculateLifetimePace(44, '2004-02-29', '2026-03-01')).toBeCloseTo(2, 2);
});

it.each([
  [null, '—'],
  [0, '0.0'],
  [3 / 20, '0.2'],
  [7 / 20, '0.4'],
  [12.04, '12.0'],
])('formats a pace of %s as %s', (pace, expectedText) => {
  expect(formatPace(pace)).toBe(expectedText);
});
