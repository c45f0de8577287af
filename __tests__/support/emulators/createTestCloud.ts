import { join } from 'node:path';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';

import { createCloudConnection } from '@/api/createCloudConnection';
import { FirestorePushService } from '@/api/FirestorePushService';
import { createRandomId } from '@/domain/ids';

import { createEmulatorClient } from '../../../dev/createDevCloudServices';
import { readEmulatorAddress } from '../../../dev/emulators/environment';
import { FakeMediaStore } from '../../../dev/FakeMediaStore';
import { createTemporaryDirectory } from '../../../dev/fakes/temporaryDirectories';
import { createTestIdentityProvider } from '../../../dev/testIdentities';

const mediaDirectory = createTemporaryDirectory();
const apps = [];

// Otherwise the SDK logs each refusal.
setLogLevel('silent');

export function closeTestClouds() {
  return Promise.all(apps.splice(0).map(deleteApp));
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
  apps.push(client.auth.app);
  const connection = createCloudConnection(
    platform,
    client,
    new FirestorePushService(platform, client),
  );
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
