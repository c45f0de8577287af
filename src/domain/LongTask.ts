/** Leaves room for one slow item or a garbage collection within a gap of 50 ms between yields. */
const TIME_SLICE_MS = 10;

interface LongTaskOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Lets a long operation yield to the UI, report its progress and stop when `signal` aborts. */
export class LongTask {
  readonly signal: AbortSignal;
  readonly onProgress: (fraction: number) => void;
  /** Shared with subtasks, so that consecutive short loops also yield. */
  private timeSlice = { startTime: performance.now() };

  constructor({
    signal = new AbortController().signal,
    onProgress = () => {},
  }: LongTaskOptions = {}) {
    this.signal = signal;
    this.onProgress = onProgress;
  }

  /** Returns a task whose progress fills this task's from `startFraction` to `endFraction`. */
  createSubtask(startFraction: number, endFraction: number): LongTask {
    const subtask = new LongTask({
      signal: this.signal,
      onProgress: fraction =>
        this.onProgress(startFraction + fraction * (endFraction - startFraction)),
    });
    subtask.timeSlice = this.timeSlice;
    return subtask;
  }

  assertNotAborted(): void {
    if (this.signal.aborted) {
      throw new Error('The task was aborted by its signal');
    }
  }

  /** Calls `processItem` for each item in order, and awaits its result if that is a promise. */
  async processItems<Item>(
    items: readonly Item[],
    processItem: (item: Item, index: number) => void | Promise<void>,
  ): Promise<void> {
    for (let index = 0; index < items.length; index += 1) {
      if (this.hasTimeSliceExpired()) {
        await this.yieldToUi(index / items.length);
      }
      this.assertNotAborted();
      const result = processItem(items[index], index);
      if (result) {
        await result;
      }
    }
    this.onProgress(1);
  }

  /** Resumes `steps`, which yields its completed fraction, until it returns. */
  async runSteps<Result>(steps: Generator<number, Result>): Promise<Result> {
    let step = steps.next();
    while (!step.done) {
      if (this.hasTimeSliceExpired()) {
        await this.yieldToUi(step.value);
      }
      this.assertNotAborted();
      step = steps.next();
    }
    return step.value;
  }

  private hasTimeSliceExpired(): boolean {
    return performance.now() - this.timeSlice.startTime >= TIME_SLICE_MS;
  }

  private async yieldToUi(completedFraction: number): Promise<void> {
    this.onProgress(completedFraction);
    // React Native runs `setImmediate` callbacks before it handles any event.
    await new Promise(resolve => setTimeout(resolve, 0));
    this.timeSlice.startTime = performance.now();
  }
}
