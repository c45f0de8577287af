import Joi from 'joi';

import {
  MAX_RECORDS_PER_REQUEST,
  type CallableName,
  type CallableRequest,
} from '@/domain/cloud/callables';
import { displayLabelSchema, DOCUMENT_SCHEMAS } from '@/domain/cloud/documentSchemas';
import { dateTimeSchema, idSchema, timestampSchema } from '@/domain/fieldSchemas';

import { RefusalError } from './RefusalError';

const MAX_TOKEN_LENGTH = 8192;

const tokenSchema = Joi.string().max(MAX_TOKEN_LENGTH);
const roleSchema = Joi.valid('editor', 'viewer');
const kindSchema = Joi.valid('game', 'photo');
const recordsSchema = Joi.array().min(1).max(MAX_RECORDS_PER_REQUEST);
const typedLabelSchema = displayLabelSchema.prefs({ convert: true });

const credentialSchema = Joi.object({
  provider: Joi.valid('apple', 'google'),
  identityToken: tokenSchema,
  nonce: tokenSchema.optional(),
  authorizationCode: tokenSchema.optional(),
});

const updateSchema = Joi.object({
  kind: kindSchema,
  document: Joi.when('kind', {
    is: 'game',
    then: DOCUMENT_SCHEMAS.game.keys({ collectionId: Joi.valid(Joi.ref('/collectionId')) }),
    otherwise: DOCUMENT_SCHEMAS.photo,
  }),
  restoredAt: timestampSchema.allow(null),
});

const purgeSchema = Joi.object({
  kind: kindSchema,
  id: idSchema,
  expectedDeletedAt: dateTimeSchema,
});

const REQUEST_SCHEMAS: Record<CallableName, Joi.ObjectSchema> = {
  createSignInToken: credentialSchema,
  updateRecords: Joi.object({
    collectionId: idSchema,
    records: recordsSchema
      .items(updateSchema)
      .unique((left, right) => left.kind === right.kind && left.document.id === right.document.id),
  }),
  purgeRecords: Joi.object({ collectionId: idSchema, records: recordsSchema.items(purgeSchema) }),
  deleteCollection: Joi.object({ collectionId: idSchema, deviceId: idSchema }),
  deleteAccount: Joi.object({ credential: credentialSchema.allow(null) }),
  createInvitation: Joi.object({
    collectionId: idSchema,
    role: roleSchema,
    displayLabel: typedLabelSchema,
  }),
  getInvitation: Joi.object({ token: tokenSchema }),
  acceptInvitation: Joi.object({ token: tokenSchema, displayLabel: typedLabelSchema }),
  setParticipantRole: Joi.object({
    collectionId: idSchema,
    documentId: idSchema,
    role: roleSchema,
  }),
  removeParticipant: Joi.object({ collectionId: idSchema, documentId: idSchema }),
};

/** Throws an error that names the first invalid field of `data`. */
export function parseRequest<Name extends CallableName>(
  name: Name,
  data: unknown,
): CallableRequest<Name> {
  const { error, value } = REQUEST_SCHEMAS[name].validate(data, {
    presence: 'required',
    convert: false,
  });
  if (error) {
    throw new RefusalError('invalidRequest', `Invalid ${name} request: ${error.message}.`);
  }
  return value;
}
