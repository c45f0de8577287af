import { createTimestamps } from './fieldGroups';
import { createRandomId } from './ids';
import type { Collection } from './records';
import { getRole, type RoleSource } from './roles';
import { compareStrings, normalizeWhitespace } from './text';

export const DEFAULT_COLLECTION_NAME = 'My games';

export function createCollectionRecord(
  { name, ownerUserId, isDefault }: Pick<Collection, 'name' | 'ownerUserId' | 'isDefault'>,
  time: number,
): Collection {
  return {
    id: createRandomId(),
    name: normalizeWhitespace(name),
    ownerUserId,
    isShared: false,
    isDefault,
    createdAt: new Date(time).toISOString(),
    deletedAt: null,
    ...createTimestamps('collection', time),
  };
}

/** Returns the undeleted collections: the user's own and then other people's, each oldest first. */
export function listCollections(journal: RoleSource): Collection[] {
  const isOwned = ({ id }: Collection): boolean => getRole(journal, id) === 'owner';
  return [...journal.collections.values()]
    .filter(collection => collection.deletedAt === null)
    .sort(
      (left, right) =>
        Number(isOwned(right)) - Number(isOwned(left)) ||
        compareStrings(left.createdAt, right.createdAt) ||
        compareStrings(left.id, right.id),
    );
}

/** Returns the user's own default collection, which exists from their first save. */
export function findDefaultCollection(journal: RoleSource): Collection | undefined {
  return listCollections(journal).find(
    collection => collection.isDefault && getRole(journal, collection.id) === 'owner',
  );
}
