import { listReferringGames } from '@/domain/catalog/catalogUsage';
import { editRecord } from '@/domain/editRecord';
import { getRecord } from '@/domain/journal';
import type { CatalogKind, CatalogRecord } from '@/domain/records';
import { canEditGames } from '@/domain/roles';

import type { JournalTransaction } from './JournalTransaction';

/** A shared game's document embeds its catalog records, so participants see an edit through it. */
function enqueueSharedGames(
  transaction: JournalTransaction,
  kind: CatalogKind,
  recordId: string,
): void {
  const { journal } = transaction;
  for (const game of listReferringGames(journal.activeGames, kind, recordId)) {
    const { isShared } = getRecord(journal.collections, game.collectionId);
    if (isShared && canEditGames(journal, game.collectionId)) {
      transaction.enqueueRecord('game', game);
    }
  }
}

/** Saves `changes`, if any differ. A copy taken from a shared game then becomes the user's own. */
export function updateCatalogRecord(
  transaction: JournalTransaction,
  kind: CatalogKind,
  record: CatalogRecord,
  changes: Partial<CatalogRecord>,
): void {
  const editedRecord = editRecord(kind, record, changes, transaction.time);
  if (editedRecord === record) {
    return;
  }
  const { isEmbedded, ...ownRecord } = editedRecord;
  transaction.saveRecord(kind, ownRecord);

  const { name, metadata } = record.fieldUpdatedAt;
  if (ownRecord.fieldUpdatedAt.name !== name || ownRecord.fieldUpdatedAt.metadata !== metadata) {
    enqueueSharedGames(transaction, kind, record.id);
  }
}
