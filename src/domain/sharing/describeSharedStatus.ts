import type { Collection } from '../records';
import { getRole, type RoleSource } from '../roles';
import { findOwnerParticipant } from './participants';

/** Names the owner of someone else's collection, whose name can equal one of the user's own. */
export function describeSharedStatus(journal: RoleSource, collection: Collection): string {
  if (!collection.isShared) {
    return 'Private';
  }
  const owner = findOwnerParticipant(journal, collection);
  return owner && getRole(journal, collection.id) !== 'owner'
    ? `Shared by ${owner.displayLabel}`
    : 'Shared';
}
