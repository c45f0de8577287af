import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { Chip } from './Chip';
import { OptionSheet, type Option } from './OptionSheet';

export interface FilterChipProps {
  label: string;
  /** Label of the first choice, which sets `value` to undefined. */
  allLabel: string;
  selectedLabel: string | undefined;
  /** Called only while the sheet is open. */
  listOptions: () => readonly Option<string>[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

export function FilterChip({
  label,
  allLabel,
  selectedLabel,
  listOptions,
  value,
  onChange,
}: FilterChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        accessibilityLabel={`${label}: ${selectedLabel ?? allLabel}`}
        isSelected={value !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={[{ value: undefined, label: allLabel }, ...listOptions()]}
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
