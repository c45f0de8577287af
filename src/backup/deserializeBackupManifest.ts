import Joi from 'joi';

import { UserFacingError } from '@/domain/errors';
import { dateSchema, dateTimeSchema } from '@/domain/fieldSchemas';
import { LongTask } from '@/domain/LongTask';

import { BACKUP_FORMAT_VERSION, type BackupManifest, type BackupRecords } from './BackupManifest';
import { describeValidationError } from './describeValidationError';
import { assertManifestSize } from './limits';
import { isRawRecord, removePrototypeField } from './RawRecord';
import { readRecords, type RawRecordLists } from './readRecords';

export const NOT_A_BACKUP_MESSAGE =
  'It isn’t a Bleacherbook backup. Choose the .json or .zip file that Back up made.';

const listSchema = Joi.array().required();

/** Leaves the records unchecked: `readRecords` validates them one at a time, yielding in between. */
const manifestSchema = Joi.object<Omit<BackupManifest, keyof BackupRecords> & RawRecordLists>({
  formatVersion: Joi.valid(BACKUP_FORMAT_VERSION),
  createdAt: dateTimeSchema.pattern(/^\d{4}-/).required(),
  includesPhotos: Joi.boolean().strict().required(),
  birthday: dateSchema.allow(null),
  collections: listSchema,
  teams: listSchema,
  leagues: listSchema,
  venues: listSchema,
  games: listSchema,
  photos: listSchema,
  attendance: Joi.array().default([]),
}).prefs({ stripUnknown: true });

function parseJson(text: string): unknown {
  // `trimStart` also removes a byte order mark.
  const json = text.trimStart();
  try {
    return JSON.parse(json);
  } catch {
    throw new UserFacingError(
      json.startsWith('{')
        ? 'The file is damaged or incomplete. Copy it to your phone again, or try another backup.'
        : NOT_A_BACKUP_MESSAGE,
    );
  }
}

function throwUserFacingError(message: string): never {
  throw new UserFacingError(message);
}

/**
 * Resolves to the validated manifest in `text`, with optional fields filled and unknown ones removed.
 * Rejects with a `UserFacingError` that names the first fault.
 */
export async function deserializeBackupManifest(
  text: string,
  task = new LongTask(),
): Promise<BackupManifest> {
  assertManifestSize(text.length);
  const source = parseJson(text);
  if (!isRawRecord(source) || source.formatVersion === undefined) {
    throw new UserFacingError(NOT_A_BACKUP_MESSAGE);
  }
  if (typeof source.formatVersion === 'number' && source.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new UserFacingError(
      'It was made by a newer version of Bleacherbook. Update the app, then try again.',
    );
  }
  removePrototypeField(source);
  const { error, value } = manifestSchema.validate(source);
  if (error) {
    throw new UserFacingError(`The file is damaged: ${describeValidationError(error)}.`);
  }
  const backupTime = Date.parse(value.createdAt);
  return { ...value, ...(await readRecords(value, backupTime, throwUserFacingError, task)) };
}
