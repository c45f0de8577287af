import { getCharacterVariants } from './characterVariants';

const COMBINING_MARKS = '[\\u0300-\\u036f]*';

/** The normal forms of "ß", "æ" and "œ". */
const DIGRAPHS = ['ss', 'ae', 'oe'];
const TOKEN_PATTERN = new RegExp(`${DIGRAPHS.join('|')}|.`, 'g');

/** From the slowest letter to scan for to the fastest: a rare one with few accented forms. */
const LETTERS_BY_SCAN_COST = 'teasiuoyrgnwdkfclhmvbpzqxj';

function createCharacterClass(characters: string[]): string {
  return `[${characters.join('').replace(/[\\\]^-]/g, '\\$&')}]`;
}

/** Returns the source of a pattern for `token` in either case and with any accent. */
function createTokenSource(token: string): string {
  const parts = token.normalize('NFD').split('');
  if (parts.length > 1) {
    const composedForms = token.length === 1 ? [token] : getCharacterVariants(token);
    const partsSource = parts.map(createTokenSource).join(COMBINING_MARKS);
    return `(?:${createCharacterClass(composedForms)}|${partsSource})`;
  }
  // Converting back to lower case adds "σ" for the word-final "ς".
  const caseForms = [token, token.toUpperCase(), token.toUpperCase().toLowerCase()];
  // A half-typed digraph matches too, so "stras" already finds "Straße".
  const digraphs = DIGRAPHS.filter(digraph => digraph.startsWith(token));
  const variants = [token, ...digraphs].flatMap(getCharacterVariants);
  return createCharacterClass([...caseForms.filter(form => form.length === 1), ...variants]);
}

function findAnchorIndex(tokens: string[]): number {
  const ranks = tokens.map(token => {
    const rank = LETTERS_BY_SCAN_COST.indexOf(token[0]);
    return rank === -1 ? LETTERS_BY_SCAN_COST.length : rank;
  });
  return ranks.indexOf(Math.max(...ranks));
}

/**
 * Returns a pattern that finds `term`, a non-empty result of `normalizeName`, in text of any case,
 * accents and Unicode form. Normalizing each text instead would cost several times the search.
 *
 * The pattern starts at the term's rarest letter, and checks the letters before it by lookbehind.
 */
export function createTermPattern(term: string): RegExp {
  const tokens = term.normalize('NFC').match(TOKEN_PATTERN) ?? [];
  const sources = tokens.map(createTokenSource);
  const anchorIndex = findAnchorIndex(tokens);
  const lookbehind = `(?<=${sources.slice(0, anchorIndex + 1).join(COMBINING_MARKS)})`;
  return new RegExp(
    [sources[anchorIndex] + lookbehind, ...sources.slice(anchorIndex + 1)].join(COMBINING_MARKS),
  );
}
