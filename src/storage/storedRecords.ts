import type { Journal } from '@/domain/journal';
import type { Participant, Photo, SyncedRecordByKind } from '@/domain/records';
import type { SyncCursor, SyncNotice, SyncQueueEntry } from '@/domain/syncRecords';

export interface StoredRecordByKind extends SyncedRecordByKind {
  photo: Photo;
  participant: Participant;
  syncQueueEntry: SyncQueueEntry;
  syncCursor: SyncCursor;
  syncNotice: SyncNotice;
}
export type StoredKind = keyof StoredRecordByKind;
export type StoredRecord = StoredRecordByKind[StoredKind];
export type RecordLists = { [Kind in StoredKind]: StoredRecordByKind[Kind][] };

/** The kinds that the journal indexes by id. Photos are indexed by game. */
export type IndexedKind = Exclude<StoredKind, 'photo'>;

export const JOURNAL_PROPERTY_BY_KIND = {
  collection: 'collections',
  participant: 'participants',
  team: 'teams',
  league: 'leagues',
  venue: 'venues',
  game: 'games',
  attendance: 'attendance',
  syncQueueEntry: 'syncQueue',
  syncCursor: 'syncCursors',
  syncNotice: 'syncNotices',
} as const satisfies Record<IndexedKind, keyof Journal>;

export const STORED_KINDS = [...Object.keys(JOURNAL_PROPERTY_BY_KIND), 'photo'] as StoredKind[];

export type RecordChange<Kind extends StoredKind = StoredKind> = {
  [K in Kind]: { kind: K; record: StoredRecordByKind[K]; isRemoved: boolean };
}[Kind];

export function getRecordsById<Kind extends IndexedKind>(
  journal: Journal,
  kind: Kind,
): ReadonlyMap<string, StoredRecordByKind[Kind]> {
  return journal[JOURNAL_PROPERTY_BY_KIND[kind]] as ReadonlyMap<string, StoredRecordByKind[Kind]>;
}
