import { join } from 'node:path';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { doc, getDocFromServer, setLogLevel } from 'firebase/firestore';

import { createCloudConnection } from '@/api/createCloudConnection';
import { FirestorePushService } from '@/api/FirestorePushService';
import { createRandomId } from '@/domain/ids';

import { createEmulatorClient } from '../../../dev/createDevCloudServices';
import { readEmulatorAddress } from '../../../dev/emulators/environment';
import { FakeMediaStore } from '../../../dev/FakeMediaStore';
import { createTemporaryDirectory } from '../../../dev/fakes/temporaryDirectories';
import { createTestIdentityProvider } from '../../../dev/testIdentities';
import { recoverMissedMessages, recoverMissedWrites } from './recoverMissedWrites';

const mediaDirectory = createTemporaryDirectory();
const clients = [];

// Otherwise the SDK logs each refusal.
setLogLevel('silent');

/**
 * The emulator keeps the listeners of a closed stream and runs their queries after every write. This
 * denied read is answered only after the emulator has received each earlier removal of a listener.
 */
async function flushListenerRemovals({ firestore }) {
  await Promise.allSettled([getDocFromServer(doc(firestore, 'denied/denied'))]);
}

export function closeTestClouds() {
  return Promise.all(
    clients
      .splice(0)
      .map(client => flushListenerRemovals(client).then(() => deleteApp(client.auth.app))),
  );
}

afterAll(closeTestClouds);

/**
 * Returns one device's `CloudServices` on the emulators. Devices with the same `accountName` sign in
 * as the same user. Images go to a `FakeMediaStore` unless `usesMediaFunction` is set.
 */
export function createTestCloud(
  platform,
  accountName = createRandomId(),
  { usesMediaFunction = false } = {},
) {
  const client = createEmulatorClient({
    ...readEmulatorAddress(),
    persistence: inMemoryPersistence,
    appName: createRandomId(),
  });
  clients.push(client);
  const connection = createCloudConnection(
    platform,
    client,
    new FirestorePushService(platform, client),
  );
  const { resetConnection } = connection.records;
  connection.records.resetConnection = () => flushListenerRemovals(client).then(resetConnection);
  recoverMissedWrites(connection.records);
  recoverMissedMessages(connection.push, client);
  const mediaBehavior = { outcome: 'succeed', delayMs: 0 };
  if (!usesMediaFunction) {
    connection.createMediaStore = collectionId =>
      new FakeMediaStore(join(mediaDirectory, collectionId), mediaBehavior);
  }
  return {
    identityProviders: [createTestIdentityProvider(accountName, 'test account')],
    functionsUrl: client.functionsUrl,
    getConnection: () => connection,
    client,
    mediaBehavior,
  };
}
