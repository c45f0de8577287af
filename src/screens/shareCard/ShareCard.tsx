import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GameCover } from '@/components/GameCover';
import { GameScoreCard } from '@/components/GameScoreCard';
import { PhotoCard } from '@/components/PhotoCard';
import { PhotoImage } from '@/components/PhotoImage';
import { getTeamNames } from '@/domain/gameText';
import type { Game, Photo } from '@/domain/records';
import { useJournal } from '@/hooks/useJournal';
import { colors, spacing } from '@/theme';

interface ShareCardProps {
  game: Game;
  photo: Photo | null;
  includesNotes: boolean;
  includesSeat: boolean;
}

const MAX_NOTES_LINE_COUNT = 8;

/** The picture that is shared. */
export function ShareCard({
  game,
  photo,
  includesNotes,
  includesSeat,
}: ShareCardProps): ReactElement {
  const { teams } = useJournal('teams');
  const cover = <GameCover {...getTeamNames(teams, game)} size="large" />;

  return (
    <View style={styles.card}>
      <PhotoCard
        size="large"
        tilt="left"
        aspectRatio={4 / 3}
        footer={
          includesNotes && (
            <AppText variant="handwriting" numberOfLines={MAX_NOTES_LINE_COUNT}>
              {game.notes}
            </AppText>
          )
        }>
        {photo ? (
          <PhotoImage
            photo={photo}
            size="full"
            accessibilityLabel="Photo on the card"
            fallback={cover}
          />
        ) : (
          cover
        )}
      </PhotoCard>
      <GameScoreCard game={game} includesSeat={includesSeat} />
      <AppText variant="handwriting" color="onPrimary" align="center">
        From my Bleacherbook
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
    backgroundColor: colors.primary,
  },
});
