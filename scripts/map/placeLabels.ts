import {
  getLabelBox,
  MAX_ZOOM,
  projectToUnitSquare,
  TILE_SIZE,
  doBoxesOverlap,
  type Box,
  type TownLabel,
} from '../../map/layout';
import type { SourceTown } from './readTowns';

/** The smallest population that is labelled at each zoom level. */
const MIN_POPULATION_BY_ZOOM = [
  Infinity,
  7e6,
  3e6,
  1e6,
  400_000,
  150_000,
  70_000,
  30_000,
  15_000,
  15_000,
  15_000,
];
const LABEL_MARGIN = 12;

function getPaddedBox(town: SourceTown, zoom: number): Box {
  const { x, y } = projectToUnitSquare(town.latitude, town.longitude);
  const worldSize = TILE_SIZE * 2 ** zoom;
  return getLabelBox(town.name, x * worldSize, y * worldSize, LABEL_MARGIN);
}

function listTileKeys({ left, right, top, bottom }: Box): string[] {
  return [left, right].flatMap(x =>
    [top, bottom].map(y => `${Math.floor(x / TILE_SIZE)},${Math.floor(y / TILE_SIZE)}`),
  );
}

/** Returns each of `towns` whose label overlaps that of no earlier result at `zoom`. */
function selectSeparatedTowns(towns: SourceTown[], zoom: number): SourceTown[] {
  const boxesByTile = new Map<string, Box[]>();
  return towns.filter(town => {
    const box = getPaddedBox(town, zoom);
    const tileKeys = [...new Set(listTileKeys(box))];
    if (tileKeys.some(key => boxesByTile.get(key)?.some(other => doBoxesOverlap(box, other)))) {
      return false;
    }
    tileKeys.forEach(key => boxesByTile.set(key, [...(boxesByTile.get(key) ?? []), box]));
    return true;
  });
}

/**
 * Returns the labels that first appear at each zoom level. `towns` are in descending order of
 * population, so the larger of two overlapping towns appears first.
 */
export function placeLabels(towns: SourceTown[]): TownLabel[][] {
  const labeledTowns = new Set<SourceTown>();
  return Array.from({ length: MAX_ZOOM + 1 }, (_, zoom) => {
    const candidates = towns.filter(
      town =>
        town.population >= MIN_POPULATION_BY_ZOOM[zoom] &&
        !town.isDistrict &&
        !labeledTowns.has(town),
    );
    const addedTowns = selectSeparatedTowns([...labeledTowns, ...candidates], zoom).filter(
      town => !labeledTowns.has(town),
    );
    addedTowns.forEach(town => labeledTowns.add(town));
    return addedTowns.map(({ name, latitude, longitude }): TownLabel => [
      name,
      latitude,
      longitude,
    ]);
  });
}
