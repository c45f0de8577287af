import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Swords from 'lucide-react-native/icons/swords';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { StickyNote } from '@/components/StickyNote';
import { findMilestones, type Milestone } from '@/domain/milestones';
import { describeMilestone } from '@/domain/milestoneText';
import type { Game } from '@/domain/records';
import { useJournal } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import { colors, spacing } from '@/theme';

const MILESTONE_ICONS: Record<Milestone['kind'], LucideIcon> = {
  gameCount: Award,
  firstVenue: MapPin,
  firstTeam: Flag,
  headToHead: Swords,
};

export function MilestonesCard({ game }: { game: Game }): ReactElement | null {
  const journal = useJournal('activeGames', 'attendance', 'profile', 'teams', 'venues');
  const today = useToday();
  const milestones = useMemo(() => findMilestones(journal, game, today), [journal, game, today]);

  if (milestones.length === 0) {
    return null;
  }

  return (
    <StickyNote tone="green" style={styles.note}>
      <AppText role="heading" variant="overline" color="onPrimaryContainer">
        Milestones
      </AppText>
      {milestones.map((milestone, index) => {
        const Icon = MILESTONE_ICONS[milestone.kind];
        const { title, detail } = describeMilestone(journal, game, milestone);
        return (
          <View key={index} accessible style={styles.row}>
            <Icon size={22} color={colors.onPrimaryContainer} />
            <View style={styles.text}>
              <AppText variant="bodyStrong">{title}</AppText>
              {detail && <AppText variant="caption">{detail}</AppText>}
            </View>
          </View>
        );
      })}
    </StickyNote>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
