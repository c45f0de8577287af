import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { PhotoCard } from '@/components/PhotoCard';
import { PhotoImage } from '@/components/PhotoImage';
import { formatAttribution } from '@/domain/attribution';
import type { Photo } from '@/domain/records';
import { canEditGames } from '@/domain/roles';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useJournal } from '@/hooks/useJournal';
import { useJournalActions } from '@/hooks/useJournalActions';
import { MIN_TOUCH_SIZE, pressedStyle, spacing } from '@/theme';

interface CarouselPhotoProps {
  photo: Photo;
  collectionId: string;
  index: number;
  photoCount: number;
}

export function CarouselPhoto({
  photo,
  collectionId,
  index,
  photoCount,
}: CarouselPhotoProps): ReactElement {
  const journal = useJournal('collections', 'participants', 'profile');
  const { setPhotoFavorite } = useJournalActions();
  const { runAction } = useAsyncAction();
  const navigation = useNavigation();
  const attribution = formatAttribution(journal, collectionId, photo);
  const positionLabel = `${index + 1} of ${photoCount}`;

  function openViewer(): void {
    navigation.navigate('PhotoViewer', {
      source: { kind: 'game', gameId: photo.gameId },
      photoId: photo.id,
    });
  }

  function toggleFavorite(): void {
    runAction('Couldn’t change the favourite', () => setPhotoFavorite(photo, !photo.isFavorite));
  }

  return (
    <PhotoCard
      size="large"
      aspectRatio={4 / 3}
      tilt={index % 2 === 0 ? 'left' : 'right'}
      footer={
        <View style={styles.footer}>
          <View style={styles.caption}>
            <AppText variant="handwriting">
              {photo.isFavorite ? `${positionLabel}, a favourite` : positionLabel}
            </AppText>
            {attribution && (
              <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                {attribution}
              </AppText>
            )}
          </View>
          {canEditGames(journal, collectionId) && (
            <IconButton
              icon={Heart}
              label={`Mark favourite photo ${index + 1}`}
              color={photo.isFavorite ? 'error' : 'textSecondary'}
              isSelected={photo.isFavorite}
              onPress={toggleFavorite}
            />
          )}
        </View>
      }>
      <Pressable
        role="button"
        aria-label={`Open photo ${positionLabel}`}
        onPress={openViewer}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && pressedStyle]}>
        <PhotoImage photo={photo} size="full" />
      </Pressable>
    </PhotoCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.xs,
  },
  caption: { flex: 1 },
});
