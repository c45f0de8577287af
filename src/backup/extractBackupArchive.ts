import { describeError, DISK_FULL_MESSAGE, UserFacingError } from '@/domain/errors';
import type { LongTask } from '@/domain/LongTask';
import type { ArchiveEntry } from '@/platform/Archiver';

import type { BackupContext } from './BackupContext';
import { MANIFEST_FILE_NAME } from './BackupManifest';
import { isSafePath } from './isSafePath';
import { assertFreeSpace, assertManifestSize } from './limits';

export interface ExtractedArchive {
  manifestPath: string;
  /** The absolute output path of each entry that is not a directory. */
  filePaths: ReadonlySet<string>;
}

const DAMAGED_ARCHIVE_MESSAGE =
  'The zip file is damaged or incomplete. Copy it to your phone again, or try another backup.';

/** The archiver's errors have no codes, so every failure but a full disk is reported as damage. */
function throwArchiveError(cause: unknown): never {
  const isDiskFull = describeError(cause) === DISK_FULL_MESSAGE;
  throw new UserFacingError(isDiskFull ? DISK_FULL_MESSAGE : DAMAGED_ARCHIVE_MESSAGE, { cause });
}

/** Accepts any directory depth, and any name if there is one JSON file. macOS adds `._*` metadata files. */
function findManifestEntry(entries: ArchiveEntry[]): ArchiveEntry {
  const jsonEntries = entries.filter(entry => /(^|\/)[^./][^/]*\.json$/i.test(entry.path));
  const namedEntries = jsonEntries.filter(
    entry => entry.path.split('/').at(-1) === MANIFEST_FILE_NAME,
  );
  const candidates = namedEntries.length > 0 ? namedEntries : jsonEntries;
  if (namedEntries.length > 1) {
    throw new UserFacingError('The zip file holds more than one backup. Zip each on its own.');
  }
  if (candidates.length !== 1) {
    throw new UserFacingError(
      `The zip file has no ${MANIFEST_FILE_NAME}: it’s incomplete, or isn’t a Bleacherbook backup.`,
    );
  }
  return candidates[0];
}

/** Checks the archive's paths and unpacked size, then extracts it beside `archivePath`. */
export async function extractBackupArchive(
  { archiver, fileSystem }: BackupContext['services'],
  archivePath: string,
  task: LongTask,
): Promise<ExtractedArchive> {
  const entries = await archiver.listEntries(archivePath).catch(throwArchiveError);
  if (!entries.every(entry => isSafePath(entry.path))) {
    throw new UserFacingError('A file name in the zip file points outside the backup.');
  }
  const manifestEntry = findManifestEntry(entries);
  assertManifestSize(manifestEntry.size);
  await assertFreeSpace(
    fileSystem,
    entries.reduce((sum, entry) => sum + entry.size, 0),
  );

  const outputDirectory = `${archivePath}-contents`;
  await archiver.extractArchive(archivePath, outputDirectory, task).catch(throwArchiveError);
  const getOutputPath = (entry: ArchiveEntry): string => `${outputDirectory}/${entry.path}`;
  return {
    manifestPath: getOutputPath(manifestEntry),
    filePaths: new Set(entries.filter(entry => !entry.isDirectory).map(getOutputPath)),
  };
}
