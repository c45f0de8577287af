import { toRecord } from '@/domain/cloud/convertDocuments';
import {
  isTombstone,
  type GameDocument,
  type PhotoDocument,
  type RecordDocument,
} from '@/domain/cloud/documents';
import { resolveUpload } from '@/domain/cloud/resolveUpload';
import { getRecord, type Journal } from '@/domain/journal';
import { getGamePhotos, toLocalPhoto } from '@/domain/photos';
import type { Game, Photo } from '@/domain/records';
import { downloadGameImages } from '@/storage/copyGame';
import type { JournalTransaction } from '@/storage/JournalTransaction';

import { applyEmbeddedCatalog } from '../local/embeddedRecords';
import type { RelocationCause } from '../local/prepareRelocationTarget';
import { removeGame } from '../local/removeGame';
import { relocateGames, type UnsentGame } from '../local/relocateGames';
import { runRemovalTransaction, type SyncContext } from '../SyncContext';
import { removeUploadedImage } from './removeUploadedImage';
import { isMissingOnServer, readServerDocument } from './sendUploads';
import { settleAccepted } from './settleAccepted';
import { findSentEntry, type Upload } from './uploadQueue';

export const REVERTED_MESSAGE = 'You can’t make this change in this collection, so it was undone.';

/** The entry only reports the refusal: the record that it names equals the server's. */
const REVERTED_ENTRY_FIELDS = {
  errorMessage: REVERTED_MESSAGE,
  isUnconfirmed: false,
  restoredAt: null,
  isPurgeRequested: false,
};

function listUnsentGames(journal: Journal, { entry }: Upload): UnsentGame[] {
  const game = getRecord(journal.games, entry.gameId ?? entry.recordId);
  const photos = getGamePhotos(journal, game.id);
  if (entry.kind === 'game') {
    return [{ game, photos }];
  }
  return photos
    .filter(photo => photo.id === entry.recordId)
    .map(photo => ({ game, photos: [photo] }));
}

function removeUploadedRecord(
  transaction: JournalTransaction,
  { record }: Upload,
): readonly Photo[] {
  if ('localUri' in record) {
    transaction.removeRecord('photo', record);
    return [record];
  }
  return removeGame(transaction, record as Game);
}

function revertRecord(
  transaction: JournalTransaction,
  upload: Upload,
  document: RecordDocument,
): void {
  if (upload.entry.kind === 'photo') {
    const photo = toRecord<'photo'>(document as PhotoDocument);
    transaction.putRecord('photo', toLocalPhoto(photo, 'uploaded'));
  } else {
    applyEmbeddedCatalog(transaction, document as GameDocument);
    transaction.putRecord('game', toRecord<'game'>(document as GameDocument));
  }
}

/**
 * Replaces a game or photo that cannot be uploaded with the server's version. A record that the
 * server lacks is relocated first; an edit that is undone stays listed as failed.
 */
export async function revertUpload(
  context: SyncContext,
  upload: Upload,
  cause: RelocationCause,
): Promise<void> {
  const { connection, storage } = context;
  const { kind, recordId, restoredAt } = upload.entry;
  const serverDocument = await connection.records.runTransaction(remote =>
    readServerDocument(remote, upload),
  );
  const isMissing = isMissingOnServer(upload, serverDocument);
  if (!isMissing && serverDocument !== null && isTombstone(serverDocument)) {
    return settleAccepted(context, [
      { status: 'accepted', upload, document: serverDocument, wasPurged: true },
    ]);
  }
  if (isMissing && serverDocument !== null) {
    await downloadGameImages(storage, upload.entry.gameId ?? recordId);
  }
  await runRemovalTransaction(context, async transaction => {
    const entry = findSentEntry(transaction, upload);
    if (!entry) {
      return [];
    }
    if (isMissing) {
      const unsentGames = listUnsentGames(transaction.journal, upload);
      await relocateGames(transaction, storage.photoFiles, unsentGames, cause);
    }
    if (serverDocument === null || isTombstone(serverDocument)) {
      return removeUploadedRecord(transaction, upload);
    }
    revertRecord(transaction, upload, serverDocument);
    if (
      isMissing ||
      resolveUpload(kind, serverDocument, upload.document, restoredAt) === serverDocument
    ) {
      transaction.removeRecord('syncQueueEntry', entry);
    } else {
      transaction.putRecord('syncQueueEntry', { ...entry, ...REVERTED_ENTRY_FIELDS });
    }
    return [];
  });
  if (serverDocument === null) {
    await removeUploadedImage(context, upload);
  }
}
