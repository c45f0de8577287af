import { createPhotoDownloader } from '@/sync/download/createPhotoDownloader';

import { createNodeServices } from '../../dev/fakes/createNodeServices';
import { buildGame, buildPhoto } from '../support/recordFactories';
import { seedStorage } from '../support/testStorage';

it('starts four downloads, then serves the latest waiting request first', async () => {
  const services = createNodeServices();
  const game = buildGame();
  const storage = await seedStorage(services, { game: [game] });
  const download = jest.fn().mockResolvedValue(false);
  const downloadPhoto = createPhotoDownloader(storage, services.fileSystem, () => ({ download }));

  await Promise.all([...'abcdefg'].map(id => downloadPhoto(buildPhoto(game.id, { id }), 'full')));

  expect(download.mock.calls.map(([mediaId]) => mediaId)).toEqual([...'abcdgfe']);
});
