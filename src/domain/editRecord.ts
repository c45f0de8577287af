import { applyFieldGroups, getFieldGroups } from './fieldGroups';
import type { SyncedKind, SyncedRecordByKind } from './records';

/**
 * Applies the grouped fields of `changes` and stamps the groups whose values differ. A stamp always
 * exceeds the previous one, so an edit made on a slow clock still wins a merge. Returns `record`
 * itself if nothing differs.
 */
export function editRecord<Kind extends SyncedKind, R extends SyncedRecordByKind[Kind]>(
  kind: Kind,
  record: R,
  changes: Partial<SyncedRecordByKind[Kind]>,
  time: number,
): R {
  const previousValues = getFieldGroups(kind, record).map(group => JSON.stringify(group.values));
  const changedGroups = getFieldGroups(kind, { ...record, ...changes })
    .filter((group, index) => JSON.stringify(group.values) !== previousValues[index])
    .map(group => ({ ...group, timestamp: Math.max(time, group.timestamp + 1) }));
  return applyFieldGroups(record, changedGroups);
}
