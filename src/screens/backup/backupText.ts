import type { BackupEstimate } from '@/backup/estimateBackup';
import type { BackupSummary } from '@/backup/writeBackup';
import { formatByteCount } from '@/domain/byteCounts';
import { formatCount } from '@/domain/text';

export function describeArchive(estimate: BackupEstimate | null): string {
  const description = 'A zip file that opens on any computer.';
  if (!estimate) {
    return description;
  }
  const { manifestByteCount, imageByteCount, downloadCount } = estimate;
  const size = formatByteCount(manifestByteCount + imageByteCount);
  const downloads =
    downloadCount > 0 ? `, plus ${formatCount(downloadCount, 'photo')} to download` : '';
  return `${description}\nAbout ${size}${downloads}.`;
}

export function describeManifest(estimate: BackupEstimate | null): string {
  const size = estimate ? `\nAbout ${formatByteCount(estimate.manifestByteCount)}.` : '';
  return `Games, notes and favourites in one small file.${size}`;
}

/** Returns a sentence for each thing that belongs in the backup and is absent from it. */
export function listBackupWarnings(summary: BackupSummary): string[] {
  const { unreachableImageCount, missingImageCount, damagedRecordCount } = summary;
  return [
    unreachableImageCount > 0 &&
      `${formatCount(unreachableImageCount, 'photo')} couldn’t be downloaded. Back up again when you’re online and signed in.`,
    missingImageCount > 0 &&
      `${formatCount(missingImageCount, 'photo is', 'photos are')} missing from this phone.`,
    damagedRecordCount > 0 &&
      `${formatCount(damagedRecordCount, 'damaged entry was', 'damaged entries were')} left out. Keep your older backups.`,
  ].filter(sentence => sentence !== false);
}

/** Returns a phrase for each thing that the backup leaves out by design. */
export function listBackupOmissions(summary: BackupSummary): string[] {
  const { includesPhotos, photoCount, deletedGameCount, foreignGameCount, foreignPhotoCount } =
    summary;
  return [
    !includesPhotos && photoCount > 0 && `${formatCount(photoCount, 'photo')}, as you chose`,
    deletedGameCount > 0 && formatCount(deletedGameCount, 'deleted game'),
    foreignGameCount > 0 &&
      `${formatCount(foreignGameCount, 'game')} that other people logged in their collections`,
    foreignPhotoCount > 0 &&
      `${formatCount(foreignPhotoCount, 'photo')} that other people added to their collections`,
  ].filter(phrase => phrase !== false);
}
