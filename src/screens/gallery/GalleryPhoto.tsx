import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { PhotoCard } from '@/components/PhotoCard';
import { PhotoImage } from '@/components/PhotoImage';
import type { Photo } from '@/domain/records';
import { usePhotoCaption } from '@/hooks/usePhotoCaption';
import { colors, spacing, type Tilt } from '@/theme';

interface GalleryPhotoProps {
  photo: Photo;
  width: number;
  tilt: Tilt;
  onPress: (photo: Photo) => void;
}

export function GalleryPhoto({ photo, width, tilt, onPress }: GalleryPhotoProps): ReactElement {
  const { dateLabel, accessibilityLabel } = usePhotoCaption(photo);

  return (
    <PhotoCard
      tilt={tilt}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress(photo)}
      style={[styles.frame, { width }]}
      footer={
        <AppText
          variant="handwritingSmall"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.4}
          style={styles.date}>
          {dateLabel}
        </AppText>
      }>
      <PhotoImage photo={photo} size="thumbnail" />
      {photo.isFavorite && (
        <Heart size={22} color={colors.print} fill={colors.error} style={styles.heart} />
      )}
    </PhotoCard>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 2, padding: 6, paddingBottom: 2 },
  date: { fontSize: 17 },
  heart: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});
