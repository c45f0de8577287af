import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  onSnapshot,
  or,
  query,
  runTransaction,
  serverTimestamp,
  where,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase/firestore';

import { parseDocument } from '@/domain/cloud/documentSchemas';
import { COLLECTIONS_PATH, getCollectionSubpath } from '@/domain/cloud/paths';
import type { Clock } from '@/platform/Clock';

import { applyTimeout } from './applyTimeout';
import {
  ConnectionError,
  InvalidDocumentError,
  RefusedError,
  throwCloudError,
} from './cloudErrors';
import type { FirebaseClient } from './FirebaseClient';
import type { Observer, RawDocument, RemoteRecords, RemoteTransaction } from './RemoteRecords';
import { subscribeToChanges, toRawDocument } from './subscribeToChanges';

/** Without a connection, a Firestore transaction can stay pending indefinitely. */
export const TRANSACTION_TIMEOUT_MS = 30_000;

function wrapTransaction(firestore: Firestore, transaction: Transaction): RemoteTransaction {
  return {
    async readDocument(kind, path, id) {
      const data = (await transaction.get(doc(firestore, path, id))).data();
      const document = data ? parseDocument(kind, data) : null;
      if (data && !document) {
        throw new InvalidDocumentError();
      }
      return document;
    },
    writeDocument(path, document) {
      const reference = doc(firestore, path, document.id);
      transaction.set(reference, { ...document, syncedAt: serverTimestamp() });
    },
  };
}

function runTransactionWithTimeout<Result>(
  firestore: Firestore,
  clock: Clock,
  body: (remote: RemoteTransaction) => Promise<Result>,
): Promise<Result> {
  let isSettled = false;
  const request = runTransaction(firestore, async transaction => {
    const result = await body(wrapTransaction(firestore, transaction));
    // Firestore keeps retrying after the timeout, when the caller may have sent a newer version.
    if (isSettled) {
      throw new ConnectionError();
    }
    return result;
  });
  return applyTimeout(clock, TRANSACTION_TIMEOUT_MS, request).finally(() => {
    isSettled = true;
  });
}

/** Offline, Firestore reports an empty cached result, which must not be taken for a removal. */
function subscribeToList(listQuery: Query, observer: Observer<RawDocument[]>): () => void {
  return onSnapshot(
    listQuery,
    { includeMetadataChanges: true },
    snapshot => {
      if (!snapshot.metadata.fromCache) {
        observer.onValue(snapshot.docs.map(toRawDocument));
      }
    },
    observer.onError,
  );
}

export function createRemoteRecords(
  { auth, firestore }: FirebaseClient,
  clock: Clock,
): RemoteRecords {
  return {
    async resetConnection() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
    runTransaction: body =>
      runTransactionWithTimeout(firestore, clock, body).catch(error =>
        // The rules deny a request without a session in the same way as one without a role.
        throwCloudError(auth.currentUser ? error : new RefusedError('signedOut', error)),
      ),
    subscribeToChanges: (changesQuery, observer) =>
      subscribeToChanges(firestore, changesQuery, observer),
    subscribeToCollections(userId, observer) {
      const isMember = or(
        where('ownerUserId', '==', userId),
        where('participantUserIds', 'array-contains', userId),
      );
      return subscribeToList(query(collection(firestore, COLLECTIONS_PATH), isMember), observer);
    },
    subscribeToParticipants: (collectionId, observer) =>
      subscribeToList(
        collection(firestore, getCollectionSubpath(collectionId, 'participant')),
        observer,
      ),
  };
}
