/** Pixel geometry that the page and its build share. */

export type TownLabel = [name: string, latitude: number, longitude: number];

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const TILE_SIZE = 256;
export const MAX_ZOOM = 10;
export const LABEL_FONT_SIZE = 12;
/** The distance from a town's dot down to the top of its name. */
export const LABEL_OFFSET = 4;

const AVERAGE_CHARACTER_WIDTH = 6.5;

/** Applies the Web Mercator projection, with the world as a square of side 1. */
export function projectToUnitSquare(latitude: number, longitude: number): { x: number; y: number } {
  const mercatorY = Math.atanh(Math.sin((latitude * Math.PI) / 180));
  return { x: longitude / 360 + 0.5, y: 0.5 - mercatorY / (2 * Math.PI) };
}

/** Estimates the bounds of the dot at (`x`, `y`) and the name below it, enlarged by `margin`. */
export function getLabelBox(name: string, x: number, y: number, margin: number): Box {
  const halfWidth = (name.length * AVERAGE_CHARACTER_WIDTH) / 2 + margin;
  const bottom = y + LABEL_OFFSET + LABEL_FONT_SIZE + margin;
  return { left: x - halfWidth, top: y - margin, right: x + halfWidth, bottom };
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}
