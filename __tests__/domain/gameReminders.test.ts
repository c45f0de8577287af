import { addDays, toIsoDate } from '@/domain/dates';
import { listGameReminders } from '@/domain/gameReminders';

import { buildGame, buildTestJournal } from '../support/recordFactories';

function listReminderDates(games, localTime = '2026-06-15T12:00') {
  const profile = { notifyOnGameDay: true, accountUserId: 'me' };
  const reminders = listGameReminders(
    buildTestJournal({ game: games, profile }),
    Date.parse(localTime),
  );
  return reminders.map(reminder => toIsoDate(reminder.triggerTime));
}

it('returns the nearest 64 reminders, soonest first', () => {
  const dates = Array.from({ length: 80 }, (_, index) => addDays('2026-06-14', index));

  expect(listReminderDates(dates.map(date => buildGame({ date })))).toEqual(dates.slice(1, 65));
});

it('omits a game today once the reminder time has passed', () => {
  const games = [buildGame({ date: '2026-06-15' })];

  expect(listReminderDates(games, '2026-06-15T20:59')).toEqual(['2026-06-15']);
  expect(listReminderDates(games, '2026-06-15T21:00')).toEqual([]);
});

it('returns a reminder for each game of a doubleheader on 29 February', () => {
  const games = [buildGame({ date: '2028-02-29' }), buildGame({ date: '2028-02-29' })];

  expect(listReminderDates(games)).toEqual(['2028-02-29', '2028-02-29']);
});

it('omits a game that already has its score', () => {
  const game = buildGame({ date: '2026-06-15', homeScore: 0, awayScore: 0 });

  expect(listReminderDates([game])).toEqual([]);
});

it('omits a game that another participant logged', () => {
  expect(listReminderDates([buildGame({ date: '2026-06-20', createdBy: 'owner' })])).toEqual([]);
});
