import { sortByName } from './catalog/catalogNames';
import { listFavorites } from './catalog/favorites';
import type { CatalogRecord, Game } from './records';

/**
 * Returns the unhidden `records`: favourites in the user's order, then those of `activeGames` by
 * latest game, then the rest by name.
 */
export function listPickerRecords<R extends CatalogRecord>(
  records: ReadonlyMap<string, R>,
  activeGames: readonly Game[],
): R[] {
  const rankedIds = new Set<string | null>(listFavorites(records).map(record => record.id));
  for (const game of activeGames) {
    rankedIds.add(game.homeTeamId).add(game.awayTeamId).add(game.leagueId).add(game.venueId);
  }
  const rankedRecords = [...rankedIds].flatMap(id => (id === null ? [] : (records.get(id) ?? [])));
  const unusedRecords = [...records.values()].filter(record => !rankedIds.has(record.id));
  return [...rankedRecords, ...sortByName(unusedRecords)].filter(record => !record.isHidden);
}
