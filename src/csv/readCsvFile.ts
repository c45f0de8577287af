import { UserFacingError } from '@/domain/errors';
import { LongTask } from '@/domain/LongTask';
import type { FileSystem } from '@/platform/FileSystem';

import { assertByteCount } from './csvLimits';

/** The phone's `TextDecoder` is written in JavaScript, so a whole file would block the UI. */
const CHUNK_BYTE_COUNT = 8192;

function* decodeUtf8(bytes: Uint8Array): Generator<number, string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const chunks: string[] = [];
  for (let startIndex = 0; startIndex < bytes.length; startIndex += CHUNK_BYTE_COUNT) {
    const endIndex = startIndex + CHUNK_BYTE_COUNT;
    try {
      chunks.push(
        decoder.decode(bytes.subarray(startIndex, endIndex), { stream: endIndex < bytes.length }),
      );
    } catch {
      throw new UserFacingError(
        'It isn’t a UTF-8 text file. In your spreadsheet app, save the sheet as “CSV UTF-8”, then choose that file.',
      );
    }
    yield startIndex / bytes.length;
  }
  return chunks.join('');
}

/** Rejects, before reading it, a file that exceeds the size limit. */
export async function readCsvFile(
  fileSystem: Pick<FileSystem, 'getFileSize' | 'readBytes'>,
  path: string,
  task = new LongTask(),
): Promise<string> {
  assertByteCount(await fileSystem.getFileSize(path));
  return task.runSteps(decodeUtf8(await fileSystem.readBytes(path)));
}
