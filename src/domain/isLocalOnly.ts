import type { Journal } from './journal';
import type { SyncedKind } from './records';
import { getSyncQueueEntryId } from './syncRecords';

/** Returns whether the record has never left this device. */
export function isLocalOnly(
  journal: Pick<Journal, 'profile' | 'syncQueue'>,
  kind: SyncedKind,
  recordId: string,
): boolean {
  return (
    journal.profile.accountUserId === null ||
    journal.syncQueue.get(getSyncQueueEntryId(kind, recordId))?.isLocalOnly === true
  );
}
