import { BYTES_PER_MEGABYTE, formatByteCount } from '@/domain/byteCounts';
import { UserFacingError } from '@/domain/errors';
import type { FileSystem } from '@/platform/FileSystem';

const MAX_MANIFEST_BYTE_COUNT = 100 * BYTES_PER_MEGABYTE;
/** Room for zip headers, kept small so that a nearly full phone can still back up its records. */
const RESERVED_BYTE_COUNT = 2 * BYTES_PER_MEGABYTE;

export function assertManifestSize(byteCount: number): void {
  if (byteCount > MAX_MANIFEST_BYTE_COUNT) {
    const limit = formatByteCount(MAX_MANIFEST_BYTE_COUNT);
    throw new UserFacingError(`It’s too large. The limit is ${limit}, not counting photos.`);
  }
}

export async function assertFreeSpace(fileSystem: FileSystem, byteCount: number): Promise<void> {
  const requiredByteCount = byteCount + RESERVED_BYTE_COUNT;
  const freeByteCount = await fileSystem.getFreeSpace();
  if (requiredByteCount > freeByteCount) {
    throw new UserFacingError(
      `It needs ${formatByteCount(requiredByteCount)} of free space, and your phone has ` +
        `${formatByteCount(freeByteCount)}. Free some up, then try again.`,
    );
  }
}
