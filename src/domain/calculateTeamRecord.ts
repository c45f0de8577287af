import type { Game } from './records';
import { getTeamResult } from './results';

export interface TeamRecord {
  winCount: number;
  lossCount: number;
  drawCount: number;
  unscoredCount: number;
}

/** Ignores deleted games and games in which `teamId` did not play. */
export function calculateTeamRecord(games: readonly Game[], teamId: string): TeamRecord {
  const record = { winCount: 0, lossCount: 0, drawCount: 0, unscoredCount: 0 };
  for (const game of games) {
    if (game.deletedAt) {
      continue;
    }
    const result = getTeamResult(game, teamId);
    if (result === 'win') {
      record.winCount++;
    } else if (result === 'loss') {
      record.lossCount++;
    } else if (result === 'draw') {
      record.drawCount++;
    } else if (game.homeTeamId === teamId || game.awayTeamId === teamId) {
      record.unscoredCount++;
    }
  }
  return record;
}
