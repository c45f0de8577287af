import type { Game, SyncedPhoto } from './records';
import { getParticipantId, isCreatedByUser, type RoleSource } from './roles';

/** Returns text such as "Added by Sam", or null for the user's own record in a private collection. */
export function formatAttribution(
  journal: RoleSource,
  collectionId: string,
  record: Game | SyncedPhoto,
): string | null {
  if (record.createdBy === null || isCreatedByUser(journal.profile, record)) {
    return journal.collections.get(collectionId)?.isShared ? 'Added by you' : null;
  }
  const participant = journal.participants.get(getParticipantId(collectionId, record.createdBy));
  return `Added by ${participant?.displayLabel ?? 'someone else'}`;
}
