import Joi from 'joi';

import type { LongTask } from '@/domain/LongTask';
import type { SyncedKind } from '@/domain/records';
import { RECORD_SCHEMAS } from '@/domain/recordSchemas';

import {
  BACKUP_KINDS,
  LIST_NAME_BY_KIND,
  type BackupRecord,
  type BackupRecords,
} from './BackupManifest';
import { completeRecord } from './completeRecord';
import { describeValidationError } from './describeValidationError';
import { isSafePath } from './isSafePath';
import { isRawRecord } from './RawRecord';

export type RawRecordLists = Record<keyof BackupRecords, readonly unknown[]>;
type IdsByKind = Map<SyncedKind, Set<string>>;

const pathSchema = Joi.string()
  .allow('')
  .custom((path: string, helpers) => (isSafePath(path) ? path : helpers.error('path.unsafe')))
  .optional();
const catalogFields = { isEmbedded: Joi.valid(true).optional() };

function createBackupSchema(kind: SyncedKind, fields: Joi.SchemaMap = {}): Joi.ObjectSchema {
  const schema: Joi.ObjectSchema = RECORD_SCHEMAS[kind];
  return schema.keys({ ...fields, omittedFields: Joi.optional() }).prefs({ stripUnknown: true });
}

const BACKUP_SCHEMAS: Record<SyncedKind, Joi.ObjectSchema<BackupRecord>> = {
  collection: createBackupSchema('collection', {
    syncState: Joi.valid('local', 'synced', 'pending', 'error').optional(),
    deletedAt: Joi.valid(null),
  }),
  team: createBackupSchema('team', catalogFields),
  league: createBackupSchema('league', catalogFields),
  venue: createBackupSchema('venue', catalogFields),
  game: createBackupSchema('game'),
  photo: createBackupSchema('photo', {
    fileName: pathSchema.allow(null),
    localUri: pathSchema,
    remotePath: Joi.string().allow('', null).optional(),
    uploadState: Joi.valid('none', 'pending', 'uploaded', 'failed').optional(),
  }),
  attendance: createBackupSchema('attendance'),
};

/** The fields that hold the id of another record, with that record's kind. */
const REFERENCES: Partial<Record<SyncedKind, [field: string, kind: SyncedKind][]>> = {
  game: [
    ['collectionId', 'collection'],
    ['homeTeamId', 'team'],
    ['awayTeamId', 'team'],
    ['leagueId', 'league'],
    ['venueId', 'venue'],
  ],
  photo: [['gameId', 'game']],
  attendance: [['gameId', 'game']],
};

/** Returns why `record` cannot join the records in `idsByKind`, or null if it can. */
function findConflict(kind: SyncedKind, record: BackupRecord, idsByKind: IdsByKind): string | null {
  if (idsByKind.get(kind)?.has(record.id)) {
    return 'it has the same id as an earlier one';
  }
  for (const [field, referencedKind] of REFERENCES[kind] ?? []) {
    const id: string | null = Reflect.get(record, field);
    if (id !== null && !idsByKind.get(referencedKind)?.has(id)) {
      return `its ${referencedKind} isn’t in the backup`;
    }
  }
  return null;
}

/**
 * Returns the records of `lists` that are valid, have a unique id and refer only to returned records.
 * `onInvalidRecord` receives a sentence for the user about each of the others, and may throw.
 */
export async function readRecords(
  lists: RawRecordLists,
  backupTime: number,
  onInvalidRecord: (message: string) => void,
  task: LongTask,
): Promise<BackupRecords> {
  const records: Record<string, BackupRecord[]> = {};
  const idsByKind: IdsByKind = new Map();
  const totalCount =
    BACKUP_KINDS.reduce((sum, kind) => sum + lists[LIST_NAME_BY_KIND[kind]].length, 0) || 1;
  let readCount = 0;

  for (const kind of BACKUP_KINDS) {
    const list = lists[LIST_NAME_BY_KIND[kind]];
    const validRecords: BackupRecord[] = [];
    const ids = new Set<string>();
    records[LIST_NAME_BY_KIND[kind]] = validRecords;
    idsByKind.set(kind, ids);
    const subtask = task.createSubtask(
      readCount / totalCount,
      (readCount + list.length) / totalCount,
    );
    await subtask.processItems(list, (item, index) => {
      const { error, value } = BACKUP_SCHEMAS[kind].validate(
        isRawRecord(item) ? completeRecord(kind, item, index, backupTime) : item,
      );
      const cause = error ? describeValidationError(error) : findConflict(kind, value, idsByKind);
      if (cause === null) {
        validRecords.push(value);
        ids.add(value.id);
      } else {
        onInvalidRecord(`There’s a problem with ${kind} ${index + 1}: ${cause}.`);
      }
    });
    readCount += list.length;
  }
  return records as BackupRecords;
}
