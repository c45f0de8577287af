import { screen } from '@testing-library/react-native';

import { listTemporaryFiles, readFixture } from '../support/backupSteps';
import { chooseBackup } from '../support/chooseBackup';
import { buildGame, buildPhoto } from '../support/recordFactories';
import { renderSeededApp } from '../support/renderSeededApp';

it.each([
  ['truncated JSON', readFixture('backup/version1.json').subarray(0, 900), /file is damaged/],
  ['a truncated zip', readFixture('backup/version1.zip').subarray(0, 900), /zip file is damaged/],
  ['an unknown version', '{"formatVersion": 2}', /newer version of Bleacherbook/],
])('refuses %s, names the cause and changes nothing', async (_, content, cause) => {
  const game = buildGame();
  const { services } = await renderSeededApp({ game: [game], photo: [buildPhoto(game.id)] });
  const { fileSystem, keyValueStorage } = services;
  const [entries, files] = [new Map(keyValueStorage.entries), fileSystem.listDocumentFiles()];

  await chooseBackup(services, content);

  expect(await screen.findByText("This backup can't be read")).toBeOnTheScreen();
  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(keyValueStorage.entries).toEqual(entries);
  expect(fileSystem.listDocumentFiles()).toEqual(files);
  expect(listTemporaryFiles(services)).toHaveLength(0);
});
