import { createStore, delMany, getMany, keys as getKeys, setMany, type UseStore } from 'idb-keyval';

import type { KeyValueStorage } from '@/platform/KeyValueStorage';

export class BrowserKeyValueStorage implements KeyValueStorage {
  private readonly store: UseStore;

  constructor(deviceName: string) {
    this.store = createStore(`${deviceName}-records`, 'records');
  }

  getAllKeys(): Promise<string[]> {
    return getKeys<string>(this.store);
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    const values = await getMany<string | undefined>(keys, this.store);
    return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
  }

  setMany(entries: Record<string, string>): Promise<void> {
    return setMany(Object.entries(entries), this.store);
  }

  removeMany(keys: string[]): Promise<void> {
    return delMany(keys, this.store);
  }
}
