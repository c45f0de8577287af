import { setImmediate as waitForImmediate } from 'node:timers/promises';

import type { Clock } from '@/platform/Clock';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

interface Timer {
  dueTime: number;
  callback: () => void;
}

/** A clock that moves only when told to. It starts at noon, local time, on 2026-06-15. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private time = new Date(2026, 5, 15, 12).getTime()) {}

  getTime(): number {
    return this.time;
  }

  startTimer(callback: () => void, delayMs: number): () => void {
    const timer = { dueTime: this.time + delayMs, callback };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  /** Changes the time as the system settings do: each timer keeps its remaining delay. */
  setTime(time: number | string): void {
    const offsetMs = new Date(time).getTime() - this.time;
    this.time += offsetMs;
    for (const timer of this.timers) {
      timer.dueTime += offsetMs;
    }
  }

  /** Fires the timers due within `durationMs` in order, letting promises settle after each. */
  async advanceTime(durationMs: number): Promise<void> {
    const endTime = this.time + durationMs;
    for (let timer = this.findNextTimer(endTime); timer; timer = this.findNextTimer(endTime)) {
      this.timers.delete(timer);
      this.time = timer.dueTime;
      timer.callback();
      await waitForImmediate();
    }
    this.time = endTime;
  }

  advanceDays(dayCount: number): Promise<void> {
    return this.advanceTime(dayCount * MS_PER_DAY);
  }

  /** Returns the remaining milliseconds of each pending timer, in ascending order. */
  getPendingDelays(): number[] {
    return this.getSortedTimers().map(timer => timer.dueTime - this.time);
  }

  private findNextTimer(endTime: number): Timer | undefined {
    return this.getSortedTimers().find(timer => timer.dueTime <= endTime);
  }

  private getSortedTimers(): Timer[] {
    return [...this.timers].sort((first, second) => first.dueTime - second.dueTime);
  }
}
