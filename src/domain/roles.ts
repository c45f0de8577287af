import type { Journal } from './journal';
import type { Game, Profile, Role, SyncedPhoto } from './records';

export type RoleSource = Pick<Journal, 'collections' | 'participants' | 'profile'>;

/** `documentId` is the participant's user id, or the invitation id until it is accepted. */
export function getParticipantId(collectionId: string, documentId: string): string {
  return `${collectionId}:${documentId}`;
}

export function isCreatedByUser(profile: Profile, record: { createdBy: string | null }): boolean {
  return record.createdBy === null || record.createdBy === profile.accountUserId;
}

/** Returns the user's role. It is `viewer` until their participant record has been downloaded. */
export function getRole(journal: RoleSource, collectionId: string): Role {
  const { accountUserId } = journal.profile;
  const ownerUserId = journal.collections.get(collectionId)?.ownerUserId;
  if (accountUserId === null || ownerUserId === null || ownerUserId === accountUserId) {
    return 'owner';
  }
  const participant = journal.participants.get(getParticipantId(collectionId, accountUserId));
  return participant?.status === 'active' ? participant.role : 'viewer';
}

/** Returns whether the user may add and edit games and photos in the collection. */
export function canEditGames(journal: RoleSource, collectionId: string): boolean {
  return (
    journal.collections.get(collectionId)?.deletedAt === null &&
    getRole(journal, collectionId) !== 'viewer'
  );
}

/** The owner may delete any game or photo of the collection; an editor, only their own. */
export function canDeleteRecord(
  journal: RoleSource,
  collectionId: string,
  record: Game | SyncedPhoto,
): boolean {
  const role = getRole(journal, collectionId);
  return role === 'owner' || (role === 'editor' && isCreatedByUser(journal.profile, record));
}
