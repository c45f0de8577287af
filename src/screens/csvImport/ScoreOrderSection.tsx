import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { ParsedCsv } from '@/csv/parseGamesCsv';
import type { ScoreOrder } from '@/csv/parseScoreCells';

interface ScoreOrderSectionProps {
  parsedCsv: ParsedCsv;
  onChange: (scoreOrder: ScoreOrder) => void;
}

const OPTIONS = [
  { value: 'homeFirst', label: 'Home first' },
  { value: 'awayFirst', label: 'Away first' },
] as const;

export function ScoreOrderSection({ parsedCsv, onChange }: ScoreOrderSectionProps): ReactElement {
  const { scoreOrder, columnMapping } = parsedCsv;
  const { homeTeam = 0, awayTeam = 0 } = columnMapping;

  return (
    <Section title="Whose score comes first?">
      {awayTeam < homeTeam && (
        <Notice
          tone="warning"
          message="This sheet lists the away team first. Check that the preview has the right winners."
        />
      )}
      <SegmentedControl
        label="Score order"
        options={OPTIONS}
        value={scoreOrder}
        onChange={onChange}
      />
    </Section>
  );
}
