import { useCallback, useEffect, useRef, useState } from 'react';

import { describeError } from '@/domain/errors';
import { LongTask } from '@/domain/LongTask';

export interface LongTaskState {
  isRunning: boolean;
  /** From 0 to 1; null until the task reports any. */
  progress: number | null;
  /** Why the last task rejected, as the props of a `Notice`. Null if it was cancelled. */
  failure: { title: string; message: string } | null;
  /** Runs `operation`, unless an earlier one is still running. Never rejects. */
  runTask: (failureTitle: string, operation: (task: LongTask) => Promise<void>) => Promise<void>;
  cancelTask: () => void;
}

/** Drives a `ProgressPanel` from one task at a time. Unmounting cancels the task. */
export function useLongTask(): LongTaskState {
  const [isRunning, setIsRunning] = useState(false);
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<LongTaskState['failure']>(null);
  const controllerRef = useRef<AbortController | null>(null);

  const runTask = useCallback<LongTaskState['runTask']>(async (failureTitle, operation) => {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    // Whole percentages limit a task to 100 renders.
    const onProgress = (fraction: number): void => setProgress(Math.floor(fraction * 100) / 100);
    setIsRunning(true);
    setProgress(null);
    setFailure(null);
    try {
      await operation(new LongTask({ signal, onProgress }));
    } catch (error) {
      if (!signal.aborted) {
        setFailure({ title: failureTitle, message: describeError(error) });
      }
    } finally {
      controllerRef.current = null;
      setIsRunning(false);
    }
  }, []);

  const cancelTask = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  return { isRunning, progress, failure, runTask, cancelTask };
}
