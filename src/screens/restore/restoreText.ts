import type { ReplaceLosses } from '@/backup/countReplaceLosses';
import type { RestoreSummary } from '@/backup/RestoreSummary';
import { formatCount } from '@/domain/text';

export function describeReplaceLosses(losses: ReplaceLosses): string {
  const { gameCount, photoCount, recentlyDeletedPhotoCount, unsentChangeCount } = losses;
  const removals = [
    gameCount > 0 && formatCount(gameCount, 'game'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ].filter(Boolean);
  const lostPhotos =
    recentlyDeletedPhotoCount > 0
      ? `, which loses ${formatCount(recentlyDeletedPhotoCount, 'photo')}`
      : '';
  return [
    'This phone’s journal goes back to how it was when the backup was made.',
    removals.length > 0 && `That removes ${removals.join(' and ')} not in the backup.`,
    losses.hasRecentlyDeletedGames && `Recently Deleted is emptied${lostPhotos}.`,
    unsentChangeCount > 0 &&
      `${formatCount(unsentChangeCount, 'change')} waiting to sync will be discarded.`,
    losses.hasAccount &&
      'Nothing is deleted from your account: its other games, photos and newer edits return when it next syncs.',
    'This can’t be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns a sentence for each result of a restore that its counts do not explain. */
export function listRestoreNotes(summary: RestoreSummary): string[] {
  const { recentlyDeletedGameCount, unrecoverableGameCount, filledImageCount, missingImageCount } =
    summary;
  return [
    recentlyDeletedGameCount > 0 &&
      `${formatCount(recentlyDeletedGameCount, 'game that you deleted is', 'games that you deleted are')} still in Recently Deleted, ready to restore.`,
    unrecoverableGameCount > 0 &&
      `${formatCount(unrecoverableGameCount, 'game')} deleted for good or on another phone stayed deleted. Replace brings such games back.`,
    filledImageCount > 0 &&
      `${formatCount(filledImageCount, 'missing photo is', 'missing photos are')} back.`,
    missingImageCount > 0 &&
      `${formatCount(missingImageCount, 'photo isn’t', 'photos aren’t')} on this phone. Merge a backup with photos to fill the gaps.`,
  ].filter(sentence => sentence !== false);
}
