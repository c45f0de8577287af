import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { canEditGames } from '@/domain/roles';
import { useJournal } from '@/hooks/useJournal';

export function RecapHeaderActions({ gameId }: { gameId: string }): ReactElement | null {
  const journal = useJournal('games', 'collections', 'participants', 'profile');
  const navigation = useNavigation();
  const game = journal.games.get(gameId);

  if (game?.deletedAt !== null) {
    return null;
  }

  return (
    <View style={styles.actions}>
      <IconButton
        icon={Share}
        label="Share card"
        onPress={() => navigation.navigate('ShareCard', { gameId })}
      />
      {canEditGames(journal, game.collectionId) && (
        <IconButton
          icon={Pencil}
          label="Edit game"
          onPress={() => navigation.navigate('GameEditor', { gameId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
