import type { DocumentReference } from 'firebase-admin/firestore';

import type {
  CallableRequest,
  CallableResponse,
  RecordResult,
  RecordUpdate,
} from '@/domain/cloud/callables';
import { isTombstone, type ServerDocument } from '@/domain/cloud/documents';
import { getCollectionSubpath, type CollectionRecordKind } from '@/domain/cloud/paths';
import { resolveUpload } from '@/domain/cloud/resolveUpload';

import { canChangeDeletion, requireAccess, WRITER_ROLES, type Access } from '../access';
import type { CallerContext } from '../dependencies';
import { addSyncedAt, findDocument } from '../documents';

type StoredDocument = ServerDocument<CollectionRecordKind>;

interface DocumentChange {
  current: StoredDocument | null;
  next: StoredDocument;
  /** The game that the document is or belongs to, as it is after the change. */
  game: StoredDocument | null;
}

function serializeDeletion(document: StoredDocument): string {
  const deviceId = isTombstone(document) ? null : document.deletedOnDeviceId;
  return JSON.stringify([document.deletedAt, deviceId, document.fieldUpdatedAt.deletion]);
}

function isChangeAllowed(access: Access, { current, next, game }: DocumentChange): boolean {
  const isActiveInDeletedCollection =
    access.collection.deletedAt !== null && next.deletedAt === null;
  if (isActiveInDeletedCollection || game === null || isTombstone(game)) {
    return false;
  }
  if (canChangeDeletion(access, next)) {
    return true;
  }
  // What remains is an editor's change to someone else's record.
  if (current === null) {
    return false;
  }
  return isTombstone(current)
    ? current.isDeletedWithGame && current.gameId === game.id && canChangeDeletion(access, game)
    : serializeDeletion(next) === serializeDeletion(current);
}

function getGameId(update: RecordUpdate): string {
  return update.kind === 'photo' ? update.document.gameId : update.document.id;
}

/** A photo that one user uploads in another's name is a restore, which must notify nobody. */
function clearForeignBatchId(update: RecordUpdate, userId: string): RecordUpdate['document'] {
  return update.kind === 'photo' && update.document.createdBy !== userId
    ? { ...update.document, uploadBatchId: null }
    : update.document;
}

/** Merges changes to games and photos, which the rules let only their creator write directly. */
export async function updateRecords(
  context: CallerContext,
  { collectionId, records }: CallableRequest<'updateRecords'>,
): Promise<CallableResponse<'updateRecords'>> {
  const { firestore, userId } = context;

  function getReference(kind: CollectionRecordKind, id: string): DocumentReference {
    return firestore.collection(getCollectionSubpath(collectionId, kind)).doc(id);
  }

  return firestore.runTransaction(async transaction => {
    const access = await requireAccess(context, transaction, collectionId, WRITER_ROLES);
    const snapshots = await transaction.getAll(
      ...records.map(update => getReference(update.kind, update.document.id)),
      ...records.map(update => getReference('game', getGameId(update))),
    );
    const documentsByPath = new Map(
      snapshots.map(snapshot => [snapshot.ref.path, findDocument<CollectionRecordKind>(snapshot)]),
    );

    function applyUpdate(update: RecordUpdate): RecordResult {
      const reference = getReference(update.kind, update.document.id);
      const current = documentsByPath.get(reference.path) ?? null;
      const incoming = clearForeignBatchId(update, userId);
      const next = resolveUpload(update.kind, current, incoming, update.restoredAt);
      if (next === current) {
        return { isRefused: false, document: current };
      }
      const gamePath = getReference('game', getGameId(update)).path;
      const game = update.kind === 'game' ? next : (documentsByPath.get(gamePath) ?? null);
      if (!isChangeAllowed(access, { current, next, game })) {
        return { isRefused: true, document: current };
      }
      transaction.set(reference, addSyncedAt(next));
      documentsByPath.set(reference.path, next);
      return { isRefused: false, document: next };
    }

    return { results: records.map(applyUpdate) };
  });
}
