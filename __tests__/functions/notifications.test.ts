import { parseDocument } from '@/domain/cloud/documentSchemas';
import { getUserSubpath } from '@/domain/cloud/paths';
import { createRandomId } from '@/domain/ids';

import { notifyParticipants } from '../../functions/src/notifications/notifyParticipants';
import {
  buildDeviceDocument,
  buildPhotoDocument,
  buildTombstone,
  markDeleted,
} from '../support/documentFactories';
import { adminFirestore, getRecordPath, seedRecord } from '../support/emulators/adminFirestore';
import { createSharedCollection, removeParticipant } from '../support/emulators/sharedCollections';
import { signInTestClients } from '../support/emulators/TestClient';

let owner, editor, viewer, collectionId;

function registerDevice(client, deviceId, overrides = {}) {
  const path = `${getUserSubpath(client.userId, 'device')}/${deviceId}`;
  return client.writeDocument(path, buildDeviceDocument({ pushToken: deviceId, ...overrides }));
}

beforeEach(async () => {
  [owner, editor, viewer] = await signInTestClients(3);
  collectionId = await createSharedCollection(owner, { editor, viewer });
  await Promise.all([owner, editor, viewer].map(client => registerDevice(client, 'phone')));
});

function buildBatch(photoCount, gameId = 'game') {
  const uploadBatchId = createRandomId();
  return Array.from({ length: photoCount }, () =>
    buildPhotoDocument(gameId, editor.userId, { uploadBatchId }),
  );
}

describe('notifyParticipants', () => {
  let sendMessage;

  beforeEach(() => {
    sendMessage = jest.fn();
  });

  function deliverEvent(photo) {
    return notifyParticipants(
      { firestore: adminFirestore, pushSender: { sendMessage } },
      collectionId,
      photo,
    );
  }

  function getRecipientIds() {
    return sendMessage.mock.calls.map(([recipient]) => recipient.userId).sort();
  }

  it('sends each member but the adder one message for 40 photos, some delivered twice', async () => {
    const photos = buildBatch(40);

    await Promise.all([...photos, ...photos.slice(0, 5)].map(deliverEvent));

    expect(getRecipientIds()).toEqual([owner.userId, viewer.userId].sort());
  });

  it('sends another message for another batch', async () => {
    await deliverEvent(buildBatch(1)[0]);
    await deliverEvent(buildBatch(1)[0]);

    expect(sendMessage).toHaveBeenCalledTimes(4);
  });

  it('addresses only the devices that have opted in', async () => {
    await registerDevice(owner, 'tablet', { notifyOnSharedPhotos: false });
    await registerDevice(viewer, 'phone', { notifyOnSharedPhotos: false });

    await deliverEvent(buildBatch(1)[0]);

    expect(sendMessage.mock.calls).toEqual([
      [{ userId: owner.userId, pushTokens: ['phone'] }, expect.anything()],
    ]);
  });

  it('does not tell a removed participant', async () => {
    await removeParticipant(owner, collectionId, viewer.userId);

    await deliverEvent(buildBatch(1)[0]);

    expect(getRecipientIds()).toEqual([owner.userId]);
  });

  it.each([
    ['restored', photo => ({ ...photo, uploadBatchId: null })],
    ['deleted before its upload', photo => markDeleted('photo', photo)],
  ])('ignores a photo that was %s', async (_state, changePhoto) => {
    await deliverEvent(changePhoto(buildBatch(1)[0]));

    expect(sendMessage).not.toHaveBeenCalled();
  });

  it('sends on a retry a message whose sending failed', async () => {
    const [photo] = buildBatch(1);
    await removeParticipant(owner, collectionId, viewer.userId);
    sendMessage.mockRejectedValueOnce(new Error('unavailable'));

    await expect(deliverEvent(photo)).rejects.toThrow('unavailable');
    await deliverEvent(photo);

    expect(getRecipientIds()).toEqual([owner.userId, owner.userId]);
  });
});

describe('the photo trigger with FirestorePushSender', () => {
  function uploadPhoto(photo) {
    return editor.writeDocument(getRecordPath(collectionId, 'photo', photo.id), photo);
  }

  /** Resolves to all the client's messages once there is one about `gameId`. */
  async function waitForMessages(client, gameId) {
    const path = getUserSubpath(client.userId, 'pushMessage');
    let unsubscribe;
    await new Promise((resolve, reject) => {
      unsubscribe = adminFirestore
        .collection(path)
        .where('gameId', '==', gameId)
        .onSnapshot(snapshot => snapshot.empty || resolve(), reject);
    });
    unsubscribe();
    return (await client.listDocuments(path)).map(data => parseDocument('pushMessage', data));
  }

  it('gives each recipient one message that names the collection for 40 photos', async () => {
    await Promise.all(buildBatch(40).map(uploadPhoto));

    const expected = {
      collectionId,
      gameId: 'game',
      pushTokens: ['phone'],
      title: 'Away days',
      body: 'Sam added photos to Away days.',
    };
    expect(await waitForMessages(owner, 'game')).toMatchObject([expected]);
    expect(await waitForMessages(viewer, 'game')).toMatchObject([expected]);
    expect(await editor.listDocuments(getUserSubpath(editor.userId, 'pushMessage'))).toEqual([]);
  });

  it('ignores a photo that is uploaded again over its tombstone', async () => {
    const [restoredPhoto] = buildBatch(1, 'restored-game');
    await seedRecord(collectionId, 'photo', { ...restoredPhoto, uploadBatchId: null });
    await seedRecord(collectionId, 'photo', buildTombstone(markDeleted('photo', restoredPhoto)));

    await uploadPhoto(restoredPhoto);
    await uploadPhoto(buildBatch(1, 'later-game')[0]);

    expect(await waitForMessages(owner, 'later-game')).toMatchObject([{ gameId: 'later-game' }]);
  });
});
