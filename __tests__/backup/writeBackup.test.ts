import { existsSync, writeFileSync } from 'node:fs';

import { unzipSync } from 'fflate';

import { LongTask } from '@/domain/LongTask';

import {
  createAbortingTask,
  createDevice,
  listTemporaryFiles,
  readImage,
  relaunchDevice,
  restoreContent,
  saveBackup,
} from '../support/backupSteps';
import { buildGame, buildPhoto } from '../support/recordFactories';

const GAME = buildGame();
const PHOTO = buildPhoto(GAME.id);
const RECORDS = { game: [GAME], photo: [PHOTO] };
const SAVE_ARCHIVE = { includesPhotos: true, destination: 'save' };
const DELETION = { deletedAt: '2026-06-10T12:00:00.000Z', deletedOnDeviceId: 'device' };

async function createDeviceWithRemotePhotos(photoCount) {
  const photos = Array.from({ length: photoCount }, () =>
    buildPhoto(GAME.id, { uploadState: 'uploaded' }),
  );
  const device = await createDevice({ game: [GAME], photo: photos });
  await device.storage.photoFiles.removeFiles(photos);
  return device;
}

describe('the file', () => {
  it('is one JSON document without photos', async () => {
    const device = await createDevice(RECORDS);
    const manifest = JSON.parse((await saveBackup(device, false)).content);
    expect(device.services.documentPicker.savedDocuments).toMatchObject([
      { fileName: 'bleacherbook-2026-06-15.json', mimeType: 'application/json' },
    ]);
    expect(manifest).toMatchObject({ formatVersion: 1, includesPhotos: false, games: [GAME] });
    expect(manifest.photos[0].fileName).toBeUndefined();
  });

  it('is a zip of the manifest and the full images with photos', async () => {
    const { content } = await saveBackup(await createDevice(RECORDS));
    expect(Object.keys(unzipSync(content))).toEqual(['manifest.json', `${PHOTO.id}.jpg`]);
  });

  it('has the image after the documents directory has moved', async () => {
    const device = await createDevice(RECORDS);
    const image = readImage(device, PHOTO);
    device.services.fileSystem.relocateDocumentsDirectory();
    const { content } = await saveBackup(await relaunchDevice(device));
    expect(Buffer.from(unzipSync(content)[`${PHOTO.id}.jpg`]).toString('latin1')).toBe(image);
  });

  it('leaves out deleted games and removed photos', async () => {
    const deletedGame = buildGame(DELETION);
    const device = await createDevice({
      game: [GAME, deletedGame],
      photo: [PHOTO, buildPhoto(GAME.id, DELETION), buildPhoto(deletedGame.id)],
    });
    const { summary } = await saveBackup(device);
    expect(summary).toMatchObject({ gameCount: 1, photoCount: 1, deletedGameCount: 1 });
  });

  it('restores when it was made with photos and there are none', async () => {
    const { content } = await saveBackup(await createDevice({ game: [GAME] }));
    const summary = await restoreContent(await createDevice(), content, 'replace');
    expect(summary.outcomeCounts.game.added).toBe(1);
  });

  it('restores when an image is missing, and both summaries count it', async () => {
    const device = await createDevice({ game: [GAME], photo: [PHOTO, buildPhoto(GAME.id)] });
    await device.storage.photoFiles.removeFiles([PHOTO]);
    const { content, summary } = await saveBackup(device);
    expect(summary).toMatchObject({
      imageCount: 1,
      missingImageCount: 1,
      unreachableImageCount: 0,
    });
    expect(await restoreContent(await createDevice(), content, 'replace')).toMatchObject({
      outcomeCounts: { photo: { added: 2 } },
      missingImageCount: 1,
    });
  });

  it('restores when a stored game is invalid, and the summary counts what that left out', async () => {
    const invalidGame = buildGame({ date: 'never' });
    const { content, summary } = await saveBackup(
      await createDevice({ game: [GAME, invalidGame], photo: [buildPhoto(invalidGame.id)] }),
    );
    const newDevice = await createDevice();
    await restoreContent(newDevice, content, 'replace');
    expect(summary.damagedRecordCount).toBe(2);
    expect(newDevice.getJournal().activeGames).toEqual([GAME]);
  });
});

