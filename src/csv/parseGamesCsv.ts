import { toIsoDate } from '@/domain/dates';
import type { IsoDate } from '@/domain/records';

import {
  getMappedCell,
  isExportMapping,
  listMissingFields,
  type ColumnMapping,
  type CsvField,
} from './columns';
import { isAttendedMarker } from './createDetailsParser';
import { assertByteCount } from './csvLimits';
import { describeColumns, type CsvColumn } from './describeColumns';
import { detectDateOrder, type DateCell } from './detectDateOrder';
import { listDataRows, type DataRow } from './listDataRows';
import { parseDataRows, type FileFormat, type ParsedRows } from './parseDataRows';
import type { DateOrder } from './parseDateCell';
import type { ScoreOrder } from './parseScoreCells';
import { readTable } from './readTable';
import { recognizeColumns } from './recognizeColumns';

export interface CsvOptions {
  /** Replaces the mapping that the header gives. */
  columnMapping?: ColumnMapping;
  dateOrder?: DateOrder;
  /** The order within a cell that holds both scores. Defaults to `homeFirst`. */
  scoreOrder?: ScoreOrder;
  ownTeam?: FileFormat['ownTeam'];
  /** Appends the cells of `unmappedColumns` to the notes, each after its header. */
  keepsUnmappedColumns?: boolean;
  /** Decides the century of a two-digit year. Defaults to the system's date. */
  today?: IsoDate;
}

export interface ParsedCsv extends ParsedRows, FileFormat {
  /** If true, the dates of `games` are provisional until `options.dateOrder` is given. */
  isDateOrderAmbiguous: boolean;
  /** If true, the scores of `games` are provisional until `options.scoreOrder` is given. */
  isScoreOrderAmbiguous: boolean;
  /** Whether the rows name only an opponent. None is parsed until `options.ownTeam` is given. */
  isOwnTeamMissing: boolean;
  /** A cell whose date depends on `dateOrder`, or null if there is none. */
  dateExample: DateCell | null;
  /** The columns that have a header or a value. */
  columns: CsvColumn[];
  /** The columns that have values and no field. */
  unmappedColumns: CsvColumn[];
  /** The required fields without a column. No row is parsed unless this is empty. */
  missingFields: CsvField[];
}

/** The share of the total duration that splitting the text into cells takes. */
const READ_FRACTION = 0.25;

/** A sheet that marks away games with "@", or attended games with "x", leaves the others blank. */
function detectBlankValues(
  rows: DataRow[],
  columnMapping: ColumnMapping,
): Pick<FileFormat, 'unmarkedSide' | 'isUnmarkedGameMissed'> {
  const hasCell = (field: CsvField, isMatch: (cell: string) => boolean): boolean =>
    field in columnMapping &&
    rows.some(({ cells }) => isMatch(getMappedCell(cells, columnMapping, field).trim()));
  const sideField = 'ownSide' in columnMapping ? 'ownSide' : 'opponent';
  return {
    unmarkedSide: hasCell(sideField, cell => /^(@|at\b)/.test(cell)) ? 'home' : null,
    isUnmarkedGameMissed:
      !isExportMapping(columnMapping) && hasCell('isAttended', isAttendedMarker),
  };
}

/** An export's headers mean what they say, even if its first venue is called "Away". */
function detectColumnMapping(headers: string[], examples: string[]): ColumnMapping {
  const headerMapping = recognizeColumns(headers);
  return isExportMapping(headerMapping) ? headerMapping : recognizeColumns(headers, examples);
}

/** `parseGamesCsv` for `LongTask.runSteps`: yields the completed fraction after each row. */
export function* parseGamesCsvInSteps(
  text: string,
  options: CsvOptions,
): Generator<number, ParsedCsv> {
  // A UTF-16 code unit takes at least one byte in UTF-8.
  assertByteCount(text.length);
  const table = yield* readTable(text, READ_FRACTION);
  const { columns, examples } = yield* describeColumns(table, READ_FRACTION);
  const {
    columnMapping = detectColumnMapping(table.header?.cells ?? [], examples),
    scoreOrder = 'homeFirst',
    ownTeam,
    today = toIsoDate(Date.now()),
  } = options;
  const mappedIndexes = Object.values(columnMapping);
  const unmappedColumns = columns.filter(
    ({ index, example }) => example && !mappedIndexes.includes(index),
  );
  const missingFields = listMissingFields(columnMapping);
  const isOwnTeamMissing = 'opponent' in columnMapping && !('ownTeam' in columnMapping) && !ownTeam;
  const maxYear = Number(today.slice(0, 4)) + 1;
  const rows =
    missingFields.length === 0 && !isOwnTeamMissing
      ? yield* listDataRows(table, { columnMapping, maxYear }, READ_FRACTION)
      : [];

  const detection = detectDateOrder(rows.filter(row => !row.layoutError).map(row => row.dateCell));
  const format: FileFormat = {
    columnMapping,
    dateOrder: options.dateOrder ?? detection.dateOrder,
    scoreOrder,
    ownTeam,
    noteColumns: options.keepsUnmappedColumns ? unmappedColumns : [],
    isExport: isExportMapping(columnMapping),
    ...detectBlankValues(rows, columnMapping),
  };
  const parsedRows = yield* parseDataRows(rows, format, READ_FRACTION);
  return {
    ...parsedRows,
    ...format,
    isDateOrderAmbiguous: detection.isAmbiguous && options.dateOrder === undefined,
    isScoreOrderAmbiguous:
      parsedRows.scoreExample?.isAmbiguous === true && options.scoreOrder === undefined,
    isOwnTeamMissing,
    dateExample: detection.example,
    columns,
    unmappedColumns,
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
