import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatCard } from '@/components/StatCard';
import type { Stats } from '@/domain/stats/calculateStats';
import { formatNumber } from '@/domain/text';
import { spacing } from '@/theme';

interface TotalsProps {
  stats: Stats;
  onOpenHistory: () => void;
}

export function Totals({ stats, onOpenHistory }: TotalsProps): ReactElement {
  const { gameCount, venueCount, countryCount } = stats;

  return (
    <View style={styles.row}>
      <StatCard
        value={formatNumber(gameCount)}
        label={gameCount === 1 ? 'Game' : 'Games'}
        tilt="left"
        onPress={onOpenHistory}
        style={styles.note}
      />
      <StatCard
        value={formatNumber(venueCount)}
        label={venueCount === 1 ? 'Venue' : 'Venues'}
        tone="green"
        tilt="right"
        style={styles.note}
      />
      {countryCount > 0 && (
        <StatCard
          value={formatNumber(countryCount)}
          label={countryCount === 1 ? 'Country' : 'Countries'}
          tilt="left"
          style={styles.note}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  note: { flexGrow: 1, padding: spacing.sm, paddingLeft: spacing.md },
});
