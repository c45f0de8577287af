import { screen } from '@testing-library/react-native';

import { pressButton } from './editorSteps';
import { pressDialogButton } from './systemDialogs';
import { openStorage } from './testStorage';

/** Returns the journal that the next launch would load. */
export async function readJournal(services) {
  return (await openStorage(services)).repository.getJournal();
}

/** Deletes the game whose Recap is open, and waits for the tab that opened it. */
export async function deleteOpenGame() {
  await pressButton('Delete game');
  await pressDialogButton('Delete');
  await screen.findByRole('tab', { name: 'Home' });
}
