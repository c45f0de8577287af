import { useState } from 'react';
import { Gesture, type ComposedGesture, type TapGesture } from 'react-native-gesture-handler';
import { clamp, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { animateZoom, getZoom, setZoom, useZoomValues, type ZoomValues } from './useZoomValues';
import { clampOffset, getMaxOffset, NO_ZOOM, scaleAboutPoint, type Size } from './zoomGeometry';

interface ZoomGestures {
  values: ZoomValues;
  isZoomed: boolean;
  pinchAndPan: ComposedGesture;
  doubleTap: TapGesture;
  resetZoom: () => void;
}

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
/** A pinch that ends below this scale returns to the fitted size, where swipes work again. */
const MIN_ZOOMED_SCALE = 1.1;
export const MAX_TAP_DISTANCE = 24;

export function useZoomGestures(photoSize: Size, viewport: Size): ZoomGestures {
  const values = useZoomValues();
  const [isZoomed, setIsZoomed] = useState(false);

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(event => {
      // When one finger lifts, the focal point jumps to the other.
      if (event.numberOfPointers < 2) {
        return;
      }
      const scale = clamp(values.scale.get() * event.scaleChange, 1, MAX_SCALE);
      const focalPoint = { x: event.focalX, y: event.focalY };
      const zoom = scaleAboutPoint(getZoom(values), scale, focalPoint, viewport);
      setZoom(values, clampOffset(zoom, photoSize, viewport));
    })
    .onEnd(() => {
      const staysZoomed = values.scale.get() >= MIN_ZOOMED_SCALE;
      if (!staysZoomed) {
        animateZoom(values, NO_ZOOM);
      }
      scheduleOnRN(setIsZoomed, staysZoomed);
    });

  const pan = Gesture.Pan()
    .withTestId('pan')
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(event => {
      const { scale, x, y } = getZoom(values);
      const zoom = clampOffset(
        { scale, x: x + event.changeX, y: y + event.changeY },
        photoSize,
        viewport,
      );
      values.x.set(zoom.x);
      values.y.set(zoom.y);
    })
    .onEnd(event => {
      if (values.scale.get() < MIN_ZOOMED_SCALE) {
        animateZoom(values, NO_ZOOM);
        return;
      }
      const maxOffset = getMaxOffset(photoSize, viewport, values.scale.get());
      values.x.set(withDecay({ velocity: event.velocityX, clamp: [-maxOffset.x, maxOffset.x] }));
      values.y.set(withDecay({ velocity: event.velocityY, clamp: [-maxOffset.y, maxOffset.y] }));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('doubleTap')
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(event => {
      const zoom = scaleAboutPoint(NO_ZOOM, DOUBLE_TAP_SCALE, event, viewport);
      animateZoom(values, isZoomed ? NO_ZOOM : clampOffset(zoom, photoSize, viewport));
      scheduleOnRN(setIsZoomed, !isZoomed);
    });

  function resetZoom(): void {
    setZoom(values, NO_ZOOM);
    setIsZoomed(false);
  }

  return { values, isZoomed, pinchAndPan: Gesture.Simultaneous(pinch, pan), doubleTap, resetZoom };
}
