import type { LongTask } from '@/domain/LongTask';
import { toSyncedPhoto } from '@/domain/photos';
import type { Photo, Profile } from '@/domain/records';

import { BACKUP_FORMAT_VERSION, type BackupManifest, type BackupRecords } from './BackupManifest';
import { readRecords } from './readRecords';
import type { BackupContents } from './selectBackupContents';

interface ManifestRequest {
  records: BackupContents['records'];
  profile: Profile;
  /** The photos whose images are in the archive; null for a backup without photos. */
  archivedPhotos: readonly Photo[] | null;
  time: number;
}

async function toBackupRecords(
  { records, profile, archivedPhotos }: ManifestRequest,
  task: LongTask,
): Promise<BackupRecords> {
  // Null stands for whoever restores the backup.
  const clearOwnId = (userId: string | null): string | null =>
    userId === profile.accountUserId ? null : userId;
  const archivedPhotoSet = new Set(archivedPhotos);
  const photos: BackupRecords['photos'] = [];
  await task.processItems(records.photos, photo => {
    photos.push({
      ...toSyncedPhoto(photo),
      createdBy: clearOwnId(photo.createdBy),
      uploadBatchId: null,
      localUri: photo.localUri,
      remotePath: null,
      uploadState: 'none',
      ...(archivedPhotoSet.has(photo) && { fileName: photo.localUri.split('/').at(-1) }),
    });
  });
  return {
    ...records,
    collections: records.collections.map(collection => ({
      ...collection,
      ownerUserId: clearOwnId(collection.ownerUserId),
      deletedAt: null,
      syncState: 'local',
    })),
    games: records.games.map(game => ({ ...game, createdBy: clearOwnId(game.createdBy) })),
    photos,
  };
}

/**
 * Passes every record through the reader and leaves out those that it refuses, so one damaged record
 * cannot make the whole backup unreadable.
 */
export async function createManifest(
  request: ManifestRequest,
  task: LongTask,
): Promise<{ manifest: BackupManifest; damagedRecordCount: number }> {
  const { profile, archivedPhotos, time } = request;
  let damagedRecordCount = 0;
  const records = await readRecords(
    await toBackupRecords(request, task.createSubtask(0, 0.1)),
    time,
    () => (damagedRecordCount += 1),
    task.createSubtask(0.1, 1),
  );
  const manifest: BackupManifest = {
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt: new Date(time).toISOString(),
    includesPhotos: archivedPhotos !== null,
    birthday: profile.birthday,
    ...records,
  };
  return { manifest, damagedRecordCount };
}
