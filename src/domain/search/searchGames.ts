import { filterGames, type FilterSource, type GameFilter } from '../filterGames';
import { getRecord, type Journal } from '../journal';
import type { Game, IsoDate } from '../records';
import { normalizeName } from '../text';
import { createTermMatcher } from './createTermMatcher';

export interface SearchCriteria {
  filter: GameFilter;
  query: string;
}

function filterByTerm(teams: Journal['teams'], games: readonly Game[], term: string): Game[] {
  const containsTerm = createTermMatcher(term);
  return games.filter(
    game =>
      containsTerm(getRecord(teams, game.homeTeamId).name) ||
      containsTerm(getRecord(teams, game.awayTeamId).name) ||
      containsTerm(game.notes),
  );
}

/**
 * Returns the games that History shows, newest first: those that match `filter` and have every word
 * of `query` in a team name or in their notes.
 */
export function searchGames(
  journal: FilterSource & Pick<Journal, 'teams'>,
  { filter, query }: SearchCriteria,
  today: IsoDate,
): readonly Game[] {
  const terms = normalizeName(query).split(' ').filter(Boolean);
  return terms.reduce(
    (games, term) => filterByTerm(journal.teams, games, term),
    filterGames(journal, filter, today),
  );
}
