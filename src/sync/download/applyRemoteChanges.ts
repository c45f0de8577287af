import { InvalidDocumentError } from '@/api/cloudErrors';
import type { RawDocument, RemoteChanges } from '@/api/RemoteRecords';
import { splitIntoChunks } from '@/domain/arrays';
import { isTombstone, type ServerDocument } from '@/domain/cloud/documents';
import { parseDocument } from '@/domain/cloud/documentSchemas';
import {
  getCollectionSubpath,
  type CollectionRecordKind,
  type UserRecordKind,
} from '@/domain/cloud/paths';
import { LongTask } from '@/domain/LongTask';
import type { Photo, SyncedKind } from '@/domain/records';
import type { JournalTransaction } from '@/storage/JournalTransaction';

import { applyDocument } from '../local/applyDocument';
import { runLocalTransaction, runRemovalTransaction, type SyncContext } from '../SyncContext';
import { applyTombstone } from './applyTombstone';

const DOCUMENTS_PER_TRANSACTION = 250;

/** One Firestore collection that the device downloads. */
export type ChangeSource = { path: string } & (
  { kind: UserRecordKind } | { kind: CollectionRecordKind; collectionId: string }
);

type CollectionRecordDocument = ServerDocument<CollectionRecordKind>;

/** Skips each document that fails validation, and yields to the UI while it works. */
async function parseDocuments<Kind extends SyncedKind>(
  kind: Kind,
  rawDocuments: RawDocument[],
): Promise<ServerDocument<Kind>[]> {
  const documents: ServerDocument<Kind>[] = [];
  await new LongTask().processItems(rawDocuments, ({ data }) => {
    const document = parseDocument(kind, data);
    if (document) {
      documents.push(document);
    }
  });
  return documents;
}

function getGameId(document: CollectionRecordDocument): string {
  return ('gameId' in document && document.gameId) || document.id;
}

/** Two listeners deliver in no fixed order, so a photo can arrive before its game. */
async function readMissingGames(
  { connection, storage }: SyncContext,
  collectionId: string,
  photos: CollectionRecordDocument[],
): Promise<ServerDocument<'game'>[]> {
  const { games } = storage.repository.getJournal();
  const gameIds = new Set(photos.filter(photo => !isTombstone(photo)).map(getGameId));
  const missingIds = [...gameIds].filter(gameId => !games.has(gameId));
  const path = getCollectionSubpath(collectionId, 'game');
  const documents = await Promise.all(
    missingIds.map(gameId =>
      connection.records
        .runTransaction(remote => remote.readDocument('game', path, gameId))
        .catch(error => (error instanceof InvalidDocumentError ? null : Promise.reject(error))),
    ),
  );
  return documents.filter(document => document !== null);
}

/** Returns the photos whose files can go. */
function applyCollectionRecord(
  transaction: JournalTransaction,
  collectionId: string,
  document: CollectionRecordDocument,
): readonly Photo[] {
  if ('collectionId' in document) {
    applyDocument(transaction, 'game', document);
    return [];
  }
  const game = transaction.findRecord('game', getGameId(document));
  if (game?.collectionId !== collectionId) {
    return [];
  }
  if (isTombstone(document)) {
    return applyTombstone(transaction, game, document);
  }
  applyDocument(transaction, 'photo', document);
  return [];
}

async function applyDocuments(
  context: SyncContext,
  source: ChangeSource,
  rawDocuments: RawDocument[],
): Promise<void> {
  if (!('collectionId' in source)) {
    const documents = await parseDocuments(source.kind, rawDocuments);
    return runLocalTransaction(context, transaction =>
      documents.forEach(document => applyDocument(transaction, source.kind, document)),
    );
  }
  const { kind, collectionId } = source;
  const documents = await parseDocuments(kind, rawDocuments);
  const games = kind === 'photo' ? await readMissingGames(context, collectionId, documents) : [];
  return runRemovalTransaction(context, transaction =>
    [...games, ...documents].flatMap(document =>
      applyCollectionRecord(transaction, collectionId, document),
    ),
  );
}

/** Stores `changes`, and then their cursor, so that an interrupted download repeats them. */
export async function applyRemoteChanges(
  context: SyncContext,
  source: ChangeSource,
  { documents, cursor }: RemoteChanges,
): Promise<void> {
  for (const chunk of splitIntoChunks(documents, DOCUMENTS_PER_TRANSACTION)) {
    await applyDocuments(context, source, chunk);
  }
  await runLocalTransaction(context, transaction => {
    const storedCursor = transaction.findRecord('syncCursor', source.path)?.syncedAt ?? 0;
    if (cursor !== null && cursor > storedCursor) {
      transaction.putRecord('syncCursor', { id: source.path, syncedAt: cursor });
    }
  });
}
