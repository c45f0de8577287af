import { listRecoverableGames } from '@/domain/deletion';
import { getGamePhotos, getStoredPhotos } from '@/domain/photos';
import { deleteGame } from '@/storage/deleteGame';
import { restoreGame } from '@/storage/restoreGame';
import { saveGame } from '@/storage/saveGame';

import { createNodeServices } from '../../dev/fakes/createNodeServices';
import { buildCollection, buildGame, buildPhoto } from '../support/recordFactories';
import { buildEditDraft, openStorage, seedStorage } from '../support/testStorage';

const collection = buildCollection({ id: 'road-trips', name: 'Road trips' });
const game = buildGame({ collectionId: collection.id });
const photos = [buildPhoto(game.id), buildPhoto(game.id)];
let services;
let storage;

async function seedGame(profile) {
  services = createNodeServices();
  storage = await seedStorage(services, {
    profile,
    collection: [collection],
    game: [game],
    photo: photos,
  });
}

const getJournal = () => storage.repository.getJournal();
const deleteSeededGame = () =>
  storage.repository.runTransaction(transaction => deleteGame(transaction, game));
const deleteSeededCollection = () =>
  storage.repository.runTransaction(transaction => {
    deleteGame(transaction, game);
    transaction.saveRecord('collection', {
      ...collection,
      deletedAt: new Date(transaction.time).toISOString(),
    });
  });

it('marks the photos of a deleted game with its deletion', async () => {
  await seedGame();

  await deleteSeededGame();

  const deletion = {
    deletedAt: new Date(services.clock.getTime()).toISOString(),
    deletedOnDeviceId: getJournal().profile.deviceId,
  };
  expect(getStoredPhotos(getJournal(), game.id)).toMatchObject([deletion, deletion]);
});

it('queues only the game when it is deleted with its photos', async () => {
  await seedGame({ accountUserId: 'fan' });

  await deleteSeededGame();

  expect([...getJournal().syncQueue.values()]).toMatchObject([{ kind: 'game' }]);
});

it('lists a deleted game after the id from the operating system changes', async () => {
  await seedGame();
  await deleteSeededGame();
  services.device.uniqueId = 'id-after-update';

  storage = await openStorage(services);

  expect(listRecoverableGames(getJournal(), services.clock.getTime())).toMatchObject([
    { id: game.id },
  ]);
});

it('does not list a game that another device deleted', async () => {
  await seedGame();
  await deleteSeededGame();

  const otherJournal = { ...getJournal(), profile: { deviceId: 'other-device' } };

  expect(listRecoverableGames(otherJournal, services.clock.getTime())).toEqual([]);
});

it('brings back only the photos that were deleted with the game', async () => {
  await seedGame();
  await saveGame(storage, buildEditDraft(storage, game.id, { photos: [photos[0]] }));
  await deleteSeededGame();

  await restoreGame(storage, game.id);

  expect(getGamePhotos(getJournal(), game.id)).toEqual([photos[0]]);
});

it('queues the restore of a synced game as explicit', async () => {
  await seedGame({ accountUserId: 'fan' });
  await deleteSeededGame();

  await restoreGame(storage, game.id);

  expect([...getJournal().syncQueue.values()]).toMatchObject([
    { restoredAt: services.clock.getTime() },
  ]);
});

describe.each([
  ['local', {}],
  ['synced', { accountUserId: 'fan' }],
])('a %s game whose collection is deleted', (_, profile) => {
  beforeEach(async () => {
    await seedGame(profile);
    await deleteSeededCollection();
  });

  it('returns to the default collection with its photos', async () => {
    const restoredId = await restoreGame(storage, game.id);

    const { collections, games } = getJournal();
    expect(collections.get(games.get(restoredId).collectionId).name).toBe('My games');
    expect(getGamePhotos(getJournal(), restoredId)).toMatchObject([
      { deletedAt: null },
      { deletedAt: null },
    ]);
  });

  it('leaves Recently Deleted once restored', async () => {
    await restoreGame(storage, game.id);

    expect(listRecoverableGames(getJournal(), services.clock.getTime())).toEqual([]);
  });
});

it('keeps a synced game in Recently Deleted if a photo arrives before it is copied', async () => {
  await seedGame({ accountUserId: 'fan' });
  await deleteSeededCollection();

  const restore = restoreGame(storage, game.id);
  await storage.repository.runTransaction(transaction =>
    transaction.putRecord('photo', buildPhoto(game.id, { uploadState: 'uploaded' })),
  );

  await expect(restore).rejects.toThrow('New photos');
  expect(listRecoverableGames(getJournal(), services.clock.getTime())).toHaveLength(1);
});
