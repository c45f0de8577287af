import { collection, disableNetwork, getDocs } from 'firebase/firestore';

import { ConnectionError } from '@/api/cloudErrors';
import { getCollectionSubpath } from '@/domain/cloud/paths';
import { updateCatalogRecord } from '@/storage/updateCatalogRecord';

import { readDocuments, readRecord, seedRecord } from '../support/emulators/adminFirestore';
import { interceptTransaction } from '../support/emulators/interceptTransaction';
import {
  startDevice,
  startDevicePair,
  startSharedCollection,
  waitUntil,
} from '../support/emulators/TestDevice';
import { buildGame, GULLS } from '../support/recordFactories';

const MS_PER_HOUR = 60 * 60 * 1000;

function readServerGames(device) {
  const [collectionId] = device.journal.collections.keys();
  return readDocuments(getCollectionSubpath(collectionId, 'game'));
}

describe('two devices of one account', () => {
  let phone, tablet, gameId;

  beforeEach(async () => {
    [phone, tablet] = await startDevicePair();
    gameId = await phone.logGame({ notes: 'Derby' });
    await phone.waitUntilSynced();
    await waitUntil(() => expect(tablet.listGames()).toEqual(['My games: Derby']));
  });

  it('keeps offline edits to different field groups', async () => {
    phone.setOnline(false);
    tablet.setOnline(false);
    await phone.editGame(gameId, { homeScore: '3', awayScore: '1' });
    await tablet.editGame(gameId, { notes: 'Late winner' });

    await Promise.all([phone.reconnect(), tablet.reconnect()]);

    await waitUntil(() => {
      expect(phone.getGame(gameId)).toMatchObject({ homeScore: 3, notes: 'Late winner' });
      expect(tablet.getGame(gameId)).toEqual(phone.getGame(gameId));
    });
  });

  it('keeps the later of two edits to one field, whichever uploads last', async () => {
    phone.setOnline(false);
    await phone.editGame(gameId, { notes: 'Earlier' });
    tablet.services.clock.setTime(Date.now() + MS_PER_HOUR);
    await tablet.editGame(gameId, { notes: 'Later' });
    await tablet.waitUntilSynced();

    await phone.reconnect();

    expect(phone.getGame(gameId).notes).toBe('Later');
    expect(await readServerGames(phone)).toMatchObject([{ notes: 'Later' }]);
  });

  it('keeps an edit made on a clock that is one hour slow', async () => {
    tablet.services.clock.setTime(Date.now() - MS_PER_HOUR);

    await tablet.editGame(gameId, { notes: 'Slow clock' });

    await waitUntil(() => expect(phone.getGame(gameId).notes).toBe('Slow clock'));
  });

  it('syncs favourites and attendance', async () => {
    await phone.storage.repository.runTransaction(transaction =>
      updateCatalogRecord(transaction, 'team', GULLS, { isFavorite: true }),
    );
    await phone.actions.setAttendance(gameId, false);

    await waitUntil(() => {
      expect(tablet.journal.teams.get(GULLS.id)).toEqual(phone.journal.teams.get(GULLS.id));
      expect(tablet.journal.attendance.get(gameId).isAttended).toBe(false);
    });
  });

  it('takes immutable fields from the server', async () => {
    const game = tablet.getGame(gameId);

    await tablet.storage.repository.runTransaction(transaction =>
      transaction.saveRecord('game', { ...game, createdAt: '2020-01-01T00:00:00.000Z' }),
    );
    await tablet.waitUntilSynced();

    expect(tablet.getGame(gameId)).toEqual(game);
  });

  it('leaves the games untouched when a reconnection brings nothing new', async () => {
    const { games } = tablet.journal;

    await tablet.reconnect();

    expect(tablet.journal.games).toBe(games);
  });

  it('downloads a change again if the device could not store it', async () => {
    await tablet.waitUntilSynced();
    tablet.services.keyValueStorage.failWrites();
    await phone.editGame(gameId, { notes: 'Edited' });
    await waitUntil(() => expect(tablet.syncState.isCurrent).toBe(false));

    tablet.services.keyValueStorage.clearFailures();
    await tablet.waitUntilSynced();

    expect(tablet.getGame(gameId).notes).toBe('Edited');
  });
});

