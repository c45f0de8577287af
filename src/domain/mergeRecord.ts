import { applyFieldGroups, getFieldGroups, type FieldGroup } from './fieldGroups';
import type { SyncedKind, SyncedRecordByKind } from './records';

function hasPrecedence(group: FieldGroup, otherGroup: FieldGroup): boolean {
  return group.timestamp === otherGroup.timestamp
    ? JSON.stringify(group.values) < JSON.stringify(otherGroup.values)
    : group.timestamp > otherGroup.timestamp;
}

/**
 * Merges two versions of one record. For each field group the later timestamp wins, and a tie
 * breaks on the serialized values, so the merge is commutative, associative and idempotent.
 *
 * Fields outside the groups are immutable or device-local and come from `base`. Returns `base`
 * itself if `incoming` wins no group.
 */
export function mergeRecord<Kind extends SyncedKind, R extends SyncedRecordByKind[Kind]>(
  kind: Kind,
  base: R,
  incoming: SyncedRecordByKind[Kind],
): R {
  const baseGroups = getFieldGroups(kind, base);
  const winningGroups = getFieldGroups(kind, incoming).filter((group, index) =>
    hasPrecedence(group, baseGroups[index]),
  );
  return applyFieldGroups(base, winningGroups);
}
