import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Chip } from './Chip';

interface ChipFieldProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  hint?: string;
}

/** A form field that shows all of its choices at once. */
export function ChipField<Value>({
  label,
  options,
  value,
  onChange,
  hint,
}: ChipFieldProps<Value>): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View role="group" aria-label={label} style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.label}
            label={option.label}
            accessibilityLabel={option.accessibilityLabel}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {hint ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
