import { screen } from '@testing-library/react-native';

import { logGame, openSetting, openTab, pressBack, pressButton } from '../support/editorSteps';
import { deleteOpenGame } from '../support/journalSteps';
import { renderApp } from '../support/renderApp';

it('keeps a deleted game for 30 days and restores it with both photos', async () => {
  const { services } = await renderApp();
  await logGame({ homeTeam: 'Gulls', awayTeam: 'Owls', photoCount: 2 }, services);
  const savedFiles = services.fileSystem.listDocumentFiles();

  await deleteOpenGame();
  expect(await screen.findByRole('button', { name: 'Log your first game' })).toBeOnTheScreen();
  await openSetting('Recently Deleted');
  expect(await screen.findByText('30 days left')).toBeOnTheScreen();

  await pressButton(/^Restore Gulls v Owls/);
  await screen.findByText('No deleted games');
  await pressBack();
  await openTab('Home');
  await pressButton(/^Latest game: Gulls v Owls/);

  expect(await screen.findAllByRole('button', { name: /^Open photo \d of 2/ })).toHaveLength(2);
  expect(services.fileSystem.listDocumentFiles()).toEqual(savedFiles);
});
