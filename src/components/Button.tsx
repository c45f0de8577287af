import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {
  colors,
  disabledStyle,
  MIN_TOUCH_SIZE,
  pressedStyle,
  radius,
  spacing,
  type ColorName,
} from '@/theme';

import type { Action } from './Action';
import { AppText } from './AppText';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'onPrimaryContainer',
  destructive: 'error',
  text: 'primary',
};

export function Button({
  label,
  onPress,
  icon: Icon,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const color = CONTENT_COLORS[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && pressedStyle,
        isDisabled && disabledStyle,
        style,
      ]}>
      {isBusy && (
        <View aria-hidden>
          <ActivityIndicator color={colors[color]} />
        </View>
      )}
      {!isBusy && Icon && <Icon size={20} strokeWidth={2.25} color={colors[color]} />}
      <AppText variant="bodyStrong" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primaryContainer },
  destructive: { borderWidth: 1, borderColor: colors.error, backgroundColor: colors.surface },
  text: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
