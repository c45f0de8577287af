import fc from 'fast-check';

import { editRecord } from '@/domain/editRecord';

import { buildAttendance } from './backupSteps';
import {
  buildCollection,
  buildGame,
  buildLeague,
  buildPhoto,
  buildTeam,
  buildVenue,
  CREATION_TIME,
} from './recordFactories';

const text = fc.string({ unit: 'binary', maxLength: 20 });
const name = text.map(value => value.trim() || 'Name');
const score = fc.option(fc.nat(999));
const preferences = { name, isFavorite: fc.boolean(), isHidden: fc.boolean() };

/** Edits `record` at one of a few times, so that two journals often tie on a timestamp. */
function generateEdit(kind, record, fields) {
  return fc
    .tuple(fc.record(fields, { requiredKeys: [] }), fc.integer({ min: 1, max: 3 }))
    .map(([changes, delayMs]) => editRecord(kind, record, changes, CREATION_TIME + delayMs));
}

function generateSubset(ids, generateRecord) {
  return fc.subarray(ids).chain(subset => fc.tuple(...subset.map(generateRecord)));
}

function generateGameRecords(gameId, defaultCollectionId) {
  const game = buildGame({ id: gameId, collectionId: defaultCollectionId });
  return fc.record({
    game: generateEdit('game', game, {
      collectionId: fc.constant('trips'),
      date: fc.constantFrom('1850-01-01', '2024-02-29', '2199-12-31'),
      homeTeamId: fc.constant('team'),
      homeScore: score,
      awayScore: score,
      homeShootoutScore: score,
      awayShootoutScore: score,
      leagueId: fc.constant('league'),
      venueId: fc.constant('venue'),
      seatLabel: text,
      notes: text,
    }),
    photos: generateSubset([`${gameId}-1`, `${gameId}-2`], id =>
      generateEdit('photo', buildPhoto(gameId, { id }), {
        isFavorite: fc.boolean(),
        isTicket: fc.boolean(),
      }),
    ),
    attendance: generateSubset([gameId], id =>
      fc.boolean().map(value => buildAttendance(id, value)),
    ),
  });
}

function generateJournal(defaultCollectionId) {
  const defaultCollection = buildCollection({ id: defaultCollectionId, isDefault: true });
  const coordinate = fc.integer({ min: -90e6, max: 90e6 }).map(value => value / 1e6);
  return fc
    .record({
      profile: fc.record({ birthday: fc.constantFrom(null, '1955-03-01', '1980-02-29') }),
      collection: fc.tuple(
        generateEdit('collection', defaultCollection, { name }),
        generateEdit('collection', buildCollection({ id: 'trips' }), { name }),
      ),
      team: fc.tuple(
        generateEdit('team', buildTeam('Team', { id: 'team' }), {
          ...preferences,
          sortOrder: fc.nat(),
        }),
      ),
      league: fc.tuple(
        generateEdit('league', buildLeague('League', { id: 'league' }), {
          ...preferences,
          seasonStartMonth: fc.integer({ min: 1, max: 12 }),
        }),
      ),
      venue: fc.tuple(
        generateEdit('venue', buildVenue('Venue', { id: 'venue' }), {
          ...preferences,
          city: name,
          latitude: coordinate,
          longitude: coordinate,
        }),
      ),
      gameRecords: generateSubset(['a', 'b', 'c'], id =>
        generateGameRecords(id, defaultCollectionId),
      ),
    })
    .map(({ gameRecords, ...records }) => ({
      ...records,
      game: gameRecords.map(({ game }) => game),
      photo: gameRecords.flatMap(({ photos }) => photos),
      attendance: gameRecords.flatMap(({ attendance }) => attendance),
    }));
}

/** Generates the `records` of `seedStorage`. Ids come from small sets, so two journals overlap. */
export const journalArbitrary = fc.constantFrom('default-1', 'default-2').chain(generateJournal);
