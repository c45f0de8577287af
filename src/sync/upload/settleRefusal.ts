import { isRefusal } from '@/api/cloudErrors';
import type { CollectionDocument } from '@/domain/cloud/documents';
import { COLLECTIONS_PATH } from '@/domain/cloud/paths';
import { isUnsent } from '@/domain/syncRecords';
import type { JournalTransaction } from '@/storage/JournalTransaction';

import { applyDocument } from '../local/applyDocument';
import { reassignCollection } from '../local/removeCollection';
import { runLocalTransaction, type SyncContext } from '../SyncContext';
import { markFailed, setUploadState } from './failedEntries';
import { findSentEntry, type Upload } from './uploadQueue';
import { revertUpload } from './revertUpload';

const REFUSED_MESSAGE = 'The server didn’t accept this. It is still safe on this phone.';

export async function readCollection(
  { connection }: SyncContext,
  collectionId: string,
): Promise<CollectionDocument | 'missing' | 'denied'> {
  try {
    const document = await connection.records.runTransaction(remote =>
      remote.readDocument('collection', COLLECTIONS_PATH, collectionId),
    );
    return document ?? 'missing';
  } catch (error) {
    if (isRefusal(error, 'notAllowed')) {
      return 'denied';
    }
    throw error;
  }
}

/**
 * A deleted collection takes no photo. One whose game is in this device's Recently Deleted stays
 * here unsent, and uploads with the copy that restoring the game makes.
 */
function dequeueRecoverablePhoto(transaction: JournalTransaction, upload: Upload): void {
  const entry = findSentEntry(transaction, upload);
  const game = entry?.gameId ? transaction.findRecord('game', entry.gameId) : undefined;
  if (entry && game?.deletedOnDeviceId === transaction.profile.deviceId) {
    setUploadState(transaction, entry, 'none');
    transaction.removeRecord('syncQueueEntry', entry);
  }
}

/**
 * Finds out why the server denied `upload`, and acts on the cause. No role explains a refusal in the
 * user's own collection or catalog, so such a record keeps its changes.
 */
export async function settleRefusal(context: SyncContext, upload: Upload): Promise<void> {
  const { entry, parentId } = upload;
  if (entry.kind === 'collection' && isUnsent(entry)) {
    if ((await readCollection(context, parentId)) === 'denied') {
      return reassignCollection(context, parentId);
    }
  } else if (entry.kind === 'game' || entry.kind === 'photo') {
    const collection = await readCollection(context, parentId);
    if (collection === 'missing' || collection === 'denied') {
      // The upload is retried until the list of collections reports the end of access.
      throw new Error(`Collection ${parentId} is ${collection}`);
    }
    if (collection.deletedAt !== null) {
      await runLocalTransaction(context, transaction => {
        applyDocument(transaction, 'collection', collection);
        dequeueRecoverablePhoto(transaction, upload);
      });
    }
    if (collection.deletedAt !== null || collection.ownerUserId !== context.userId) {
      return revertUpload(context, upload, 'accessEnded');
    }
  }
  await runLocalTransaction(context, transaction =>
    markFailed(transaction, upload, REFUSED_MESSAGE),
  );
}
