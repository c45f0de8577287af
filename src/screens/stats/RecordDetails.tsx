import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResultBadge } from '@/components/ResultBadge';
import { describeTeamRecord, formatTeamRecord } from '@/domain/stats/statsText';
import type { TeamStats } from '@/domain/stats/teamStats';
import { formatCount } from '@/domain/text';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { spacing } from '@/theme';

import { RecordDetail } from './RecordDetail';

interface RecordDetailsProps {
  teamStats: TeamStats;
}

const EMPTY_TEXT = 'None yet';

export function RecordDetails({ teamStats }: RecordDetailsProps): ReactElement {
  const { homeRecord, awayRecord, recentResults, longestWinStreak } = teamStats;
  const badgeSize = useIsNarrowLayout() ? 40 : 21;
  const streakText = longestWinStreak > 0 ? formatCount(longestWinStreak, 'win') : EMPTY_TEXT;

  return (
    <View style={styles.details}>
      <RecordDetail label="Home" description={describeTeamRecord(homeRecord)}>
        {formatTeamRecord(homeRecord)}
      </RecordDetail>
      <RecordDetail label="Away" description={describeTeamRecord(awayRecord)}>
        {formatTeamRecord(awayRecord)}
      </RecordDetail>
      <RecordDetail label="Best streak" description={streakText}>
        {streakText}
      </RecordDetail>
      <RecordDetail label="Last five" description={recentResults.join(', then ') || EMPTY_TEXT}>
        {recentResults.length > 0
          ? recentResults.map((result, index) => (
              <ResultBadge key={index} result={result} size={badgeSize} />
            ))
          : EMPTY_TEXT}
      </RecordDetail>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
});
