import type { StoreApi } from 'zustand/vanilla';

import { AccountSession, SIGN_OUT_NOTICE_ID } from '@/sync/account/AccountSession';
import { SyncEngine } from '@/sync/SyncEngine';

import {
  createAccountStore,
  createUnavailableAccountStore,
  type AccountState,
} from './accountStore';
import type { StoreContext } from './StoreContext';
import { createSyncStore, type SyncState } from './syncStore';

const AUTH_LOST_MESSAGE =
  'You were signed out. Your journal is still on this phone; sign in again to keep it in sync.';
const ACCOUNT_DELETED_MESSAGE =
  'This account was deleted, so you were signed out. Your own collections are still on this phone; sign in again to sync them.';

export interface CloudStores {
  accountStore: StoreApi<AccountState>;
  syncStore: StoreApi<SyncState>;
  /** Restores the session and syncs while signed in. Returns a function that stops it. */
  startSync: () => () => void;
  /** Waits for an upload in flight, and runs `task` with uploads and record downloads stopped. */
  runWithSyncPaused: <Result>(task: () => Promise<Result>) => Promise<Result>;
}

export function createCloudStores(context: StoreContext): CloudStores {
  const { services, storage } = context;
  const { clock, cloud } = services;
  const syncStore = createSyncStore(context);
  if (cloud === null) {
    const accountStore = createUnavailableAccountStore();
    return {
      accountStore,
      syncStore,
      startSync: () => () => {},
      runWithSyncPaused: task => task(),
    };
  }

  /** A failure only logs, since the engine reports the same cause at its next start. */
  function reportSignOut(signOut: Promise<void>, message: string): void {
    signOut
      .then(() =>
        storage.repository.runTransaction(transaction =>
          transaction.putRecord('syncNotice', { id: SIGN_OUT_NOTICE_ID, message }),
        ),
      )
      .catch(console.warn);
  }

  const isOnline = (): boolean => syncStore.getState().isOnline;
  const session = new AccountSession({ clock, cloud, storage, isOnline });
  const engine = new SyncEngine({
    platform: services,
    cloud,
    storage,
    onStateChange: changes => syncStore.setState(changes),
    onAuthLost: () => reportSignOut(session.signOut(), AUTH_LOST_MESSAGE),
    onAccountDeleted: () => reportSignOut(session.detachDeletedAccount(), ACCOUNT_DELETED_MESSAGE),
  });
  return {
    accountStore: createAccountStore({ cloud, storage, session, engine }),
    syncStore,
    startSync: () => engine.start(),
    runWithSyncPaused: task => engine.runWithSyncPaused(task),
  };
}
