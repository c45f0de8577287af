import type {
  Collection,
  IsoDate,
  IsoDateTime,
  SyncedKind,
  SyncedPhoto,
  SyncedRecordByKind,
} from '@/domain/records';

export const BACKUP_FORMAT_VERSION = 1;
export const MANIFEST_FILE_NAME = 'manifest.json';

/** The manifest's list of each kind of record. A kind refers only to the kinds before it. */
export const LIST_NAME_BY_KIND = {
  collection: 'collections',
  team: 'teams',
  league: 'leagues',
  venue: 'venues',
  game: 'games',
  photo: 'photos',
  attendance: 'attendance',
} as const satisfies Record<SyncedKind, string>;

export const BACKUP_KINDS = Object.keys(LIST_NAME_BY_KIND) as SyncedKind[];

/** `syncState`, `localUri`, `remotePath` and `uploadState` describe one device; a restore ignores them. */
interface BackupFieldsByKind extends SyncedRecordByKind {
  collection: Collection & { syncState?: string };
  photo: SyncedPhoto & {
    /** The path of the image in the archive, relative to the manifest. */
    fileName?: string | null;
    localUri?: string;
    remotePath?: string | null;
    uploadState?: string;
  };
}

export type BackupRecord<Kind extends SyncedKind = SyncedKind> = BackupFieldsByKind[Kind] & {
  /** Set by the reader: the editable fields that the file omits, which Merge leaves as they are. */
  omittedFields?: string[];
};

export type BackupRecords = {
  [Kind in SyncedKind as (typeof LIST_NAME_BY_KIND)[Kind]]: BackupRecord<Kind>[];
};

export interface BackupManifest extends BackupRecords {
  formatVersion: typeof BACKUP_FORMAT_VERSION;
  createdAt: IsoDateTime;
  includesPhotos: boolean;
  birthday?: IsoDate | null;
}
