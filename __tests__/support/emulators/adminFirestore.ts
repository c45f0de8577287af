import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { getCollectionSubpath } from '@/domain/cloud/paths';

import { EMULATOR_PROJECT_ID } from '../../../dev/emulators/settings';
import { addSyncedAt, findDocument, getDocument } from '../../../functions/src/documents';

export const adminApp = initializeApp({ projectId: EMULATOR_PROJECT_ID });
/** Bypasses the rules, to arrange and inspect what the server holds. */
export const adminFirestore = getFirestore(adminApp);

afterAll(async () => {
  await adminFirestore.terminate();
  await deleteApp(adminApp);
});

export function getRecordPath(collectionId, kind, id) {
  return `${getCollectionSubpath(collectionId, kind)}/${id}`;
}

export async function seedDocument(path, document) {
  await adminFirestore.doc(path).set(addSyncedAt(document));
  return document;
}

export function seedRecord(collectionId, kind, document) {
  return seedDocument(getRecordPath(collectionId, kind, document.id), document);
}

/** Resolves to the fields other than `syncedAt`, or to null. */
export async function readDocument(path) {
  return findDocument(await adminFirestore.doc(path).get());
}

export function readRecord(collectionId, kind, id) {
  return readDocument(getRecordPath(collectionId, kind, id));
}

export async function readDocuments(path) {
  return (await adminFirestore.collection(path).get()).docs.map(getDocument);
}
