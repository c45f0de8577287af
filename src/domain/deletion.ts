import { MS_PER_DAY } from './dates';
import type { Journal } from './journal';
import { hasOwnDeletion } from './photos';
import type { Deletion, Game, IsoDateTime, Photo, Profile } from './records';
import { compareGamesNewestFirst } from './sortGames';
import { getSyncQueueEntryId } from './syncRecords';
import { compareStrings } from './text';

export const RETENTION_DAY_COUNT = 30;

export type DeletedGame = Game & { deletedAt: IsoDateTime };

export const NO_DELETION: Deletion = { deletedAt: null, deletedOnDeviceId: null };

export function createDeletion(profile: Profile, time: number): Deletion {
  return { deletedAt: new Date(time).toISOString(), deletedOnDeviceId: profile.deviceId };
}

/** Returns the days, rounded up, for which a deleted record is still kept; 0 once it has expired. */
export function countDaysLeft(deletedAt: IsoDateTime, time: number): number {
  const elapsedDayCount = Math.max(0, Math.floor((time - Date.parse(deletedAt)) / MS_PER_DAY));
  return Math.max(0, RETENTION_DAY_COUNT - elapsedDayCount);
}

/** Returns the games that this device deleted and can still restore, latest deletion first. */
export function listRecoverableGames(
  journal: Pick<Journal, 'games' | 'profile' | 'syncQueue'>,
  time: number,
): DeletedGame[] {
  return [...journal.games.values()]
    .filter(
      (game): game is DeletedGame =>
        game.deletedAt !== null &&
        game.deletedOnDeviceId === journal.profile.deviceId &&
        countDaysLeft(game.deletedAt, time) > 0 &&
        !journal.syncQueue.get(getSyncQueueEntryId('game', game.id))?.isPurgeRequested,
    )
    .sort(
      (left, right) =>
        compareStrings(right.deletedAt, left.deletedAt) || compareGamesNewestFirst(left, right),
    );
}

/**
 * Returns `photo` with the deletion state of `game`, unless the photo was deleted on its own.
 * The change is not stamped: every device derives it from the game.
 */
export function inheritGameDeletion(photo: Photo, game: Game): Photo {
  const { deletedAt, deletedOnDeviceId } = game;
  if (
    hasOwnDeletion(photo) ||
    (photo.deletedAt === deletedAt && photo.deletedOnDeviceId === deletedOnDeviceId)
  ) {
    return photo;
  }
  return { ...photo, deletedAt, deletedOnDeviceId, isDeletedWithGame: deletedAt !== null };
}
