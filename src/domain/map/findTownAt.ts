import { estimateDistanceKm, type Coordinates } from './coordinates';
import { decodeTownRow, getCellKey, OFFSET_RADIX, type TownIndex, type TownRow } from './townIndex';
import { toTown, type Town } from './towns';

interface NearbyTown {
  row: TownRow;
  distanceKm: number;
}

const MAX_DISTANCE_KM = 25;
/** Each covers `MAX_DISTANCE_KM` up to a latitude of 63°, and spans at most two grid cells. */
const LATITUDE_OFFSETS = [-0.25, 0.25];
const LONGITUDE_OFFSETS = [-0.5, 0.5];

function listNearbyCells({ latitude, longitude }: Coordinates): Set<string> {
  return new Set(
    LATITUDE_OFFSETS.flatMap(latitudeOffset =>
      LONGITUDE_OFFSETS.map(longitudeOffset =>
        getCellKey({ latitude: latitude + latitudeOffset, longitude: longitude + longitudeOffset }),
      ),
    ),
  );
}

function listNearbyTowns(index: TownIndex, coordinates: Coordinates): NearbyTown[] {
  return [...listNearbyCells(coordinates)]
    .flatMap(cellKey => index.offsetsByCell[cellKey]?.split(' ') ?? [])
    .map(offset => decodeTownRow(index.rows, parseInt(offset, OFFSET_RADIX)))
    .map(row => ({ row, distanceKm: estimateDistanceKm(coordinates, row) }))
    .filter(({ distanceKm }) => distanceKm <= MAX_DISTANCE_KM)
    .sort((left, right) => left.distanceKm - right.distanceKm);
}

/** Weighs population against distance, so that a city outranks its nearer suburbs. */
function scoreTown({ row, distanceKm }: NearbyTown): number {
  return row.weight / (distanceKm + 1) ** 2;
}

/**
 * Returns the town to which a point most probably belongs, in the country of the nearest one.
 * Returns null if no town is within `MAX_DISTANCE_KM`.
 */
export function findTownAt(index: TownIndex, coordinates: Coordinates): Town | null {
  const nearbyTowns = listNearbyTowns(index, coordinates);
  const getCountry = ({ row }: NearbyTown): string => index.areas[row.areaIndex].country;
  const bestTown = nearbyTowns
    .filter(town => getCountry(town) === getCountry(nearbyTowns[0]))
    .sort((left, right) => scoreTown(right) - scoreTown(left))
    .at(0);
  return bestTown ? toTown(index, bestTown.row) : null;
}
