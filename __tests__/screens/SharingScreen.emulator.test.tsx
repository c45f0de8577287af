import { screen, waitFor } from '@testing-library/react-native';

import { getCollectionSubpath } from '@/domain/cloud/paths';

import {
  chooseOption,
  enterText,
  openSetting,
  pressBack,
  pressButton,
} from '../support/editorSteps';
import { renderDeviceApp } from '../support/emulators/renderDeviceApp';
import { startDevice, startSharedCollection, TestDevice } from '../support/emulators/TestDevice';
import { readDocuments } from '../support/emulators/unrestrictedFirestore';
import { findDialog, pressDialogButton } from '../support/systemDialogs';

async function openShareSheet(device, collectionName = 'Family') {
  await renderDeviceApp(device);
  await openSetting('Collections');
  await pressButton(`Share ${collectionName}`);
}

async function sendInvitation(roleLabel) {
  await pressButton('Invite someone');
  await enterText('Your name', ' Olive ');
  await chooseOption(roleLabel);
  await pressButton('Send a link');
}

function findOpenInvitation() {
  return screen.findByRole('button', { name: /^Open invitation, Editor · Expires/ });
}

it('signs the owner in, then shares the default collection that the account already has', async () => {
  const firstDevice = await startDevice();
  const { collectionId } = firstDevice.getGame(await firstDevice.logGame());
  await firstDevice.waitUntilSynced();
  const device = await new TestDevice(firstDevice.accountName).launch();
  await device.logGame();

  await openShareSheet(device, 'My games');
  await pressButton('Sign in with test account');
  await sendInvitation('Editor');

  await findOpenInvitation();
  expect(device.services.shareSheet.sharedTexts).toEqual([
    expect.stringMatching(/^Olive invited you to “My games”.*\/invite#[0-9a-f]{32}$/s),
  ]);
  const path = getCollectionSubpath(collectionId, 'participant');
  expect(await readDocuments(path)).toHaveLength(2);
});

it('warns that new games go to the default collection, and to no other', async () => {
  const owner = await startDevice();
  await owner.logGame();
  await owner.actions.createCollection('Family');

  await openShareSheet(owner, 'My games');
  expect(screen.getByRole('alert')).toHaveTextContent(/New games go here/);
  await pressBack();
  await pressButton('Share Family');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

describe('after the share sheet is cancelled', () => {
  let shareSheet;

  beforeEach(async () => {
    const owner = await startDevice();
    await owner.actions.createCollection('Family');
    shareSheet = owner.services.shareSheet;
    shareSheet.shouldCancel = true;
    await openShareSheet(owner);
    await sendInvitation('Editor');
    await screen.findByText('Open invitation', { includeHiddenElements: true });
  });

  it('revokes an invitation that the owner discards', async () => {
    await pressDialogButton('Discard invitation');
    await screen.findByText('Private');
    await waitFor(() => expect(screen.queryByText('Open invitation')).not.toBeOnTheScreen());
  });

  it('shares the same invitation again', async () => {
    await findDialog();
    shareSheet.shouldCancel = false;
    await pressDialogButton('Share again');
    expect(await findOpenInvitation()).toBeOnTheScreen();
    expect(shareSheet.sharedTexts).toHaveLength(1);
  });

  it('keeps an invitation that the owner did send, until they withdraw it', async () => {
    await pressDialogButton('I sent it');
    await pressButton(/^Open invitation/);
    await pressButton('Withdraw invitation');
    await pressDialogButton('Withdraw');
    expect(await screen.findByText('Private')).toBeOnTheScreen();
  });
});

describe('in a collection with a viewer', () => {
  let owner, participant;

  beforeEach(async () => {
    ({ owner, participant } = await startSharedCollection('viewer'));
  });

  it('changes their role', async () => {
    await openShareSheet(owner);
    await pressButton('Sam, Viewer · Joined');
    await chooseOption('Editor');
    await pressButton('Save role');
    expect(await screen.findByRole('button', { name: 'Sam, Editor · Joined' })).toBeOnTheScreen();
  });

  it('removes them, and their copy of the collection', async () => {
    await openShareSheet(owner);
    await pressButton('Sam, Viewer · Joined');
    await pressButton('Remove from collection');
    await pressDialogButton('Remove');
    await screen.findByText('Private');
    await waitFor(() => expect(participant.listCollectionNames()).toEqual([]));
  });

  it('lists them offline, and says that sharing needs a connection', async () => {
    owner.setOnline(false);
    await openShareSheet(owner);
    expect(screen.getByRole('alert')).toHaveTextContent(/Sharing needs a connection/);
    expect(screen.getByText('Sam')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Invite someone' })).toBeDisabled();
  });

  it('lets them leave', async () => {
    await renderDeviceApp(participant);
    await openSetting('Collections');
    await pressButton('Leave Family');
    await pressDialogButton('Leave');
    expect(await screen.findByText('No collections yet')).toBeOnTheScreen();
  });
});
