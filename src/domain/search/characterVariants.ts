import { groupByKey } from '../arrays';
import { normalizeName } from '../text';

/** The Unicode ranges that hold accented Latin, Greek and Cyrillic letters, and curly apostrophes. */
const VARIANT_RANGES = [
  [0x00c0, 0x024f],
  [0x0386, 0x04ff],
  [0x1e00, 0x1ffc],
  [0x2018, 0x2019],
];

let variantsByNormalForm: Map<string, string[]> | undefined;

function listRangeCharacters([firstCode, lastCode]: number[]): string[] {
  return Array.from({ length: lastCode - firstCode + 1 }, (_, offset) =>
    String.fromCharCode(firstCode + offset),
  );
}

/** Returns the non-ASCII characters that `normalizeName` turns into `normalForm`: "ß" for "ss". */
export function getCharacterVariants(normalForm: string): string[] {
  variantsByNormalForm ??= groupByKey(VARIANT_RANGES.flatMap(listRangeCharacters), normalizeName);
  return variantsByNormalForm.get(normalForm) ?? [];
}
