import { screen, waitFor } from '@testing-library/react-native';

import { toDocument } from '@/domain/cloud/convertDocuments';
import { INVITATION_APP_LINK_PREFIX, parseInvitationToken } from '@/domain/cloud/invitations';
import { getCollectionSubpath } from '@/domain/cloud/paths';

import { enterText, openSetting, pressButton } from '../support/editorSteps';
import { renderDeviceApp } from '../support/emulators/renderDeviceApp';
import { startDevice, startSharedCollection, TestDevice } from '../support/emulators/TestDevice';
import { readDocuments } from '../support/emulators/unrestrictedFirestore';

const EDIT_CONTROL_NAMES = ['Edit game', 'Mark favourite photo 1', 'Delete game'];

function listEditControls() {
  return EDIT_CONTROL_NAMES.filter(name => screen.queryByRole('button', { name }));
}

/** Resolves to the link with which the invitation page opens the app. */
async function inviteViewer(owner) {
  const { services } = await renderDeviceApp(owner);
  await openSetting('Collections');
  await pressButton('Share Family');
  await pressButton('Invite someone');
  await enterText('Your name', 'Olive');
  await pressButton('Send a link');
  await waitFor(() => expect(services.shareSheet.sharedTexts).toHaveLength(1));
  await screen.unmountAsync();
  return INVITATION_APP_LINK_PREFIX + parseInvitationToken(services.shareSheet.sharedTexts[0]);
}

it('shows an invited viewer no edit control, and refuses their writes', async () => {
  const owner = await startDevice();
  const { id: collectionId } = await owner.actions.createCollection('Family');
  const gameId = await owner.logGame({ collectionId, notes: 'Derby day', photoCount: 1 });
  await owner.waitUntilSynced();
  const viewer = new TestDevice();
  viewer.services.deepLinks.launchUrl = await inviteViewer(owner);

  await renderDeviceApp(viewer);
  await pressButton('Sign in with test account');
  expect(await screen.findByRole('heading', { name: 'Family' })).toBeOnTheScreen();
  expect(screen.getByText('Shared by Olive')).toBeOnTheScreen();
  expect(screen.getByText('Viewer')).toBeOnTheScreen();
  await enterText('Your name', 'Sam');
  await pressButton('Accept invitation');
  await pressButton('See the games');
  await pressButton(/^Gulls v Owls/);
  await screen.findByRole('button', { name: 'Open photo 1 of 1' });
  expect(listEditControls()).toEqual([]);
  await screen.unmountAsync();

  const { callFunction, records } = viewer.connection;
  const { journal, userId } = await viewer.launch();
  const path = getCollectionSubpath(collectionId, 'game');
  const document = toDocument('game', { ...viewer.getGame(gameId), notes: 'Edited' }, journal);
  const update = { collectionId, records: [{ kind: 'game', document, restoredAt: null }] };
  const newGame = { ...document, id: 'new-game', createdBy: userId };
  const refusal = { reason: 'notAllowed' };
  await expect(callFunction('updateRecords', update)).rejects.toMatchObject(refusal);
  await expect(
    records.runTransaction(async remote => remote.writeDocument(path, newGame)),
  ).rejects.toMatchObject(refusal);
  expect(await readDocuments(path)).toMatchObject([{ id: gameId, notes: 'Derby day' }]);
});

it('removes the edit controls from an open game when an editor becomes a viewer', async () => {
  const { owner, participant, collectionId, setRole } = await startSharedCollection('editor');
  await owner.logGame({ collectionId, photoCount: 1 });
  await owner.waitUntilSynced();
  await participant.reconnect();
  await renderDeviceApp(participant);
  await pressButton(/^Latest game: /);
  expect(listEditControls()).toEqual(['Edit game', 'Mark favourite photo 1']);

  await setRole('viewer');

  await waitFor(() => expect(listEditControls()).toEqual([]));
});
