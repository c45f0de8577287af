import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { addMonths, MONTHS_PER_YEAR } from '@/domain/calendar/months';
import type { MonthlySeries } from '@/domain/stats/countGamesPerMonth';
import { formatCount } from '@/domain/text';
import { useDateFormat } from '@/hooks/useDateFormat';

import { BarChart } from './BarChart';
import {
  describeMonths,
  describeOverview,
  formatMonthRange,
  listMonthLabels,
  listYearLabels,
} from './chartText';

interface MonthlyChartProps {
  series: MonthlySeries;
}

const PAGE_SIZE = MONTHS_PER_YEAR;

/** Shows one page of `series`. A longer series gets an overview, in which a tap moves the page. */
export function MonthlyChart({ series }: MonthlyChartProps): ReactElement {
  const dateFormat = useDateFormat();
  const [requestedStartIndex, setRequestedStartIndex] = useState(Infinity);
  const maxStartIndex = Math.max(0, series.gameCounts.length - PAGE_SIZE);
  const startIndex = Math.max(0, Math.min(requestedStartIndex, maxStartIndex));
  const isPaged = maxStartIndex > 0;
  const maxGameCount = Math.max(...series.gameCounts);
  const page: MonthlySeries = {
    firstMonth: addMonths(series.firstMonth, startIndex),
    gameCounts: series.gameCounts.slice(startIndex, startIndex + PAGE_SIZE),
  };
  const pageGameCount = page.gameCounts.reduce((sum, gameCount) => sum + gameCount);

  return (
    <Card>
      <View style={styles.header}>
        <View accessible aria-live="polite" style={styles.title}>
          <AppText variant="bodyStrong">{formatCount(pageGameCount, 'game')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatMonthRange(dateFormat, page)}
          </AppText>
        </View>
        {isPaged && (
          <>
            <IconButton
              icon={ChevronLeft}
              label="Earlier months"
              color="primary"
              isDisabled={startIndex === 0}
              onPress={() => setRequestedStartIndex(startIndex - PAGE_SIZE)}
            />
            <IconButton
              icon={ChevronRight}
              label="Later months"
              color="primary"
              isDisabled={startIndex === maxStartIndex}
              onPress={() => setRequestedStartIndex(startIndex + PAGE_SIZE)}
            />
          </>
        )}
      </View>
      <BarChart
        values={page.gameCounts}
        maxValue={maxGameCount}
        labels={listMonthLabels(dateFormat, page)}
        plotHeight={120}
        description={describeMonths(dateFormat, page)}
      />
      {isPaged && (
        <>
          <AppText variant="caption" color="textSecondary">
            Over the years. Tap to look closer.
          </AppText>
          <BarChart
            values={series.gameCounts}
            maxValue={maxGameCount}
            labels={listYearLabels(series)}
            plotHeight={54}
            description={describeOverview(dateFormat, series)}
            highlightedRange={{ startIndex, length: PAGE_SIZE }}
            onPressIndex={index => setRequestedStartIndex(index - PAGE_SIZE / 2)}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
