import type { StoreApi } from 'zustand/vanilla';

import { createJournalStorage } from '@/storage/JournalStorage';

import { createBackupActions, type BackupActions } from './backupActions';
import { createCatalogActions, type CatalogActions } from './catalogActions';
import { createCloudStores, type CloudStores } from './cloudStores';
import { createCollectionActions, type CollectionActions } from './collectionActions';
import { createCsvActions, type CsvActions } from './csvActions';
import { createDraftActions, type DraftActions } from './draftActions';
import { createJournalActions, type JournalActions } from './journalActions';
import { createJournalStore, type JournalState } from './journalStore';
import { createPhotoStore, type PhotoState } from './photoStore';
import type { Services } from './Services';
import { createSharingActions, type SharingActions } from './sharingActions';
import { startGameReminders } from './startGameReminders';
import { startMaintenance } from './startMaintenance';
import { startPhotoNotifications } from './startPhotoNotifications';

export interface Stores {
  journalStore: StoreApi<JournalState>;
  photoStore: StoreApi<PhotoState>;
  cloud: CloudStores;
  backupActions: BackupActions;
  catalogActions: CatalogActions;
  collectionActions: CollectionActions;
  csvActions: CsvActions;
  draftActions: DraftActions;
  journalActions: JournalActions;
  sharingActions: SharingActions;
  /** Call it once the journal has loaded. Returns a function that stops the tasks. */
  startBackgroundTasks: () => () => void;
}

export function createStores(services: Services, storage = createJournalStorage(services)): Stores {
  const context = { services, storage };
  const journalStore = createJournalStore(context);
  const cloud = createCloudStores(context);
  return {
    journalStore,
    photoStore: createPhotoStore(context),
    cloud,
    backupActions: createBackupActions(context, cloud),
    catalogActions: createCatalogActions(context),
    collectionActions: createCollectionActions(context),
    csvActions: createCsvActions(context),
    draftActions: createDraftActions(context),
    journalActions: createJournalActions(context),
    sharingActions: createSharingActions(context, cloud),
    startBackgroundTasks() {
      const stopFunctions = [
        startMaintenance(context, journalStore),
        startGameReminders(context),
        cloud.startSync(),
        startPhotoNotifications(context),
      ];
      return () => stopFunctions.forEach(stopTask => stopTask());
    },
  };
}
