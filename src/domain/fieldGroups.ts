import type { SyncedKind, SyncedRecordByKind } from './records';

type FieldGroups<R extends { fieldUpdatedAt: object }> = Record<
  keyof R['fieldUpdatedAt'],
  (keyof R)[]
>;

const FIELD_GROUPS: { [Kind in SyncedKind]: FieldGroups<SyncedRecordByKind[Kind]> } = {
  collection: { name: ['name'] },
  game: {
    teamsAndScores: [
      'homeTeamId',
      'awayTeamId',
      'homeScore',
      'awayScore',
      'homeShootoutScore',
      'awayShootoutScore',
    ],
    metadata: ['collectionId', 'date', 'leagueId', 'venueId', 'seatLabel'],
    notes: ['notes'],
    deletion: ['deletedAt', 'deletedOnDeviceId'],
  },
  photo: { flags: ['isFavorite', 'isTicket'], deletion: ['deletedAt', 'deletedOnDeviceId'] },
  team: {
    name: ['name'],
    metadata: ['level'],
    preferences: ['isFavorite', 'sortOrder', 'isHidden'],
  },
  league: {
    name: ['name'],
    metadata: ['seasonStartMonth'],
    preferences: ['isFavorite', 'sortOrder', 'isHidden'],
  },
  venue: {
    name: ['name'],
    metadata: ['city', 'country', 'latitude', 'longitude'],
    preferences: ['isFavorite', 'isHidden'],
  },
  attendance: { attendance: ['isAttended'] },
};

/** The values of one field group of a record, with the time at which they last changed. */
export interface FieldGroup {
  name: string;
  values: Record<string, unknown>;
  timestamp: number;
}

interface GroupedRecord {
  fieldUpdatedAt: Record<string, number>;
  updatedAt: string;
}

export function getFieldGroupNames(kind: SyncedKind): string[] {
  return Object.keys(FIELD_GROUPS[kind]);
}

/** Returns the field groups of `record`, in the same order for every record of `kind`. */
export function getFieldGroups(kind: SyncedKind, record: GroupedRecord): FieldGroup[] {
  return Object.entries<string[]>(FIELD_GROUPS[kind]).map(([name, fields]) => ({
    name,
    values: Object.fromEntries(fields.map(field => [field, Reflect.get(record, field)])),
    timestamp: record.fieldUpdatedAt[name],
  }));
}

/** Returns `record` with `groups` written over it, or `record` itself if `groups` is empty. */
export function applyFieldGroups<R extends GroupedRecord>(record: R, groups: FieldGroup[]): R {
  if (groups.length === 0) {
    return record;
  }
  const result = { ...record, fieldUpdatedAt: { ...record.fieldUpdatedAt } };
  for (const group of groups) {
    Object.assign(result, group.values);
    result.fieldUpdatedAt[group.name] = group.timestamp;
  }
  result.updatedAt = new Date(Math.max(...Object.values(result.fieldUpdatedAt))).toISOString();
  return result;
}

/** Returns the timestamp fields of a record of `kind` whose groups all changed at `time`. */
export function createTimestamps<Kind extends SyncedKind>(
  kind: Kind,
  time: number,
): { fieldUpdatedAt: SyncedRecordByKind[Kind]['fieldUpdatedAt']; updatedAt: string } {
  const entries = getFieldGroupNames(kind).map(name => [name, time]);
  return { fieldUpdatedAt: Object.fromEntries(entries), updatedAt: new Date(time).toISOString() };
}
