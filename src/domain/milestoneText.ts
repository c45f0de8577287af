import { getTeamNames, type TeamNames } from './gameText';
import { getRecord, type Journal } from './journal';
import type { HeadToHeadMilestone, Milestone } from './milestones';
import type { Game } from './records';
import { formatCount, formatNumber } from './text';

interface MilestoneText {
  title: string;
  detail?: string;
}

function describeHeadToHead(
  { meetingCount, record }: HeadToHeadMilestone,
  { homeName, awayName }: TeamNames,
): MilestoneText {
  const { winCount, lossCount, drawCount, unscoredCount } = record;
  const parts = [
    winCount > 0 && `${formatCount(winCount, 'win')} for ${homeName}`,
    lossCount > 0 && `${formatCount(lossCount, 'win')} for ${awayName}`,
    drawCount > 0 && formatCount(drawCount, 'draw'),
    unscoredCount > 0 && `${formatCount(unscoredCount, 'game')} with no score`,
  ];
  return {
    title: `${formatCount(meetingCount, 'meeting')} with you there`,
    detail: parts.filter(Boolean).join(', '),
  };
}

export function describeMilestone(
  journal: Pick<Journal, 'teams' | 'venues'>,
  game: Game,
  milestone: Milestone,
): MilestoneText {
  switch (milestone.kind) {
    case 'gameCount':
      return {
        title:
          milestone.gameCount === 1
            ? 'The first game in your journal'
            : `Your ${formatNumber(milestone.gameCount)}th game`,
      };
    case 'firstVenue':
      return { title: `First visit to ${getRecord(journal.venues, milestone.venueId).name}` };
    case 'firstTeam':
      return { title: `First time seeing ${getRecord(journal.teams, milestone.teamId).name}` };
    case 'headToHead':
      return describeHeadToHead(milestone, getTeamNames(journal.teams, game));
  }
}
