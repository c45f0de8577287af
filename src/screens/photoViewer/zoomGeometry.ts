/**
 * These functions run on the UI thread. A worklet captures the functions that it calls when it is
 * defined, so each is declared after those it uses.
 */
import { clamp } from 'react-native-reanimated';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A scale about the centre of the viewport, followed by a translation of `x` and `y` points. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Returns the largest size with the proportions of `photoSize` that fits in `viewport`. */
export function fitSize(photoSize: Size, viewport: Size): Size {
  'worklet';
  const scale = Math.min(viewport.width / photoSize.width, viewport.height / photoSize.height);
  return { width: photoSize.width * scale, height: photoSize.height * scale };
}

/** Returns how far the fitted photo can move at `scale` before an edge enters the viewport. */
export function getMaxOffset(photoSize: Size, viewport: Size, scale: number): Point {
  'worklet';
  const { width, height } = fitSize(photoSize, viewport);
  return {
    x: Math.max(0, (width * scale - viewport.width) / 2),
    y: Math.max(0, (height * scale - viewport.height) / 2),
  };
}

export function clampOffset(zoom: Zoom, photoSize: Size, viewport: Size): Zoom {
  'worklet';
  const maxOffset = getMaxOffset(photoSize, viewport, zoom.scale);
  return {
    scale: zoom.scale,
    x: clamp(zoom.x, -maxOffset.x, maxOffset.x),
    y: clamp(zoom.y, -maxOffset.y, maxOffset.y),
  };
}

/** Returns `zoom` at `scale`, with the same part of the photo under `focalPoint`. */
export function scaleAboutPoint(
  zoom: Zoom,
  scale: number,
  focalPoint: Point,
  viewport: Size,
): Zoom {
  'worklet';
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  const scaleRatio = scale / zoom.scale;
  return {
    scale,
    x: focalX - (focalX - zoom.x) * scaleRatio,
    y: focalY - (focalY - zoom.y) * scaleRatio,
  };
}
