import { isMarkedAttended } from '@/domain/attendance';
import { NO_DELETION } from '@/domain/deletion';
import { UserFacingError } from '@/domain/errors';
import { deriveId } from '@/domain/ids';
import { isLocalOnly } from '@/domain/isLocalOnly';
import type { Journal } from '@/domain/journal';
import { findPhoto, getGamePhotos, getInitialUploadState, toLocalPhoto } from '@/domain/photos';
import type { Game, Photo } from '@/domain/records';

import type { JournalStorage } from './JournalStorage';
import type { JournalTransaction } from './JournalTransaction';
import type { PhotoFileStore } from './PhotoFileStore';
import { saveAttendance } from './saveAttendance';

export interface GameCopyRequest {
  game: Game;
  photos: readonly Photo[];
  /** The id of the copy. Its photos' ids derive from it. */
  copyId: string;
  collectionId: string;
  /** Set if the copy carries out an explicit restore; see `SyncQueueEntry`. */
  restoredAt?: number | null;
}

/**
 * Downloads the full images that a copy of the game needs, and rejects if the server cannot be
 * reached. Call it before the transaction, which would otherwise block other writes on the network.
 */
export async function downloadGameImages(
  { repository, photoLoader }: JournalStorage,
  gameId: string,
): Promise<void> {
  const journal = repository.getJournal();
  if (isLocalOnly(journal, 'game', gameId)) {
    return;
  }
  for (const photo of getGamePhotos(journal, gameId)) {
    await photoLoader.loadFile(photo, 'full');
  }
}

/**
 * Throws if the game has gained a photo since `initialJournal`, the snapshot from before
 * `downloadGameImages`. A copy would lack its image, which is then purged with the original.
 */
export function assertNoNewPhotos(initialJournal: Journal, journal: Journal, gameId: string): void {
  const initialIds = new Set(getGamePhotos(initialJournal, gameId).map(photo => photo.id));
  if (getGamePhotos(journal, gameId).some(photo => !initialIds.has(photo.id))) {
    throw new UserFacingError('New photos have just arrived from another phone. Try again.');
  }
}

/** Saves an undeleted copy of a game and its photos, as created by the user. Keeps existing copies. */
export async function copyGame(
  transaction: JournalTransaction,
  photoFiles: PhotoFileStore,
  { game, photos, copyId, collectionId, restoredAt = null }: GameCopyRequest,
): Promise<void> {
  const { profile } = transaction;
  const copyFields = { ...NO_DELETION, createdBy: profile.accountUserId };
  const queueOptions = { isLocalOnly: true, restoredAt };
  if (!transaction.findRecord('game', copyId)) {
    const gameCopy = { ...game, ...copyFields, id: copyId, collectionId };
    transaction.saveRecord('game', gameCopy, queueOptions);
    if (!isMarkedAttended(transaction.journal, game)) {
      saveAttendance(transaction, copyId, false);
    }
  }
  for (const photo of photos) {
    const photoCopy = toLocalPhoto(
      {
        ...photo,
        ...copyFields,
        id: deriveId(copyId, photo.id),
        gameId: copyId,
        uploadBatchId: null,
      },
      getInitialUploadState(profile),
    );
    if (!findPhoto(transaction.journal, copyId, photoCopy.id)) {
      await photoFiles.copyFiles(photo, photoCopy);
      transaction.saveRecord('photo', photoCopy, queueOptions);
    }
  }
}
