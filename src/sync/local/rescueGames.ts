import { deriveId } from '@/domain/ids';
import { getRecord } from '@/domain/journal';
import type { Collection, Game, Photo } from '@/domain/records';
import { copyGame } from '@/storage/copyGame';
import type { JournalTransaction } from '@/storage/JournalTransaction';
import type { PhotoFileStore } from '@/storage/PhotoFileStore';

import { ensurePrivateCollection, ensureReplacementCollection } from './rescueCollections';

/** A game that the server lacks, or one of which it lacks `photos`. */
export interface UnsentGame {
  game: Game;
  photos: readonly Photo[];
}

export type RescueCause = 'accessEnded' | 'gameDeleted' | 'restoreRefused';

function formatNotice(cause: RescueCause, source: Collection, target: Collection): string {
  switch (cause) {
    case 'accessEnded':
      return `You can no longer add to “${source.name}”. The games and photos you hadn’t synced are now in “${target.name}”.`;
    case 'gameDeleted':
      return `A game was deleted on another device before your photos synced. A copy with those photos is in “${target.name}”.`;
    case 'restoreRefused':
      return `“${source.name}” was deleted or belongs to another account. The games you restored are in your own collection “${target.name}”.`;
  }
}

/** A repeated rescue finds its earlier copy, unless the user has deleted that since. */
function deriveCopyId(transaction: JournalTransaction, game: Game, target: Collection): string {
  const copyId = deriveId('rescue', String(target.ownerUserId), target.id, game.id);
  const copyDeletedAt = transaction.findRecord('game', copyId)?.deletedAt;
  return copyDeletedAt && copyDeletedAt !== game.deletedAt
    ? deriveCopyId(transaction, { ...game, id: copyId }, target)
    : copyId;
}

/**
 * Copies work that can no longer be uploaded to its collection into a private one, and tells the
 * user. Call it once per transaction, with games of one collection, before removing the originals.
 */
export async function rescueGames(
  transaction: JournalTransaction,
  photoFiles: PhotoFileStore,
  unsentGames: UnsentGame[],
  cause: RescueCause,
): Promise<void> {
  const keptGames = unsentGames.filter(
    ({ game }) => !transaction.findQueueEntry('game', game.id)?.isPurgeRequested,
  );
  if (keptGames.length === 0) {
    return;
  }
  const source = getRecord(transaction.journal.collections, keptGames[0].game.collectionId);
  const target =
    cause === 'restoreRefused'
      ? ensureReplacementCollection(transaction, source)
      : ensurePrivateCollection(transaction);
  transaction.putRecord('syncNotice', {
    id: `${cause}:${source.id}`,
    message: formatNotice(cause, source, target),
  });
  for (const { game, photos } of keptGames) {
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
