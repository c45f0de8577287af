import type { ReactElement } from 'react';

import type { RecordOutcome, RestoreSummary } from '@/backup/RestoreSummary';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import type { SyncedKind } from '@/domain/records';
import { formatNumber } from '@/domain/text';
import { ResultHeading } from '@/screens/backup/ResultHeading';

import { listRestoreNotes } from './restoreText';

const HEADINGS = {
  merge: {
    title: 'Backup merged',
    message: 'Anything skipped was already in your journal, or has been deleted from it.',
  },
  replace: { title: 'Journal replaced', message: 'Your journal now matches the backup.' },
};

const ROWS: { kind: SyncedKind; title: string }[] = [
  { kind: 'game', title: 'Games' },
  { kind: 'photo', title: 'Photos' },
  { kind: 'collection', title: 'Collections' },
  { kind: 'team', title: 'Teams' },
  { kind: 'league', title: 'Leagues' },
  { kind: 'venue', title: 'Venues' },
];

function formatOutcomes(counts: Record<RecordOutcome, number>): string {
  return Object.entries(counts)
    .map(([outcome, count]) => `${formatNumber(count)} ${outcome}`)
    .join(' · ');
}

export function RestoreResult({ summary }: { summary: RestoreSummary }): ReactElement {
  const notes = listRestoreNotes(summary);

  return (
    <>
      <ResultHeading {...HEADINGS[summary.mode]} />
      {notes.length > 0 && <Notice message={notes.join('\n\n')} />}
      <ListGroup>
        {ROWS.map(({ kind, title }) => (
          <ListRow
            key={kind}
            title={title}
            subtitle={formatOutcomes(summary.outcomeCounts[kind])}
          />
        ))}
      </ListGroup>
    </>
  );
}
