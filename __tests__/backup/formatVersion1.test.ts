// The fixtures are files as format version 1 wrote them. Every later release must read them unchanged.
import { unzipSync } from 'fflate';

import { createDevice, readContents, readFixture, restoreContent } from '../support/backupSteps';

const MANIFEST = JSON.parse(readFixture('backup/version1.json'));

async function restoreFixture(fileName) {
  const device = await createDevice();
  await restoreContent(device, readFixture(`backup/${fileName}`), 'replace');
  return readContents(device);
}

it.each(['version1.json', 'version1.zip'])('restores every record of %s', async fileName => {
  const contents = await restoreFixture(fileName);
  for (const listName of ['games', 'teams', 'leagues', 'venues', 'attendance']) {
    expect([...contents[listName].values()]).toMatchObject(MANIFEST[listName]);
  }
  expect([...contents.collections.values()]).toMatchObject([
    { name: 'My games', ownerUserId: null, isDefault: true },
    { name: 'Road trips', ownerUserId: 'user-2' },
  ]);
  expect([...contents.photos.values()]).toMatchObject([
    { id: 'stand', gameId: 'cup-final', isFavorite: true, takenAt: '2026-05-30T14:05:00.000Z' },
    { id: 'ticket', gameId: 'cup-final', isTicket: true },
  ]);
  expect(contents.birthday).toBe('1980-02-29');
});

it.each(['stand', 'ticket'])('restores the bytes of the image %s', async photoId => {
  const { photos } = await restoreFixture('version1.zip');
  const image = unzipSync(readFixture('backup/version1.zip'))[`${photoId}.jpg`];
  expect(photos.get(photoId).image).toBe(Buffer.from(image).toString('latin1'));
});
