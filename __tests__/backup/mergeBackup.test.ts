import { editRecord } from '@/domain/editRecord';
import { getGamePhotos } from '@/domain/photos';

import {
  createBackupContent,
  createDevice,
  deleteStoredGame,
  readFixture,
  readImage,
  restoreContent,
} from '../support/backupSteps';
import {
  buildCollection,
  buildGame,
  buildPhoto,
  buildTeam,
  buildVenue,
  CREATION_TIME,
} from '../support/recordFactories';

const GAME = buildGame();
const PHOTO = buildPhoto(GAME.id);
const RECORDS = { game: [GAME], photo: [PHOTO] };
const BOUND_PROFILE = { accountUserId: 'me' };
const DELETION = { deletedAt: '2026-06-10T12:00:00.000Z', deletedOnDeviceId: 'other-phone' };

function editLater(kind, record, changes, delayMs = 1000) {
  return editRecord(kind, record, changes, CREATION_TIME + delayMs);
}

async function mergeInto(localRecords, backupRecords) {
  const device = await createDevice(localRecords);
  const summary = await restoreContent(device, await createBackupContent(backupRecords), 'merge');
  return { device, summary, journal: device.getJournal() };
}

it('counts the games that it adds, updates and skips', async () => {
  const editedGame = buildGame();
  const { summary, journal } = await mergeInto(
    { game: [GAME, editedGame, buildGame()] },
    { game: [GAME, editLater('game', editedGame, { notes: 'New' }), buildGame()] },
  );
  expect(summary.outcomeCounts.game).toEqual({ added: 1, updated: 1, skipped: 1 });
  expect(journal.games.size).toBe(4);
});

it('keeps the later edit of each field group', async () => {
  const { journal } = await mergeInto(
    { game: [editLater('game', GAME, { notes: 'Later' }, 2000)] },
    { game: [editLater('game', GAME, { notes: 'Earlier', homeScore: 3 })] },
  );
  expect(journal.games.get(GAME.id)).toMatchObject({ notes: 'Later', homeScore: 3 });
});

it('combines a team that two phones each created', async () => {
  const starredTeam = editLater('team', buildTeam('Arsenal'), { isFavorite: true });
  const renamedTeam = editLater('team', buildTeam('arsenal '), { name: 'Arsenal FC' });
  const { device } = await mergeInto({}, { team: [starredTeam] });
  await restoreContent(device, await createBackupContent({ team: [renamedTeam] }), 'merge');
  expect([...device.getJournal().teams.values()]).toMatchObject([
    { name: 'Arsenal FC', isFavorite: true },
  ]);
});

it.each([
  [null, '1955-03-01'],
  ['1990-01-01', '1990-01-01'],
])('with the birthday %s on the phone, ends with %s', async (birthday, expectedBirthday) => {
  const { journal } = await mergeInto(
    { profile: { birthday } },
    { profile: { birthday: '1955-03-01' } },
  );
  expect(journal.profile.birthday).toBe(expectedBirthday);
});

describe('images', () => {
  it('fills a placeholder and queues its upload', async () => {
    const device = await createDevice({ ...RECORDS, profile: BOUND_PROFILE });
    await device.storage.photoFiles.removeFiles([PHOTO]);
    const summary = await restoreContent(device, await createBackupContent(RECORDS), 'merge');
    expect(summary).toMatchObject({
      filledImageCount: 1,
      outcomeCounts: { photo: { updated: 1, skipped: 0 } },
    });
    expect(readImage(device, PHOTO)).not.toBeNull();
    expect([...device.getJournal().syncQueue.keys()]).toEqual([`photo:${PHOTO.id}`]);
  });

  it('never overwrites one', async () => {
    const device = await createDevice(RECORDS);
    const image = readImage(device, PHOTO);
    await restoreContent(device, await createBackupContent(RECORDS), 'merge');
    expect(readImage(device, PHOTO)).toBe(image);
  });
});

describe('deletions', () => {
  it('leaves a game in Recently Deleted, and counts it', async () => {
    const device = await createDevice(RECORDS);
    await deleteStoredGame(device, GAME.id);
    const summary = await restoreContent(device, await createBackupContent(RECORDS), 'merge');
    expect(device.getJournal().activeGames).toEqual([]);
    expect(summary).toMatchObject({ recentlyDeletedGameCount: 1, unrecoverableGameCount: 0 });
  });

  it('counts separately a game that another phone deleted', async () => {
    const { summary } = await mergeInto({ game: [editLater('game', GAME, DELETION)] }, RECORDS);
    expect(summary).toMatchObject({ recentlyDeletedGameCount: 0, unrecoverableGameCount: 1 });
  });

  it('leaves a removed photo removed', async () => {
    const { journal } = await mergeInto(
      { game: [GAME], photo: [editLater('photo', PHOTO, DELETION)] },
      RECORDS,
    );
    expect(getGamePhotos(journal, GAME.id)).toEqual([]);
  });

  it('does not apply a deletion that the manifest holds', async () => {
    const device = await createDevice(RECORDS);
    const manifest = JSON.parse(await createBackupContent(RECORDS, false));
    manifest.games = [editLater('game', GAME, DELETION)];
    await restoreContent(device, JSON.stringify(manifest), 'merge');
    expect(device.getJournal().activeGames).toEqual([GAME]);
  });

  it.each([
    [
      'brings back a deleted collection for a purged game',
      [buildGame({ collectionId: 'trips' })],
      null,
    ],
    ['leaves a deleted collection that gets no game', [], DELETION.deletedAt],
  ])('%s', async (_, games, expectedDeletedAt) => {
    const collection = buildCollection({ id: 'trips' });
    const { journal } = await mergeInto(
      { collection: [{ ...collection, deletedAt: DELETION.deletedAt }] },
      { collection: [collection], game: games },
    );
    expect(journal.collections.get('trips').deletedAt).toBe(expectedDeletedAt);
  });
});

