import { countDaysLeft } from '@/domain/deletion';
import { isLocalOnly } from '@/domain/isLocalOnly';
import { getStoredPhotos, hasOwnDeletion, listAllPhotos } from '@/domain/photos';
import type { Deletion, Game, Photo } from '@/domain/records';
import { isUnsent } from '@/domain/syncRecords';

import type { JournalStorage } from './JournalStorage';
import type { JournalTransaction } from './JournalTransaction';
import { removePhotoFiles } from './removePhotoFiles';
import type { StoredRecordByKind } from './storedRecords';

function isExpired({ deletedAt }: Deletion, time: number): boolean {
  return deletedAt !== null && countDaysLeft(deletedAt, time) === 0;
}

/**
 * Queues the server's purge of a synced record, if this device deleted it. The record stays, hidden,
 * until its tombstone arrives, since another device may have restored it.
 */
export function requestPurge<Kind extends 'game' | 'photo'>(
  transaction: JournalTransaction,
  kind: Kind,
  record: StoredRecordByKind[Kind],
): void {
  const entry = transaction.findQueueEntry(kind, record.id);
  if (record.deletedOnDeviceId === transaction.profile.deviceId && !entry?.isPurgeRequested) {
    transaction.enqueueRecord(kind, record, { isPurgeRequested: true });
  }
}

/** Returns the photos whose files can be removed once the transaction is stored. */
function purgeGameRecords(transaction: JournalTransaction, game: Game): readonly Photo[] {
  const photos = getStoredPhotos(transaction.journal, game.id);
  if (!isLocalOnly(transaction.journal, 'game', game.id)) {
    requestPurge(transaction, 'game', game);
    return photos.filter(
      photo =>
        photo.uploadState === 'uploaded' &&
        !isUnsent(transaction.findQueueEntry('photo', photo.id)),
    );
  }
  photos.forEach(photo => transaction.removeRecord('photo', photo));
  const attendance = transaction.findRecord('attendance', game.id);
  if (attendance) {
    transaction.removeRecord('attendance', attendance);
  }
  transaction.removeRecord('game', game);
  return photos;
}

/** Returns `photo` if its files can be removed once the transaction is stored. */
function purgePhotoRecord(transaction: JournalTransaction, photo: Photo): Photo[] {
  if (!isLocalOnly(transaction.journal, 'photo', photo.id)) {
    requestPurge(transaction, 'photo', photo);
    return photo.uploadState === 'uploaded' ? [photo] : [];
  }
  transaction.removeRecord('photo', photo);
  return [photo];
}

/** Permanently removes a deleted game and its files. Does nothing if it has been restored. */
export async function purgeGame(storage: JournalStorage, gameId: string): Promise<void> {
  const photos = await storage.repository.runTransaction(transaction => {
    const game = transaction.journal.games.get(gameId);
    return game?.deletedAt ? purgeGameRecords(transaction, game) : [];
  });
  await removePhotoFiles(storage, photos);
}

/** Permanently removes the games and photos whose retention period has ended, with their files. */
export async function purgeExpiredRecords(storage: JournalStorage): Promise<void> {
  const photos = await storage.repository.runTransaction(transaction => {
    const { journal, time } = transaction;
    const expiredPhotos = listAllPhotos(journal).filter(
      photo => hasOwnDeletion(photo) && isExpired(photo, time),
    );
    const expiredGames = [...journal.games.values()].filter(game => isExpired(game, time));
    return [
      ...expiredPhotos.flatMap(photo => purgePhotoRecord(transaction, photo)),
      ...expiredGames.flatMap(game => purgeGameRecords(transaction, game)),
    ];
  });
  await removePhotoFiles(storage, photos);
}
