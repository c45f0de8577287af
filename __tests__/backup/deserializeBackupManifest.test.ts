import { deserializeBackupManifest } from '@/backup/deserializeBackupManifest';

import { readFixture } from '../support/backupSteps';

const TEXT = readFixture('backup/requiredFields.json').toString();

function deserializeWithChanges(changes) {
  return deserializeBackupManifest(JSON.stringify({ ...JSON.parse(TEXT), ...changes }));
}

/** Applies `changes` to the first record of the list. */
function deserializeWithRecord(listName, changes) {
  const [record, ...otherRecords] = JSON.parse(TEXT)[listName];
  return deserializeWithChanges({ [listName]: [{ ...record, ...changes }, ...otherRecords] });
}

it('fills the optional fields of a manifest that has only the required ones', async () => {
  expect(await deserializeBackupManifest(TEXT)).toMatchObject({
    collections: [{ isDefault: true }],
    games: [{ id: 'g1', notes: 'Late winner', seatLabel: '', homeShootoutScore: null }],
    leagues: [{ seasonStartMonth: 1, isHidden: false }],
    photos: [{ isTicket: false }, { createdBy: null }],
    attendance: [],
  });
});

it('converts date-times to UTC', async () => {
  const { games } = await deserializeBackupManifest(TEXT);
  expect(games[0].updatedAt).toBe('2026-06-05T18:30:00.000Z');
});

it('ignores a byte order mark and Windows line endings', async () => {
  expect(await deserializeBackupManifest(`\ufeff${TEXT.replaceAll('\n', '\r\n')}`)).toEqual(
    await deserializeBackupManifest(TEXT),
  );
});

it.each(['weather', '__proto__'])('removes the unknown field %s at every level', async field => {
  const manifest = await deserializeBackupManifest(
    TEXT.replaceAll('{', `{"${field}": {"isEmbedded": true},`),
  );
  expect(manifest).toEqual(await deserializeBackupManifest(TEXT));
  expect(manifest.teams[0].isEmbedded).toBeUndefined();
});

it('trims names and reads a blank city as none', async () => {
  const { venues } = await deserializeWithRecord('venues', { name: ' Pier Road ', city: '' });
  expect(venues[0]).toMatchObject({ name: 'Pier Road', city: null });
});

it.each([
  [TEXT.slice(0, 200), 'damaged or incomplete'],
  ['Date,Home,Away', 'isn’t a Bleacherbook backup'],
  ['null', 'isn’t a Bleacherbook backup'],
  ['{"name": "other"}', 'isn’t a Bleacherbook backup'],
])('names the cause for text that is not a manifest (%#)', async (text, cause) => {
  await expect(deserializeBackupManifest(text)).rejects.toThrow(cause);
});

it.each([
  [{ formatVersion: 2 }, 'newer version of Bleacherbook'],
  [{ formatVersion: 0 }, '“format version” isn’t valid'],
  [{ formatVersion: '1' }, '“format version” isn’t valid'],
  [{ createdAt: 'yesterday' }, '“created at” isn’t valid'],
  [{ birthday: '1980-02-30' }, '“birthday” isn’t valid'],
  [{ games: undefined }, '“games” is missing'],
  [{ teams: '[]' }, '“teams” isn’t valid'],
  [{ photos: [null] }, 'photo 1: it’s damaged'],
])('refuses a manifest with %j', async (changes, cause) => {
  await expect(deserializeWithChanges(changes)).rejects.toThrow(cause);
});

it.each([
  ['collections', { name: ' ' }, 'collection 1: “name” is empty'],
  ['collections', { name: 'x'.repeat(61) }, '“name” is longer than 60 characters'],
  ['games', { homeScore: 1000 }, 'game 1: “home score” is above 999'],
  ['games', { awayScore: -1 }, '“away score” is below 0'],
  ['games', { homeScore: '2' }, '“home score” isn’t valid'],
  ['games', { date: '2026-02-30' }, '“date” isn’t valid'],
  ['games', { awayTeamId: 't1' }, '“away team id” isn’t valid'],
  ['games', { collectionId: 'c9' }, 'its collection isn’t in the backup'],
  ['games', { homeTeamId: 't9' }, 'its team isn’t in the backup'],
  ['games', { leagueId: 'l9' }, 'its league isn’t in the backup'],
  ['games', { venueId: 'v9' }, 'its venue isn’t in the backup'],
  ['teams', { level: 'galactic' }, '“level” isn’t valid'],
  ['teams', { id: 't2' }, 'team 2: it has the same id as an earlier one'],
  ['venues', { latitude: 91 }, '“latitude” is above 90'],
  ['photos', { gameId: 'g9' }, 'photo 1: its game isn’t in the backup'],
  ['photos', { id: '../p2' }, '“id” isn’t valid'],
  ['photos', { fileName: '../p2.jpg' }, '“file name” points outside the backup'],
  ['photos', { fileName: '..\\p2.jpg' }, '“file name” points outside the backup'],
  ['photos', { localUri: 'photos/../../p2.jpg' }, '“local uri” points outside the backup'],
  ['photos', { localUri: '/photos/p2.jpg' }, '“local uri” points outside the backup'],
  ['photos', { localUri: 'file:///p2.jpg' }, '“local uri” points outside the backup'],
])('refuses one of the %s with %j', async (listName, changes, cause) => {
  await expect(deserializeWithRecord(listName, changes)).rejects.toThrow(cause);
});
