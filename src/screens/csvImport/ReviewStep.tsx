import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ProgressPanel } from '@/components/ProgressPanel';
import { ScrollScreen } from '@/components/ScrollScreen';

import { ColumnSection } from './ColumnSection';
import { DateOrderSection } from './DateOrderSection';
import { PreviewSection } from './PreviewSection';
import { ReviewNotices } from './ReviewNotices';
import { ScoreOrderSection } from './ScoreOrderSection';
import type { CsvReview, ParsedFile } from './useCsvReview';
import type { GameImport } from './useGameImport';

interface ReviewStepProps {
  parsedFile: ParsedFile;
  review: CsvReview;
  gameImport: GameImport;
}

export function ReviewStep({ parsedFile, review, gameImport }: ReviewStepProps): ReactElement {
  const { file, options, parsedCsv } = parsedFile;
  const { games, dateExample, isDateOrderAmbiguous } = parsedCsv;
  const canContinue = games.length > 0 && !isDateOrderAmbiguous;

  const footer = review.isRunning ? (
    <ProgressPanel
      title="Reading your spreadsheet"
      progress={review.progress}
      onCancel={review.cancelTask}
    />
  ) : (
    <>
      {gameImport.failure && !gameImport.isInterrupted && (
        <Notice tone="error" {...gameImport.failure} />
      )}
      <Button
        label="Continue"
        isDisabled={!canContinue}
        onPress={() => gameImport.planImport(parsedCsv, gameImport.choices.collectionId)}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <ListGroup>
        <ListRow
          title={file.fileName}
          subtitle="Choose another file"
          icon={FileSpreadsheet}
          onPress={review.pickFile}
        />
      </ListGroup>
      {review.failure && <Notice tone="error" {...review.failure} />}
      {dateExample && (isDateOrderAmbiguous || options.dateOrder) && (
        <DateOrderSection
          example={dateExample}
          value={options.dateOrder ?? null}
          onChange={dateOrder => review.changeOptions({ dateOrder })}
        />
      )}
      {parsedCsv.missingFields.length > 0 ? (
        <Notice
          title="Which column is which?"
          message="Choose the columns for the date, the home team and the away team. If your sheet lists only an opponent, give it Home and Away columns first."
        />
      ) : (
        !isDateOrderAmbiguous && <ReviewNotices parsedCsv={parsedCsv} />
      )}
      {canContinue && 'score' in parsedCsv.columnMapping && (
        <ScoreOrderSection
          parsedCsv={parsedCsv}
          onChange={scoreOrder => review.changeOptions({ scoreOrder })}
        />
      )}
      {canContinue && <PreviewSection games={games} />}
      <ColumnSection parsedCsv={parsedCsv} onChange={review.changeColumn} />
    </ScrollScreen>
  );
}