describe('collections', () => {
  function buildDefaultRecords(id, overrides = {}) {
    return {
      collection: [buildCollection({ id, isDefault: true, ...overrides })],
      game: [buildGame({ collectionId: id })],
    };
  }

  function listGameCollectionIds(journal) {
    return journal.activeGames.map(game => game.collectionId).sort();
  }

  it('folds a default that never synced into the backup’s, keeping a name that the user chose', async () => {
    const { journal } = await mergeInto(
      buildDefaultRecords('local', { name: 'Football' }),
      buildDefaultRecords('backup'),
    );
    expect([...journal.collections.values()]).toMatchObject([{ id: 'backup', name: 'Football' }]);
    expect(listGameCollectionIds(journal)).toEqual(['backup', 'backup']);
  });

  it('folds the backup’s default into one that has synced', async () => {
    const { journal } = await mergeInto(
      { ...buildDefaultRecords('local'), profile: BOUND_PROFILE },
      buildDefaultRecords('backup'),
    );
    expect([...journal.collections.keys()]).toEqual(['local']);
    expect(listGameCollectionIds(journal)).toEqual(['local', 'local']);
  });

  it.each([
    [buildDefaultRecords('local'), buildDefaultRecords('backup', { isShared: true })],
    [
      { ...buildDefaultRecords('local', { isShared: true }), profile: BOUND_PROFILE },
      buildDefaultRecords('backup'),
    ],
  ])(
    'never folds private games into a shared default (%#)',
    async (localRecords, backupRecords) => {
      const { journal } = await mergeInto(localRecords, backupRecords);
      expect(listGameCollectionIds(journal)).toEqual(['backup', 'local']);
    },
  );

  it.each([
    ['moves a game that never synced', {}, 'trips'],
    ['does not move a synced game', BOUND_PROFILE, 'default'],
  ])('%s', async (_, profile, expectedCollectionId) => {
    const { journal } = await mergeInto(
      { game: [GAME], profile },
      {
        collection: [buildCollection({ id: 'trips' })],
        game: [editLater('game', GAME, { collectionId: 'trips' })],
      },
    );
    expect(journal.games.get(GAME.id).collectionId).toBe(expectedCollectionId);
  });
});

describe('a manifest with only the required fields', () => {
  async function mergeFixtureInto(localRecords) {
    const device = await createDevice(localRecords);
    await restoreContent(device, readFixture('backup/requiredFields.json'), 'merge');
    return device.getJournal();
  }

  it('brings its stars and coordinates to records that have none', async () => {
    const journal = await mergeFixtureInto({
      team: [buildTeam('Gulls', { id: 't1' })],
      venue: [editLater('venue', buildVenue('Pier Road', { id: 'v1' }), { city: 'Eastport' })],
      game: [buildGame({ id: 'g1' })],
      photo: [buildPhoto('g1', { id: 'p2' })],
    });
    expect(journal.teams.get('t1').isFavorite).toBe(true);
    expect(journal.venues.get('v1').latitude).toBe(50.8);
    expect(getGamePhotos(journal, 'g1')[0]).toMatchObject({ id: 'p2', isFavorite: true });
  });

  it('does not clear a star or coordinates', async () => {
    const journal = await mergeFixtureInto({
      team: [editLater('team', buildTeam('Owls', { id: 't2' }), { isFavorite: true })],
      venue: [
        editLater('venue', buildVenue('Mill Lane', { id: 'v2' }), { latitude: 0, longitude: 0 }),
      ],
    });
    expect(journal.teams.get('t2').isFavorite).toBe(true);
    expect(journal.venues.get('v2').latitude).toBe(0);
  });

  it('does not clear a field that it omits from a newer record', async () => {
    const journal = await mergeFixtureInto({ game: [buildGame({ id: 'g1', seatLabel: 'Row F' })] });
    expect(journal.games.get('g1')).toMatchObject({ date: '2026-05-02', seatLabel: 'Row F' });
  });

  it('keeps the order of its photos', async () => {
    const journal = await mergeFixtureInto({});
    expect(getGamePhotos(journal, 'g1').map(photo => photo.id)).toEqual(['p2', 'p1']);
  });
});
