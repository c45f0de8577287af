import type { Journal } from '@/domain/journal';
import type { Profile } from '@/domain/records';
import { SerialQueue } from '@/storage/SerialQueue';

import { startDownloads } from './download/startDownloads';
import { SubscriptionSet, type SubscriptionEvents } from './download/SubscriptionSet';
import { assertNotStopped, runLocalTransaction, type SyncContext } from './SyncContext';
import { prepareQueue } from './upload/failedEntries';
import { ImageUploader } from './upload/ImageUploader';
import { RecordUploader } from './upload/RecordUploader';

/**
 * Syncs from its creation until `stop`. It uploads only while the downloads are current, so that an
 * ended access, a deleted collection and the account's default collection are known first.
 */
export class SyncSession {
  /** Whether the device has downloaded everything that the server has. */
  isCurrent = false;
  /** Whether the downloads have been current at any time. */
  hasCaughtUp = false;
  private readonly abortController = new AbortController();
  private readonly registrationQueue = new SerialQueue();
  private readonly context: SyncContext;
  private readonly events: SubscriptionEvents;
  private readonly subscriptions: SubscriptionSet;
  private readonly uploaders: (RecordUploader | ImageUploader)[];
  private readonly unsubscribeFromJournal: () => void;
  private registeredProfile: Profile;

  constructor(context: Omit<SyncContext, 'signal'>, events: SubscriptionEvents) {
    const { repository } = context.storage;
    this.context = { ...context, signal: this.abortController.signal };
    this.events = events;
    this.subscriptions = new SubscriptionSet({
      onCurrentChange: isCurrent => this.handleCurrentChange(isCurrent),
      onError: error => this.reportError(error),
    });
    this.uploaders = [
      new RecordUploader(this.context, () => this.isCurrent),
      new ImageUploader(this.context, () => this.isCurrent),
    ];
    this.unsubscribeFromJournal = repository.subscribe(journal => this.handleJournal(journal));
    this.registeredProfile = repository.getJournal().profile;
    context.connection.records
      .resetConnection()
      .then(() => this.registerDevice())
      .then(serverTime => startDownloads(this.context, this.subscriptions, serverTime))
      .catch(error => this.reportError(error));
  }

  /** Ends every backoff, and gives each failed image a new set of attempts. */
  retryUploads(): void {
    this.uploaders.forEach(uploader => uploader.retries.cancelRetries());
    // If the storage is full, the failed items stay listed and the rest of the queue is still sent.
    Promise.allSettled([runLocalTransaction(this.context, prepareQueue)]).then(() =>
      this.startUploads(),
    );
  }

  /** Stops at once. Resolves when the requests in flight have ended; their replies are discarded. */
  async stop(): Promise<void> {
    this.abortController.abort();
    this.isCurrent = false;
    this.unsubscribeFromJournal();
    this.uploaders.forEach(uploader => uploader.retries.cancelRetries());
    await Promise.all([
      this.subscriptions.stop(),
      ...this.uploaders.map(uploader => uploader.waitUntilIdle()),
    ]);
  }

  private startUploads(): void {
    this.uploaders.forEach(uploader => uploader.startUploads());
  }

  private registerDevice(): Promise<number> {
    const { connection, userId } = this.context;
    return this.registrationQueue.runTask(() => {
      assertNotStopped(this.context);
      return connection.devices.registerDevice(userId, this.registeredProfile);
    });
  }

  private handleJournal({ profile }: Journal): void {
    const { pushToken, notifyOnSharedPhotos } = this.registeredProfile;
    if (profile.pushToken !== pushToken || profile.notifyOnSharedPhotos !== notifyOnSharedPhotos) {
      this.registeredProfile = profile;
      this.registerDevice().catch(error => this.reportError(error));
    }
    this.startUploads();
  }

  private handleCurrentChange(isCurrent: boolean): void {
    this.isCurrent = isCurrent;
    this.events.onCurrentChange(isCurrent);
    if (isCurrent) {
      this.hasCaughtUp = true;
      this.retryUploads();
      this.context.storage.photoLoader.invalidateFiles();
    }
  }

  private reportError(error: unknown): void {
    if (!this.context.signal.aborted) {
      this.events.onError(error);
    }
  }
}
