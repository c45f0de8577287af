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
    { win: 2, draw: 1, loss: 1 },
    '2 wins for Gulls, 1 win for Owls, 1 draw, 1 game with no score',
  ],
  [2, { win: 0, draw: 0, loss: 2 }, '2 wins for Owls'],
])('accounts for each of %i meetings', (meetingCount, resultCounts, detail) => {
  expect(
    describeMilestone(journal, game, { kind: 'headToHead', meetingCount, resultCounts }),
  ).toEqual({
    title: `${meetingCount} meetings with you there`,
    detail,
  });
});
