import type { CatalogRecord } from '../records';
import { compareStrings } from '../text';
import { getSearchText } from './catalogNames';

/** Venues have no order of their own. */
export function getSortOrder(record: CatalogRecord): number {
  return 'sortOrder' in record ? record.sortOrder : 0;
}

/** Returns the starred, unhidden records in the user's order, then by name. */
export function listFavorites<R extends CatalogRecord>(records: ReadonlyMap<string, R>): R[] {
  const favorites = [...records.values()].filter(record => record.isFavorite && !record.isHidden);
  return favorites.sort(
    (left, right) =>
      getSortOrder(left) - getSortOrder(right) ||
      compareStrings(getSearchText(left), getSearchText(right)),
  );
}

/** Returns the `sortOrder` that puts a new favourite after the existing ones. */
export function getNextSortOrder(records: ReadonlyMap<string, CatalogRecord>): number {
  const lastFavorite = listFavorites(records).at(-1);
  return lastFavorite ? getSortOrder(lastFavorite) + 1 : 0;
}
