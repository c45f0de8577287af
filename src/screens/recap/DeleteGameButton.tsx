import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { RETENTION_DAY_COUNT } from '@/domain/deletion';
import type { Game } from '@/domain/records';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useJournal } from '@/hooks/useJournal';
import { useJournalActions } from '@/hooks/useJournalActions';

export function DeleteGameButton({ game }: { game: Game }): ReactElement {
  const { collections } = useJournal('collections');
  const { deleteGame } = useJournalActions();
  const confirmAction = useConfirmation();
  const { runAction } = useAsyncAction();
  const navigation = useNavigation();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: collections.get(game.collectionId)?.isShared
        ? 'Delete this game for everyone?'
        : 'Delete this game?',
      message: `You can restore it and its photos from Recently Deleted on this phone for ${RETENTION_DAY_COUNT} days.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      await deleteGame(game.id);
      navigation.goBack();
    }
  }

  return (
    <Button
      variant="destructive"
      icon={Trash}
      label="Delete game"
      onPress={() => runAction('Couldn’t delete the game', confirmAndDelete)}
    />
  );
}
