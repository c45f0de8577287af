import { calculateLifetimePace } from '../calculateLifetimePace';
import { getYearGames } from '../calendar/monthGames';
import { getYear } from '../calendar/months';
import { countGamesByRecordId } from '../catalog/catalogUsage';
import { listFavorites } from '../catalog/favorites';
import { filterGames, type FilterSource, type GameFilter } from '../filterGames';
import { getRecord, type Catalog, type Journal } from '../journal';
import type { CatalogKind, CatalogRecord, Game, IsoDate } from '../records';
import { listSeasons } from '../seasons';
import { countGamesPerMonth, type MonthlySeries } from './countGamesPerMonth';
import { countTeamGames, rankRecords, type GameCounts, type RankingEntry } from './rankings';
import {
  calculateTeamStats,
  groupGamesByTeamId,
  type GamesByTeamId,
  type TeamStats,
} from './teamStats';

const TOP_ENTRY_COUNT = 5;
const RECENT_SEASON_COUNT = 3;

/** An absent property means all time, or all collections. */
export type StatsScope = Pick<GameFilter, 'collectionId' | 'season'>;

export interface Ranking {
  gameCounts: GameCounts;
  topEntries: RankingEntry[];
}

export interface Stats {
  gameCount: number;
  venueCount: number;
  countryCount: number;
  /** In the user's order, with the teams that have no game in the scope last. */
  favoriteTeamStats: TeamStats[];
  gamesByTeamId: GamesByTeamId;
  rankings: Record<CatalogKind, Ranking>;
  /** Null if `gameCount` is 0. */
  monthlySeries: MonthlySeries | null;
  recentSeasons: string[];
  /** Independent of the scope. Null without a birthday. */
  lifetimePace: { gamesPerYear: number | null } | null;
}

function createRanking(
  records: ReadonlyMap<string, CatalogRecord>,
  gameCounts: GameCounts,
): Ranking {
  return { gameCounts, topEntries: rankRecords(records, gameCounts, TOP_ENTRY_COUNT) };
}

function countCountries(venues: Journal['venues'], venueIds: Iterable<string>): number {
  const countries = new Set(Array.from(venueIds, venueId => getRecord(venues, venueId).country));
  countries.delete(null);
  return countries.size;
}

function listRecentSeasons(leagues: Journal['leagues'], sortedGames: readonly Game[]): string[] {
  if (sortedGames.length === 0) {
    return [];
  }
  const lastYear = getYear(sortedGames[0].date);
  const recentGames = getYearGames(sortedGames, lastYear - 1, lastYear);
  return listSeasons(leagues, recentGames).slice(0, RECENT_SEASON_COUNT);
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
  const gamesByTeamId = groupGamesByTeamId(games);
  const venueGameCounts = countGamesByRecordId(games, 'venue');

  return {
    gameCount: games.length,
    venueCount: venueGameCounts.size,
    countryCount: countCountries(venues, venueGameCounts.keys()),
    favoriteTeamStats: listFavorites(teams)
      .map(team => calculateTeamStats(gamesByTeamId, team))
      .sort((left, right) => Number(left.gameCount === 0) - Number(right.gameCount === 0)),
    gamesByTeamId,
    rankings: {
      team: createRanking(teams, countTeamGames(gamesByTeamId)),
      league: createRanking(leagues, countGamesByRecordId(games, 'league')),
      venue: createRanking(venues, venueGameCounts),
    },
    monthlySeries: countGamesPerMonth(games),
    recentSeasons: listRecentSeasons(leagues, games),
    lifetimePace:
      birthday === null
        ? null
        : { gamesPerYear: calculateLifetimePace(attendedGames.length, birthday, today) },
  };
}
