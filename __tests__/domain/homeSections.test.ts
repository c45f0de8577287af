import { getHomeSections } from '@/domain/homeSections';

import { buildGame, buildTestJournal } from '../support/recordFactories';

function getSections(dates, today) {
  const { activeGames } = buildTestJournal({ game: dates.map(date => buildGame({ date })) });
  return getHomeSections(activeGames, today);
}

function getDates(games) {
  return games.map(game => game.date);
}

it('has no sections for an empty journal', () => {
  expect(getSections([], '2026-06-15')).toEqual({
    latestGame: null,
    upcomingGames: [],
    anniversaryGames: [],
    earlierGames: [],
  });
});

it('takes a game dated today as the latest, ahead of an upcoming one', () => {
  const sections = getSections(['2026-06-14', '2026-06-15', '2026-06-16'], '2026-06-15');

  expect(sections.latestGame.date).toBe('2026-06-15');
  expect(getDates(sections.earlierGames)).toEqual(['2026-06-14']);
});

it('lists upcoming games soonest first, with no latest game if all are upcoming', () => {
  const sections = getSections(['2026-08-01', '2026-06-16'], '2026-06-15');

  expect(getDates(sections.upcomingGames)).toEqual(['2026-06-16', '2026-08-01']);
  expect(sections.latestGame).toBeNull();
});

describe('anniversaryGames', () => {
  it('holds this date in earlier years only', () => {
    const dates = [
      '2027-06-15',
      '2026-06-15',
      '2025-06-15',
      '2025-06-14',
      '2025-07-15',
      '1999-06-15',
    ];

    expect(getDates(getSections(dates, '2026-06-15').anniversaryGames)).toEqual([
      '2025-06-15',
      '1999-06-15',
    ]);
  });

  it('holds both games of a doubleheader', () => {
    expect(getSections(['2025-06-15', '2025-06-15'], '2026-06-15').anniversaryGames).toHaveLength(
      2,
    );
  });

  it.each([
    ['2027-02-28', ['2024-02-29', '2024-02-28']],
    ['2027-03-01', []],
    ['2028-02-28', ['2024-02-28']],
    ['2028-02-29', ['2024-02-29']],
  ])('on %s holds %j of the games around a leap day', (today, expectedDates) => {
    const sections = getSections(['2024-02-28', '2024-02-29'], today);

    expect(getDates(sections.anniversaryGames)).toEqual(expectedDates);
  });
});
