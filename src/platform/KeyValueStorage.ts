/** The most keys that one `KeyValueStorage` call accepts (SQLite's bound-parameter limit). */
export const MAX_KEYS_PER_CALL = 999;

/** Persistent string storage. Each call is atomic; concurrent calls run in no defined order. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** A key that is not stored maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
