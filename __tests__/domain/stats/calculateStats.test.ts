import { getCatalogRecords } from '@/domain/catalogRecords';
import { CATALOG_KINDS } from '@/domain/records';
import { filterGames } from '@/domain/filterGames';
import { calculateStats } from '@/domain/stats/calculateStats';
import { rankRecords } from '@/domain/stats/rankRecords';

import { generateJournal } from '../../../benchmarks/generateJournal';
import {
  buildGame,
  buildLeague,
  buildTeam,
  buildTestJournal,
  buildVenue,
  GULLS,
  OWLS,
} from '../../support/recordFactories';

const TODAY = '2026-06-15';
const FAVORITE_GULLS = { ...GULLS, isFavorite: true, sortOrder: 1 };
const HOME_SCORES = { W: 2, D: 1, L: 0, '-': null };

function getStats(records, scope = {}) {
  return calculateStats(buildTestJournal({ team: [FAVORITE_GULLS], ...records }), scope, TODAY);
}

/** `results` has one key of `HOME_SCORES` per home game of `GULLS`, oldest first. */
function getTeamStats(results) {
  const game = [...results].map((result, index) =>
    buildGame({ date: `2026-05-${10 + index}`, homeScore: HOME_SCORES[result], awayScore: 1 }),
  );
  return getStats({ game }).favoriteTeamStats[0];
}

describe('the game count', () => {
  it.each([
    ['today’s game', { date: TODAY }, undefined, 1],
    ['an upcoming game', { date: '2026-06-16' }, true, 0],
    ['a deleted game', { deletedAt: '2026-06-02T12:00:00.000Z' }, undefined, 0],
    ['a game that the user missed', {}, false, 0],
    ['another user’s game', { createdBy: 'friend' }, undefined, 0],
    ['another user’s game that the user attended', { createdBy: 'friend' }, true, 1],
  ])('is right for %s', (_, fields, isAttended, expectedCount) => {
    const game = buildGame(fields);
    const attendance =
      isAttended === undefined ? [] : [{ id: game.id, gameId: game.id, isAttended }];

    expect(getStats({ game: [game], attendance }).gameCount).toBe(expectedCount);
  });
});

describe('a favourite team', () => {
  it('wins a game that another favourite loses, which is one game attended', () => {
    const stats = getStats({
      team: [FAVORITE_GULLS, { ...OWLS, isFavorite: true, sortOrder: 2 }],
      game: [buildGame({ homeScore: 3, awayScore: 1 })],
    });

    expect(stats).toMatchObject({
      gameCount: 1,
      favoriteTeamStats: [
        { team: { name: 'Gulls' }, record: { winCount: 1, lossCount: 0 } },
        { team: { name: 'Owls' }, record: { winCount: 0, lossCount: 1 } },
      ],
    });
  });

  it('has its record split between home and away', () => {
    const awayGame = { homeTeamId: OWLS.id, awayTeamId: GULLS.id };
    const game = [
      buildGame({ homeScore: 3, awayScore: 1 }),
      buildGame({ homeScore: 0, awayScore: 0 }),
      buildGame({ ...awayGame, homeScore: 3, awayScore: 1 }),
      buildGame(awayGame),
    ];

    expect(getStats({ game }).favoriteTeamStats[0]).toMatchObject({
      record: { winCount: 1, drawCount: 1, lossCount: 1, unscoredCount: 1 },
      homeRecord: { winCount: 1, drawCount: 1, lossCount: 0, unscoredCount: 0 },
      awayRecord: { winCount: 0, drawCount: 0, lossCount: 1, unscoredCount: 1 },
    });
  });

  it('has its last five scored results, oldest first', () => {
    expect(getTeamStats('WWLDW-WW-').recentResults).toEqual(['loss', 'draw', 'win', 'win', 'win']);
  });

  it.each([
    ['LD-', 0],
    ['WWDW', 2],
    ['WLWWW', 3],
    ['WW-WW', 4],
  ])('has after %s a longest streak of %i', (results, expectedStreak) => {
    expect(getTeamStats(results).longestWinStreak).toBe(expectedStreak);
  });

  it('has the games of a doubleheader in the order in which they were logged', () => {
    const game = [
      buildGame({ homeScore: 2, awayScore: 1, createdAt: '2026-05-30T20:00:00.000Z' }),
      buildGame({ homeScore: 0, awayScore: 1, createdAt: '2026-05-30T15:00:00.000Z' }),
    ];

    expect(getStats({ game }).favoriteTeamStats[0].recentResults).toEqual(['loss', 'win']);
  });

  it('is listed last while it has no game', () => {
    const team = [buildTeam('Foxes', { isFavorite: true, sortOrder: 0 }), FAVORITE_GULLS];

    expect(getStats({ team, game: [buildGame()] }).favoriteTeamStats).toMatchObject([
      { team: { name: 'Gulls' }, gameCount: 1 },
      { team: { name: 'Foxes' }, gameCount: 0 },
    ]);
  });
});

