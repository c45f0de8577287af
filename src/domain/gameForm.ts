import { getRecord, type Catalog, type Journal } from './journal';
import { getGamePhotos } from './photos';
import type { Game, IsoDate, League, Photo, Team, Venue } from './records';

/** A photo in the Game Editor. Its files exist; its record is written when the game is saved. */
export type DraftPhoto = Pick<
  Photo,
  'id' | 'localUri' | 'width' | 'height' | 'takenAt' | 'isTicket'
>;

/**
 * The Game Editor's values. Scores are the typed text. A team, league or venue is a whole record,
 * so one that was created in a picker is stored only when the game is.
 */
export interface GameFormValues {
  /** Null stands for the default collection, which may not exist yet. */
  collectionId: string | null;
  date: IsoDate;
  homeTeam: Team | null;
  awayTeam: Team | null;
  homeScore: string;
  awayScore: string;
  homeShootoutScore: string;
  awayShootoutScore: string;
  league: League | null;
  venue: Venue | null;
  seatLabel: string;
  notes: string;
  photos: DraftPhoto[];
}

export interface GameDraft {
  /** Differs between two editors that are open on the same game. */
  id: string;
  /** Assigned when the editor opens, so saving a draft twice writes one game. */
  gameId: string;
  isNewGame: boolean;
  /** The values with which the editor opened. A save applies only what differs from them. */
  initialValues: GameFormValues;
  values: GameFormValues;
}

export function createEmptyFormValues(date: IsoDate): GameFormValues {
  return {
    collectionId: null,
    date,
    homeTeam: null,
    awayTeam: null,
    homeScore: '',
    awayScore: '',
    homeShootoutScore: '',
    awayShootoutScore: '',
    league: null,
    venue: null,
    seatLabel: '',
    notes: '',
    photos: [],
  };
}

function toDraftPhoto({ id, localUri, width, height, takenAt, isTicket }: Photo): DraftPhoto {
  return { id, localUri, width, height, takenAt, isTicket };
}

export function toFormValues(
  journal: Catalog & Pick<Journal, 'photosByGameId'>,
  game: Game,
): GameFormValues {
  return {
    collectionId: game.collectionId,
    date: game.date,
    homeTeam: getRecord(journal.teams, game.homeTeamId),
    awayTeam: getRecord(journal.teams, game.awayTeamId),
    homeScore: String(game.homeScore ?? ''),
    awayScore: String(game.awayScore ?? ''),
    homeShootoutScore: String(game.homeShootoutScore ?? ''),
    awayShootoutScore: String(game.awayShootoutScore ?? ''),
    league: game.leagueId === null ? null : getRecord(journal.leagues, game.leagueId),
    venue: game.venueId === null ? null : getRecord(journal.venues, game.venueId),
    seatLabel: game.seatLabel,
    notes: game.notes,
    photos: getGamePhotos(journal, game.id).map(toDraftPhoto),
  };
}
