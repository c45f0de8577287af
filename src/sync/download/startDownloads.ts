import type { RawDocument, RemoteChanges } from '@/api/RemoteRecords';
import {
  COLLECTIONS_PATH,
  getCollectionPath,
  getCollectionSubpath,
  getUserSubpath,
  type CollectionRecordKind,
} from '@/domain/cloud/paths';
import { CATALOG_KINDS } from '@/domain/records';

import { runLocalTransaction, type SyncContext } from '../SyncContext';
import { applyCollectionList, foldUnsyncedDefaults, isAccountDeleted } from './applyCollectionList';
import { applyParticipantList } from './applyParticipantList';
import { applyRemoteChanges, type ChangeSource } from './applyRemoteChanges';
import type { SubscriptionSet } from './SubscriptionSet';

/** Ends a session whose account was deleted on another device. */
export class AccountDeletedError extends Error {
  override name = 'AccountDeletedError';
}

function createCollectionSource(collectionId: string, kind: CollectionRecordKind): ChangeSource {
  return { kind, collectionId, path: getCollectionSubpath(collectionId, kind) };
}

/** Listens to the user's catalog, attendance and collections, and to the contents of each collection. */
export function startDownloads(
  context: SyncContext,
  subscriptions: SubscriptionSet,
  serverTime: number,
): void {
  const { userId } = context;
  const { records } = context.connection;
  const { repository } = context.storage;
  let isFirstList = true;

  function downloadChanges(source: ChangeSource, onCurrent?: () => void): void {
    const { path } = source;
    const cursor = repository.getJournal().syncCursors.get(path)?.syncedAt ?? 0;
    subscriptions.addSubscription<RemoteChanges>(
      path,
      observer => records.subscribeToChanges({ path, cursor, serverTime }, observer),
      async changes => {
        await applyRemoteChanges(context, source, changes);
        if (changes.isCurrent) {
          onCurrent?.();
        }
        return changes.isCurrent;
      },
    );
  }

  function downloadCollection(collectionId: string): void {
    subscriptions.addSubscription<RawDocument[]>(
      getCollectionSubpath(collectionId, 'participant'),
      observer => records.subscribeToParticipants(collectionId, observer),
      async documents => {
        await runLocalTransaction(context, transaction =>
          applyParticipantList(transaction, collectionId, documents),
        );
        return true;
      },
    );
    downloadChanges(createCollectionSource(collectionId, 'game'), () =>
      downloadChanges(createCollectionSource(collectionId, 'photo')),
    );
  }

  async function applyCollections(documents: RawDocument[]): Promise<boolean> {
    if (await isAccountDeleted(context, documents)) {
      throw new AccountDeletedError(`The server no longer has a collection of userId ${userId}`);
    }
    for (const collectionId of await applyCollectionList(context, documents)) {
      subscriptions.removeSubscriptions(`${getCollectionPath(collectionId)}/`);
    }
    if (isFirstList) {
      await runLocalTransaction(context, transaction =>
        foldUnsyncedDefaults(transaction, documents),
      );
      isFirstList = false;
    }
    const { collections } = repository.getJournal();
    documents.filter(({ id }) => collections.has(id)).forEach(({ id }) => downloadCollection(id));
    return true;
  }

  for (const kind of [...CATALOG_KINDS, 'attendance'] as const) {
    downloadChanges({ kind, path: getUserSubpath(userId, kind) });
  }
  subscriptions.addSubscription(
    COLLECTIONS_PATH,
    observer => records.subscribeToCollections(userId, observer),
    applyCollections,
  );
}
