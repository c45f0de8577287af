import { listReferringGames } from '@/domain/catalog/catalogUsage';
import { getNextSortOrder } from '@/domain/catalog/favorites';
import { getCatalogRecords } from '@/domain/catalogRecords';
import { UserFacingError } from '@/domain/errors';
import { getRecord } from '@/domain/journal';
import type { CatalogKind, CatalogRecord } from '@/domain/records';
import { formatCount } from '@/domain/text';
import type { JournalTransaction } from '@/storage/JournalTransaction';
import { mergeCatalogRecords } from '@/storage/mergeCatalogRecords';
import { updateCatalogRecord } from '@/storage/updateCatalogRecord';

import type { StoreContext } from './StoreContext';

type CatalogChanges = Partial<CatalogRecord>;

/** Each action resolves once its change is stored and in the journal store. */
export interface CatalogActions {
  updateRecord: (kind: CatalogKind, recordId: string, changes: CatalogChanges) => Promise<void>;
  /** Stores `record` first if it is new. A new favourite is listed last. */
  setFavorite: (kind: CatalogKind, record: CatalogRecord, isFavorite: boolean) => Promise<void>;
  reorderFavorites: (kind: CatalogKind, orderedIds: readonly string[]) => Promise<void>;
  /** Rejects if an undeleted game refers to the record. */
  hideRecord: (kind: CatalogKind, recordId: string) => Promise<void>;
  /** `sourceChanges` are unsaved edits to the source, which the target gains if it lacks them. */
  mergeRecords: (
    kind: CatalogKind,
    sourceId: string,
    targetId: string,
    sourceChanges?: CatalogChanges,
  ) => Promise<void>;
}

function readRecord(
  { journal }: JournalTransaction,
  kind: CatalogKind,
  recordId: string,
): CatalogRecord {
  return getRecord(getCatalogRecords(journal, kind), recordId);
}

export function createCatalogActions({ storage }: StoreContext): CatalogActions {
  const { repository } = storage;
  return {
    updateRecord: (kind, recordId, changes) =>
      repository.runTransaction(transaction =>
        updateCatalogRecord(transaction, kind, readRecord(transaction, kind, recordId), changes),
      ),

    setFavorite: (kind, record, isFavorite) =>
      repository.runTransaction(transaction => {
        const storedRecord = transaction.findRecord(kind, record.id);
        if (!storedRecord) {
          transaction.insertRecord(kind, record);
        }
        const isListed = storedRecord?.isFavorite && !storedRecord.isHidden;
        const sortOrder = getNextSortOrder(getCatalogRecords(transaction.journal, kind));
        const changes =
          isFavorite && !isListed ? { isFavorite, isHidden: false, sortOrder } : { isFavorite };
        updateCatalogRecord(transaction, kind, storedRecord ?? record, changes);
      }),

    reorderFavorites: (kind, orderedIds) =>
      repository.runTransaction(transaction =>
        orderedIds.forEach((recordId, sortOrder) =>
          updateCatalogRecord(transaction, kind, readRecord(transaction, kind, recordId), {
            sortOrder,
          }),
        ),
      ),

    hideRecord: (kind, recordId) =>
      repository.runTransaction(transaction => {
        const record = readRecord(transaction, kind, recordId);
        const games = listReferringGames(transaction.journal.activeGames, kind, recordId);
        if (games.length > 0) {
          throw new UserFacingError(`${record.name} is in ${formatCount(games.length, 'game')}.`);
        }
        updateCatalogRecord(transaction, kind, record, { isHidden: true, isFavorite: false });
      }),

    mergeRecords: (kind, sourceId, targetId, sourceChanges) =>
      repository.runTransaction(transaction => {
        const source = readRecord(transaction, kind, sourceId);
        const target = readRecord(transaction, kind, targetId);
        mergeCatalogRecords(transaction, kind, source, target, sourceChanges);
      }),
  };
}
