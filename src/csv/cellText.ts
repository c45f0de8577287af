/** What people and statistics programs write for a missing value. */
const BLANK_MARKER = String.raw`(?:NA|na|N/A|n/a|#N/A|NULL|null|NaN|\\N|--|[-–—])`;
const BLANK_PATTERN = new RegExp(`^${BLANK_MARKER}$`);

/**
 * Matches text to which an export prefixes an apostrophe: a formula or a blank marker. Leading
 * apostrophes are skipped, so that text which resembles an escape is itself escaped.
 */
export const ESCAPED_TEXT_PATTERN = new RegExp(
  String.raw`^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠]|\s*${BLANK_MARKER}\s*$)`,
);

/** Zero-width spaces and direction marks, which come with text that is pasted from a web page. */
const INVISIBLE_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2060]/g;

/** Returns the text that `cell` stands for, with its white space. */
export function unescapeCell(cell: string): string {
  if (cell.startsWith("'") && ESCAPED_TEXT_PATTERN.test(cell)) {
    return cell.slice(1);
  }
  return BLANK_PATTERN.test(cell.trim()) ? '' : cell;
}

export function cleanCell(cell: string): string {
  return unescapeCell(cell).replace(INVISIBLE_PATTERN, '').trim();
}

/** Returns `text` with full-width digits and punctuation, which East Asian keyboards type, as ASCII. */
export function normalizeDigits(text: string): string {
  return /[\uff01-\uff5e]/.test(text) ? text.normalize('NFKC') : text;
}

const MAX_EXCERPT_LENGTH = 40;

/** Returns the start of `text` on one line, for a message or a label. */
export function getExcerpt(text: string): string {
  const excerpt = text.slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
  return text.length > MAX_EXCERPT_LENGTH ? `${excerpt.trimEnd()}…` : excerpt;
}
