import { readFileSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { chooseBackup } from '../support/chooseBackup';
import {
  chooseOption,
  logGame,
  openSetting,
  openTab,
  pressBack,
  pressButton,
} from '../support/editorSteps';
import { deleteOpenGame } from '../support/journalSteps';
import { renderApp } from '../support/renderApp';
import { findDialog, pressDialogButton } from '../support/systemDialogs';

it('restores every game from a backup without photos, with placeholders for the photos', async () => {
  const { services } = await renderApp();
  await logGame({ homeTeam: 'Gulls', awayTeam: 'Owls', photoCount: 2 }, services);
  await pressBack();
  await logGame({ homeTeam: 'Foxes', awayTeam: 'Gulls', homeScore: 0, awayScore: 2 });
  await pressBack();
  await openSetting('Back up');
  await chooseOption('Without photos');
  await pressButton('Save backup');
  await pressButton('Done');

  await openTab('Home');
  for (const gameName of [/Gulls v Owls/, /Foxes 0–2 Gulls/]) {
    await pressButton(gameName);
    await deleteOpenGame();
  }
  await screen.findByRole('button', { name: 'Log your first game' });

  await chooseBackup(services, readFileSync(services.documentPicker.savedDocuments[0].path));
  await pressButton('Replace');
  expect(
    (await findDialog()).getByText(/Recently Deleted is emptied, which loses 2 photos/),
  ).toBeOnTheScreen();
  await pressDialogButton('Replace');
  await pressButton('Done');

  await openTab('Home');
  expect(await screen.findByRole('button', { name: /Foxes 0–2 Gulls/ })).toBeOnTheScreen();
  await pressButton(/Gulls v Owls/);
  await waitFor(() => expect(screen.getAllByLabelText('Photo missing').length).toBe(2));
});
