import { toRecord } from '@/domain/cloud/convertDocuments';
import type {
  CollectionDocument,
  DocumentByKind,
  GameDocument,
  PhotoDocument,
  RecordDocument,
} from '@/domain/cloud/documents';
import type { UserRecordKind } from '@/domain/cloud/paths';
import { mergeRecord } from '@/domain/mergeRecord';
import { findPhoto, toLocalPhoto, toSyncedPhoto } from '@/domain/photos';
import type { Game, SyncedKind, SyncedPhoto } from '@/domain/records';
import { isCreatedByUser } from '@/domain/roles';
import { isUnsent } from '@/domain/syncRecords';
import type { JournalTransaction } from '@/storage/JournalTransaction';

import { applyEmbeddedCatalog, enqueueGamesWithEditedCatalog } from './embeddedRecords';

function isDeepEqual(left: unknown, right: unknown): boolean {
  if (typeof left !== 'object' || typeof right !== 'object' || left === null || right === null) {
    return left === right;
  }
  const fields = Object.keys(left);
  return (
    fields.length === Object.keys(right).length &&
    fields.every(field => isDeepEqual(Reflect.get(left, field), Reflect.get(right, field)))
  );
}

function confirmRecord(transaction: JournalTransaction, kind: SyncedKind, id: string): void {
  const entry = transaction.findQueueEntry(kind, id);
  if (entry?.isLocalOnly || entry?.isUnconfirmed) {
    transaction.putRecord('syncQueueEntry', { ...entry, isLocalOnly: false, isUnconfirmed: false });
  }
}

function mergeDeletable<R extends Game | SyncedPhoto>(
  transaction: JournalTransaction,
  kind: 'game' | 'photo',
  server: R,
  local: R,
): R {
  const entry = transaction.findQueueEntry(kind, local.id);
  if (entry && !isDeepEqual(server, local)) {
    // The reply to an upload in flight can be older than `server`, so it must not settle the entry.
    transaction.putRecord('syncQueueEntry', { ...entry, version: entry.version + 1 });
  }
  // Whether a queued restore overrides the server's deletion is for its upload to decide.
  return entry?.restoredAt && server.deletedAt !== null ? local : mergeRecord(kind, server, local);
}

function applyCollection(transaction: JournalTransaction, document: CollectionDocument): void {
  const server = toRecord<'collection'>(document);
  const local = transaction.findRecord('collection', server.id);
  const queuedDeletedAt = transaction.findQueueEntry('collection', server.id) && local?.deletedAt;
  const collection = {
    ...mergeRecord('collection', server, local ?? server),
    deletedAt: server.deletedAt ?? queuedDeletedAt ?? null,
  };
  if (local?.isShared === false && server.isShared) {
    enqueueGamesWithEditedCatalog(transaction, server.id);
  }
  confirmRecord(transaction, 'collection', server.id);
  if (!isDeepEqual(collection, local)) {
    transaction.putRecord('collection', collection);
  }
}

/**
 * A backup made before a game moved puts its id under a second collection. A game that is still
 * queued joins the server's; a synced one follows the undeleted document, and the user's own first.
 */
function shouldChangeCollection(
  transaction: JournalTransaction,
  local: Game,
  server: Game,
): boolean {
  if (transaction.findRecord('collection', server.collectionId)?.deletedAt !== null) {
    return false;
  }
  return local.createdBy === server.createdBy
    ? server.deletedAt === null || isUnsent(transaction.findQueueEntry('game', local.id))
    : server.deletedAt === null && isCreatedByUser(transaction.profile, server);
}

function applyGame(transaction: JournalTransaction, document: GameDocument): void {
  const server = toRecord<'game'>(document);
  const { id, collectionId } = server;
  const local = transaction.findRecord('game', id);
  const isInOtherCollection = local !== undefined && local.collectionId !== collectionId;
  if (isInOtherCollection && !shouldChangeCollection(transaction, local, server)) {
    return;
  }
  const isReplaced = !local || (isInOtherCollection && !transaction.findQueueEntry('game', id));
  const game = isReplaced
    ? server
    : { ...mergeDeletable(transaction, 'game', server, local), collectionId };
  applyEmbeddedCatalog(transaction, document);
  confirmRecord(transaction, 'game', id);
  if (!isDeepEqual(game, local)) {
    transaction.putRecord('game', game);
  }
}

function applyPhoto(transaction: JournalTransaction, document: PhotoDocument): void {
  const server = toRecord<'photo'>(document);
  const local = findPhoto(transaction.journal, server.gameId, server.id);
  if (!local) {
    transaction.putRecord('photo', toLocalPhoto(server, 'uploaded'));
    return;
  }
  const localFields = toSyncedPhoto(local);
  const photo = mergeDeletable(transaction, 'photo', server, localFields);
  const uploadState = local.uploadState === 'none' ? 'uploaded' : local.uploadState;
  confirmRecord(transaction, 'photo', server.id);
  if (uploadState !== local.uploadState || !isDeepEqual(photo, localFields)) {
    transaction.putRecord('photo', toLocalPhoto(photo, uploadState));
  }
}

/** The user's own catalog record replaces a copy that was taken from a game. */
function applyUserRecord(
  transaction: JournalTransaction,
  kind: UserRecordKind,
  document: DocumentByKind[UserRecordKind],
): void {
  const server = toRecord<UserRecordKind>(document);
  const local = transaction.findRecord(kind, server.id);
  const record = !local || 'isEmbedded' in local ? server : mergeRecord(kind, server, local);
  if (!isDeepEqual(record, local)) {
    transaction.putRecord(kind, record);
  }
}

/**
 * Merges a document of `kind` from the server into the journal. The server's record is the base of
 * the merge, so it wins the immutable fields. A photo's game must be stored.
 */
export function applyDocument(
  transaction: JournalTransaction,
  kind: SyncedKind,
  document: RecordDocument,
): void {
  switch (kind) {
    case 'collection':
      return applyCollection(transaction, document as CollectionDocument);
    case 'game':
      return applyGame(transaction, document as GameDocument);
    case 'photo':
      return applyPhoto(transaction, document as PhotoDocument);
    default:
      return applyUserRecord(transaction, kind, document as DocumentByKind[UserRecordKind]);
  }
}