describe('an unreliable connection', () => {
  it('removes nothing when the first snapshots are empty and cached', async () => {
    const { owner, participant, collectionId } = await startSharedCollection('viewer');
    await owner.logGame({ collectionId, notes: 'Shared' });
    await participant.logGame({ notes: 'Own' });
    await owner.waitUntilSynced();
    await participant.reconnect();
    const { firestore } = participant.services.cloud.client;
    await disableNetwork(firestore);
    participant.connection.records.resetConnection = async () => {};
    participant.connection.devices.registerDevice = async () => Date.now();

    await participant.launch();
    // Firestore answers in order, so the listeners have had their snapshots when this resolves.
    await participant.storage.repository.runTransaction(() => {});
    const snapshot = await getDocs(collection(firestore, 'collections'));
    await participant.stores.cloud.runWithSyncPaused(async () => {});

    expect(snapshot).toMatchObject({ empty: true, metadata: { fromCache: true } });
    expect(participant.listGames()).toEqual(['Family: Shared', 'My games: Own']);
  });

  it('keeps a save pending across a relaunch while the server never answers, then syncs it once', async () => {
    const phone = await startDevice();
    await phone.logGame({ notes: 'First' });
    await phone.waitUntilSynced();
    const hangingCall = jest
      .spyOn(phone.connection.records, 'runTransaction')
      .mockReturnValue(new Promise(() => {}));

    await phone.logGame({ notes: 'Second' });
    await waitUntil(() => expect(hangingCall).toHaveBeenCalled());
    hangingCall.mockRestore();
    await phone.launch();
    expect(phone.syncState.pendingCount).toBe(1);

    await phone.waitUntilSynced();
    expect(await readServerGames(phone)).toHaveLength(2);
  });

  it.each([
    ['the network returns', device => device.reconnect()],
    ['the app returns to the foreground', device => device.services.device.enterForeground()],
  ])('reopens Firestore’s closed streams when %s', async (_, triggerReconnection) => {
    const [phone, tablet] = await startDevicePair();
    await disableNetwork(tablet.services.cloud.client.firestore);
    await phone.logGame({ notes: 'Derby' });
    await phone.waitUntilSynced();

    await triggerReconnection(tablet);

    await tablet.waitUntilSynced();
    expect(tablet.listGames()).toEqual(['My games: Derby']);
  });

  it('drains the queue over a connection on which more than 20 reads time out', async () => {
    const phone = await startDevice();
    const { records } = phone.connection;
    const { runTransaction } = records;
    records.runTransaction = body =>
      runTransaction(async remote => {
        const readDocument = jest.spyOn(remote, 'readDocument');
        const result = await body(remote);
        return readDocument.mock.calls.length > 20 ? Promise.reject(new ConnectionError()) : result;
      });
    phone.setOnline(false);
    for (let gameCount = 0; gameCount < 21; gameCount += 1) {
      await phone.logGame();
    }

    await phone.reconnect();

    expect(await readServerGames(phone)).toHaveLength(21);
  });

  it('sends an edit made while the upload of the game is in flight', async () => {
    const phone = await startDevice();
    const gameId = await phone.logGame();
    await phone.waitUntilSynced();
    const interception = interceptTransaction(phone);
    await phone.editGame(gameId, { homeScore: '2', awayScore: '0' });
    await interception.committed;

    await phone.editGame(gameId, { notes: 'In flight' });
    interception.deliverReply();
    await phone.waitUntilSynced();

    expect(await readServerGames(phone)).toMatchObject([{ homeScore: 2, notes: 'In flight' }]);
  });

  it('stores one game and drains the queue when the reply to a commit is lost', async () => {
    const phone = await startDevice();
    await phone.logGame({ notes: 'First' });
    await phone.waitUntilSynced();
    const interception = interceptTransaction(phone);
    await phone.logGame({ notes: 'Second' });
    await interception.committed;

    interception.loseReply();
    await phone.waitUntilSynced();

    expect(await readServerGames(phone)).toHaveLength(2);
    expect(phone.journal.syncQueue.size).toBe(0);
  });
});

describe('a bad item', () => {
  let phone, gameId, collectionId;

  beforeEach(async () => {
    phone = await startDevice();
    gameId = await phone.logGame({ notes: 'First' });
    collectionId = phone.getGame(gameId).collectionId;
    await phone.waitUntilSynced();
    phone.setOnline(false);
  });

  it('fails alone and stays on the device when the rules refuse it', async () => {
    const invalidGame = buildGame({
      collectionId,
      createdBy: phone.userId,
      homeScore: -1,
      notes: 'Invalid',
    });
    await phone.storage.repository.runTransaction(transaction =>
      transaction.insertRecord('game', invalidGame),
    );
    await phone.logGame({ notes: 'Second' });

    await phone.reconnect();

    expect(await readServerGames(phone)).toHaveLength(2);
    expect(phone.getGame(invalidGame.id)).toEqual(invalidGame);
    expect(phone.syncState.failedItems).toMatchObject([
      { label: 'Gulls v Owls', errorMessage: expect.stringContaining('didn’t accept') },
    ]);
  });

  it('is neither downloaded nor overwritten when a newer release wrote it', async () => {
    const document = await readRecord(collectionId, 'game', gameId);
    const newerDocument = await seedRecord(collectionId, 'game', {
      ...document,
      formatVersion: 2,
      notes: 'Newer',
    });
    await phone.editGame(gameId, { notes: 'Edited' });

    await phone.reconnect();

    expect(phone.getGame(gameId).notes).toBe('Edited');
    expect(await readRecord(collectionId, 'game', gameId)).toEqual(newerDocument);
    expect(phone.syncState.failedItems[0].errorMessage).toMatch('newer version');
  });

  it('leaves the queue when a crash stored its entry without its record', async () => {
    await phone.storage.repository.runTransaction(transaction =>
      transaction.enqueueRecord('game', buildGame()),
    );

    await phone.reconnect();

    expect(phone.journal.syncQueue.size).toBe(0);
  });
});
