import type { Journal } from './journal';
import type { Photo, Profile, SyncedPhoto, UploadState } from './records';
import { compareStrings } from './text';

type PhotoSource = Pick<Journal, 'photosByGameId'>;

export type PhotoVariant = 'full' | 'thumbnail';

/** The directory of each variant's files, relative to the documents directory. */
export const PHOTO_DIRECTORIES: Record<PhotoVariant, string> = {
  full: 'photos',
  thumbnail: 'thumbnails',
};

export function getLocalUri(photoId: string): string {
  return `${PHOTO_DIRECTORIES.full}/${photoId}.jpg`;
}

export function getInitialUploadState(profile: Profile): UploadState {
  return profile.accountUserId === null ? 'none' : 'pending';
}

/** Returns whether `photo` was removed from its game, as opposed to deleted with it. */
export function hasOwnDeletion(photo: Photo): boolean {
  return photo.deletedAt !== null && !photo.isDeletedWithGame;
}

/** Adds the device-local fields. */
export function toLocalPhoto(photo: SyncedPhoto, uploadState: UploadState): Photo {
  return { ...photo, localUri: getLocalUri(photo.id), uploadState, isDeletedWithGame: false };
}

/** Removes the device-local fields, and a deletion that `photo` inherited from its game. */
export function toSyncedPhoto(photo: Photo): SyncedPhoto {
  const { localUri, uploadState, isDeletedWithGame, ...syncedPhoto } = photo;
  return isDeletedWithGame
    ? { ...syncedPhoto, deletedAt: null, deletedOnDeviceId: null }
    : syncedPhoto;
}

/** Returns every photo record of the game, deleted or not, in no defined order. */
export function getStoredPhotos(journal: PhotoSource, gameId: string): readonly Photo[] {
  return journal.photosByGameId.get(gameId) ?? [];
}

export function findPhoto(
  journal: PhotoSource,
  gameId: string,
  photoId: string,
): Photo | undefined {
  return getStoredPhotos(journal, gameId).find(photo => photo.id === photoId);
}

/**
 * Returns the game's photos, tickets included, in the order in which they were added. For a deleted
 * game these are the photos that restoring it brings back.
 */
export function getGamePhotos(journal: PhotoSource, gameId: string): Photo[] {
  return getStoredPhotos(journal, gameId)
    .filter(photo => !hasOwnDeletion(photo))
    .sort(
      (left, right) =>
        compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id),
    );
}

/** Returns the game's first favourite photo, or else its first photo. A ticket is never a cover. */
export function getCoverPhoto(journal: PhotoSource, gameId: string): Photo | null {
  const photos = getGamePhotos(journal, gameId).filter(photo => !photo.isTicket);
  return photos.find(photo => photo.isFavorite) ?? photos[0] ?? null;
}

/** Returns every photo record of every game, deleted or not. */
export function listAllPhotos(journal: PhotoSource): Photo[] {
  return [...journal.photosByGameId.values()].flat();
}
