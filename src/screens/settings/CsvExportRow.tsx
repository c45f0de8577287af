import FileOutput from 'lucide-react-native/icons/file-output';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { formatCount } from '@/domain/text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useJournal } from '@/hooks/useJournal';
import { useLongTask } from '@/hooks/useLongTask';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { spacing } from '@/theme';

const TITLE = 'Export a spreadsheet';
const FAILURE_TITLE = 'The spreadsheet wasn’t made';

export function CsvExportRow(): ReactElement {
  const gameCount = useJournal('activeGames').activeGames.length;
  const { csvActions } = useStores();
  const { dialogs } = useServices();
  const { runAction } = useAsyncAction();
  const { isRunning, progress, failure, runTask, cancelTask } = useLongTask();
  const [exportedCount, setExportedCount] = useState<number | null>(null);

  async function exportGames(): Promise<void> {
    const destination = await dialogs.showDialog({
      title: `Export ${formatCount(gameCount, 'game')}`,
      message: 'The CSV file opens in any spreadsheet app. It has your notes, but no photos.',
      actions: [
        { value: 'send', label: 'Send' },
        { value: 'save', label: 'Save' },
      ],
      cancelLabel: 'Cancel',
    });
    if (destination) {
      setExportedCount(null);
      await runTask(FAILURE_TITLE, async task =>
        setExportedCount(await csvActions.exportGames(destination, task)),
      );
    }
  }

  if (isRunning) {
    return (
      <ListRow
        title={TITLE}
        subtitle={`Exporting… ${Math.round((progress ?? 0) * 100)}%`}
        icon={FileOutput}
        trailing={<Button variant="text" label="Cancel" onPress={cancelTask} />}
      />
    );
  }
  const resultText =
    exportedCount === null ? undefined : `${formatCount(exportedCount, 'game')} exported`;
  return (
    <>
      <ListRow
        title={TITLE}
        subtitle={gameCount === 0 ? 'No games yet' : resultText}
        icon={FileOutput}
        isDisabled={gameCount === 0}
        onPress={() => runAction(FAILURE_TITLE, exportGames)}
      />
      {failure && (
        <View style={styles.failure}>
          <Notice tone="error" {...failure} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  failure: { padding: spacing.md, paddingTop: 0 },
});
