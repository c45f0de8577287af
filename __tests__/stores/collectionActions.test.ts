import { listCollections } from '@/domain/collections';
import { getGamePhotos } from '@/domain/photos';
import { saveGame } from '@/storage/saveGame';
import { createCollectionActions } from '@/stores/collectionActions';

import { createNodeServices } from '../../dev/fakes/createNodeServices';
import { buildSharedRecords } from '../support/buildSharedRecords';
import { buildCollection, buildDraft, buildGame, buildPhoto } from '../support/recordFactories';
import { seedStorage } from '../support/testStorage';

const GAME = buildGame({ collectionId: 'trips', createdBy: 'me' });
const PHOTO = buildPhoto(GAME.id, { uploadState: 'uploaded' });
const SYNCED_RECORDS = {
  profile: { accountUserId: 'me' },
  collection: [buildCollection({ id: 'trips', name: 'Trips', ownerUserId: 'me' })],
  game: [GAME],
  photo: [PHOTO],
};

async function setUpActions(records) {
  const services = createNodeServices();
  const storage = await seedStorage(services, records);
  const getJournal = () => storage.repository.getJournal();
  return { actions: createCollectionActions({ services, storage }), storage, getJournal };
}

it('uses a collection created as "My games" for the first save', async () => {
  const { actions, storage, getJournal } = await setUpActions({});

  const collection = await actions.createCollection('My games');
  await saveGame(storage, buildDraft());

  expect(listCollections(getJournal())).toEqual([collection]);
});

it('refuses an editor’s rename and deletion', async () => {
  const game = [buildGame({ collectionId: 'family', createdBy: 'me' })];
  const { actions, getJournal } = await setUpActions(buildSharedRecords('editor', { game }));
  const initialJournal = getJournal();

  await expect(actions.renameCollection('family', 'Mine')).rejects.toThrow(/owner/);
  await expect(actions.deleteCollection('family')).rejects.toThrow(/owner/);

  expect(getJournal()).toBe(initialJournal);
});

it('queues the deletion of a synced collection after that of its games', async () => {
  const { actions, getJournal } = await setUpActions(SYNCED_RECORDS);

  await actions.deleteCollection('trips');

  expect([...getJournal().syncQueue.keys()]).toEqual([`game:${GAME.id}`, 'collection:trips']);
});

describe('mergeCollection', () => {
  it('copies synced games with their images into a new default collection', async () => {
    const { actions, storage, getJournal } = await setUpActions(SYNCED_RECORDS);

    await actions.mergeCollection('trips', null);

    const [copy] = getJournal().activeGames;
    const [photoCopy] = getGamePhotos(getJournal(), copy.id);
    expect(listCollections(getJournal())).toMatchObject([
      { id: copy.collectionId, isDefault: true },
    ]);
    expect(await storage.photoFiles.hasFile(photoCopy, 'full')).toBe(true);
  });

  it('changes nothing if an image cannot be downloaded', async () => {
    const { actions, storage, getJournal } = await setUpActions(SYNCED_RECORDS);
    const initialJournal = getJournal();
    await storage.photoFiles.removeFiles([PHOTO]);

    await expect(actions.mergeCollection('trips', null)).rejects.toThrow(/Sign in/);

    expect(getJournal()).toBe(initialJournal);
  });

  it('moves nothing if a photo arrives during the download', async () => {
    const { actions, storage, getJournal } = await setUpActions(SYNCED_RECORDS);

    const merge = actions.mergeCollection('trips', null);
    await storage.repository.runTransaction(transaction =>
      transaction.putRecord('photo', buildPhoto(GAME.id, { uploadState: 'uploaded' })),
    );

    await expect(merge).rejects.toThrow(/New photos/);
    expect(getJournal().activeGames).toEqual([GAME]);
  });
});
