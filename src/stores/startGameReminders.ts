import { listGameReminders } from '@/domain/gameReminders';

import type { StoreContext } from './StoreContext';

/** Keeps the pending notifications equal to the journal's reminders. Returns a stop function. */
export function startGameReminders({ services, storage }: StoreContext): () => void {
  const { clock, device, localNotifications } = services;
  let scheduledJson: string | null = null;

  function updateSchedule(): void {
    const reminders = listGameReminders(storage.repository.getJournal(), clock.getTime());
    const remindersJson = JSON.stringify(reminders);
    if (remindersJson === scheduledJson) {
      return;
    }
    scheduledJson = remindersJson;
    localNotifications.replaceScheduledNotifications(reminders).catch(error => {
      // The next update tries again.
      scheduledJson = null;
      console.warn(error);
    });
  }

  updateSchedule();
  const unsubscribeFromJournal = storage.repository.subscribe(updateSchedule);
  // While the app is suspended, reminders fire and the time zone can change.
  const unsubscribeFromForeground = device.subscribeToForeground(updateSchedule);
  return () => {
    unsubscribeFromJournal();
    unsubscribeFromForeground();
  };
}
