import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { CalendarMonth } from '@/domain/calendar/calendarMonth';
import type { IsoDate } from '@/domain/records';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useToday';
import { colors, spacing } from '@/theme';

import { DayCell } from './DayCell';

interface MonthGridProps {
  weeks: CalendarMonth['weeks'];
  onSelectDate: (date: IsoDate) => void;
}

export function MonthGrid({ weeks, onSelectDate }: MonthGridProps): ReactElement {
  const today = useToday();
  const { formatDate } = useDateFormat();
  // The second week of a month always has all seven days.
  const weekdayNames = weeks[1].map(day => day && formatDate(day.date, 'shortWeekday'));

  return (
    <>
      <View aria-hidden style={styles.weekdays}>
        {weekdayNames.map((weekdayName, columnIndex) => (
          <AppText
            key={columnIndex}
            variant="overline"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.column}>
            {weekdayName}
          </AppText>
        ))}
      </View>
      {weeks.map((days, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {days.map((day, columnIndex) =>
            day ? (
              <DayCell
                key={columnIndex}
                day={day}
                isToday={day.date === today}
                onPress={onSelectDate}
              />
            ) : (
              <View key={columnIndex} style={styles.column} />
            ),
          )}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingTop: spacing.xs, paddingBottom: spacing.sm },
  week: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.surfaceMuted },
  column: { flex: 1 },
});
