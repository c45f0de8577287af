import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Persistence } from 'firebase/auth';

import type { KeyValueStorage } from '@/platform/KeyValueStorage';
import type { PlatformServices } from '@/platform/PlatformServices';

import type { CloudConnection } from './CloudServices';
import { createCloudConnection } from './createCloudConnection';
import { createFirestore } from './FirebaseClient';
import { FirestorePushService } from './FirestorePushService';

/** Keeps the Firebase session in `storage`, so that it outlives the process. */
export function createPhonePersistence(storage: KeyValueStorage): Persistence {
  return getReactNativePersistence({
    getItem: async key => (await storage.getMany([key]))[key],
    setItem: (key, value) => storage.setMany({ [key]: value }),
    removeItem: key => storage.removeMany([key]),
  });
}

export function connectToProject(
  platform: PlatformServices,
  firebaseOptions: FirebaseOptions,
  functionsUrl: string,
): CloudConnection {
  const app = initializeApp(firebaseOptions, { automaticDataCollectionEnabled: false });
  const persistence = createPhonePersistence(platform.keyValueStorage);
  const client = {
    auth: initializeAuth(app, { persistence }),
    firestore: createFirestore(app),
    functionsUrl,
  };
  return createCloudConnection(platform, client, new FirestorePushService(platform, client));
}
