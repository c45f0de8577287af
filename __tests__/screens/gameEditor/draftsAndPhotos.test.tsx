import { act, screen, waitFor } from '@testing-library/react-native';

import { listAllPhotos } from '@/domain/photos';

import { buildSharedRecords } from '../../support/buildSharedRecords';
import { createTestServices } from '../../support/createTestServices';
import {
  addPhotos,
  fillGameForm,
  pressBack,
  pressButton,
  saveGameForm,
  waitForPhotoImport,
} from '../../support/editorSteps';
import { readJournal } from '../../support/journalSteps';
import { buildGame, buildPhoto } from '../../support/recordFactories';
import { renderApp } from '../../support/renderApp';
import {
  renderLatestGameEditor,
  renderNewGameEditor,
  TEAM_FIELDS,
} from '../../support/renderEditor';
import { findDialog, pressDialogButton } from '../../support/systemDialogs';
import { buildEditDraft, openStorage, seedStorage } from '../../support/testStorage';

async function readDrafts(services) {
  return (await openStorage(services)).drafts.readDrafts();
}

/** Imports three photos and blocks at the second. Returns a function that resumes the import. */
async function startBlockedImport({ imageEncoder, photoPicker }) {
  const [, blockedImage] = photoPicker.enqueueImages(3);
  const encodeJpeg = imageEncoder.encodeJpeg.bind(imageEncoder);
  let resumeImport;
  const resumption = new Promise(resolve => (resumeImport = resolve));
  jest.spyOn(imageEncoder, 'encodeJpeg').mockImplementation(async (uri, maxLongEdge) => {
    if (uri === blockedImage.uri) {
      await resumption;
    }
    return encodeJpeg(uri, maxLongEdge);
  });
  await pressButton('Choose photos');
  await screen.findByRole('progressbar', { name: 'Adding photo 2 of 3' });
  return () => act(async () => resumeImport());
}

describe('photos', () => {
  it('keeps the other photos when one is unreadable', async () => {
    const { services } = await renderNewGameEditor();
    const [unreadableImage] = services.photoPicker.enqueueImages(3);
    services.imageEncoder.unreadableUris.add(unreadableImage.uri);

    await pressButton('Choose photos');

    expect((await findDialog()).getByText(/^1 photo couldn’t be read/)).toBeOnTheScreen();
    await pressDialogButton('OK');
    expect(screen.getByText('Photos (2)')).toBeOnTheScreen();
  });

  it('saves every photo when Save is tapped during an import', async () => {
    const { services } = await renderNewGameEditor(TEAM_FIELDS);
    const resumeImport = await startBlockedImport(services);

    await pressButton('Save game');
    await resumeImport();

    expect(await screen.findByRole('button', { name: 'Open photo 1 of 3' })).toBeOnTheScreen();
  });

  it('keeps only the finished photos when the import is stopped', async () => {
    const { services } = await renderNewGameEditor();
    const resumeImport = await startBlockedImport(services);

    await pressButton('Stop adding photos');
    await resumeImport();
    await waitForPhotoImport();

    expect(screen.getAllByRole('button', { name: /^Remove photo/ })).toHaveLength(1);
    expect(services.fileSystem.listDocumentFiles()).toHaveLength(2);
  });

  it('explains a denied permission and still saves the game', async () => {
    const { services } = await renderNewGameEditor(TEAM_FIELDS);
    services.photoPicker.enqueueResult({ status: 'denied' });

    await pressButton('Take a photo');
    await pressButton('Open Settings');

    expect(screen.getByRole('alert')).toHaveTextContent(/isn’t allowed to use the camera/);
    expect(services.device.openedSettingsCount).toBe(1);
    await saveGameForm();
  });

  it('marks a ticket photo as a ticket', async () => {
    const { services } = await renderNewGameEditor(TEAM_FIELDS);
    services.photoPicker.enqueueImages(1);

    await pressButton('Seat, ticket and shoot-out');
    await pressButton('Take ticket photo');
    await saveGameForm();

    expect(listAllPhotos(await readJournal(services))).toMatchObject([{ isTicket: true }]);
  });

  it('mounts only the visible few of 200 photos', async () => {
    const game = buildGame();
    const photo = Array.from({ length: 200 }, () => buildPhoto(game.id));

    await renderLatestGameEditor({ game: [game], photo });

    expect(screen.getByText('Photos (200)')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Remove photo/ }).length).toBeLessThan(20);
  });
});

