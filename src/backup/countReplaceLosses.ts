import type { Journal } from '@/domain/journal';
import { listAllPhotos } from '@/domain/photos';
import type { Deletion } from '@/domain/records';

import type { OpenedBackup } from './openBackup';

/** What Replace would remove from the device. */
export interface ReplaceLosses {
  /** The undeleted games and photos that the backup does not list. */
  gameCount: number;
  photoCount: number;
  hasRecentlyDeletedGames: boolean;
  /** The photos in Recently Deleted whose images the backup does not have. */
  recentlyDeletedPhotoCount: number;
  unsentChangeCount: number;
  /** Whether the journal is bound to an account, from which sync downloads records again. */
  hasAccount: boolean;
}

export function countReplaceLosses(
  journal: Journal,
  { manifest, imagePaths }: OpenedBackup,
): ReplaceLosses {
  const gameIds = new Set(manifest.games.map(game => game.id));
  const photoIds = new Set(manifest.photos.map(photo => photo.id));
  const photos = listAllPhotos(journal);
  const isDeletedOnDevice = (record: Deletion): boolean =>
    record.deletedOnDeviceId === journal.profile.deviceId;
  return {
    gameCount: journal.activeGames.filter(game => !gameIds.has(game.id)).length,
    photoCount: photos.filter(photo => photo.deletedAt === null && !photoIds.has(photo.id)).length,
    hasRecentlyDeletedGames: [...journal.games.values()].some(isDeletedOnDevice),
    recentlyDeletedPhotoCount: photos.filter(
      photo => photo.isDeletedWithGame && isDeletedOnDevice(photo) && !imagePaths.has(photo.id),
    ).length,
    unsentChangeCount: journal.syncQueue.size,
    hasAccount: journal.profile.accountUserId !== null,
  };
}
