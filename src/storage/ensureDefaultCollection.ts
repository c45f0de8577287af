import {
  createCollectionRecord,
  DEFAULT_COLLECTION_NAME,
  findDefaultCollection,
} from '@/domain/collections';
import type { Collection } from '@/domain/records';

import type { JournalTransaction } from './JournalTransaction';

/** Returns the default collection, creating it if there is none. Call it once per transaction. */
export function ensureDefaultCollection(transaction: JournalTransaction): Collection {
  const existingCollection = findDefaultCollection(transaction.journal);
  if (existingCollection) {
    return existingCollection;
  }
  const collection = createCollectionRecord(
    {
      name: DEFAULT_COLLECTION_NAME,
      ownerUserId: transaction.profile.accountUserId,
      isDefault: true,
    },
    transaction.time,
  );
  transaction.insertRecord('collection', collection);
  return collection;
}
