import { screen } from '@testing-library/react-native';

import { logGame, openTab, pressBack, pressButton } from '../support/editorSteps';
import { buildGame, GULLS, OWLS } from '../support/recordFactories';
import { renderSeededApp } from '../support/renderSeededApp';

async function logScoreAndOpenStats(favoriteTeams, homeScore, awayScore) {
  await renderSeededApp({ team: favoriteTeams.map(team => ({ ...team, isFavorite: true })) });
  await logGame({ homeTeam: 'Gulls', awayTeam: 'Owls', homeScore, awayScore });
  await pressBack();
  await openTab('Stats');
}

it('shows one win for a favourite team after a 3–1 game', async () => {
  await logScoreAndOpenStats([GULLS], 3, 1);

  expect(screen.getByLabelText('Gulls: 1 win, 0 draws, 0 losses')).toBeOnTheScreen();
  expect(screen.getByLabelText('Home: 1 win, 0 draws, 0 losses')).toBeOnTheScreen();
  expect(screen.getByLabelText('Away: 0 wins, 0 draws, 0 losses')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best streak: 1 win')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last five: win')).toBeOnTheScreen();
});

it('shows 0–0 as a draw', async () => {
  await logScoreAndOpenStats([GULLS], 0, 0);

  expect(screen.getByLabelText('Gulls: 0 wins, 1 draw, 0 losses')).toBeOnTheScreen();
});

it('shows a game between two favourites as a win, a loss and one game', async () => {
  await logScoreAndOpenStats([GULLS, OWLS], 3, 1);

  expect(screen.getByLabelText('Gulls: 1 win, 0 draws, 0 losses')).toBeOnTheScreen();
  expect(screen.getByLabelText('Owls: 0 wins, 0 draws, 1 loss')).toBeOnTheScreen();
  expect(screen.getByLabelText('Game: 1')).toBeOnTheScreen();
});

it('prompts for a favourite, and shows its record once it is starred', async () => {
  await renderSeededApp({ game: [buildGame({ homeScore: 3, awayScore: 1 })] });
  await openTab('Stats');

  await pressButton('Choose favourites');
  await pressButton('Favourite Gulls');
  await pressBack();

  expect(await screen.findByLabelText('Gulls: 1 win, 0 draws, 0 losses')).toBeOnTheScreen();
  expect(screen.queryByText('Who do you follow?')).toBeNull();
});
