import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { GameCover } from '@/components/GameCover';
import { GameScoreCard } from '@/components/GameScoreCard';
import { PhotoCard } from '@/components/PhotoCard';
import { PhotoImage } from '@/components/PhotoImage';
import { getTeamNames } from '@/domain/gameText';
import type { Game, Photo } from '@/domain/records';
import { useJournal } from '@/hooks/useJournal';
import { spacing } from '@/theme';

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
    <>
      <PhotoCard
        size="large"
        tilt="left"
        aspectRatio={4 / 3}
        style={styles.print}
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
    </>
  );
}

const styles = StyleSheet.create({
  print: { marginTop: spacing.sm },
});
