import { isMarkedAttended } from '../attendance';
import { calculateTeamRecord, type TeamRecord } from '../calculateTeamRecord';
import { listFavorites } from '../catalog/favorites';
import { filterGames, type FilterSource } from '../filterGames';
import { getRecord, type Catalog, type Journal } from '../journal';
import type { Game, IsoDate, Photo, Team, Venue } from '../records';
import { compareGamesNewestFirst } from '../sortGames';
import type { StatsScope } from './calculateStats';
import { listTopRecords } from './rankRecords';
import { selectReviewPhotos } from './selectReviewPhotos';
import { tallyGames } from './tallyGames';

const MAX_TEAM_COUNT = 3;

type ReviewSource = FilterSource & Catalog & Pick<Journal, 'photosByGameId'>;

export interface SeasonReview {
  season: string;
  gameCount: number;
  latestGame: Game;
  /** The first favourites that played or, if none did, the team seen most. */
  teamRecords: { team: Team; record: TeamRecord }[];
  /** In the order of their first visits. */
  newVenues: Venue[];
  biggestWin: Game | null;
  photos: Photo[];
}

/** Returns the venues whose first attended game, in any collection, is in `sortedGames`. */
function listNewVenues(journal: ReviewSource, sortedGames: readonly Game[]): Venue[] {
  const firstGamesByVenueId = new Map<string, Game>();
  for (const game of [...sortedGames].reverse()) {
    if (game.venueId !== null && !firstGamesByVenueId.has(game.venueId)) {
      firstGamesByVenueId.set(game.venueId, game);
    }
  }
  for (const game of journal.activeGames) {
    if (game.venueId === null) {
      continue;
    }
    const firstGame = firstGamesByVenueId.get(game.venueId);
    if (
      firstGame &&
      compareGamesNewestFirst(game, firstGame) > 0 &&
      isMarkedAttended(journal, game)
    ) {
      firstGamesByVenueId.delete(game.venueId);
    }
  }
  return Array.from(firstGamesByVenueId.keys(), venueId => getRecord(journal.venues, venueId));
}

/**
 * Returns the win with the widest margin by one of `teams`, or by any team if `teams` is empty.
 * Of equal margins it returns the first in `games`.
 */
function findBiggestWin(games: readonly Game[], teams: readonly Team[]): Game | null {
  const teamIds = new Set(teams.map(team => team.id));
  let biggestWin: Game | null = null;
  let maxMargin = 0;
  for (const game of games) {
    if (game.homeScore === null || game.awayScore === null) {
      continue;
    }
    const margin = Math.abs(game.homeScore - game.awayScore);
    const winnerId = game.homeScore > game.awayScore ? game.homeTeamId : game.awayTeamId;
    if (margin > maxMargin && (teamIds.size === 0 || teamIds.has(winnerId))) {
      biggestWin = game;
      maxMargin = margin;
    }
  }
  return biggestWin;
}

/** Returns null if the user attended no game in `scope`. */
export function buildSeasonReview(
  journal: ReviewSource,
  scope: StatsScope & { season: string },
  today: IsoDate,
): SeasonReview | null {
  const games = filterGames(journal, { ...scope, isAttendedOnly: true }, today);
  if (games.length === 0) {
    return null;
  }

  const teamCounts = tallyGames(games).counts.team;
  const favoriteTeams = listFavorites(journal.teams).filter(team => teamCounts.has(team.id));
  const featuredTeams =
    favoriteTeams.length > 0
      ? favoriteTeams.slice(0, MAX_TEAM_COUNT)
      : listTopRecords(journal.teams, teamCounts, 1).map(entry => entry.record);

  return {
    season: scope.season,
    gameCount: games.length,
    latestGame: games[0],
    teamRecords: featuredTeams.map(team => ({
      team,
      record: calculateTeamRecord(games, team.id),
    })),
    newVenues: listNewVenues(journal, games),
    biggestWin: findBiggestWin(games, favoriteTeams),
    photos: selectReviewPhotos(journal, games),
  };
}
