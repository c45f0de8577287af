import { useState, type ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { getExcerpt } from '@/csv/cellText';
import type { ParsedCsv } from '@/csv/parseGamesCsv';
import { formatCount } from '@/domain/text';

import { describeRejectedRow } from './importText';
import { RejectedRowList } from './RejectedRowList';

/** Says which rows and scores the import would leave out or could misread. */
export function ReviewNotices({ parsedCsv }: { parsedCsv: ParsedCsv }): ReactElement {
  const [isListOpen, setIsListOpen] = useState(false);
  const { games, rejectedRows, unreadScores } = parsedCsv;
  const rejectionTitle = `${formatCount(rejectedRows.length, 'row')} can’t be imported`;

  return (
    <>
      {games.length === 0 && rejectedRows.length === 0 && (
        <Notice tone="warning" message="This file has headings but no games. Choose another." />
      )}
      {rejectedRows.length > 0 && (
        <Notice
          tone="warning"
          title={rejectionTitle}
          message={describeRejectedRow(rejectedRows[0])}
          action={
            rejectedRows.length > 1
              ? { label: 'See all rows', onPress: () => setIsListOpen(true) }
              : undefined
          }
        />
      )}
      {unreadScores.length > 0 && (
        <Notice
          title={`${formatCount(unreadScores.length, 'score isn’t', 'scores aren’t')} clear`}
          message={`Text such as “${getExcerpt(unreadScores[0].text)}” on line ${unreadScores[0].lineNumber} goes into the game’s notes, and the game has no score.`}
        />
      )}
      {parsedCsv.hasOneSidedScores && (
        <Notice
          tone="warning"
          title="Does the winner’s score come first?"
          message="Read this way, the same side wins every game that isn’t a draw. If your sheet puts the higher score first, add a “Winner” column with the winning team’s name, then choose the file again."
        />
      )}
      {isListOpen && (
        <Sheet isFullHeight title={rejectionTitle} onClose={() => setIsListOpen(false)}>
          <RejectedRowList rows={rejectedRows} />
        </Sheet>
      )}
    </>
  );
}
