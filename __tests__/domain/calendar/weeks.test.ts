import { getFirstWeekday, listWeeks } from '@/domain/calendar/weeks';

it.each([
  ['en-GB', 1],
  ['en-US', 0],
  ['zh-Hant-TW', 0],
  ['ar-EG', 6],
  ['de', 1],
  ['en-US-u-fw-mon', 1],
])('starts the week in %s on weekday %i', (locale, expectedWeekday) => {
  expect(getFirstWeekday(locale)).toBe(expectedWeekday);
});

it.each([
  ['2024-02', '2024-02-29'],
  ['2026-02', '2026-02-28'],
  ['1900-02', '1900-02-28'],
])('ends %s on %s', (month, expectedDate) => {
  expect(listWeeks(month, 1).flat().findLast(Boolean)).toBe(expectedDate);
});

it.each([
  [0, 0, 5],
  [1, 6, 6],
  [6, 1, 5],
])(
  'with first weekday %i, puts Sunday 1 March in column %i of %i weeks',
  (firstWeekday, columnIndex, weekCount) => {
    const weeks = listWeeks('2026-03', firstWeekday);

    expect(weeks[0].indexOf('2026-03-01')).toBe(columnIndex);
    expect(weeks.map(week => week.length)).toEqual(Array(weekCount).fill(7));
  },
);
