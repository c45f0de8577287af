import { screen } from '@testing-library/react-native';

import { createTestServices } from '../support/createTestServices';
import {
  fillGameForm,
  openTab,
  pressBack,
  pressButton,
  saveGameForm,
} from '../support/editorSteps';
import { renderApp } from '../support/renderApp';

it('shows the first game, logged offline on a fresh install, on Home and in History', async () => {
  const services = createTestServices();
  services.connectivity.setOnline(false);
  await renderApp({ services });

  await pressButton('Log your first game');
  await fillGameForm({ homeTeam: 'Gulls', awayTeam: 'Owls', date: '2026-06-13' });
  await saveGameForm();
  await pressBack();

  expect(
    await screen.findByRole('button', { name: /^Latest game: Gulls v Owls, 13 Jun 2026/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Log your first game' })).toBeNull();
  await openTab('History');
  expect(
    await screen.findByRole('button', { name: /^Gulls v Owls, 13 Jun 2026/ }),
  ).toBeOnTheScreen();
});