describe('leaving', () => {
  it('keeps the values when the user chooses to keep editing', async () => {
    await renderNewGameEditor({ notes: 'Rain.' });

    await pressBack();
    await pressDialogButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Rain.');
  });

  it('asks nothing and leaves nothing behind once every change is undone', async () => {
    const { services } = await renderNewGameEditor({ notes: 'Rain.', photoCount: 1 });

    await fillGameForm({ notes: '' });
    await pressButton('Remove photo 1');
    await pressBack();

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
    expect(await readDrafts(services)).toEqual([]);
    await waitFor(() => expect(services.fileSystem.listDocumentFiles()).toEqual([]));
  });

  it('removes the draft and only its new files on discard', async () => {
    const game = buildGame();
    const photo = [buildPhoto(game.id), buildPhoto(game.id)];
    const { services } = await renderLatestGameEditor({ game: [game], photo });
    const savedFiles = services.fileSystem.listDocumentFiles();

    await addPhotos(services, 1);
    await pressButton('Remove photo 1');
    await pressBack();
    await pressDialogButton('Discard');

    expect(await screen.findByRole('button', { name: 'Open photo 1 of 2' })).toBeOnTheScreen();
    expect(services.fileSystem.listDocumentFiles()).toEqual(savedFiles);
    expect(await readDrafts(services)).toEqual([]);
  });
});

describe('the next launch', () => {
  it('returns to the draft when the app ended with the camera open', async () => {
    const fields = { ...TEAM_FIELDS, notes: 'Rain.', photoCount: 1 };
    const { services, relaunch } = await renderNewGameEditor(fields, { game: [buildGame()] });
    jest.spyOn(services.photoPicker, 'pickPhotos').mockReturnValue(new Promise(() => {}));
    await pressButton('Take a photo');

    await relaunch();
    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Rain.');
    await saveGameForm();

    expect(screen.getByRole('button', { name: 'Open photo 1 of 1' })).toBeOnTheScreen();
    expect(services.fileSystem.listDocumentFiles()).toHaveLength(2);
    expect(await readDrafts(services)).toEqual([]);
  });

  it('returns to both drafts when a notification led to a second editor', async () => {
    const game = buildGame();
    const { services, relaunch } = await renderNewGameEditor({ notes: 'First.' }, { game: [game] });
    await act(async () => services.localNotifications.tapNotification({ gameId: game.id }));
    await pressButton('Edit game');
    await fillGameForm({ notes: 'Second.' });

    await relaunch();
    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Second.');
    await pressBack();
    await pressDialogButton('Discard');

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('First.');
  });

  it('asks before discarding a recovered draft', async () => {
    const { relaunch } = await renderNewGameEditor({ notes: 'Rain.' });

    await relaunch();
    await screen.findByLabelText('Notes');
    await pressBack();

    expect((await findDialog()).getByText('Discard this game?')).toBeOnTheScreen();
  });

  it('saves the draft as a private copy if the user has become a viewer', async () => {
    const services = createTestServices();
    const game = buildGame({ collectionId: 'family', createdBy: 'owner' });
    const storage = await seedStorage(services, buildSharedRecords('viewer', { game: [game] }));
    await storage.drafts.writeDraft(buildEditDraft(storage, game.id, { notes: 'Rain.' }));

    await renderApp({ services });
    await screen.findByText('You can no longer change this game');
    await saveGameForm();

    const { activeGames, games } = await readJournal(services);
    expect(games.get(game.id)).toEqual(game);
    expect(activeGames).toContainEqual(
      expect.objectContaining({ collectionId: 'default', notes: 'Rain.' }),
    );
  });

  it('offers a retry and changes nothing when storage cannot be read', async () => {
    const game = buildGame();
    const records = { game: [game], photo: [buildPhoto(game.id)] };
    const { services, relaunch } = await renderNewGameEditor({ photoCount: 1 }, records);
    const { fileSystem, keyValueStorage } = services;
    const storedEntries = new Map(keyValueStorage.entries);
    keyValueStorage.failReads();

    await relaunch();
    await screen.findByText('Your journal didn’t open');
    expect(keyValueStorage.entries).toEqual(storedEntries);
    expect(fileSystem.listDocumentFiles()).toHaveLength(4);

    keyValueStorage.clearFailures();
    await pressButton('Try again');
    expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
  });
});
