import type { RejectedRow } from '@/csv/CsvGame';
import type { CsvColumn } from '@/csv/describeColumns';
import type { ImportSummary } from '@/csv/importGames';
import { formatCount } from '@/domain/text';

const MAX_LISTED_COLUMN_COUNT = 12;

export function formatColumnNames(columns: CsvColumn[]): string {
  const names = columns.slice(0, MAX_LISTED_COLUMN_COUNT).map(column => column.name);
  const unlistedCount = columns.length - names.length;
  return names.join(', ') + (unlistedCount > 0 ? ` and ${unlistedCount} more` : '');
}

export function describeRejectedRow({ lineNumber, cause }: RejectedRow): string {
  return `Line ${lineNumber}: ${cause}`;
}

export function describeSummary({ addedCount, duplicateCount }: ImportSummary): string {
  return [
    addedCount > 0 && `You’ll find ${addedCount === 1 ? 'it' : 'them'} in History.`,
    duplicateCount > 0 &&
      `${formatCount(duplicateCount, 'game was', 'games were')} already in your journal.`,
  ]
    .filter(Boolean)
    .join(' ');
}
