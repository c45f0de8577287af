import { describeMilestone } from '@/domain/milestoneText';

import { buildGame, buildTestJournal } from '../support/recordFactories';

const game = buildGame();
const journal = buildTestJournal({ game: [game] });

it.each([
  [1, 'The first game in your journal'],
  [50, 'Your 50th game'],
  [1000, 'Your 1,000th game'],
])('describes game number %i', (gameCount, title) => {
  expect(describeMilestone(journal, game, { kind: 'gameCount', gameCount })).toEqual({ title });
});

it.each([
  [
    5,
    { winCount: 2, drawCount: 1, lossCount: 1, unscoredCount: 1 },
    '2 wins for Gulls, 1 win for Owls, 1 draw, 1 game with no score',
  ],
  [2, { winCount: 0, drawCount: 0, lossCount: 2, unscoredCount: 0 }, '2 wins for Owls'],
])('accounts for each of %i meetings', (meetingCount, record, detail) => {
  expect(describeMilestone(journal, game, { kind: 'headToHead', meetingCount, record })).toEqual({
    title: `${meetingCount} meetings with you there`,
    detail,
  });
});
