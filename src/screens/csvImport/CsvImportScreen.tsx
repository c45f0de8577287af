import { usePreventRemove } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { StackScreenProps } from '@/navigation/routes';
import { ProgressScreen } from '@/screens/backup/ProgressScreen';

import { DestinationStep } from './DestinationStep';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';
import { useCsvReview } from './useCsvReview';
import { useGameImport } from './useGameImport';

export function CsvImportScreen({ navigation }: StackScreenProps<'CsvImport'>): ReactElement {
  const review = useCsvReview();
  const gameImport = useGameImport();
  const { parsedFile } = review;
  const { plan, summary } = gameImport;

  // Back stops a running task or returns to the preview, which keeps the user's corrections.
  usePreventRemove(
    plan !== null && summary === null,
    gameImport.isRunning ? gameImport.cancelTask : gameImport.discardPlan,
  );

  if (parsedFile && summary) {
    return (
      <ResultStep
        summary={summary}
        rejectedRows={parsedFile.parsedCsv.rejectedRows}
        onDone={navigation.goBack}
      />
    );
  }
  if (gameImport.isImporting) {
    return <ProgressScreen illustration="ticket" title="Importing your games" task={gameImport} />;
  }
  if (parsedFile && plan) {
    return <DestinationStep parsedCsv={parsedFile.parsedCsv} plan={plan} gameImport={gameImport} />;
  }
  if (gameImport.isRunning) {
    return (
      <ProgressScreen
        illustration="ticket"
        title="Looking for games you already have"
        task={gameImport}
      />
    );
  }
  if (parsedFile) {
    return <ReviewStep parsedFile={parsedFile} review={review} gameImport={gameImport} />;
  }
  if (review.isRunning) {
    return <ProgressScreen illustration="ticket" title="Reading your spreadsheet" task={review} />;
  }
  return (
    <ScrollScreen
      footer={<Button label="Choose a CSV file" icon={FolderOpen} onPress={review.pickFile} />}>
      {review.failure && <Notice tone="error" {...review.failure} />}
      <EmptyState
        illustration="ticket"
        title="Bring in your old list"
        message="Save your sheet as “CSV UTF-8”, with a date and who played in each row. You’ll see a preview before anything is added."
      />
    </ScrollScreen>
  );
}
