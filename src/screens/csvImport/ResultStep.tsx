import type { ReactElement } from 'react';

import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import type { RejectedRow } from '@/csv/CsvGame';
import type { ImportSummary } from '@/csv/importGames';
import { formatCount } from '@/domain/text';
import { ResultHeading } from '@/screens/backup/ResultHeading';

import { describeSummary } from './importText';
import { RejectedRowList } from './RejectedRowList';

interface ResultStepProps {
  summary: ImportSummary;
  rejectedRows: readonly RejectedRow[];
  onDone: () => void;
}

export function ResultStep({ summary, rejectedRows, onDone }: ResultStepProps): ReactElement {
  return (
    <Screen>
      <RejectedRowList rows={rejectedRows}>
        <ResultHeading
          title={
            summary.addedCount > 0
              ? `${formatCount(summary.addedCount, 'game')} imported`
              : 'Nothing new to import'
          }
          message={describeSummary(summary)}
        />
        {rejectedRows.length > 0 && (
          <Section
            title={`${formatCount(rejectedRows.length, 'row wasn’t', 'rows weren’t')} imported`}
            footnote="Correct the sheet and import it again. Games you already have won’t be added twice."
          />
        )}
      </RejectedRowList>
      <BottomBar>
        <Button label="Done" onPress={onDone} />
      </BottomBar>
    </Screen>
  );
}
