import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  fillGameForm,
  logGame,
  openSetting,
  openTab,
  pressButton,
  saveGameForm,
} from '../support/editorSteps';
import { deleteOpenGame } from '../support/journalSteps';
import { buildGame } from '../support/recordFactories';
import { renderApp } from '../support/renderApp';
import { renderSeededApp } from '../support/renderSeededApp';

const UPCOMING_GAME = buildGame({ date: '2026-06-20' });
const OPTED_IN_RECORDS = { game: [UPCOMING_GAME], profile: { notifyOnGameDay: true } };

async function setReminderSwitch(isOn) {
  await openTab('Settings');
  const reminderSwitch = await screen.findByRole('switch', { name: 'Game-day reminder' });
  await act(async () => fireEvent(reminderSwitch, 'valueChange', isOn));
}

function listTriggerDates({ localNotifications }) {
  return localNotifications.scheduledNotifications.map(({ triggerTime }) => new Date(triggerTime));
}

async function tapFirstReminder({ localNotifications }) {
  const [reminder] = localNotifications.scheduledNotifications;
  await act(async () => localNotifications.tapNotification(reminder));
}

it('asks for the score and photos on the evening of a game logged ahead', async () => {
  const { services } = await renderApp();

  await setReminderSwitch(true);
  await logGame({ homeTeam: 'Gulls', awayTeam: 'Owls', date: '2026-06-20' });

  expect(listTriggerDates(services)).toEqual([new Date('2026-06-20T21:00')]);
  expect(services.localNotifications.scheduledNotifications).toMatchObject([
    { title: 'How was Gulls v Owls?', body: expect.stringMatching(/score and your photos/) },
  ]);
});

it('schedules reminders only while the switch is on', async () => {
  const { services } = await renderSeededApp({ game: [UPCOMING_GAME] });
  expect(listTriggerDates(services)).toEqual([]);

  await setReminderSwitch(true);
  expect(listTriggerDates(services)).toHaveLength(1);

  await setReminderSwitch(false);
  expect(listTriggerDates(services)).toEqual([]);
});

it('moves the reminder when the date is edited', async () => {
  const { services } = await renderSeededApp(OPTED_IN_RECORDS);

  await tapFirstReminder(services);
  await pressButton('Edit game');
  await fillGameForm({ date: '2026-06-27' });
  await saveGameForm();

  expect(listTriggerDates(services)).toEqual([new Date('2026-06-27T21:00')]);
});

it('cancels the reminder of a deleted game until it is restored', async () => {
  const { services } = await renderSeededApp(OPTED_IN_RECORDS);

  await tapFirstReminder(services);
  await deleteOpenGame();
  expect(listTriggerDates(services)).toEqual([]);

  await openSetting('Recently Deleted');
  await pressButton(/^Restore Gulls/);
  expect(listTriggerDates(services)).toEqual([new Date('2026-06-20T21:00')]);
});

it('reverts the switch and links to the system settings when permission is denied', async () => {
  const { services } = await renderSeededApp({ game: [UPCOMING_GAME] });
  services.localNotifications.isPermissionGranted = false;

  await setReminderSwitch(true);
  await pressButton('Open Settings');

  expect(screen.getByRole('switch', { name: 'Game-day reminder' })).not.toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/Notifications are turned off/);
  expect(services.device.openedSettingsCount).toBe(1);
  expect(listTriggerDates(services)).toEqual([]);
});
