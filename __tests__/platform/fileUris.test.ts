import { fileURLToPath } from 'node:url';

import { toFilePath, toFileUri } from '@/platform/phone/fileUris';

it('encodes a path so that a URL parser reads it back', () => {
  const path = '/cache/München 100% #1?.zip';
  expect(fileURLToPath(toFileUri(path))).toBe(path);
});

it('decodes a file URI', () => {
  expect(toFilePath('file:///cache/My%20games%2B.csv')).toBe('/cache/My games+.csv');
});

it('does not decode a plain path', () => {
  expect(toFilePath('/tmp/100%20.png')).toBe('/tmp/100%20.png');
});
