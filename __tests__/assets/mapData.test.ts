import { isAscii } from 'node:buffer';

import { loadMapPage, loadTownIndex } from '@/assets/mapData';

it('keeps the map page within 2.5 MB', () => {
  expect(Buffer.byteLength(loadMapPage())).toBeLessThanOrEqual(2_500_000);
});

it('forbids requests with a content security policy', () => {
  expect(loadMapPage().slice(0, 500)).toContain(
    `"Content-Security-Policy" content="default-src 'none';`,
  );
});

it('holds the page and the town rows as ASCII', () => {
  expect(isAscii(Buffer.from(loadMapPage()))).toBe(true);
  expect(isAscii(Buffer.from(loadTownIndex().rows))).toBe(true);
});
