import fc from 'fast-check';

import { createTermPattern } from '@/domain/search/createTermPattern';
import { normalizeName } from '@/domain/text';

function isFound(query, text) {
  return createTermPattern(normalizeName(query)).test(text);
}

describe.each(['NFC', 'NFD'])('in %s text', form => {
  it.each([
    ['munchen', 'Bayern München'],
    ['münchen', 'MUNCHEN'],
    ['mu\u0308nchen', 'MÜNCHEN'],
    ['nguyen', 'Nguyễn'],
    ['lodz', 'Łódź'],
    ['brondby', 'Brøndby'],
    ['istanbul', 'İstanbul'],
    ['kasimpasa', 'Kasımpaşa'],
    ['strasse', 'Straße'],
    ['stras', 'Straße'],
    ['straße', 'STRASSE'],
    ['grossstadt', 'Großstadt'],
    ['naestved', 'Næstved'],
    ["o'neil", 'O’Neil'],
    ['o’neil', "O'Neil"],
    ['ολυμπιακος', 'ΟΛΥΜΠΙΑΚΌΣ'],
    ['ΑΣ', 'Αστέρας'],
    ['орел', 'Орёл'],
    ['արարատ', 'Արարատ'],
    ['트윈스', 'LG 트윈스'],
    ['ガンバ', 'ガンバ大阪'],
    ['🏆', 'We won it 🏆'],
  ])('finds %s in %s', (query, text) => {
    expect(isFound(query, text.normalize(form))).toBe(true);
  });
});

it.each([
  ['munchen', 'Mönchengladbach'],
  ['a.c', 'abc'],
  ['a*', 'aaa'],
  ['[a-z]', 'm'],
  ['\\d', '7'],
  ['🏆', '🏀'],
])('does not find %s in %s', (query, text) => {
  expect(isFound(query, text)).toBe(false);
});

it.each([...'\\^$.*+?()[]{}|-/'])('treats %s as text', character => {
  expect(isFound(character, `a${character}b`)).toBe(true);
  expect(isFound(character, 'ab')).toBe(false);
});

it('agrees with normalizing the text', () => {
  const unit = fc.constantFrom(..."uUüÜmṂøO’'.\\]^-1йИ", 'u\u0308', 'o\u0302\u0301');
  fc.assert(
    fc.property(
      fc.string({ unit, minLength: 1, maxLength: 3 }),
      fc.string({ unit, minLength: 20, maxLength: 40 }),
      (query, text) => {
        expect(isFound(query, text)).toBe(normalizeName(text).includes(normalizeName(query)));
      },
    ),
    { numRuns: 2000, seed: 1 },
  );
});
