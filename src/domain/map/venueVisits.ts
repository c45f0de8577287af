import { getRecord, type Journal } from '../journal';
import type { Game, IsoDate, Venue } from '../records';
import type { MapPin } from './mapMessages';
import { getCoordinates } from './venueLocation';

export interface VisitedVenue {
  venue: Venue;
  gameCount: number;
  latestDate: IsoDate;
}

/** Returns the venues of `games`, most visited first. `games` are ordered newest first. */
export function listVisitedVenues(
  venues: Journal['venues'],
  games: readonly Game[],
): VisitedVenue[] {
  const visitsByVenueId = new Map<string, VisitedVenue>();
  for (const { venueId, date } of games) {
    if (venueId === null) {
      continue;
    }
    const visits = visitsByVenueId.get(venueId);
    if (visits) {
      visits.gameCount++;
    } else {
      visitsByVenueId.set(venueId, {
        venue: getRecord(venues, venueId),
        gameCount: 1,
        latestDate: date,
      });
    }
  }
  return [...visitsByVenueId.values()].sort((left, right) => right.gameCount - left.gameCount);
}

export function createMapPins(visitedVenues: readonly VisitedVenue[]): MapPin[] {
  return visitedVenues.flatMap(({ venue }) => {
    const coordinates = getCoordinates(venue);
    return coordinates ? { id: venue.id, isFavorite: venue.isFavorite, ...coordinates } : [];
  });
}
