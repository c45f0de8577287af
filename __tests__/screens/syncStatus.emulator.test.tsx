import { screen, waitFor } from '@testing-library/react-native';

import { openTab, pressBack, pressButton } from '../support/editorSteps';
import { renderDeviceApp } from '../support/emulators/renderDeviceApp';
import { startDevice, startSharedCollection, waitUntil } from '../support/emulators/TestDevice';

const RETRY_DELAYS_MS = [2000, 4000, 8000, 16_000];
const TAB_NAMES = ['Home', 'History', 'Gallery', 'Stats', 'Settings'];

it('says that it is looking for games until an empty journal has downloaded', async () => {
  const device = await startDevice();
  let resolveRegistration;
  const registration = new Promise(resolve => (resolveRegistration = resolve));
  const { devices } = device.connection;
  const { registerDevice } = devices;
  devices.registerDevice = (...parameters) =>
    registration.then(() => registerDevice(...parameters));

  await renderDeviceApp(device);
  expect(screen.getByRole('button', { name: 'Looking for your games' })).toBeOnTheScreen();

  resolveRegistration();
  await waitFor(() => expect(screen.queryByText('Looking for your games')).not.toBeOnTheScreen());
});

it('opens a failed upload with its cause, which Retry sends', async () => {
  const device = await startDevice();
  const { clock, cloud } = device.services;
  const gameId = await device.logGame();
  // With only the image queued, advancing the clock cannot time out another request.
  await device.waitUntilSynced();
  cloud.mediaBehavior.outcome = 'fail';
  device.quit();
  await device.addPhoto(gameId);
  await renderDeviceApp(device);
  for (const delayMs of RETRY_DELAYS_MS) {
    await waitFor(() => expect(clock.getPendingDelays()).toContain(delayMs));
    await clock.advanceTime(delayMs);
  }

  await pressButton('1 change couldn’t sync');
  expect(screen.getByText(/couldn’t reach the server/)).toBeOnTheScreen();
  cloud.mediaBehavior.outcome = 'succeed';
  await pressButton('Retry Photo of Gulls v Owls');
  expect(await screen.findByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
});

it('offers Dismiss instead of Retry for an edit that was undone', async () => {
  const { owner, participant, collectionId, setRole } = await startSharedCollection('editor');
  const gameId = await owner.logGame({ collectionId });
  await owner.waitUntilSynced();
  await participant.reconnect();
  participant.setOnline(false);
  await participant.editGame(gameId, { notes: 'Edited' });
  await setRole('viewer');
  participant.setOnline(true);
  await waitUntil(() => expect(participant.syncState.failedItems).toHaveLength(1));

  await renderDeviceApp(participant);
  await pressButton('1 change couldn’t sync');
  expect(screen.queryByRole('button', { name: /^Retry/ })).not.toBeOnTheScreen();
  await pressButton('Dismiss Gulls v Owls');
  expect(await screen.findByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
});

describe('a notice of where unsent work went', () => {
  const NOTICE_PATTERN = /no longer add to “Family”.* now in “My games”/;

  beforeEach(async () => {
    const { participant, collectionId, removeParticipant } = await startSharedCollection('editor');
    participant.setOnline(false);
    await participant.logGame({ collectionId });
    await removeParticipant();
    await participant.reconnect();
    await renderDeviceApp(participant);
  });

  it('is on each tab', async () => {
    for (const tabName of TAB_NAMES) {
      await openTab(tabName);
      expect(screen.getByRole('button', { name: NOTICE_PATTERN })).toBeOnTheScreen();
    }
  });

  it('is removed when the user dismisses it', async () => {
    await pressButton(NOTICE_PATTERN);
    await pressButton('Got it');
    await pressBack();
    await waitFor(() => expect(screen.queryByText(NOTICE_PATTERN)).not.toBeOnTheScreen());
  });
});
