import type { Coordinates } from './coordinates';
import { getCountryName } from './countries';
import type { TownIndex, TownRow } from './townIndex';

export interface Town extends Coordinates {
  id: string;
  name: string;
  country: string;
  /** Text such as "Portland, OR". */
  label: string;
  /** Text such as "United States" or "Near Kiel, Germany". */
  description: string;
}

export function toTown(index: TownIndex, row: TownRow): Town {
  const { name, latitude, longitude, nearbyName } = row;
  const { country, region } = index.areas[row.areaIndex];
  const countryName = getCountryName(country);
  return {
    id: `${name} ${latitude} ${longitude}`,
    name,
    country,
    latitude,
    longitude,
    label: region ? `${name}, ${region}` : name,
    description: nearbyName ? `Near ${nearbyName}, ${countryName}` : countryName,
  };
}
