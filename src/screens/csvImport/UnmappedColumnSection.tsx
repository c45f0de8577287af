import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import type { CsvColumn } from '@/csv/describeColumns';
import { formatCount } from '@/domain/text';

import { formatColumnNames } from './importText';

interface UnmappedColumnSectionProps {
  columns: CsvColumn[];
  isKept: boolean;
  onChange: (isKept: boolean) => void;
}

export function UnmappedColumnSection({
  columns,
  isKept,
  onChange,
}: UnmappedColumnSectionProps): ReactElement {
  const outcome = isKept ? 'will go into the notes' : 'won’t be imported';

  return (
    <Section title={`${formatCount(columns.length, 'column')} ${outcome}`}>
      <AppText color="textSecondary">{formatColumnNames(columns)}</AppText>
      <ListGroup>
        <SwitchRow title="Keep in each game’s notes" value={isKept} onValueChange={onChange} />
      </ListGroup>
    </Section>
  );
}
