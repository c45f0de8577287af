import type { CatalogRecord } from '../records';
import { compareStrings, normalizeName } from '../text';

/** Records are immutable, so each is normalized once and not at every keystroke or edit. */
const searchTexts = new WeakMap<CatalogRecord, string>();

/** Returns the normalized name, followed by a venue's city. */
export function getSearchText(record: CatalogRecord): string {
  let text = searchTexts.get(record);
  if (text === undefined) {
    text = normalizeName('city' in record ? `${record.name} ${record.city ?? ''}` : record.name);
    searchTexts.set(record, text);
  }
  return text;
}

export function sortByName<R extends CatalogRecord>(records: Iterable<R>): R[] {
  return Array.from(records, record => ({ record, sortKey: getSearchText(record) }))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey))
    .map(({ record }) => record);
}
