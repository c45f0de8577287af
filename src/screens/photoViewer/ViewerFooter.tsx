import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import type { Photo } from '@/domain/records';
import { usePhotoCaption } from '@/hooks/usePhotoCaption';
import { MIN_TOUCH_SIZE, pressedStyle, spacing } from '@/theme';

import { ViewerBar } from './ViewerBar';

interface ViewerFooterProps {
  photo: Photo;
  index: number;
  photoCount: number;
  onShowPhoto: (index: number) => void;
  onOpenGame?: (gameId: string) => void;
}

export function ViewerFooter({
  photo,
  index,
  photoCount,
  onShowPhoto,
  onOpenGame,
}: ViewerFooterProps): ReactElement {
  const { scoreLine, dateLabel } = usePhotoCaption(photo);

  return (
    <ViewerBar edge="bottom">
      <IconButton
        icon={ChevronLeft}
        label="Previous photo"
        color="onPrimary"
        isDisabled={index === 0}
        onPress={() => onShowPhoto(index - 1)}
      />
      <View style={styles.caption}>
        <AppText variant="bodyStrong" color="onPrimary" align="center" numberOfLines={3}>
          {scoreLine}
        </AppText>
        <AppText variant="handwriting" color="border" align="center">
          {dateLabel}
        </AppText>
        {onOpenGame && (
          <Pressable
            role="button"
            aria-label="View game"
            onPress={() => onOpenGame(photo.gameId)}
            style={({ pressed }) => [styles.link, pressed && pressedStyle]}>
            <AppText variant="bodyStrong" color="primaryContainer">
              View game
            </AppText>
          </Pressable>
        )}
      </View>
      <IconButton
        icon={ChevronRight}
        label="Next photo"
        color="onPrimary"
        isDisabled={index === photoCount - 1}
        onPress={() => onShowPhoto(index + 1)}
      />
    </ViewerBar>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1, alignItems: 'center' },
  link: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
});
