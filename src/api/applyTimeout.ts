import type { Clock } from '@/platform/Clock';

import { ConnectionError } from './cloudErrors';

/** Settles like `request`, or rejects after `timeoutMs`. The request itself is not cancelled. */
export function applyTimeout<Result>(
  clock: Clock,
  timeoutMs: number,
  request: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(() => reject(new ConnectionError()), timeoutMs);
    request.finally(cancelTimer).then(resolve, reject);
  });
}
