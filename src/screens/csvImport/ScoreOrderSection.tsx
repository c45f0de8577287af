import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { getExcerpt } from '@/csv/cellText';
import type { OrderedScore } from '@/csv/parseGameRow';
import type { ScoreOrder } from '@/csv/parseScoreCells';

interface ScoreOrderSectionProps {
  example: OrderedScore;
  hasOwnTeam: boolean;
  /** Null while the user has to choose. */
  value: ScoreOrder | null;
  onChange: (scoreOrder: ScoreOrder) => void;
}

const OPTIONS: { value: ScoreOrder; label: string }[] = [
  { value: 'homeFirst', label: 'Home' },
  { value: 'awayFirst', label: 'Away' },
  { value: 'ownFirst', label: 'Your team' },
];

export function ScoreOrderSection({
  example: { text, game },
  hasOwnTeam,
  value,
  onChange,
}: ScoreOrderSectionProps): ReactElement {
  const { homeTeamName, homeScore, awayTeamName, awayScore } = game;

  return (
    <Section title="Whose score comes first?">
      <AppText aria-live="polite" color="textSecondary">
        {value === null
          ? `The sheet has “${getExcerpt(text)}” for ${awayTeamName} away at ${homeTeamName}.`
          : `“${getExcerpt(text)}” is read as ${homeTeamName} ${homeScore}, ${awayTeamName} ${awayScore}.`}
      </AppText>
      <SegmentedControl
        label="Whose score comes first"
        options={OPTIONS.filter(option => hasOwnTeam || option.value !== 'ownFirst')}
        value={value}
        onChange={onChange}
      />
    </Section>
  );
}
