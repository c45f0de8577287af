import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { GameCard } from '@/components/GameCard';
import { Screen } from '@/components/Screen';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SyncBanner } from '@/components/SyncBanner';
import { getHomeSections } from '@/domain/homeSections';
import type { Game } from '@/domain/records';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useJournal } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import type { TabScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { HomeHeader } from './HomeHeader';

const TITLE = 'Bleacherbook';
/** At the default text size. Larger text gets wider, and so fewer, columns. */
const MIN_COLUMN_WIDTH = 150;
const GRID_TILTS = ['left', 'right', 'right', 'left'] as const;

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { activeGames } = useJournal('activeGames');
  const today = useToday();
  const bottomClearance = useBottomClearance();
  const { width, fontScale } = useWindowDimensions();
  const sections = useMemo(() => getHomeSections(activeGames, today), [activeGames, today]);
  const listRef = useRef<FlashListRef<Game>>(null);
  useScrollToTop(listRef);

  function openGame(gameId: string): void {
    navigation.navigate('Recap', { gameId });
  }

  if (activeGames.length === 0) {
    return (
      <ScrollScreen title={TITLE}>
        <SyncBanner />
        <EmptyState
          illustration="stadium"
          title="Keep every game you go to"
          message="The score, the photos and the story of the day, in a private scrapbook. No account needed."
          action={{
            label: 'Log your first game',
            onPress: () => navigation.navigate('GameEditor'),
          }}
          secondaryAction={{
            label: 'Import a spreadsheet',
            onPress: () => navigation.navigate('CsvImport'),
          }}
        />
      </ScrollScreen>
    );
  }

  return (
    <Screen title={TITLE}>
      <SyncBanner />
      <FlashList
        ref={listRef}
        data={sections.earlierGames}
        keyExtractor={game => game.id}
        numColumns={Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * Math.max(1, fontScale))))}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <GameCard
            game={item}
            tilt={GRID_TILTS[index % GRID_TILTS.length]}
            onPress={openGame}
            style={styles.card}
          />
        )}
        ListHeaderComponent={<HomeHeader sections={sections} onOpenGame={openGame} />}
        contentContainerStyle={{ paddingHorizontal: spacing.sm, paddingBottom: bottomClearance }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.sm, marginTop: 20, marginBottom: spacing.xs },
});
