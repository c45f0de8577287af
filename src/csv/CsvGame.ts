import type { Game, TeamLevel } from '@/domain/records';

/** The values that an export adds so that it imports unchanged. Each is absent if its cell is blank. */
export interface GameDetails {
  isAttended?: boolean;
  homeTeamLevel?: TeamLevel;
  awayTeamLevel?: TeamLevel;
  seasonStartMonth?: number;
  venueCity?: string;
  venueCountry?: string;
  venueLatitude?: number;
  venueLongitude?: number;
}

/** A row that has passed `gameFormSchema`. It refers to catalog records by name. */
export interface CsvGame
  extends
    GameDetails,
    Pick<
      Game,
      | 'date'
      | 'homeScore'
      | 'awayScore'
      | 'homeShootoutScore'
      | 'awayShootoutScore'
      | 'seatLabel'
      | 'notes'
    > {
  homeTeamName: string;
  awayTeamName: string;
  leagueName: string | null;
  venueName: string | null;
}

export interface Rejection {
  /** A sentence for the user. */
  cause: string;
}

export interface RejectedRow extends Rejection {
  /** The 1-based line of the file on which the row starts. */
  lineNumber: number;
}
