import { NO_DELETION } from '@/domain/deletion';
import { getRecord, type Journal } from '@/domain/journal';
import type { LongTask } from '@/domain/LongTask';
import { toLocalPhoto } from '@/domain/photos';
import { CATALOG_KINDS, type CatalogKind, type SyncedKind } from '@/domain/records';
import type { JournalTransaction } from '@/storage/JournalTransaction';
import type { StoredRecordByKind } from '@/storage/storedRecords';
import { saveRestoredRecord } from '@/sync/saveRestoredRecord';

import { LIST_NAME_BY_KIND, type BackupManifest, type BackupRecord } from './BackupManifest';

/** A record of a backup, in the form in which this device stores it. */
export interface LocalRecord<Kind extends SyncedKind = SyncedKind> {
  kind: Kind;
  record: StoredRecordByKind[Kind];
  /** Whether the record is another person's to upload. */
  isForeign: boolean;
  omittedFields?: string[];
}

/** A list refers only to the lists before it. */
export interface LocalRecords {
  collections: LocalRecord<'collection'>[];
  catalog: LocalRecord<CatalogKind>[];
  games: LocalRecord<'game'>[];
  photos: LocalRecord<'photo'>[];
  attendance: LocalRecord<'attendance'>[];
}

/** Replaces the fields that describe the device that made the backup with this device's. */
export async function toLocalRecords(
  manifest: BackupManifest,
  journal: Journal,
  task: LongTask,
): Promise<LocalRecords> {
  const { accountUserId } = journal.profile;
  const isOtherUser = (userId: string | null): boolean =>
    userId !== null && userId !== accountUserId;
  const foreignCollectionIds = new Set(
    manifest.collections.filter(({ ownerUserId }) => isOtherUser(ownerUserId)).map(({ id }) => id),
  );

  const collections = manifest.collections.map(
    ({ syncState, omittedFields, ...collection }): LocalRecord<'collection'> => {
      const isForeign = foreignCollectionIds.has(collection.id);
      const record = {
        ...collection,
        isDefault: collection.isDefault && !isForeign,
        isShared: journal.collections.get(collection.id)?.isShared ?? collection.isShared,
      };
      return { kind: 'collection', record, isForeign };
    },
  );

  const catalog = CATALOG_KINDS.flatMap(kind => {
    const records: BackupRecord<CatalogKind>[] = manifest[LIST_NAME_BY_KIND[kind]];
    return records.map(({ omittedFields, ...record }) => ({
      kind,
      record,
      isForeign: record.isEmbedded === true,
      omittedFields,
    }));
  });

  const games = new Map<string, LocalRecord<'game'>>();
  await task.createSubtask(0, 0.2).processItems(manifest.games, ({ omittedFields, ...game }) => {
    games.set(game.id, {
      kind: 'game',
      record: game,
      isForeign: foreignCollectionIds.has(game.collectionId) && isOtherUser(game.createdBy),
      omittedFields,
    });
  });

  const photos: LocalRecord<'photo'>[] = [];
  await task.createSubtask(0.2, 1).processItems(manifest.photos, backupPhoto => {
    const { fileName, localUri, remotePath, uploadState, omittedFields, ...photo } = backupPhoto;
    const game = getRecord(games, photo.gameId).record;
    const isForeign = foreignCollectionIds.has(game.collectionId) && isOtherUser(photo.createdBy);
    const record = toLocalPhoto(
      {
        ...photo,
        // The transaction derives a deletion that the photo shares with its game.
        ...(photo.deletedAt === game.deletedAt && NO_DELETION),
        uploadBatchId: null,
      },
      isForeign ? 'uploaded' : 'none',
    );
    photos.push({ kind: 'photo', record, isForeign, omittedFields });
  });

  const attendance = manifest.attendance.map(
    ({ omittedFields, ...record }): LocalRecord<'attendance'> => ({
      kind: 'attendance',
      record,
      isForeign: false,
    }),
  );
  return { collections, catalog, games: [...games.values()], photos, attendance };
}

/** Stores a record that the journal lacks and, unless it is foreign, queues it as an explicit restore. */
export function insertLocalRecord(
  transaction: JournalTransaction,
  { kind, record, isForeign }: LocalRecord,
): void {
  if (isForeign) {
    transaction.putRecord(kind, record);
  } else {
    saveRestoredRecord(transaction, kind, record);
  }
}
