import type { LongTask } from '@/domain/LongTask';
import type { Collection } from '@/domain/records';
import { deleteCollection, mergeCollection } from '@/storage/deleteCollection';
import { createCollection, renameCollection } from '@/storage/saveCollection';

import type { StoreContext } from './StoreContext';

/** Each `name` has passed `getCollectionNameError`. */
export interface CollectionActions {
  createCollection: (name: string) => Promise<Collection>;
  renameCollection: (collectionId: string, name: string) => Promise<void>;
  /** Sends the collection's games to Recently Deleted. */
  deleteCollection: (collectionId: string) => Promise<void>;
  /** Moves the games to `targetId` (null for the default collection), then deletes `sourceId`. */
  mergeCollection: (sourceId: string, targetId: string | null, task?: LongTask) => Promise<void>;
}

export function createCollectionActions({ storage }: StoreContext): CollectionActions {
  const { repository } = storage;
  return {
    createCollection: name =>
      repository.runTransaction(transaction => createCollection(transaction, name)),
    renameCollection: (collectionId, name) =>
      repository.runTransaction(transaction => renameCollection(transaction, collectionId, name)),
    deleteCollection: collectionId =>
      repository.runTransaction(transaction => deleteCollection(transaction, collectionId)),
    mergeCollection: (sourceId, targetId, task) =>
      mergeCollection(storage, sourceId, targetId, task),
  };
}
