import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';

import { colors, pressedStyle, spacing } from '@/theme';

import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';

interface SelectFieldProps extends FieldProps {
  value: string | null;
  placeholder: string;
  onPress: () => void;
  /** Shows a clear button while the field has a value. */
  onClear?: () => void;
  icon?: LucideIcon;
}

/** A form field that shows a choice and opens its picker. */
export function SelectField({
  value,
  placeholder,
  onPress,
  onClear,
  icon: Icon,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { label } = fieldProps;
  const hasValue = value !== null;
  const isClearable = hasValue && onClear !== undefined;

  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={hasValue ? `${label}: ${value}` : label}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={({ pressed }) => [styles.button, pressed && pressedStyle]}>
        {Icon && <Icon size={20} color={colors.textSecondary} />}
        <AppText
          variant={hasValue ? 'bodyStrong' : 'body'}
          color={hasValue ? 'text' : 'textSecondary'}
          numberOfLines={3}
          style={styles.value}>
          {value ?? placeholder}
        </AppText>
        {!isClearable && <ChevronDown size={20} color={colors.textSecondary} />}
      </Pressable>
      {isClearable && (
        <IconButton
          icon={X}
          label={`Clear ${label.toLowerCase()}`}
          color="textSecondary"
          onPress={onClear}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
