import fc from 'fast-check';

import { createGameSearch } from '@/domain/search/createGameSearch';

import { buildGame, buildTeam, buildTestJournal } from '../../support/recordFactories';

const MUNICH = buildTeam('1860 München');
const JOURNAL = buildTestJournal({
  team: [MUNICH],
  game: [
    buildGame({ id: 'home', date: '2026-04-01', homeTeamId: MUNICH.id }),
    buildGame({ id: 'away', date: '2026-03-01', awayTeamId: MUNICH.id, notes: 'Heavy\nrain' }),
    buildGame({ id: 'notes', date: '2025-02-01', notes: 'Flew back from München' }),
    buildGame({ id: 'other', date: '2025-01-01', notes: 'Rain again' }),
  ],
});

function searchIds(query) {
  return createGameSearch(JOURNAL.teams, JOURNAL.activeGames)(query).map(game => game.id);
}

it('searches both team names and the notes, newest first', () => {
  expect(searchIds('munchen')).toEqual(['home', 'away', 'notes']);
});

it('requires every word, in any order and any field', () => {
  expect(searchIds(' rain  heavy munchen gulls ')).toEqual(['away']);
});

it('returns every game for a blank query', () => {
  expect(searchIds('  ')).toEqual(['home', 'away', 'notes', 'other']);
});

it('gives the result of a new search after any typing and deleting', () => {
  const character = fc.constantFrom(...'saeßæÉlΣς트튼 ', '\u0301');
  const notes = fc.array(fc.string({ unit: character, maxLength: 12 }), { minLength: 20 });
  const keys = fc.array(fc.oneof(character, character, fc.constant('Backspace')));
  fc.assert(
    fc.property(notes, keys, (gameNotes, pressedKeys) => {
      const games = gameNotes.map(text => ({ ...JOURNAL.activeGames[0], notes: text }));
      const searchGames = createGameSearch(JOURNAL.teams, games);
      let query = '';
      for (const key of pressedKeys) {
        query = key === 'Backspace' ? query.slice(0, -1) : query + key;
        expect(searchGames(query)).toEqual(createGameSearch(JOURNAL.teams, games)(query));
      }
    }),
    { numRuns: 500, seed: 1 },
  );
});
