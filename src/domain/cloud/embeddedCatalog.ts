import { getRecord, type Catalog } from '../journal';
import { mergeRecord } from '../mergeRecord';
import type { CatalogKind, CatalogRecord, Game, SyncedRecordByKind } from '../records';
import type { EmbeddedCatalog, EmbeddedTeam, GameDocument } from './documents';

type CommonFields = Pick<EmbeddedTeam, 'name' | 'fieldUpdatedAt'>;

function pickCommonFields({ name, fieldUpdatedAt }: CatalogRecord): CommonFields {
  return { name, fieldUpdatedAt: { name: fieldUpdatedAt.name, metadata: fieldUpdatedAt.metadata } };
}

/** Returns the copies to embed in the document of `game`. Throws if `catalog` lacks a record. */
export function embedCatalog(game: Game, catalog: Catalog): EmbeddedCatalog {
  const homeTeam = getRecord(catalog.teams, game.homeTeamId);
  const awayTeam = getRecord(catalog.teams, game.awayTeamId);
  const league = game.leagueId === null ? null : getRecord(catalog.leagues, game.leagueId);
  const venue = game.venueId === null ? null : getRecord(catalog.venues, game.venueId);
  return {
    homeTeam: { ...pickCommonFields(homeTeam), level: homeTeam.level },
    awayTeam: { ...pickCommonFields(awayTeam), level: awayTeam.level },
    league: league && { ...pickCommonFields(league), seasonStartMonth: league.seasonStartMonth },
    venue: venue && {
      ...pickCommonFields(venue),
      city: venue.city,
      country: venue.country,
      latitude: venue.latitude,
      longitude: venue.longitude,
    },
  };
}

/** Returns no entry for a null `copy`, or else one whose record has default preferences. */
function toRecordEntries<Copy extends CommonFields>(
  id: string | null,
  copy: Copy | null,
): [string, Copy & Pick<CatalogRecord, keyof CatalogRecord>][] {
  if (id === null || copy === null) {
    return [];
  }
  const fieldUpdatedAt = { ...copy.fieldUpdatedAt, preferences: 0 };
  const updatedAt = new Date(Math.max(...Object.values(fieldUpdatedAt))).toISOString();
  const defaults = { isFavorite: false, isHidden: false, isEmbedded: true } as const;
  return [[id, { ...copy, ...defaults, id, fieldUpdatedAt, updatedAt }]];
}

/** Returns the copies in `document` as catalog records that are marked `isEmbedded`. */
export function extractCatalog(document: GameDocument): Catalog {
  const { homeTeam, awayTeam, league, venue } = document;
  return {
    teams: new Map([
      ...toRecordEntries(document.homeTeamId, { ...homeTeam, sortOrder: 0 }),
      ...toRecordEntries(document.awayTeamId, { ...awayTeam, sortOrder: 0 }),
    ]),
    leagues: new Map(toRecordEntries(document.leagueId, league && { ...league, sortOrder: 0 })),
    venues: new Map(toRecordEntries(document.venueId, venue)),
  };
}

function mergeRecordMaps<Kind extends CatalogKind>(
  kind: Kind,
  baseRecords: ReadonlyMap<string, SyncedRecordByKind[Kind]>,
  incomingRecords: ReadonlyMap<string, SyncedRecordByKind[Kind]>,
): Map<string, SyncedRecordByKind[Kind]> {
  const records = new Map(baseRecords);
  for (const [id, incoming] of incomingRecords) {
    records.set(id, mergeRecord(kind, baseRecords.get(id) ?? incoming, incoming));
  }
  return records;
}

/** Returns the newest copies, from either document, of the records that `game` refers to. */
export function mergeEmbeddedCatalogs(
  game: Game,
  baseDocument: GameDocument,
  incomingDocument: GameDocument,
): EmbeddedCatalog {
  const base = extractCatalog(baseDocument);
  const incoming = extractCatalog(incomingDocument);
  return embedCatalog(game, {
    teams: mergeRecordMaps('team', base.teams, incoming.teams),
    leagues: mergeRecordMaps('league', base.leagues, incoming.leagues),
    venues: mergeRecordMaps('venue', base.venues, incoming.venues),
  });
}
