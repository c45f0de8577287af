import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  /** Replaces `hint` and outlines the input in the error colour. */
  error?: string;
  hint?: string;
}

/** The label, outline and message around a form input. */
export function Field({
  label,
  error,
  hint,
  isFocused = false,
  children,
}: PropsWithChildren<FieldProps & { isFocused?: boolean }>): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View style={[styles.outline, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {children}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
});
