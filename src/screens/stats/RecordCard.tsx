import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { RecordBar } from '@/components/RecordBar';
import { TeamAvatar } from '@/components/TeamAvatar';
import { Ticket } from '@/components/Ticket';
import { describeUnscoredCount } from '@/domain/stats/statsText';
import type { TeamStats } from '@/domain/stats/teamStats';
import { formatCount } from '@/domain/text';
import { spacing } from '@/theme';

import { RecordDetails } from './RecordDetails';

interface RecordCardProps {
  teamStats: TeamStats;
  onOpenHistory: () => void;
}

export function RecordCard({ teamStats, onOpenHistory }: RecordCardProps): ReactElement {
  const { team, gameCount, record } = teamStats;
  const subtitle = [formatCount(gameCount, 'game'), describeUnscoredCount(record)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Ticket stub={<RecordDetails teamStats={teamStats} />}>
      <View style={styles.header}>
        <ListRow
          title={team.name}
          subtitle={subtitle}
          leading={<TeamAvatar name={team.name} />}
          onPress={gameCount > 0 ? onOpenHistory : undefined}
        />
      </View>
      <RecordBar teamName={team.name} record={record} />
    </Ticket>
  );
}

const styles = StyleSheet.create({
  // Cancels the row's own padding, which the ticket already has.
  header: { marginHorizontal: -spacing.lg, marginVertical: -spacing.md },
});
