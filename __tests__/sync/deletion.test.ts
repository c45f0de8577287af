import { TRANSACTION_TIMEOUT_MS } from '@/api/createRemoteRecords';
import { getCollectionPath } from '@/domain/cloud/paths';
import { listRecoverableGames } from '@/domain/deletion';
import { getGamePhotos } from '@/domain/photos';

import { readDocument, readRecord } from '../support/emulators/adminFirestore';
import { delayTransaction, interceptTransaction } from '../support/emulators/interceptTransaction';
import { startDevicePair, waitUntil } from '../support/emulators/TestDevice';

let phone, tablet, collectionId, gameId, images;

async function advanceDays(dayCount) {
  for (const device of [phone, tablet]) {
    device.quit();
    await device.services.clock.advanceDays(dayCount);
    await device.launch();
  }
}

function listRecoverableIds(device) {
  return listRecoverableGames(device.journal, device.services.clock.getTime()).map(({ id }) => id);
}

function hasServerImage(photoId) {
  const downloadPath = `${phone.services.fileSystem.cacheDirectory}/image`;
  return phone.connection.createMediaStore(collectionId).download(photoId, downloadPath);
}

beforeEach(async () => {
  [phone, tablet] = await startDevicePair({ usesMediaFunction: true });
  collectionId = (await phone.actions.createCollection('Cup')).id;
  gameId = await phone.logGame({ collectionId, notes: 'Final', photoCount: 1 });
  images = await phone.readImages(gameId);
  await phone.waitUntilSynced();
  await tablet.reconnect();
  tablet.setOnline(false);
});

describe('a deleted game', () => {
  it('is hidden everywhere, and returns with its photo when the deleting device restores it', async () => {
    await phone.actions.deleteGame(gameId);
    await phone.waitUntilSynced();
    await tablet.reconnect();
    expect([tablet.listGames(), listRecoverableIds(tablet)]).toEqual([[], []]);

    await phone.actions.restoreGame(gameId);

    await waitUntil(() => expect(tablet.listGames()).toEqual(['Cup: Final']));
    expect(await tablet.readImages(gameId)).toEqual(images);
  });

  it('stays deleted when a stale device that edited it reconnects after the purge', async () => {
    await phone.actions.deleteGame(gameId);
    await advanceDays(31);
    await waitUntil(() => expect(phone.getGame(gameId)).toBeUndefined());
    await advanceDays(9);
    await tablet.editGame(gameId, { notes: 'Stale edit' });

    await tablet.reconnect();

    expect(tablet.getGame(gameId)).toBeUndefined();
    expect(await readRecord(collectionId, 'game', gameId)).toMatchObject({ isPurged: true });
  });

  it('leaves every device and the media store after Delete now while offline', async () => {
    await tablet.reconnect();
    await tablet.readImages(gameId);
    const [photo] = getGamePhotos(phone.journal, gameId);
    phone.setOnline(false);
    await phone.actions.deleteGame(gameId);
    await phone.actions.purgeGame(gameId);

    await phone.reconnect();

    for (const device of [phone, tablet]) {
      await waitUntil(() => expect(device.services.fileSystem.listDocumentFiles()).toEqual([]));
      expect([device.journal.games.size, device.journal.photosByGameId.size]).toEqual([0, 0]);
    }
    expect(await hasServerImage(photo.id)).toBe(false);
  });

  it('leaves no image on the server of a photo whose record had not followed it', async () => {
    const delay = delayTransaction(phone);
    await phone.addPhoto(gameId);
    await delay.started;
    const [{ recordId }] = phone.journal.syncQueue.values();
    expect(await hasServerImage(recordId)).toBe(true);
    await phone.actions.deleteGame(gameId);
    await phone.actions.purgeGame(gameId);

    await phone.reconnect();

    await waitUntil(async () => expect(await hasServerImage(recordId)).toBe(false));
  });

  it('leaves a device whose upload of it was in flight during the purge', async () => {
    await tablet.reconnect();
    const interception = interceptTransaction(tablet);
    await tablet.editGame(gameId, { notes: 'In flight' });
    await interception.committed;
    await phone.actions.deleteGame(gameId);
    await phone.actions.purgeGame(gameId);
    await phone.waitUntilSynced();
    const laterGameId = await phone.logGame({ collectionId });
    await waitUntil(() => expect(tablet.getGame(laterGameId)).toBeDefined());

    interception.deliverReply();
    await tablet.waitUntilSynced();

    expect(tablet.getGame(gameId)).toBeUndefined();
  });

  it('leaves the queue when each change arrives before the reply to its purge', async () => {
    await tablet.reconnect();
    const { callFunction } = phone.connection;
    phone.connection.callFunction = async (name, request) => {
      const response = await callFunction(name, request);
      const laterGameId = await tablet.logGame({ collectionId });
      await waitUntil(() => expect(phone.getGame(laterGameId)).toBeDefined());
      return response;
    };

    await phone.actions.deleteGame(gameId);
    await phone.actions.purgeGame(gameId);

    await phone.waitUntilSynced();
    expect(phone.getGame(gameId)).toBeUndefined();
  });

  it('stays deleted when it is purged weeks after an offline restore', async () => {
    await tablet.actions.deleteGame(gameId);
    await tablet.actions.restoreGame(gameId);
    await advanceDays(21);
    await phone.actions.deleteGame(gameId);
    await phone.actions.purgeGame(gameId);
    await phone.waitUntilSynced();

    await tablet.reconnect();

    expect(tablet.journal.games.size).toBe(0);
    expect(await readRecord(collectionId, 'game', gameId)).toMatchObject({ isPurged: true });
  });

  it.each([
    ['timed out', () => phone.services.clock.advanceTime(TRANSACTION_TIMEOUT_MS)],
    ['began before a reconnection', () => phone.reconnect()],
  ])('is not revived by the upload of an earlier restore that %s', async (_, abandonUpload) => {
    await phone.actions.deleteGame(gameId);
    await phone.waitUntilSynced();
    const delay = delayTransaction(phone);
    await phone.actions.restoreGame(gameId);
    await delay.started;
    await phone.actions.deleteGame(gameId);
    await abandonUpload();
    await phone.waitUntilSynced();

    await delay.resume();

    // Firestore sends one commit at a time, so this upload ends after the delayed one.
    await phone.logGame({ collectionId });
    await phone.waitUntilSynced();
    expect((await readRecord(collectionId, 'game', gameId)).deletedAt).not.toBeNull();
  });
});

