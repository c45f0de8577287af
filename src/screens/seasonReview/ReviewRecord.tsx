import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RecordBar } from '@/components/RecordBar';
import { TeamScoreRow } from '@/components/TeamScoreRow';
import type { TeamRecord } from '@/domain/calculateTeamRecord';
import type { Team } from '@/domain/records';
import { describeUnscoredCount } from '@/domain/stats/statsText';
import { spacing } from '@/theme';

interface ReviewRecordProps {
  team: Team;
  record: TeamRecord;
}

export function ReviewRecord({ team, record }: ReviewRecordProps): ReactElement {
  return (
    <View style={styles.record}>
      <TeamScoreRow name={team.name} score={null} isCompact />
      <RecordBar teamName={team.name} record={record} isCompact />
      {record.unscoredCount > 0 && (
        <AppText variant="handwritingSmall" color="textSecondary" align="right">
          and {describeUnscoredCount(record)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  record: { gap: spacing.xs },
});
