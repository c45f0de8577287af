import { createNodeServices } from '../../dev/fakes/createNodeServices';
import { loadSampleJournal } from '../../dev/sample/loadSampleJournal';
import { buildGame } from '../support/recordFactories';
import { openStorage, seedStorage } from '../support/testStorage';

const METRO_ORIGIN = 'http://localhost:8081';

function createServices() {
  const services = createNodeServices();
  services.fileTransfer.downloadFile = async ({ url, path }) => {
    await services.fileSystem.writeText(path, url);
    return 200;
  };
  return services;
}

it('stores 40 games, and an image and a thumbnail for each photo', async () => {
  const services = createServices();

  await loadSampleJournal(services, 'standard', METRO_ORIGIN);

  const journal = (await openStorage(services)).repository.getJournal();
  const photoCount = [...journal.photosByGameId.values()].flat().length;
  expect(journal.activeGames).toHaveLength(40);
  expect(photoCount).toBeGreaterThan(40);
  expect(services.fileSystem.listDocumentFiles()).toHaveLength(2 * photoCount);
});

it('leaves a journal that has a game unchanged', async () => {
  const services = createServices();
  await seedStorage(services, { game: [buildGame()] });
  const expectedEntries = new Map(services.keyValueStorage.entries);

  await loadSampleJournal(services, 'standard', METRO_ORIGIN);

  expect(services.keyValueStorage.entries).toEqual(expectedEntries);
});

it('lists the valid names when the sample is unknown', async () => {
  await expect(loadSampleJournal(createServices(), 'huge', METRO_ORIGIN)).rejects.toThrow(
    'standard, large, long-names',
  );
});
