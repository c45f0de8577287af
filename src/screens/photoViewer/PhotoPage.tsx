import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { PhotoImage } from '@/components/PhotoImage';
import type { Photo } from '@/domain/records';
import { usePhotoCaption } from '@/hooks/usePhotoCaption';

import { useLivePhoto } from './useLivePhoto';
import { getZoom, type ZoomValues } from './useZoomValues';
import { fitSize, NO_ZOOM, type Size } from './zoomGeometry';

interface PhotoPageProps {
  photo: Photo;
  index: number;
  isCurrent: boolean;
  viewport: Size;
  pageWidth: number;
  position: SharedValue<number>;
  zoomValues: ZoomValues;
}

export function PhotoPage({
  photo,
  index,
  isCurrent,
  viewport,
  pageWidth,
  position,
  zoomValues,
}: PhotoPageProps): ReactElement {
  const livePhoto = useLivePhoto(photo);
  const { accessibilityLabel } = usePhotoCaption(livePhoto ?? photo);
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? getZoom(zoomValues) : NO_ZOOM;
    const pageOffset = (index - position.get()) * pageWidth;
    return { transform: [{ translateX: pageOffset + x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View
      testID="photoPage"
      aria-hidden={!isCurrent}
      style={[styles.page, transformStyle]}>
      {livePhoto ? (
        <PhotoImage
          photo={livePhoto}
          size="full"
          contentFit="contain"
          isZoomable
          accessibilityLabel={accessibilityLabel}
          style={fitSize(photo, viewport)}
        />
      ) : (
        <AppText color="onPrimary" align="center">
          This photo has been removed.
        </AppText>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
