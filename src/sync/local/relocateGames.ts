import { deriveId } from '@/domain/ids';
import { getRecord } from '@/domain/journal';
import type { Collection, Game, Photo } from '@/domain/records';
import { isCreatedByUser } from '@/domain/roles';
import { copyGame } from '@/storage/copyGame';
import type { JournalTransaction } from '@/storage/JournalTransaction';
import type { PhotoFileStore } from '@/storage/PhotoFileStore';

import { prepareRelocationTarget, type RelocationCause } from './prepareRelocationTarget';

/** A game that the server lacks, or one of which it lacks `photos`. */
export interface UnsentGame {
  game: Game;
  photos: readonly Photo[];
}

/** A repeated relocation finds its earlier copy, unless the user has deleted that since. */
function deriveCopyId(transaction: JournalTransaction, game: Game, target: Collection): string {
  const copyId = deriveId('relocation', String(target.ownerUserId), target.id, game.id);
  const copyDeletedAt = transaction.findRecord('game', copyId)?.deletedAt;
  return copyDeletedAt && copyDeletedAt !== game.deletedAt
    ? deriveCopyId(transaction, { ...game, id: copyId }, target)
    : copyId;
}

/** Omits a photo whose copy could only be a placeholder, unless it is the user's own and queued. */
async function listCopyablePhotos(
  transaction: JournalTransaction,
  photoFiles: PhotoFileStore,
  photos: readonly Photo[],
): Promise<Photo[]> {
  const hasImages = await Promise.all(photos.map(photo => photoFiles.hasFile(photo, 'full')));
  return photos.filter(
    (photo, index) =>
      hasImages[index] ||
      (isCreatedByUser(transaction.profile, photo) &&
        transaction.findQueueEntry('photo', photo.id)),
  );
}

/**
 * Copies work that can no longer be uploaded to its collection into a private one, and tells the
 * user. Call it once per transaction, with games of one collection, before removing the originals.
 */
export async function relocateGames(
  transaction: JournalTransaction,
  photoFiles: PhotoFileStore,
  unsentGames: UnsentGame[],
  cause: RelocationCause,
): Promise<void> {
  const keptGames = unsentGames.filter(
    ({ game }) => !transaction.findQueueEntry('game', game.id)?.isPurgeRequested,
  );
  if (keptGames.length === 0) {
    return;
  }
  const source = getRecord(transaction.journal.collections, keptGames[0].game.collectionId);
  const target = prepareRelocationTarget(transaction, source, cause);
  for (const { game, photos: sourcePhotos } of keptGames) {
    const photos = await listCopyablePhotos(transaction, photoFiles, sourcePhotos);
    const copyId = deriveCopyId(transaction, game, target);
    const isNewCopy = !transaction.findRecord('game', copyId);
    const restoredAt = transaction.findQueueEntry('game', game.id)?.restoredAt;
    const request = { game, photos, copyId, collectionId: target.id, restoredAt };
    await copyGame(transaction, photoFiles, request);

    // A game in this device's Recently Deleted stays there.
    const copy = transaction.findRecord('game', copyId);
    const { deletedAt, deletedOnDeviceId } = game;
    if (copy && isNewCopy && deletedOnDeviceId === transaction.profile.deviceId) {
      transaction.putRecord('game', { ...copy, deletedAt, deletedOnDeviceId });
    }
  }
}
