import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

import type { CloudConnection, CloudServices } from '@/api/CloudServices';
import { createCloudConnection } from '@/api/createCloudConnection';
import { createFirestore, type FirebaseClient } from '@/api/FirebaseClient';
import { PushInbox } from '@/api/PushInbox';
import type { PlatformServices } from '@/platform/PlatformServices';

import {
  DEV_EMULATOR_PORTS,
  EMULATOR_FIREBASE_OPTIONS,
  getEmulatorFunctionsUrl,
  type EmulatorPorts,
} from './emulators/settings';
import { FakePushService } from './FakePushService';
import { TEST_IDENTITY_PROVIDERS } from './testIdentities';

interface DevCloudOptions {
  host: string;
  ports?: EmulatorPorts;
  persistence: Persistence;
  /** The name of the Firebase app. Each name has its own session. */
  appName?: string;
}

export function createEmulatorClient({
  host,
  ports = DEV_EMULATOR_PORTS,
  persistence,
  appName,
}: DevCloudOptions): FirebaseClient {
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, appName);
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  const firestore = createFirestore(app);
  connectFirestoreEmulator(firestore, host, ports.firestore);
  return { auth, firestore, functionsUrl: getEmulatorFunctionsUrl(host, ports.functions) };
}

/** Returns services that use the Firebase emulators and the test logins. */
export function createDevCloudServices(
  platform: PlatformServices,
  options: DevCloudOptions,
): CloudServices {
  function connectToEmulators(): CloudConnection {
    const client = createEmulatorClient(options);
    const inbox = new PushInbox(platform.keyValueStorage, client);
    const push = new FakePushService(platform.localNotifications, inbox);
    return createCloudConnection(platform, client, push);
  }

  const { host, ports = DEV_EMULATOR_PORTS } = options;
  let connection: CloudConnection | undefined;
  return {
    identityProviders: TEST_IDENTITY_PROVIDERS,
    functionsUrl: getEmulatorFunctionsUrl(host, ports.functions),
    getConnection: () => (connection ??= connectToEmulators()),
  };
}
