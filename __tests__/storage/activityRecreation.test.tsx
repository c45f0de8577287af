import { act, screen } from '@testing-library/react-native';

import { createJournalStorage } from '@/storage/JournalStorage';
import { saveGame } from '@/storage/saveGame';

import { createTestServices } from '../support/createTestServices';
import { buildDraft } from '../support/recordFactories';
import { renderApp } from '../support/renderApp';

it('shows a save that finishes after the app is mounted again in the same process', async () => {
  const platform = createTestServices();
  const journalStorage = createJournalStorage(platform);
  const { relaunch: remountApp } = await renderApp({ services: { ...platform, journalStorage } });

  await remountApp();
  await act(() => saveGame(journalStorage, buildDraft()));

  expect(await screen.findByRole('button', { name: /^Latest game: / })).toBeOnTheScreen();
});
