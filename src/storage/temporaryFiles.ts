import { createRandomId } from '@/domain/ids';
import type { FileSystem } from '@/platform/FileSystem';

function getTemporaryRoot(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/temporary`;
}

/** Creates an empty directory that lasts until the next launch at most, and returns its path. */
export async function createTemporaryDirectory(fileSystem: FileSystem): Promise<string> {
  const path = `${getTemporaryRoot(fileSystem)}/${createRandomId()}`;
  await fileSystem.createDirectory(path);
  return path;
}

export function removeTemporaryDirectories(fileSystem: FileSystem): Promise<void> {
  return fileSystem.removePath(getTemporaryRoot(fileSystem));
}