describe('a game that one device restores after another purged it', () => {
  async function purgeOnTablet() {
    tablet.services.clock.setTime(phone.services.clock.getTime() + 1000);
    await tablet.actions.deleteGame(gameId);
    await tablet.actions.purgeGame(gameId);
    await tablet.reconnect();
    expect(await readRecord(collectionId, 'game', gameId)).toMatchObject({ isPurged: true });
  }

  async function expectImagesOnTablet() {
    await phone.waitUntilSynced();
    await tablet.reconnect();
    expect(await tablet.readImages(gameId)).toEqual(images);
  }

  it('returns with its photo', async () => {
    phone.setOnline(false);
    await phone.actions.deleteGame(gameId);
    await purgeOnTablet();

    await phone.actions.restoreGame(gameId);
    phone.setOnline(true);

    await expectImagesOnTablet();
  });

  it('returns with a photo that has an unsent edit', async () => {
    phone.setOnline(false);
    await phone.actions.setPhotoFavorite(getGamePhotos(phone.journal, gameId)[0], true);
    await phone.actions.deleteGame(gameId);
    await purgeOnTablet();

    await phone.actions.restoreGame(gameId);
    phone.setOnline(true);

    await expectImagesOnTablet();
  });

  it('returns with its photo when the restore uploads before the tombstones arrive', async () => {
    await phone.dropRemoteChanges(/\/(games|photos)$/);
    await phone.actions.deleteGame(gameId);
    await phone.waitUntilSynced();
    await purgeOnTablet();

    await phone.actions.restoreGame(gameId);

    await expectImagesOnTablet();
  });
});

describe('a photo added to a game that another device deleted', () => {
  it.each([
    ['before', 0, 31],
    ['after', 31, 0],
  ])(
    'is kept with a copy of the game when it syncs %s the purge',
    async (_, offlineDayCount, onlineDayCount) => {
      await phone.actions.deleteGame(gameId);
      await phone.waitUntilSynced();
      const image = await tablet.addPhoto(gameId);

      await advanceDays(offlineDayCount);
      await phone.reconnect();
      await tablet.reconnect();
      await advanceDays(onlineDayCount);
      await phone.reconnect();
      await tablet.reconnect();

      for (const device of [phone, tablet]) {
        expect(device.getGame(gameId)).toBeUndefined();
        expect(device.listGames()).toEqual(['My games: Final']);
        expect(await device.readImages(device.journal.activeGames[0].id)).toEqual([image]);
      }
      expect(tablet.syncState.notices).toMatchObject([
        { message: expect.stringContaining('deleted on another device') },
      ]);
    },
  );
});

describe('a deleted collection', () => {
  it('leaves the other device, and its game restores into the default collection', async () => {
    await tablet.actions.deleteCollection(collectionId);
    await tablet.reconnect();
    await waitUntil(() =>
      expect([phone.listCollectionNames(), phone.listGames()]).toEqual([[], []]),
    );

    const copyId = await tablet.actions.restoreGame(gameId);
    await tablet.waitUntilSynced();

    await phone.reconnect();
    expect(phone.listGames()).toEqual(['My games: Final']);
    expect(await phone.readImages(copyId)).toEqual(images);
  });

  it('keeps its game and photo recoverable when it is deleted before its first upload', async () => {
    const { id } = await tablet.actions.createCollection('Tour');
    const tourGameId = await tablet.logGame({ collectionId: id, photoCount: 1 });
    const tourImages = await tablet.readImages(tourGameId);
    await tablet.actions.deleteCollection(id);

    await tablet.reconnect();

    expect(await readDocument(getCollectionPath(id))).toMatchObject({
      deletedAt: expect.any(String),
    });
    expect(tablet.syncState).toMatchObject({ failedItems: [], notices: [] });
    expect(listRecoverableIds(tablet)).toEqual([tourGameId]);
    expect(await tablet.readImages(await tablet.actions.restoreGame(tourGameId))).toEqual(
      tourImages,
    );
  });

  it('does not take with it a game that another device had not sent', async () => {
    const newImages = await tablet.readImages(
      await tablet.logGame({ collectionId, notes: 'Replay', photoCount: 1 }),
    );
    await phone.actions.deleteCollection(collectionId);
    await phone.waitUntilSynced();

    await tablet.reconnect();

    await phone.reconnect();
    expect(phone.listGames()).toEqual(['My games: Replay']);
    expect(await phone.readImages(phone.journal.activeGames[0].id)).toEqual(newImages);
  });
});
