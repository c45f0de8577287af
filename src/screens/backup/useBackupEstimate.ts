import { useEffect, useState } from 'react';

import type { BackupEstimate } from '@/backup/estimateBackup';
import { LongTask } from '@/domain/LongTask';
import { useStores } from '@/hooks/useStores';

/** Returns null while the files are being measured, or if that failed. */
export function useBackupEstimate(): BackupEstimate | null {
  const { backupActions } = useStores();
  const [estimate, setEstimate] = useState<BackupEstimate | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    backupActions
      .estimateBackup(new LongTask({ signal: controller.signal }))
      // The backup reads the same files, and reports a failure itself.
      .then(setEstimate, () => setEstimate(null));
    return () => controller.abort();
  }, [backupActions]);

  return estimate;
}
