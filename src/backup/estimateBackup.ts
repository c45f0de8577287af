import type { LongTask } from '@/domain/LongTask';

import type { BackupContext } from './BackupContext';
import { measureLocalImages } from './collectImages';
import { selectBackupContents } from './selectBackupContents';

const EMPTY_MANIFEST_BYTE_COUNT = 200;

export interface BackupEstimate {
  gameCount: number;
  photoCount: number;
  manifestByteCount: number;
  /** The size of the images that are on the device. */
  imageByteCount: number;
  /** The images that a backup with photos has to download. */
  downloadCount: number;
}

export async function estimateBackup(
  context: BackupContext,
  task: LongTask,
): Promise<BackupEstimate> {
  const { records } = selectBackupContents(context.storage.repository.getJournal());
  let manifestByteCount = EMPTY_MANIFEST_BYTE_COUNT;
  await task.processItems(Object.values(records).flat(), record => {
    manifestByteCount += JSON.stringify(record).length;
  });
  const images = await measureLocalImages(context, records.photos, task);
  return {
    gameCount: records.games.length,
    photoCount: records.photos.length,
    manifestByteCount,
    imageByteCount: images.byteCount,
    downloadCount: images.absentPhotos.filter(photo => photo.uploadState !== 'none').length,
  };
}
