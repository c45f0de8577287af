import { createTimestamps } from '@/domain/fieldGroups';

import type { JournalTransaction } from './JournalTransaction';

export function saveAttendance(
  transaction: JournalTransaction,
  gameId: string,
  isAttended: boolean,
): void {
  const attendance = transaction.findRecord('attendance', gameId);
  if (attendance) {
    transaction.updateRecord('attendance', attendance, { isAttended });
  } else {
    const timestamps = createTimestamps('attendance', transaction.time);
    transaction.insertRecord('attendance', { id: gameId, gameId, isAttended, ...timestamps });
  }
}
