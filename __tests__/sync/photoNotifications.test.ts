import { getUserSubpath } from '@/domain/cloud/paths';

import { FAKE_PUSH_TOKEN, FakePushService } from '../../dev/FakePushService';
import { readDocuments } from '../support/emulators/adminFirestore';
import { startDevice, startSharedCollection, waitUntil } from '../support/emulators/TestDevice';

/** Resolves once the server has the device's setting. */
async function setNotifications(device, isOn) {
  await device.stores.sharingActions.setPhotoNotifications(isOn);
  await device.reconnect();
}

function listNotifiedGameIds(device) {
  return device.services.localNotifications.shownNotifications.map(({ gameId }) => gameId);
}

function waitForNotification(device, gameId) {
  return waitUntil(() => expect(listNotifiedGameIds(device)).toContain(gameId));
}

describe('through the trigger', () => {
  let owner, editor, collectionId;

  beforeEach(async () => {
    ({ owner, participant: editor, collectionId } = await startSharedCollection('editor'));
    await setNotifications(owner, true);
  });

  async function sharePhotos(photoCount) {
    const gameId = await editor.logGame({ collectionId, photoCount });
    await editor.waitUntilSynced();
    await waitForNotification(owner, gameId);
    return gameId;
  }

  it('notifies each recipient once of 40 photos in one save, and not their sender', async () => {
    const viewer = await startDevice();
    await owner.shareCollection(collectionId, viewer, 'viewer');
    await setNotifications(viewer, true);
    await setNotifications(editor, true);

    // The second save's notification follows every trigger of the first.
    const gameIds = [await sharePhotos(40), await sharePhotos(1)];
    await waitForNotification(viewer, gameIds[1]);

    expect([owner, viewer, editor].map(listNotifiedGameIds)).toEqual([gameIds, gameIds, []]);
  });

  it('notifies each device of an account once, from its opt-in and across a relaunch', async () => {
    const tablet = await startDevice(owner.accountName);
    const firstGameId = await sharePhotos(1);
    await setNotifications(tablet, true);
    await owner.launch();

    const secondGameId = await sharePhotos(1);
    await waitForNotification(tablet, secondGameId);

    expect(listNotifiedGameIds(owner)).toEqual([firstGameId, secondGameId]);
    expect(listNotifiedGameIds(tablet)).toEqual([secondGameId]);
  });
});

describe('after opting in', () => {
  let device;

  beforeEach(async () => {
    device = await startDevice();
    device.connection.push = new FakePushService(device.services.localNotifications);
    await setNotifications(device, true);
  });

  function emitMessage(gameId) {
    const content = { collectionId: 'family', title: 'Family', body: 'New photos' };
    device.connection.push.emitMessage({ ...content, id: gameId, gameId });
  }

  function readRegistrations() {
    return readDocuments(getUserSubpath(device.userId, 'device'));
  }

  it('withdraws the token and shows nothing once the user opts out', async () => {
    emitMessage('opted-in');
    await setNotifications(device, false);
    emitMessage('opted-out');
    expect(listNotifiedGameIds(device)).toEqual(['opted-in']);
    expect(await readRegistrations()).toMatchObject([
      { notifyOnSharedPhotos: false, pushToken: null },
    ]);
  });

  it('unregisters the device and shows nothing from sign-out until the next sign-in', async () => {
    await device.account.signOut();
    emitMessage('signed-out');
    expect(await readRegistrations()).toEqual([]);

    await device.signIn();
    await device.waitUntilSynced();
    emitMessage('signed-in');
    expect(listNotifiedGameIds(device)).toEqual(['signed-in']);
    expect(await readRegistrations()).toMatchObject([
      { notifyOnSharedPhotos: true, pushToken: FAKE_PUSH_TOKEN },
    ]);
  });
});
