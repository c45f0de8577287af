import { getStoredPhotos } from '@/domain/photos';
import type { Game, Photo } from '@/domain/records';
import type { JournalTransaction } from '@/storage/JournalTransaction';

/** Removes the records of `game` and its photos from this device. Returns the photos. */
export function removeGame(transaction: JournalTransaction, game: Game): readonly Photo[] {
  const photos = getStoredPhotos(transaction.journal, game.id);
  photos.forEach(photo => transaction.removeRecord('photo', photo));
  transaction.removeRecord('game', game);
  return photos;
}
