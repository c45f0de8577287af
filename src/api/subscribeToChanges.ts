import {
  collection,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  type Firestore,
  type QueryConstraint,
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
  const recentTime = serverTime - CURSOR_OVERLAP_MS;
  let latestTime = serverTime;

  function startListener(start: QueryConstraint, isPaged: boolean): () => void {
    const constraints = [orderBy('syncedAt'), start, ...(isPaged ? [limit(PAGE_SIZE)] : [])];
    return onSnapshot(
      query(collection(firestore, path), ...constraints),
      { includeMetadataChanges: true },
      snapshot => handleSnapshot(snapshot, isPaged && snapshot.size === PAGE_SIZE),
      onError,
    );
  }

  function handleSnapshot(snapshot: QuerySnapshot, isFullPage: boolean): void {
    const documents: RawDocument[] = [];
    for (const change of snapshot.docChanges()) {
      if (change.type !== 'removed') {
        documents.push(toRawDocument(change.doc));
        latestTime = Math.max(latestTime, getSyncedAt(change.doc));
      }
    }
    const { fromCache } = snapshot.metadata;
    if (fromCache || !isFullPage) {
      onValue({ documents, cursor: fromCache ? null : latestTime, isCurrent: !fromCache });
      return;
    }
    const lastDocument = snapshot.docs[PAGE_SIZE - 1];
    const lastTime = getSyncedAt(lastDocument);
    unsubscribe();
    // A page boundary among recent writes could skip one that becomes visible late.
    unsubscribe =
      lastTime <= recentTime
        ? startListener(startAfter(lastDocument), true)
        : startListener(startAfter(Timestamp.fromMillis(recentTime)), false);
    onValue({ documents, cursor: lastTime, isCurrent: false });
  }

  let unsubscribe = startListener(
    startAfter(Timestamp.fromMillis(Math.max(0, cursor - CURSOR_OVERLAP_MS))),
    true,
  );
  return () => unsubscribe();
}
