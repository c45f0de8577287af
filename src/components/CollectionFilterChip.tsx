import type { ReactElement } from 'react';

import { useJournal } from '@/hooks/useJournal';

import { listCollectionOptions } from './collectionOptions';
import { FilterChip, type FilterChipProps } from './FilterChip';

/** Renders nothing while the filter is off and the journal has at most one collection. */
export function CollectionFilterChip({
  value,
  onChange,
}: Pick<FilterChipProps, 'value' | 'onChange'>): ReactElement | null {
  const options = listCollectionOptions(useJournal('collections', 'participants', 'profile'));

  return options.length > 1 || value !== undefined ? (
    <FilterChip
      label="Collection"
      allLabel="All collections"
      selectedLabel={options.find(option => option.value === value)?.label}
      listOptions={() => options}
      value={value}
      onChange={onChange}
    />
  ) : null;
}
