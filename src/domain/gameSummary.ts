import { formatScoreLine, getTeamNames, type TeamNames } from './gameText';
import { getRecord, type Journal } from './journal';
import { getCoverPhoto } from './photos';
import type { Game, League, Photo, Venue } from './records';
import { getFavoriteResult, type GameResult } from './results';

type SummarySource = Pick<Journal, 'teams' | 'leagues' | 'venues' | 'photosByGameId'>;

/** A game's references, resolved for display. */
export interface GameSummary extends TeamNames {
  scoreLine: string;
  result: GameResult | null;
  league: League | null;
  venue: Venue | null;
  coverPhoto: Photo | null;
}

export function summarizeGame(journal: SummarySource, game: Game): GameSummary {
  return {
    ...getTeamNames(journal.teams, game),
    scoreLine: formatScoreLine(journal.teams, game),
    result: getFavoriteResult(journal.teams, game),
    league: game.leagueId === null ? null : getRecord(journal.leagues, game.leagueId),
    venue: game.venueId === null ? null : getRecord(journal.venues, game.venueId),
    coverPhoto: getCoverPhoto(journal, game.id),
  };
}
