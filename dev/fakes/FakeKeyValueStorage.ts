import { MAX_KEYS_PER_CALL, type KeyValueStorage } from '@/platform/KeyValueStorage';

/** The size of Android's cursor window; a larger value cannot be read back. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

function assertKeyCount(keyCount: number): void {
  if (keyCount > MAX_KEYS_PER_CALL) {
    throw new RangeError(`keyCount ${keyCount} exceeds ${MAX_KEYS_PER_CALL}`);
  }
}

function getEntryByteCount(key: string, value: string): number {
  const valueByteCount = Buffer.byteLength(value);
  if (valueByteCount > MAX_VALUE_BYTES) {
    throw new RangeError(
      `Value of key ${key} has ${valueByteCount} bytes; the limit is ${MAX_VALUE_BYTES}`,
    );
  }
  return Buffer.byteLength(key) + valueByteCount;
}

/** In-memory storage with AsyncStorage's limits. A call that rejects changes nothing. */
export class FakeKeyValueStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  /** Calls to `setMany` and `removeMany`, including those that an injected error rejected. */
  writeCount = 0;
  writtenByteCount = 0;
  private readError: Error | null = null;
  private writeFailure: { firstWriteNumber: number; error: Error } | null = null;

  /** Rejects every read until `clearFailures`. */
  failReads(error = new Error('Injected storage read failure')): void {
    this.readError = error;
  }

  /** Lets `successCount` more writes succeed, then rejects every write until `clearFailures`. */
  failWrites({ successCount = 0, error = new Error('Injected storage write failure') } = {}): void {
    this.writeFailure = { firstWriteNumber: this.writeCount + successCount + 1, error };
  }

  clearFailures(): void {
    this.readError = null;
    this.writeFailure = null;
  }

  async getAllKeys(): Promise<string[]> {
    this.beginRead();
    return [...this.entries.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    assertKeyCount(keys.length);
    this.beginRead();
    const values: Record<string, string | null> = {};
    for (const key of keys) {
      values[key] = this.entries.get(key) ?? null;
    }
    return values;
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    const pairs = Object.entries(entries);
    assertKeyCount(pairs.length);
    const byteCount = pairs.reduce((sum, [key, value]) => sum + getEntryByteCount(key, value), 0);
    this.beginWrite();
    for (const [key, value] of pairs) {
      this.entries.set(key, value);
    }
    this.writtenByteCount += byteCount;
  }

  async removeMany(keys: string[]): Promise<void> {
    assertKeyCount(keys.length);
    this.beginWrite();
    for (const key of keys) {
      this.entries.delete(key);
    }
  }

  private beginRead(): void {
    if (this.readError) {
      throw this.readError;
    }
  }

  private beginWrite(): void {
    this.writeCount += 1;
    if (this.writeFailure && this.writeCount >= this.writeFailure.firstWriteNumber) {
      throw this.writeFailure.error;
    }
  }
}
