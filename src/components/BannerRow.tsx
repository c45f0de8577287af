import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, pressedStyle, radius, spacing, type ColorName } from '@/theme';

import { AppText } from './AppText';

interface BannerRowProps {
  icon: LucideIcon;
  text: string;
  background: ColorName;
  onPress: () => void;
}

/** A strip above a screen's scrolling content. `onPress` opens the full `text`, which it truncates. */
export function BannerRow({ icon: Icon, text, background, onPress }: BannerRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={text}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        { backgroundColor: colors[background] },
        pressed && pressedStyle,
      ]}>
      <Icon size={20} color={colors.text} />
      <AppText variant="label" numberOfLines={4} style={styles.text}>
        {text}
      </AppText>
      <ChevronRight size={18} color={colors.text} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  text: { flex: 1 },
});
