import { listCollections } from './collections';
import { collectionNameSchema, getNameError } from './fieldSchemas';
import { getRole, type RoleSource } from './roles';
import { normalizeName } from './text';

/** Returns the message to show beside `name`, or null. `collectionId` is the one being renamed. */
export function getCollectionNameError(
  journal: RoleSource,
  name: string,
  collectionId?: string,
): string | null {
  const isNameInUse = listCollections(journal).some(
    collection =>
      collection.id !== collectionId &&
      getRole(journal, collection.id) === 'owner' &&
      normalizeName(collection.name) === normalizeName(name),
  );
  return isNameInUse
    ? 'You already have a collection with this name.'
    : getNameError(collectionNameSchema, name);
}
