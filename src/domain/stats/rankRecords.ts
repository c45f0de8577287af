import { getRecord } from '../journal';
import type { CatalogRecord } from '../records';
import { compareStrings } from '../text';
import type { GameGroups } from './groupGames';

export interface RankingEntry<R extends CatalogRecord = CatalogRecord> {
  record: R;
  gameCount: number;
}

function compareEntries(left: RankingEntry, right: RankingEntry): number {
  return right.gameCount - left.gameCount || compareStrings(left.record.name, right.record.name);
}

/** Returns the records of `groups`, by descending game count and then by name. */
export function rankRecords<R extends CatalogRecord>(
  records: ReadonlyMap<string, R>,
  groups: GameGroups,
): RankingEntry<R>[] {
  return Array.from(groups, ([recordId, games]) => ({
    record: getRecord(records, recordId),
    gameCount: games.length,
  })).sort(compareEntries);
}

/** Returns the first `limit` entries of `rankRecords` without sorting the rest. */
export function listTopRecords<R extends CatalogRecord>(
  records: ReadonlyMap<string, R>,
  groups: GameGroups,
  limit: number,
): RankingEntry<R>[] {
  const entries: RankingEntry<R>[] = [];
  let minGameCount = 0;
  groups.forEach((games, recordId) => {
    if (games.length < minGameCount) {
      return;
    }
    const entry = { record: getRecord(records, recordId), gameCount: games.length };
    const index = entries.findLastIndex(other => compareEntries(other, entry) <= 0) + 1;
    if (index < limit) {
      entries.splice(index, 0, entry);
      minGameCount = entries.at(limit - 1)?.gameCount ?? 0;
    }
  });
  return entries.slice(0, limit);
}
