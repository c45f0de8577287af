import { useState } from 'react';

import type { BackupSummary } from '@/backup/writeBackup';
import { useLongTask, type LongTaskState } from '@/hooks/useLongTask';
import { useStores } from '@/hooks/useStores';
import type { ExportDestination } from '@/storage/exportFile';

export interface BackupExport extends Omit<LongTaskState, 'runTask'> {
  includesPhotos: boolean;
  setIncludesPhotos: (includesPhotos: boolean) => void;
  /** Null until a backup has been saved or sent. */
  summary: BackupSummary | null;
  exportBackup: (destination: ExportDestination) => Promise<void>;
}

export function useBackupExport(): BackupExport {
  const { backupActions } = useStores();
  const { runTask, ...taskState } = useLongTask();
  const [includesPhotos, setIncludesPhotos] = useState(true);
  const [summary, setSummary] = useState<BackupSummary | null>(null);

  function exportBackup(destination: ExportDestination): Promise<void> {
    return runTask('The backup wasn’t made', async task => {
      setSummary(null);
      setSummary(await backupActions.exportBackup({ includesPhotos, destination }, task));
    });
  }

  return { ...taskState, includesPhotos, setIncludesPhotos, summary, exportBackup };
}
