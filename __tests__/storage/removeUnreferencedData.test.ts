import { removeUnreferencedData } from '@/storage/removeUnreferencedData';

import { createNodeServices } from '../../dev/fakes/createNodeServices';
import { createPickedImage } from '../../dev/fakes/FakePhotoPicker';
import { buildDraft, buildGame, buildPhoto } from '../support/recordFactories';
import { openStorage, seedStorage } from '../support/testStorage';

const game = buildGame();
const savedPhoto = buildPhoto(game.id);
let services;
let storage;
let unsavedPhoto;

beforeEach(async () => {
  services = createNodeServices();
  storage = await seedStorage(services, { game: [game], photo: [savedPhoto] });
  unsavedPhoto = await storage.photoFiles.importImage(createPickedImage());
});

it('removes the files from an earlier launch that no record names', async () => {
  await removeUnreferencedData(await openStorage(services));

  expect(services.fileSystem.listDocumentFiles()).toEqual([
    `photos/${savedPhoto.id}.jpg`,
    `thumbnails/${savedPhoto.id}.jpg`,
  ]);
});

it('keeps the files of a photo that was imported since launch', async () => {
  await removeUnreferencedData(storage);

  expect(await storage.photoFiles.hasFile(unsavedPhoto, 'full')).toBe(true);
});

it('keeps the files of the stored draft', async () => {
  await storage.drafts.writeDraft(buildDraft({ photos: [unsavedPhoto] }));

  await removeUnreferencedData(await openStorage(services));

  expect(await storage.photoFiles.hasFile(unsavedPhoto, 'full')).toBe(true);
});

it('keeps every file when storage returns no records', async () => {
  services.keyValueStorage.entries.clear();

  await removeUnreferencedData(await openStorage(services));

  expect(services.fileSystem.listDocumentFiles()).toHaveLength(4);
});

it('keeps the files of a lost database after a new game is logged', async () => {
  services.keyValueStorage.entries.clear();
  await seedStorage(services, { game: [buildGame()] });

  await removeUnreferencedData(await openStorage(services));

  expect(await storage.photoFiles.hasFile(savedPhoto, 'full')).toBe(true);
});
