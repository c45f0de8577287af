import { createDeletion } from '@/domain/deletion';
import { UserFacingError } from '@/domain/errors';
import type { Game } from '@/domain/records';
import { canDeleteRecord } from '@/domain/roles';

import type { JournalTransaction } from './JournalTransaction';

/** Sends `game` and its photos to this device's Recently Deleted. */
export function deleteGame(transaction: JournalTransaction, game: Game): void {
  if (!canDeleteRecord(transaction.journal, game.collectionId, game)) {
    throw new UserFacingError('Only the collection’s owner can take this game out of it.');
  }
  const deletion = createDeletion(transaction.profile, transaction.time);
  transaction.updateRecord('game', game, deletion, { restoredAt: null });
}
