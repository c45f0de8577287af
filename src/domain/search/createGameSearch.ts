import { getRecord, type Journal } from '../journal';
import type { Game } from '../records';
import { normalizeName } from '../text';
import { createTermPattern } from './createTermPattern';

/** Returns the games that have every word of `query` in a team name or in their notes. */
export type GameSearch = (query: string) => readonly Game[];

function filterByTerm(teams: Journal['teams'], games: readonly Game[], term: string): Game[] {
  const pattern = createTermPattern(term);
  const isMatchByTeamId = new Map<string, boolean>();

  function testTeam(teamId: string): boolean {
    const isMatch = pattern.test(getRecord(teams, teamId).name);
    isMatchByTeamId.set(teamId, isMatch);
    return isMatch;
  }

  return games.filter(
    ({ notes, homeTeamId, awayTeamId }) =>
      (isMatchByTeamId.get(homeTeamId) ?? testTeam(homeTeamId)) ||
      (isMatchByTeamId.get(awayTeamId) ?? testTeam(awayTeamId)) ||
      (notes !== '' && pattern.test(notes)),
  );
}

/**
 * Returns a search over `games`. It keeps the matches of the queries that led to the latest one, so
 * a further letter reads only those games and a backspace reads none.
 */
export function createGameSearch(teams: Journal['teams'], games: readonly Game[]): GameSearch {
  let results = [{ query: '', matches: games }];

  return typedQuery => {
    const query = normalizeName(typedQuery).normalize('NFC');
    results = results.filter(result => query.startsWith(result.query));
    const previous = results[results.length - 1];
    if (previous.query === query) {
      return previous.matches;
    }
    const changedTerms = query
      .slice(previous.query.lastIndexOf(' ') + 1)
      .split(' ')
      .filter(Boolean);
    const matches = changedTerms.reduce(
      (candidates, term) => filterByTerm(teams, candidates, term),
      previous.matches,
    );
    results.push({ query, matches });
    return matches;
  };
}
