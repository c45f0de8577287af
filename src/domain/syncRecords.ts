import type { SyncedKind } from './records';

/** A local change that the server has not confirmed. A record has at most one entry. */
export interface SyncQueueEntry {
  /** See `getSyncQueueEntryId`. */
  id: string;
  kind: SyncedKind;
  recordId: string;
  /** The game of a photo; null for other kinds. */
  gameId: string | null;
  /** Incremented by each local or downloaded change. An upload settles only the version that it sent. */
  version: number;
  /** True from the creation of the record until its first upload starts. */
  isLocalOnly: boolean;
  /** True from the start of the record's first upload until the server is seen to have it. */
  isUnconfirmed?: boolean;
  /** When the user explicitly restored the record, in milliseconds since the Unix epoch. */
  restoredAt: number | null;
  /** Whether the server must purge the record once its deletion has uploaded. */
  isPurgeRequested: boolean;
  /** Why the upload failed, in the user's words; null while the entry is pending. */
  errorMessage: string | null;
}

/** The server time up to which one Firestore query has been downloaded. */
export interface SyncCursor {
  /** The path of the Firestore collection. */
  id: string;
  /** Milliseconds since the Unix epoch. */
  syncedAt: number;
}

/** A message about something that sync did, kept until the user dismisses it. */
export interface SyncNotice {
  id: string;
  message: string;
}

export function getSyncQueueEntryId(kind: SyncedKind, recordId: string): string {
  return `${kind}:${recordId}`;
}

/** Returns whether the server may lack the record, as opposed to only its latest edit. */
export function isUnsent(entry: SyncQueueEntry | undefined): boolean {
  return (
    entry !== undefined && (entry.isLocalOnly || entry.isUnconfirmed || entry.restoredAt !== null)
  );
}
