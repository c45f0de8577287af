import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatCard } from '@/components/StatCard';
import { formatNumber } from '@/domain/text';
import { spacing } from '@/theme';

interface LabeledCount {
  label: string;
  /** Undefined while it is being counted. */
  count: number | undefined;
}

/** Two notes side by side, or one above the other if their figures do not fit. */
export function CountCards({ counts }: { counts: [LabeledCount, LabeledCount] }): ReactElement {
  return (
    <View style={styles.row}>
      {counts.map(({ label, count }, index) => (
        <StatCard
          key={index}
          value={count === undefined ? '…' : formatNumber(count)}
          label={label}
          tone={index === 0 ? 'yellow' : 'green'}
          tilt={index === 0 ? 'left' : 'right'}
          style={styles.card}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  card: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});
