import { filterGames, type FilterSource, type GameFilter } from '../filterGames';
import type { Journal } from '../journal';
import type { Game, IsoDate } from '../records';
import { normalizeName } from '../text';
import { createTermPattern } from './createTermPattern';

export interface SearchCriteria {
  filter: GameFilter;
  query: string;
}

function filterByTerm(teams: Journal['teams'], games: readonly Game[], term: string): Game[] {
  const pattern = createTermPattern(term);
  const teamIds = new Set<string>();
  teams.forEach(team => {
    if (pattern.test(team.name)) {
      teamIds.add(team.id);
    }
  });
  const hasTeams = teamIds.size > 0;
  return games.filter(
    game =>
      (hasTeams && (teamIds.has(game.homeTeamId) || teamIds.has(game.awayTeamId))) ||
      (game.notes !== '' && pattern.test(game.notes)),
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
