import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { colors, radius, spacing } from '@/theme';

import { AppText } from './AppText';

export interface OptionContent {
  label: string;
  description?: string;
  isFavorite?: boolean;
  icon?: LucideIcon;
}

interface OptionRowProps {
  option: OptionContent;
  isSelected: boolean;
  leading?: ReactNode;
  onPress: () => void;
}

/** One choice in a single-choice list. */
export function OptionRow({ option, isSelected, leading, onPress }: OptionRowProps): ReactElement {
  const { label, description, isFavorite, icon: Icon } = option;
  const isNarrow = useIsNarrowLayout();

  return (
    <Pressable
      role="radio"
      aria-label={[label, description, isFavorite && 'favourite'].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}>
      {!isNarrow && (leading ?? (Icon && <Icon size={22} color={colors.primary} />))}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {isFavorite && <Star size={16} color={colors.primary} fill={colors.primary} />}
      {isSelected && <Check size={20} strokeWidth={3} color={colors.primary} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: colors.primaryContainer },
  pressed: { backgroundColor: colors.surfaceMuted },
  text: { flex: 1 },
});
