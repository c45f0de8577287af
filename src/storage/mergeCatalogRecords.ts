import { getReferenceChanges, listReferringGames } from '@/domain/catalog/catalogUsage';
import { getMergeChanges } from '@/domain/catalog/getMergeChanges';
import { listRecoverableGames } from '@/domain/deletion';
import { UserFacingError } from '@/domain/errors';
import type { CatalogKind, CatalogRecord, Game } from '@/domain/records';
import { getRole } from '@/domain/roles';
import { formatCount } from '@/domain/text';

import type { JournalTransaction } from './JournalTransaction';
import { updateCatalogRecord } from './updateCatalogRecord';

/** Returns text such as "2 games", or null if the user can see none of `headToHeadGames`. */
function describeVisibleGames(
  { journal, time }: JournalTransaction,
  headToHeadGames: Game[],
): string | null {
  const activeCount = headToHeadGames.filter(game => game.deletedAt === null).length;
  if (activeCount > 0) {
    return formatCount(activeCount, 'game');
  }
  const isRecoverable = listRecoverableGames(journal, time).some(game =>
    headToHeadGames.includes(game),
  );
  return isRecoverable ? 'a game in Recently Deleted' : null;
}

/**
 * Points the games that the user can edit, deleted ones included, at `target`, then hides `source`.
 * Throws if the two are teams that play each other.
 */
export function mergeCatalogRecords(
  transaction: JournalTransaction,
  kind: CatalogKind,
  source: CatalogRecord,
  target: CatalogRecord,
  sourceChanges: Partial<CatalogRecord> = {},
): void {
  if (source.id === target.id) {
    throw new RangeError(`source and target have the same id ${source.id}`);
  }
  const { journal } = transaction;
  const games = listReferringGames(journal.games.values(), kind, source.id);
  const headToHeadGames = listReferringGames(games, kind, target.id);
  const conflictDescription = describeVisibleGames(transaction, headToHeadGames);
  if (conflictDescription !== null) {
    throw new UserFacingError(
      `${source.name} and ${target.name} play each other in ${conflictDescription}, and a team can’t play itself.`,
    );
  }

  const targetChanges = getMergeChanges({ ...source, ...sourceChanges }, target);
  updateCatalogRecord(transaction, kind, target, targetChanges);
  for (const game of games) {
    // Unlike `canEditGames`, this includes the restorable games of a deleted collection.
    if (getRole(journal, game.collectionId) !== 'viewer' && !headToHeadGames.includes(game)) {
      transaction.updateRecord('game', game, getReferenceChanges(game, kind, source.id, target.id));
    }
  }
  // This is stored last, so an interrupted merge can be repeated.
  updateCatalogRecord(transaction, kind, source, { isHidden: true, isFavorite: false });
}
