import type { CatalogKind } from '../records';

/** The kinds of record that are stored under a collection and shared with its participants. */
export type CollectionRecordKind = 'game' | 'photo';
/** The kinds of record that are stored under a user and never shared. */
export type UserRecordKind = CatalogKind | 'attendance';

export const COLLECTIONS_PATH = 'collections';

const COLLECTION_SUBPATHS = { game: 'games', photo: 'photos', participant: 'participants' };

const USER_SUBPATHS = {
  team: 'teams',
  league: 'leagues',
  venue: 'venues',
  attendance: 'attendance',
  device: 'devices',
  pushMessage: 'pushMessages',
};

export function getCollectionPath(collectionId: string): string {
  return `${COLLECTIONS_PATH}/${collectionId}`;
}

/** Returns the path of the Firestore subcollection that holds a collection's documents of `kind`. */
export function getCollectionSubpath(
  collectionId: string,
  kind: keyof typeof COLLECTION_SUBPATHS,
): string {
  return `${getCollectionPath(collectionId)}/${COLLECTION_SUBPATHS[kind]}`;
}

export function getUserPath(userId: string): string {
  return `users/${userId}`;
}

/** Returns the path of the Firestore subcollection that holds a user's documents of `kind`. */
export function getUserSubpath(userId: string, kind: keyof typeof USER_SUBPATHS): string {
  return `${getUserPath(userId)}/${USER_SUBPATHS[kind]}`;
}
