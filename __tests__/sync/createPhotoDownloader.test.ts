import { writeFileSync } from 'node:fs';

import { removeJournal } from '@/sync/account/removeJournal';
import { createPhotoDownloader } from '@/sync/download/createPhotoDownloader';

import { createNodeServices } from '../../dev/fakes/createNodeServices';
import { buildGame, buildPhoto } from '../support/recordFactories';
import { seedStorage } from '../support/testStorage';

const game = buildGame();
const photo = buildPhoto(game.id);
let services, storage, download, downloadPhoto;

beforeEach(async () => {
  services = createNodeServices();
  storage = await seedStorage(services, { game: [game], photo: [photo] });
  download = jest.fn();
  downloadPhoto = createPhotoDownloader(storage, services.fileSystem, () => ({ download }));
});

it('starts four downloads, then serves the latest waiting request first', async () => {
  download.mockResolvedValue(false);

  await Promise.all([...'abcdefg'].map(id => downloadPhoto(buildPhoto(game.id, { id }), 'full')));

  expect(download.mock.calls.map(([mediaId]) => mediaId)).toEqual([...'abcdgfe']);
});

it('keeps no file of a photo that left the device during its download', async () => {
  download.mockImplementation(async (_, filePath) => {
    await removeJournal(storage);
    writeFileSync(filePath, 'image');
    return true;
  });

  await downloadPhoto(photo, 'full');

  expect(services.fileSystem.listDocumentFiles()).toEqual([]);
});
