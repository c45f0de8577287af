import { parseDocument } from '@/domain/cloud/documentSchemas';
import { getUserSubpath } from '@/domain/cloud/paths';
import { MS_PER_DAY } from '@/domain/dates';
import { createRandomId } from '@/domain/ids';

import { notifyParticipants } from '../../functions/src/notifications/notifyParticipants';
import {
  buildDeviceDocument,
  buildGameDocument,
  buildPhotoDocument,
  buildTombstone,
  markDeleted,
} from '../support/documentFactories';
import { adminFirestore, getRecordPath, seedRecord } from '../support/emulators/adminFirestore';
import { createSharedCollection, removeParticipant } from '../support/emulators/sharedCollections';
import { signInTestClients } from '../support/emulators/TestClient';

let owner, editor, viewer, collectionId, game;

function registerDevice(client, deviceId, overrides = {}) {
  const path = `${getUserSubpath(client.userId, 'device')}/${deviceId}`;
  return client.writeDocument(path, buildDeviceDocument({ pushToken: deviceId, ...overrides }));
}

function seedGame(id) {
  return seedRecord(collectionId, 'game', buildGameDocument(collectionId, editor.userId, { id }));
}

beforeEach(async () => {
  [owner, editor, viewer] = await signInTestClients(3);
  collectionId = await createSharedCollection(owner, { editor, viewer });
  game = await seedGame('game');
  await Promise.all([owner, editor, viewer].map(client => registerDevice(client, 'phone')));
});

function buildBatch(photoCount, { gameId = 'game', ageMs = 0 } = {}) {
  const uploadBatchId = createRandomId();
  const createdAt = new Date(Date.now() - ageMs).toISOString();
  return Array.from({ length: photoCount }, () =>
    buildPhotoDocument(gameId, editor.userId, { uploadBatchId, createdAt }),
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

  it('sends each member but the creator one message for 40 photos, some delivered twice', async () => {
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

  it('ignores a photo whose game was deleted before its upload', async () => {
    await seedRecord(collectionId, 'game', markDeleted('game', game));

    await deliverEvent(buildBatch(1)[0]);

    expect(sendMessage).not.toHaveBeenCalled();
  });

  it('does not tell a participant of a photo that was added before they were invited', async () => {
    await deliverEvent(buildBatch(1, { ageMs: MS_PER_DAY })[0]);

    expect(getRecipientIds()).toEqual([owner.userId]);
  });

  it('tells a new participant of a photo from a device whose clock is 30 minutes slow', async () => {
    await deliverEvent(buildBatch(1, { ageMs: 30 * 60 * 1000 })[0]);

    expect(getRecipientIds()).toContain(viewer.userId);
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
    await seedGame('later-game');
    const [restoredPhoto] = buildBatch(1);
    await seedRecord(collectionId, 'photo', { ...restoredPhoto, uploadBatchId: null });
    await seedRecord(collectionId, 'photo', buildTombstone(markDeleted('photo', restoredPhoto)));

    await uploadPhoto(restoredPhoto);
    await uploadPhoto(buildBatch(1, { gameId: 'later-game' })[0]);

    expect(await waitForMessages(owner, 'later-game')).toMatchObject([{ gameId: 'later-game' }]);
  });
});
