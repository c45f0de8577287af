import type { CatalogRecord } from '../records';
import { compareStrings, normalizeName } from '../text';
import { listFavorites } from './favorites';

export interface CatalogSections {
  /** In the user's order; the other sections are in order of name. */
  favorites: CatalogRecord[];
  others: CatalogRecord[];
  hidden: CatalogRecord[];
}

/** Records are immutable, so each is normalized once and not at every keystroke or edit. */
const searchTexts = new WeakMap<CatalogRecord, string>();

function getSearchText(record: CatalogRecord): string {
  let text = searchTexts.get(record);
  if (text === undefined) {
    text = normalizeName('city' in record ? `${record.name} ${record.city ?? ''}` : record.name);
    searchTexts.set(record, text);
  }
  return text;
}

export function getCatalogSections(records: ReadonlyMap<string, CatalogRecord>): CatalogSections {
  const sortedRecords = Array.from(records.values(), record => ({
    record,
    sortKey: getSearchText(record),
  }))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey))
    .map(({ record }) => record);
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
