import type { LongTask } from '@/domain/LongTask';
import type { CatalogRecord } from '@/domain/records';
import { normalizeName } from '@/domain/text';

function compareByPreference(left: CatalogRecord, right: CatalogRecord): number {
  return (
    Number(left.isHidden) - Number(right.isHidden) ||
    Number(right.isFavorite) - Number(left.isFavorite) ||
    Number(left.isEmbedded ?? false) - Number(right.isEmbedded ?? false)
  );
}

/** Looks up catalog records by normalized name in constant time. */
export class NameIndex<R extends CatalogRecord> {
  private readonly recordsByKey = new Map<string, R[]>();
  private readonly keysByName = new Map<string, string>();

  /** Returns `normalizeName(name)`, computed once per spelling. */
  getKey(name: string): string {
    const key = this.keysByName.get(name) ?? normalizeName(name);
    this.keysByName.set(name, key);
    return key;
  }

  /** Returns visible records before hidden ones, then favourites first, then the user's own. */
  listRecords(name: string): readonly R[] {
    return this.recordsByKey.get(this.getKey(name)) ?? [];
  }

  /** Returns `record`. */
  addRecord(record: R): R {
    const records = [...this.listRecords(record.name), record].sort(compareByPreference);
    this.recordsByKey.set(this.getKey(record.name), records);
    return record;
  }

  addRecords(records: ReadonlyMap<string, R>, task: LongTask): Promise<void> {
    return task.processItems([...records.values()], record => {
      this.addRecord(record);
    });
  }
}
