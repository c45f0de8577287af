import { groupByKey, splitIntoChunks } from '@/domain/arrays';
import { UserFacingError } from '@/domain/errors';
import type { Profile } from '@/domain/records';
import { MAX_KEYS_PER_CALL, type KeyValueStorage } from '@/platform/KeyValueStorage';

import {
  GENERATION_KEY,
  getProfileKey,
  getRecordKey,
  REMOVED_VALUE,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
} from './storageKeys';
import { STORED_KINDS, type RecordLists, type StoredRecord } from './storedRecords';

export interface StoredJournal {
  generation: number;
  /** Null at the first launch. */
  profile: Profile | null;
  records: Partial<RecordLists>;
}

async function readRecords(storage: KeyValueStorage, keys: string[]): Promise<StoredRecord[]> {
  const records: StoredRecord[] = [];
  for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
    const values = await storage.getMany(chunk);
    chunk.forEach(key => {
      const value = values[key];
      if (typeof value !== 'string') {
        throw new Error(`Storage lists key ${key} and returned no value for it`);
      }
      if (value !== REMOVED_VALUE) {
        records.push(JSON.parse(value));
      }
    });
  }
  return records;
}

/** Reads the current generation. Rejects on any unreadable record, so a result is always whole. */
export async function readStoredJournal(storage: KeyValueStorage): Promise<StoredJournal> {
  const header = await storage.getMany([SCHEMA_VERSION_KEY, GENERATION_KEY]);
  if (Number(header[SCHEMA_VERSION_KEY] ?? SCHEMA_VERSION) !== SCHEMA_VERSION) {
    throw new UserFacingError(
      'Your journal was saved by a newer version of Bleacherbook. Update the app to open it.',
    );
  }
  const generation = Number(header[GENERATION_KEY] ?? 0);
  const keysByPrefix = groupByKey(await storage.getAllKeys(), key =>
    key.slice(0, key.indexOf(':') + 1),
  );
  const records: Partial<RecordLists> = {};
  for (const kind of STORED_KINDS) {
    const keys = keysByPrefix.get(getRecordKey(generation, kind, '')) ?? [];
    Object.assign(records, { [kind]: await readRecords(storage, keys) });
  }
  const profileKey = getProfileKey(generation);
  const { [profileKey]: profileJson } = await storage.getMany([profileKey]);
  return { generation, profile: profileJson ? JSON.parse(profileJson) : null, records };
}
