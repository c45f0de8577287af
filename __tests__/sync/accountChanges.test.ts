import { RefusedError } from '@/api/cloudErrors';
import { getCollectionPath, getUserSubpath } from '@/domain/cloud/paths';
import { createRandomId } from '@/domain/ids';

import { createTestCredential, createTestIdentityProvider } from '../../dev/testIdentities';
import { readDocument, readDocuments } from '../support/emulators/adminFirestore';
import {
  startDevice,
  startDevicePair,
  startSharedCollection,
  waitUntil,
} from '../support/emulators/TestDevice';
import { buildDraft } from '../support/recordFactories';

describe('signing in with another account', () => {
  let phone, otherAccountName;

  beforeEach(async () => {
    otherAccountName = createRandomId();
    phone = await startDevice();
    await phone.account.signOut();
    await phone.logGame({ notes: 'Queued', photoCount: 1 });
    await phone.storage.drafts.writeDraft(
      buildDraft({ notes: 'Draft', photos: await phone.importPhotos(1) }),
    );
    await phone.actions.updateProfile({ birthday: '1990-04-01' });
    await phone.account.signIn(createTestIdentityProvider(otherAccountName));
  });

  it('asks first, and keeps the journal if the user declines', () => {
    expect(phone.account.status).toBe('otherAccount');
    expect(phone.services.cloud.client.auth.currentUser).toBeNull();

    phone.account.cancelSignIn();

    expect([phone.account.status, phone.listGames()]).toEqual(['signedOut', ['My games: Queued']]);
  });

  it('removes the journal, its draft and its files once confirmed', async () => {
    await phone.account.switchAccount();

    const { keyValueStorage, fileSystem } = phone.services;
    expect(phone.account.status).toBe('signedIn');
    expect([...keyValueStorage.entries.values()].join()).not.toMatch(
      /Queued|Draft|Gulls|1990-04-01/,
    );
    expect(fileSystem.listDocumentFiles()).toEqual([]);
  });

  it('uploads nothing of the first account', async () => {
    await phone.account.switchAccount();
    await phone.waitUntilSynced();

    expect((await startDevice(otherAccountName)).journal.collections.size).toBe(0);
    expect(await readDocuments(getUserSubpath(phone.userId, 'team'))).toEqual([]);
  });
});

describe('account deletion', () => {
  const CLOUD_OPTIONS = { usesMediaFunction: true };
  let phone, tablet, gameId, images, collectionPath;

  beforeEach(async () => {
    [phone, tablet] = await startDevicePair(CLOUD_OPTIONS);
    gameId = await tablet.logGame({ notes: 'Own', photoCount: 1 });
    images = await tablet.readImages(gameId);
    collectionPath = getCollectionPath(tablet.getGame(gameId).collectionId);
    await tablet.waitUntilSynced();
    await phone.reconnect();
  });

  it('leaves an unbound journal with images that only the server had', async () => {
    await phone.account.deleteAccount();

    expect(await readDocument(collectionPath)).toBeNull();
    expect([phone.account.status, phone.userId, phone.getGame(gameId).createdBy]).toEqual([
      'signedOut',
      null,
      null,
    ]);
    expect(await phone.readImages(gameId)).toEqual(images);
  });

  it('lets the journal sync to a new account', async () => {
    const newAccountName = createRandomId();
    await phone.account.deleteAccount();

    await phone.account.signIn(createTestIdentityProvider(newAccountName));
    await phone.waitUntilSynced();

    const newTablet = await startDevice(newAccountName, CLOUD_OPTIONS);
    expect(await newTablet.readImages(gameId)).toEqual(images);
  });

  it('signs the other device out, and leaves it its games', async () => {
    await phone.account.deleteAccount();

    await waitUntil(() => expect(tablet.syncState.notices[0].message).toMatch('was deleted'));
    expect([tablet.listCollectionNames(), tablet.listGames()]).toEqual([
      ['My games'],
      ['My games: Own'],
    ]);
    expect(await readDocument(collectionPath)).toBeNull();
  });

  it('deletes nothing if an image cannot be downloaded', async () => {
    jest.spyOn(phone.services.fileTransfer, 'downloadFile').mockRejectedValue(new Error('Timeout'));

    await expect(phone.account.deleteAccount()).rejects.toThrow('couldn’t reach');

    expect(await readDocument(collectionPath)).not.toBeNull();
    expect(phone.account.status).toBe('signedIn');
  });

  it('asks the provider for a new credential when the server must revoke one', async () => {
    const callFunction = jest
      .spyOn(phone.connection, 'callFunction')
      .mockRejectedValueOnce(new RefusedError('credentialRequired'));

    await phone.account.deleteAccount();

    const credential = createTestCredential(phone.accountName);
    expect(callFunction).toHaveBeenLastCalledWith('deleteAccount', { credential });
  });
});

it('removes other people’s collections from the device at account deletion', async () => {
  const { owner, participant, collectionId } = await startSharedCollection('editor');
  await owner.logGame({ collectionId });
  await waitUntil(() => expect(participant.listGames()).toHaveLength(1));

  await participant.account.deleteAccount();

  expect([participant.listCollectionNames(), participant.listGames()]).toEqual([[], []]);
});
