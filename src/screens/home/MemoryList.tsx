import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { GameCard } from '@/components/GameCard';
import type { HomeSections } from '@/domain/homeSections';
import type { Game } from '@/domain/records';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { spacing } from '@/theme';

import { HomeHeader } from './HomeHeader';

/** At the default text size. Larger text gets wider, and so fewer, columns. */
const MIN_COLUMN_WIDTH = 160;
/** Less than FlashList's default of 250, since each row of cards mounts about 30 host views. */
const DRAW_DISTANCE = 90;
const GRID_TILTS = ['left', 'right', 'right', 'left'] as const;

export function MemoryList({ sections }: { sections: HomeSections }): ReactElement {
  const navigation = useNavigation();
  const bottomClearance = useBottomClearance();
  const { width, fontScale } = useWindowDimensions();
  const listRef = useRef<FlashListRef<Game>>(null);
  useScrollToTop(listRef);

  function openGame(gameId: string): void {
    navigation.navigate('Recap', { gameId });
  }

  return (
    <FlashList
      ref={listRef}
      data={sections.earlierGames}
      keyExtractor={game => game.id}
      numColumns={Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * Math.max(1, fontScale))))}
      drawDistance={DRAW_DISTANCE}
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
  );
}

const styles = StyleSheet.create({
  card: { margin: spacing.sm, marginTop: spacing.lg },
});
