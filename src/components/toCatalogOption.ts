import { describeCatalogRecord } from '@/domain/catalog/catalogText';
import type { CatalogRecord } from '@/domain/records';

import type { Option } from './OptionSheet';

export function toCatalogOption(record: CatalogRecord, gameCount?: number): Option<string> {
  return {
    value: record.id,
    label: record.name,
    description: describeCatalogRecord(record, gameCount),
    isFavorite: record.isFavorite,
  };
}
