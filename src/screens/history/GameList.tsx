import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GameRow } from '@/components/GameRow';
import type { Game } from '@/domain/records';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useTabListRef } from '@/hooks/useTabListRef';
import { spacing } from '@/theme';

interface GameListProps {
  games: readonly Game[];
  header: ReactElement;
  /** The list returns to its top when this changes. */
  scrollResetKey: string;
  /** Renders above the row of `game`. */
  renderHeading?: (game: Game, index: number) => ReactNode;
}

export function GameList({
  games,
  header,
  scrollResetKey,
  renderHeading,
}: GameListProps): ReactElement {
  const navigation = useNavigation();
  const bottomClearance = useBottomClearance();
  const listRef = useTabListRef<Game>(scrollResetKey);

  return (
    <FlashList
      ref={listRef}
      data={games}
      keyExtractor={game => game.id}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          {renderHeading?.(item, index)}
          <GameRow game={item} onPress={gameId => navigation.navigate('Recap', { gameId })} />
        </View>
      )}
      ListHeaderComponent={header}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottomClearance }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
