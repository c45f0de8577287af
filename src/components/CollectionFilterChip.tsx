import type { ReactElement } from 'react';

import { listCollections } from '@/domain/collections';
import { useJournal } from '@/hooks/useJournal';

import { FilterChip, type FilterChipProps } from './FilterChip';

/** Renders nothing while the filter is off and the journal has at most one collection. */
export function CollectionFilterChip({
  value,
  onChange,
}: Pick<FilterChipProps, 'value' | 'onChange'>): ReactElement | null {
  const collections = listCollections(useJournal('collections'));

  return collections.length > 1 || value !== undefined ? (
    <FilterChip
      label="Collection"
      allLabel="All collections"
      selectedLabel={collections.find(({ id }) => id === value)?.name}
      listOptions={() => collections.map(({ id, name }) => ({ value: id, label: name }))}
      value={value}
      onChange={onChange}
    />
  ) : null;
}
