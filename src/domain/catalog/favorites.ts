import type { CatalogRecord } from '../records';
import { compareStrings, normalizeName } from '../text';

/** Venues have no order of their own. */
export function getSortOrder(record: CatalogRecord): number {
  return 'sortOrder' in record ? record.sortOrder : 0;
}

/** Returns the starred, unhidden records in the user's order, then by name. */
export function listFavorites<R extends CatalogRecord>(records: ReadonlyMap<string, R>): R[] {
  return [...records.values()]
    .filter(record => record.isFavorite && !record.isHidden)
    .map(record => ({ record, sortKey: normalizeName(record.name) }))
    .sort(
      (left, right) =>
        getSortOrder(left.record) - getSortOrder(right.record) ||
        compareStrings(left.sortKey, right.sortKey),
    )
    .map(({ record }) => record);
}

/** Returns the `sortOrder` that puts a new favourite after the existing ones. */
export function getNextSortOrder(records: ReadonlyMap<string, CatalogRecord>): number {
  const lastFavorite = listFavorites(records).at(-1);
  return lastFavorite ? getSortOrder(lastFavorite) + 1 : 0;
}
