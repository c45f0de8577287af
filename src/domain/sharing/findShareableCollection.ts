import { findDefaultCollection } from '../collections';
import type { Collection } from '../records';
import { getRole, type RoleSource } from '../roles';

/**
 * Returns the current version of `original`, if the user owns it and it is not deleted. The first
 * sync can fold a default collection into the account's, which is then returned instead.
 */
export function findShareableCollection(
  journal: RoleSource,
  original: Collection,
): Collection | undefined {
  const collection = journal.collections.get(original.id);
  if (!collection) {
    return original.isDefault ? findDefaultCollection(journal) : undefined;
  }
  const isShareable = collection.deletedAt === null && getRole(journal, collection.id) === 'owner';
  return isShareable ? collection : undefined;
}
