import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TeamRecord } from '@/domain/calculateTeamRecord';
import { describeTeamRecord } from '@/domain/stats/statsText';
import { formatNumber } from '@/domain/text';
import { colors, radius, spacing } from '@/theme';

import { AppText } from './AppText';

interface RecordBarProps {
  teamName: string;
  record: TeamRecord;
  isCompact?: boolean;
}

const SEGMENTS = [
  { key: 'winCount', label: 'Won', color: 'primary' },
  { key: 'drawCount', label: 'Drawn', color: 'textSecondary' },
  { key: 'lossCount', label: 'Lost', color: 'error' },
] as const;

/** A team's wins, draws and losses, as figures above a proportional bar. */
export function RecordBar({ teamName, record, isCompact = false }: RecordBarProps): ReactElement {
  return (
    <View accessible role="img" aria-label={`${teamName}: ${describeTeamRecord(record)}`}>
      <View style={styles.figures}>
        {SEGMENTS.map(({ key, label, color }) => (
          <View key={key} style={styles.figure}>
            <AppText variant={isCompact ? 'title' : 'largeTitle'} color={color}>
              {formatNumber(record[key])}
            </AppText>
            <AppText variant="overline" color="textSecondary" maxFontSizeMultiplier={1.5}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.bar}>
        {SEGMENTS.filter(({ key }) => record[key] > 0).map(({ key, color }) => (
          <View key={key} style={{ flex: record[key], backgroundColor: colors[color] }} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.sm },
  figure: { flexGrow: 1, alignItems: 'center' },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.surfaceMuted,
  },
});
