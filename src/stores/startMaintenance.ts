import dayjs from 'dayjs';
import type { StoreApi } from 'zustand/vanilla';

import { toIsoDate } from '@/domain/dates';
import { purgeExpiredRecords } from '@/storage/purgeRecords';
import { removeUnreferencedData } from '@/storage/removeUnreferencedData';
import { removeTemporaryDirectories } from '@/storage/temporaryFiles';

import type { JournalState } from './journalStore';
import type { StoreContext } from './StoreContext';

/**
 * Cleans up at launch, then updates `today` and purges whenever the date changes. A failed task only
 * logs, since the next run repeats it. Returns a function that stops the schedule.
 */
export function startMaintenance(
  { services, storage }: StoreContext,
  journalStore: StoreApi<JournalState>,
): () => void {
  const { clock, device, fileSystem } = services;

  function startMidnightTimer(): () => void {
    const time = clock.getTime();
    return clock.startTimer(checkDate, dayjs(time).add(1, 'day').startOf('day').diff(time));
  }

  function checkDate(): void {
    cancelTimer();
    cancelTimer = startMidnightTimer();
    const today = toIsoDate(clock.getTime());
    if (today !== journalStore.getState().today) {
      journalStore.setState({ today });
      purgeExpiredRecords(storage).catch(console.warn);
    }
  }

  removeTemporaryDirectories(fileSystem).catch(console.warn);
  purgeExpiredRecords(storage)
    .then(() => removeUnreferencedData(storage))
    .catch(console.warn);

  let cancelTimer = startMidnightTimer();
  // Timers do not run while the app is suspended.
  const unsubscribe = device.subscribeToForeground(checkDate);
  return () => {
    cancelTimer();
    unsubscribe();
  };
}
