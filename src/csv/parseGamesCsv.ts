import { toIsoDate } from '@/domain/dates';
import type { IsoDate } from '@/domain/records';

import { getExcerpt } from './cellText';
import { listMissingFields, type ColumnMapping, type CsvField } from './columns';
import { createDetailsParser, type DetailsParser } from './createDetailsParser';
import type { CsvGame, RejectedRow, Rejection } from './CsvGame';
import { assertByteCount } from './csvLimits';
import { describeColumns, type CsvColumn } from './describeColumns';
import { detectDateOrder, type DateCell } from './detectDateOrder';
import { listDataRows, type DataRow } from './listDataRows';
import type { DateOrder } from './parseDateCell';
import { parseGameRow, type AcceptedRow, type RowFormat } from './parseGameRow';
import type { ScoreOrder } from './parseScoreCells';
import { readTable } from './readTable';
import { recognizeColumns } from './recognizeColumns';

export interface CsvOptions {
  /** Replaces the mapping that the header gives. */
  columnMapping?: ColumnMapping;
  dateOrder?: DateOrder;
  /** The order within a cell that holds both scores. Defaults to `homeFirst`. */
  scoreOrder?: ScoreOrder;
  /** Decides the century of a two-digit year. Defaults to the system's date. */
  today?: IsoDate;
}

interface ParsedRows {
  /** In file order. */
  games: CsvGame[];
  rejectedRows: RejectedRow[];
  /** How many of `games` are unscored because their score text moved to the notes. */
  unreadScoreCount: number;
}

interface FileFormat extends RowFormat {
  dateOrder: DateOrder;
}

export interface ParsedCsv extends ParsedRows, FileFormat {
  /** If true, the dates of `games` are provisional until `options.dateOrder` is given. */
  isDateOrderAmbiguous: boolean;
  /** A cell whose date depends on `dateOrder`, or null if there is none. */
  dateExample: DateCell | null;
  columns: CsvColumn[];
  /** The columns that have values and are not imported. */
  ignoredColumns: CsvColumn[];
  /** The required fields without a column. No row is parsed unless this is empty. */
  missingFields: CsvField[];
}

/** The share of the total duration that splitting the text into cells takes. */
const READ_FRACTION = 0.25;

function describeDateError({ text, dayFirst, monthFirst }: DateCell): string {
  if (text === '') {
    return 'The date is missing.';
  }
  if (dayFirst === null && monthFirst === null) {
    return `“${getExcerpt(text)}” isn’t a date with a valid day, month and year.`;
  }
  const [cellPart, filePart] = dayFirst ? ['day', 'month'] : ['month', 'day'];
  return `The date “${getExcerpt(text)}” has the ${cellPart} first, but this file is read ${filePart} first.`;
}

function parseDataRow(
  { cells, dateCell, layoutError }: DataRow,
  format: FileFormat,
  parseDetails: DetailsParser,
): AcceptedRow | Rejection {
  if (layoutError) {
    return { cause: layoutError };
  }
  const date = dateCell[format.dateOrder];
  return date === null
    ? { cause: describeDateError(dateCell) }
    : parseGameRow(cells, date, format, parseDetails);
}

function* parseDataRows(rows: DataRow[], format: FileFormat): Generator<number, ParsedRows> {
  const parseDetails = createDetailsParser();
  const parsedRows: ParsedRows = { games: [], rejectedRows: [], unreadScoreCount: 0 };
  for (const [index, row] of rows.entries()) {
    const result = parseDataRow(row, format, parseDetails);
    if ('cause' in result) {
      parsedRows.rejectedRows.push({ lineNumber: row.lineNumber, cause: result.cause });
    } else {
      parsedRows.games.push(result.game);
      parsedRows.unreadScoreCount += Number(result.hasUnreadScore);
    }
    yield READ_FRACTION + ((1 - READ_FRACTION) * index) / rows.length;
  }
  return parsedRows;
}

/** `parseGamesCsv` for `LongTask.runSteps`: yields the completed fraction after each row. */
export function* parseGamesCsvInSteps(
  text: string,
  options: CsvOptions,
): Generator<number, ParsedCsv> {
  // A UTF-16 code unit takes at least one byte in UTF-8.
  assertByteCount(text.length);
  const table = yield* readTable(text, READ_FRACTION);
  const columns = yield* describeColumns(table, READ_FRACTION);
  const {
    columnMapping = recognizeColumns(table.header?.cells ?? []),
    scoreOrder = 'homeFirst',
    today = toIsoDate(Date.now()),
  } = options;
  const missingFields = listMissingFields(columnMapping);
  const maxYear = Number(today.slice(0, 4)) + 1;
  const rows =
    missingFields.length === 0
      ? yield* listDataRows(table, { columnMapping, maxYear }, READ_FRACTION)
      : [];

  const detection = detectDateOrder(rows.filter(row => !row.layoutError).map(row => row.dateCell));
  const format: FileFormat = {
    columnMapping,
    dateOrder: options.dateOrder ?? detection.dateOrder,
    scoreOrder,
    isExport: 'homeTeamLevel' in columnMapping && 'awayTeamLevel' in columnMapping,
  };
  const mappedIndexes = Object.values(columnMapping);
  return {
    ...(yield* parseDataRows(rows, format)),
    ...format,
    isDateOrderAmbiguous: detection.isAmbiguous && options.dateOrder === undefined,
    dateExample: detection.example,
    columns,
    ignoredColumns: columns.filter(
      ({ index, example }) => example && !mappedIndexes.includes(index),
    ),
    missingFields,
  };
}

/** Reads the games in a CSV file's `text`. Throws `UserFacingError` if it is empty or over a limit. */
export function parseGamesCsv(text: string, options: CsvOptions = {}): ParsedCsv {
  const steps = parseGamesCsvInSteps(text, options);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}
