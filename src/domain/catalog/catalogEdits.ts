import { listRecordsByName } from '../catalogLookup';
import type { CatalogRecord } from '../records';
import { normalizeName, normalizeWhitespace } from '../text';
import { getQualifier } from './catalogText';

/** Returns typed `changes` as they are stored: no surplus white space, and null for a blank city. */
export function normalizeChanges(changes: Partial<CatalogRecord>): Partial<CatalogRecord> {
  return {
    ...changes,
    ...(changes.name !== undefined && { name: normalizeWhitespace(changes.name) }),
    ...('city' in changes && { city: normalizeWhitespace(changes.city ?? '') || null }),
  };
}

function getIdentityKey(record: CatalogRecord): string {
  return [record.name, getQualifier(record) ?? ''].map(normalizeName).join('\n');
}

/** Returns the other record whose name and qualifier `changes` would give to `record`. */
export function findCollidingRecord(
  records: ReadonlyMap<string, CatalogRecord>,
  record: CatalogRecord,
  changes: Partial<CatalogRecord>,
): CatalogRecord | undefined {
  const editedRecord = { ...record, ...changes };
  const editedKey = getIdentityKey(editedRecord);
  return editedKey === getIdentityKey(record)
    ? undefined
    : listRecordsByName(records, editedRecord.name).find(
        other => getIdentityKey(other) === editedKey,
      );
}
