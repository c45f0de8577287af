import { createRandomId } from '@/domain/ids';
import { isLocalOnly } from '@/domain/isLocalOnly';
import { getGamePhotos } from '@/domain/photos';
import type { Game } from '@/domain/records';

import { copyGame } from './copyGame';
import { deleteGame } from './deleteGame';
import type { JournalTransaction } from './JournalTransaction';
import type { PhotoFileStore } from './PhotoFileStore';

/**
 * Moves `game` to another collection. A synced game's Firestore path holds its collection id, so it
 * is copied under a new id and deleted; call `downloadGameImages` first.
 */
export async function moveGame(
  transaction: JournalTransaction,
  photoFiles: PhotoFileStore,
  game: Game,
  collectionId: string,
): Promise<void> {
  if (isLocalOnly(transaction.journal, 'game', game.id)) {
    transaction.updateRecord('game', game, { collectionId });
    return;
  }
  const photos = getGamePhotos(transaction.journal, game.id);
  await copyGame(transaction, photoFiles, { game, photos, copyId: createRandomId(), collectionId });
  deleteGame(transaction, game);
}
