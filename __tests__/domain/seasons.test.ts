import { getSeason, listSeasons } from '@/domain/seasons';

import { buildGame, buildLeague } from '../support/recordFactories';

it.each([
  ['2026-12-31', 1, '2026'],
  ['2026-07-31', 8, '2025–26'],
  ['2026-08-01', 8, '2026–27'],
  ['2027-01-01', 8, '2026–27'],
  ['2000-03-04', 8, '1999–00'],
])('puts %s, with seasons starting in month %i, in %s', (date, startMonth, expectedSeason) => {
  expect(getSeason(date, startMonth)).toBe(expectedSeason);
});

it('lists each season once, latest first', () => {
  const league = buildLeague('Winter League', { seasonStartMonth: 8 });
  const games = [
    buildGame({ date: '2025-04-01' }),
    buildGame({ date: '2026-02-01', leagueId: league.id }),
    buildGame({ date: '2025-09-01', leagueId: league.id }),
    buildGame({ date: '2026-04-01' }),
  ];

  expect(listSeasons(new Map([[league.id, league]]), games)).toEqual(['2026', '2025–26', '2025']);
});
