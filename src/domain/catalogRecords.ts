import { editRecord } from './editRecord';
import { createTimestamps } from './fieldGroups';
import { createRandomId, deriveId } from './ids';
import type { Catalog, Journal } from './journal';
import type {
  CatalogKind,
  CatalogRecord,
  CatalogRecordByKind,
  League,
  Team,
  TeamLevel,
  Venue,
} from './records';
import { DEFAULT_SEASON_START_MONTH } from './seasons';
import { normalizeName, normalizeWhitespace } from './text';

export const DEFAULT_TEAM_LEVEL: TeamLevel = 'pro';

export function getCatalogRecords<Kind extends CatalogKind>(
  catalog: Catalog,
  kind: Kind,
): ReadonlyMap<string, CatalogRecordByKind[Kind]> {
  const recordsByKind: { [K in CatalogKind]: ReadonlyMap<string, CatalogRecordByKind[K]> } = {
    team: catalog.teams,
    league: catalog.leagues,
    venue: catalog.venues,
  };
  return recordsByKind[kind];
}

/** Two devices that create the same entry create one record. `qualifier` is a level or a city. */
export function deriveCatalogId(kind: CatalogKind, name: string, qualifier: string): string {
  return deriveId(kind, normalizeName(name), normalizeName(qualifier));
}

/** Every group has timestamp 0, so the defaults never overwrite another device's edit. */
function createCommonFields(
  kind: CatalogKind,
  existingRecords: ReadonlyMap<string, CatalogRecord>,
  name: string,
  qualifier: string,
): Pick<CatalogRecord, keyof CatalogRecord> {
  const derivedId = deriveCatalogId(kind, name, qualifier);
  return {
    id: existingRecords.has(derivedId) ? createRandomId() : derivedId,
    name: normalizeWhitespace(name),
    isFavorite: false,
    isHidden: false,
    ...createTimestamps(kind, 0),
  };
}

/** Returns an unsaved team. The caller has checked that `teams` has none of this name and level. */
export function createTeam(teams: Journal['teams'], name: string, level: TeamLevel): Team {
  return { ...createCommonFields('team', teams, name, level), level, sortOrder: 0 };
}

/** Returns an unsaved league. The caller has checked that `leagues` has none of this name. */
export function createLeague(
  leagues: Journal['leagues'],
  { name, seasonStartMonth }: Pick<League, 'name' | 'seasonStartMonth'>,
  time: number,
): League {
  const league: League = {
    ...createCommonFields('league', leagues, name, ''),
    seasonStartMonth: DEFAULT_SEASON_START_MONTH,
    sortOrder: 0,
  };
  return editRecord('league', league, { seasonStartMonth }, time);
}

export type VenueLocation = Pick<Venue, 'city' | 'country' | 'latitude' | 'longitude'>;

/** Returns an unsaved venue. The caller has checked that `venues` has none of this name and city. */
export function createVenue(
  venues: Journal['venues'],
  { name, ...location }: Pick<Venue, 'name'> & Partial<VenueLocation>,
  time: number,
): Venue {
  const venue: Venue = {
    ...createCommonFields('venue', venues, name, location.city ?? ''),
    city: null,
    country: null,
    latitude: null,
    longitude: null,
  };
  return editRecord('venue', venue, location, time);
}
