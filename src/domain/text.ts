/** Returns `text` in composed form, trimmed, with each run of white space as one space. */
export function normalizeWhitespace(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Lower-case letters and marks that Unicode does not decompose, with their ASCII spellings. */
const ASCII_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  '‘': "'",
  '’': "'",
};
const FOLDED_CHARACTER_PATTERN = new RegExp(
  `[\\u0300-\\u036f${Object.keys(ASCII_SPELLINGS).join('')}]`,
  'g',
);

/**
 * Returns the form in which names are compared: no case, accents or surplus white space.
 * Catalog ids derive from it, so its results must not change between releases.
 */
export function normalizeName(name: string): string {
  return normalizeWhitespace(name)
    .toLowerCase()
    .normalize('NFD')
    .replace(FOLDED_CHARACTER_PATTERN, character => ASCII_SPELLINGS[character] ?? '');
}

/** Orders strings by code unit, which suits ids, ISO dates and normalized names. */
export function compareStrings(left: string, right: string): number {
  return left < right ? -1 : Number(left > right);
}

/** Returns text such as "1,200". */
export function formatNumber(value: number): string {
  return value.toLocaleString('en');
}

/** Returns text such as "1 game" or "1,200 games". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
