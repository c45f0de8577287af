import { getInvitationExpiry } from '../cloud/invitations';
import type { Journal } from '../journal';
import type { Collection, Participant } from '../records';
import { getParticipantId } from '../roles';
import { compareStrings } from '../text';

/** Returns the user id, or the invitation id until it is accepted. */
export function getParticipantDocumentId({ id, collectionId }: Participant): string {
  return id.slice(getParticipantId(collectionId, '').length);
}

/** Returns the collection's editors and viewers and then its invitations, each oldest first. */
export function listInvitees(
  journal: Pick<Journal, 'participants'>,
  collectionId: string,
): Participant[] {
  const invitees = [...journal.participants.values()]
    .filter(
      participant => participant.collectionId === collectionId && participant.role !== 'owner',
    )
    .sort((left, right) => compareStrings(left.invitedAt, right.invitedAt));
  return [
    ...invitees.filter(({ status }) => status === 'active'),
    ...invitees.filter(({ status }) => status === 'invited'),
  ];
}

/** Returns undefined for a collection that was never shared, or until its participants download. */
export function findOwnerParticipant(
  { participants }: Pick<Journal, 'participants'>,
  { id, ownerUserId }: Collection,
): Participant | undefined {
  return ownerUserId === null ? undefined : participants.get(getParticipantId(id, ownerUserId));
}

export function isExpiredInvitation({ status, invitedAt }: Participant, time: number): boolean {
  return status === 'invited' && getInvitationExpiry(invitedAt) <= time;
}

/** Returns the user's label in `collectionId`, else in any collection, else an empty string. */
export function suggestDisplayLabel(
  { participants, profile }: Pick<Journal, 'participants' | 'profile'>,
  collectionId?: string,
): string {
  const ownRecords = [...participants.values()].filter(
    ({ userId }) => userId === profile.accountUserId,
  );
  const record = ownRecords.find(own => own.collectionId === collectionId) ?? ownRecords.at(0);
  return record?.displayLabel ?? '';
}
