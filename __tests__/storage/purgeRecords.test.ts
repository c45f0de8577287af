import { listRecoverableGames } from '@/domain/deletion';
import { getGamePhotos } from '@/domain/photos';
import { deleteGame } from '@/storage/deleteGame';
import { purgeExpiredRecords, purgeGame } from '@/storage/purgeRecords';
import { saveGame } from '@/storage/saveGame';

import { createNodeServices } from '../../dev/fakes/createNodeServices';
import { buildGame, buildPhoto } from '../support/recordFactories';
import { buildEditDraft, openStorage, seedStorage } from '../support/testStorage';

const game = buildGame();
const photo = buildPhoto(game.id, { uploadState: 'uploaded' });
let services;
let storage;

async function seedGame(records) {
  services = createNodeServices();
  storage = await seedStorage(services, { game: [game], photo: [photo], ...records });
}

const getJournal = () => storage.repository.getJournal();
const deleteSeededGame = () =>
  storage.repository.runTransaction(transaction => deleteGame(transaction, game));

async function purgeAfterDays(dayCount) {
  await services.clock.advanceDays(dayCount);
  await purgeExpiredRecords(storage);
}

describe('a journal without an account', () => {
  beforeEach(() => seedGame());

  it('keeps a game and its files 29 days after its deletion', async () => {
    await deleteSeededGame();

    await purgeAfterDays(29);

    expect(getJournal().games.size).toBe(1);
    expect(services.fileSystem.listDocumentFiles()).toHaveLength(2);
  });

  it('removes the keys and files of a game 31 days after its deletion', async () => {
    await deleteSeededGame();

    await purgeAfterDays(31);

    expect(
      [...services.keyValueStorage.entries.keys()].filter(key => /game|photo/.test(key)),
    ).toEqual([]);
    expect(services.fileSystem.listDocumentFiles()).toEqual([]);
  });

  it('removes the files after the documents directory has moved', async () => {
    await deleteSeededGame();
    services.fileSystem.relocateDocumentsDirectory();
    storage = await openStorage(services);

    await purgeAfterDays(31);

    expect(services.fileSystem.listDocumentFiles()).toEqual([]);
  });

  it('removes a photo 31 days after it was taken out of its game', async () => {
    await saveGame(storage, buildEditDraft(storage, game.id, { photos: [] }));

    await purgeAfterDays(31);

    expect(getJournal().photosByGameId.size).toBe(0);
    expect(services.fileSystem.listDocumentFiles()).toEqual([]);
  });

  it('keeps the files when the records cannot be removed', async () => {
    await deleteSeededGame();
    services.keyValueStorage.failWrites();

    await expect(purgeGame(storage, game.id)).rejects.toThrow('write failure');

    expect(services.fileSystem.listDocumentFiles()).toHaveLength(2);
  });

  it('lets a draft of the purged game be saved with its image', async () => {
    const draft = buildEditDraft(storage, game.id, { notes: 'Sun' });
    await storage.drafts.writeDraft(draft);
    await deleteSeededGame();
    await purgeGame(storage, game.id);

    const copyId = await saveGame(storage, draft);

    const [photoCopy] = getGamePhotos(getJournal(), copyId);
    expect(await storage.photoFiles.hasFile(photoCopy, 'full')).toBe(true);
  });

  it('does not purge a game that is not deleted', async () => {
    await purgeGame(storage, game.id);

    expect(getJournal().activeGames).toEqual([game]);
  });
});

describe('a synced journal', () => {
  const unsentPhoto = buildPhoto(game.id, { uploadState: 'pending' });

  beforeEach(async () => {
    await seedGame({ profile: { accountUserId: 'fan' }, photo: [photo, unsentPhoto] });
    await deleteSeededGame();
    await purgeGame(storage, game.id);
  });

  it('queues the purge for the server', () => {
    expect([...getJournal().syncQueue.values()]).toMatchObject([
      { recordId: game.id, isPurgeRequested: true },
    ]);
  });

  it('takes the game out of Recently Deleted', () => {
    expect(listRecoverableGames(getJournal(), services.clock.getTime())).toEqual([]);
  });

  it('removes only the files that the server has', async () => {
    expect(await storage.photoFiles.hasFile(photo, 'full')).toBe(false);
    expect(await storage.photoFiles.hasFile(unsentPhoto, 'full')).toBe(true);
  });
});
