import { groupByKey } from '../arrays';
import type { Journal } from '../journal';
import type { Game, IsoDate } from '../records';
import { getFavoriteResult, type GameResult } from '../results';
import { getMonthGames } from './monthGames';
import type { IsoMonth } from './months';
import { listWeeks } from './weeks';

export interface CalendarDay {
  date: IsoDate;
  /** One per game, in the order logged. Null where no favourite played or there is no score. */
  results: (GameResult | null)[];
}

export interface CalendarMonth {
  /** Oldest first, as the grid reads. */
  games: Game[];
  /** A cell outside the month is null. */
  weeks: (CalendarDay | null)[][];
}

export function getCalendarMonth(
  teams: Journal['teams'],
  sortedGames: readonly Game[],
  month: IsoMonth,
  firstWeekday: number,
): CalendarMonth {
  const games = getMonthGames(sortedGames, month).reverse();
  const gamesByDate = groupByKey(games, game => game.date);
  const createDay = (date: IsoDate): CalendarDay => ({
    date,
    results: (gamesByDate.get(date) ?? []).map(game => getFavoriteResult(teams, game)),
  });
  const weeks = listWeeks(month, firstWeekday).map(dates =>
    dates.map(date => (date === null ? null : createDay(date))),
  );
  return { games, weeks };
}

export function countResults({ weeks }: CalendarMonth, result: GameResult): number {
  const results = weeks.flat().flatMap(day => day?.results ?? []);
  return results.filter(dayResult => dayResult === result).length;
}
