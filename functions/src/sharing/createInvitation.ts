import type { CallableRequest, CallableResponse } from '@/domain/cloud/callables';
import { DOCUMENT_FORMAT_VERSION, type ParticipantDocument } from '@/domain/cloud/documents';
import { getInvitationExpiry, MAX_PARTICIPANT_COUNT } from '@/domain/cloud/invitations';
import { getCollectionPath, getCollectionSubpath } from '@/domain/cloud/paths';
import { createRandomId } from '@/domain/ids';

import { requireAccess } from '../access';
import type { CallerContext } from '../dependencies';
import { addSyncedAt, getDocument } from '../documents';
import { RefusalError } from '../RefusalError';
import {
  createInvitationToken,
  getTokenReference,
  type InvitationTokenDocument,
} from './invitationTokens';

function checkParticipantLimit(participants: ParticipantDocument[]): void {
  const countedParticipants = participants.filter(
    ({ status, invitedAt }) =>
      status === 'active' || (status === 'invited' && getInvitationExpiry(invitedAt) > Date.now()),
  );
  if (countedParticipants.length >= MAX_PARTICIPANT_COUNT) {
    throw new RefusalError(
      'participantLimit',
      `A collection can have at most ${MAX_PARTICIPANT_COUNT} participants and open invitations.`,
    );
  }
}

export async function createInvitation(
  context: CallerContext,
  { collectionId, role, displayLabel }: CallableRequest<'createInvitation'>,
): Promise<CallableResponse<'createInvitation'>> {
  const { firestore, userId } = context;
  const participants = firestore.collection(getCollectionSubpath(collectionId, 'participant'));
  const invitationId = createRandomId();
  const token = createInvitationToken();
  const tokenDocument: InvitationTokenDocument = {
    collectionId,
    invitationId,
    acceptedByUserId: null,
  };
  const invitation: ParticipantDocument = {
    formatVersion: DOCUMENT_FORMAT_VERSION,
    userId: null,
    displayLabel: '',
    role,
    status: 'invited',
    invitedAt: new Date().toISOString(),
  };

  await firestore.runTransaction(async transaction => {
    const { collection } = await requireAccess(context, transaction, collectionId, ['owner']);
    if (collection.deletedAt !== null) {
      throw new RefusalError('notAllowed', `Collection ${collectionId} is deleted.`);
    }
    checkParticipantLimit(
      (await transaction.get(participants)).docs.map(getDocument<'participant'>),
    );
    const owner: ParticipantDocument = {
      formatVersion: DOCUMENT_FORMAT_VERSION,
      userId,
      displayLabel,
      role: 'owner',
      status: 'active',
      invitedAt: collection.createdAt,
    };
    transaction
      .set(participants.doc(userId), addSyncedAt(owner))
      .create(participants.doc(invitationId), addSyncedAt(invitation))
      .create(getTokenReference(firestore, token), tokenDocument)
      .update(firestore.doc(getCollectionPath(collectionId)), addSyncedAt({ isShared: true }));
  });

  const expiresAt = new Date(getInvitationExpiry(invitation.invitedAt)).toISOString();
  return { invitationId, token, expiresAt };
}
