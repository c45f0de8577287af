import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GameRow } from '@/components/GameRow';
import { Sheet } from '@/components/Sheet';
import type { Game, IsoDate } from '@/domain/records';
import { canEditGames } from '@/domain/roles';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useJournal } from '@/hooks/useJournal';
import { spacing } from '@/theme';

interface DaySheetProps {
  date: IsoDate;
  games: readonly Game[];
  /** The collection filter, in which a new game starts. */
  collectionId: string | undefined;
  isFiltered: boolean;
  onClose: () => void;
}

const MAX_UNVIRTUALIZED_GAME_COUNT = 8;

export function DaySheet({
  date,
  games,
  collectionId,
  isFiltered,
  onClose,
}: DaySheetProps): ReactElement {
  const journal = useJournal('collections', 'participants', 'profile');
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const canLogGame = collectionId === undefined || canEditGames(journal, collectionId);
  const isEmpty = games.length === 0;
  const isVirtualized = games.length > MAX_UNVIRTUALIZED_GAME_COUNT;

  function openGame(gameId: string): void {
    onClose();
    navigation.navigate('Recap', { gameId });
  }

  function openEditor(): void {
    onClose();
    navigation.navigate('GameEditor', { date, collectionId });
  }

  function renderGame(game: Game, key?: number): ReactElement {
    return (
      <View key={key} style={styles.item}>
        <GameRow game={game} onPress={openGame} />
      </View>
    );
  }

  const logButton = (
    <Button
      variant={isEmpty ? 'primary' : 'secondary'}
      icon={Plus}
      label={isEmpty ? 'Log a game on this day' : 'Log another game'}
      onPress={openEditor}
    />
  );

  return (
    <Sheet
      title={formatDate(date, 'weekday')}
      onClose={onClose}
      isFullHeight={isVirtualized}
      footer={canLogGame && logButton}>
      {isVirtualized ? (
        <FlashList
          data={games}
          renderItem={({ item }) => renderGame(item)}
          contentContainerStyle={styles.list}
        />
      ) : (
        <View style={styles.shortList}>
          {games.map(renderGame)}
          {isEmpty && (
            <AppText color="textSecondary" style={styles.item}>
              {isFiltered ? 'No matching games on this day.' : 'No games on this day.'}
            </AppText>
          )}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  shortList: { marginBottom: -spacing.md },
  item: { paddingBottom: spacing.sm },
});
