import { screen } from '@testing-library/react-native';

import { createBackupContent } from '../support/backupSteps';
import { chooseBackup } from '../support/chooseBackup';
import { openTab, pressButton } from '../support/editorSteps';
import { deleteOpenGame } from '../support/journalSteps';
import { buildGame } from '../support/recordFactories';
import { renderSeededApp } from '../support/renderSeededApp';

const [COMMON_GAME, BACKUP_GAME, EXTRA_GAME] = [1, 2, 3].map(homeScore =>
  buildGame({ homeScore, awayScore: 0 }),
);

it('merges a backup into a journal with an extra game, without duplicates', async () => {
  const { services, relaunch } = await renderSeededApp({ game: [COMMON_GAME, EXTRA_GAME] });
  await chooseBackup(services, await createBackupContent({ game: [COMMON_GAME, BACKUP_GAME] }));
  expect(await screen.findByText(/Made 15 Jun 2026/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Games: 2')).toBeOnTheScreen();
  await pressButton('Merge');
  expect(await screen.findByText('1 added · 0 updated · 1 skipped')).toBeOnTheScreen();

  await relaunch();
  await openTab('History');
  for (const name of [/Gulls 1–0 Owls/, /Gulls 2–0 Owls/, /Gulls 3–0 Owls/]) {
    expect((await screen.findAllByRole('button', { name })).length).toBe(1);
  }
});

it('says that a game deleted since the backup is in Recently Deleted', async () => {
  const { services } = await renderSeededApp({ game: [COMMON_GAME] });
  await pressButton(/Gulls 1–0 Owls/);
  await deleteOpenGame();
  await chooseBackup(services, await createBackupContent({ game: [COMMON_GAME] }));
  await pressButton('Merge');
  expect(
    await screen.findByText(/1 game that you deleted is still in Recently Deleted/),
  ).toBeOnTheScreen();
});
