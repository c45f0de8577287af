import fc from 'fast-check';

import { editRecord } from '@/domain/editRecord';
import { mergeRecord } from '@/domain/mergeRecord';

import { buildGame, buildPhoto, CREATION_TIME, GULLS } from '../support/recordFactories';

const game = buildGame();
const deletedAtArbitrary = fc.constantFrom(null, '2026-06-02T00:00:00.000Z');

/** Few values and few timestamps, so that ties are common. */
function createVersionArbitrary(kind, record, fields) {
  const editArbitrary = fc.tuple(fc.record(fields, { requiredKeys: [] }), fc.nat(3));
  return fc
    .array(editArbitrary, { maxLength: 3 })
    .map(edits =>
      edits.reduce(
        (version, [changes, offset]) => editRecord(kind, version, changes, CREATION_TIME + offset),
        record,
      ),
    );
}

describe.each([
  [
    'game',
    createVersionArbitrary('game', game, {
      homeScore: fc.option(fc.nat(2)),
      awayScore: fc.option(fc.nat(2)),
      date: fc.constantFrom('2026-01-01', '2026-01-02'),
      notes: fc.constantFrom('', 'Rain', 'rain'),
      deletedAt: deletedAtArbitrary,
    }),
  ],
  [
    'photo',
    createVersionArbitrary('photo', buildPhoto(game.id), {
      isFavorite: fc.boolean(),
      isTicket: fc.boolean(),
      deletedAt: deletedAtArbitrary,
    }),
  ],
  [
    'team',
    createVersionArbitrary('team', GULLS, {
      name: fc.constantFrom('Gulls', 'gulls', 'Harbor Gulls'),
      isFavorite: fc.boolean(),
      sortOrder: fc.nat(2),
    }),
  ],
])('merging versions of a %s', (kind, version) => {
  const parameters = { seed: 20270108, numRuns: 300 };
  const mergeVersions = (left, right) => mergeRecord(kind, left, right);

  it('is commutative', () => {
    fc.assert(
      fc.property(version, version, (first, second) => {
        expect(mergeVersions(first, second)).toEqual(mergeVersions(second, first));
      }),
      parameters,
    );
  });

  it('is associative', () => {
    fc.assert(
      fc.property(version, version, version, (first, second, third) => {
        expect(mergeVersions(mergeVersions(first, second), third)).toEqual(
          mergeVersions(first, mergeVersions(second, third)),
        );
      }),
      parameters,
    );
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(version, version, (first, second) => {
        const merged = mergeVersions(first, second);
        expect(mergeVersions(merged, second)).toBe(merged);
      }),
      parameters,
    );
  });
});

it('keeps concurrent edits to different field groups', () => {
  const scoreEdit = editRecord('game', game, { homeScore: 3, awayScore: 1 }, CREATION_TIME + 10);
  const notesEdit = editRecord('game', game, { notes: 'Late winner' }, CREATION_TIME + 20);

  expect(mergeRecord('game', scoreEdit, notesEdit)).toMatchObject({
    homeScore: 3,
    awayScore: 1,
    notes: 'Late winner',
    updatedAt: notesEdit.updatedAt,
  });
});

it('takes a whole field group from the later edit', () => {
  const earlierEdit = editRecord('game', game, { homeScore: 3 }, CREATION_TIME + 10);
  const laterEdit = editRecord('game', game, { awayScore: 1 }, CREATION_TIME + 20);

  expect(mergeRecord('game', earlierEdit, laterEdit)).toMatchObject({
    homeScore: null,
    awayScore: 1,
  });
});