it('counts each visited venue and each known country once', () => {
  const venue = ['GB', 'GB', 'US', null, 'FR'].map((country, index) =>
    buildVenue(`Park ${index}`, { country }),
  );
  const game = [0, 0, 1, 2, 3].map(index => buildGame({ venueId: venue[index].id }));

  expect(getStats({ venue, game: [...game, buildGame()] })).toMatchObject({
    venueCount: 4,
    countryCount: 2,
  });
});

it('counts games per month across New Year, empty months included', () => {
  const game = ['2025-11-30', '2025-12-01', '2025-12-31', '2026-03-01'].map(date =>
    buildGame({ date }),
  );

  expect(getStats({ game }).monthlySeries).toEqual({
    firstMonth: '2025-11',
    gameCounts: [1, 2, 0, 0, 1],
  });
});

it('lists the three seasons that were attended most recently', () => {
  const league = buildLeague('Winter League', { seasonStartMonth: 8 });
  const game = [
    buildGame({ date: '2026-02-01', leagueId: league.id }),
    ...['2026-01-01', '2010-01-01', '2009-01-01'].map(date => buildGame({ date })),
  ];

  expect(getStats({ league: [league], game }).recentSeasons).toEqual(['2025–26', '2026', '2010']);
});

it('calculates the lifetime pace from every attended game, whatever the scope', () => {
  const game = ['2020-01-01', '2026-01-01', '2026-12-01'].map(date => buildGame({ date }));

  expect(getStats({ game, profile: { birthday: '2016-06-15' } }, { season: '2020' })).toMatchObject(
    {
      gameCount: 1,
      lifetimePace: { gamesPerYear: 0.2 },
    },
  );
});

describe.each(CATALOG_KINDS)('the %s ranking', kind => {
  const journal = generateJournal(600);
  const [collectionId] = journal.collections.keys();
  const today = '2020-03-01';

  it.each([{}, { season: '2019–20' }, { collectionId }])(
    'has the counts that History finds in the scope %j',
    scope => {
      const { topEntries } = calculateStats(journal, scope, today).rankings[kind];

      expect(topEntries.length).toBeGreaterThan(0);
      for (const { record, gameCount } of topEntries) {
        const filter = { ...scope, [`${kind}Id`]: record.id, isAttendedOnly: true };
        expect(filterGames(journal, filter, today)).toHaveLength(gameCount);
      }
    },
  );

  it('starts as the full list does', () => {
    const { counts, topEntries } = calculateStats(journal, {}, today).rankings[kind];

    expect(topEntries).toEqual(rankRecords(getCatalogRecords(journal, kind), counts).slice(0, 5));
  });
});

it('ranks by game count and then by name', () => {
  const foxes = buildTeam('Foxes');
  const { rankings } = getStats({
    team: [foxes],
    game: [buildGame(), buildGame({ awayTeamId: foxes.id, date: '2026-01-01' })],
  });

  expect(rankings.team.topEntries.map(({ record }) => record.name)).toEqual([
    'Gulls',
    'Foxes',
    'Owls',
  ]);
});
