import { DEFAULT_COLLECTION_NAME, findDefaultCollection, listCollections } from './collections';
import { canEditGames, type RoleSource } from './roles';

export interface CollectionChoice {
  /** Null stands for a default collection that does not exist yet. */
  id: string | null;
  name: string;
  isShared: boolean;
}

/** Returns the collections to which the user can add games, starting with the default one. */
export function listCollectionChoices(journal: RoleSource): CollectionChoice[] {
  const defaultCollection = findDefaultCollection(journal);
  return [
    defaultCollection ?? { id: null, name: DEFAULT_COLLECTION_NAME, isShared: false },
    ...listCollections(journal).filter(
      collection => collection !== defaultCollection && canEditGames(journal, collection.id),
    ),
  ];
}
