import {
  FieldValue,
  Timestamp,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';

import type { DocumentKind, ServerDocument } from '@/domain/cloud/documents';
import { getCollectionSubpath, type CollectionRecordKind } from '@/domain/cloud/paths';
import { MS_PER_DAY } from '@/domain/dates';

const ALREADY_EXISTS_GRPC_CODE = 6;
const TIME_TO_LIVE_MS = 30 * MS_PER_DAY;

/** Returns the fields other than `syncedAt`. The rules or the server validated them when written. */
export function getDocument<Kind extends DocumentKind>(
  snapshot: DocumentSnapshot,
): ServerDocument<Kind> {
  const { syncedAt, ...document } = snapshot.data() as Record<string, unknown>;
  return document as unknown as ServerDocument<Kind>;
}

/** Like `getDocument`, but returns null if the document does not exist. */
export function findDocument<Kind extends DocumentKind>(
  snapshot: DocumentSnapshot,
): ServerDocument<Kind> | null {
  return snapshot.exists ? getDocument<Kind>(snapshot) : null;
}

/** Reads a game or photo outside a transaction. Resolves to null if it does not exist. */
export async function readRecordDocument<Kind extends CollectionRecordKind>(
  firestore: Firestore,
  collectionId: string,
  kind: Kind,
  id: string,
): Promise<ServerDocument<Kind> | null> {
  const records = firestore.collection(getCollectionSubpath(collectionId, kind));
  return findDocument<Kind>(await records.doc(id).get());
}

/** Adds the `syncedAt` by which devices find the change. */
export function addSyncedAt<Fields extends object>(
  fields: Fields,
): Fields & { syncedAt: FieldValue } {
  return { ...fields, syncedAt: FieldValue.serverTimestamp() };
}

/** Returns the value of an `expireAt` field, after which Firestore's TTL policy removes a document. */
export function createExpiryTimestamp(): Timestamp {
  return Timestamp.fromMillis(Date.now() + TIME_TO_LIVE_MS);
}

/** Resolves to false if `creation` fails because the document exists, and to true if it succeeds. */
export async function settleCreation(creation: Promise<unknown>): Promise<boolean> {
  try {
    await creation;
    return true;
  } catch (error) {
    if ((error as { code?: number }).code === ALREADY_EXISTS_GRPC_CODE) {
      return false;
    }
    throw error;
  }
}
