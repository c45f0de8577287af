import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  GameNotification,
  LocalNotifications,
  ScheduledNotification,
} from '../LocalNotifications';

/** Android lists each channel by name in the system settings, where it can be turned off alone. */
const CHANNEL_NAMES = { sharedPhotos: 'Photos in shared collections', reminders: 'Reminders' };

type ChannelId = keyof typeof CHANNEL_NAMES;

/** Never requests a push token, so the phone does not register with APNs, FCM or Expo. */
export function createPhoneNotifications(): LocalNotifications {
  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  let lastReplacement = Promise.resolve();

  return {
    async requestPermission() {
      // Android shows the prompt only after a channel exists.
      await createChannel('reminders');
      const permission = await Notifications.requestPermissionsAsync();
      return permission.granted;
    },
    async showNotification(notification) {
      await scheduleNotification(notification, { channelId: await createChannel('sharedPhotos') });
    },
    replaceScheduledNotifications(notifications) {
      // Interleaved replacements would leave the union of their sets scheduled.
      const runReplacement = (): Promise<void> => replaceNotifications(notifications);
      lastReplacement = lastReplacement.then(runReplacement, runReplacement);
      return lastReplacement;
    },
    subscribeToTaps,
  };
}

async function createChannel(channelId: ChannelId): Promise<ChannelId> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: CHANNEL_NAMES[channelId],
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  return channelId;
}

async function scheduleNotification(
  { id, title, body, gameId }: GameNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { gameId } },
    trigger,
  });
}

async function replaceNotifications(notifications: ScheduledNotification[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  const channelId = await createChannel('reminders');
  for (const notification of notifications) {
    // iOS rejects a trigger in the past.
    if (notification.triggerTime > Date.now()) {
      await scheduleNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: notification.triggerTime,
        channelId,
      });
    }
  }
}

function subscribeToTaps(listener: (gameId: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const gameId = response?.notification.request.content.data?.gameId;
    if (typeof gameId === 'string') {
      Notifications.clearLastNotificationResponse();
      listener(gameId);
    }
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
