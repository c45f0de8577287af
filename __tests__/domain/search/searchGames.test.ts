import { searchGames } from '@/domain/search/searchGames';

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

function searchIds(query, filter = {}) {
  return searchGames(JOURNAL, { filter, query }, '2026-06-15').map(game => game.id);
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

it('searches only the games that match the filter', () => {
  expect(searchIds('munchen', { season: '2025' })).toEqual(['notes']);
});
