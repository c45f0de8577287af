import Download from 'lucide-react-native/icons/download';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ProgressPanel } from '@/components/ProgressPanel';

import type { BackupExport } from './useBackupExport';

/** The buttons that start a backup or, while it runs, its progress. */
export function BackupControls({ backupExport }: { backupExport: BackupExport }): ReactElement {
  const { isRunning, progress, cancelTask, exportBackup } = backupExport;

  return isRunning ? (
    <ProgressPanel
      title="Making your backup"
      detail="Keep Bleacherbook open."
      progress={progress}
      onCancel={cancelTask}
    />
  ) : (
    <>
      <Button label="Save backup" icon={Download} onPress={() => exportBackup('save')} />
      <Button
        label="Send backup"
        variant="secondary"
        icon={Send}
        onPress={() => exportBackup('send')}
      />
    </>
  );
}
