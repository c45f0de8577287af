import { isTombstone } from '@/domain/cloud/documents';
import type { Journal } from '@/domain/journal';
import { getGamePhotos } from '@/domain/photos';
import type { Game, Photo } from '@/domain/records';
import { getSyncQueueEntryId } from '@/domain/syncRecords';
import type { JournalTransaction } from '@/storage/JournalTransaction';

import { applyDocument } from '../local/applyDocument';
import { removeGame } from '../local/removeGame';
import { relocateGames } from '../local/relocateGames';
import { restorePurgedPhoto } from '../local/restorePurgedPhoto';
import { runLocalTransaction, runRemovalTransaction, type SyncContext } from '../SyncContext';
import { removeUploadedImage } from './removeUploadedImage';
import { isMissingOnServer, readServerDocument, type AcceptedUpload } from './sendUploads';
import { createUpload, findSentEntry, hasUnsentImage, type Upload } from './uploadQueue';

/** Removes the entry of the version that was sent, unless the photo's image is still to follow. */
function completeEntry(transaction: JournalTransaction, upload: Upload): void {
  const entry = findSentEntry(transaction, upload);
  if (entry && 'localUri' in upload.record && hasUnsentImage(upload.record)) {
    transaction.putRecord('syncQueueEntry', { ...entry, restoredAt: null });
  } else if (entry) {
    transaction.removeRecord('syncQueueEntry', entry);
  }
}

/** Queues the photos of a game that replaced its tombstone, since their own tombstones remain. */
function restoreGamePhotos(transaction: JournalTransaction, { entry }: Upload): void {
  const { kind, recordId, restoredAt } = entry;
  if (kind === 'game' && restoredAt !== null) {
    getGamePhotos(transaction.journal, recordId).forEach(photo =>
      restorePurgedPhoto(transaction, photo, restoredAt),
    );
  }
}

function listPhotoUploads(journal: Journal, gameUploads: Upload[]): Upload[] {
  return gameUploads.flatMap(({ record: game, parentId }) =>
    getGamePhotos(journal, game.id).flatMap(record => {
      const entry = journal.syncQueue.get(getSyncQueueEntryId('photo', record.id));
      return entry ? createUpload(journal, { entry, record, parentId }) : [];
    }),
  );
}

/** Resolves to the ids of the photos in `uploads` that were purged with their game. */
async function readPurgedPhotoIds(
  { connection }: SyncContext,
  uploads: Upload[],
): Promise<Set<string>> {
  if (uploads.length === 0) {
    return new Set();
  }
  const documents = await connection.records.runTransaction(remote =>
    Promise.all(uploads.map(upload => readServerDocument(remote, upload))),
  );
  const purgedUploads = uploads.filter(
    (upload, index) => !isMissingOnServer(upload, documents[index]),
  );
  return new Set(purgedUploads.map(upload => upload.record.id));
}

async function removePurgedGames(context: SyncContext, uploads: Upload[]): Promise<void> {
  const photoUploads = listPhotoUploads(context.storage.repository.getJournal(), uploads);
  const purgedPhotoIds = await readPurgedPhotoIds(context, photoUploads);
  await runRemovalTransaction(context, async transaction => {
    const games = uploads
      .filter(upload => findSentEntry(transaction, upload))
      .map(upload => upload.record as Game);
    const unsentGames = games.flatMap(game => {
      const photos = getGamePhotos(transaction.journal, game.id).filter(
        photo => transaction.findQueueEntry('photo', photo.id) && !purgedPhotoIds.has(photo.id),
      );
      return photos.length > 0 ? { game, photos } : [];
    });
    await relocateGames(transaction, context.storage.photoFiles, unsentGames, 'gameDeleted');
    return games.flatMap(game => removeGame(transaction, game));
  });
  await Promise.all(photoUploads.map(upload => removeUploadedImage(context, upload)));
}

function removePurgedPhotos(context: SyncContext, uploads: Upload[]): Promise<void> {
  return runRemovalTransaction(context, transaction => {
    const photos = uploads
      .filter(upload => findSentEntry(transaction, upload))
      .map(upload => upload.record as Photo);
    photos.forEach(photo => transaction.removeRecord('photo', photo));
    return photos;
  });
}

/** Applies what the server holds after `results`, which are of one kind, and updates the queue. */
export async function settleAccepted(
  context: SyncContext,
  results: AcceptedUpload[],
): Promise<void> {
  await runLocalTransaction(context, transaction => {
    for (const { upload, document, wasPurged } of results) {
      // Without an entry, the record left this device while it was being sent.
      if (!isTombstone(document) && transaction.findRecord('syncQueueEntry', upload.entry.id)) {
        completeEntry(transaction, upload);
        applyDocument(transaction, upload.entry.kind, document);
        if (wasPurged) {
          restoreGamePhotos(transaction, upload);
        }
      }
    }
  });
  const purgedUploads = results
    .filter(result => isTombstone(result.document))
    .map(result => result.upload);
  if (purgedUploads.length > 0) {
    const isGame = purgedUploads[0].entry.kind === 'game';
    await (isGame ? removePurgedGames : removePurgedPhotos)(context, purgedUploads);
  }
}
