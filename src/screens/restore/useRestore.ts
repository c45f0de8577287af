import { useEffect, useRef, useState } from 'react';

import type { OpenedBackup } from '@/backup/openBackup';
import type { RestoreMode, RestoreSummary } from '@/backup/RestoreSummary';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useLongTask, type LongTaskState } from '@/hooks/useLongTask';
import { useStores } from '@/hooks/useStores';

import { describeReplaceLosses } from './restoreText';

interface Restore extends Omit<LongTaskState, 'runTask'> {
  /** The validated backup that awaits the user's choice. */
  backup: OpenedBackup | null;
  /** Whether the latest task is a restore, as opposed to the validation of a file. */
  isRestoring: boolean;
  summary: RestoreSummary | null;
  pickBackup: () => Promise<void>;
  restoreBackup: (mode: RestoreMode) => Promise<void>;
}

const FAILURE_TITLES: Record<RestoreMode, string> = {
  merge: 'The merge didn’t finish. Merge again to complete it',
  replace: 'Your journal wasn’t replaced',
};

export function useRestore(): Restore {
  const { backupActions, journalStore } = useStores();
  const confirmAction = useConfirmation();
  const { runTask, ...taskState } = useLongTask();
  const [backup, setBackup] = useState<OpenedBackup | null>(null);
  const [isRestoring, setIsRestoring] = useState(false);
  const [summary, setSummary] = useState<RestoreSummary | null>(null);
  // A restore removes its backup's files itself, once it has stopped using them.
  const restoredBackupRef = useRef<OpenedBackup | null>(null);

  useEffect(
    () => () => {
      if (backup !== restoredBackupRef.current) {
        backup?.removeFiles();
      }
    },
    [backup],
  );

  function pickBackup(): Promise<void> {
    return runTask("This backup can't be read", async task => {
      setIsRestoring(false);
      setBackup(null);
      setBackup(await backupActions.pickBackup(task));
    });
  }

  function confirmReplace(openedBackup: OpenedBackup): Promise<boolean> {
    return confirmAction({
      title: 'Replace your journal?',
      message: describeReplaceLosses(backupActions.countReplaceLosses(openedBackup)),
      confirmLabel: 'Replace',
    });
  }

  async function restoreBackup(mode: RestoreMode): Promise<void> {
    if (!backup || (mode === 'replace' && !(await confirmReplace(backup)))) {
      return;
    }
    // A double tap on Replace queues two confirmations.
    if (backup === restoredBackupRef.current) {
      return;
    }
    await runTask(FAILURE_TITLES[mode], async task => {
      restoredBackupRef.current = backup;
      setIsRestoring(true);
      setBackup(null);
      const { batchUpdates } = journalStore.getState();
      setSummary(await batchUpdates(() => backupActions.restoreBackup(backup, mode, task)));
    });
  }

  return { ...taskState, backup, isRestoring, summary, pickBackup, restoreBackup };
}
