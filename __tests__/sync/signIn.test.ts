import { waitForPendingWrites } from 'firebase/firestore';

import { ConnectionError } from '@/api/cloudErrors';
import { getUserSubpath } from '@/domain/cloud/paths';

import { readDocuments } from '../support/emulators/adminFirestore';
import { startDevice, TestDevice, waitUntil } from '../support/emulators/TestDevice';
import { buildGame } from '../support/recordFactories';
import { seedStorage } from '../support/testStorage';

function expectSignedOut(device) {
  expect(device.account.status).toBe('signedOut');
  expect(device.journal.profile.signedInUserId).toBeNull();
  expect(device.services.cloud.client.auth.currentUser).toBeNull();
}

afterEach(() => jest.restoreAllMocks());

describe('a sign-in that does not finish', () => {
  let phone;

  beforeEach(async () => {
    phone = await new TestDevice().launch();
  });

  it.each([
    [
      'the identity provider',
      () => [phone.services.cloud.identityProviders[0], 'requestCredential'],
    ],
    ['the token function', () => [phone.connection, 'callFunction']],
    ['Firebase Auth', () => [phone.connection.auth, 'signIn']],
  ])('stays signed out when %s answers after Cancel', async (_, getMethod) => {
    const [target, methodName] = getMethod();
    const method = target[methodName];
    jest.spyOn(target, methodName).mockImplementationOnce((...parameters) => {
      phone.account.cancelSignIn();
      return method(...parameters);
    });

    await phone.signIn();

    expectSignedOut(phone);
    expect([phone.account.errorMessage, phone.userId]).toEqual([null, null]);
  });

  it('does not end the session of the attempt after it', async () => {
    const { auth } = phone.connection;
    const { signIn } = auth;
    let secondAttempt;
    jest.spyOn(auth, 'signIn').mockImplementationOnce(customToken => {
      phone.account.cancelSignIn();
      secondAttempt = phone.signIn();
      return signIn(customToken);
    });

    await phone.signIn();
    await secondAttempt;

    await phone.waitUntilSynced();
    expect(phone.account.status).toBe('signedIn');
  });

  it('shows no error when the user closes the provider’s prompt', async () => {
    await phone.account.signIn({ requestCredential: async () => null });

    expect(phone.account).toMatchObject({ status: 'signedOut', errorMessage: null });
  });

  it('says so when the server refuses the identity', async () => {
    await phone.account.signIn({
      requestCredential: async () => ({ provider: 'google', identityToken: 'expired' }),
    });

    expectSignedOut(phone);
    expect(phone.account.errorMessage).toMatch('couldn’t confirm');
  });

  it('says so when the server is unreachable', async () => {
    jest.spyOn(phone.connection, 'callFunction').mockRejectedValue(new ConnectionError());

    await phone.signIn();

    expectSignedOut(phone);
    expect(phone.account.errorMessage).toMatch('couldn’t reach');
  });
});

