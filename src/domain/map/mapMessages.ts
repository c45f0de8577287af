import type { Coordinates } from './coordinates';

/** A pin has no name: no text that a user typed enters the page. */
export interface MapPin extends Coordinates {
  id: string;
  isFavorite: boolean;
}

/** A JSON message from the app to the map page. */
export type MapCommand =
  | { type: 'setPins'; pins: readonly MapPin[] }
  | { type: 'selectPin'; pinId: string | null }
  | { type: 'setCenter'; center: Coordinates };

/** A JSON message from the map page to the app. The page sends `ready` each time it loads. */
export type MapEvent =
  | { type: 'ready' }
  | { type: 'pinPress'; pinId: string }
  | { type: 'mapPress'; coordinates: Coordinates };
