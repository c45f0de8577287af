import { countReplaceLosses, type ReplaceLosses } from '@/backup/countReplaceLosses';
import { estimateBackup, type BackupEstimate } from '@/backup/estimateBackup';
import { mergeBackup } from '@/backup/mergeBackup';
import { openBackup, type OpenedBackup } from '@/backup/openBackup';
import { replaceFromBackup } from '@/backup/replaceFromBackup';
import type { RestoreMode, RestoreSummary } from '@/backup/RestoreSummary';
import { writeBackup, type BackupSummary } from '@/backup/writeBackup';
import { toIsoDate } from '@/domain/dates';
import type { LongTask } from '@/domain/LongTask';
import { exportFile, type ExportDestination } from '@/storage/exportFile';

import type { CloudStores } from './cloudStores';
import type { StoreContext } from './StoreContext';

export interface BackupActions {
  estimateBackup: (task: LongTask) => Promise<BackupEstimate>;
  /** Resolves to null if the user closes the file picker or share sheet. */
  exportBackup: (
    options: { includesPhotos: boolean; destination: ExportDestination },
    task?: LongTask,
  ) => Promise<BackupSummary | null>;
  /** Resolves to null if the user picks no file. The caller restores the backup or removes its files. */
  pickBackup: (task?: LongTask) => Promise<OpenedBackup | null>;
  countReplaceLosses: (backup: OpenedBackup) => ReplaceLosses;
  /** Removes the temporary files of `backup`, whatever the outcome. */
  restoreBackup: (
    backup: OpenedBackup,
    mode: RestoreMode,
    task?: LongTask,
  ) => Promise<RestoreSummary>;
}

const RESTORE_OPERATIONS = { merge: mergeBackup, replace: replaceFromBackup };

export function createBackupActions(
  context: StoreContext,
  cloud: Pick<CloudStores, 'runWithSyncPaused'>,
): BackupActions {
  const { services, storage } = context;
  return {
    estimateBackup: task => estimateBackup(context, task),

    async exportBackup({ includesPhotos, destination }, task) {
      const time = services.clock.getTime();
      const fileType = includesPhotos ? 'zip' : 'json';
      const { isExported, result: summary } = await exportFile(services, {
        destination,
        fileName: `bleacherbook-${toIsoDate(time)}.${fileType}`,
        mimeType: `application/${fileType}`,
        writeFile: (outputPath, temporaryDirectory) =>
          writeBackup(context, { includesPhotos, outputPath, temporaryDirectory }, task),
      });
      if (!isExported) {
        return null;
      }
      const lastBackupAt = new Date(time).toISOString();
      // The user has the file, so failing to store its date must not be reported as a failed backup.
      await storage.repository
        .runTransaction(transaction => transaction.updateProfile({ lastBackupAt }))
        .catch(console.warn);
      return summary;
    },

    async pickBackup(task) {
      const document = await services.documentPicker.pickDocument();
      return document && openBackup(services, document.path, task);
    },

    countReplaceLosses: backup => countReplaceLosses(storage.repository.getJournal(), backup),

    restoreBackup: (backup, mode, task) =>
      cloud
        .runWithSyncPaused(() => RESTORE_OPERATIONS[mode](storage, backup, task))
        .finally(backup.removeFiles),
  };
}
