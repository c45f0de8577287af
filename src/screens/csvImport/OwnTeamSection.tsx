import { useState, type ReactElement } from 'react';

import { TeamPicker } from '@/components/catalogPicker/TeamPicker';
import { Section } from '@/components/Section';
import { SelectField } from '@/components/SelectField';
import type { ParsedCsv } from '@/csv/parseGamesCsv';
import type { Team } from '@/domain/records';

interface OwnTeamSectionProps {
  parsedCsv: ParsedCsv;
  onChange: (team: Team) => void;
}

export function OwnTeamSection({ parsedCsv, onChange }: OwnTeamSectionProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Section title="Whose games are these?">
      <SelectField
        label="Your team"
        value={parsedCsv.ownTeam?.name ?? null}
        placeholder="Choose a team"
        hint={
          'opponent' in parsedCsv.columnMapping
            ? 'The sheet names only the opponent.'
            : 'The sheet has wins and losses, but doesn’t say whose. Spell the name as the sheet does.'
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TeamPicker
          title="Your team"
          onClose={() => setIsOpen(false)}
          onSelect={team => {
            setIsOpen(false);
            onChange(team);
          }}
        />
      )}
    </Section>
  );
}
