import Joi from 'joi';

import { dateTimeSchema, idSchema, timestampSchema } from '../fieldSchemas';
import type { CatalogKind, SyncedKind } from '../records';
import { RECORD_SCHEMAS } from '../recordSchemas';
import {
  DOCUMENT_FORMAT_VERSION,
  isTombstone,
  type DocumentKind,
  type ServerDocument,
} from './documents';
import { THUMBNAIL_SUFFIX } from './media';

const MAX_DISPLAY_LABEL_LENGTH = 40;
const MAX_PUSH_TOKEN_LENGTH = 1024;

export const displayLabelSchema = Joi.string().trim().max(MAX_DISPLAY_LABEL_LENGTH);

const versionedSchema = Joi.object({ formatVersion: Joi.valid(DOCUMENT_FORMAT_VERSION) }).prefs({
  presence: 'required',
  convert: false,
});

function createDocumentSchema(kind: SyncedKind): Joi.ObjectSchema {
  return versionedSchema.concat(RECORD_SCHEMAS[kind]);
}

/** The embedded copy is null exactly if the game's `idField` is null. */
function createEmbeddedSchema(kind: CatalogKind, idField: string, fields: string[]): Joi.Schema {
  const entries = ['name', ...fields].map(field => [field, RECORD_SCHEMAS[kind].extract(field)]);
  return Joi.when(idField, {
    is: null,
    then: Joi.valid(null),
    otherwise: Joi.object({
      ...Object.fromEntries(entries),
      fieldUpdatedAt: Joi.object({ name: timestampSchema, metadata: timestampSchema }),
    }),
  });
}

export const DOCUMENT_SCHEMAS: Record<DocumentKind, Joi.ObjectSchema> = {
  collection: createDocumentSchema('collection').keys({
    ownerUserId: idSchema,
    participantUserIds: Joi.array().items(idSchema),
  }),
  game: createDocumentSchema('game').keys({
    createdBy: idSchema,
    homeTeam: createEmbeddedSchema('team', 'homeTeamId', ['level']),
    awayTeam: createEmbeddedSchema('team', 'awayTeamId', ['level']),
    league: createEmbeddedSchema('league', 'leagueId', ['seasonStartMonth']),
    venue: createEmbeddedSchema('venue', 'venueId', ['city', 'country', 'latitude', 'longitude']),
  }),
  photo: createDocumentSchema('photo').keys({
    // The image of a photo with such an id would be another photo's thumbnail.
    id: idSchema.pattern(new RegExp(`${THUMBNAIL_SUFFIX}$`), { invert: true }),
    createdBy: idSchema,
  }),
  team: createDocumentSchema('team'),
  league: createDocumentSchema('league'),
  venue: createDocumentSchema('venue'),
  attendance: createDocumentSchema('attendance'),
  participant: versionedSchema.keys({
    userId: idSchema.allow(null),
    displayLabel: displayLabelSchema.allow(''),
    role: Joi.valid('owner', 'editor', 'viewer'),
    status: Joi.valid('invited', 'active', 'removed'),
    invitedAt: dateTimeSchema,
  }),
  device: versionedSchema.keys({
    pushToken: Joi.string().max(MAX_PUSH_TOKEN_LENGTH).allow(null),
    notifyOnSharedPhotos: Joi.boolean(),
  }),
  pushMessage: versionedSchema.keys({
    id: idSchema,
    collectionId: idSchema,
    gameId: idSchema,
    title: Joi.string(),
    body: Joi.string(),
    pushTokens: Joi.array().items(Joi.string()),
    // Only Firestore's TTL policy reads it.
    expireAt: Joi.any().optional().strip(),
  }),
};

const tombstoneSchema = versionedSchema.keys({
  id: idSchema,
  isPurged: Joi.valid(true),
  gameId: idSchema.allow(null),
  isDeletedWithGame: Joi.boolean(),
  createdBy: idSchema,
  deletedAt: dateTimeSchema,
  fieldUpdatedAt: Joi.object().pattern(Joi.string(), timestampSchema),
});

/** Returns the fields of `data` other than `syncedAt`, or null if they fail validation. */
export function parseDocument<Kind extends DocumentKind>(
  kind: Kind,
  data: Record<string, unknown>,
): ServerDocument<Kind> | null {
  const { syncedAt, ...document } = data;
  const isPurged = (kind === 'game' || kind === 'photo') && isTombstone(document);
  const { error, value } = (isPurged ? tombstoneSchema : DOCUMENT_SCHEMAS[kind]).validate(document);
  return error ? null : value;
}
