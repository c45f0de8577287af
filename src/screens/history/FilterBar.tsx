import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { FilterChip } from '@/components/FilterChip';
import type { GameFilter } from '@/domain/filterGames';
import { useJournal } from '@/hooks/useJournal';

import { FILTER_FIELDS, type FilterField } from './filterFields';

interface FilterBarProps {
  filter: GameFilter;
  onChange: (filter: GameFilter) => void;
}

/** The filters in use come first, and the row restarts when they change, so they are in view. */
export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  const journal = useJournal(
    'activeGames',
    'collections',
    'participants',
    'profile',
    'teams',
    'leagues',
    'venues',
  );
  const activeFields = FILTER_FIELDS.filter(field => filter[field.key]);
  const inactiveFields = FILTER_FIELDS.filter(field => !filter[field.key]);

  function renderChip(field: FilterField): ReactElement {
    const value = filter[field.key];
    return (
      <FilterChip
        key={field.key}
        label={field.label}
        allLabel={field.allLabel}
        value={value}
        selectedLabel={value && field.getValueLabel(journal, value)}
        listOptions={() => field.listOptions(journal)}
        onChange={newValue => onChange({ ...filter, [field.key]: newValue })}
      />
    );
  }

  return (
    <ChipRow key={activeFields.map(field => field.key).join()}>
      {activeFields.map(renderChip)}
      {filter.isAttendedOnly && (
        <Chip
          label="I was there"
          accessibilityLabel="Remove filter: I was there"
          isSelected
          trailingIcon={X}
          onPress={() => onChange({ ...filter, isAttendedOnly: undefined })}
        />
      )}
      {inactiveFields.map(renderChip)}
    </ChipRow>
  );
}
