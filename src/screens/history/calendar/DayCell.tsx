import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import type { CalendarDay } from '@/domain/calendar/calendarMonth';
import type { IsoDate } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { colors, radius, spacing } from '@/theme';

import { DayMarkers } from './DayMarkers';

interface DayCellProps {
  day: CalendarDay;
  isToday: boolean;
  onPress: (date: IsoDate) => void;
}

export function DayCell({ day: { date, results }, isToday, onPress }: DayCellProps): ReactElement {
  const { formatDate } = useDateFormat();
  const hasGames = results.length > 0;
  const labelParts = [
    formatDate(date, 'full'),
    isToday && 'today',
    hasGames ? formatCount(results.length, 'game') : 'no games',
    ...results,
  ];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(date)}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}>
      <AppText
        variant={hasGames || isToday ? 'label' : 'caption'}
        color={hasGames || isToday ? 'text' : 'textSecondary'}
        align="center"
        // Two digits fill a 44 pt cell at this scale.
        maxFontSizeMultiplier={2}
        style={isToday && styles.today}>
        {Number(date.slice(-2))}
      </AppText>
      {hasGames && <DayMarkers results={results} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: 52,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  today: {
    minWidth: spacing.xxl,
    paddingHorizontal: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.primaryContainer,
  },
});
