import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import {
  colors,
  disabledStyle,
  MIN_TOUCH_SIZE,
  pressedStyle,
  radius,
  type ColorName,
} from '@/theme';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Fills the icon. Omit it for a button that is not a toggle. */
  isSelected?: boolean;
  isDisabled?: boolean;
  variant?: 'plain' | 'surface' | 'overlay';
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'overlay' ? 'onPrimary' : 'text',
  isSelected,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && pressedStyle,
        isDisabled && disabledStyle,
      ]}>
      <Icon size={22} color={colors[color]} fill={isSelected ? colors[color] : 'none'} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  plain: {},
  surface: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  overlay: { backgroundColor: colors.scrim },
});
