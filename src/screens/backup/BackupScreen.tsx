import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useJournal } from '@/hooks/useJournal';
import type { StackScreenProps } from '@/navigation/routes';

import { BackupControls } from './BackupControls';
import { BackupOptions } from './BackupOptions';
import { BackupResult } from './BackupResult';
import { ContentCounts } from './ContentCounts';
import { useBackupEstimate } from './useBackupEstimate';
import { useBackupExport } from './useBackupExport';
import { useRunningTaskGuard } from './useRunningTaskGuard';

export function BackupScreen({ navigation }: StackScreenProps<'Backup'>): ReactElement {
  const { lastBackupAt } = useJournal('profile').profile;
  const { formatDateTime } = useDateFormat();
  const estimate = useBackupEstimate();
  const backupExport = useBackupExport();
  const { summary, failure, isRunning } = backupExport;

  useRunningTaskGuard(isRunning, 'Stop backing up?');

  if (summary) {
    return (
      <ScrollScreen key="result" footer={<Button label="Done" onPress={navigation.goBack} />}>
        <BackupResult summary={summary} />
      </ScrollScreen>
    );
  }
  return (
    // A new key scrolls back to the top, where the failure is shown.
    <ScrollScreen key={failure?.title} footer={<BackupControls backupExport={backupExport} />}>
      {failure && <Notice tone="error" {...failure} />}
      <ContentCounts gameCount={estimate?.gameCount} photoCount={estimate?.photoCount} />
      <BackupOptions backupExport={backupExport} estimate={estimate} />
      <Notice
        title={lastBackupAt ? `Last backup: ${formatDateTime(lastBackupAt)}` : 'No backup yet'}
        message="A backup brings your journal back on this phone or a new one. Anyone who has the file can read it."
      />
    </ScrollScreen>
  );
}
