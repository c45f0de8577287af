import type { ReactElement } from 'react';

import { LazyFilterChip, type FilterChoiceProps } from './LazyFilterChip';
import type { Option } from './OptionSheet';

interface FilterChipProps<Value> extends FilterChoiceProps<Value> {
  options: readonly Option<Value>[];
}

export function FilterChip<Value>({ options, ...chipProps }: FilterChipProps<Value>): ReactElement {
  return (
    <LazyFilterChip
      {...chipProps}
      selectedLabel={options.find(option => option.value === chipProps.value)?.label}
      listOptions={() => options}
    />
  );
}
