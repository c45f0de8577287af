import { getCollectionSubpath } from '@/domain/cloud/paths';

import { readDocuments } from '../support/emulators/adminFirestore';
import { interceptTransaction } from '../support/emulators/interceptTransaction';
import {
  startDevice,
  startDevicePair,
  TestDevice,
  waitUntil,
} from '../support/emulators/TestDevice';

const CLOUD_OPTIONS = { usesMediaFunction: true };

let phone, tablet, collectionId, gameId, images, backupPath;

async function purgeGame() {
  await phone.actions.deleteGame(gameId);
  await phone.actions.purgeGame(gameId);
  await phone.waitUntilSynced();
}

/** Syncs `devices` in order, and expects that each shows only the game of the backup. */
async function expectRestoredGame(...devices) {
  for (const device of devices) {
    await device.reconnect();
    expect(device.listGames()).toEqual(['Cup: Final']);
    expect(await device.readImages(device.journal.activeGames[0].id)).toEqual(images);
    expect(device.syncState.failedItems).toEqual([]);
  }
}

beforeEach(async () => {
  [phone, tablet] = await startDevicePair(CLOUD_OPTIONS);
  collectionId = (await phone.actions.createCollection('Cup')).id;
  gameId = await phone.logGame({ collectionId, notes: 'Final', photoCount: 1 });
  images = await phone.readImages(gameId);
  await phone.waitUntilSynced();
  backupPath = await phone.exportBackup();
  await tablet.reconnect();
});

describe('Replace while signed in', () => {
  it('discards unsent changes, and the account’s other games and newer edits return', async () => {
    await phone.editGame(gameId, { notes: 'Newer edit' });
    await phone.logGame({ collectionId, notes: 'Other game' });
    await phone.waitUntilSynced();
    phone.setOnline(false);
    await phone.logGame({ collectionId, notes: 'Unsent' });

    await phone.restoreBackup(backupPath, 'replace');

    for (const device of [phone, tablet]) {
      await device.reconnect();
      expect(device.listGames()).toEqual(['Cup: Newer edit', 'Cup: Other game']);
    }
  });

  it('brings back a game that another device deleted, with a photo that the backup lacks', async () => {
    await phone.services.clock.advanceTime(1000);
    images.push(await phone.addPhoto(gameId));
    await phone.actions.deleteGame(gameId);
    await phone.waitUntilSynced();

    await tablet.restoreBackup(backupPath, 'replace');

    await expectRestoredGame(tablet, phone);
  });

  it('loses to a purge made weeks after it', async () => {
    tablet.setOnline(false);
    await tablet.restoreBackup(backupPath, 'replace');
    await phone.services.clock.advanceDays(21);
    await purgeGame();

    await tablet.reconnect();

    expect([tablet.journal.games.size, tablet.journal.syncQueue.size]).toEqual([0, 0]);
  });

  it('does not start until an upload in flight has ended', async () => {
    await phone.reconnect();
    const interception = interceptTransaction(phone);
    await phone.editGame(gameId, { notes: 'In flight' });
    await interception.committed;
    const task = jest.fn();

    const pausedTask = phone.stores.cloud.runWithSyncPaused(task);
    await tablet.reconnect();
    expect(task).not.toHaveBeenCalled();

    interception.deliverReply();
    await pausedTask;
    expect(task).toHaveBeenCalled();
  });

  it('leaves a game in the collection to which it moved after the backup', async () => {
    phone.setOnline(false);
    const movedGameId = await phone.logGame({ collectionId, notes: 'Moved' });
    const earlierBackupPath = await phone.exportBackup();
    const tour = await phone.actions.createCollection('Tour');
    await phone.editGame(movedGameId, { collectionId: tour.id });
    await phone.reconnect();

    await tablet.restoreBackup(earlierBackupPath, 'replace');
    await tablet.waitUntilSynced();

    expect(tablet.listGames()).toEqual(['Cup: Final', 'Tour: Moved']);
    expect(await readDocuments(getCollectionSubpath(collectionId, 'game'))).toHaveLength(1);
  });
});

describe.each(['replace', 'merge'])('%s', mode => {
  it('brings back a purged game and uploads its image again', async () => {
    await purgeGame();
    await waitUntil(() => expect(tablet.journal.games.size).toBe(0));

    await tablet.restoreBackup(backupPath, mode);

    await expectRestoredGame(tablet, phone);
  });

  it('keeps the name and games of a deleted collection under a new id', async () => {
    await phone.actions.deleteCollection(collectionId);
    await phone.actions.purgeGame(gameId);
    await phone.waitUntilSynced();
    await tablet.reconnect();

    await tablet.restoreBackup(backupPath, mode);

    await expectRestoredGame(tablet, phone);
    expect(phone.journal.activeGames[0].collectionId).not.toBe(collectionId);
  });

  it('moves private and shared collections to another account, and adds nothing the second time', async () => {
    await phone.logGame({ notes: 'Friendly', date: '2026-01-01' });
    await phone.shareCollection(collectionId, await startDevice(), 'viewer');
    const fullBackupPath = await phone.exportBackup();
    const otherPhone = await startDevice(undefined, CLOUD_OPTIONS);

    for (let restoreCount = 0; restoreCount < 2; restoreCount += 1) {
      await otherPhone.restoreBackup(fullBackupPath, mode);
      await otherPhone.waitUntilSynced();
    }

    const otherTablet = await startDevice(otherPhone.accountName, CLOUD_OPTIONS);
    expect(otherTablet.listCollectionNames()).toEqual(['Cup', 'My games']);
    expect(otherTablet.listGames()).toEqual(['Cup: Final', 'My games: Friendly']);
    expect(await otherTablet.readImages(otherTablet.journal.activeGames[0].id)).toEqual(images);
  });
});

it('takes the images of a deleted collection from the server when the backup has none', async () => {
  const recordsPath = await phone.exportBackup({ includesPhotos: false });
  await phone.actions.deleteCollection(collectionId);
  await phone.waitUntilSynced();

  await tablet.restoreBackup(recordsPath, 'replace');

  await expectRestoredGame(tablet, phone);
});

it('brings back a purged game that was restored before the first sign-in', async () => {
  await purgeGame();
  const newPhone = await new TestDevice(phone.accountName, CLOUD_OPTIONS).launch();
  await newPhone.restoreBackup(backupPath, 'replace');

  await newPhone.signIn();

  await expectRestoredGame(newPhone, phone);
});
