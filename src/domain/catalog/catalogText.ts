import type { CatalogRecord } from '../records';
import { TEAM_LEVEL_LABELS } from '../teamLevels';
import { formatCount } from '../text';

/** Returns what tells `record` from another of its name: a team's level or a venue's city. */
export function getQualifier(record: CatalogRecord): string | null {
  if ('level' in record) {
    return TEAM_LEVEL_LABELS[record.level];
  }
  return 'city' in record ? record.city : null;
}

/** Returns text such as "College · 12 games". */
export function describeCatalogRecord(record: CatalogRecord, gameCount = 0): string {
  const usage = gameCount === 0 ? 'No games yet' : formatCount(gameCount, 'game');
  return [getQualifier(record), usage].filter(Boolean).join(' · ');
}
