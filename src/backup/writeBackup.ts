import { LongTask } from '@/domain/LongTask';

import type { BackupContext } from './BackupContext';
import { MANIFEST_FILE_NAME } from './BackupManifest';
import { collectImages } from './collectImages';
import { createManifest } from './createManifest';
import { assertFreeSpace, assertManifestSize } from './limits';
import { selectBackupContents, type BackupContents } from './selectBackupContents';

interface BackupRequest {
  includesPhotos: boolean;
  outputPath: string;
  /** Receives the manifest of an archive. The caller removes it. */
  temporaryDirectory: string;
}

export interface BackupSummary extends Omit<BackupContents, 'records'> {
  includesPhotos: boolean;
  byteCount: number;
  gameCount: number;
  photoCount: number;
  /** The photos whose images are in the file. */
  imageCount: number;
  missingImageCount: number;
  unreachableImageCount: number;
  damagedRecordCount: number;
}

/** Writes the manifest to `outputPath` or, if `includesPhotos`, a zip of it and the full images. */
export async function writeBackup(
  context: BackupContext,
  { includesPhotos, outputPath, temporaryDirectory }: BackupRequest,
  task = new LongTask(),
): Promise<BackupSummary> {
  const { archiver, clock, fileSystem } = context.services;
  const { repository, photoFiles } = context.storage;
  const journal = repository.getJournal();
  const time = clock.getTime();
  const { records, ...omissions } = selectBackupContents(journal);
  const images = includesPhotos
    ? await collectImages(context, records.photos, task.createSubtask(0, 0.3))
    : null;
  const { manifest, damagedRecordCount } = await createManifest(
    { records, profile: journal.profile, archivedPhotos: images?.photos ?? null, time },
    images ? task.createSubtask(0.3, 0.4) : task,
  );

  const json = JSON.stringify(manifest);
  const archiveByteCount = images ? json.length + images.byteCount : 0;
  await assertFreeSpace(fileSystem, json.length + archiveByteCount);
  const manifestPath = images ? `${temporaryDirectory}/${MANIFEST_FILE_NAME}` : outputPath;
  await fileSystem.writeText(manifestPath, json);
  // The limit applies to UTF-8 bytes, of which there can be more than `json.length`.
  assertManifestSize(await fileSystem.getFileSize(manifestPath));

  if (images) {
    const imagePaths = images.photos.map(photo => photoFiles.getPath(photo, 'full'));
    await archiver.createArchive(
      [manifestPath, ...imagePaths],
      outputPath,
      task.createSubtask(0.4, 1),
    );
  }
  task.assertNotAborted();
  return {
    ...omissions,
    includesPhotos,
    byteCount: await fileSystem.getFileSize(outputPath),
    gameCount: manifest.games.length,
    photoCount: manifest.photos.length,
    imageCount: manifest.photos.filter(photo => photo.fileName).length,
    missingImageCount: images?.missingImageCount ?? 0,
    unreachableImageCount: images?.unreachableImageCount ?? 0,
    damagedRecordCount,
  };
}
