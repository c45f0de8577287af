import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { Chip } from './Chip';
import { OptionSheet, type Option } from './OptionSheet';

export interface FilterChoiceProps<Value> {
  label: string;
  /** Label of the first choice, which sets `value` to null. */
  allLabel: string;
  value: Value | null;
  onChange: (value: Value | null) => void;
}

interface LazyFilterChipProps<Value> extends FilterChoiceProps<Value> {
  selectedLabel: string | undefined;
  listOptions: () => readonly Option<Value>[];
}

/** A filter chip that calls `listOptions` only while its sheet is open. */
export function LazyFilterChip<Value>({
  label,
  allLabel,
  selectedLabel,
  listOptions,
  value,
  onChange,
}: LazyFilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        accessibilityLabel={`${label}: ${selectedLabel ?? allLabel}`}
        isSelected={value !== null}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | null>
          title={label}
          options={[{ value: null, label: allLabel }, ...listOptions()]}
          selectedValue={value}
          onSelect={selectedValue => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
