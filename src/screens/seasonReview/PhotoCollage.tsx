import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GameCover } from '@/components/GameCover';
import { PhotoCard } from '@/components/PhotoCard';
import { PhotoImage } from '@/components/PhotoImage';
import { formatScoreLine, getTeamNames } from '@/domain/gameText';
import { getRecord } from '@/domain/journal';
import type { Game, Photo } from '@/domain/records';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useJournal } from '@/hooks/useJournal';
import { spacing } from '@/theme';

interface PhotoCollageProps {
  photos: readonly Photo[];
  /** The game whose drawn cover is shown if `photos` is empty. */
  fallbackGame: Game;
}

/** One large print, with the remaining photos overlapping its right edge. */
export function PhotoCollage({ photos, fallbackGame }: PhotoCollageProps): ReactElement {
  const { games, teams } = useJournal('games', 'teams');
  const { formatDate } = useDateFormat();
  const mainPhoto = photos.at(0);
  const mainGame = mainPhoto ? getRecord(games, mainPhoto.gameId) : fallbackGame;
  const sidePhotos = photos.slice(1);

  function renderPicture(game: Game, photo: Photo | undefined): ReactElement {
    const cover = (
      <GameCover {...getTeamNames(teams, game)} size={sidePhotos.length > 0 ? 'small' : 'large'} />
    );
    return photo ? (
      <PhotoImage
        photo={photo}
        size={photo === mainPhoto ? 'full' : 'thumbnail'}
        accessibilityLabel={`Photo of ${formatScoreLine(teams, game)}`}
        fallback={cover}
      />
    ) : (
      cover
    );
  }

  return (
    <View style={styles.collage}>
      <PhotoCard
        caption={formatDate(mainGame.date)}
        aspectRatio={sidePhotos.length > 0 ? 7 / 6 : 16 / 9}
        style={styles.mainPrint}>
        {renderPicture(mainGame, mainPhoto)}
      </PhotoCard>
      {sidePhotos.length > 0 && (
        <View style={styles.sideColumn}>
          {sidePhotos.map((photo, index) => (
            <PhotoCard
              key={photo.id}
              aspectRatio={4 / 3}
              style={index === 0 ? styles.upperPrint : styles.lowerPrint}>
              {renderPicture(getRecord(games, photo.gameId), photo)}
            </PhotoCard>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  collage: { flexDirection: 'row', alignItems: 'center', marginVertical: spacing.xs },
  mainPrint: { flex: 1, transform: [{ rotate: '-2deg' }] },
  sideColumn: { width: '42%', gap: spacing.xs, marginLeft: -spacing.sm },
  upperPrint: { transform: [{ rotate: '4deg' }] },
  lowerPrint: { transform: [{ rotate: '-3deg' }] },
});
