import { addResult, createTeamRecord, type TeamRecord } from '../calculateTeamRecord';
import type { Game, Team } from '../records';
import { getSideResult, type GameResult } from '../results';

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

/** The running totals from which `TeamStats` is made. */
export interface TeamTally extends Omit<TeamStats, 'gameCount' | 'record' | 'recentResults'> {
  /** Newest first. */
  latestResults: GameResult[];
  winStreak: number;
}

function addRecords(left: TeamRecord, right: TeamRecord): TeamRecord {
  return {
    winCount: left.winCount + right.winCount,
    lossCount: left.lossCount + right.lossCount,
    drawCount: left.drawCount + right.drawCount,
    unscoredCount: left.unscoredCount + right.unscoredCount,
  };
}

export function createTeamTally(team: Team): TeamTally {
  return {
    team,
    homeRecord: createTeamRecord(),
    awayRecord: createTeamRecord(),
    latestResults: [],
    winStreak: 0,
    longestWinStreak: 0,
  };
}

/** Mutates `tally`. Games must be added newest first. */
export function addTeamGame(tally: TeamTally, game: Game, isHomeSide: boolean): void {
  const result = getSideResult(game, isHomeSide);
  addResult(isHomeSide ? tally.homeRecord : tally.awayRecord, result);
  if (result === null) {
    return;
  }
  if (result !== 'win') {
    tally.winStreak = 0;
  } else if (++tally.winStreak > tally.longestWinStreak) {
    tally.longestWinStreak = tally.winStreak;
  }
  if (tally.latestResults.length < RECENT_RESULT_COUNT) {
    tally.latestResults.push(result);
  }
}

export function toTeamStats(tally: TeamTally, gameCount: number): TeamStats {
  const { team, homeRecord, awayRecord, longestWinStreak } = tally;
  const recentResults = tally.latestResults.toReversed();
  const record = addRecords(homeRecord, awayRecord);
  return { team, gameCount, record, homeRecord, awayRecord, recentResults, longestWinStreak };
}
