import GeoJSONVT from 'geojson-vt';
import { GridLayer, type Coords } from 'leaflet';

import { drawLabels, projectLabels } from './drawLabels';
import { drawLand, TILE_BUFFER, TILE_EXTENT } from './drawLand';
import { MAX_ZOOM, TILE_SIZE } from './layout';
import type { MapData } from './MapData';
import { createWorldFeatures } from './worldFeatures';

/** Draws each tile on a canvas from the embedded data. */
export class BaseLayer extends GridLayer {
  private readonly tileIndex: GeoJSONVT;
  private readonly labels: ReturnType<typeof projectLabels>;

  constructor({ world, labelsByZoom }: MapData) {
    super({ updateWhenIdle: false, updateWhenZooming: false });
    this.labels = projectLabels(labelsByZoom);
    this.tileIndex = new GeoJSONVT(createWorldFeatures(world), {
      maxZoom: MAX_ZOOM,
      indexMaxZoom: 0,
      extent: TILE_EXTENT,
      buffer: TILE_BUFFER,
      tolerance: 6,
    });
  }

  protected override createTile(tile: Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    const pixelRatio = Math.ceil(window.devicePixelRatio);
    canvas.width = TILE_SIZE * pixelRatio;
    canvas.height = TILE_SIZE * pixelRatio;
    const context = canvas.getContext('2d');
    if (context) {
      context.scale(pixelRatio, pixelRatio);
      context.lineJoin = 'round';
      context.lineCap = 'round';
      drawLand(context, this.tileIndex.getTile(tile.z, tile.x, tile.y)?.features ?? [], tile.z);
      drawLabels(context, this.labels, tile);
    }
    return canvas;
  }
}
