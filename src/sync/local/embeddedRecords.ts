import { countGamesByRecordId } from '@/domain/catalog/catalogUsage';
import { getCatalogRecords } from '@/domain/catalogRecords';
import type { GameDocument } from '@/domain/cloud/documents';
import { embedCatalog, extractCatalog } from '@/domain/cloud/embeddedCatalog';
import { mergeRecord } from '@/domain/mergeRecord';
import { CATALOG_KINDS, type Game } from '@/domain/records';
import { canEditGames } from '@/domain/roles';
import type { JournalTransaction } from '@/storage/JournalTransaction';

/** Keeps the newest copy of each record in `document` that the user's own catalog lacks. */
export function applyEmbeddedCatalog(
  transaction: JournalTransaction,
  document: GameDocument,
): void {
  const catalog = extractCatalog(document);
  for (const kind of CATALOG_KINDS) {
    for (const copy of getCatalogRecords(catalog, kind).values()) {
      const local = transaction.findRecord(kind, copy.id);
      const record = local?.isEmbedded ? mergeRecord(kind, local, copy) : (local ?? copy);
      if (record !== local) {
        transaction.putRecord(kind, record);
      }
    }
  }
}

/** A catalog edit does not queue private games, so their documents can hold stale copies. */
export function enqueueGamesWithEditedCatalog(
  transaction: JournalTransaction,
  collectionId: string,
): void {
  const { journal } = transaction;

  function hasEditedCatalog(game: Game): boolean {
    return Object.values(embedCatalog(game, journal)).some(
      copy => copy !== null && (copy.fieldUpdatedAt.name > 0 || copy.fieldUpdatedAt.metadata > 0),
    );
  }

  if (canEditGames(journal, collectionId)) {
    [...journal.games.values()]
      .filter(game => game.collectionId === collectionId && hasEditedCatalog(game))
      .forEach(game => transaction.enqueueRecord('game', game));
  }
}

export function removeUnusedEmbeddedRecords(transaction: JournalTransaction): void {
  const games = [...transaction.journal.games.values()];
  for (const kind of CATALOG_KINDS) {
    const gameCounts = countGamesByRecordId(games, kind);
    for (const record of getCatalogRecords(transaction.journal, kind).values()) {
      if (record.isEmbedded && !gameCounts.has(record.id)) {
        transaction.removeRecord(kind, record);
      }
    }
  }
}
