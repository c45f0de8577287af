import { useState } from 'react';

import { findDefaultCollection } from '@/domain/collections';
import type { Collection } from '@/domain/records';
import { getRole } from '@/domain/roles';
import { useJournal } from '@/hooks/useJournal';

/**
 * Returns the collection if the user owns it and it is not deleted. A sign-in can fold the default
 * collection into the account's, which then stands in for it.
 */
export function useOwnCollection(collectionId: string): Collection | undefined {
  const journal = useJournal('collections', 'participants', 'profile');
  const collection = journal.collections.get(collectionId);
  const [wasDefault] = useState(collection?.isDefault);

  if (!collection) {
    return wasDefault ? findDefaultCollection(journal) : undefined;
  }
  const isOwned = collection.deletedAt === null && getRole(journal, collectionId) === 'owner';
  return isOwned ? collection : undefined;
}
