import type { StoredKind } from './storedRecords';

/** The version of the key layout and record shapes that this release reads and writes. */
export const SCHEMA_VERSION = 1;

export const SCHEMA_VERSION_KEY = 'schemaVersion';
/** Points to the generation of keys that holds the journal. Absent until the first Replace. */
export const GENERATION_KEY = 'generation';
export const DRAFTS_KEY = 'gameDrafts';

/**
 * Stands for a removed record. `setMany` and `removeMany` are not atomic together, so a removal is
 * first written as this value, in the same call as the other changes.
 */
export const REMOVED_VALUE = '';

export function getProfileKey(generation: number): string {
  return `${generation}/profile`;
}

export function getRecordKey(generation: number, kind: StoredKind, id: string): string {
  return `${generation}/${kind}:${id}`;
}

/** Returns whether `key` belongs to a generation other than `generation`. */
export function isStaleKey(key: string, generation: number): boolean {
  return /^\d+\//.test(key) && !key.startsWith(`${generation}/`);
}
