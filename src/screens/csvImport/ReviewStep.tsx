import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ProgressPanel } from '@/components/ProgressPanel';
import { ScrollScreen } from '@/components/ScrollScreen';
import { getExcerpt } from '@/csv/cellText';

import { ColumnSection } from './ColumnSection';
import { PreviewSection } from './PreviewSection';
import { ReviewNotices } from './ReviewNotices';
import { ReviewQuestions } from './ReviewQuestions';
import { UnmappedColumnSection } from './UnmappedColumnSection';
import type { CsvReview, ParsedFile } from './useCsvReview';
import type { GameImport } from './useGameImport';

interface ReviewStepProps {
  parsedFile: ParsedFile;
  review: CsvReview;
  gameImport: GameImport;
}

export function ReviewStep({ parsedFile, review, gameImport }: ReviewStepProps): ReactElement {
  const { file, options, parsedCsv } = parsedFile;
  const { games, missingFields, unmappedColumns } = parsedCsv;
  const hasOpenQuestion =
    missingFields.length > 0 ||
    parsedCsv.isOwnTeamMissing ||
    parsedCsv.isDateOrderAmbiguous ||
    parsedCsv.isScoreOrderAmbiguous;
  const canContinue = games.length > 0 && !hasOpenQuestion;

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
          title={getExcerpt(file.fileName)}
          subtitle="Choose another file"
          icon={FileSpreadsheet}
          onPress={review.pickFile}
        />
      </ListGroup>
      {review.failure && <Notice tone="error" {...review.failure} />}
      {missingFields.length > 0 && (
        <Notice
          title="Which column is which?"
          message="Choose the columns for the date and the teams. If one column has both teams, or only an opponent, tap “Show all”."
        />
      )}
      <ReviewQuestions parsedFile={parsedFile} onChange={review.changeOptions} />
      {!hasOpenQuestion && <ReviewNotices parsedCsv={parsedCsv} />}
      {canContinue && <PreviewSection games={games} />}
      {canContinue && unmappedColumns.length > 0 && (
        <UnmappedColumnSection
          columns={unmappedColumns}
          isKept={options.keepsUnmappedColumns ?? false}
          onChange={keepsUnmappedColumns => review.changeOptions({ keepsUnmappedColumns })}
        />
      )}
      <ColumnSection parsedCsv={parsedCsv} onChange={review.changeColumn} />
    </ScrollScreen>
  );
}
