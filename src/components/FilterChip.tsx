import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { Chip } from './Chip';
import { OptionSheet, type Option } from './OptionSheet';

interface FilterChipProps<Value> {
  label: string;
  /** Label of the first choice, which sets `value` to null. */
  allLabel: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function FilterChip<Value>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;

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
          options={[{ value: null, label: allLabel }, ...options]}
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
