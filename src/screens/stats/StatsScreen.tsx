import { useScrollToTop } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { removeStaleIds, type GameFilter } from '@/domain/filterGames';
import { CATALOG_KINDS } from '@/domain/records';
import { calculateStats, type StatsScope } from '@/domain/stats/calculateStats';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useJournal } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import type { TabScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { MonthlyChart } from './chart/MonthlyChart';
import { EmptyStats } from './EmptyStats';
import { PaceNote } from './PaceNote';
import { RankingSection } from './RankingSection';
import { RecordSection } from './RecordSection';
import { ScopeBar } from './ScopeBar';
import { SeasonReviewSection } from './SeasonReviewSection';
import { Totals } from './Totals';

export function StatsScreen({ navigation }: TabScreenProps<'Stats'>): ReactElement {
  const journal = useJournal(
    'activeGames',
    'attendance',
    'collections',
    'leagues',
    'profile',
    'teams',
    'venues',
  );
  const today = useToday();
  const bottomClearance = useBottomClearance();
  const scrollRef = useRef<ScrollView>(null);
  const [chosenScope, setChosenScope] = useState<StatsScope>({});
  const scope = useMemo(
    (): StatsScope => removeStaleIds(journal, chosenScope),
    [chosenScope, journal],
  );
  const stats = useMemo(() => calculateStats(journal, scope, today), [journal, scope, today]);
  const paceNote = stats.lifetimePace && <PaceNote {...stats.lifetimePace} />;
  useScrollToTop(scrollRef);

  function openHistory(filter: GameFilter = {}): void {
    navigation.navigate('History', { filter: { ...scope, ...filter, isAttendedOnly: true } });
  }

  return (
    <Screen
      title="Stats"
      headerAction={
        <Chip
          label="Venue map"
          icon={MapIcon}
          onPress={() => navigation.navigate('VenueMap', scope)}
        />
      }>
      {journal.activeGames.length > 0 && <ScopeBar scope={scope} onChange={setChosenScope} />}
      <ScrollView
        ref={scrollRef}
        // The sheets are descendants, and a tap on a search result must not only close the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottomClearance }]}>
        {stats.monthlySeries ? (
          <>
            <Totals stats={stats} onOpenHistory={openHistory} />
            <RecordSection stats={stats} onOpenHistory={openHistory} />
            <Section title="Games per month">
              <MonthlyChart
                key={`${scope.season} ${scope.collectionId}`}
                series={stats.monthlySeries}
              />
            </Section>
            {paceNote}
            <SeasonReviewSection seasons={stats.recentSeasons} collectionId={scope.collectionId} />
            {CATALOG_KINDS.map(kind => (
              <RankingSection
                key={kind}
                kind={kind}
                ranking={stats.rankings[kind]}
                onOpenHistory={openHistory}
              />
            ))}
          </>
        ) : (
          <>
            <EmptyStats scope={scope} onClearScope={() => setChosenScope({})} />
            {paceNote}
          </>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
