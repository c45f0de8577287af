import { UserFacingError } from '@/domain/errors';
import { LongTask } from '@/domain/LongTask';
import type { FileSystem } from '@/platform/FileSystem';
import { createTemporaryDirectory } from '@/storage/temporaryFiles';

import type { BackupContext } from './BackupContext';
import type { BackupManifest } from './BackupManifest';
import { deserializeBackupManifest, NOT_A_BACKUP_MESSAGE } from './deserializeBackupManifest';
import { extractBackupArchive, type ExtractedArchive } from './extractBackupArchive';
import { assertFreeSpace, assertManifestSize } from './limits';

const ZIP_SIGNATURE = 'PK';
const UTF_16_BYTE_ORDER_MARKS = ['\xff\xfe', '\xfe\xff'];
/** Covers each record's key, index entry and sync queue entry. */
const STORED_BYTES_PER_MANIFEST_BYTE = 2;

/** A validated backup. A restore moves its images away, so it can be restored only once. */
export interface OpenedBackup {
  manifest: BackupManifest;
  /** The absolute path of each extracted image, by photo id. */
  imagePaths: ReadonlyMap<string, string>;
  /** Removes the temporary files. Never rejects. */
  removeFiles: () => Promise<void>;
}

async function readManifest(
  fileSystem: FileSystem,
  path: string,
  task: LongTask,
): Promise<BackupManifest> {
  const byteCount = await fileSystem.getFileSize(path);
  assertManifestSize(byteCount);
  await assertFreeSpace(fileSystem, byteCount * STORED_BYTES_PER_MANIFEST_BYTE);
  if (UTF_16_BYTE_ORDER_MARKS.includes(await fileSystem.readPrefix(path, 2))) {
    throw new UserFacingError('It was saved as UTF-16. Save it as UTF-8, then try again.');
  }
  // iOS rejects a file that is not UTF-8.
  const text = await fileSystem.readText(path).catch(cause => {
    throw new UserFacingError(NOT_A_BACKUP_MESSAGE, { cause });
  });
  return deserializeBackupManifest(text, task);
}

async function findImagePaths(
  fileSystem: FileSystem,
  manifest: BackupManifest,
  { manifestPath, filePaths }: ExtractedArchive,
  task: LongTask,
): Promise<Map<string, string>> {
  const directory = manifestPath.slice(0, manifestPath.lastIndexOf('/'));
  const imagePaths = new Map<string, string>();
  await task.processItems(manifest.photos, async ({ id, fileName }) => {
    const path = `${directory}/${fileName}`;
    if (fileName && filePaths.has(path) && (await fileSystem.hasPath(path))) {
      imagePaths.set(id, path);
    }
  });
  if (new Set(imagePaths.values()).size < imagePaths.size) {
    throw new UserFacingError('The file is damaged: two photos have the same file name.');
  }
  return imagePaths;
}

async function readBackupFile(
  services: BackupContext['services'],
  path: string,
  task: LongTask,
): Promise<Omit<OpenedBackup, 'removeFiles'>> {
  const { fileSystem } = services;
  if ((await fileSystem.getFileSize(path)) === 0) {
    throw new UserFacingError('The file is empty.');
  }
  if ((await fileSystem.readPrefix(path, ZIP_SIGNATURE.length)) !== ZIP_SIGNATURE) {
    return { manifest: await readManifest(fileSystem, path, task), imagePaths: new Map() };
  }
  const archive = await extractBackupArchive(services, path, task.createSubtask(0, 0.8));
  await fileSystem.removePath(path);
  const manifest = await readManifest(
    fileSystem,
    archive.manifestPath,
    task.createSubtask(0.8, 0.95),
  );
  const imagePaths = await findImagePaths(
    fileSystem,
    manifest,
    archive,
    task.createSubtask(0.95, 1),
  );
  return { manifest, imagePaths };
}

/**
 * Validates the JSON or zip file at `temporaryPath`, without changing the journal. It takes ownership
 * of that file, and leaves no temporary file if it rejects.
 */
export async function openBackup(
  services: BackupContext['services'],
  temporaryPath: string,
  task = new LongTask(),
): Promise<OpenedBackup> {
  const { fileSystem } = services;
  const ownedPaths = [temporaryPath];
  async function removeFiles(): Promise<void> {
    await Promise.all(ownedPaths.map(path => fileSystem.removePath(path).catch(console.warn)));
  }

  try {
    // If the app stops, the next launch removes this directory.
    const directory = await createTemporaryDirectory(fileSystem);
    ownedPaths.push(directory);
    const path = `${directory}/backup`;
    await fileSystem.moveFile(temporaryPath, path);
    const contents = await readBackupFile(services, path, task);
    task.assertNotAborted();
    return { ...contents, removeFiles };
  } catch (error) {
    await removeFiles();
    throw error;
  }
}
