import { FieldValue } from 'firebase-admin/firestore';

import type { CallableRequest } from '@/domain/cloud/callables';
import type { ParticipantDocument } from '@/domain/cloud/documents';
import { getCollectionPath, getCollectionSubpath } from '@/domain/cloud/paths';

import { findAccess, requireAccess } from '../access';
import type { CallerContext } from '../dependencies';
import { addSyncedAt, findDocument, getDocument } from '../documents';
import { RefusalError } from '../RefusalError';

/** Returns whether `participant` is an invited or active editor or viewer. */
function isCurrentInvitee(participant: ParticipantDocument): boolean {
  return participant.role !== 'owner' && participant.status !== 'removed';
}

export async function setParticipantRole(
  context: CallerContext,
  { collectionId, documentId, role }: CallableRequest<'setParticipantRole'>,
): Promise<null> {
  const { firestore } = context;
  const participants = firestore.collection(getCollectionSubpath(collectionId, 'participant'));
  await firestore.runTransaction(async transaction => {
    await requireAccess(context, transaction, collectionId, ['owner']);
    const snapshot = await transaction.get(participants.doc(documentId));
    const participant = findDocument<'participant'>(snapshot);
    if (!participant || !isCurrentInvitee(participant)) {
      throw new RefusalError(
        'participantNotFound',
        `Collection ${collectionId} has no editor, viewer or invitation with id ${documentId}.`,
      );
    }
    transaction.update(snapshot.ref, addSyncedAt({ role }));
  });
  return null;
}

/**
 * An invitation's document is deleted. A person's stays with status `removed`, so that their games
 * and photos keep their label. Repeating the call changes nothing.
 */
export async function removeParticipant(
  context: CallerContext,
  { collectionId, documentId }: CallableRequest<'removeParticipant'>,
): Promise<null> {
  const { firestore, userId } = context;
  const participants = firestore.collection(getCollectionSubpath(collectionId, 'participant'));
  await firestore.runTransaction(async transaction => {
    if (documentId !== userId) {
      await requireAccess(context, transaction, collectionId, ['owner']);
    } else if ((await findAccess(context, transaction, collectionId))?.role === 'owner') {
      throw new RefusalError('notAllowed', `The owner cannot leave collection ${collectionId}.`);
    }
    const invitees = (await transaction.get(participants)).docs.filter(snapshot =>
      isCurrentInvitee(getDocument<'participant'>(snapshot)),
    );
    const target = invitees.find(snapshot => snapshot.id === documentId);
    if (!target) {
      return;
    }
    if (getDocument<'participant'>(target).status === 'invited') {
      transaction.delete(target.ref);
    } else {
      transaction.update(target.ref, addSyncedAt({ status: 'removed' }));
    }
    transaction.update(
      firestore.doc(getCollectionPath(collectionId)),
      addSyncedAt({
        participantUserIds: FieldValue.arrayRemove(documentId),
        isShared: invitees.length > 1,
      }),
    );
  });
  return null;
}
