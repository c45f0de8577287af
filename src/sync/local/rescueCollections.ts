import {
  createCollectionRecord,
  findDefaultCollection,
  listCollections,
} from '@/domain/collections';
import { deriveId } from '@/domain/ids';
import type { Collection } from '@/domain/records';
import { ensureDefaultCollection } from '@/storage/ensureDefaultCollection';
import type { JournalTransaction } from '@/storage/JournalTransaction';

const RESCUE_COLLECTION_NAME = 'Kept games';

/** Returns the default collection or, if that is shared, a private one for rescued games. */
export function ensurePrivateCollection(transaction: JournalTransaction): Collection {
  const defaultCollection = ensureDefaultCollection(transaction);
  const { ownerUserId } = defaultCollection;
  const existingCollection = [
    defaultCollection,
    ...listCollections(transaction.journal).filter(({ name }) => name === RESCUE_COLLECTION_NAME),
  ].find(collection => collection.ownerUserId === ownerUserId && !collection.isShared);
  if (existingCollection) {
    return existingCollection;
  }
  const fields = { name: RESCUE_COLLECTION_NAME, ownerUserId, isDefault: false };
  const collection = createCollectionRecord(fields, transaction.time);
  transaction.insertRecord('collection', collection);
  return collection;
}

/** Returns the user's collection that stands in for `source`. Its id is the same on every device. */
export function ensureReplacementCollection(
  transaction: JournalTransaction,
  source: Collection,
): Collection {
  const { journal, profile, time } = transaction;
  const id = deriveId('replacement', String(profile.accountUserId), source.id);
  const existingCollection = transaction.findRecord('collection', id);
  if (existingCollection) {
    return existingCollection.deletedAt === null
      ? existingCollection
      : ensureReplacementCollection(transaction, { ...source, id });
  }
  const isDefault = findDefaultCollection(journal)?.id === source.id;
  const fields = { name: source.name, ownerUserId: profile.accountUserId, isDefault };
  const collection = { ...createCollectionRecord(fields, time), id };
  transaction.saveRecord('collection', collection, { restoredAt: time });
  return collection;
}
