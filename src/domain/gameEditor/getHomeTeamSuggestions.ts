import type { GameFormValues } from '../gameForm';
import { getRecord, type Journal } from '../journal';
import type { CatalogRecord } from '../records';

function findFirstVisibleRecord<R extends CatalogRecord>(
  records: ReadonlyMap<string, R>,
  ids: (string | null)[],
): R | null {
  const visibleId = ids.find(id => id !== null && !getRecord(records, id).isHidden);
  return visibleId ? getRecord(records, visibleId) : null;
}

/** Returns the last venue at which the team was the home side, and the last league it played in. */
export function getHomeTeamSuggestions(
  journal: Pick<Journal, 'activeGames' | 'leagues' | 'venues'>,
  teamId: string,
): Pick<GameFormValues, 'venue' | 'league'> {
  const games = journal.activeGames.filter(
    game => game.homeTeamId === teamId || game.awayTeamId === teamId,
  );
  const venueIds = games.filter(game => game.homeTeamId === teamId).map(game => game.venueId);
  const leagueIds = games.map(game => game.leagueId);
  return {
    venue: findFirstVisibleRecord(journal.venues, venueIds),
    league: findFirstVisibleRecord(journal.leagues, leagueIds),
  };
}
