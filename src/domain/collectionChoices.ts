import { DEFAULT_COLLECTION_NAME, findDefaultCollection, listCollections } from './collections';
import type { Collection } from './records';
import { canEditGames, type RoleSource } from './roles';
import { describeSharedStatus } from './sharing/describeSharedStatus';

export interface CollectionChoice {
  /** Null stands for a default collection that does not exist yet. */
  id: string | null;
  name: string;
  isShared: boolean;
  sharedStatus: string;
}

const NEW_DEFAULT_CHOICE: CollectionChoice = {
  id: null,
  name: DEFAULT_COLLECTION_NAME,
  isShared: false,
  sharedStatus: 'Private',
};

export function toCollectionChoice(journal: RoleSource, collection: Collection): CollectionChoice {
  const { id, name, isShared } = collection;
  return { id, name, isShared, sharedStatus: describeSharedStatus(journal, collection) };
}

/** Returns the collections to which the user can add games, starting with the default one. */
export function listCollectionChoices(journal: RoleSource): CollectionChoice[] {
  const defaultCollection = findDefaultCollection(journal);
  return [
    defaultCollection ? toCollectionChoice(journal, defaultCollection) : NEW_DEFAULT_CHOICE,
    ...listCollections(journal)
      .filter(
        collection => collection !== defaultCollection && canEditGames(journal, collection.id),
      )
      .map(collection => toCollectionChoice(journal, collection)),
  ];
}
