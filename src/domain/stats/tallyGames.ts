import type { CatalogKind, Game, Team } from '../records';
import {
  addTeamGame,
  createTeamTally,
  toTeamStats,
  type TeamStats,
  type TeamTally,
} from './teamStats';

/** Game counts by the id of a catalog record. A record that no game refers to has no entry. */
export type GameCounts = ReadonlyMap<string, { gameCount: number }>;

interface GameTally {
  counts: Record<CatalogKind, GameCounts>;
  teamStats: TeamStats[];
}

interface Counter {
  gameCount: number;
  teamTally: TeamTally | null;
}

function addCounter(counters: Map<string, Counter>, recordId: string): Counter {
  const counter = { gameCount: 0, teamTally: null };
  counters.set(recordId, counter);
  return counter;
}

/**
 * Counts `sortedGames` (newest first) by team, league and venue, and calculates the stats of each of
 * `teams`. It makes one pass, since reading the games from memory is most of the cost.
 */
export function tallyGames(sortedGames: readonly Game[], teams: readonly Team[] = []): GameTally {
  const teamCounters = teams.map(team => ({ gameCount: 0, teamTally: createTeamTally(team) }));
  const team = new Map<string, Counter>();
  const league = new Map<string, Counter>();
  const venue = new Map<string, Counter>();
  teamCounters.forEach(counter => team.set(counter.teamTally.team.id, counter));

  sortedGames.forEach(game => {
    const { homeTeamId, awayTeamId, leagueId, venueId } = game;
    const homeCounter = team.get(homeTeamId) ?? addCounter(team, homeTeamId);
    const awayCounter = team.get(awayTeamId) ?? addCounter(team, awayTeamId);
    homeCounter.gameCount++;
    awayCounter.gameCount++;
    if (homeCounter.teamTally) {
      addTeamGame(homeCounter.teamTally, game, true);
    }
    if (awayCounter.teamTally) {
      addTeamGame(awayCounter.teamTally, game, false);
    }
    if (leagueId !== null) {
      (league.get(leagueId) ?? addCounter(league, leagueId)).gameCount++;
    }
    if (venueId !== null) {
      (venue.get(venueId) ?? addCounter(venue, venueId)).gameCount++;
    }
  });
  teamCounters
    .filter(counter => counter.gameCount === 0)
    .forEach(counter => team.delete(counter.teamTally.team.id));
  return {
    counts: { team, league, venue },
    teamStats: teamCounters.map(({ teamTally, gameCount }) => toTeamStats(teamTally, gameCount)),
  };
}
