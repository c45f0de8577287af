import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import type { CallableRequest, CallableResponse } from '@/domain/cloud/callables';
import type { ParticipantDocument } from '@/domain/cloud/documents';
import { getInvitationExpiry, type InvitedRole } from '@/domain/cloud/invitations';
import { getCollectionPath, getCollectionSubpath } from '@/domain/cloud/paths';

import { findAccess } from '../access';
import type { CallerContext } from '../dependencies';
import { addSyncedAt, findDocument, getDocument } from '../documents';
import { RefusalError } from '../RefusalError';
import { getTokenReference, type InvitationTokenDocument } from './invitationTokens';

async function readTokenDocument(
  firestore: Firestore,
  transaction: Transaction,
  token: string,
): Promise<InvitationTokenDocument> {
  const snapshot = await transaction.get(getTokenReference(firestore, token));
  if (!snapshot.exists) {
    throw new RefusalError('invitationMalformed', 'token matches no invitation.');
  }
  return snapshot.data() as InvitationTokenDocument;
}

/** Throws, with the reason, unless the caller can accept the invitation. */
async function readOpenInvitation(
  context: CallerContext,
  transaction: Transaction,
  { collectionId, invitationId, acceptedByUserId }: InvitationTokenDocument,
): Promise<ParticipantDocument> {
  if (await findAccess(context, transaction, collectionId)) {
    throw new RefusalError(
      'alreadyParticipant',
      'The caller already has a role in the collection.',
    );
  }
  if (acceptedByUserId !== null) {
    throw new RefusalError('invitationUsed', 'The invitation has already been accepted.');
  }
  const participantsPath = getCollectionSubpath(collectionId, 'participant');
  const invitation = findDocument<'participant'>(
    await transaction.get(context.firestore.collection(participantsPath).doc(invitationId)),
  );
  if (!invitation) {
    throw new RefusalError('invitationRevoked', 'The invitation has been revoked.');
  }
  if (getInvitationExpiry(invitation.invitedAt) <= Date.now()) {
    throw new RefusalError('invitationExpired', 'The invitation has expired.');
  }
  return invitation;
}

export function getInvitation(
  context: CallerContext,
  { token }: CallableRequest<'getInvitation'>,
): Promise<CallableResponse<'getInvitation'>> {
  const { firestore } = context;
  return firestore.runTransaction(
    async transaction => {
      const tokenDocument = await readTokenDocument(firestore, transaction, token);
      const invitation = await readOpenInvitation(context, transaction, tokenDocument);
      const collection = getDocument<'collection'>(
        await transaction.get(firestore.doc(getCollectionPath(tokenDocument.collectionId))),
      );
      const participants = firestore.collection(getCollectionSubpath(collection.id, 'participant'));
      const owner = getDocument<'participant'>(
        await transaction.get(participants.doc(collection.ownerUserId as string)),
      );
      return {
        collectionName: collection.name,
        ownerLabel: owner.displayLabel,
        role: invitation.role as InvitedRole,
        expiresAt: new Date(getInvitationExpiry(invitation.invitedAt)).toISOString(),
      };
    },
    { readOnly: true },
  );
}

export function acceptInvitation(
  context: CallerContext,
  { token, displayLabel }: CallableRequest<'acceptInvitation'>,
): Promise<CallableResponse<'acceptInvitation'>> {
  const { firestore, userId } = context;
  return firestore.runTransaction(async transaction => {
    const tokenDocument = await readTokenDocument(firestore, transaction, token);
    const { collectionId, invitationId, acceptedByUserId } = tokenDocument;
    // The reply to an earlier call may have been lost.
    if (acceptedByUserId === userId && (await findAccess(context, transaction, collectionId))) {
      return { collectionId };
    }
    const invitation = await readOpenInvitation(context, transaction, tokenDocument);
    const participant: ParticipantDocument = {
      ...invitation,
      userId,
      displayLabel,
      status: 'active',
    };
    const participants = firestore.collection(getCollectionSubpath(collectionId, 'participant'));
    transaction
      .update(getTokenReference(firestore, token), { acceptedByUserId: userId })
      .delete(participants.doc(invitationId))
      .set(participants.doc(userId), addSyncedAt(participant))
      .update(
        firestore.doc(getCollectionPath(collectionId)),
        addSyncedAt({ participantUserIds: FieldValue.arrayUnion(userId) }),
      );
    return { collectionId };
  });
}
