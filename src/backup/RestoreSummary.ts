import type { SyncedKind } from '@/domain/records';

import { BACKUP_KINDS } from './BackupManifest';

export type RestoreMode = 'merge' | 'replace';
export type RecordOutcome = 'added' | 'updated' | 'skipped';
export type OutcomeCounts = Record<SyncedKind, Record<RecordOutcome, number>>;

export interface RestoreSummary {
  mode: RestoreMode;
  outcomeCounts: OutcomeCounts;
  /** The backup's games that stay in this device's Recently Deleted. */
  recentlyDeletedGameCount: number;
  /** The backup's games that stay deleted and that this device cannot recover. */
  unrecoverableGameCount: number;
  /** The photos that were in the journal without an image and now have one. */
  filledImageCount: number;
  /** The photos whose image is neither in the backup nor on the device. */
  missingImageCount: number;
}

export function createOutcomeCounts(): OutcomeCounts {
  const entries = BACKUP_KINDS.map(kind => [kind, { added: 0, updated: 0, skipped: 0 }]);
  return Object.fromEntries(entries);
}
