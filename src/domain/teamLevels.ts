import type { TeamLevel } from './records';

export const TEAM_LEVEL_LABELS: Record<TeamLevel, string> = {
  local: 'Local',
  school: 'School',
  college: 'College',
  pro: 'Professional',
  other: 'Other',
};
