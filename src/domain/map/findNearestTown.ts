import { estimateDistanceKm, type Coordinates } from './coordinates';
import { decodeTownRow, getCellKey, OFFSET_RADIX, type TownIndex, type TownRow } from './townIndex';
import { toTown, type Town } from './towns';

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

/** Returns null if no town is within `MAX_DISTANCE_KM` of `coordinates`. */
export function findNearestTown(index: TownIndex, coordinates: Coordinates): Town | null {
  let nearestRow: TownRow | null = null;
  let nearestDistance = MAX_DISTANCE_KM;
  for (const cellKey of listNearbyCells(coordinates)) {
    for (const offset of index.offsetsByCell[cellKey]?.split(' ') ?? []) {
      const row = decodeTownRow(index.rows, parseInt(offset, OFFSET_RADIX));
      const distance = estimateDistanceKm(coordinates, row);
      if (distance < nearestDistance) {
        nearestRow = row;
        nearestDistance = distance;
      }
    }
  }
  return nearestRow && toTown(index, nearestRow);
}
