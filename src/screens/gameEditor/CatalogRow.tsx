import X from 'lucide-react-native/icons/x';
import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecordPickerProps } from '@/components/catalogPicker/CatalogPicker';
import { IconButton } from '@/components/IconButton';
import { spacing } from '@/theme';

import { TicketField, type TicketFieldProps } from './TicketField';

interface CatalogRowProps<R> extends Pick<TicketFieldProps, 'label' | 'placeholder' | 'icon'> {
  field: { value: R | null; onChange: (record: R | null) => void; onBlur: () => void };
  formatRecord: (record: R) => string;
  Picker: ComponentType<RecordPickerProps<R>>;
}

/** The optional venue or league of the game. */
export function CatalogRow<R>({
  field,
  formatRecord,
  Picker,
  ...fieldProps
}: CatalogRowProps<R>): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { label } = fieldProps;

  function selectRecord(record: R | null): void {
    setIsPickerOpen(false);
    field.onChange(record);
    // Marks the field as touched, so that a home team's suggestion does not replace the choice.
    field.onBlur();
  }

  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        icon={X}
        label={`Clear ${label.toLowerCase()}`}
        color="textSecondary"
        onPress={() => selectRecord(null)}
      />
    </View>
  );

  return (
    <>
      <TicketField
        {...fieldProps}
        value={field.value === null ? null : formatRecord(field.value)}
        trailing={field.value !== null && clearButton}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Picker
          title={label}
          selectedRecord={field.value}
          onSelect={selectRecord}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
