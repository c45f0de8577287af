import { getExcerpt } from './cellText';
import { createDetailsParser, type DetailsParser } from './createDetailsParser';
import type { CsvGame, RejectedRow, Rejection } from './CsvGame';
import type { DateCell } from './detectDateOrder';
import type { DataRow } from './listDataRows';
import { FIRST_PART_NAMES, type DateOrder } from './parseDateCell';
import { parseGameRow, type AcceptedRow, type OrderedScore, type RowFormat } from './parseGameRow';

export interface FileFormat extends RowFormat {
  dateOrder: DateOrder;
}

export interface ParsedRows {
  /** In file order. */
  games: CsvGame[];
  rejectedRows: RejectedRow[];
  /** The score cells whose text moved to the notes, leaving their games unscored. */
  unreadScores: { lineNumber: number; text: string }[];
  hasUnnamedResults: boolean;
  /** The first ambiguous score that depends on the score order, or else the first of any. */
  scoreExample: OrderedScore | null;
  /** Whether the score order gives one side every win, as it would if the winner's score came first. */
  hasOneSidedScores: boolean;
}

const MIN_ONE_SIDED_SCORE_COUNT = 8;

function areScoresOneSided(games: readonly CsvGame[]): boolean {
  const marginSigns = games
    .map(({ homeScore, awayScore }) => Math.sign((homeScore ?? 0) - (awayScore ?? 0)))
    .filter(sign => sign !== 0);
  return marginSigns.length >= MIN_ONE_SIDED_SCORE_COUNT && new Set(marginSigns).size === 1;
}

function describeDateError({ text, dayFirst, monthFirst }: DateCell, dateOrder: DateOrder): string {
  if (text === '') {
    return 'The date is missing.';
  }
  if (dayFirst === null && monthFirst === null) {
    return `“${getExcerpt(text)}” isn’t a date with a valid day, month and year.`;
  }
  const cellPart = dayFirst ? 'day' : 'month';
  const filePart = FIRST_PART_NAMES[dateOrder];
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
    ? { cause: describeDateError(dateCell, format.dateOrder) }
    : parseGameRow(cells, date, format, parseDetails);
}

/** Yields fractions from `startFraction` to 1. */
export function* parseDataRows(
  rows: DataRow[],
  format: FileFormat,
  startFraction: number,
): Generator<number, ParsedRows> {
  const parseDetails = createDetailsParser();
  const orderedGames: CsvGame[] = [];
  const parsedRows: Omit<ParsedRows, 'hasOneSidedScores'> = {
    games: [],
    rejectedRows: [],
    unreadScores: [],
    hasUnnamedResults: false,
    scoreExample: null,
  };
  for (const [index, row] of rows.entries()) {
    const result = parseDataRow(row, format, parseDetails);
    if ('cause' in result) {
      parsedRows.rejectedRows.push({ lineNumber: row.lineNumber, cause: result.cause });
    } else {
      const { scoreExample } = parsedRows;
      parsedRows.games.push(result.game);
      if (result.unreadScoreText !== '') {
        parsedRows.unreadScores.push({ lineNumber: row.lineNumber, text: result.unreadScoreText });
      }
      if (result.orderedScore) {
        orderedGames.push(result.game);
      }
      parsedRows.hasUnnamedResults ||= result.hasUnnamedResult;
      if (!scoreExample || (result.orderedScore?.isAmbiguous && !scoreExample.isAmbiguous)) {
        parsedRows.scoreExample = result.orderedScore;
      }
    }
    yield startFraction + ((1 - startFraction) * index) / rows.length;
  }
  return { ...parsedRows, hasOneSidedScores: areScoresOneSided(orderedGames) };
}
