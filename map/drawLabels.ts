import type { Coords } from 'leaflet';

import { colors } from '@/theme';

import {
  doBoxesOverlap,
  getLabelBox,
  LABEL_FONT_SIZE,
  LABEL_OFFSET,
  projectToUnitSquare,
  TILE_SIZE,
  type TownLabel,
} from './layout';

interface ProjectedLabel {
  name: string;
  minZoom: number;
  x: number;
  y: number;
}

const TILE_BOX = { left: 0, top: 0, right: TILE_SIZE, bottom: TILE_SIZE };
/** Allows for a name that is wider than its estimated box. */
const OVERFLOW_MARGIN = 24;
const DOT_RADIUS = 2;
const HALO_COLOR = 'rgba(253, 250, 238, 0.85)';
const HALO_WIDTH = 3;

export function projectLabels(labelsByZoom: TownLabel[][]): ProjectedLabel[] {
  return labelsByZoom.flatMap((labels, minZoom) =>
    labels.map(([name, latitude, longitude]) => ({
      name,
      minZoom,
      ...projectToUnitSquare(latitude, longitude),
    })),
  );
}

function drawLabel(context: CanvasRenderingContext2D, name: string, x: number, y: number): void {
  context.fillStyle = colors.borderStrong;
  context.beginPath();
  context.arc(x, y, DOT_RADIUS, 0, 2 * Math.PI);
  context.fill();
  context.fillStyle = colors.textSecondary;
  context.strokeText(name, x, y + LABEL_OFFSET);
  context.fillText(name, x, y + LABEL_OFFSET);
}

/** Draws every label that reaches into `tile`, so a name on an edge continues on the next tile. */
export function drawLabels(
  context: CanvasRenderingContext2D,
  labels: ProjectedLabel[],
  tile: Coords,
): void {
  context.font = `${LABEL_FONT_SIZE}px Nunito, sans-serif`;
  context.textAlign = 'center';
  context.textBaseline = 'top';
  context.strokeStyle = HALO_COLOR;
  context.lineWidth = HALO_WIDTH;
  const tileCount = 2 ** tile.z;
  for (const label of labels) {
    if (label.minZoom > tile.z) {
      return;
    }
    const x = (label.x * tileCount - tile.x) * TILE_SIZE;
    const y = (label.y * tileCount - tile.y) * TILE_SIZE;
    if (doBoxesOverlap(getLabelBox(label.name, x, y, OVERFLOW_MARGIN), TILE_BOX)) {
      drawLabel(context, label.name, x, y);
    }
  }
}
