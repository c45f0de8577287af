import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { GameFilter } from '@/domain/filterGames';
import type { TeamStats } from '@/domain/stats/teamStats';
import { spacing } from '@/theme';

import { RecordCard } from './RecordCard';

interface RecordCarouselProps {
  items: readonly TeamStats[];
  onOpenHistory: (filter: GameFilter) => void;
}

const CARD_GAP = spacing.sm;

export function RecordCarousel({ items, onOpenHistory }: RecordCarouselProps): ReactElement {
  const contentWidth = useWindowDimensions().width - 2 * spacing.lg;
  // A narrower card leaves the edge of the next one in view.
  const cardWidth = items.length > 1 ? contentWidth - spacing.lg : contentWidth;

  return (
    <FlatList
      horizontal
      data={items}
      keyExtractor={item => item.team.id}
      renderItem={({ item }) => (
        <View style={[styles.item, { width: cardWidth }]}>
          <RecordCard
            teamStats={item}
            onOpenHistory={() => onOpenHistory({ teamId: item.team.id })}
          />
        </View>
      )}
      initialNumToRender={3}
      windowSize={3}
      snapToInterval={cardWidth + CARD_GAP}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { paddingLeft: spacing.lg, paddingRight: spacing.lg - CARD_GAP },
  item: { marginRight: CARD_GAP },
});
