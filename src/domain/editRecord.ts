import { applyFieldGroups, getFieldGroups, type FieldGroup } from './fieldGroups';
import type { SyncedKind, SyncedRecordByKind } from './records';

/**
 * Returns the field groups in which `changes` differ from `record`, with new timestamps. Each exceeds
 * the previous one, so an edit made on a slow clock still wins a merge.
 */
export function getEditedGroups<Kind extends SyncedKind>(
  kind: Kind,
  record: SyncedRecordByKind[Kind],
  changes: Partial<SyncedRecordByKind[Kind]>,
  time: number,
): FieldGroup[] {
  const previousValues = getFieldGroups(kind, record).map(group => JSON.stringify(group.values));
  const editedRecord: SyncedRecordByKind[Kind] = { ...record, ...changes };
  return getFieldGroups(kind, editedRecord)
    .filter((group, index) => JSON.stringify(group.values) !== previousValues[index])
    .map(group => ({ ...group, timestamp: Math.max(time, group.timestamp + 1) }));
}

/** Applies and stamps the grouped fields of `changes`. Returns `record` itself if none differs. */
export function editRecord<Kind extends SyncedKind, R extends SyncedRecordByKind[Kind]>(
  kind: Kind,
  record: R,
  changes: Partial<SyncedRecordByKind[Kind]>,
  time: number,
): R {
  return applyFieldGroups(record, getEditedGroups(kind, record, changes, time));
}
