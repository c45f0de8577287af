import type { TeamRecord } from '../calculateTeamRecord';
import { formatCount, formatNumber } from '../text';

/** Returns text such as "3 wins, 1 draw, 0 losses, 2 with no score". */
export function describeTeamRecord(record: TeamRecord): string {
  return [
    formatCount(record.winCount, 'win'),
    formatCount(record.drawCount, 'draw'),
    formatCount(record.lossCount, 'loss', 'losses'),
    describeUnscoredCount(record),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns text such as "2 with no score", or null if `unscoredCount` is 0. */
export function describeUnscoredCount({ unscoredCount }: TeamRecord): string | null {
  return unscoredCount === 0 ? null : `${formatNumber(unscoredCount)} with no score`;
}

/** Returns text such as "3W 1D 0L". */
export function formatTeamRecord({ winCount, drawCount, lossCount }: TeamRecord): string {
  return `${winCount}W ${drawCount}D ${lossCount}L`;
}

/** Rounds half up to one decimal place; `toFixed` alone rounds 0.15 down. */
export function formatPace(gamesPerYear: number | null): string {
  return gamesPerYear === null ? '—' : (Math.round(gamesPerYear * 10) / 10).toFixed(1);
}
