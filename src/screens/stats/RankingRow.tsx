import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { TeamAvatar } from '@/components/TeamAvatar';
import { getQualifier } from '@/domain/catalog/catalogText';
import type { RankingEntry } from '@/domain/stats/rankRecords';
import { formatCount, formatNumber } from '@/domain/text';
import { colors, radius, spacing } from '@/theme';

interface RankingRowProps {
  entry: RankingEntry;
  /** The count at which the bar fills the row. */
  maxGameCount: number;
  onPress: (recordId: string) => void;
}

export function RankingRow({ entry, maxGameCount, onPress }: RankingRowProps): ReactElement {
  const { record, gameCount } = entry;
  const qualifier = getQualifier(record) ?? undefined;

  return (
    <View>
      <View style={[styles.bar, { width: `${(100 * gameCount) / maxGameCount}%` }]} />
      <ListRow
        title={record.name}
        subtitle={qualifier}
        value={formatNumber(gameCount)}
        leading={'level' in record ? <TeamAvatar name={record.name} size={34} /> : undefined}
        accessibilityLabel={[record.name, qualifier, formatCount(gameCount, 'game')]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onPress(record.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    opacity: 0.45,
    borderTopRightRadius: radius.sm,
    borderBottomRightRadius: radius.sm,
    backgroundColor: colors.primaryContainer,
  },
});
