import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardActions } from '@/components/CardActions';
import { GameRowContent } from '@/components/GameRowContent';
import { getGamePhotos } from '@/domain/photos';
import type { Game } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useGameSummary } from '@/hooks/useGameSummary';
import { useJournal } from '@/hooks/useJournal';
import { useJournalActions } from '@/hooks/useJournalActions';
import { spacing } from '@/theme';

interface DeletedGameCardProps {
  game: Game;
  remainingDayCount: number;
}

const WARNING_DAY_COUNT = 3;

export function DeletedGameCard({ game, remainingDayCount }: DeletedGameCardProps): ReactElement {
  const journal = useJournal('photosByGameId');
  const journalActions = useJournalActions();
  const summary = useGameSummary(game);
  const confirmAction = useConfirmation();
  const { isRunning, runAction } = useAsyncAction();
  const photoCount = getGamePhotos(journal, game.id).length;
  const photoCountLabel = photoCount > 0 ? formatCount(photoCount, 'photo') : null;

  function restoreGame(): void {
    runAction('Couldn’t restore the game', () => journalActions.restoreGame(game.id));
  }

  function purgeGame(): void {
    runAction('Couldn’t delete the game', async () => {
      const subject = [summary.scoreLine, photoCountLabel].filter(Boolean).join(' and ');
      const isConfirmed = await confirmAction({
        title: 'Delete this game for good?',
        message: `${subject} will be erased. This can’t be undone.`,
        confirmLabel: 'Delete now',
      });
      if (isConfirmed) {
        await journalActions.purgeGame(game.id);
      }
    });
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <View accessible style={styles.details}>
        <GameRowContent game={game} summary={summary} />
        <View style={styles.counts}>
          <AppText
            variant="label"
            color={remainingDayCount <= WARNING_DAY_COUNT ? 'error' : 'text'}>
            {formatCount(remainingDayCount, 'day')} left
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {photoCountLabel}
          </AppText>
        </View>
      </View>
      <CardActions
        subject={`${summary.scoreLine}, ${summary.dateLabel}`}
        actions={[
          { label: 'Restore', icon: RotateCcw, onPress: restoreGame },
          { label: 'Delete now', icon: Trash, onPress: purgeGame, isDestructive: true },
        ]}
        isDisabled={isRunning}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
  details: { gap: spacing.sm, padding: spacing.md },
  counts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
