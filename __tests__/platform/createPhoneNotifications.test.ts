import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPhoneNotifications } from '@/platform/phone/createPhoneNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

let notifications;
let scheduledIds;

function createNotification(id, triggerTime = Date.now() + 3_600_000) {
  return { id, title: 'On this day', body: 'Arsenal 2–1 Chelsea', gameId: 'game-1', triggerTime };
}

function createResponse(data) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  scheduledIds = new Set();
  Notifications.scheduleNotificationAsync.mockImplementation(async request =>
    scheduledIds.add(request.identifier),
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    scheduledIds.clear(),
  );
  notifications = createPhoneNotifications();
});

it('shows a notification that arrives in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it('creates an Android channel before it requests permission', async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));
  expect(await notifications.requestPermission()).toBe(true);
});

it('reports a denied permission', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: false,
  });
  expect(await notifications.requestPermission()).toBe(false);
});

it('shows an immediate notification on a channel that exists', async () => {
  await notifications.showNotification(createNotification('first'));
  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    content: { data: { gameId: 'game-1' } },
    trigger: { channelId },
  });
});

it('keeps only the later of two concurrent replacements', async () => {
  await Promise.all([
    notifications.replaceScheduledNotifications([createNotification('first')]),
    notifications.replaceScheduledNotifications([createNotification('second')]),
  ]);
  expect([...scheduledIds]).toEqual(['second']);
});

it('replaces again after a failed replacement', async () => {
  Notifications.cancelAllScheduledNotificationsAsync.mockRejectedValueOnce(
    new Error('Failed to cancel'),
  );
  await expect(notifications.replaceScheduledNotifications([])).rejects.toThrow('Failed to cancel');
  await notifications.replaceScheduledNotifications([createNotification('second')]);
  expect([...scheduledIds]).toEqual(['second']);
});

it('skips a triggerTime in the past', async () => {
  await notifications.replaceScheduledNotifications([
    createNotification('past', 1),
    createNotification('future'),
  ]);
  expect([...scheduledIds]).toEqual(['future']);
});

it('delivers and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse({ gameId: 'game-1' }));
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([['game-1']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('delivers only the later taps that name a game', () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(createResponse(null));
  emitResponse(createResponse({ gameId: 'game-2' }));
  expect(listener.mock.calls).toEqual([['game-2']]);
});
