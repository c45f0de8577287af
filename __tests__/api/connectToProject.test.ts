import { deleteApp } from 'firebase/app';

import { createPhonePersistence } from '@/api/connectToProject';
import { createCloudConnection } from '@/api/createCloudConnection';
import { createRandomId } from '@/domain/ids';
import { removeJournal } from '@/sync/account/removeJournal';

import { createEmulatorClient } from '../../dev/createDevCloudServices';
import { readEmulatorAddress } from '../../dev/emulators/environment';
import { createNodeServices } from '../../dev/fakes/createNodeServices';
import { createTestCredential } from '../../dev/testIdentities';
import { openStorage } from '../support/testStorage';

describe('createPhonePersistence', () => {
  let platform, client, connection, userId;

  function startFirebase() {
    const persistence = createPhonePersistence(platform.keyValueStorage);
    client = createEmulatorClient({ ...readEmulatorAddress(), persistence });
    connection = createCloudConnection(platform, client, null);
  }

  /** Resolves to the user of a new Firebase app on the same storage, as after a launch. */
  async function restoreUserId() {
    await deleteApp(client.auth.app);
    startFirebase();
    return new Promise(resolve => connection.auth.subscribeToUser(resolve));
  }

  beforeEach(async () => {
    platform = createNodeServices();
    startFirebase();
    const credential = createTestCredential(createRandomId());
    const token = await connection.callFunction('createSignInToken', credential);
    await connection.auth.signIn(token.customToken);
    userId = token.userId;
  });

  afterEach(() => deleteApp(client.auth.app));

  it('keeps the session across a launch', async () => {
    expect(await restoreUserId()).toBe(userId);
  });

  it('keeps the session when the journal is replaced', async () => {
    await removeJournal(await openStorage(platform));

    expect(await restoreUserId()).toBe(userId);
  });

  it('keeps no session after sign-out', async () => {
    await connection.auth.signOut();

    expect(await restoreUserId()).toBeNull();
  });
});
