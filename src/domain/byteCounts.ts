export const BYTES_PER_MEGABYTE = 1e6;

/** Returns text such as "12 kB", "3.4 MB" or "1.2 GB", in the decimal units that phones display. */
export function formatByteCount(byteCount: number): string {
  const megabyteCount = byteCount / BYTES_PER_MEGABYTE;
  if (megabyteCount < 1) {
    return `${Math.ceil(byteCount / 1000)} kB`;
  }
  const [value, unit] = megabyteCount < 1000 ? [megabyteCount, 'MB'] : [megabyteCount / 1000, 'GB'];
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${unit}`;
}
