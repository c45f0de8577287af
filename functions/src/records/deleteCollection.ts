import type { Firestore } from 'firebase-admin/firestore';

import { MAX_RECORDS_PER_REQUEST, type CallableRequest } from '@/domain/cloud/callables';
import type { GameDocument } from '@/domain/cloud/documents';
import { getCollectionPath, getCollectionSubpath } from '@/domain/cloud/paths';
import { editRecord } from '@/domain/editRecord';

import { requireAccess } from '../access';
import type { CallerContext } from '../dependencies';
import { addSyncedAt } from '../documents';

/**
 * Marks the caller's collection deleted and removes its participants, which also revokes its
 * invitations. The document stays, so that nobody can create that id again and read what is left.
 */
export async function writeCollectionTombstone(
  context: CallerContext,
  collectionId: string,
): Promise<void> {
  const { firestore } = context;
  await firestore.runTransaction(async transaction => {
    const { collection } = await requireAccess(context, transaction, collectionId, ['owner']);
    if (collection.deletedAt !== null) {
      return;
    }
    const participants = await transaction.get(
      firestore.collection(getCollectionSubpath(collectionId, 'participant')),
    );
    participants.forEach(participant => transaction.delete(participant.ref));
    transaction.update(
      firestore.doc(getCollectionPath(collectionId)),
      addSyncedAt({ deletedAt: new Date().toISOString(), isShared: false, participantUserIds: [] }),
    );
  });
}

/** Deletes one page of the collection's undeleted games, and returns how many it deleted. */
function deleteNextGames(
  firestore: Firestore,
  { collectionId, deviceId }: CallableRequest<'deleteCollection'>,
): Promise<number> {
  const query = firestore
    .collection(getCollectionSubpath(collectionId, 'game'))
    .where('deletedAt', '==', null)
    .limit(MAX_RECORDS_PER_REQUEST);
  return firestore.runTransaction(async transaction => {
    const games = await transaction.get(query);
    const time = Date.now();
    const deletion = { deletedAt: new Date(time).toISOString(), deletedOnDeviceId: deviceId };
    for (const snapshot of games.docs) {
      const game = editRecord('game', snapshot.data() as GameDocument, deletion, time);
      transaction.set(snapshot.ref, addSyncedAt(game));
    }
    return games.size;
  });
}

/** Also succeeds for a collection that is already deleted or was never uploaded. */
export async function deleteCollection(
  context: CallerContext,
  request: CallableRequest<'deleteCollection'>,
): Promise<null> {
  const { exists } = await context.firestore.doc(getCollectionPath(request.collectionId)).get();
  if (!exists) {
    return null;
  }
  await writeCollectionTombstone(context, request.collectionId);
  let deletedGameCount: number;
  do {
    deletedGameCount = await deleteNextGames(context.firestore, request);
  } while (deletedGameCount === MAX_RECORDS_PER_REQUEST);
  return null;
}
