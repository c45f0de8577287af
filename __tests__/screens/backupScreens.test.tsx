import { once } from 'node:events';
import { readFileSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { listTemporaryFiles, readFixture } from '../support/backupSteps';
import { chooseBackup } from '../support/chooseBackup';
import { chooseOption, openSetting, pressBack, pressButton } from '../support/editorSteps';
import { buildGame, buildPhoto } from '../support/recordFactories';
import { renderSeededApp } from '../support/renderSeededApp';
import { findDialog, pressDialogButton } from '../support/systemDialogs';

const GAME = buildGame();
const PHOTO = buildPhoto(GAME.id);
const RECORDS = { game: [GAME], photo: [PHOTO, buildPhoto(GAME.id)] };
const ARCHIVE = readFixture('backup/version1.zip');

/** An archiver method that runs until it is aborted. */
async function waitForAbort(_input, _output, { signal }) {
  if (!signal.aborted) {
    await once(signal, 'abort');
  }
  throw new Error('Aborted');
}

function waitForCleanUp(services) {
  return waitFor(() => expect(listTemporaryFiles(services)).toHaveLength(0));
}

describe('Back up', () => {
  it('warns of a missing photo after sending', async () => {
    const { services } = await renderSeededApp(RECORDS);
    await services.fileSystem.removePath(
      `${services.fileSystem.documentsDirectory}/${PHOTO.localUri}`,
    );
    await openSetting('Back up');
    await pressButton('Send backup');
    expect(await screen.findByText('1 photo is missing from this phone.')).toBeOnTheScreen();
    expect(services.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'application/zip' }]);
  });

  it('shows the summary of a sent backup that the share sheet reported as cancelled', async () => {
    const { services } = await renderSeededApp(RECORDS);
    services.shareSheet.shouldCancel = true;
    await openSetting('Back up');
    await pressButton('Send backup');
    await pressDialogButton('I sent it');
    expect(await screen.findByRole('heading', { name: 'Backup made' })).toBeOnTheScreen();
  });

  it('names the cause of a failure', async () => {
    const { services } = await renderSeededApp(RECORDS);
    services.fileSystem.freeSpace = 1e6;
    await openSetting('Back up');
    await pressButton('Save backup');
    expect(await screen.findByRole('alert')).toHaveTextContent(/needs 2 MB of free space/);
  });

  it('can be cancelled, with no error and no file', async () => {
    const { services } = await renderSeededApp(RECORDS);
    services.archiver.createArchive = waitForAbort;
    await openSetting('Back up');
    await pressButton('Save backup');
    await pressButton('Cancel');
    await screen.findByRole('button', { name: 'Save backup' });
    expect(screen.queryByRole('alert')).toBeNull();
    await waitForCleanUp(services);
  });

  it('asks before Back stops a running backup', async () => {
    const { services } = await renderSeededApp(RECORDS);
    services.archiver.createArchive = waitForAbort;
    await openSetting('Back up');
    await pressButton('Save backup');
    await pressBack();
    await pressDialogButton('Keep going');
    expect(screen.getByText('Making your backup')).toBeOnTheScreen();
    await pressBack();
    await pressDialogButton('Stop');
    await waitFor(() => expect(screen.queryByText('Making your backup')).toBeNull());
    await waitForCleanUp(services);
  });
});

describe('Restore', () => {
  it('says that nothing changed after Cancel', async () => {
    const { services } = await renderSeededApp({});
    await chooseBackup(services, ARCHIVE);
    await screen.findByLabelText('Photos: 2');
    const { writeCount } = services.keyValueStorage;
    let resolveFileCheck;
    jest
      .spyOn(services.fileSystem, 'hasPath')
      .mockReturnValueOnce(new Promise(resolve => (resolveFileCheck = resolve)));
    await pressButton('Merge');
    await pressButton('Cancel');
    resolveFileCheck(false);
    expect(await screen.findByText('Restore cancelled')).toBeOnTheScreen();
    expect(services.keyValueStorage.writeCount).toBe(writeCount);
  });

  it('says what Replace discards from a synced journal, and does nothing if declined', async () => {
    const { services } = await renderSeededApp({ ...RECORDS, profile: { accountUserId: 'me' } });
    await pressButton(/Gulls v Owls/);
    await pressButton('Mark favourite photo 1');
    await pressBack();
    await chooseBackup(services, ARCHIVE);
    const { writeCount } = services.keyValueStorage;
    await pressButton('Replace');
    expect(
      (await findDialog()).getByText(
        /removes 1 game and 2 photos.*1 change waiting to sync.*other games, photos and newer edits return/,
      ),
    ).toBeOnTheScreen();
    await pressDialogButton('Cancel');
    expect(services.keyValueStorage.writeCount).toBe(writeCount);
  });

  it('removes the extracted files when the user leaves the preview', async () => {
    const { services } = await renderSeededApp({});
    await chooseBackup(services, ARCHIVE);
    await screen.findByLabelText('Photos: 2');
    expect(listTemporaryFiles(services)).toHaveLength(3);
    await pressBack();
    await waitForCleanUp(services);
  });

  it('removes the picked file when the user leaves during extraction', async () => {
    const { services } = await renderSeededApp({});
    services.archiver.extractArchive = waitForAbort;
    await chooseBackup(services, ARCHIVE);
    await screen.findByText('Checking the backup');
    expect(listTemporaryFiles(services)).toHaveLength(1);
    await pressBack();
    await waitForCleanUp(services);
  });
});

describe('after a render error', () => {
  let services;

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    ({ services } = await renderSeededApp(RECORDS));
    services.DatePicker = () => {
      throw new Error('Injected render failure');
    };
    await openSetting('Birthday');
    await screen.findByText(/Injected render failure/);
  });

  afterEach(() => console.error.mockRestore());

  it('can still make a backup', async () => {
    await chooseOption('Without photos');
    await pressButton('Save backup');
    await screen.findByText('Backup made');
    const manifest = JSON.parse(readFileSync(services.documentPicker.savedDocuments[0].path));
    expect(manifest.games).toEqual([GAME]);
  });

  it('returns to the journal on Try again', async () => {
    await pressButton('Try again');
    expect(await screen.findByRole('button', { name: /Gulls v Owls/ })).toBeOnTheScreen();
  });
});
