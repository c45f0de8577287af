import {
  createCollectionRecord,
  DEFAULT_COLLECTION_NAME,
  findDefaultCollection,
} from '@/domain/collections';
import { UserFacingError } from '@/domain/errors';
import type { Collection } from '@/domain/records';
import { getRole, type RoleSource } from '@/domain/roles';
import { normalizeName, normalizeWhitespace } from '@/domain/text';

import type { JournalTransaction } from './JournalTransaction';

/** Throws unless the collection is undeleted and the user owns it. */
export function getOwnedCollection(journal: RoleSource, collectionId: string): Collection {
  const collection = journal.collections.get(collectionId);
  if (collection?.deletedAt !== null) {
    throw new UserFacingError('This collection has been deleted.');
  }
  if (getRole(journal, collectionId) !== 'owner') {
    throw new UserFacingError('Only the collection’s owner can change it.');
  }
  return collection;
}

export function createCollection(transaction: JournalTransaction, name: string): Collection {
  const { journal, profile, time } = transaction;
  // Otherwise the next save would create a second collection with the default name.
  const isDefault =
    normalizeName(name) === normalizeName(DEFAULT_COLLECTION_NAME) &&
    findDefaultCollection(journal) === undefined;
  const collection = createCollectionRecord(
    { name, ownerUserId: profile.accountUserId, isDefault },
    time,
  );
  transaction.insertRecord('collection', collection);
  return collection;
}

export function renameCollection(
  transaction: JournalTransaction,
  collectionId: string,
  name: string,
): void {
  const collection = getOwnedCollection(transaction.journal, collectionId);
  transaction.updateRecord('collection', collection, { name: normalizeWhitespace(name) });
}
