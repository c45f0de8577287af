import type { Tombstone } from '@/domain/cloud/documents';
import { findPhoto, getStoredPhotos } from '@/domain/photos';
import type { Game, Photo } from '@/domain/records';
import type { JournalTransaction } from '@/storage/JournalTransaction';

import { removeGame } from '../local/removeGame';
import { restorePurgedPhoto } from '../local/restorePurgedPhoto';

/** The reply to a restore can overtake the snapshot of the tombstone that it replaced. */
function isRestoredSince(record: Game | Photo, tombstone: Tombstone): boolean {
  return record.fieldUpdatedAt.deletion > tombstone.fieldUpdatedAt.deletion;
}

function applyGameTombstone(transaction: JournalTransaction, game: Game): readonly Photo[] {
  const photos = getStoredPhotos(transaction.journal, game.id);
  if (photos.some(photo => transaction.findQueueEntry('photo', photo.id))) {
    transaction.enqueueRecord('game', game);
    return [];
  }
  return removeGame(transaction, game);
}

function applyPhotoTombstone(
  transaction: JournalTransaction,
  photo: Photo,
  tombstone: Tombstone,
): Photo[] {
  const restoredAt = transaction.findQueueEntry('game', photo.gameId)?.restoredAt;
  if (restoredAt && tombstone.isDeletedWithGame) {
    restorePurgedPhoto(transaction, photo, restoredAt);
    return [];
  }
  transaction.removeRecord('photo', photo);
  return [photo];
}

/**
 * Removes a purged game, or a purged photo of `game`, and returns the photos whose files can go.
 * Anything with queued work is left to its upload, which can restore or relocate it.
 */
export function applyTombstone(
  transaction: JournalTransaction,
  game: Game,
  tombstone: Tombstone,
): readonly Photo[] {
  const kind = tombstone.gameId === null ? 'game' : 'photo';
  const record = kind === 'game' ? game : findPhoto(transaction.journal, game.id, tombstone.id);
  if (record && transaction.findQueueEntry(kind, record.id)) {
    transaction.enqueueRecord(kind, record);
    return [];
  }
  if (!record || isRestoredSince(record, tombstone)) {
    return [];
  }
  return 'localUri' in record
    ? applyPhotoTombstone(transaction, record, tombstone)
    : applyGameTombstone(transaction, record);
}
