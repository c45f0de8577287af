import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FavoritePhotoButton } from '@/components/FavoritePhotoButton';
import { PhotoCard } from '@/components/PhotoCard';
import { PhotoImage } from '@/components/PhotoImage';
import { formatAttribution } from '@/domain/attribution';
import type { Photo } from '@/domain/records';
import { useJournal } from '@/hooks/useJournal';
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
  const navigation = useNavigation();
  const attribution = formatAttribution(journal, collectionId, photo);
  const positionLabel = `${index + 1} of ${photoCount}`;

  function openViewer(): void {
    navigation.navigate('PhotoViewer', {
      source: { kind: 'game', gameId: photo.gameId },
      photoId: photo.id,
    });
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
          <FavoritePhotoButton
            photo={photo}
            label={`Mark favourite photo ${index + 1}`}
            color={photo.isFavorite ? 'error' : 'textSecondary'}
          />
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
