import { cleanCell } from './cellText';
import { CSV_FIELDS, getMappedCell, type ColumnMapping } from './columns';
import type { DateCell } from './detectDateOrder';
import { parseDateCell } from './parseDateCell';
import type { CsvRow } from './readRows';
import type { CsvTable } from './readTable';
import { isHeaderRow, recognizeColumns } from './recognizeColumns';

export interface DataRow extends Pick<CsvRow, 'lineNumber' | 'cells'> {
  dateCell: DateCell;
  /** Why `cells` may not line up with the columns, in the user's words. */
  layoutError: string | undefined;
}

function getHeaderError(laterHeader: CsvRow, header: CsvRow | null): string | undefined {
  const laterMapping = recognizeColumns(laterHeader.cells);
  const mapping = recognizeColumns(header?.cells ?? []);
  return CSV_FIELDS.every(field => laterMapping[field] === mapping[field])
    ? undefined
    : `The headings on line ${laterHeader.lineNumber} start a table with different columns. Import it as its own file.`;
}

function hasLeadingSpace({ cells }: CsvRow): boolean {
  return cells.some(cell => /^ \S/.test(cell));
}

/** Blank surplus cells are trailing delimiters, unless a space shows that "Terns, Dune" was split. */
function hasSplitCell(row: CsvRow, header: CsvRow): boolean {
  const surplusCells = row.cells.slice(header.cells.length);
  return (
    surplusCells.some(cell => cell.trim() !== '') ||
    (surplusCells.length > 0 && hasLeadingSpace(row) && !hasLeadingSpace(header))
  );
}

function getCellCountError(row: CsvRow, header: CsvRow | null): string | undefined {
  return header && hasSplitCell(row, header)
    ? 'The row has more cells than there are headings. Put quotation marks around any text that contains the separator.'
    : undefined;
}

/** Returns the rows of `table` without its repeated headers. Yields `fraction` after each row. */
export function* listDataRows(
  { header, rows }: CsvTable,
  { columnMapping, maxYear }: { columnMapping: ColumnMapping; maxYear: number },
  fraction: number,
): Generator<number, DataRow[]> {
  const dataRows: DataRow[] = [];
  let headerError: string | undefined;
  for (const row of rows) {
    const { lineNumber, cells } = row;
    const text = cleanCell(getMappedCell(cells, columnMapping, 'date'));
    const dateCell = { text, ...parseDateCell(text, maxYear) };
    if (!dateCell.dayFirst && !dateCell.monthFirst && isHeaderRow(cells)) {
      headerError = getHeaderError(row, header);
    } else {
      const layoutError = row.syntaxError ?? headerError ?? getCellCountError(row, header);
      dataRows.push({ lineNumber, cells, dateCell, layoutError });
    }
    yield fraction;
  }
  return dataRows;
}
