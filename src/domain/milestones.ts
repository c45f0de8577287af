import { isGameAttended, isMarkedAttended } from './attendance';
import { calculateTeamRecord, type TeamRecord } from './calculateTeamRecord';
import type { Journal } from './journal';
import type { Game, IsoDate } from './records';
import { findGameIndex } from './sortGames';

type MilestoneSource = Pick<Journal, 'activeGames' | 'attendance' | 'profile'>;

export interface HeadToHeadMilestone {
  kind: 'headToHead';
  /** Includes unscored meetings. */
  meetingCount: number;
  /** Results for the game's home team, whichever side it was in each meeting. */
  record: TeamRecord;
}

export type Milestone =
  | { kind: 'gameCount'; gameCount: number }
  | { kind: 'firstVenue'; venueId: string }
  | { kind: 'firstTeam'; teamId: string }
  | HeadToHeadMilestone;

function isMilestoneCount(gameCount: number): boolean {
  return gameCount === 1 || gameCount === 10 || gameCount === 50 || gameCount % 100 === 0;
}

/**
 * Returns the milestones that `game` reached, judged against the attended games before it. A game
 * that is upcoming, or that the user did not attend, has none.
 */
export function findMilestones(journal: MilestoneSource, game: Game, today: IsoDate): Milestone[] {
  if (!isGameAttended(journal, game, today)) {
    return [];
  }

  const { activeGames } = journal;
  const { homeTeamId, awayTeamId, venueId } = game;
  const meetings = [game];
  let gameCount = 1;
  let hasVisitedVenue = false;
  let hasSeenHomeTeam = false;
  let hasSeenAwayTeam = false;
  for (let index = findGameIndex(activeGames, game) + 1; index < activeGames.length; index++) {
    const earlierGame = activeGames[index];
    if (!isMarkedAttended(journal, earlierGame)) {
      continue;
    }
    const hasHomeTeam =
      earlierGame.homeTeamId === homeTeamId || earlierGame.awayTeamId === homeTeamId;
    const hasAwayTeam =
      earlierGame.homeTeamId === awayTeamId || earlierGame.awayTeamId === awayTeamId;
    gameCount++;
    hasVisitedVenue ||= earlierGame.venueId === venueId;
    hasSeenHomeTeam ||= hasHomeTeam;
    hasSeenAwayTeam ||= hasAwayTeam;
    if (hasHomeTeam && hasAwayTeam) {
      meetings.push(earlierGame);
    }
  }

  const milestones: Milestone[] = [];
  if (isMilestoneCount(gameCount)) {
    milestones.push({ kind: 'gameCount', gameCount });
  }
  if (venueId !== null && !hasVisitedVenue) {
    milestones.push({ kind: 'firstVenue', venueId });
  }
  if (!hasSeenHomeTeam) {
    milestones.push({ kind: 'firstTeam', teamId: homeTeamId });
  }
  if (!hasSeenAwayTeam) {
    milestones.push({ kind: 'firstTeam', teamId: awayTeamId });
  }
  if (meetings.length > 1) {
    const record = calculateTeamRecord(meetings, homeTeamId);
    milestones.push({ kind: 'headToHead', meetingCount: meetings.length, record });
  }
  return milestones;
}