describe('the first sign-in', () => {
  it('uploads the journal, and folds its default collection into the account’s', async () => {
    const phone = await startDevice();
    await phone.logGame({ notes: 'On the phone' });
    await phone.waitUntilSynced();
    const tablet = await new TestDevice(phone.accountName).launch();
    const gameId = await tablet.logGame({ notes: 'On the tablet', photoCount: 1 });

    await tablet.signIn();

    await tablet.waitUntilSynced();
    await phone.reconnect();
    expect([phone.listCollectionNames(), tablet.listCollectionNames()]).toEqual([
      ['My games'],
      ['My games'],
    ]);
    expect(phone.journal.games).toEqual(tablet.journal.games);
    expect(await phone.readImages(gameId)).toEqual(await tablet.readImages(gameId));
  });

  it('keeps private games out of a default collection that is shared', async () => {
    const [phone, friend] = [await startDevice(), await startDevice()];
    const gameId = await phone.logGame({ notes: 'Shared' });
    await phone.shareCollection(phone.getGame(gameId).collectionId, friend, 'viewer');
    const tablet = await new TestDevice(phone.accountName).launch();
    await tablet.logGame({ notes: 'Private' });

    await tablet.signIn();

    await tablet.waitUntilSynced();
    await friend.reconnect();
    expect(friend.listGames()).toEqual(['My games: Shared']);
  });

  it('is finished by the next one after a crash between two chunks', async () => {
    const phone = new TestDevice();
    await seedStorage(phone.services, { game: Array.from({ length: 600 }, () => buildGame()) });
    phone.setOnline(false);
    await phone.launch();
    phone.services.keyValueStorage.failWrites({ successCount: 2 });
    await phone.signIn();
    expectSignedOut(phone);
    phone.services.keyValueStorage.clearFailures();
    await phone.launch();

    await phone.signIn();

    const { games, teams, collections, activeGames } = phone.journal;
    expect(phone.syncState.pendingCount).toBe(games.size + teams.size + collections.size);
    expect(new Set(activeGames.map(game => game.createdBy))).toEqual(new Set([phone.userId]));
  });
});

describe('a signed-in device', () => {
  let phone;

  function readDevices() {
    return readDocuments(getUserSubpath(phone.userId, 'device'));
  }

  beforeEach(async () => {
    phone = await startDevice();
  });

  it('is still signed in after an offline relaunch', async () => {
    phone.setOnline(false);

    await phone.launch();

    expect(phone.account.status).toBe('signedIn');
  });

  it('registers its notification settings, and unregisters at sign-out', async () => {
    const settings = { notifyOnSharedPhotos: true, pushToken: 'token' };
    await phone.actions.updateProfile(settings);
    await waitUntil(async () => expect(await readDevices()).toMatchObject([settings]));

    await phone.account.signOut();

    expect(await readDevices()).toEqual([]);
  });

  it('signs out offline, and sends its queue after the next sign-in', async () => {
    phone.setOnline(false);
    await phone.logGame({ notes: 'Queued' });

    await phone.account.signOut();
    expectSignedOut(phone);

    phone.setOnline(true);
    await phone.signIn();
    await phone.waitUntilSynced();
    expect((await startDevice(phone.accountName)).listGames()).toEqual(['My games: Queued']);
  });

  it('is signed out with a notice when Firebase has lost the session', async () => {
    phone.quit();
    await phone.connection.auth.signOut();

    await phone.launch();

    await waitUntil(() =>
      expect(phone.syncState.notices[0].message).toMatch('You were signed out'),
    );
    expectSignedOut(phone);
  });

  it('sends no request after sign-out', async () => {
    await phone.actions.updateProfile({ notifyOnSharedPhotos: true, pushToken: 'token' });
    await phone.account.signOut();
    const { firestore } = phone.services.cloud.client;
    // Firestore handles calls in order, so it has closed its streams when this resolves.
    await waitForPendingWrites(firestore);
    const requestSpies = [
      jest.spyOn(globalThis, 'fetch'),
      jest.spyOn(XMLHttpRequest.prototype, 'open'),
      jest.spyOn(phone.connection, 'createMediaStore'),
    ];

    await phone.logGame({ photoCount: 1 });
    phone.setOnline(false);
    phone.setOnline(true);
    phone.services.device.enterForeground();
    await phone.services.clock.advanceDays(1);
    await waitForPendingWrites(firestore);

    expect(requestSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
  });

  it('does not start Firebase at a launch after sign-out', async () => {
    await phone.account.signOut();
    const getConnection = jest.spyOn(phone.services.cloud, 'getConnection');

    await phone.launch();
    await phone.logGame({ photoCount: 1 });
    phone.setOnline(true);
    phone.services.device.enterForeground();
    await phone.exportBackup();

    expect(getConnection).not.toHaveBeenCalled();
  });
});
