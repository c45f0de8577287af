import type { Observer } from '@/api/RemoteRecords';
import { SerialQueue } from '@/storage/SerialQueue';

interface Subscription {
  isOpen: boolean;
  isCurrent: boolean;
  unsubscribe: () => void;
}

export interface SubscriptionEvents {
  onCurrentChange: (isCurrent: boolean) => void;
  /** A subscription ended. The set is not current again while it holds that subscription. */
  onError: (error: unknown) => void;
}

/** Holds Firestore listeners by path, and applies their values one at a time, in order of arrival. */
export class SubscriptionSet {
  private readonly events: SubscriptionEvents;
  private readonly subscriptions = new Map<string, Subscription>();
  private readonly queue = new SerialQueue();
  private isCurrent = false;
  private isStopped = false;

  constructor(events: SubscriptionEvents) {
    this.events = events;
  }

  /** `applyValue` resolves to whether the listener has caught up. Does nothing for a known `path`. */
  addSubscription<Value>(
    path: string,
    subscribe: (observer: Observer<Value>) => () => void,
    applyValue: (value: Value) => Promise<boolean>,
  ): void {
    if (this.isStopped || this.subscriptions.has(path)) {
      return;
    }
    const subscription: Subscription = {
      isOpen: true,
      isCurrent: false,
      unsubscribe: subscribe({
        onValue: value => this.enqueueTask(subscription, () => applyValue(value)),
        onError: error => this.enqueueTask(subscription, () => Promise.reject(error)),
      }),
    };
    this.subscriptions.set(path, subscription);
  }

  removeSubscriptions(pathPrefix: string): void {
    for (const [path, subscription] of this.subscriptions) {
      if (path.startsWith(pathPrefix)) {
        this.closeSubscription(subscription);
        this.subscriptions.delete(path);
      }
    }
  }

  /** Resolves once no value is being applied. */
  stop(): Promise<void> {
    this.isStopped = true;
    this.removeSubscriptions('');
    return this.queue.runTask(async () => {});
  }

  private closeSubscription(subscription: Subscription): void {
    subscription.isOpen = false;
    subscription.isCurrent = false;
    subscription.unsubscribe();
  }

  private enqueueTask(subscription: Subscription, task: () => Promise<boolean>): void {
    this.queue.runTask(async () => {
      if (!subscription.isOpen) {
        return;
      }
      try {
        subscription.isCurrent = await task();
      } catch (error) {
        // A later value would move the cursor past the one that was not stored.
        this.closeSubscription(subscription);
        this.events.onError(error);
      }
      this.publishState();
    });
  }

  private publishState(): void {
    const isCurrent = [...this.subscriptions.values()].every(
      subscription => subscription.isCurrent,
    );
    if (!this.isStopped && isCurrent !== this.isCurrent) {
      this.isCurrent = isCurrent;
      this.events.onCurrentChange(isCurrent);
    }
  }
}
