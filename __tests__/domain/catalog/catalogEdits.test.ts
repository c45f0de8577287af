import { findCollidingRecord, normalizeChanges } from '@/domain/catalog/catalogEdits';

import { buildTestJournal, buildVenue, GULLS, OWLS } from '../../support/recordFactories';

const PARK = buildVenue('Park', { city: 'Leeds' });
const FIELD = buildVenue('Field', { city: 'York' });
const { teams, venues } = buildTestJournal({ team: [GULLS, OWLS], venue: [PARK, FIELD] });

it('trims a typed name and stores a blank city as null', () => {
  expect(normalizeChanges({ name: ' Elm  Park ', city: '  ' })).toEqual({
    name: 'Elm Park',
    city: null,
  });
});

it('finds the team that already has the new name, ignoring case and accents', () => {
  expect(findCollidingRecord(teams, GULLS, { name: 'ÖWLS' })).toBe(OWLS);
});

it('allows the name of a team at another level', () => {
  expect(findCollidingRecord(teams, GULLS, { name: 'Owls', level: 'college' })).toBeUndefined();
});

it('allows a record to change the case of its own name', () => {
  expect(findCollidingRecord(teams, GULLS, { name: 'GULLS' })).toBeUndefined();
});

it('finds a venue with the new name only in the same city', () => {
  expect(findCollidingRecord(venues, FIELD, { name: 'Park' })).toBeUndefined();
  expect(findCollidingRecord(venues, FIELD, { name: 'Park', city: 'leeds' })).toBe(PARK);
});
