import { useMemo } from 'react';

import type { CatalogRecord } from '@/domain/records';

/** Returns `records` with `record` added, if it is unsaved. */
export function useRecordsIncluding<R extends CatalogRecord>(
  records: ReadonlyMap<string, R>,
  record: R | null | undefined,
): ReadonlyMap<string, R> {
  return useMemo(
    () => (!record || records.has(record.id) ? records : new Map(records).set(record.id, record)),
    [record, records],
  );
}
