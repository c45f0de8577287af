import { useMemo } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { NO_ZOOM, type Zoom } from './zoomGeometry';

export type ZoomValues = Record<keyof Zoom, SharedValue<number>>;

export function useZoomValues(): ZoomValues {
  const scale = useSharedValue(NO_ZOOM.scale);
  const x = useSharedValue(NO_ZOOM.x);
  const y = useSharedValue(NO_ZOOM.y);
  return useMemo(() => ({ scale, x, y }), [scale, x, y]);
}

export function getZoom(values: ZoomValues): Zoom {
  'worklet';
  return { scale: values.scale.get(), x: values.x.get(), y: values.y.get() };
}

export function setZoom(values: ZoomValues, zoom: Zoom): void {
  'worklet';
  values.scale.set(zoom.scale);
  values.x.set(zoom.x);
  values.y.set(zoom.y);
}

export function animateZoom(values: ZoomValues, { scale, x, y }: Zoom): void {
  'worklet';
  setZoom(values, { scale: withTiming(scale), x: withTiming(x), y: withTiming(y) });
}
