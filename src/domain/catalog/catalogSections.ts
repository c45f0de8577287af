import type { CatalogRecord } from '../records';
import { normalizeName } from '../text';
import { getSearchText, sortByName } from './catalogNames';
import { listFavorites } from './favorites';

export interface CatalogSections {
  /** In the user's order; the other sections are in order of name. */
  favorites: CatalogRecord[];
  others: CatalogRecord[];
  hidden: CatalogRecord[];
}

export function getCatalogSections(records: ReadonlyMap<string, CatalogRecord>): CatalogSections {
  const sortedRecords = sortByName(records.values());
  return {
    favorites: listFavorites(records),
    others: sortedRecords.filter(record => !record.isFavorite && !record.isHidden),
    hidden: sortedRecords.filter(record => record.isHidden),
  };
}

/** Keeps the records whose name or city contains `query`, ignoring case and accents. */
export function searchCatalogSections(sections: CatalogSections, query: string): CatalogSections {
  const normalizedQuery = normalizeName(query);
  const isMatch = (record: CatalogRecord): boolean =>
    getSearchText(record).includes(normalizedQuery);
  return {
    favorites: sections.favorites.filter(isMatch),
    others: sections.others.filter(isMatch),
    hidden: sections.hidden.filter(isMatch),
  };
}
