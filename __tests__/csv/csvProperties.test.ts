import fc from 'fast-check';

import { isMarkedAttended } from '@/domain/attendance';
import { createLeague, createTeam, createVenue } from '@/domain/catalogRecords';
import { UserFacingError } from '@/domain/errors';
import { toFormValues } from '@/domain/gameForm';
import { TEAM_LEVELS } from '@/domain/records';
import { RECORD_SCHEMAS } from '@/domain/recordSchemas';

import {
  buildAttendance,
  createDevice,
  listDanglingIds,
  readFixture,
} from '../support/backupSteps';
import { exportContent, importContent } from '../support/csvSteps';
import { buildGame } from '../support/recordFactories';

const SEED = 20_260_615;
const NO_RECORDS = new Map();

const fragment = fc.constantFrom(
  ...'=+-@\'",;|\t\n\r 07é\u00a0\ufeff\u200b',
  'NA',
  'Home',
  'Date',
  '2-1',
  ' v ',
);
const text = fc.string({
  unit: fc.oneof(fragment, fragment, fc.string({ unit: 'binary', maxLength: 2 })),
  maxLength: 6,
});
const name = fc.oneof(
  fc.constant('Gulls'),
  text.filter(value => value.trim() !== ''),
);
const score = fc.option(fc.nat(999));
const coordinate = fc.integer({ min: -90e7, max: 90e7 }).map(value => value / 1e7);

function generateRecords(record) {
  return fc.uniqueArray(record, { selector: ({ id }) => id, minLength: 2, maxLength: 4 });
}

const catalogArbitrary = fc.record({
  team: generateRecords(
    fc
      .tuple(name, fc.constantFrom(...TEAM_LEVELS))
      .map(fields => createTeam(NO_RECORDS, ...fields)),
  ),
  league: generateRecords(
    fc
      .record({ name, seasonStartMonth: fc.integer({ min: 1, max: 12 }) })
      .map(fields => createLeague(NO_RECORDS, fields, 0)),
  ),
  venue: generateRecords(
    fc
      .tuple(
        fc.record({
          name,
          city: fc.constantFrom(null, 'Eastport', 'São Bento', 'NA', '=A1'),
          country: fc.constantFrom(null, 'GB', 'NA'),
        }),
        fc.option(fc.record({ latitude: coordinate, longitude: coordinate })),
      )
      .map(([fields, coordinates]) => createVenue(NO_RECORDS, { ...fields, ...coordinates }, 0)),
  ),
});

function generateGame(catalog) {
  const listIds = kind => catalog[kind].map(({ id }) => id);
  return fc
    .record({
      teamIds: fc.shuffledSubarray(listIds('team'), { minLength: 2 }),
      date: fc.constantFrom('1850-01-01', '2024-02-29', '2024-03-04', '2199-12-31'),
      homeScore: score,
      awayScore: score,
      homeShootoutScore: score,
      awayShootoutScore: score,
      leagueId: fc.constantFrom(null, ...listIds('league')),
      venueId: fc.constantFrom(null, ...listIds('venue')),
      seatLabel: text.map(value => value.trim()),
      notes: text,
    })
    .map(({ teamIds: [homeTeamId, awayTeamId], ...fields }) => ({
      ...fields,
      homeTeamId,
      awayTeamId,
    }));
}

const recordsArbitrary = catalogArbitrary.chain(catalog =>
  fc
    .tuple(fc.array(generateGame(catalog), { minLength: 1 }), fc.boolean())
    .map(([games, isAttended]) => ({
      ...catalog,
      game: games.map((fields, index) => buildGame({ ...fields, id: `game-${index}` })),
      attendance: [buildAttendance('game-0', isAttended)],
    })),
);

/** Returns the games in order, with their catalog records, without game ids and timestamps. */
function listGameContents(device) {
  const journal = device.getJournal();
  const games = journal.activeGames.map(game => ({
    ...toFormValues(journal, game),
    isAttended: isMarkedAttended(journal, game),
  }));
  const omittedKeys = ['collectionId', 'updatedAt', 'fieldUpdatedAt'];
  return JSON.parse(
    JSON.stringify(games, (key, value) => (omittedKeys.includes(key) ? undefined : value)),
  );
}

it('imports an export as the same games on another device, and as none on the same one', async () => {
  const property = fc.asyncProperty(recordsArbitrary, async records => {
    const sourceDevice = await createDevice(records);
    const targetDevice = await createDevice();
    const content = await exportContent(sourceDevice);
    await importContent(targetDevice, content);
    expect(listGameContents(targetDevice)).toEqual(listGameContents(sourceDevice));
    expect((await importContent(sourceDevice, content)).addedCount).toBe(0);
  });
  await fc.assert(property, { seed: SEED, numRuns: 80 });
});

const mutatedFileArbitrary = fc
  .tuple(
    fc.constantFrom('groundhopping', 'ballparks', 'box-scores', 'fixture-list', 'team-log'),
    fc.array(fc.tuple(fc.nat(300), fc.nat(12), fc.oneof(text, fc.uint8Array({ maxLength: 1 }))), {
      maxLength: 4,
    }),
  )
  .map(([fileName, mutations]) => {
    const bytes = [...readFixture(`csv/${fileName}.csv`)];
    for (const [index, deleteCount, insertion] of mutations) {
      bytes.splice(index, deleteCount, ...Buffer.from(insertion));
    }
    return Buffer.from(bytes);
  });

it('stores only valid records from a mutated file, or refuses it without writing', async () => {
  const property = fc.asyncProperty(mutatedFileArbitrary, async content => {
    const device = await createDevice();
    const initialJournal = device.getJournal();
    await importContent(device, content).catch(error => {
      expect(error).toBeInstanceOf(UserFacingError);
      expect(device.getJournal()).toBe(initialJournal);
    });
    const journal = device.getJournal();
    expect(listDanglingIds(journal)).toEqual([]);
    for (const kind of ['game', 'team', 'league', 'venue']) {
      for (const record of journal[`${kind}s`].values()) {
        expect(RECORD_SCHEMAS[kind].validate(record).error).toBeUndefined();
      }
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: 150 });
});
