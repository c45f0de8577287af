import type {
  Attendance,
  Collection,
  Game,
  League,
  Participant,
  Photo,
  Profile,
  Team,
  Venue,
} from './records';
import type { SyncCursor, SyncNotice, SyncQueueEntry } from './syncRecords';

/**
 * An immutable snapshot of everything stored on the device. Each map is keyed by record id and
 * includes deleted records. A property keeps its identity until a record in it changes.
 */
export interface Journal {
  profile: Profile;
  collections: ReadonlyMap<string, Collection>;
  participants: ReadonlyMap<string, Participant>;
  games: ReadonlyMap<string, Game>;
  /** The undeleted `games`, newest first. */
  activeGames: readonly Game[];
  /** Each array is non-empty and unordered; see `getGamePhotos`. */
  photosByGameId: ReadonlyMap<string, readonly Photo[]>;
  teams: ReadonlyMap<string, Team>;
  leagues: ReadonlyMap<string, League>;
  venues: ReadonlyMap<string, Venue>;
  attendance: ReadonlyMap<string, Attendance>;
  syncQueue: ReadonlyMap<string, SyncQueueEntry>;
  syncCursors: ReadonlyMap<string, SyncCursor>;
  syncNotices: ReadonlyMap<string, SyncNotice>;
}

export type Catalog = Pick<Journal, 'teams' | 'leagues' | 'venues'>;

export function createProfile(deviceId: string): Profile {
  return {
    deviceId,
    birthday: null,
    notifyOnSharedPhotos: false,
    notifyOnGameDay: false,
    pushToken: null,
    signedInUserId: null,
    accountUserId: null,
    lastBackupAt: null,
    lastRestoredAt: null,
  };
}

export function createEmptyJournal(profile: Profile): Journal {
  return {
    profile,
    collections: new Map(),
    participants: new Map(),
    games: new Map(),
    activeGames: [],
    photosByGameId: new Map(),
    teams: new Map(),
    leagues: new Map(),
    venues: new Map(),
    attendance: new Map(),
    syncQueue: new Map(),
    syncCursors: new Map(),
    syncNotices: new Map(),
  };
}

/** Returns the record that another record refers to. Throws if `id` is not in `records`. */
export function getRecord<R>(records: ReadonlyMap<string, R>, id: string): R {
  const record = records.get(id);
  if (record === undefined) {
    throw new RangeError(`No record has id ${id}`);
  }
  return record;
}
