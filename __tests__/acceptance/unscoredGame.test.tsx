import { screen } from '@testing-library/react-native';

import { logGame, openTab, pressBack } from '../support/editorSteps';
import { buildGame, GULLS } from '../support/recordFactories';
import { renderSeededApp } from '../support/renderSeededApp';

it.each([
  ['no score', {}],
  ['one score', { homeScore: 3 }],
])('counts a game with %s toward attendance and not toward the record', async (_, scores) => {
  await renderSeededApp({
    team: [{ ...GULLS, isFavorite: true }],
    game: [buildGame({ homeScore: 2, awayScore: 0 })],
  });
  await openTab('Stats');

  await logGame({ homeTeam: 'Gulls', awayTeam: 'Owls', ...scores });
  await pressBack();

  expect(await screen.findByLabelText('Games: 2')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Gulls: 1 win, 0 draws, 0 losses, 1 with no score'),
  ).toBeOnTheScreen();
  expect(screen.getByText('2 games · 1 with no score')).toBeOnTheScreen();
});
