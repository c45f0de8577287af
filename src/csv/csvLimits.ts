import { BYTES_PER_MEGABYTE, formatByteCount } from '@/domain/byteCounts';
import { UserFacingError } from '@/domain/errors';
import { formatCount } from '@/domain/text';

const MAX_BYTE_COUNT = 10 * BYTES_PER_MEGABYTE;
const MAX_ROW_COUNT = 20_000;

function createLimitError(limit: string): UserFacingError {
  return new UserFacingError(
    `It’s over the limit of ${limit}. Split the sheet and import each part.`,
  );
}

export function assertByteCount(byteCount: number): void {
  if (byteCount > MAX_BYTE_COUNT) {
    throw createLimitError(formatByteCount(MAX_BYTE_COUNT));
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw createLimitError(formatCount(MAX_ROW_COUNT, 'row'));
  }
}
