import { countDaysInMonth } from './dates';
import type { Game, IsoDate } from './records';

export interface HomeSections {
  /** The newest game dated `today` or earlier. */
  latestGame: Game | null;
  /** Games dated after `today`, soonest first. */
  upcomingGames: Game[];
  /** Games from this date in earlier years, newest first. */
  anniversaryGames: Game[];
  /** Games before `latestGame`, newest first. */
  earlierGames: Game[];
}

/** In a year with no 29 February, that date's anniversary is 28 February. */
function findAnniversaryGames(pastGames: readonly Game[], today: IsoDate): Game[] {
  const monthAndDay = today.slice(5);
  const includesLeapDay =
    monthAndDay === '02-28' && countDaysInMonth(Number(today.slice(0, 4)), 2) === 28;
  const anniversaryGames: Game[] = [];
  for (const game of pastGames) {
    const { date } = game;
    if (
      (date.endsWith(monthAndDay) && date !== today) ||
      (includesLeapDay && date.endsWith('02-29'))
    ) {
      anniversaryGames.push(game);
    }
  }
  return anniversaryGames;
}

/** `activeGames` must be sorted newest first. */
export function getHomeSections(activeGames: readonly Game[], today: IsoDate): HomeSections {
  const latestIndex = activeGames.findIndex(game => game.date <= today);
  const upcomingCount = latestIndex === -1 ? activeGames.length : latestIndex;
  const pastGames = activeGames.slice(upcomingCount);
  return {
    latestGame: pastGames[0] ?? null,
    upcomingGames: activeGames.slice(0, upcomingCount).reverse(),
    anniversaryGames: findAnniversaryGames(pastGames, today),
    earlierGames: pastGames.slice(1),
  };
}
