import type { Game } from './records';
import { getTeamResult, type GameResult } from './results';

export interface TeamRecord {
  winCount: number;
  lossCount: number;
  drawCount: number;
  unscoredCount: number;
}

export function createTeamRecord(): TeamRecord {
  return { winCount: 0, lossCount: 0, drawCount: 0, unscoredCount: 0 };
}

/** Mutates `record`. A null `result` counts as unscored. */
export function addResult(record: TeamRecord, result: GameResult | null): void {
  if (result === 'win') {
    record.winCount++;
  } else if (result === 'loss') {
    record.lossCount++;
  } else if (result === 'draw') {
    record.drawCount++;
  } else {
    record.unscoredCount++;
  }
}

/** Ignores deleted games and games in which `teamId` did not play. */
export function calculateTeamRecord(games: readonly Game[], teamId: string): TeamRecord {
  const record = createTeamRecord();
  for (const game of games) {
    if (!game.deletedAt && (game.homeTeamId === teamId || game.awayTeamId === teamId)) {
      addResult(record, getTeamResult(game, teamId));
    }
  }
  return record;
}
