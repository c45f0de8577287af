import type { RecordDocument, ServerDocument } from '@/domain/cloud/documents';
import type { SyncedKind } from '@/domain/records';

/** In each method `path` names a Firestore collection. Every read precedes the first write. */
export interface RemoteTransaction {
  /** Resolves to null if the document does not exist. Rejects if it fails validation. */
  readDocument<Kind extends SyncedKind>(
    kind: Kind,
    path: string,
    id: string,
  ): Promise<ServerDocument<Kind> | null>;
  writeDocument(path: string, document: Pick<RecordDocument, 'id'>): void;
}

/** A document that has not been validated; see `parseDocument`. */
export interface RawDocument {
  id: string;
  data: Record<string, unknown>;
}

export interface RemoteChanges {
  documents: RawDocument[];
  /** The server time up to which every change has been delivered; null for a cached snapshot. */
  cursor: number | null;
  /** Whether the server has confirmed that no earlier change remains. */
  isCurrent: boolean;
}

/** Both times are the server's, in milliseconds since the Unix epoch. */
export interface ChangesQuery {
  path: string;
  /** The last stored `RemoteChanges.cursor`, or 0 for every document. */
  cursor: number;
  /** A time shortly before this query. */
  serverTime: number;
}

export interface Observer<Value> {
  onValue: (value: Value) => void;
  /** Ends the subscription. */
  onError: (error: unknown) => void;
}

/** The user's documents in Firestore. Each `subscribe` method returns an unsubscribe function. */
export interface RemoteRecords {
  /**
   * Reopens Firestore's streams at once. React Native tells Firestore of no change in connectivity,
   * so it would otherwise wait for a dead stream to time out, or for a backoff of about a minute.
   */
  resetConnection(): Promise<void>;
  /**
   * `body` runs again if a document that it read changes. A call that times out can have committed,
   * but starts no commit afterwards.
   */
  runTransaction<Result>(body: (remote: RemoteTransaction) => Promise<Result>): Promise<Result>;
  subscribeToChanges(query: ChangesQuery, observer: Observer<RemoteChanges>): () => void;
  /** Delivers every collection that the user owns or takes part in, and never a cached list. */
  subscribeToCollections(userId: string, observer: Observer<RawDocument[]>): () => void;
  /** Delivers every participant, and never a cached list. */
  subscribeToParticipants(collectionId: string, observer: Observer<RawDocument[]>): () => void;
}
