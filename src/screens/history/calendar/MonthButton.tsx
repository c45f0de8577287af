import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { getDateInMonth, type IsoMonth } from '@/domain/calendar/months';
import { formatCount } from '@/domain/text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { colors, pressedStyle, radius, spacing } from '@/theme';

interface MonthButtonProps {
  month: IsoMonth;
  gameCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function MonthButton({
  month,
  gameCount,
  isSelected,
  onPress,
}: MonthButtonProps): ReactElement {
  const { formatDate } = useDateFormat();
  const date = getDateInMonth(month);
  const countLabel = formatCount(gameCount, 'game');

  return (
    <Pressable
      role="button"
      aria-label={`${formatDate(date, 'monthAndYear')}, ${countLabel}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        gameCount > 0 && styles.withGames,
        isSelected && styles.selected,
        pressed && pressedStyle,
      ]}>
      <AppText variant="bodyStrong">{formatDate(date, 'shortMonth')}</AppText>
      {gameCount > 0 && (
        <AppText
          variant="caption"
          color="onPrimaryContainer"
          align="center"
          maxFontSizeMultiplier={1.4}>
          {countLabel}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  withGames: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  selected: { borderWidth: 2, borderColor: colors.primary },
});
