import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Action } from '@/components/Action';
import { AppText } from '@/components/AppText';
import { colors, disabledStyle, pressedStyle, radius, spacing } from '@/theme';

interface AddPhotoButtonProps extends Required<Action> {
  isCompact: boolean;
  isDisabled: boolean;
}

export function AddPhotoButton({
  label,
  icon: Icon,
  onPress,
  isCompact,
  isDisabled,
}: AddPhotoButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isCompact && styles.compact,
        pressed && pressedStyle,
        isDisabled && disabledStyle,
      ]}>
      <View style={!isCompact && styles.iconBackground}>
        <Icon size={isCompact ? 20 : 24} color={colors.primary} />
      </View>
      <AppText variant="label" color="primary" align="center" style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  compact: { flexDirection: 'row', gap: 6, minHeight: 50, paddingVertical: spacing.xs },
  iconBackground: {
    padding: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.primaryContainer,
  },
  label: { flexShrink: 1 },
});
