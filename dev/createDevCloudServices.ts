import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import type { CloudConnection, CloudServices } from '@/api/CloudServices';
import { createCloudConnection } from '@/api/createCloudConnection';
import { FirestorePushService } from '@/api/FirestorePushService';
import type { PlatformServices } from '@/platform/PlatformServices';

import {
  DEV_EMULATOR_PORTS,
  EMULATOR_FIREBASE_OPTIONS,
  getEmulatorFunctionsUrl,
  type EmulatorPorts,
} from './emulators/settings';
import { TEST_IDENTITY_PROVIDERS } from './testIdentities';

interface DevCloudOptions {
  host: string;
  ports?: EmulatorPorts;
  persistence: Persistence;
  /** The name of the Firebase app. Each name has its own session. */
  appName?: string;
}

/** Returns services that use the Firebase emulators and the test logins. */
export function createDevCloudServices(
  platform: PlatformServices,
  { host, ports = DEV_EMULATOR_PORTS, persistence, appName }: DevCloudOptions,
): CloudServices {
  const functionsUrl = getEmulatorFunctionsUrl(host, ports.functions);

  function connectToEmulators(): CloudConnection {
    const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, appName);
    const auth = initializeAuth(app, { persistence });
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    const firestore = getFirestore(app);
    connectFirestoreEmulator(firestore, host, ports.firestore);
    const client = { auth, firestore, functionsUrl };
    return createCloudConnection(platform, client, new FirestorePushService(platform, client));
  }

  let connection: CloudConnection | undefined;
  return {
    identityProviders: TEST_IDENTITY_PROVIDERS,
    functionsUrl,
    getConnection: () => (connection ??= connectToEmulators()),
  };
}
