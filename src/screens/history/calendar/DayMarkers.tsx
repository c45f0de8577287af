import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ResultBadge } from '@/components/ResultBadge';
import type { CalendarDay } from '@/domain/calendar/calendarMonth';
import { colors, radius } from '@/theme';

const BADGE_SIZE = 20;
const MAX_MARKER_COUNT = 2;

/** A badge or a dot for each game. Where they would not fit, a count follows the first. */
export function DayMarkers({ results }: Pick<CalendarDay, 'results'>): ReactElement {
  const shownResults = results.length > MAX_MARKER_COUNT ? results.slice(0, 1) : results;
  const hiddenCount = results.length - shownResults.length;

  return (
    <View style={styles.row}>
      {shownResults.map((result, index) =>
        result ? (
          <ResultBadge key={index} result={result} size={BADGE_SIZE} />
        ) : (
          <View key={index} role="img" aria-label="Game" style={styles.dot} />
        ),
      )}
      {hiddenCount > 0 && (
        <AppText variant="overline" allowFontScaling={false} style={styles.count}>
          {`+${hiddenCount}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 1, height: BADGE_SIZE },
  dot: { width: 9, height: 9, margin: 2, borderRadius: radius.full, backgroundColor: colors.text },
  count: { letterSpacing: 0 },
});
