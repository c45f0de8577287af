import {
  createCollectionRecord,
  findDefaultCollection,
  listCollections,
} from '@/domain/collections';
import { deriveId } from '@/domain/ids';
import type { Collection } from '@/domain/records';
import { ensureDefaultCollection } from '@/storage/ensureDefaultCollection';
import type { JournalTransaction } from '@/storage/JournalTransaction';

const FALLBACK_COLLECTION_NAME = 'Kept games';

export type RelocationCause = 'accessEnded' | 'gameDeleted' | 'restoreRefused';

function formatNotice(cause: RelocationCause, source: Collection, target: Collection): string {
  switch (cause) {
    case 'accessEnded':
      return `You can no longer add to “${source.name}”. The games and photos you hadn’t synced are now in “${target.name}”.`;
    case 'gameDeleted':
      return `A game was deleted on another device before your photos synced. A copy with those photos is in “${target.name}”.`;
    case 'restoreRefused':
      return `“${source.name}” was deleted or belongs to another account. The games you restored are in your own collection “${target.name}”.`;
  }
}

/** Returns the default collection or, if that is shared, a private one for relocated games. */
function ensurePrivateCollection(transaction: JournalTransaction): Collection {
  const defaultCollection = ensureDefaultCollection(transaction);
  const { ownerUserId } = defaultCollection;
  const existingCollection = [
    defaultCollection,
    ...listCollections(transaction.journal).filter(({ name }) => name === FALLBACK_COLLECTION_NAME),
  ].find(collection => collection.ownerUserId === ownerUserId && !collection.isShared);
  if (existingCollection) {
    return existingCollection;
  }
  const fields = { name: FALLBACK_COLLECTION_NAME, ownerUserId, isDefault: false };
  const collection = createCollectionRecord(fields, transaction.time);
  transaction.insertRecord('collection', collection);
  return collection;
}

/** Returns the user's collection that stands in for `source`. Its id is the same on every device. */
function ensureReplacementCollection(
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

/** Returns the collection that takes the unsent work of `source`, and stores a notice that names it. */
export function prepareRelocationTarget(
  transaction: JournalTransaction,
  source: Collection,
  cause: RelocationCause,
): Collection {
  const target =
    cause === 'restoreRefused'
      ? ensureReplacementCollection(transaction, source)
      : ensurePrivateCollection(transaction);
  transaction.putRecord('syncNotice', {
    id: `${cause}:${source.id}`,
    message: formatNotice(cause, source, target),
  });
  return target;
}
