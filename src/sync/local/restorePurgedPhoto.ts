import type { Photo } from '@/domain/records';
import type { JournalTransaction } from '@/storage/JournalTransaction';

/** Extends the restore of a game to `photo`, whose record and image were purged with that game. */
export function restorePurgedPhoto(
  transaction: JournalTransaction,
  photo: Photo,
  restoredAt: number,
): void {
  transaction.saveRecord('photo', { ...photo, uploadState: 'pending' }, { restoredAt });
}
