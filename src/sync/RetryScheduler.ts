import type { Clock } from '@/platform/Clock';

const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 64_000;

/** Keeps an exponential backoff for each key, and calls `onRetry` when a delay ends. */
export class RetryScheduler {
  private readonly clock: Clock;
  private readonly onRetry: () => void;
  private readonly retryCounts = new Map<string, number>();
  private readonly timerCancellers = new Map<string, () => void>();

  constructor(clock: Clock, onRetry: () => void) {
    this.clock = clock;
    this.onRetry = onRetry;
  }

  isWaiting(key: string): boolean {
    return this.timerCancellers.has(key);
  }

  getRetryCount(key: string): number {
    return this.retryCounts.get(key) ?? 0;
  }

  /** Does nothing if `key` is already waiting. */
  scheduleRetry(key: string): void {
    if (this.isWaiting(key)) {
      return;
    }
    const retryCount = this.getRetryCount(key);
    const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
    const cancelTimer = this.clock.startTimer(() => {
      this.timerCancellers.delete(key);
      this.onRetry();
    }, delayMs);
    this.retryCounts.set(key, retryCount + 1);
    this.timerCancellers.set(key, cancelTimer);
  }

  resetRetryCount(key: string): void {
    this.retryCounts.delete(key);
  }

  cancelRetries(): void {
    this.timerCancellers.forEach(cancelTimer => cancelTimer());
    this.timerCancellers.clear();
    this.retryCounts.clear();
  }
}
