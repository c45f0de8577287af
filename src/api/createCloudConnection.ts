import { getFunctions } from 'firebase/functions';

import type { PlatformServices } from '@/platform/PlatformServices';

import type { CloudConnection } from './CloudServices';
import { createAuthSession } from './createAuthSession';
import { createDeviceRegistry } from './createDeviceRegistry';
import { createFunctionCaller } from './createFunctionCaller';
import { createRemoteRecords } from './createRemoteRecords';
import type { FirebaseClient } from './FirebaseClient';
import { HttpMediaStore } from './HttpMediaStore';
import type { PushService } from './PushService';

export function createCloudConnection(
  { clock, fileSystem, fileTransfer }: PlatformServices,
  client: FirebaseClient,
  push: PushService,
): CloudConnection {
  const { functionsUrl } = client;
  const auth = createAuthSession(client.auth);
  return {
    auth,
    records: createRemoteRecords(client, clock),
    devices: createDeviceRegistry(client.firestore),
    push,
    callFunction: createFunctionCaller(getFunctions(client.auth.app, functionsUrl)),
    createMediaStore: collectionId =>
      new HttpMediaStore({ auth, fileSystem, fileTransfer, functionsUrl }, collectionId),
  };
}
