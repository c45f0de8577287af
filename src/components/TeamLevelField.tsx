import type { ReactElement } from 'react';

import { TEAM_LEVELS, type TeamLevel } from '@/domain/records';
import { TEAM_LEVEL_LABELS } from '@/domain/teamLevels';

import { ChipField } from './ChipField';

interface TeamLevelFieldProps {
  value: TeamLevel;
  onChange: (level: TeamLevel) => void;
}

const LEVEL_OPTIONS = TEAM_LEVELS.map(level => ({ value: level, label: TEAM_LEVEL_LABELS[level] }));

export function TeamLevelField(props: TeamLevelFieldProps): ReactElement {
  return <ChipField label="Level" options={LEVEL_OPTIONS} {...props} />;
}
