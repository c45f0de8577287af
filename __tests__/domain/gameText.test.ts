import { formatScoreLine, formatShootout } from '@/domain/gameText';

import { buildGame, buildTestJournal } from '../support/recordFactories';

it.each([
  [3, 1, 'Gulls 3–1 Owls'],
  [0, 0, 'Gulls 0–0 Owls'],
  [3, null, 'Gulls v Owls'],
])('formats the scores %p and %p as %p', (homeScore, awayScore, expectedText) => {
  const game = buildGame({ homeScore, awayScore });

  expect(formatScoreLine(buildTestJournal({ game: [game] }).teams, game)).toBe(expectedText);
});

it.each([
  [3, 0, 'Shoot-out 3–0'],
  [null, 2, null],
])(
  'formats the shoot-out scores %p and %p as %p',
  (homeShootoutScore, awayShootoutScore, expectedText) => {
    expect(formatShootout(buildGame({ homeShootoutScore, awayShootoutScore }))).toBe(expectedText);
  },
);
