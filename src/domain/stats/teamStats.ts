import { addResult, createTeamRecord, type TeamRecord } from '../calculateTeamRecord';
import type { Team } from '../records';
import { getSideResult, type GameResult } from '../results';
import type { GameGroups } from './groupGames';

const RECENT_RESULT_COUNT = 5;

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

function addRecords(left: TeamRecord, right: TeamRecord): TeamRecord {
  return {
    winCount: left.winCount + right.winCount,
    lossCount: left.lossCount + right.lossCount,
    drawCount: left.drawCount + right.drawCount,
    unscoredCount: left.unscoredCount + right.unscoredCount,
  };
}

/** Each list of `gamesByTeamId` is ordered newest first. */
export function calculateTeamStats(gamesByTeamId: GameGroups, team: Team): TeamStats {
  const teamId = team.id;
  const games = gamesByTeamId.get(teamId) ?? [];
  const homeRecord = createTeamRecord();
  const awayRecord = createTeamRecord();
  const recentResults: GameResult[] = [];
  let winStreak = 0;
  let longestWinStreak = 0;
  for (const game of games) {
    const isHomeSide = game.homeTeamId === teamId;
    const result = getSideResult(game, isHomeSide);
    addResult(isHomeSide ? homeRecord : awayRecord, result);
    if (result === null) {
      continue;
    }
    winStreak = result === 'win' ? winStreak + 1 : 0;
    if (winStreak > longestWinStreak) {
      longestWinStreak = winStreak;
    }
    if (recentResults.length < RECENT_RESULT_COUNT) {
      recentResults.unshift(result);
    }
  }

  return {
    team,
    gameCount: games.length,
    record: addRecords(homeRecord, awayRecord),
    homeRecord,
    awayRecord,
    recentResults,
    longestWinStreak,
  };
}
