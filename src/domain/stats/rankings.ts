import { getRecord } from '../journal';
import type { CatalogRecord } from '../records';
import { compareStrings } from '../text';
import type { GamesByTeamId } from './teamStats';

/** The number of games of each catalog record, by record id. */
export type GameCounts = ReadonlyMap<string, number>;

export interface RankingEntry<R extends CatalogRecord = CatalogRecord> {
  record: R;
  gameCount: number;
}

export function countTeamGames(gamesByTeamId: GamesByTeamId): GameCounts {
  const gameCounts = new Map<string, number>();
  gamesByTeamId.forEach((games, teamId) => gameCounts.set(teamId, games.length));
  return gameCounts;
}

/** Returns the first `limit` records of `gameCounts`, by descending count and then by name. */
export function rankRecords<R extends CatalogRecord>(
  records: ReadonlyMap<string, R>,
  gameCounts: GameCounts,
  limit = gameCounts.size,
): RankingEntry<R>[] {
  // A typed array sorts natively, so the comparator below runs only on entries that can qualify.
  const minGameCount = new Uint32Array([...gameCounts.values()]).sort().reverse()[limit - 1] ?? 0;
  const entries: RankingEntry<R>[] = [];
  gameCounts.forEach((gameCount, recordId) => {
    if (gameCount >= minGameCount) {
      entries.push({ record: getRecord(records, recordId), gameCount });
    }
  });
  return entries
    .sort(
      (left, right) =>
        right.gameCount - left.gameCount || compareStrings(left.record.name, right.record.name),
    )
    .slice(0, limit);
}
