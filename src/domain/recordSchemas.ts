import Joi from 'joi';

import { getFieldGroupNames } from './fieldGroups';
import {
  catalogNameSchema,
  collectionNameSchema,
  dateSchema,
  dateTimeSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  notesSchema,
  scoreSchema,
  seatLabelSchema,
  timestampSchema,
} from './fieldSchemas';
import { TEAM_LEVELS, type SyncedKind, type SyncedRecordByKind } from './records';

function createRecordSchema(kind: SyncedKind, fields: Joi.SchemaMap): Joi.ObjectSchema {
  const timestampFields = getFieldGroupNames(kind).map(name => [name, timestampSchema]);
  return Joi.object({
    id: idSchema,
    ...fields,
    fieldUpdatedAt: Joi.object(Object.fromEntries(timestampFields)),
    updatedAt: dateTimeSchema,
  }).prefs({ presence: 'required', convert: false });
}

const nullableIdSchema = idSchema.allow(null);
const creationFields = { createdBy: nullableIdSchema, createdAt: dateTimeSchema };
const deletionFields = {
  deletedAt: dateTimeSchema.allow(null),
  deletedOnDeviceId: nullableIdSchema,
};
const catalogFields = {
  name: catalogNameSchema,
  isFavorite: Joi.boolean(),
  isHidden: Joi.boolean(),
};

/** Each schema requires every synced field, converts nothing and refuses any other field. */
export const RECORD_SCHEMAS: { [Kind in SyncedKind]: Joi.ObjectSchema<SyncedRecordByKind[Kind]> } =
  {
    collection: createRecordSchema('collection', {
      name: collectionNameSchema,
      ownerUserId: nullableIdSchema,
      isShared: Joi.boolean(),
      isDefault: Joi.boolean(),
      createdAt: dateTimeSchema,
      deletedAt: dateTimeSchema.allow(null),
    }),
    game: createRecordSchema('game', {
      collectionId: idSchema,
      date: dateSchema,
      homeTeamId: idSchema,
      awayTeamId: idSchema.invalid(Joi.ref('homeTeamId')),
      homeScore: scoreSchema,
      awayScore: scoreSchema,
      homeShootoutScore: scoreSchema,
      awayShootoutScore: scoreSchema,
      leagueId: nullableIdSchema,
      venueId: nullableIdSchema,
      seatLabel: seatLabelSchema,
      notes: notesSchema,
      externalFixtureId: Joi.string().max(128).allow(null),
      ...creationFields,
      ...deletionFields,
    }),
    photo: createRecordSchema('photo', {
      gameId: idSchema,
      width: Joi.number().integer().min(1),
      height: Joi.number().integer().min(1),
      isFavorite: Joi.boolean(),
      isTicket: Joi.boolean(),
      takenAt: dateTimeSchema.allow(null),
      uploadBatchId: nullableIdSchema,
      ...creationFields,
      ...deletionFields,
    }),
    team: createRecordSchema('team', {
      ...catalogFields,
      level: Joi.valid(...TEAM_LEVELS),
      sortOrder: Joi.number().integer(),
    }),
    league: createRecordSchema('league', {
      ...catalogFields,
      seasonStartMonth: Joi.number().integer().min(1).max(12),
      sortOrder: Joi.number().integer(),
    }),
    venue: createRecordSchema('venue', {
      ...catalogFields,
      city: catalogNameSchema.allow(null),
      country: Joi.string()
        .pattern(/^[A-Z]{2}$/, 'country code')
        .allow(null),
      latitude: latitudeSchema.allow(null),
      longitude: longitudeSchema.allow(null),
    }),
    attendance: createRecordSchema('attendance', {
      gameId: Joi.valid(Joi.ref('id')),
      isAttended: Joi.boolean(),
    }),
  };
