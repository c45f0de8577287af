import { calculateTeamRecord } from '@/domain/calculateTeamRecord';

import { buildGame, GULLS, OWLS } from '../support/recordFactories';

const EMPTY_RECORD = { winCount: 0, lossCount: 0, drawCount: 0, unscoredCount: 0 };
const AWAY_GAME = { homeTeamId: OWLS.id, awayTeamId: GULLS.id };

it.each([
  ['a home win', { homeScore: 3, awayScore: 1 }, 'winCount'],
  ['a home loss', { homeScore: 0, awayScore: 1 }, 'lossCount'],
  ['an away win', { ...AWAY_GAME, homeScore: 9, awayScore: 10 }, 'winCount'],
  ['an away loss', { ...AWAY_GAME, homeScore: 1, awayScore: 0 }, 'lossCount'],
  ['0–0', { homeScore: 0, awayScore: 0 }, 'drawCount'],
  [
    'a shoot-out win',
    { homeScore: 1, awayScore: 1, homeShootoutScore: 5, awayShootoutScore: 4 },
    'drawCount',
  ],
  ['a game with one score', { homeScore: 3 }, 'unscoredCount'],
  ['an away game with no score', AWAY_GAME, 'unscoredCount'],
])('counts %s once', (_, fields, expectedKey) => {
  expect(calculateTeamRecord([buildGame(fields)], GULLS.id)).toStrictEqual({
    ...EMPTY_RECORD,
    [expectedKey]: 1,
  });
});

it('ignores games in which the team did not play', () => {
  const games = [buildGame(), buildGame({ homeScore: 1, awayScore: 1 })];

  expect(calculateTeamRecord(games, 'other-team')).toStrictEqual(EMPTY_RECORD);
});

it('ignores deleted games', () => {
  const game = buildGame({ homeScore: 3, awayScore: 1, deletedAt: '2026-06-02T12:00:00.000Z' });

  expect(calculateTeamRecord([game], GULLS.id)).toStrictEqual(EMPTY_RECORD);
});
