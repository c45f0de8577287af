import { listAllPhotos } from '@/domain/photos';

import {
  createBackupContent,
  createDevice,
  deleteStoredGame,
  listTemporaryFiles,
  pickContent,
  readFixture,
  readImage,
  restoreContent,
  saveBackup,
} from '../support/backupSteps';
import { buildDraft, buildGame, buildPhoto } from '../support/recordFactories';

const GAME = buildGame();
const PHOTO = buildPhoto(GAME.id, { uploadBatchId: 'batch' });
const RECORDS = { game: [GAME], photo: [PHOTO] };
const OTHER_GAME = buildGame();
const OTHER_PHOTO = buildPhoto(OTHER_GAME.id);
const OTHER_RECORDS = { game: [OTHER_GAME], photo: [OTHER_PHOTO] };

it('leaves no key or file of the previous journal, and no temporary file', async () => {
  const device = await createDevice(OTHER_RECORDS);
  await restoreContent(device, await createBackupContent(RECORDS), 'replace');
  const { fileSystem, keyValueStorage } = device.services;
  expect((await keyValueStorage.getAllKeys()).join()).not.toContain(OTHER_GAME.id);
  expect(fileSystem.listDocumentFiles()).toEqual([PHOTO.localUri]);
  expect(listTemporaryFiles(device.services)).toHaveLength(0);
});

it('tells the screens that images have changed', async () => {
  const device = await createDevice();
  const listener = jest.fn();
  device.storage.photoLoader.subscribe(listener);
  await restoreContent(device, await createBackupContent(RECORDS), 'replace');
  expect(listener).toHaveBeenCalled();
});

it.each([false, true])(
  'keeps the image of a listed photo (includesPhotos %s)',
  async includesPhotos => {
    const device = await createDevice(RECORDS);
    const image = readImage(device, PHOTO);
    await restoreContent(device, await createBackupContent(RECORDS, includesPhotos), 'replace');
    expect(readImage(device, PHOTO)).toBe(image);
  },
);

it('keeps the images of the editor’s draft', async () => {
  const device = await createDevice(OTHER_RECORDS);
  await device.storage.drafts.writeDraft(buildDraft({ photos: [OTHER_PHOTO] }));
  await restoreContent(device, await createBackupContent(RECORDS), 'replace');
  expect(readImage(device, OTHER_PHOTO)).not.toBeNull();
});

it.each([
  { includesPhotos: true, lostImageCount: 0 },
  { includesPhotos: false, lostImageCount: 1 },
])('brings back a deleted game, losing only what it announced: %j', async options => {
  const device = await createDevice(RECORDS);
  const { content } = await saveBackup(device, options.includesPhotos);
  await deleteStoredGame(device, GAME.id);
  const backup = await pickContent(device, content);
  const losses = device.actions.countReplaceLosses(backup);
  const summary = await device.actions.restoreBackup(backup, 'replace');
  expect(device.getJournal().activeGames).toEqual([GAME]);
  expect(readImage(device, PHOTO) !== null).toBe(options.includesPhotos);
  expect(losses.recentlyDeletedPhotoCount).toBe(options.lostImageCount);
  expect(summary.missingImageCount).toBe(options.lostImageCount);
});

it('takes the birthday and keeps the rest of the profile', async () => {
  const profile = { deviceId: 'new-phone', notifyOnGameDay: true };
  const device = await createDevice({ profile: { ...profile, birthday: '1990-01-01' } });
  const content = await createBackupContent({ profile: { birthday: '1955-03-01' } });
  await restoreContent(device, content, 'replace');
  expect(device.getJournal().profile).toMatchObject({ ...profile, birthday: '1955-03-01' });
});

it('keeps the birthday when the manifest has no such field', async () => {
  const device = await createDevice({ profile: { birthday: '1990-01-01' } });
  await restoreContent(device, readFixture('backup/requiredFields.json'), 'replace');
  expect(device.getJournal().profile.birthday).toBe('1990-01-01');
});

it('treats photos that a manifest deletes together with their game as recoverable', async () => {
  const device = await createDevice();
  const text = readFixture('backup/requiredFields.json')
    .toString()
    .replaceAll('"deletedAt": null', '"deletedAt": "2026-06-09T10:00:00Z"');
  await restoreContent(device, text, 'replace');
  expect(listAllPhotos(device.getJournal()).map(photo => photo.isDeletedWithGame)).toEqual([
    true,
    true,
  ]);
});

describe('on a journal that is bound to an account', () => {
  let device;
  let backup;

  beforeEach(async () => {
    device = await createDevice({
      ...OTHER_RECORDS,
      profile: { accountUserId: 'me' },
      syncCursor: [{ id: 'games', syncedAt: 1 }],
    });
    await device.storage.repository.runTransaction(transaction =>
      transaction.updateRecord('game', OTHER_GAME, { notes: 'Unsent' }),
    );
    backup = await pickContent(device, await createBackupContent(RECORDS));
  });

  it('counts what it would discard', () => {
    expect(device.actions.countReplaceLosses(backup)).toMatchObject({
      gameCount: 1,
      photoCount: 1,
      unsentChangeCount: 1,
      hasAccount: true,
    });
  });

  it('gives the records to the account, without notifying anyone of the photos', async () => {
    await device.actions.restoreBackup(backup, 'replace');
    const journal = device.getJournal();
    expect(journal.collections.get('default').ownerUserId).toBe('me');
    expect(journal.games.get(GAME.id).createdBy).toBe('me');
    expect(listAllPhotos(journal)).toMatchObject([
      { createdBy: 'me', uploadState: 'pending', uploadBatchId: null },
    ]);
  });

  it('resets the cursors and queues only the restored records', async () => {
    await device.actions.restoreBackup(backup, 'replace');
    const { syncQueue, syncCursors } = device.getJournal();
    const restoredAt = device.services.clock.getTime();
    expect(syncCursors.size).toBe(0);
    expect([...syncQueue.values()]).toMatchObject(
      ['collection', 'team', 'team', 'game', 'photo'].map(kind => ({ kind, restoredAt })),
    );
  });
});
