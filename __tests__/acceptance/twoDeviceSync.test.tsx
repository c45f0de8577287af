import { readFileSync } from 'node:fs';

import { act, screen, waitFor } from '@testing-library/react-native';

import { listAllPhotos } from '@/domain/photos';

import {
  fillGameForm,
  logGame,
  openTab,
  pressBack,
  pressButton,
  saveGameForm,
} from '../support/editorSteps';
import {
  renderDeviceApp,
  signInFromSettings,
  waitUntilUpToDate,
} from '../support/emulators/renderDeviceApp';
import { startDevicePair, TestDevice } from '../support/emulators/TestDevice';
import { openStorage } from '../support/testStorage';

/** Reads the file without downloading it. */
async function readOnlyImage({ services }) {
  const { repository, photoFiles } = await openStorage(services);
  const [photo] = listAllPhotos(repository.getJournal());
  return readFileSync(photoFiles.getPath(photo, 'full'), 'base64');
}

async function editOffline(device, fields) {
  device.setOnline(false);
  await renderDeviceApp(device);
  await pressButton(/^Latest game: /);
  await pressButton('Edit game');
  await fillGameForm(fields);
  await saveGameForm();
  await pressBack();
  await screen.findByRole('button', { name: '1 change waiting to sync' });
}

async function goOnline(device) {
  await act(async () => device.setOnline(true));
  await waitUntilUpToDate();
}

async function expectBothEdits() {
  await openTab('Home');
  await pressButton(/^Latest game: Gulls 4–1 Owls/);
  expect(await screen.findByText('Hail at half-time')).toBeOnTheScreen();
}

it('opens a game and its photo on a second device', async () => {
  const phone = new TestDevice(undefined, { usesMediaFunction: true });
  const tablet = new TestDevice(phone.accountName, { usesMediaFunction: true });
  await renderDeviceApp(phone);
  await signInFromSettings();
  const fields = { homeTeam: 'Gulls', awayTeam: 'Owls', homeScore: 3, awayScore: 1, photoCount: 1 };
  await logGame(fields, phone.services);
  await pressBack();
  await waitUntilUpToDate();
  await screen.unmountAsync();
  const image = await readOnlyImage(phone);

  await renderDeviceApp(tablet);
  await signInFromSettings();
  await openTab('Home');
  await pressButton(/^Latest game: Gulls 3–1 Owls/);
  await pressButton('Open photo 1 of 1');

  await waitFor(async () => expect(await readOnlyImage(tablet)).toBe(image));
});

it('keeps an offline edit to the score on one device and to the notes on the other', async () => {
  const [phone, tablet] = await startDevicePair();
  await phone.logGame({ homeScore: '3', awayScore: '1' });
  await phone.waitUntilSynced();
  await tablet.reconnect();

  await editOffline(phone, { homeScore: 4 });
  await screen.unmountAsync();
  await editOffline(tablet, { notes: 'Hail at half-time' });
  await goOnline(tablet);
  await screen.unmountAsync();

  await renderDeviceApp(phone);
  await goOnline(phone);
  await expectBothEdits();
  await screen.unmountAsync();
  await renderDeviceApp(tablet);
  await expectBothEdits();
});
