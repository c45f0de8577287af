import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GameCover } from '@/components/GameCover';
import { PhotoCard } from '@/components/PhotoCard';
import { getTeamNames } from '@/domain/gameText';
import type { Game } from '@/domain/records';
import { formatDaysUntil } from '@/domain/relativeDates';
import { useJournal } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

interface CoverCardProps {
  game: Game;
  /** Omitted if the user cannot edit the game. */
  onAddPhotos?: () => void;
}

/** Replaces the carousel for a game with no photos. */
export function CoverCard({ game, onAddPhotos }: CoverCardProps): ReactElement {
  const { teams } = useJournal('teams');
  const today = useToday();

  return (
    <PhotoCard
      size="large"
      tilt="left"
      aspectRatio={16 / 9}
      style={styles.card}
      footer={
        <View style={styles.footer}>
          <AppText variant="handwriting">
            {game.date > today ? formatDaysUntil(game.date, today) : 'No photos yet'}
          </AppText>
          {onAddPhotos && (
            <Button variant="text" icon={ImagePlus} label="Add photos" onPress={onAddPhotos} />
          )}
        </View>
      }>
      <GameCover {...getTeamNames(teams, game)} size="large" />
    </PhotoCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.xs,
  },
});
