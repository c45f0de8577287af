import { createStores } from '@/stores/createStores';

import { createNodeServices } from '../../dev/fakes/createNodeServices';
import { buildGame } from '../support/recordFactories';
import { seedStorage } from '../support/testStorage';

let services;
let stores;
let stopBackgroundTasks;

beforeEach(async () => {
  const game = buildGame();
  services = createNodeServices();
  await seedStorage(services, { game: [game] });
  stores = createStores(services);
  await stores.journalStore.getState().loadJournal();
  stopBackgroundTasks = stores.startBackgroundTasks();
  await stores.journalActions.deleteGame(game.id);
});

afterEach(() => stopBackgroundTasks());

/** Writes are serialized, so an empty update resolves after any purge that has started. */
async function getGameCountAfterWrites() {
  await stores.journalActions.updateProfile({});
  return stores.journalStore.getState().journal.games.size;
}

it('updates the date at midnight', async () => {
  await services.clock.advanceTime(12 * 60 * 60 * 1000);

  expect(stores.journalStore.getState().today).toBe('2026-06-16');
});

it('purges while the app stays open', async () => {
  await services.clock.advanceDays(31);

  expect(await getGameCountAfterWrites()).toBe(0);
});

it('purges when the app returns from the background', async () => {
  services.clock.setTime('2026-07-20T12:00');
  services.device.enterForeground();

  expect(await getGameCountAfterWrites()).toBe(0);
});
