import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type {
  CallableRequest,
  CallableResponse,
  RecordPurge,
  RecordResult,
} from '@/domain/cloud/callables';
import {
  DOCUMENT_FORMAT_VERSION,
  isTombstone,
  type GameDocument,
  type PhotoDocument,
  type Tombstone,
} from '@/domain/cloud/documents';
import { getMediaId } from '@/domain/cloud/media';
import { getCollectionSubpath, type CollectionRecordKind } from '@/domain/cloud/paths';
import type { IsoDateTime } from '@/domain/records';

import { canChangeDeletion, requireAccess, WRITER_ROLES } from '../access';
import type { CallerContext } from '../dependencies';
import { addSyncedAt, findDocument, getDocument } from '../documents';

interface PurgeResult extends RecordResult {
  /** The photos that are tombstones now, whose images must be removed. */
  photoIds: string[];
}

function createTombstone(
  document: GameDocument | PhotoDocument,
  deletedAt: IsoDateTime,
): Tombstone {
  return {
    formatVersion: DOCUMENT_FORMAT_VERSION,
    id: document.id,
    isPurged: true,
    gameId: 'gameId' in document ? document.gameId : null,
    isDeletedWithGame: document.deletedAt === null,
    createdBy: document.createdBy,
    deletedAt,
    fieldUpdatedAt: document.fieldUpdatedAt,
  };
}

/** Returns the ids of all the game's photos, so that a repeated call finishes removing images. */
async function purgeGamePhotos(
  firestore: Firestore,
  transaction: Transaction,
  collectionId: string,
  game: Tombstone,
): Promise<string[]> {
  const photos = await transaction.get(
    firestore
      .collection(getCollectionSubpath(collectionId, 'photo'))
      .where('gameId', '==', game.id),
  );
  for (const snapshot of photos.docs) {
    const photo = getDocument<'photo'>(snapshot);
    if (!isTombstone(photo)) {
      transaction.set(snapshot.ref, addSyncedAt(createTombstone(photo, game.deletedAt)));
    }
  }
  return photos.docs.map(snapshot => snapshot.id);
}

function writeTombstones(
  context: CallerContext,
  collectionId: string,
  { kind, id, expectedDeletedAt }: RecordPurge,
): Promise<PurgeResult> {
  const { firestore } = context;
  const reference = firestore.collection(getCollectionSubpath(collectionId, kind)).doc(id);
  return firestore.runTransaction<PurgeResult>(async transaction => {
    const access = await requireAccess(context, transaction, collectionId, WRITER_ROLES);
    const document = findDocument<CollectionRecordKind>(await transaction.get(reference));
    const isRefused = document !== null && !canChangeDeletion(access, document);
    if (isRefused || document?.deletedAt !== expectedDeletedAt) {
      return { isRefused, document, photoIds: [] };
    }
    const tombstone = isTombstone(document)
      ? document
      : createTombstone(document, expectedDeletedAt);
    const photoIds =
      kind === 'game'
        ? await purgeGamePhotos(firestore, transaction, collectionId, tombstone)
        : [id];
    // A rewrite would reach the caller as a change, which makes it request the purge again.
    if (tombstone !== document) {
      transaction.set(reference, addSyncedAt(tombstone));
    }
    return { isRefused, document: tombstone, photoIds };
  });
}

/** Reduces deleted games and photos to tombstones, then removes their images. */
export async function purgeRecords(
  context: CallerContext,
  { collectionId, records }: CallableRequest<'purgeRecords'>,
): Promise<CallableResponse<'purgeRecords'>> {
  const results: RecordResult[] = [];
  for (const record of records) {
    const { photoIds, ...result } = await writeTombstones(context, collectionId, record);
    const mediaIds = photoIds.flatMap(id => [getMediaId(id, 'full'), getMediaId(id, 'thumbnail')]);
    await Promise.all(
      mediaIds.map(mediaId => context.blobStore.removeBlob({ collectionId, mediaId })),
    );
    results.push(result);
  }
  return { results };
}
