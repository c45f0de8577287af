import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  signInWithCustomToken,
} from 'firebase/auth';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from 'firebase/firestore/lite';
import { getFunctions, httpsCallable } from 'firebase/functions';

import { getMediaHeaders, getMediaUrl } from '@/domain/cloud/media';
import { createRandomId } from '@/domain/ids';

import { readEmulatorAddress } from '../../../dev/emulators/environment';
import {
  EMULATOR_FIREBASE_OPTIONS,
  getEmulatorFunctionsUrl,
} from '../../../dev/emulators/settings';
import { createTestCredential } from '../../../dev/testIdentities';

const { host, ports } = readEmulatorAddress();
const apps = [];

export const FUNCTIONS_URL = getEmulatorFunctionsUrl(host, ports.functions);

// Otherwise the SDK logs each refusal.
setLogLevel('silent');

afterAll(() => Promise.all(apps.map(deleteApp)));

/** Calls the emulators through the Firebase client SDK, with none of the app's code in between. */
export class TestClient {
  userId = null;

  constructor() {
    const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, createRandomId());
    apps.push(app);
    this.auth = initializeAuth(app, { persistence: inMemoryPersistence });
    connectAuthEmulator(this.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    this.firestore = getFirestore(app);
    connectFirestoreEmulator(this.firestore, host, ports.firestore);
    this.functions = getFunctions(app, FUNCTIONS_URL);
  }

  async callFunction(name, request) {
    return (await httpsCallable(this.functions, name)(request)).data;
  }

  async readDocument(path) {
    return (await getDoc(doc(this.firestore, path))).data() ?? null;
  }

  async listDocuments(path, ...constraints) {
    const { docs } = await getDocs(query(collection(this.firestore, path), ...constraints));
    return docs.map(snapshot => snapshot.data());
  }

  writeDocument(path, document) {
    return setDoc(doc(this.firestore, path), { syncedAt: serverTimestamp(), ...document });
  }

  deleteDocument(path) {
    return deleteDoc(doc(this.firestore, path));
  }

  async requestMedia(method, collectionId, mediaId, body = undefined) {
    const idToken = await this.auth.currentUser?.getIdToken();
    const headers = idToken ? getMediaHeaders(idToken) : {};
    const url = getMediaUrl(FUNCTIONS_URL, collectionId, mediaId);
    const response = await fetch(url, { method, headers, body });
    return { status: response.status, body: Buffer.from(await response.arrayBuffer()) };
  }
}

/** Signs in to a new account, unless `credential` names an existing one. */
export async function signInTestClient(credential = createTestCredential(createRandomId())) {
  const client = new TestClient();
  const { customToken, userId } = await client.callFunction('createSignInToken', credential);
  await signInWithCustomToken(client.auth, customToken);
  client.userId = userId;
  return client;
}

export async function signInTestClients(count) {
  const clients = [];
  // One at a time, because the emulator starts a process for each concurrent call.
  while (clients.length < count) {
    clients.push(await signInTestClient());
  }
  return clients;
}

/** Resolves to `allowed`, to the reason for which a callable refused, or to Firestore's error code. */
export function getOutcome(request) {
  return request.then(
    () => 'allowed',
    error => error.details?.reason ?? error.code ?? Promise.reject(error),
  );
}
