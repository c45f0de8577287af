import { getCoordinates } from '../map/venueLocation';
import type { CatalogRecord, League, Venue } from '../records';
import { DEFAULT_SEASON_START_MONTH } from '../seasons';
import { getSortOrder } from './favorites';

function mergeLocations(source: Venue, target: Venue): Partial<Venue> {
  return {
    city: target.city ?? source.city,
    country: target.country ?? source.country,
    ...(getCoordinates(target) ?? getCoordinates(source)),
  };
}

function mergeSeasonStarts(source: League, target: League): Partial<League> {
  const isDefault =
    target.seasonStartMonth === DEFAULT_SEASON_START_MONTH && target.fieldUpdatedAt.metadata === 0;
  return isDefault ? { seasonStartMonth: source.seasonStartMonth } : {};
}

/** Returns the changes that give `target` the star, location or season start that only `source` has. */
export function getMergeChanges(
  source: CatalogRecord,
  target: CatalogRecord,
): Partial<CatalogRecord> {
  return {
    isHidden: false,
    ...(source.isFavorite &&
      !target.isFavorite && { isFavorite: true, sortOrder: getSortOrder(source) }),
    ...('city' in source && 'city' in target && mergeLocations(source, target)),
    ...('seasonStartMonth' in source &&
      'seasonStartMonth' in target &&
      mergeSeasonStarts(source, target)),
  };
}
