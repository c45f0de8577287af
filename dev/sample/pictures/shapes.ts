import type { Point } from './Camera';
import { createRange } from './svg';

const ARC_SEGMENT_COUNT = 48;

export function createRectangle(left: number, top: number, right: number, bottom: number): Point[] {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
    [left, top],
  ];
}

/** Returns an arc that extends `halfAngle` radians to each side of the x axis; by default a circle. */
export function createArc([x, y, z]: Point, radius: number, halfAngle = Math.PI): Point[] {
  return createRange(ARC_SEGMENT_COUNT + 1).map(index => {
    const angle = halfAngle * ((2 * index) / ARC_SEGMENT_COUNT - 1);
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle), z];
  });
}

/** Returns an upright rectangle at `x` that is centred on the x axis, such as a goal. */
export function createFrame(x: number, halfWidth: number, bottom: number, top: number): Point[] {
  return [
    [x, -halfWidth, bottom],
    [x, -halfWidth, top],
    [x, halfWidth, top],
    [x, halfWidth, bottom],
  ];
}
