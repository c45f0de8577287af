import { filterGames, removeStaleIds } from '@/domain/filterGames';

import {
  buildCollection,
  buildGame,
  buildLeague,
  buildTeam,
  buildTestJournal,
  buildVenue,
} from '../support/recordFactories';

const FOXES = buildTeam('Foxes');
const LEAGUE = buildLeague('Winter League', { seasonStartMonth: 8 });
const VENUE = buildVenue('Pier Park');
const DELETED_AT = '2026-06-02T12:00:00.000Z';
const JOURNAL = buildTestJournal({
  collection: [
    buildCollection({ id: 'trips' }),
    buildCollection({ id: 'old', deletedAt: DELETED_AT }),
  ],
  team: [FOXES],
  league: [LEAGUE],
  venue: [VENUE],
  game: [
    buildGame({ id: 'upcoming', date: '2026-08-01', leagueId: LEAGUE.id }),
    buildGame({ id: 'spring', date: '2026-03-01', homeTeamId: FOXES.id, venueId: VENUE.id }),
    buildGame({ id: 'january', date: '2026-01-01', leagueId: LEAGUE.id, awayTeamId: FOXES.id }),
    buildGame({ id: 'august', date: '2025-08-01', leagueId: LEAGUE.id, collectionId: 'trips' }),
    buildGame({ id: 'july', date: '2025-07-31', leagueId: LEAGUE.id, createdBy: 'friend' }),
    buildGame({ id: 'deleted', venueId: VENUE.id, deletedAt: DELETED_AT }),
  ],
});

it.each([
  ['no filter', {}, ['upcoming', 'spring', 'january', 'august', 'july']],
  ['a collection', { collectionId: 'trips' }, ['august']],
  ['a team, at home or away', { teamId: FOXES.id }, ['spring', 'january']],
  ['a league', { leagueId: LEAGUE.id }, ['upcoming', 'january', 'august', 'july']],
  ['a venue', { venueId: VENUE.id }, ['spring']],
  ['a calendar-year season', { season: '2026' }, ['spring']],
  ['a season that spans New Year', { season: '2025–26' }, ['january', 'august']],
  ['attendance', { isAttendedOnly: true }, ['spring', 'january', 'august']],
  ['several filters at once', { teamId: FOXES.id, season: '2025–26' }, ['january']],
])('returns the undeleted games for %s', (_, filter, expectedIds) => {
  expect(filterGames(JOURNAL, filter, '2026-06-15').map(game => game.id)).toEqual(expectedIds);
});

it('drops the ids of a deleted collection and of a missing record', () => {
  const filter = { collectionId: 'old', teamId: 'missing', venueId: VENUE.id, season: '2026' };

  expect(removeStaleIds(JOURNAL, filter)).toEqual({ venueId: VENUE.id, season: '2026' });
});
