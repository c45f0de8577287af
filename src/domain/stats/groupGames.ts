import type { CatalogKind, Game } from '../records';

/** Games by the id of a catalog record. A record that no game refers to has no entry. */
export type GameGroups = ReadonlyMap<string, readonly Game[]>;

function addGroup(groups: Map<string, Game[]>, recordId: string): Game[] {
  const group: Game[] = [];
  groups.set(recordId, group);
  return group;
}

/** Groups `games` by team, league and venue in one pass, and keeps their order in each group. */
export function groupGames(games: readonly Game[]): Record<CatalogKind, GameGroups> {
  const team = new Map<string, Game[]>();
  const league = new Map<string, Game[]>();
  const venue = new Map<string, Game[]>();
  games.forEach(game => {
    const { homeTeamId, awayTeamId, leagueId, venueId } = game;
    (team.get(homeTeamId) ?? addGroup(team, homeTeamId)).push(game);
    (team.get(awayTeamId) ?? addGroup(team, awayTeamId)).push(game);
    if (leagueId !== null) {
      (league.get(leagueId) ?? addGroup(league, leagueId)).push(game);
    }
    if (venueId !== null) {
      (venue.get(venueId) ?? addGroup(venue, venueId)).push(game);
    }
  });
  return { team, league, venue };
}
