import { calculateLifetimePace } from '../calculateLifetimePace';
import { listFavorites } from '../catalog/favorites';
import { filterGames, type FilterSource, type GameFilter } from '../filterGames';
import { getRecord, type Catalog, type Journal } from '../journal';
import type { CatalogKind, CatalogRecord, Game, IsoDate } from '../records';
import { getGameSeason } from '../seasons';
import { countGamesPerMonth, type MonthlySeries } from './countGamesPerMonth';
import { listTopRecords, type RankingEntry } from './rankRecords';
import { tallyGames, type GameCounts } from './tallyGames';
import type { TeamStats } from './teamStats';

const TOP_ENTRY_COUNT = 5;
const RECENT_SEASON_COUNT = 3;

/** An absent property means all time, or all collections. */
export type StatsScope = Pick<GameFilter, 'collectionId' | 'season'>;

export interface Ranking {
  counts: GameCounts;
  topEntries: RankingEntry[];
}

export interface Stats {
  /** The counted games, newest first. */
  games: readonly Game[];
  gameCount: number;
  venueCount: number;
  countryCount: number;
  /** In the user's order, with the teams that have no game in the scope last. */
  favoriteTeamStats: TeamStats[];
  rankings: Record<CatalogKind, Ranking>;
  /** Null if `gameCount` is 0. */
  monthlySeries: MonthlySeries | null;
  recentSeasons: string[];
  /** Independent of the scope. Null without a birthday. */
  lifetimePace: { gamesPerYear: number | null } | null;
}

function createRanking(records: ReadonlyMap<string, CatalogRecord>, counts: GameCounts): Ranking {
  return { counts, topEntries: listTopRecords(records, counts, TOP_ENTRY_COUNT) };
}

function countCountries(venues: Journal['venues'], venueIds: readonly string[]): number {
  const countries = new Set(venueIds.map(venueId => getRecord(venues, venueId).country));
  countries.delete(null);
  return countries.size;
}

/** Returns the first distinct seasons of `sortedGames` (newest first). */
function listRecentSeasons(leagues: Journal['leagues'], sortedGames: readonly Game[]): string[] {
  const seasons = new Set<string>();
  for (const game of sortedGames) {
    seasons.add(getGameSeason(leagues, game));
    if (seasons.size === RECENT_SEASON_COUNT) {
      break;
    }
  }
  return [...seasons];
}

/** Returns every figure on the Stats screen, over the attended games in `scope`. */
export function calculateStats(
  journal: FilterSource & Catalog,
  scope: StatsScope,
  today: IsoDate,
): Stats {
  const { teams, leagues, venues } = journal;
  const { birthday } = journal.profile;
  const attendedGames = filterGames(journal, { isAttendedOnly: true }, today);
  const games = filterGames({ ...journal, activeGames: attendedGames }, scope, today);
  const { counts, teamStats } = tallyGames(games, listFavorites(teams));

  return {
    games,
    gameCount: games.length,
    venueCount: counts.venue.size,
    countryCount: countCountries(venues, [...counts.venue.keys()]),
    favoriteTeamStats: [
      ...teamStats.filter(stats => stats.gameCount > 0),
      ...teamStats.filter(stats => stats.gameCount === 0),
    ],
    rankings: {
      team: createRanking(teams, counts.team),
      league: createRanking(leagues, counts.league),
      venue: createRanking(venues, counts.venue),
    },
    monthlySeries: countGamesPerMonth(games),
    recentSeasons: listRecentSeasons(leagues, games),
    lifetimePace:
      birthday === null
        ? null
        : { gamesPerYear: calculateLifetimePace(attendedGames.length, birthday, today) },
  };
}
