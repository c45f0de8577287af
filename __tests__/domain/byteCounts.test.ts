import { formatByteCount } from '@/domain/byteCounts';

it.each([
  [1, '1 kB'],
  [3_440_000, '3.4 MB'],
  [100e6, '100 MB'],
  [1.2e9, '1.2 GB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
