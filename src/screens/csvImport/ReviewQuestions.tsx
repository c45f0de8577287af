import type { ReactElement } from 'react';

import type { CsvOptions } from '@/csv/parseGamesCsv';

import { DateOrderSection } from './DateOrderSection';
import { OwnTeamSection } from './OwnTeamSection';
import { ScoreOrderSection } from './ScoreOrderSection';
import type { ParsedFile } from './useCsvReview';

interface ReviewQuestionsProps {
  parsedFile: ParsedFile;
  onChange: (changes: CsvOptions) => void;
}

/** Asks what the file leaves open. An answered question stays, so that the answer can be changed. */
export function ReviewQuestions({
  parsedFile: { options, parsedCsv },
  onChange,
}: ReviewQuestionsProps): ReactElement {
  const { columnMapping, dateExample, scoreExample, ownTeam } = parsedCsv;

  return (
    <>
      {(parsedCsv.isOwnTeamMissing || parsedCsv.hasUnnamedResults || ownTeam) && (
        <OwnTeamSection parsedCsv={parsedCsv} onChange={team => onChange({ ownTeam: team })} />
      )}
      {dateExample && (parsedCsv.isDateOrderAmbiguous || options.dateOrder) && (
        <DateOrderSection
          example={dateExample}
          value={options.dateOrder ?? null}
          onChange={dateOrder => onChange({ dateOrder })}
        />
      )}
      {scoreExample && (
        <ScoreOrderSection
          example={scoreExample}
          hasOwnTeam={ownTeam !== undefined || 'ownTeam' in columnMapping}
          value={parsedCsv.isScoreOrderAmbiguous ? null : parsedCsv.scoreOrder}
          onChange={scoreOrder => onChange({ scoreOrder })}
        />
      )}
    </>
  );
}
