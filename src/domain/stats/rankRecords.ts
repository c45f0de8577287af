import { getRecord } from '../journal';
import type { CatalogRecord } from '../records';
import { compareStrings } from '../text';
import type { GameCounts } from './tallyGames';

export interface RankingEntry<R extends CatalogRecord = CatalogRecord> {
  record: R;
  gameCount: number;
}

function compareEntries(left: RankingEntry, right: RankingEntry): number {
  return right.gameCount - left.gameCount || compareStrings(left.record.name, right.record.name);
}

/** Returns the records of `counts`, by descending game count and then by name. */
export function rankRecords<R extends CatalogRecord>(
  records: ReadonlyMap<string, R>,
  counts: GameCounts,
): RankingEntry<R>[] {
  return Array.from(counts, ([recordId, { gameCount }]) => ({
    record: getRecord(records, recordId),
    gameCount,
  })).sort(compareEntries);
}

/** Returns the first `limit` entries of `rankRecords` without sorting the rest. */
export function listTopRecords<R extends CatalogRecord>(
  records: ReadonlyMap<string, R>,
  counts: GameCounts,
  limit: number,
): RankingEntry<R>[] {
  const entries: RankingEntry<R>[] = [];
  let minGameCount = 0;
  counts.forEach(({ gameCount }, recordId) => {
    if (gameCount < minGameCount) {
      return;
    }
    const entry = { record: getRecord(records, recordId), gameCount };
    const index = entries.findLastIndex(other => compareEntries(other, entry) <= 0) + 1;
    if (index < limit) {
      entries.splice(index, 0, entry);
      minGameCount = entries.at(limit - 1)?.gameCount ?? 0;
    }
  });
  return entries.slice(0, limit);
}
