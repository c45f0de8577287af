/** A calendar date, `YYYY-MM-DD`, in no time zone. */
export type IsoDate = string;
/** An instant, in the UTC form that `Date.prototype.toISOString` returns. */
export type IsoDateTime = string;

export const TEAM_LEVELS = ['local', 'school', 'college', 'pro', 'other'] as const;
export type TeamLevel = (typeof TEAM_LEVELS)[number];

export type Role = 'owner' | 'editor' | 'viewer';
export type UploadState = 'none' | 'pending' | 'uploaded' | 'failed';

/** A record whose fields are edited and merged in groups. */
interface MergeableRecord<Group extends string> {
  id: string;
  /** When each field group last changed, in milliseconds since the Unix epoch. */
  fieldUpdatedAt: Record<Group, number>;
  /** The latest of `fieldUpdatedAt`. */
  updatedAt: IsoDateTime;
}

export interface Deletion {
  deletedAt: IsoDateTime | null;
  deletedOnDeviceId: string | null;
}

export interface Collection extends MergeableRecord<'name'> {
  name: string;
  /** Null until the journal is bound to an account. */
  ownerUserId: string | null;
  isShared: boolean;
  isDefault: boolean;
  createdAt: IsoDateTime;
  /** A deleted collection stays as a tombstone, to which its deleted games still refer. */
  deletedAt: IsoDateTime | null;
}

export interface Participant {
  id: string;
  collectionId: string;
  /** Null while `status` is `invited`. */
  userId: string | null;
  displayLabel: string;
  role: Role;
  status: 'invited' | 'active' | 'removed';
  invitedAt: IsoDateTime;
}

export interface Game
  extends MergeableRecord<'teamsAndScores' | 'metadata' | 'notes' | 'deletion'>, Deletion {
  collectionId: string;
  date: IsoDate;
  homeTeamId: string;
  awayTeamId: string;
  homeScore: number | null;
  awayScore: number | null;
  homeShootoutScore: number | null;
  awayShootoutScore: number | null;
  leagueId: string | null;
  venueId: string | null;
  seatLabel: string;
  notes: string;
  externalFixtureId: string | null;
  /** Null until the journal is bound to an account. */
  createdBy: string | null;
  createdAt: IsoDateTime;
}

/** The fields of a photo that are the same on every device. */
export interface SyncedPhoto extends MergeableRecord<'flags' | 'deletion'>, Deletion {
  gameId: string;
  width: number;
  height: number;
  isFavorite: boolean;
  isTicket: boolean;
  takenAt: IsoDateTime | null;
  createdBy: string | null;
  /** Orders the photos of a game. */
  createdAt: IsoDateTime;
  /** Shared by the photos of one save. Null for a copied or restored photo, which notifies nobody. */
  uploadBatchId: string | null;
}

export interface Photo extends SyncedPhoto {
  /** Relative to the documents directory. The file is absent until it is downloaded or restored. */
  localUri: string;
  uploadState: UploadState;
  /** Whether `deletedAt` and `deletedOnDeviceId` are inherited from the photo's game. */
  isDeletedWithGame: boolean;
}

interface CatalogFields extends MergeableRecord<'name' | 'metadata' | 'preferences'> {
  name: string;
  isFavorite: boolean;
  /** A hidden record leaves the pickers and still resolves. */
  isHidden: boolean;
  /** Device-local. Marks a copy taken from a shared game, which is not in the user's own catalog. */
  isEmbedded?: true;
}

export interface Team extends CatalogFields {
  level: TeamLevel;
  sortOrder: number;
}

export interface League extends CatalogFields {
  /** 1 for January to 12 for December. */
  seasonStartMonth: number;
  sortOrder: number;
}

export interface Venue extends CatalogFields {
  city: string | null;
  /** ISO 3166-1 alpha-2 code. */
  country: string | null;
  latitude: number | null;
  longitude: number | null;
}

/** The user's answer to "I was there". Its `id` equals `gameId`. */
export interface Attendance extends MergeableRecord<'attendance'> {
  gameId: string;
  isAttended: boolean;
}

/** Device-local settings and identifiers. */
export interface Profile {
  deviceId: string;
  birthday: IsoDate | null;
  notifyOnSharedPhotos: boolean;
  notifyOnGameDay: boolean;
  pushToken: string | null;
  signedInUserId: string | null;
  /** The account to which the first sign-in bound this journal. Signing out keeps it. */
  accountUserId: string | null;
  lastBackupAt: IsoDateTime | null;
  /** When Replace or Merge last inserted a record, in milliseconds since the Unix epoch. */
  lastRestoredAt: number | null;
  /** Set if photo files existed before this profile, so the database that named them was lost. */
  hasLostRecords?: true;
}

export interface CatalogRecordByKind {
  team: Team;
  league: League;
  venue: Venue;
}
export type CatalogKind = keyof CatalogRecordByKind;
export const CATALOG_KINDS: readonly CatalogKind[] = ['team', 'league', 'venue'];
export type CatalogRecord = CatalogRecordByKind[CatalogKind];

/** The records that sync, without their device-local fields. */
export interface SyncedRecordByKind extends CatalogRecordByKind {
  collection: Collection;
  game: Game;
  photo: SyncedPhoto;
  attendance: Attendance;
}
export type SyncedKind = keyof SyncedRecordByKind;
