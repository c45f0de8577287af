import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { StickyNote } from '@/components/StickyNote';
import { countResults, type CalendarMonth } from '@/domain/calendar/calendarMonth';
import { getIsoMonth, type IsoMonth } from '@/domain/calendar/months';
import type { Game } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { colors, spacing } from '@/theme';

interface MonthNotesProps {
  calendarMonth: CalendarMonth;
  /** The game to whose month an empty month links. */
  adjacentGame: Game | undefined;
  onChangeMonth: (month: IsoMonth) => void;
}

const RESULT_WORDS = [
  ['win', 'won'],
  ['draw', 'drawn'],
  ['loss', 'lost'],
] as const;

/** Returns text such as "2 won, 1 lost", which is empty if no game has a result. */
function describeResults(calendarMonth: CalendarMonth): string {
  return RESULT_WORDS.flatMap(([result, word]) => {
    const resultCount = countResults(calendarMonth, result);
    return resultCount > 0 ? `${resultCount}\u00a0${word}` : [];
  }).join(', ');
}

export function MonthNotes({
  calendarMonth,
  adjacentGame,
  onChangeMonth,
}: MonthNotesProps): ReactElement {
  const { formatDate } = useDateFormat();
  const gameCount = calendarMonth.games.length;
  const resultsLabel = describeResults(calendarMonth);

  return (
    <View style={styles.row}>
      <StickyNote tilt="left" style={styles.note}>
        <AppText variant="handwriting" style={styles.text}>
          {`${gameCount > 0 ? formatCount(gameCount, 'game') : 'No games'} this month`}
        </AppText>
      </StickyNote>
      {resultsLabel !== '' && (
        <StickyNote tone="green" tilt="right" style={styles.note}>
          <AppText variant="handwriting" style={styles.text}>
            {resultsLabel}
          </AppText>
        </StickyNote>
      )}
      {gameCount === 0 && adjacentGame && (
        <StickyNote
          tone="green"
          onPress={() => onChangeMonth(getIsoMonth(adjacentGame.date))}
          style={styles.note}>
          <AppText variant="label" color="onPrimaryContainer" style={styles.text}>
            {`Go to ${formatDate(adjacentGame.date, 'monthAndYear')}`}
          </AppText>
          <ArrowRight size={16} color={colors.onPrimaryContainer} />
        </StickyNote>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, padding: spacing.lg },
  note: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 48,
    padding: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
