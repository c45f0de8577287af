import { getEditedGroups } from '@/domain/editRecord';
import { mergeRecord } from '@/domain/mergeRecord';
import type { SyncedKind } from '@/domain/records';
import type { JournalTransaction } from '@/storage/JournalTransaction';
import type { StoredRecordByKind } from '@/storage/storedRecords';

import type { RecordOutcome } from './RestoreSummary';
import { insertLocalRecord, type LocalRecord } from './toLocalRecords';

/**
 * Inserts `incoming` if `stored` is undefined, and otherwise takes its newer field groups.
 * `keptFields`, and the fields that the backup omits, keep their stored values.
 */
export function mergeLocalRecord(
  transaction: JournalTransaction,
  incoming: LocalRecord,
  stored: StoredRecordByKind[SyncedKind] | undefined,
  keptFields: string[] = [],
): RecordOutcome {
  if (!stored) {
    insertLocalRecord(transaction, incoming);
    return 'added';
  }
  const { kind, record, omittedFields = [] } = incoming;
  const keptValues = Object.fromEntries(
    [...keptFields, ...omittedFields].map(field => [field, Reflect.get(stored, field)]),
  );
  const merged = mergeRecord(kind, stored, { ...record, ...keptValues });
  if (merged === stored) {
    return 'skipped';
  }
  if ('isEmbedded' in merged) {
    transaction.putRecord(kind, merged);
  } else {
    transaction.saveRecord(kind, merged);
  }
  const hasNewValues = getEditedGroups(kind, stored, merged, transaction.time).length > 0;
  return hasNewValues ? 'updated' : 'skipped';
}
