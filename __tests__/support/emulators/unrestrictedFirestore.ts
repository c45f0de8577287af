import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDocsFromServer,
  getFirestore,
  updateDoc,
} from 'firebase/firestore';

import { readEmulatorAddress } from '../../../dev/emulators/environment';
import { EMULATOR_FIREBASE_OPTIONS } from '../../../dev/emulators/settings';

// Replaces `adminFirestore` in tests that load React Native, where the Admin SDK does not load.
const { host, ports } = readEmulatorAddress();
const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, 'unrestricted');
const firestore = getFirestore(app);
// The emulator applies no rules to this token.
connectFirestoreEmulator(firestore, host, ports.firestore, { mockUserToken: 'owner' });

afterAll(() => deleteApp(app));

export async function readDocuments(path) {
  const { docs } = await getDocsFromServer(collection(firestore, path));
  return docs.map(snapshot => snapshot.data());
}

export function updateDocument(path, id, changes) {
  return updateDoc(doc(firestore, path, id), changes);
}