describe('images that are only on the server', () => {
  it('are downloaded', async () => {
    const device = await createDeviceWithRemotePhotos(5);
    device.storage.photoLoader.setDownloader(async (photo, variant) => {
      writeFileSync(device.storage.photoFiles.getPath(photo, variant), photo.id);
      return true;
    });
    const { content, summary } = await saveBackup(device);
    expect(summary).toMatchObject({ imageCount: 5, unreachableImageCount: 0 });
    expect(Object.keys(unzipSync(content))).toHaveLength(6);
  });

  it('are reported, without trying each one, when the server is unreachable', async () => {
    const device = await createDeviceWithRemotePhotos(30);
    const downloadFile = jest.fn().mockRejectedValue(new Error('Timeout'));
    device.storage.photoLoader.setDownloader(downloadFile);
    const { summary } = await saveBackup(device);
    expect(summary).toMatchObject({ unreachableImageCount: 30, missingImageCount: 0 });
    expect(downloadFile).toHaveBeenCalledTimes(12);
  });

  it('do not delay Cancel', async () => {
    const { actions, storage } = await createDeviceWithRemotePhotos(1);
    const controller = new AbortController();
    storage.photoLoader.setDownloader(() => new Promise(() => controller.abort()));
    const task = new LongTask({ signal: controller.signal });
    await expect(actions.exportBackup(SAVE_ARCHIVE, task)).rejects.toThrow('aborted');
  });

  it('are counted in the estimate', async () => {
    const { actions } = await createDeviceWithRemotePhotos(2);
    expect(await actions.estimateBackup(new LongTask())).toMatchObject({
      photoCount: 2,
      imageByteCount: 0,
      downloadCount: 2,
    });
  });
});

describe('saving or sending', () => {
  function expectNoBackup({ services, getJournal }) {
    expect(services.documentPicker.savedDocuments).toHaveLength(0);
    expect(getJournal().profile.lastBackupAt).toBeNull();
    expect(listTemporaryFiles(services)).toHaveLength(0);
  }

  it('records the time and removes the temporary files after a save', async () => {
    const { actions, services, getJournal } = await createDevice(RECORDS);
    await actions.exportBackup(SAVE_ARCHIVE);
    expect(Date.parse(getJournal().profile.lastBackupAt)).toBe(services.clock.getTime());
    expect(listTemporaryFiles(services)).toHaveLength(0);
  });

  it('records the time and keeps a sent file for the receiving app', async () => {
    const { actions, services, getJournal } = await createDevice(RECORDS);
    await actions.exportBackup({ includesPhotos: true, destination: 'send' });
    expect(getJournal().profile.lastBackupAt).not.toBeNull();
    expect(existsSync(services.shareSheet.sharedFiles[0].path)).toBe(true);
  });

  it('records nothing when the user closes the share sheet without sending', async () => {
    const { actions, services, getJournal } = await createDevice(RECORDS);
    services.shareSheet.shouldCancel = true;
    jest.spyOn(services.dialogs, 'showDialog').mockResolvedValue(null);
    expect(await actions.exportBackup({ includesPhotos: false, destination: 'send' })).toBeNull();
    expect(getJournal().profile.lastBackupAt).toBeNull();
  });

  it('leaves nothing when the file picker is closed', async () => {
    const device = await createDevice(RECORDS);
    device.services.documentPicker.shouldCancelSave = true;
    expect(await device.actions.exportBackup(SAVE_ARCHIVE)).toBeNull();
    expectNoBackup(device);
  });

  it.each([0, 0.35, 1])('leaves nothing when cancelled at progress %d', async abortFraction => {
    const device = await createDevice(RECORDS);
    const task = createAbortingTask(abortFraction);
    await expect(device.actions.exportBackup(SAVE_ARCHIVE, task)).rejects.toThrow(/abort/);
    expectNoBackup(device);
  });

  it('refuses before writing when the archive would not fit', async () => {
    const device = await createDevice(RECORDS);
    writeFileSync(device.storage.photoFiles.getPath(PHOTO, 'full'), Buffer.alloc(3e6));
    device.services.fileSystem.freeSpace = 4e6;
    await expect(device.actions.exportBackup(SAVE_ARCHIVE)).rejects.toThrow(
      'It needs 5 MB of free space, and your phone has 4 MB.',
    );
    expectNoBackup(device);
  });

  it('refuses a manifest that would be too large to restore', async () => {
    const device = await createDevice(RECORDS);
    device.services.fileSystem.getFileSize = async () => 100e6 + 1;
    await expect(saveBackup(device, false)).rejects.toThrow('The limit is 100 MB');
    expectNoBackup(device);
  });
});
