import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatCard } from '@/components/StatCard';
import { spacing } from '@/theme';

interface ContentCountsProps {
  /** Each is undefined while it is being counted. */
  gameCount?: number;
  photoCount?: number;
}

export function ContentCounts({ gameCount, photoCount }: ContentCountsProps): ReactElement {
  return (
    <View style={styles.row}>
      <StatCard
        value={gameCount?.toLocaleString('en') ?? '…'}
        label={gameCount === 1 ? 'Game' : 'Games'}
        tilt="left"
        style={styles.card}
      />
      <StatCard
        value={photoCount?.toLocaleString('en') ?? '…'}
        label={photoCount === 1 ? 'Photo' : 'Photos'}
        tone="green"
        tilt="right"
        style={styles.card}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  card: { flex: 1 },
});
