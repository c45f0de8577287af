import type { TeamNames } from '@/domain/gameText';
import { normalizeWhitespace } from '@/domain/text';

/** In order of precedence, since "at" and a dash also occur inside names. */
const SEPARATORS = [
  { pattern: / (?:vs?\.?|versus) /i, isHomeFirst: true },
  { pattern: / ?@ ?/, isHomeFirst: false },
  { pattern: / [-–—] /, isHomeFirst: true },
  { pattern: / at /, isHomeFirst: false },
];

/** Reads "Gulls v Owls" or "Owls @ Gulls". Returns null unless `cell` names exactly two teams. */
export function parseMatchupCell(cell: string): TeamNames | null {
  const text = normalizeWhitespace(cell);
  const separator = SEPARATORS.find(({ pattern }) => pattern.test(text));
  const names = separator ? text.split(separator.pattern) : [];
  if (names.length !== 2) {
    return null;
  }
  const [homeName, awayName] = separator?.isHomeFirst ? names : names.toReversed();
  return { homeName, awayName };
}
