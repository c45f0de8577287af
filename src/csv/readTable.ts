import { UserFacingError } from '@/domain/errors';

import { assertRowCount } from './csvLimits';
import { isEmptyRow, readRows, type CsvRow } from './readRows';
import { isHeaderRow } from './recognizeColumns';

export interface CsvTable {
  /** Null if the file starts with data. */
  header: CsvRow | null;
  /** The non-empty rows after `header`. */
  rows: CsvRow[];
}

interface Layout {
  delimiter: string;
  header: CsvRow | null;
}

const DELIMITERS = [',', ';', '\t', '|'];
/** Excel's optional first line, which names the delimiter. */
const DELIMITER_LINE_PATTERN = /^\ufeff?"?sep=([^\w\s"\\^\]]|\t).*/i;
const HEADER_SEARCH_ROW_COUNT = 100;
const MIN_CELL_COUNT = 3;

function hasEnoughCells(row: CsvRow): boolean {
  return row.cells.filter(cell => cell.trim() !== '').length >= MIN_CELL_COUNT;
}

/** Every date has two consecutive digits, which a column name rarely has. */
function isDataRow(row: CsvRow): boolean {
  return row.cells.some(cell => /\d\d/.test(cell));
}

/**
 * Prefers the delimiter that gives a recognized header. Otherwise takes the one that splits the most
 * rows, with the first such row as an unrecognized header unless it holds data.
 */
function* detectLayout(text: string, delimiters: string[]): Generator<number, Layout> {
  let bestSample = { delimiter: delimiters[0], rows: [] as CsvRow[] };
  for (const delimiter of delimiters) {
    const rows: CsvRow[] = [];
    for (const row of readRows(text, delimiter)) {
      yield 0;
      if (isEmptyRow(row)) {
        continue;
      }
      if (isHeaderRow(row.cells)) {
        return { delimiter, header: row };
      }
      rows.push(row);
      if (rows.length === HEADER_SEARCH_ROW_COUNT) {
        break;
      }
    }
    const splitRows = rows.filter(hasEnoughCells);
    if (splitRows.length > bestSample.rows.length) {
      bestSample = { delimiter, rows: splitRows };
    }
  }
  const firstRow = bestSample.rows.at(0);
  return {
    delimiter: bestSample.delimiter,
    header: firstRow && !isDataRow(firstRow) ? firstRow : null,
  };
}

/** Yields fractions from 0 to `endFraction`. Throws if `fileText` has no rows or too many. */
export function* readTable(fileText: string, endFraction: number): Generator<number, CsvTable> {
  const delimiterLine = DELIMITER_LINE_PATTERN.exec(fileText);
  const text = delimiterLine ? fileText.slice(delimiterLine[0].length) : fileText;
  const { delimiter, header } = yield* detectLayout(
    text,
    delimiterLine ? [delimiterLine[1]] : DELIMITERS,
  );

  const rows: CsvRow[] = [];
  for (const row of readRows(text, delimiter)) {
    if (!isEmptyRow(row) && row.lineNumber > (header?.lineNumber ?? 0)) {
      rows.push(row);
      assertRowCount(rows.length);
    }
    yield (endFraction * row.endIndex) / text.length;
  }
  if (header === null && rows.length === 0) {
    throw new UserFacingError('It’s empty. Check that you saved the sheet that lists your games.');
  }
  return { header, rows };
}
