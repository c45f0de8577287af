import type { LegacyFeature } from 'geojson-vt';

import { colors } from '@/theme';

import { TILE_SIZE } from './layout';
import type { LayerName } from './worldFeatures';

type Point = [x: number, y: number];

export const TILE_EXTENT = 4096;
const UNITS_PER_PIXEL = TILE_EXTENT / TILE_SIZE;
const MAX_CORNER_RADIUS = 16;
/** Shapes are clipped this far outside a tile, so that adjacent tiles round a corner alike. */
export const TILE_BUFFER = 3 * MAX_CORNER_RADIUS * UNITS_PER_PIXEL;

const LAND_TINTS = ['#F3F3D9', '#FBF2DC', '#E7EFCF', '#F9EBD9', '#FCF6CF', colors.background];
const SHALLOWS_COLOR = 'rgba(122, 168, 166, 0.11)';
const SHALLOWS_WIDTHS = [22, 13, 6];
const OUTLINE_COLOR = '#ABB398';
const STATE_BORDER_COLOR = '#C9C2A4';
const FRESH_WATER_COLOR = '#AFCBC8';
const MIN_STATE_ZOOM = 2;
const MIN_RIVER_ZOOM = 4;

/** Returns the point on the edge from `corner` to `neighbor` at which the corner's curve ends. */
function getCurveEnd([x, y]: Point, neighbor: Point): Point {
  const deltaX = neighbor[0] - x;
  const deltaY = neighbor[1] - y;
  const fraction = Math.min(0.5, MAX_CORNER_RADIUS / Math.hypot(deltaX, deltaY));
  return [x + deltaX * fraction, y + deltaY * fraction];
}

/** Rounds each corner, because the source's vertices lie on a grid that shows at high zoom. */
function traceLine(path: Path2D, points: Point[], isRing: boolean): void {
  // A ring repeats its first point, so appending the second makes the first a corner too.
  const vertices = isRing ? [...points, points[1]] : points;
  path.moveTo(...(isRing ? getCurveEnd(points[0], points[1]) : points[0]));
  for (let index = 1; index < vertices.length - 1; index++) {
    const corner = vertices[index];
    path.lineTo(...getCurveEnd(corner, vertices[index - 1]));
    path.quadraticCurveTo(...corner, ...getCurveEnd(corner, vertices[index + 1]));
  }
  if (isRing) {
    path.closePath();
  } else {
    path.lineTo(...points[points.length - 1]);
  }
}

function createPath(features: LegacyFeature[]): Path2D {
  const path = new Path2D();
  for (const { type, geometry } of features) {
    const lines = type === 1 ? [] : geometry.filter(line => line.length > 1);
    for (const line of lines) {
      const points = line.map(([x, y]): Point => [x / UNITS_PER_PIXEL, y / UNITS_PER_PIXEL]);
      traceLine(path, points, type === 3);
    }
  }
  return path;
}

/** Draws one tile's countries, borders, rivers and lakes over the page's sea-coloured background. */
export function drawLand(
  context: CanvasRenderingContext2D,
  features: LegacyFeature[],
  zoom: number,
): void {
  const getLayer = (name: LayerName): LegacyFeature[] =>
    features.filter(({ tags }) => tags?.layer === name);

  function strokePath(path: Path2D, color: string, width: number): void {
    context.strokeStyle = color;
    context.lineWidth = width;
    context.stroke(path);
  }

  function fillPath(path: Path2D, color: string): void {
    context.fillStyle = color;
    context.fill(path, 'evenodd');
  }

  const countries = getLayer('country');
  const outlines = createPath(countries);
  const lineScale = Math.min(1, (zoom + 2) / 7);
  // The fills cover these strokes everywhere but at sea.
  SHALLOWS_WIDTHS.forEach(width => strokePath(outlines, SHALLOWS_COLOR, width * lineScale));
  for (const country of countries) {
    fillPath(
      createPath([country]),
      LAND_TINTS[Number(country.tags?.tintIndex) % LAND_TINTS.length],
    );
  }
  if (zoom >= MIN_STATE_ZOOM) {
    strokePath(createPath(getLayer('state')), STATE_BORDER_COLOR, lineScale);
  }
  if (zoom >= MIN_RIVER_ZOOM) {
    strokePath(createPath(getLayer('river')), FRESH_WATER_COLOR, zoom / 5);
  }
  strokePath(outlines, OUTLINE_COLOR, lineScale);
  const lakes = createPath(getLayer('lake'));
  fillPath(lakes, colors.mapWater);
  strokePath(lakes, FRESH_WATER_COLOR, lineScale);
}
