import { addMonths, isMonthInRange, listYears } from '@/domain/calendar/months';

it('steps across New Year in both directions', () => {
  expect(addMonths('2025-12', 1)).toBe('2026-01');
  expect(addMonths('2026-01', -1)).toBe('2025-12');
});

it('limits months to those in which a game can be dated', () => {
  expect(['1849-12', '1850-01', '2199-12', '2200-01'].filter(isMonthInRange)).toEqual([
    '1850-01',
    '2199-12',
  ]);
});

it('lists every year, starting with the recent ones', () => {
  const years = listYears(2027);

  expect(years.slice(0, 2)).toEqual([2027, 2026]);
  expect(new Set(years).size).toBe(2199 - 1850 + 1);
});
