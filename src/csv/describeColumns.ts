import { cleanCell, getExcerpt } from './cellText';
import type { CsvTable } from './readTable';

export interface CsvColumn {
  index: number;
  /** The column's header, or else its position, such as "Column 3". */
  name: string;
  /** The start of the column's first value. Empty if it has none. */
  example: string;
}

/**
 * Returns the columns that have a header or a value, and the first value at each column index.
 * Yields `fraction` after each row.
 */
export function* describeColumns(
  { header, rows }: CsvTable,
  fraction: number,
): Generator<number, { columns: CsvColumn[]; examples: string[] }> {
  const names = header?.cells.map(cell => cell.trim()) ?? [];
  const examples = names.map(() => '');
  for (const { cells } of rows) {
    for (let index = 0; index < cells.length; index += 1) {
      examples[index] ||= cleanCell(cells[index]);
    }
    yield fraction;
  }
  const columns = [...examples.keys()]
    .filter(index => names[index] || examples[index])
    .map(index => ({
      index,
      name: getExcerpt(names[index] || `Column ${index + 1}`),
      example: getExcerpt(examples[index]),
    }));
  return { columns, examples };
}
