import type { RemoteTransaction } from '@/api/RemoteRecords';
import type { RecordPurge, RecordUpdate } from '@/domain/cloud/callables';
import { isTombstone, type ServerDocument } from '@/domain/cloud/documents';
import { getCollectionSubpath } from '@/domain/cloud/paths';
import { resolveUpload } from '@/domain/cloud/resolveUpload';
import type { Collection, SyncedKind } from '@/domain/records';

import { assertNotStopped, type SyncContext } from '../SyncContext';
import { isDeletedElsewhere, type Upload } from './uploadQueue';

export type RemoteDocument = ServerDocument<SyncedKind>;

export interface AcceptedUpload {
  status: 'accepted';
  upload: Upload;
  /** What the server holds after the upload. */
  document: RemoteDocument;
  /** Whether the server held a tombstone before it. */
  wasPurged: boolean;
}

/** The rules let only its creator write a document, so this upload needs `updateRecords`. */
interface DelegatedUpload extends Pick<AcceptedUpload, 'upload' | 'wasPurged'> {
  status: 'delegated';
}

/** An `orphaned` photo is one that the server lacks, of a game that another device deleted. */
export type UploadResult = AcceptedUpload | { status: 'refused' | 'orphaned'; upload: Upload };

type WriteResult = UploadResult | DelegatedUpload;

export function readServerDocument(
  remote: RemoteTransaction,
  { entry, path }: Upload,
): Promise<RemoteDocument | null> {
  return remote.readDocument(entry.kind, path, entry.recordId);
}

function isDeleted(document: RemoteDocument): boolean {
  return 'deletedAt' in document && document.deletedAt !== null;
}

/** Returns whether `upload` creates or restores its record, as opposed to editing it. */
export function isMissingOnServer(
  { entry, document }: Upload,
  serverDocument: RemoteDocument | null,
): boolean {
  return (
    serverDocument === null ||
    (isDeleted(serverDocument) &&
      !isDeleted(resolveUpload(entry.kind, serverDocument, document, entry.restoredAt)))
  );
}

/** Resolves to the ids of the photos' games that are purged, or that another device deleted. */
async function readRemovedGameIds(
  remote: RemoteTransaction,
  uploads: Upload[],
  deviceId: string,
): Promise<Set<string | null>> {
  const path = getCollectionSubpath(uploads[0].parentId, 'game');
  const gameIds = [...new Set(uploads.flatMap(({ entry }) => entry.gameId ?? []))];
  const games = await Promise.all(gameIds.map(gameId => remote.readDocument('game', path, gameId)));
  return new Set(
    gameIds.filter((_, index) => {
      const game = games[index];
      return game === null || isTombstone(game) || isDeletedElsewhere(game, deviceId);
    }),
  );
}

function writeDocuments(context: SyncContext, uploads: Upload[]): Promise<WriteResult[]> {
  const { connection, storage, userId } = context;
  const { deviceId } = storage.repository.getJournal().profile;
  return connection.records.runTransaction(async remote => {
    const [serverDocuments, removedGameIds] = await Promise.all([
      Promise.all(uploads.map(upload => readServerDocument(remote, upload))),
      readRemovedGameIds(remote, uploads, deviceId),
    ]);
    assertNotStopped(context);
    return uploads.map((upload, index): WriteResult => {
      const { kind, gameId, restoredAt } = upload.entry;
      const serverDocument = serverDocuments[index];
      if (removedGameIds.has(gameId) && isMissingOnServer(upload, serverDocument)) {
        return { status: 'orphaned', upload };
      }
      const document = resolveUpload(kind, serverDocument, upload.document, restoredAt);
      const wasPurged = serverDocument !== null && isTombstone(serverDocument);
      if (document !== serverDocument) {
        if ('createdBy' in document && document.createdBy !== userId) {
          return { status: 'delegated', upload, wasPurged };
        }
        remote.writeDocument(upload.path, document);
      }
      return { status: 'accepted', upload, document, wasPurged };
    });
  });
}

async function delegateUploads(
  context: SyncContext,
  delegatedUploads: DelegatedUpload[],
): Promise<UploadResult[]> {
  const uploads = delegatedUploads.map(({ upload }) => upload);
  if (uploads.length === 0) {
    return [];
  }
  const records = uploads.map(
    ({ entry: { kind, restoredAt }, document }) => ({ kind, document, restoredAt }) as RecordUpdate,
  );
  const collectionId = uploads[0].parentId;
  assertNotStopped(context);
  const { results } = await context.connection.callFunction('updateRecords', {
    collectionId,
    records,
  });
  return results.map(({ isRefused, document }, index) =>
    isRefused || document === null
      ? { status: 'refused', upload: uploads[index] }
      : { ...delegatedUploads[index], status: 'accepted', document },
  );
}

/** Purges only a deletion of this device: a later one by another device can still be undone there. */
function listPurges(result: UploadResult, deviceId: string): RecordPurge[] {
  if (result.status !== 'accepted' || !result.upload.entry.isPurgeRequested) {
    return [];
  }
  const kind = result.upload.entry.kind as RecordPurge['kind'];
  const document = result.document as ServerDocument<typeof kind>;
  // Purging a tombstone again finishes an interrupted removal of its images.
  const isPurgeable = isTombstone(document) || document.deletedOnDeviceId === deviceId;
  return isPurgeable && document.deletedAt !== null
    ? [{ kind, id: document.id, expectedDeletedAt: document.deletedAt }]
    : [];
}

async function purgeDocuments(
  { connection, storage }: SyncContext,
  results: UploadResult[],
): Promise<UploadResult[]> {
  const { deviceId } = storage.repository.getJournal().profile;
  const collectionId = results[0].upload.parentId;
  const records = results.flatMap(result => listPurges(result, deviceId));
  if (records.length === 0) {
    return results;
  }
  const response = await connection.callFunction('purgeRecords', { collectionId, records });
  const documents = new Map(response.results.map(({ document }) => [document?.id, document]));
  return results.map(result => {
    const document = documents.get(result.upload.entry.recordId);
    return document ? { ...result, document } : result;
  });
}

/** The document is created first even for a collection that never synced, since its games follow. */
async function deleteCollection(
  { connection, storage }: SyncContext,
  result: UploadResult,
): Promise<UploadResult> {
  const { id: collectionId, deletedAt } = result.upload.record as Collection;
  if (result.status !== 'accepted' || deletedAt === null) {
    return result;
  }
  const { deviceId } = storage.repository.getJournal().profile;
  await connection.callFunction('deleteCollection', { collectionId, deviceId });
  return { ...result, document: { ...result.document, deletedAt, isShared: false } };
}

/** Merges `uploads`, which share a kind and a parent, into the server's documents. */
export async function sendUploads(
  context: SyncContext,
  uploads: Upload[],
): Promise<UploadResult[]> {
  const writeResults = await writeDocuments(context, uploads);
  const delegatedUploads = writeResults.filter(result => result.status === 'delegated');
  const results = [
    ...writeResults.filter(result => result.status !== 'delegated'),
    ...(await delegateUploads(context, delegatedUploads)),
  ];
  assertNotStopped(context);
  return uploads[0].entry.kind === 'collection'
    ? Promise.all(results.map(result => deleteCollection(context, result)))
    : purgeDocuments(context, results);
}
