export interface Coordinates {
  latitude: number;
  longitude: number;
}

const KILOMETERS_PER_DEGREE = 111.2;

/** Rounds to five decimal places, which is about one metre. The result is never negative zero. */
export function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(5)) || 0;
}

/** Returns text such as "51.555° N, 0.108° W". */
export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  const latitudeText = `${roundDegrees(Math.abs(latitude))}° ${latitude < 0 ? 'S' : 'N'}`;
  const longitudeText = `${roundDegrees(Math.abs(longitude))}° ${longitude < 0 ? 'W' : 'E'}`;
  return `${latitudeText}, ${longitudeText}`;
}

/** Uses the equirectangular approximation, which suits points up to a few degrees apart. */
export function estimateDistanceKm(from: Coordinates, to: Coordinates): number {
  const longitudeScale = Math.cos((from.latitude * Math.PI) / 180);
  return (
    Math.hypot(to.latitude - from.latitude, (to.longitude - from.longitude) * longitudeScale) *
    KILOMETERS_PER_DEGREE
  );
}
