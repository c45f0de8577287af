import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CloudServices } from '@/api/CloudServices';
import { describeError } from '@/domain/errors';
import { LongTask } from '@/domain/LongTask';
import type { IdentityProvider } from '@/platform/IdentityProvider';
import type { JournalStorage } from '@/storage/JournalStorage';
import type { AccountSession, SignInToken } from '@/sync/account/AccountSession';
import { deleteRemoteAccount } from '@/sync/account/deleteRemoteAccount';
import type { SyncEngine } from '@/sync/SyncEngine';

/**
 * `unavailable` is a build without a Firebase configuration. In `otherAccount` the user has proved
 * an account other than the one that the journal is bound to, and is not signed in yet.
 */
export type AccountStatus = 'unavailable' | 'signedOut' | 'signingIn' | 'otherAccount' | 'signedIn';

export interface AccountState {
  status: AccountStatus;
  /** Why the last sign-in failed. */
  errorMessage: string | null;
  /** Reports a failure in `errorMessage`, and never rejects. */
  signIn: (provider: IdentityProvider) => Promise<void>;
  /** Returns from `signingIn` or `otherAccount` to `signedOut`. */
  cancelSignIn: () => void;
  /** In `otherAccount`, removes the journal from the device and finishes the sign-in. */
  switchAccount: () => Promise<void>;
  signOut: () => Promise<void>;
  deleteAccount: (task?: LongTask) => Promise<void>;
}

interface AccountContext {
  cloud: CloudServices;
  storage: JournalStorage;
  session: AccountSession;
  engine: SyncEngine;
}

function throwUnavailable(): never {
  throw new Error('An account action was called while services.cloud is null');
}

export function createUnavailableAccountStore(): StoreApi<AccountState> {
  return createStore<AccountState>(() => ({
    status: 'unavailable',
    errorMessage: null,
    signIn: throwUnavailable,
    cancelSignIn: () => {},
    switchAccount: throwUnavailable,
    signOut: throwUnavailable,
    deleteAccount: throwUnavailable,
  }));
}

export function createAccountStore({
  cloud,
  storage,
  session,
  engine,
}: AccountContext): StoreApi<AccountState> {
  let attemptController = new AbortController();
  let otherAccountToken: SignInToken | null = null;

  async function runAttempt(signInStep: (signal: AbortSignal) => Promise<void>): Promise<void> {
    attemptController = new AbortController();
    const { signal } = attemptController;
    store.setState({ status: 'signingIn', errorMessage: null });
    try {
      await signInStep(signal);
    } catch (error) {
      if (!signal.aborted) {
        store.setState({ status: 'signedOut', errorMessage: describeError(error) });
      }
    }
  }

  async function signInWithProvider(
    provider: IdentityProvider,
    signal: AbortSignal,
  ): Promise<void> {
    const credential = await provider.requestCredential();
    if (signal.aborted) {
      return;
    }
    if (credential === null) {
      return store.setState({ status: 'signedOut' });
    }
    const token = await cloud.getConnection().callFunction('createSignInToken', credential);
    if (signal.aborted) {
      return;
    }
    if (session.isOtherAccount(token)) {
      otherAccountToken = token;
      return store.setState({ status: 'otherAccount' });
    }
    await session.signIn(token, signal);
  }

  const store = createStore<AccountState>((set, get) => ({
    status: 'signedOut',
    errorMessage: null,
    async signIn(provider) {
      if (get().status === 'signedOut') {
        await runAttempt(signal => signInWithProvider(provider, signal));
      }
    },
    cancelSignIn() {
      if (get().status !== 'signedIn') {
        attemptController.abort();
        otherAccountToken = null;
        set({ status: 'signedOut', errorMessage: null });
      }
    },
    async switchAccount() {
      const token = otherAccountToken;
      otherAccountToken = null;
      if (token) {
        await runAttempt(signal => session.signIn(token, signal));
      }
    },
    signOut: () => session.signOut(),
    async deleteAccount(task = new LongTask()) {
      await engine.waitUntilCurrent();
      await engine.runWithSyncPaused(async () => {
        await deleteRemoteAccount(cloud, storage, task);
        await session.detachDeletedAccount();
      });
    },
  }));

  storage.repository.subscribe(({ profile }) => {
    const isSignedIn = profile.signedInUserId !== null;
    if (isSignedIn !== (store.getState().status === 'signedIn')) {
      store.setState({ status: isSignedIn ? 'signedIn' : 'signedOut' });
    }
  });
  return store;
}
