import Joi from 'joi';

import { isIsoDate } from './dates';
import {
  MAX_CATALOG_NAME_LENGTH,
  MAX_COLLECTION_NAME_LENGTH,
  MAX_DATE,
  MAX_NOTES_LENGTH,
  MAX_SCORE,
  MAX_SEAT_LABEL_LENGTH,
  MIN_DATE,
} from './limits';

/** The last millisecond whose ISO form has a four-digit year. */
const MAX_TIMESTAMP = Date.UTC(10000, 0, 1) - 1;

/** An id is also a file name and a Firestore document id, so it has no dot or slash. */
export const idSchema = Joi.string().pattern(/^[A-Za-z0-9][\w-]{0,127}$/, 'id');
export const timestampSchema = Joi.number().integer().min(0).max(MAX_TIMESTAMP);
export const dateTimeSchema = Joi.string().isoDate();
export const dateSchema = Joi.string().custom((date: string, helpers) =>
  isIsoDate(date) && date >= MIN_DATE && date <= MAX_DATE ? date : helpers.error('any.invalid'),
);
export const scoreSchema = Joi.number().integer().min(0).max(MAX_SCORE).allow(null);
export const notesSchema = Joi.string().allow('').max(MAX_NOTES_LENGTH);
export const seatLabelSchema = Joi.string().allow('').max(MAX_SEAT_LABEL_LENGTH);
export const collectionNameSchema = Joi.string().trim().max(MAX_COLLECTION_NAME_LENGTH);
export const catalogNameSchema = Joi.string().trim().max(MAX_CATALOG_NAME_LENGTH);
export const latitudeSchema = Joi.number().min(-90).max(90);
export const longitudeSchema = Joi.number().min(-180).max(180);

/** Returns the message to show beside a name field, or null if `name` passes `schema`. */
export function getNameError(schema: Joi.StringSchema, name: string): string | null {
  const { error } = schema.validate(name, {
    messages: {
      'string.empty': 'Enter a name.',
      'string.max': 'Use at most {#limit} characters.',
    },
  });
  return error?.message ?? null;
}
