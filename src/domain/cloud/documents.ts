import type {
  Attendance,
  Collection,
  Game,
  IsoDateTime,
  League,
  Participant,
  SyncedKind,
  SyncedPhoto,
  Team,
  Venue,
} from '../records';

export const DOCUMENT_FORMAT_VERSION = 1;

/** In Firestore each document also has `syncedAt`, a server timestamp that its writer adds. */
interface VersionedDocument {
  formatVersion: typeof DOCUMENT_FORMAT_VERSION;
}

export interface CollectionDocument extends Collection, VersionedDocument {
  /** The active editors and viewers. */
  participantUserIds: string[];
}

/** Omits `preferences`, its timestamp and `updatedAt`, each of which would reveal a favourite. */
interface EmbeddedFields {
  name: string;
  fieldUpdatedAt: { name: number; metadata: number };
}

export type EmbeddedTeam = EmbeddedFields & Pick<Team, 'level'>;
type EmbeddedLeague = EmbeddedFields & Pick<League, 'seasonStartMonth'>;
type EmbeddedVenue = EmbeddedFields & Pick<Venue, 'city' | 'country' | 'latitude' | 'longitude'>;

/** Copies of the records that a game's `homeTeamId`, `awayTeamId`, `leagueId` and `venueId` name. */
export interface EmbeddedCatalog {
  homeTeam: EmbeddedTeam;
  awayTeam: EmbeddedTeam;
  league: EmbeddedLeague | null;
  venue: EmbeddedVenue | null;
}

export type GameDocument = Game & EmbeddedCatalog & VersionedDocument;
export type PhotoDocument = SyncedPhoto & VersionedDocument;

/** What remains of a purged game or photo, so that a stale device cannot upload it again. */
export interface Tombstone extends VersionedDocument {
  id: string;
  isPurged: true;
  /** The game of a photo; null for a game. */
  gameId: string | null;
  /** Whether this is a photo that had no deletion of its own. */
  isDeletedWithGame: boolean;
  createdBy: string | null;
  deletedAt: IsoDateTime;
  fieldUpdatedAt: Record<string, number>;
}

/** Its document id is `userId`, or the invitation id while `status` is `invited`. */
export type ParticipantDocument = Omit<Participant, 'id' | 'collectionId'> & VersionedDocument;

/** Its document id is the profile's `deviceId`. */
interface DeviceDocument extends VersionedDocument {
  pushToken: string | null;
  notifyOnSharedPhotos: boolean;
}

export interface PushMessage {
  /** The same for every photo of one upload batch. */
  id: string;
  collectionId: string;
  gameId: string;
  title: string;
  body: string;
}

interface PushMessageDocument extends PushMessage, VersionedDocument {
  /** The recipient's devices that had opted in when the message was sent. */
  pushTokens: string[];
}

export interface DocumentByKind {
  collection: CollectionDocument;
  game: GameDocument;
  photo: PhotoDocument;
  team: Team & VersionedDocument;
  league: League & VersionedDocument;
  venue: Venue & VersionedDocument;
  attendance: Attendance & VersionedDocument;
  participant: ParticipantDocument;
  device: DeviceDocument;
  pushMessage: PushMessageDocument;
}
export type DocumentKind = keyof DocumentByKind;
export type RecordDocument = DocumentByKind[SyncedKind];

/** What the server can hold at the path of a document of `Kind`. */
export type ServerDocument<Kind extends DocumentKind> =
  DocumentByKind[Kind] | (Kind extends 'game' | 'photo' ? Tombstone : never);

export function isTombstone(document: object): document is Tombstone {
  return 'isPurged' in document;
}
