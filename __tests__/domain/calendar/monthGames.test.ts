import { findAdjacentGame, getMonthGames, getYearGames } from '@/domain/calendar/monthGames';

import { buildGame } from '../../support/recordFactories';

const DATES = ['2026-05-10', '2026-01-01', '2025-12-31', '2025-12-01', '2025-11-30'];
const GAMES = DATES.map(date => buildGame({ date }));

it('includes the first and last day of a month', () => {
  expect(getMonthGames(GAMES, '2025-12').map(game => game.date)).toEqual([
    '2025-12-31',
    '2025-12-01',
  ]);
});

it('splits years at New Year', () => {
  expect(getYearGames(GAMES, 2026).map(game => game.date)).toEqual(['2026-05-10', '2026-01-01']);
});

it('prefers the adjacent game that precedes the month', () => {
  expect(findAdjacentGame(GAMES, '2026-04').date).toBe('2026-01-01');
});

it('falls back to the first game after the month', () => {
  expect(findAdjacentGame(GAMES, '2020-01').date).toBe('2025-11-30');
});

it('finds nothing among no games', () => {
  expect(getMonthGames([], '2026-01')).toEqual([]);
  expect(findAdjacentGame([], '2026-01')).toBeUndefined();
});
