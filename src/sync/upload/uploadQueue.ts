import { toDocument } from '@/domain/cloud/convertDocuments';
import type { RecordDocument } from '@/domain/cloud/documents';
import { COLLECTIONS_PATH, getCollectionSubpath, getUserSubpath } from '@/domain/cloud/paths';
import { getRecord, type Journal } from '@/domain/journal';
import { findPhoto, hasOwnDeletion, toSyncedPhoto } from '@/domain/photos';
import type { Deletion, Game, Photo, SyncedKind } from '@/domain/records';
import { getSyncQueueEntryId, isUnsent, type SyncQueueEntry } from '@/domain/syncRecords';
import type { JournalTransaction } from '@/storage/JournalTransaction';
import { getRecordsById, type StoredRecordByKind } from '@/storage/storedRecords';

/** A queue entry with its record. */
export interface QueuedRecord {
  entry: SyncQueueEntry;
  record: StoredRecordByKind[SyncedKind];
  /** The collection that the record is or belongs to; for any other record, the user. */
  parentId: string;
}

/** One version of a record, as it is sent. */
export interface Upload extends QueuedRecord {
  /** The path of the Firestore collection. */
  path: string;
  document: RecordDocument;
}

/** What is sent next for a queue entry. */
export type UploadStep = 'record' | 'image';

export function hasUnsentImage(photo: Photo): boolean {
  return (
    (photo.uploadState === 'pending' || photo.uploadState === 'failed') && !hasOwnDeletion(photo)
  );
}

export function isDeletedElsewhere(record: Deletion, deviceId: string): boolean {
  return record.deletedAt !== null && record.deletedOnDeviceId !== deviceId;
}

/** Returns undefined if an interrupted write left `entry` without its record. */
export function findQueuedRecord(
  journal: Journal,
  entry: SyncQueueEntry,
): QueuedRecord | undefined {
  const { kind, recordId } = entry;
  const gameId = entry.gameId ?? recordId;
  const record =
    kind === 'photo'
      ? findPhoto(journal, gameId, recordId)
      : getRecordsById(journal, kind).get(recordId);
  if (kind === 'game' || kind === 'photo') {
    return record && { entry, record, parentId: getRecord(journal.games, gameId).collectionId };
  }
  const parentId = kind === 'collection' ? recordId : String(journal.profile.accountUserId);
  return record && { entry, record, parentId };
}

/**
 * An image goes before its record, so that nobody is told of a photo they cannot open. The record
 * goes first if the server may refuse it, or may still be removing an earlier copy of the image.
 */
function getPhotoStep(
  journal: Journal,
  entry: SyncQueueEntry,
  photo: Photo,
  game: Game,
): UploadStep | null {
  const gameEntry = journal.syncQueue.get(getSyncQueueEntryId('game', game.id));
  if (isUnsent(gameEntry) || gameEntry?.isPurgeRequested) {
    return null;
  }
  const hasDeletedParent =
    isDeletedElsewhere(game, journal.profile.deviceId) ||
    getRecord(journal.collections, game.collectionId).deletedAt !== null;
  const isRecordFirst = entry.restoredAt !== null || (isUnsent(entry) && hasDeletedParent);
  return hasUnsentImage(photo) && !isRecordFirst ? 'image' : 'record';
}

/** Returns null while the record waits for the server to have its collection or game. */
function getUploadStep(
  journal: Journal,
  { entry, record, parentId }: QueuedRecord,
): UploadStep | null {
  if (entry.kind !== 'game' && entry.kind !== 'photo') {
    return 'record';
  }
  if (isUnsent(journal.syncQueue.get(getSyncQueueEntryId('collection', parentId)))) {
    return null;
  }
  return 'localUri' in record
    ? getPhotoStep(journal, entry, record, getRecord(journal.games, record.gameId))
    : 'record';
}

/** Returns the record of the entry `entryId`, if its next step is `step` and can start now. */
export function findReadyRecord(
  journal: Journal,
  entryId: string,
  step: UploadStep,
): QueuedRecord | undefined {
  const entry = journal.syncQueue.get(entryId);
  const queued = entry?.errorMessage === null ? findQueuedRecord(journal, entry) : undefined;
  return queued && getUploadStep(journal, queued) === step ? queued : undefined;
}

function getPath(kind: SyncedKind, parentId: string): string {
  if (kind === 'collection') {
    return COLLECTIONS_PATH;
  }
  return kind === 'game' || kind === 'photo'
    ? getCollectionSubpath(parentId, kind)
    : getUserSubpath(parentId, kind);
}

export function createUpload(journal: Journal, queued: QueuedRecord): Upload {
  const { entry, record, parentId } = queued;
  const syncedRecord = 'localUri' in record ? toSyncedPhoto(record) : record;
  return {
    ...queued,
    path: getPath(entry.kind, parentId),
    document: toDocument(entry.kind, syncedRecord, journal),
  };
}

/** Returns the uploads of the entries that are still ready, and records that they left the device. */
export function beginUploads(
  transaction: JournalTransaction,
  entryIds: string[],
  step: UploadStep,
): Upload[] {
  const { journal } = transaction;
  const readyRecords = entryIds.flatMap(entryId => findReadyRecord(journal, entryId, step) ?? []);
  for (const { entry } of readyRecords) {
    if (entry.isLocalOnly) {
      transaction.putRecord('syncQueueEntry', {
        ...entry,
        isLocalOnly: false,
        isUnconfirmed: true,
      });
    }
  }
  return readyRecords.map(queued => createUpload(journal, queued));
}

/** Returns the entry of `upload`, unless the record was changed or removed after it was sent. */
export function findSentEntry(
  transaction: JournalTransaction,
  upload: Upload,
): SyncQueueEntry | undefined {
  const entry = transaction.findRecord('syncQueueEntry', upload.entry.id);
  return entry?.version === upload.entry.version ? entry : undefined;
}
