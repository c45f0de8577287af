import {
  collection,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  type Firestore,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';

import type { ChangesQuery, Observer, RawDocument, RemoteChanges } from './RemoteRecords';

/** A write can become visible after one with a later `syncedAt`, so a query starts this early. */
export const CURSOR_OVERLAP_MS = 5 * 60 * 1000;
export const PAGE_SIZE = 500;

export function toRawDocument(snapshot: QueryDocumentSnapshot): RawDocument {
  return { id: snapshot.id, data: snapshot.data() };
}

function getSyncedAt(snapshot: QueryDocumentSnapshot): number {
  return snapshot.get('syncedAt').toMillis();
}

/**
 * Listens for the documents written since `cursor`. A long history arrives in pages, each with its
 * own cursor, so that it is never in memory at once and an interrupted download resumes.
 */
export function subscribeToChanges(
  firestore: Firestore,
  { path, cursor, serverTime }: ChangesQuery,
  { onValue, onError }: Observer<RemoteChanges>,
): () => void {
  let latestTime = serverTime;
  let maxCursor = Infinity;

  function startListener(start: Timestamp | QueryDocumentSnapshot): () => void {
    return onSnapshot(
      query(collection(firestore, path), orderBy('syncedAt'), startAfter(start), limit(PAGE_SIZE)),
      { includeMetadataChanges: true },
      handleSnapshot,
      onError,
    );
  }

  /** Returns the cursor of the page that ends with `lastDocument`. */
  function startNextPage(lastDocument: QueryDocumentSnapshot): number {
    const lastTime = getSyncedAt(lastDocument);
    unsubscribe();
    unsubscribe = startListener(lastDocument);
    // A recent write can still become visible before `lastDocument`; the next query must cover it.
    if (lastTime > serverTime - CURSOR_OVERLAP_MS) {
      maxCursor = Math.min(maxCursor, lastTime);
    }
    return lastTime;
  }

  function handleSnapshot(snapshot: QuerySnapshot): void {
    const documents: RawDocument[] = [];
    for (const change of snapshot.docChanges()) {
      if (change.type !== 'removed') {
        documents.push(toRawDocument(change.doc));
        latestTime = Math.max(latestTime, getSyncedAt(change.doc));
      }
    }
    if (snapshot.metadata.fromCache) {
      return onValue({ documents, cursor: null, isCurrent: false });
    }
    const isCurrent = snapshot.size < PAGE_SIZE;
    const deliveredTime = isCurrent ? latestTime : startNextPage(snapshot.docs[PAGE_SIZE - 1]);
    onValue({ documents, cursor: Math.min(deliveredTime, maxCursor), isCurrent });
  }

  let unsubscribe = startListener(Timestamp.fromMillis(Math.max(0, cursor - CURSOR_OVERLAP_MS)));
  return () => unsubscribe();
}
