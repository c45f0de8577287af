import { act, screen, waitFor } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/domain/dates';

import { openSetting, pressButton } from '../support/editorSteps';
import { deleteOpenGame } from '../support/journalSteps';
import { buildGame, buildPhoto } from '../support/recordFactories';
import { renderLatestRecap } from '../support/renderSeededApp';
import { pressDialogButton } from '../support/systemDialogs';

async function deleteGameWithPhoto() {
  const game = buildGame();
  const app = await renderLatestRecap({ game: [game], photo: [buildPhoto(game.id)] });
  await deleteOpenGame();
  return app;
}

async function expectPurged(services) {
  expect(await screen.findByText('No deleted games')).toBeOnTheScreen();
  await waitFor(() => expect(services.fileSystem.listDocumentFiles()).toEqual([]));
}

it('removes the game and its files at a launch 31 days after the deletion', async () => {
  const { services, relaunch } = await deleteGameWithPhoto();
  expect(services.fileSystem.listDocumentFiles()).toHaveLength(2);

  services.clock.setTime(services.clock.getTime() + 31 * MS_PER_DAY);
  await relaunch();
  await openSetting('Recently Deleted');

  await expectPurged(services);
});

it('counts the days down and purges while the app stays open', async () => {
  const { services } = await deleteGameWithPhoto();
  await openSetting('Recently Deleted');

  await act(() => services.clock.advanceDays(29.5));
  expect(await screen.findByText('1 day left')).toBeOnTheScreen();
  await act(() => services.clock.advanceDays(1));

  await expectPurged(services);
});

it('purges at once when Delete now is confirmed', async () => {
  const { services } = await deleteGameWithPhoto();
  await openSetting('Recently Deleted');

  await pressButton(/^Delete now/);
  await pressDialogButton('Cancel');
  expect(services.fileSystem.listDocumentFiles()).toHaveLength(2);
  await pressButton(/^Delete now/);
  await pressDialogButton('Delete now');

  await expectPurged(services);
});
