import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import type { Photo } from '@/domain/records';
import { formatNumber } from '@/domain/text';
import { colors, spacing } from '@/theme';

import { PhotoPage } from './PhotoPage';
import { useDismissGesture } from './useDismissGesture';
import { usePaging } from './usePaging';
import { MAX_TAP_DISTANCE, useZoomGestures } from './useZoomGestures';
import { ViewerFooter } from './ViewerFooter';
import { ViewerHeader } from './ViewerHeader';
import { ViewerOverlay } from './ViewerOverlay';

interface PhotoViewerProps {
  /** Must keep its length and order while the viewer is mounted. */
  photos: readonly Photo[];
  initialIndex: number;
  onClose: () => void;
  onOpenGame?: (gameId: string) => void;
}

function formatPosition(index: number, photoCount: number): string {
  return `${formatNumber(index + 1)} of ${formatNumber(photoCount)}`;
}

export function PhotoViewer({
  photos,
  initialIndex,
  onClose,
  onOpenGame,
}: PhotoViewerProps): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const viewport = { width, height };
  const pageWidth = width + spacing.lg;
  const [isOverlayVisible, setIsOverlayVisible] = useState(true);
  const { index, ...paging } = usePaging(initialIndex, photos.length, pageWidth);
  const photo = photos[index];
  const zoom = useZoomGestures({ width: photo.width, height: photo.height }, viewport);
  const { translateY, gesture: dismissGesture } = useDismissGesture(onClose);

  const tap = Gesture.Tap()
    .withTestId('tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => scheduleOnRN(setIsOverlayVisible, !isOverlayVisible));
  const gesture = Gesture.Race(
    zoom.pinchAndPan,
    paging.gesture.enabled(!zoom.isZoomed),
    dismissGesture.enabled(!zoom.isZoomed),
    Gesture.Exclusive(zoom.doubleTap, tap),
  );
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(translateY.get(), [0, height / 2], [1, 0.2], 'clamp'),
  }));
  const pagesStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  function showPhoto(newIndex: number): void {
    zoom.resetZoom();
    paging.showPage(newIndex);
    AccessibilityInfo.announceForAccessibility(formatPosition(newIndex, photos.length));
  }

  return (
    <View
      role="dialog"
      accessibilityViewIsModal
      aria-label="Photo viewer"
      onAccessibilityEscape={onClose}
      style={styles.viewport}>
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.touchArea}>
          <Animated.View style={[StyleSheet.absoluteFill, pagesStyle]}>
            {[index - 1, index, index + 1]
              .filter(pageIndex => pageIndex in photos)
              .map(pageIndex => (
                <PhotoPage
                  key={pageIndex}
                  photo={photos[pageIndex]}
                  index={pageIndex}
                  isCurrent={pageIndex === index}
                  viewport={viewport}
                  pageWidth={pageWidth}
                  position={paging.position}
                  zoomValues={zoom.values}
                />
              ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <ViewerOverlay isVisible={isOverlayVisible} dismissTranslateY={translateY}>
        <ViewerHeader
          photo={photo}
          positionLabel={formatPosition(index, photos.length)}
          onClose={onClose}
        />
        <ViewerFooter
          photo={photo}
          index={index}
          photoCount={photos.length}
          onShowPhoto={showPhoto}
          onOpenGame={onOpenGame}
        />
      </ViewerOverlay>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.viewerBackground },
  touchArea: { flex: 1, pointerEvents: 'box-only' },
});
