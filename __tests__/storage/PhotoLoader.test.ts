import { createNodeServices } from '../../dev/fakes/createNodeServices';
import { buildGame, buildPhoto } from '../support/recordFactories';
import { openStorage, seedStorage } from '../support/testStorage';

const game = buildGame();
const localPhoto = buildPhoto(game.id);
const remotePhoto = buildPhoto(game.id, { uploadState: 'uploaded' });
let services;
let storage;

beforeEach(async () => {
  services = createNodeServices();
  storage = await seedStorage(services, { game: [game], photo: [localPhoto] });
});

it('finds a file after the documents directory has moved', async () => {
  services.fileSystem.relocateDocumentsDirectory();
  const { photoLoader } = await openStorage(services);

  expect(await photoLoader.loadFile(localPhoto, 'full')).toBe(true);
});

it('creates a missing thumbnail from the full image', async () => {
  await services.fileSystem.removePath(storage.photoFiles.getPath(localPhoto, 'thumbnail'));

  await storage.photoLoader.loadFile(localPhoto, 'thumbnail');

  expect(await storage.photoFiles.hasFile(localPhoto, 'thumbnail')).toBe(true);
});

it('reports a file as missing if it was never uploaded', async () => {
  expect(await storage.photoLoader.loadFile(buildPhoto(game.id), 'full')).toBe(false);
});

it('downloads a file once for concurrent requests', async () => {
  const downloadFile = jest.fn(async () => true);
  storage.photoLoader.setDownloader(downloadFile);

  await Promise.all([
    storage.photoLoader.loadFile(remotePhoto, 'full'),
    storage.photoLoader.loadFile(remotePhoto, 'full'),
  ]);

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

it('tries a failed download again at the next request', async () => {
  storage.photoLoader.setDownloader(
    jest.fn().mockRejectedValueOnce(new Error('Offline')).mockResolvedValue(true),
  );
  await expect(storage.photoLoader.loadFile(remotePhoto, 'full')).rejects.toThrow('Offline');

  expect(await storage.photoLoader.loadFile(remotePhoto, 'full')).toBe(true);
});
