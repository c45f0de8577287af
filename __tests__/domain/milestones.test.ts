import { addDays } from '@/domain/dates';
import { findMilestones } from '@/domain/milestones';

import {
  buildGame,
  buildTeam,
  buildTestJournal,
  buildVenue,
  GULLS,
  OWLS,
} from '../support/recordFactories';

const TODAY = '2026-06-15';
const FOXES = buildTeam('Foxes');
const PARK = buildVenue('Harbour Park');

function getMilestones(game, otherGames = [], attendance = []) {
  const journal = buildTestJournal({
    game: [game, ...otherGames],
    team: [FOXES],
    venue: [PARK],
    attendance,
  });
  return findMilestones(journal, game, TODAY);
}

function getMilestonesOfKind(kind, ...parameters) {
  return getMilestones(...parameters).filter(milestone => milestone.kind === kind);
}

function buildEarlierGames(gameCount) {
  return Array.from({ length: gameCount }, (_, index) =>
    buildGame({ date: addDays('2020-01-01', index) }),
  );
}

it('marks the count, venue and both teams of the first game', () => {
  expect(getMilestones(buildGame({ venueId: PARK.id }))).toEqual([
    { kind: 'gameCount', gameCount: 1 },
    { kind: 'firstVenue', venueId: PARK.id },
    { kind: 'firstTeam', teamId: GULLS.id },
    { kind: 'firstTeam', teamId: OWLS.id },
  ]);
});

it('marks no first visit for a game without a venue', () => {
  expect(getMilestonesOfKind('firstVenue', buildGame())).toEqual([]);
});

it('counts a team as seen whichever side it played on', () => {
  const earlierGame = buildGame({ date: '2025-01-01', homeTeamId: FOXES.id, awayTeamId: GULLS.id });

  expect(getMilestones(buildGame(), [earlierGame])).toEqual([
    { kind: 'firstTeam', teamId: OWLS.id },
  ]);
});

it.each([10, 50, 100, 200])('marks game number %i', gameCount => {
  expect(getMilestonesOfKind('gameCount', buildGame(), buildEarlierGames(gameCount - 1))).toEqual([
    { kind: 'gameCount', gameCount },
  ]);
});

it.each([9, 11, 150])('does not mark game number %i', gameCount => {
  expect(getMilestonesOfKind('gameCount', buildGame(), buildEarlierGames(gameCount - 1))).toEqual(
    [],
  );
});

it('gives the first visit to the first game of a doubleheader only', () => {
  const firstGame = buildGame({ venueId: PARK.id, createdAt: '2026-05-30T13:00:00.000Z' });
  const secondGame = buildGame({ venueId: PARK.id, createdAt: '2026-05-30T19:00:00.000Z' });

  expect(getMilestonesOfKind('firstVenue', firstGame, [secondGame])).toHaveLength(1);
  expect(getMilestonesOfKind('firstVenue', secondGame, [firstGame])).toHaveLength(0);
});

it('counts the record between two teams up to this game, with a shoot-out as a draw', () => {
  const reversedSides = { homeTeamId: OWLS.id, awayTeamId: GULLS.id };
  const otherGames = [
    buildGame({ date: '2020-01-01', ...reversedSides, homeScore: 0, awayScore: 2 }),
    buildGame({ date: '2021-01-01', ...reversedSides, homeScore: 1, awayScore: 0 }),
    buildGame({
      date: '2022-01-01',
      homeScore: 0,
      awayScore: 0,
      homeShootoutScore: 4,
      awayShootoutScore: 3,
    }),
    buildGame({ date: '2023-01-01', homeScore: 3 }),
    buildGame({ date: '2024-01-01', awayTeamId: FOXES.id, homeScore: 5, awayScore: 0 }),
    buildGame({ date: '2026-06-10', homeScore: 0, awayScore: 9 }),
  ];

  expect(getMilestones(buildGame({ homeScore: 3, awayScore: 1 }), otherGames)).toEqual([
    {
      kind: 'headToHead',
      meetingCount: 5,
      record: { winCount: 2, drawCount: 1, lossCount: 1, unscoredCount: 1 },
    },
  ]);
});

it.each([
  ['deleted', { deletedAt: '2026-06-02T00:00:00.000Z' }],
  ['logged by someone else', { createdBy: 'friend' }],
])('ignores an earlier game that was %s', (_, overrides) => {
  const game = buildGame();

  expect(getMilestones(game, [buildGame({ date: '2020-01-01', ...overrides })])).toEqual(
    getMilestones(game),
  );
});

it('counts an earlier game logged by someone else once the user marks it attended', () => {
  const earlierGame = buildGame({ date: '2020-01-01', createdBy: 'friend' });
  const attendance = [{ id: earlierGame.id, gameId: earlierGame.id, isAttended: true }];

  expect(getMilestones(buildGame(), [earlierGame], attendance)).toMatchObject([
    { kind: 'headToHead', meetingCount: 2 },
  ]);
});

it.each([
  ['an upcoming game', { date: '2026-06-16' }],
  ['a game that the user did not attend', { createdBy: 'friend' }],
])('finds none for %s', (_, overrides) => {
  expect(getMilestones(buildGame(overrides))).toEqual([]);
});
