import { getApps } from 'firebase/app';

import { createCloudServices } from '@/api/createCloudServices';
import { createStores } from '@/stores/createStores';

import { EMULATOR_FIREBASE_OPTIONS } from '../../dev/emulators/settings';
import { createNodeServices } from '../../dev/fakes/createNodeServices';
import { buildDraft } from '../support/recordFactories';

it('creates no Firebase app, and so no request, for a user who never signs in', async () => {
  const platform = createNodeServices();
  const cancellingProvider = { label: 'Apple', requestCredential: async () => null };
  const cloud = createCloudServices(platform, EMULATOR_FIREBASE_OPTIONS, cancellingProvider);
  const stores = createStores({ ...platform, cloud });
  await stores.journalStore.getState().loadJournal();
  const stopBackgroundTasks = stores.startBackgroundTasks();

  await stores.journalActions.saveGame(buildDraft());
  await stores.cloud.accountStore.getState().signIn(cancellingProvider);
  stopBackgroundTasks();

  expect(getApps()).toEqual([]);
});
