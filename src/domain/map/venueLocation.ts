import type { VenueLocation } from '../catalogRecords';
import { estimateDistanceKm, type Coordinates } from './coordinates';
import { getCountryName } from './countries';
import type { Town } from './towns';

export const NO_LOCATION: VenueLocation = {
  city: null,
  country: null,
  latitude: null,
  longitude: null,
};

/** A pin that moves less than this is being adjusted within its city. */
const MAX_ADJUSTMENT_KM = 30;

export function getCoordinates({ latitude, longitude }: VenueLocation): Coordinates | null {
  return latitude === null || longitude === null ? null : { latitude, longitude };
}

/** Returns only the location fields of a venue. */
export function pickLocation({ city, country, latitude, longitude }: VenueLocation): VenueLocation {
  return { city, country, latitude, longitude };
}

/** Returns text such as "Leeds, United Kingdom". It is empty if neither is known. */
export function formatCityAndCountry({ city, country }: VenueLocation): string {
  return [city, country && getCountryName(country)].filter(Boolean).join(', ');
}

export function getTownLocation(town: Town): VenueLocation {
  return pickLocation({ ...town, city: town.name });
}

/**
 * Returns `location` at `coordinates`. `town` fills a missing city or country, and replaces
 * both after a move of more than `MAX_ADJUSTMENT_KM`.
 */
export function moveLocation(
  location: VenueLocation,
  coordinates: Coordinates,
  town: Town | null,
): VenueLocation {
  const previousCoordinates = getCoordinates(location);
  const isRelocated =
    previousCoordinates !== null &&
    estimateDistanceKm(previousCoordinates, coordinates) > MAX_ADJUSTMENT_KM;
  const { city, country } = isRelocated ? NO_LOCATION : location;
  return {
    city: city ?? town?.name ?? null,
    country: country ?? town?.country ?? null,
    ...coordinates,
  };
}
