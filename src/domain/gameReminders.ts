import dayjs from 'dayjs';

import { isMarkedAttended } from './attendance';
import { addDays, toIsoDate } from './dates';
import { formatScore, formatScoreLine } from './gameText';
import type { Journal } from './journal';
import type { IsoDate } from './records';

/** iOS discards an app's pending notifications beyond this number. */
const MAX_REMINDER_COUNT = 64;
const REMINDER_TIME_OF_DAY = '21:00';

export interface GameReminder {
  id: string;
  gameId: string;
  title: string;
  body: string;
  /** Milliseconds since the Unix epoch. */
  triggerTime: number;
}

function getTriggerTime(date: IsoDate): number {
  return dayjs(`${date}T${REMINDER_TIME_OF_DAY}`).valueOf();
}

/**
 * Returns the nearest reminders after `time`, soonest first: one on the evening of each unscored
 * game that the user attends.
 */
export function listGameReminders(
  journal: Pick<Journal, 'activeGames' | 'attendance' | 'profile' | 'teams'>,
  time: number,
): GameReminder[] {
  const { activeGames, profile, teams } = journal;
  if (!profile.notifyOnGameDay) {
    return [];
  }
  const today = toIsoDate(time);
  const firstDate = getTriggerTime(today) > time ? today : addDays(today, 1);
  const firstPastIndex = activeGames.findIndex(game => game.date < firstDate);
  return activeGames
    .slice(0, firstPastIndex === -1 ? activeGames.length : firstPastIndex)
    .filter(game => formatScore(game) === null && isMarkedAttended(journal, game))
    .reverse()
    .slice(0, MAX_REMINDER_COUNT)
    .map(game => ({
      id: `reminder-${game.id}`,
      gameId: game.id,
      title: `How was ${formatScoreLine(teams, game)}?`,
      body: 'Add the score and your photos while the day is fresh.',
      triggerTime: getTriggerTime(game.date),
    }));
}
