import { applyTimeout } from '@/api/applyTimeout';
import { ConnectionError } from '@/api/cloudErrors';
import type { CloudServices } from '@/api/CloudServices';
import type { MediaStore } from '@/api/MediaStore';
import type { PlatformServices } from '@/platform/PlatformServices';
import type { JournalStorage } from '@/storage/JournalStorage';

import { createPhotoDownloader } from './download/createPhotoDownloader';
import { AccountDeletedError } from './download/startDownloads';
import { RetryScheduler } from './RetryScheduler';
import { SyncSession } from './SyncSession';

export interface ConnectionState {
  isOnline: boolean;
  /** Whether the device has downloaded everything that the server has. */
  isCurrent: boolean;
}

interface EngineOptions {
  platform: Pick<PlatformServices, 'clock' | 'connectivity' | 'device' | 'fileSystem'>;
  cloud: CloudServices;
  storage: JournalStorage;
  onStateChange: (changes: Partial<ConnectionState>) => void;
  /** Firebase no longer has a session for the user who is signed in. */
  onAuthLost: () => void;
  onAccountDeleted: () => void;
}

const SESSION_RETRY_KEY = 'session';
const CATCH_UP_TIMEOUT_MS = 60_000;

/** Keeps one `SyncSession` running while the user is signed in and online, and sync is not paused. */
export class SyncEngine {
  private readonly options: EngineOptions;
  private readonly restarts: RetryScheduler;
  private readonly catchUpListeners: (() => void)[] = [];
  private session: SyncSession | null = null;
  /** Resolves when the requests of every stopped session have ended. */
  private stoppedSessions: Promise<unknown> = Promise.resolve();
  private userId: string | null = null;
  private unsubscribeFromUser: (() => void) | null = null;
  private isOnline = false;
  private pauseCount = 0;

  constructor(options: EngineOptions) {
    this.options = options;
    this.restarts = new RetryScheduler(options.platform.clock, () => this.restartSession());
  }

  /** Call it once the journal has loaded. Returns a function that stops the engine. */
  start(): () => void {
    const { platform, storage } = this.options;
    const unsubscribeFunctions = [
      storage.repository.subscribe(({ profile }) => this.setUser(profile.signedInUserId)),
      platform.connectivity.subscribeToConnectivity(isOnline => this.setOnline(isOnline)),
      // The listeners of a suspended app are disconnected, and still report that they are current.
      platform.device.subscribeToForeground(() => this.restartSession()),
    ];
    this.setUser(storage.repository.getJournal().profile.signedInUserId);
    return () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      this.setUser(null);
    };
  }

  /** Resolves once the device has downloaded everything that the server has. */
  async waitUntilCurrent(): Promise<void> {
    if (!this.session) {
      throw new ConnectionError();
    }
    if (!this.session.isCurrent) {
      const catchUp = new Promise<void>(resolve => this.catchUpListeners.push(resolve));
      await applyTimeout(this.options.platform.clock, CATCH_UP_TIMEOUT_MS, catchUp);
    }
  }

  async runWithSyncPaused<Result>(task: () => Promise<Result>): Promise<Result> {
    this.pauseCount += 1;
    this.updateSession();
    try {
      await this.stoppedSessions;
      return await task();
    } finally {
      this.pauseCount -= 1;
      this.updateSession();
    }
  }

  private setUser(userId: string | null): void {
    if (userId === this.userId) {
      return;
    }
    const { platform, cloud, storage, onAuthLost } = this.options;
    this.userId = userId;
    this.unsubscribeFromUser?.();
    if (userId === null) {
      this.unsubscribeFromUser = null;
      storage.photoLoader.setDownloader(null);
    } else {
      this.unsubscribeFromUser = cloud.getConnection().auth.subscribeToUser(sessionUserId => {
        if (sessionUserId !== userId) {
          onAuthLost();
        }
      });
      storage.photoLoader.setDownloader(
        createPhotoDownloader(storage, platform.fileSystem, id => this.createMediaStore(id)),
      );
    }
    this.updateSession();
  }

  private setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.options.onStateChange({ isOnline });
    if (isOnline) {
      // The device moved to another network.
      this.session?.retryUploads();
    }
    this.updateSession();
  }

  private createMediaStore(collectionId: string): MediaStore {
    if (!this.isOnline) {
      throw new ConnectionError();
    }
    return this.options.cloud.getConnection().createMediaStore(collectionId);
  }

  private updateSession(): void {
    const { userId } = this;
    if (userId === null || !this.isOnline || this.pauseCount > 0) {
      this.restarts.cancelRetries();
      this.stopSession();
      return;
    }
    const { platform, cloud, storage } = this.options;
    this.session ??= new SyncSession(
      { userId, storage, clock: platform.clock, connection: cloud.getConnection() },
      {
        onCurrentChange: isCurrent => this.handleCurrentChange(isCurrent),
        onError: error => this.handleError(error),
      },
    );
  }

  private restartSession(): void {
    this.stopSession();
    this.updateSession();
  }

  private stopSession(): void {
    if (this.session) {
      const stoppedSession = this.session.stop();
      this.stoppedSessions = this.stoppedSessions.then(() => stoppedSession);
      this.session = null;
      this.options.onStateChange({ isCurrent: false });
    }
  }

  private handleCurrentChange(isCurrent: boolean): void {
    if (isCurrent) {
      this.restarts.resetRetryCount(SESSION_RETRY_KEY);
      this.catchUpListeners.splice(0).forEach(listener => listener());
    }
    this.options.onStateChange({ isCurrent });
  }

  /** A listener that fails after catching up has usually lost access, which a new session finds out. */
  private handleError(error: unknown): void {
    if (error instanceof AccountDeletedError) {
      this.options.onAccountDeleted();
    } else if (this.session?.hasCaughtUp) {
      this.restartSession();
    } else {
      this.restarts.scheduleRetry(SESSION_RETRY_KEY);
    }
  }
}
