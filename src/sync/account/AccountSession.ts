import { applyTimeout } from '@/api/applyTimeout';
import type { CloudServices } from '@/api/CloudServices';
import type { CallableResponse } from '@/domain/cloud/callables';
import type { Clock } from '@/platform/Clock';
import type { JournalStorage } from '@/storage/JournalStorage';
import { SerialQueue } from '@/storage/SerialQueue';

import { bindJournal } from './bindJournal';
import { removeJournal } from './removeJournal';
import { unbindJournal } from './unbindJournal';

const UNREGISTER_TIMEOUT_MS = 3000;
/** The notice that explains a sign-out that the user did not ask for. The next sign-in removes it. */
export const SIGN_OUT_NOTICE_ID = 'signedOut';

export type SignInToken = CallableResponse<'createSignInToken'>;

interface AccountServices {
  clock: Clock;
  cloud: CloudServices;
  storage: JournalStorage;
  isOnline: () => boolean;
}

/**
 * Keeps the Firebase session and `profile.signedInUserId` in step. Its operations run one at a time,
 * so the late answer to a cancelled sign-in cannot end the session of the next one.
 */
export class AccountSession {
  private readonly services: AccountServices;
  private readonly queue = new SerialQueue();

  constructor(services: AccountServices) {
    this.services = services;
  }

  isOtherAccount({ userId }: SignInToken): boolean {
    const { accountUserId } = this.services.storage.repository.getJournal().profile;
    return accountUserId !== null && accountUserId !== userId;
  }

  /** Removes a journal that is bound to another account. Stays signed out if `signal` aborts. */
  signIn(token: SignInToken, signal: AbortSignal): Promise<void> {
    const { cloud, storage } = this.services;
    const { auth } = cloud.getConnection();
    const steps = [
      () => auth.signIn(token.customToken),
      ...(this.isOtherAccount(token) ? [() => removeJournal(storage)] : []),
      () => bindJournal(storage.repository, token.userId),
      () => this.storeSignedInUser(token.userId),
    ];
    return this.queue.runTask(async () => {
      try {
        for (const runStep of steps) {
          await runStep();
          if (signal.aborted) {
            return await this.endSession();
          }
        }
      } catch (error) {
        await auth.signOut();
        throw error;
      }
    });
  }

  /** Keeps the journal and its queue. */
  signOut(): Promise<void> {
    return this.queue.runTask(() => this.endSession());
  }

  /** Signs out of an account that no longer exists, and keeps its collections. */
  detachDeletedAccount(): Promise<void> {
    return this.queue.runTask(async () => {
      await this.endSession();
      await unbindJournal(this.services.storage);
    });
  }

  private async endSession(): Promise<void> {
    const { clock, cloud, storage, isOnline } = this.services;
    const { auth, devices } = cloud.getConnection();
    const { signedInUserId, deviceId } = storage.repository.getJournal().profile;
    await this.storeSignedInUser(null);
    if (signedInUserId !== null && isOnline()) {
      const request = devices.unregisterDevice(signedInUserId, deviceId);
      // A device that stays registered only has messages stored for it, which it never reads.
      await Promise.allSettled([applyTimeout(clock, UNREGISTER_TIMEOUT_MS, request)]);
    }
    await auth.signOut();
  }

  private storeSignedInUser(signedInUserId: string | null): Promise<void> {
    return this.services.storage.repository.runTransaction(transaction => {
      const notice = transaction.findRecord('syncNotice', SIGN_OUT_NOTICE_ID);
      if (notice) {
        transaction.removeRecord('syncNotice', notice);
      }
      transaction.updateProfile({ signedInUserId });
    });
  }
}
