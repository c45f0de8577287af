import type { Feature, FeatureCollection, Geometry, Position } from 'geojson';
import { feature, mesh, neighbors } from 'topojson-client';

import type { WorldTopology } from './MapData';

export type LayerName = 'country' | 'state' | 'river' | 'lake';

const ANTARCTICA_ID = 'ATA';

/** Shifts longitudes by whole turns, so that no edge of `ring` jumps across the antimeridian. */
function unwrapRing(ring: Position[]): void {
  for (let index = 1; index < ring.length; index++) {
    ring[index][0] -= 360 * Math.round((ring[index][0] - ring[index - 1][0]) / 360);
  }
}

function createFeature(layer: LayerName, geometry: Geometry, tintIndex = 0): Feature {
  if (geometry.type === 'Polygon') {
    geometry.coordinates.forEach(unwrapRing);
  } else if (geometry.type === 'MultiPolygon') {
    geometry.coordinates.flat().forEach(unwrapRing);
  }
  return { type: 'Feature', geometry, properties: { layer, tintIndex } };
}

/** Gives each country the lowest tint index that none of its neighbours has. */
function assignTintIndexes(world: WorldTopology): number[] {
  const tintIndexes: number[] = [];
  for (const neighborIndexes of neighbors(world.objects.countries.geometries)) {
    const usedIndexes = new Set(neighborIndexes.map(index => tintIndexes[index]));
    let tintIndex = 0;
    while (usedIndexes.has(tintIndex)) {
      tintIndex++;
    }
    tintIndexes.push(tintIndex);
  }
  return tintIndexes;
}

/** Returns every shape to draw, with the properties `layer` and `tintIndex`. */
export function createWorldFeatures(world: WorldTopology): FeatureCollection {
  const { countries, subunits, lakes, rivers } = world.objects;
  const tintIndexes = assignTintIndexes(world);
  const convertLayer = (layer: LayerName, collection: typeof countries): Feature[] =>
    feature(world, collection).features.flatMap(({ id, geometry }, index) =>
      geometry && id !== ANTARCTICA_ID ? createFeature(layer, geometry, tintIndexes[index]) : [],
    );
  const stateBorders = mesh(world, subunits, (left, right) => left !== right);

  return {
    type: 'FeatureCollection',
    features: [
      ...convertLayer('country', countries),
      ...convertLayer('river', rivers),
      ...convertLayer('lake', lakes),
      createFeature('state', stateBorders),
    ],
  };
}
