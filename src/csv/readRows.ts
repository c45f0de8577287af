import Papa from 'papaparse';

export interface CsvRow {
  /** The 1-based line of the file on which the row starts. */
  lineNumber: number;
  /** The index in the file's text at which the row ends. */
  endIndex: number;
  cells: string[];
  /** Why the row could not be split into `cells`, in the user's words. */
  syntaxError?: string;
}

/** Bounds the work between two yields. A spreadsheet cell holds at most 32,767 characters. */
const MAX_ROW_LENGTH = 50_000;
/** Each cell that spans lines costs one more parse of its row. */
const MAX_MULTILINE_CELL_COUNT = 10;
/** Some Windows programs write two carriage returns before each line feed. */
const LINE_BREAK_PATTERN = /\r{0,2}\n|\r/g;
const QUOTE_RUN_PATTERN = /"+/g;
const EMPTY_LINE_PATTERN = /^[\s,;|"]*$/;

function findMatch(pattern: RegExp, text: string, startIndex: number): RegExpExecArray | null {
  pattern.lastIndex = startIndex;
  return pattern.exec(text);
}

function findLineEnd(text: string, startIndex: number): number {
  return findMatch(LINE_BREAK_PATTERN, text, startIndex)?.index ?? text.length;
}

/** Returns the end of the next line that has an unescaped quote, or null if there is none. */
function findClosingLineEnd(text: string, startIndex: number): number | null {
  let quoteRun = findMatch(QUOTE_RUN_PATTERN, text, startIndex);
  while (quoteRun && quoteRun[0].length % 2 === 0) {
    quoteRun = findMatch(QUOTE_RUN_PATTERN, text, quoteRun.index + quoteRun[0].length);
  }
  return quoteRun && findLineEnd(text, quoteRun.index);
}

/** Papa Parse recognizes an opening quote only directly after `delimiter`. */
function removeSpacesBeforeQuotes(rowText: string, delimiter: string): string {
  return rowText.includes(' "')
    ? rowText.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*"?)`, 'g'), '$1$2')
    : rowText;
}

/** A row with a syntax error ends with its first line, so it never absorbs the rows after it. */
function readRow(text: string, startIndex: number, delimiter: string): Omit<CsvRow, 'lineNumber'> {
  const firstLineEnd = findLineEnd(text, startIndex);
  let endIndex: number | null = firstLineEnd;
  for (let cellCount = 0; cellCount <= MAX_MULTILINE_CELL_COUNT; cellCount += 1) {
    if (endIndex === null || endIndex - startIndex > MAX_ROW_LENGTH) {
      break;
    }
    const rowText = removeSpacesBeforeQuotes(text.slice(startIndex, endIndex), delimiter);
    const { data, errors } = Papa.parse<string[]>(`${rowText}\n`, { delimiter, newline: '\n' });
    if (errors.length === 0) {
      return { endIndex, cells: data[0] };
    }
    endIndex = errors[0].code === 'MissingQuotes' ? findClosingLineEnd(text, endIndex) : null;
  }
  const syntaxError =
    firstLineEnd - startIndex > MAX_ROW_LENGTH
      ? 'The row is too long to be a game.'
      : 'A cell starts with a quotation mark (") but doesn’t end with one.';
  return { endIndex: firstLineEnd, cells: [], syntaxError };
}

/** Yields each row of `text` in order. An empty row has no `cells`. */
export function* readRows(text: string, delimiter: string): Generator<CsvRow> {
  let startIndex = 0;
  let lineNumber = 1;
  while (startIndex < text.length) {
    const lineEnd = findLineEnd(text, startIndex);
    const row = EMPTY_LINE_PATTERN.test(text.slice(startIndex, lineEnd))
      ? { endIndex: lineEnd, cells: [] }
      : readRow(text, startIndex, delimiter);
    yield { ...row, lineNumber };
    lineNumber += text.slice(startIndex, row.endIndex).split(LINE_BREAK_PATTERN).length;
    startIndex =
      row.endIndex + (findMatch(LINE_BREAK_PATTERN, text, row.endIndex)?.[0].length ?? 0);
  }
}

export function isEmptyRow(row: CsvRow): boolean {
  return row.cells.length === 0 && row.syntaxError === undefined;
}
