import type { RawDocument } from '@/api/RemoteRecords';
import type { CollectionDocument } from '@/domain/cloud/documents';
import { parseDocument } from '@/domain/cloud/documentSchemas';
import { listCollections } from '@/domain/collections';
import type { Journal } from '@/domain/journal';
import { getRole } from '@/domain/roles';
import { getSyncQueueEntryId, isUnsent } from '@/domain/syncRecords';
import { downloadGameImages } from '@/storage/copyGame';
import { foldCollection } from '@/storage/foldCollection';
import type { JournalTransaction } from '@/storage/JournalTransaction';

import { applyDocument } from '../local/applyDocument';
import { removeCollection } from '../local/removeCollection';
import { runLocalTransaction, type SyncContext } from '../SyncContext';
import { readCollection } from '../upload/settleRefusal';

/**
 * Only account deletion removes a collection's document. The list can be older than a collection's
 * first upload, so an absent one is read again.
 */
export async function isAccountDeleted(
  context: SyncContext,
  rawDocuments: RawDocument[],
): Promise<boolean> {
  const { collections, syncQueue } = context.storage.repository.getJournal();
  const absentCollection = [...collections.values()].find(
    ({ id, ownerUserId }) =>
      ownerUserId === context.userId &&
      !isUnsent(syncQueue.get(getSyncQueueEntryId('collection', id))) &&
      !rawDocuments.some(document => document.id === id),
  );
  const serverState = absentCollection && (await readCollection(context, absentCollection.id));
  return serverState === 'missing' || serverState === 'denied';
}

/** Returns whether the user restored as their own a collection that is deleted or someone else's. */
function isRefusedRestore(journal: Journal, document: CollectionDocument): boolean {
  const local = journal.collections.get(document.id);
  const entry = journal.syncQueue.get(getSyncQueueEntryId('collection', document.id));
  if (!local || !isUnsent(entry)) {
    return false;
  }
  const isUndeleted = local.deletedAt === null && document.deletedAt !== null;
  return isUndeleted || local.ownerUserId !== document.ownerUserId;
}

/** The copies under the new id need the images that a backup without photos left on the server. */
async function replaceRefusedCollection(context: SyncContext, collectionId: string): Promise<void> {
  const { storage, signal } = context;
  for (const game of storage.repository.getJournal().activeGames) {
    if (game.collectionId === collectionId && !signal.aborted) {
      await downloadGameImages(storage, game.id);
    }
  }
  await removeCollection(context, collectionId);
}

/** Folds each default collection that the server lacks into the account's, before any upload. */
export function foldUnsyncedDefaults(
  transaction: JournalTransaction,
  rawDocuments: RawDocument[],
): void {
  const serverIds = new Set(rawDocuments.map(document => document.id));
  const defaults = listCollections(transaction.journal).filter(
    ({ isDefault, ownerUserId }) => isDefault && ownerUserId === transaction.profile.accountUserId,
  );
  const target = defaults.find(({ id }) => serverIds.has(id));
  for (const source of defaults) {
    if (
      target &&
      !serverIds.has(source.id) &&
      isUnsent(transaction.findQueueEntry('collection', source.id))
    ) {
      foldCollection(transaction, source, target);
    }
  }
}

/**
 * Applies the server's complete list of the user's collections. Resolves to the ids of those whose
 * records were removed from the device.
 */
export async function applyCollectionList(
  context: SyncContext,
  rawDocuments: RawDocument[],
): Promise<string[]> {
  const journal = context.storage.repository.getJournal();
  const documents = rawDocuments.flatMap(({ data }) => parseDocument('collection', data) ?? []);
  const refusedDocuments = documents.filter(document => isRefusedRestore(journal, document));
  const endedIds = [...journal.collections.keys()].filter(
    id => getRole(journal, id) !== 'owner' && !rawDocuments.some(document => document.id === id),
  );

  function applyDocuments(collections: CollectionDocument[]): Promise<void> {
    return runLocalTransaction(context, transaction =>
      collections.forEach(document => applyDocument(transaction, 'collection', document)),
    );
  }

  // These come first, so that no relocation chooses a collection that is now shared or deleted.
  await applyDocuments(documents.filter(document => !refusedDocuments.includes(document)));
  for (const document of refusedDocuments) {
    await replaceRefusedCollection(context, document.id);
    await applyDocuments([document]);
  }
  for (const collectionId of endedIds) {
    await removeCollection(context, collectionId);
  }
  return [...refusedDocuments.map(document => document.id), ...endedIds];
}
