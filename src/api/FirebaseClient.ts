import type { FirebaseApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from 'firebase/firestore';

/** One initialized Firebase app. Its creator chooses the project and the auth persistence. */
export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functionsUrl: string;
}

/** The journal is the app's cache, so Firestore drops a document once no listener matches it. */
export function createFirestore(app: FirebaseApp): Firestore {
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  return initializeFirestore(app, { localCache });
}
