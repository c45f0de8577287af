import type { Catalog } from '../journal';
import type { CatalogRecord, Participant, SyncedKind, SyncedRecordByKind } from '../records';
import { getParticipantId } from '../roles';
import {
  DOCUMENT_FORMAT_VERSION,
  type DocumentByKind,
  type ParticipantDocument,
} from './documents';
import { embedCatalog } from './embeddedCatalog';

const VERSION_FIELD = { formatVersion: DOCUMENT_FORMAT_VERSION } as const;

const DOCUMENT_ONLY_FIELDS = new Set([
  'formatVersion',
  'participantUserIds',
  'homeTeam',
  'awayTeam',
  'league',
  'venue',
]);

function toCatalogDocument<R extends CatalogRecord>(
  record: R,
): Omit<R, 'isEmbedded'> & typeof VERSION_FIELD {
  const { isEmbedded, ...fields } = record;
  return { ...fields, ...VERSION_FIELD };
}

const DOCUMENT_CONVERTERS: {
  [Kind in SyncedKind]: (
    record: SyncedRecordByKind[Kind],
    catalog: Catalog,
  ) => DocumentByKind[Kind];
} = {
  // Only the server changes sharing and deletion, so a client sends their initial values.
  collection: collection => ({
    ...collection,
    ...VERSION_FIELD,
    isShared: false,
    participantUserIds: [],
    deletedAt: null,
  }),
  game: (game, catalog) => ({ ...game, ...VERSION_FIELD, ...embedCatalog(game, catalog) }),
  photo: photo => ({ ...photo, ...VERSION_FIELD }),
  team: toCatalogDocument,
  league: toCatalogDocument,
  venue: toCatalogDocument,
  attendance: attendance => ({ ...attendance, ...VERSION_FIELD }),
};

/** For a photo, `record` is the result of `toSyncedPhoto`. */
export function toDocument<Kind extends SyncedKind>(
  kind: Kind,
  record: SyncedRecordByKind[Kind],
  catalog: Catalog,
): DocumentByKind[Kind] {
  return DOCUMENT_CONVERTERS[kind](record, catalog);
}

/** Returns the record in `document`. `extractCatalog` returns the copies that a game embeds. */
export function toRecord<Kind extends SyncedKind>(
  document: DocumentByKind[Kind],
): SyncedRecordByKind[Kind] {
  const entries = Object.entries(document).filter(([field]) => !DOCUMENT_ONLY_FIELDS.has(field));
  return Object.fromEntries(entries) as SyncedRecordByKind[Kind];
}

export function toParticipant(
  collectionId: string,
  documentId: string,
  document: ParticipantDocument,
): Participant {
  const { formatVersion, ...fields } = document;
  return { ...fields, id: getParticipantId(collectionId, documentId), collectionId };
}
