import { calculateTeamRecord, type TeamRecord } from '../calculateTeamRecord';
import type { Game, Team } from '../records';
import { getTeamResult, type GameResult } from '../results';

const RECENT_RESULT_COUNT = 5;

export type GamesByTeamId = ReadonlyMap<string, readonly Game[]>;

export interface TeamStats {
  team: Team;
  gameCount: number;
  record: TeamRecord;
  homeRecord: TeamRecord;
  awayRecord: TeamRecord;
  /** The results of the latest scored games, oldest first. */
  recentResults: GameResult[];
  longestWinStreak: number;
}

/** Lists each game under both of its teams, in the order of `games`. */
export function groupGamesByTeamId(games: readonly Game[]): GamesByTeamId {
  const gamesByTeamId = new Map<string, Game[]>();

  function addGame(teamId: string, game: Game): void {
    const teamGames = gamesByTeamId.get(teamId);
    if (teamGames) {
      teamGames.push(game);
    } else {
      gamesByTeamId.set(teamId, [game]);
    }
  }

  for (const game of games) {
    addGame(game.homeTeamId, game);
    addGame(game.awayTeamId, game);
  }
  return gamesByTeamId;
}

function calculateLongestWinStreak(results: readonly GameResult[]): number {
  let longestStreak = 0;
  let streak = 0;
  for (const result of results) {
    streak = result === 'win' ? streak + 1 : 0;
    if (streak > longestStreak) {
      longestStreak = streak;
    }
  }
  return longestStreak;
}

function addRecords(left: TeamRecord, right: TeamRecord): TeamRecord {
  return {
    winCount: left.winCount + right.winCount,
    lossCount: left.lossCount + right.lossCount,
    drawCount: left.drawCount + right.drawCount,
    unscoredCount: left.unscoredCount + right.unscoredCount,
  };
}

/** Each list of `gamesByTeamId` is ordered newest first. */
export function calculateTeamStats(gamesByTeamId: GamesByTeamId, team: Team): TeamStats {
  const games = gamesByTeamId.get(team.id) ?? [];
  const homeGames: Game[] = [];
  const awayGames: Game[] = [];
  const results: GameResult[] = [];
  for (const game of games) {
    (game.homeTeamId === team.id ? homeGames : awayGames).push(game);
    const result = getTeamResult(game, team.id);
    if (result !== null) {
      results.push(result);
    }
  }

  const homeRecord = calculateTeamRecord(homeGames, team.id);
  const awayRecord = calculateTeamRecord(awayGames, team.id);
  return {
    team,
    gameCount: games.length,
    record: addRecords(homeRecord, awayRecord),
    homeRecord,
    awayRecord,
    recentResults: results.slice(0, RECENT_RESULT_COUNT).reverse(),
    longestWinStreak: calculateLongestWinStreak(results),
  };
}
