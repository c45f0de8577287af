import { DEFAULT_COLLECTION_NAME } from '@/domain/collections';
import { createTimestamps } from '@/domain/fieldGroups';
import { dateTimeSchema } from '@/domain/fieldSchemas';
import type { SyncedKind } from '@/domain/records';
import { DEFAULT_SEASON_START_MONTH } from '@/domain/seasons';

import { removePrototypeField, type RawRecord } from './RawRecord';

const DATE_TIME_FIELDS = ['createdAt', 'updatedAt', 'deletedAt', 'takenAt'];
const UTC_DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

/** The optional fields that the user edits. */
const EDITABLE_DEFAULTS: Record<SyncedKind, RawRecord> = {
  collection: {},
  team: { isHidden: false },
  league: { isHidden: false, seasonStartMonth: DEFAULT_SEASON_START_MONTH },
  venue: { isHidden: false, country: null },
  game: { seatLabel: '', homeShootoutScore: null, awayShootoutScore: null },
  photo: { isTicket: false },
  attendance: {},
};

/** Converts date-times to UTC, since they are compared as text, and trims names. */
function normalizeFields(record: RawRecord): void {
  for (const field of DATE_TIME_FIELDS) {
    const value = record[field];
    if (typeof value === 'string' && !UTC_DATE_TIME_PATTERN.test(value)) {
      record[field] = dateTimeSchema.validate(value).value;
    }
  }
  if (typeof record.name === 'string') {
    record.name = record.name.trim();
  }
  if (typeof record.city === 'string') {
    record.city = record.city.trim() || null;
  }
}

function getImmutableDefaults(
  kind: SyncedKind,
  record: RawRecord,
  creationTime: number,
): RawRecord {
  switch (kind) {
    case 'collection':
      return { isDefault: record.name === DEFAULT_COLLECTION_NAME, deletedAt: null };
    case 'game':
      return { createdAt: record.updatedAt };
    case 'photo':
      return {
        createdAt: record.createdAt ?? new Date(creationTime).toISOString(),
        createdBy: null,
        uploadBatchId: null,
        deletedOnDeviceId: null,
      };
    default:
      return {};
  }
}

/** A group without a choice of the user gets timestamp 0, so a default never overwrites an edit in a merge. */
function deriveTimestamps(kind: SyncedKind, record: RawRecord, backupTime: number): RawRecord {
  const updateTime = (typeof record.updatedAt === 'string' && Date.parse(record.updatedAt)) || 0;
  const getChoiceTime = (hasChoice: unknown): number => (hasChoice ? updateTime || backupTime : 0);
  const getCatalogTimes = (metadata: number): Record<string, number> => ({
    name: updateTime,
    metadata,
    preferences: getChoiceTime(record.isFavorite || record.isHidden),
  });

  function getGroupTimes(): Record<string, number> {
    switch (kind) {
      case 'team':
        return getCatalogTimes(updateTime);
      case 'league':
        return getCatalogTimes(
          getChoiceTime(record.seasonStartMonth !== DEFAULT_SEASON_START_MONTH),
        );
      case 'venue':
        return getCatalogTimes(getChoiceTime(record.latitude !== null));
      case 'photo':
        return {
          flags: getChoiceTime(record.isFavorite || record.isTicket),
          deletion: getChoiceTime(record.deletedAt),
        };
      default:
        return createTimestamps(kind, updateTime).fieldUpdatedAt;
    }
  }

  const fieldUpdatedAt = getGroupTimes();
  const updatedAt = new Date(Math.max(...Object.values(fieldUpdatedAt))).toISOString();
  return { fieldUpdatedAt, updatedAt };
}

/** Sets each field of `defaults` that `record` lacks, and returns their names. */
function applyDefaults(record: RawRecord, defaults: RawRecord): string[] {
  const omittedFields = Object.keys(defaults).filter(field => record[field] === undefined);
  for (const field of omittedFields) {
    record[field] = defaults[field];
  }
  return omittedFields;
}

/**
 * Returns a copy of `source` with a value for each optional field. An invalid value is left for the
 * schema to refuse. `index`, the record's position in its list, orders photos that have no `createdAt`.
 */
export function completeRecord(
  kind: SyncedKind,
  source: RawRecord,
  index: number,
  backupTime: number,
): RawRecord {
  removePrototypeField(source);
  removePrototypeField(source.fieldUpdatedAt);
  const record = { ...source };
  normalizeFields(record);
  const omittedFields = applyDefaults(record, EDITABLE_DEFAULTS[kind]);
  if (omittedFields.length > 0 || 'omittedFields' in record) {
    record.omittedFields = omittedFields;
  }
  if (record.fieldUpdatedAt === undefined) {
    applyDefaults(record, deriveTimestamps(kind, record, backupTime));
  }
  applyDefaults(record, getImmutableDefaults(kind, record, backupTime + index));
  return record;
}
