import { useState, type ReactElement } from 'react';

import { findTeam } from '@/domain/catalogLookup';
import { createTeam, DEFAULT_TEAM_LEVEL } from '@/domain/catalogRecords';
import type { Team } from '@/domain/records';
import { TEAM_LEVEL_LABELS } from '@/domain/teamLevels';
import { useJournal } from '@/hooks/useJournal';

import { TeamAvatar } from '../TeamAvatar';
import { TeamLevelField } from '../TeamLevelField';
import { CatalogPicker, type RecordPickerProps } from './CatalogPicker';
import { CreateRecordCard } from './CreateRecordCard';
import { useRecordsIncluding } from './useRecordsIncluding';

interface TeamPickerProps extends RecordPickerProps<Team> {
  /** Listed even if it is not in the journal. A new team starts at its level. */
  opponent?: Team | null;
}

function describeTeam(team: Team): { description: string } {
  return { description: TEAM_LEVEL_LABELS[team.level] };
}

export function TeamPicker({ opponent, ...pickerProps }: TeamPickerProps): ReactElement {
  const journal = useJournal('teams');
  const teamsWithOpponent = useRecordsIncluding(journal.teams, opponent);
  const teams = useRecordsIncluding(teamsWithOpponent, pickerProps.selectedRecord);
  const [level, setLevel] = useState(opponent?.level ?? DEFAULT_TEAM_LEVEL);

  return (
    <CatalogPicker
      {...pickerProps}
      records={teams}
      noun="team"
      describeRecord={describeTeam}
      renderLeading={team => <TeamAvatar name={team.name} size={36} />}
      renderCreateForm={(name, isNameInUse) => (
        <CreateRecordCard
          name={name}
          collapsedLabel={isNameInUse ? 'Same name, another level' : undefined}
          existingRecord={isNameInUse ? findTeam(teams, name, level) : undefined}
          createRecord={() => createTeam(teams, name, level)}
          onSelect={pickerProps.onSelect}>
          <TeamLevelField value={level} onChange={setLevel} />
        </CreateRecordCard>
      )}
    />
  );
}
