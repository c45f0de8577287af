import { saveGame } from '@/storage/saveGame';
import { startGameReminders } from '@/stores/startGameReminders';

import { createNodeServices } from '../../dev/fakes/createNodeServices';
import { buildGame } from '../support/recordFactories';
import { buildEditDraft, seedStorage } from '../support/testStorage';

const UPCOMING_GAME = buildGame({ date: '2026-06-20' });

async function startWithGames(games) {
  const services = createNodeServices();
  const storage = await seedStorage(services, { game: games, profile: { notifyOnGameDay: true } });
  startGameReminders({ services, storage });
  return { ...services, storage };
}

it('does not reschedule for a change that affects no reminder', async () => {
  const { localNotifications, storage } = await startWithGames([UPCOMING_GAME]);
  const replaceSpy = jest.spyOn(localNotifications, 'replaceScheduledNotifications');

  await saveGame(storage, buildEditDraft(storage, UPCOMING_GAME.id, { notes: 'Gate 4.' }));

  expect(replaceSpy).not.toHaveBeenCalled();
});

it('cancels the reminders of a replaced journal', async () => {
  const { localNotifications, storage } = await startWithGames([UPCOMING_GAME]);
  expect(localNotifications.scheduledNotifications).toHaveLength(1);

  await storage.repository.replaceJournal(() => {});

  expect(localNotifications.scheduledNotifications).toEqual([]);
});

it('schedules the 65th game in the foreground once earlier reminders have fired', async () => {
  const earlierGames = Array.from({ length: 64 }, () => buildGame({ date: '2026-06-16' }));
  const { clock, device, localNotifications } = await startWithGames([
    ...earlierGames,
    UPCOMING_GAME,
  ]);

  clock.setTime('2026-06-17T09:00');
  device.enterForeground();

  expect(localNotifications.scheduledNotifications).toMatchObject([{ gameId: UPCOMING_GAME.id }]);
});
