import { screen } from '@testing-library/react-native';

import { getCollectionSubpath } from '@/domain/cloud/paths';
import { createRandomId } from '@/domain/ids';

import { createTestCredential } from '../../dev/testIdentities';
import { openSetting, openTab, pressBack, pressButton } from '../support/editorSteps';
import {
  renderDeviceApp,
  turnOnPhotoNotifications,
  waitUntilUpToDate,
} from '../support/emulators/renderDeviceApp';
import { startDevice, TestDevice } from '../support/emulators/TestDevice';
import { readDocuments } from '../support/emulators/unrestrictedFirestore';
import { readJournal } from '../support/journalSteps';
import { renderApp } from '../support/renderApp';
import { findDialog, pressDialogButton } from '../support/systemDialogs';

const SIGN_IN_LABEL = 'Sign in with test account';

async function startSignIn(device, requestCredential) {
  device.services.cloud.identityProviders[0].requestCredential = requestCredential;
  await renderDeviceApp(device);
  await openSetting(SIGN_IN_LABEL);
}

async function startDeviceWithGame() {
  const device = await startDevice();
  await device.logGame();
  await device.waitUntilSynced();
  return device;
}

async function expectGameOnHome() {
  await openTab('Home');
  expect(await screen.findByRole('button', { name: /^Latest game: Gulls/ })).toBeOnTheScreen();
}

it('shows no account or notification setting in a build without a cloud', async () => {
  await renderApp();
  await openTab('Settings');
  expect(screen.queryByText('Account')).not.toBeOnTheScreen();
  expect(screen.queryByText('Shared photos')).not.toBeOnTheScreen();
});

describe('signing in', () => {
  it('shows a spinner that Cancel ends', async () => {
    await startSignIn(new TestDevice(), () => new Promise(() => {}));
    expect(screen.getByRole('progressbar', { name: 'Signing in' })).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(screen.getByRole('button', { name: SIGN_IN_LABEL })).toBeOnTheScreen();
  });

  it('says why it was refused', async () => {
    await startSignIn(new TestDevice(), async () => ({ provider: 'google', identityToken: 'old' }));
    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t confirm/);
    expect(screen.getByRole('button', { name: SIGN_IN_LABEL })).toBeOnTheScreen();
  });
});

describe('signing in with another account', () => {
  let device;

  beforeEach(async () => {
    device = await startDeviceWithGame();
    await device.account.signOut();
    await device.logGame();
    await startSignIn(device, async () => createTestCredential(createRandomId()));
  });

  it('counts the unsent changes and keeps the journal unless the user confirms', async () => {
    await pressButton('Remove the journal');
    expect((await findDialog()).getByText(/lose 1 change that never synced/)).toBeOnTheScreen();
    await pressDialogButton('Cancel');
    await pressButton('Cancel');
    expect(screen.getByRole('button', { name: SIGN_IN_LABEL })).toBeOnTheScreen();
    expect((await readJournal(device.services)).activeGames).toHaveLength(2);
  });

  it('offers a backup, then removes the journal and signs in', async () => {
    await pressButton('Back up first');
    await pressBack();
    await pressButton('Remove the journal');
    await pressDialogButton('Remove and sign in');
    await waitUntilUpToDate();
    await openTab('Home');
    expect(screen.getByRole('button', { name: 'Log your first game' })).toBeOnTheScreen();
  });
});

it('keeps the journal after signing out', async () => {
  await renderDeviceApp(await startDeviceWithGame());
  await openSetting('Sign out');
  await pressDialogButton('Sign out');
  await screen.findByRole('button', { name: SIGN_IN_LABEL });
  await expectGameOnHome();
});

describe('deleting the account', () => {
  async function deleteAccount(device) {
    await renderDeviceApp(device);
    await openSetting('Delete account');
    await pressDialogButton('Delete account');
  }

  it('erases the collections from the server and keeps them on the phone', async () => {
    const device = await startDeviceWithGame();
    await deleteAccount(device);
    await screen.findByText('Account deleted');
    await pressDialogButton('OK');
    await expectGameOnHome();
    await screen.unmountAsync();
    const [{ collectionId }] = device.journal.activeGames;
    expect(await readDocuments(getCollectionSubpath(collectionId, 'game'))).toEqual([]);
  });

  it('stays signed in and says why while offline', async () => {
    const device = await startDevice();
    device.setOnline(false);
    await deleteAccount(device);
    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t reach the server/);
    expect(screen.getByRole('button', { name: 'Sync, Offline' })).toBeOnTheScreen();
  });
});

it('reverts the notification toggle, with a link to Settings, if permission is denied', async () => {
  const { services } = await renderDeviceApp(await startDevice());
  services.localNotifications.isPermissionGranted = false;
  await turnOnPhotoNotifications();
  expect(screen.getByRole('switch', { name: 'Shared photos' })).not.toBeChecked();
  await pressButton('Open Settings');
  expect(services.device.openedSettingsCount).toBe(1);
});
