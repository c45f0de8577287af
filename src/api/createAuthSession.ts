import { onAuthStateChanged, signInWithCustomToken, signOut, type Auth } from 'firebase/auth';

import { RefusedError, throwCloudError } from './cloudErrors';

export interface AuthSession {
  signIn: (customToken: string) => Promise<void>;
  /** Needs no connection. */
  signOut: () => Promise<void>;
  getIdToken: () => Promise<string>;
  /**
   * Calls `listener` once the stored session is restored, and on each change. `userId` is null
   * without a session. Returns an unsubscribe function.
   */
  subscribeToUser: (listener: (userId: string | null) => void) => () => void;
}

export function createAuthSession(auth: Auth): AuthSession {
  return {
    async signIn(customToken) {
      await signInWithCustomToken(auth, customToken).catch(throwCloudError);
    },
    signOut: () => signOut(auth),
    async getIdToken() {
      await auth.authStateReady();
      if (auth.currentUser === null) {
        throw new RefusedError('signedOut');
      }
      return auth.currentUser.getIdToken().catch(throwCloudError);
    },
    subscribeToUser: listener => onAuthStateChanged(auth, user => listener(user?.uid ?? null)),
  };
}
