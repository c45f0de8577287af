import { readdir, unlink } from '@dr.pogodin/react-native-fs';

import { removeTemporaryCopies } from '@/platform/phone/removeTemporaryCopies';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  TemporaryDirectoryPath: '/tmp/',
  exists: async () => true,
  readdir: jest.fn(),
  unlink: jest.fn(),
}));

const UUID = '3f2b8c1e-7a4d-4e9b-b6c0-5d1f2a3b4c5d';

function setOnlyEntry(directory, entryName) {
  unlink.mockClear();
  readdir.mockImplementation(async path => (path === directory ? [entryName] : []));
}

it.each([
  ['an image picked on Android', '/cache', `rn_image_picker_lib_temp_${UUID}.jpg`],
  ['an image picked on iOS', '/tmp', `${UUID.toUpperCase()}.jpg`],
  ['the directory of a picked document', '/cache', UUID],
  ['a captured view', '/cache', `bleacherbook-${UUID}.png`],
])('removes %s', async (_, directory, entryName) => {
  setOnlyEntry(directory, entryName);

  await removeTemporaryCopies();

  expect(unlink.mock.calls).toEqual([[`${directory}/${entryName}`]]);
});

it.each([
  ['a font', '/cache', 'ExponentAsset-0c890be2af0d241a2387ad2c4c16af2c.ttf'],
  ['the image cache', '/cache', 'image_manager_disk_cache'],
  ['a running download', '/tmp', 'CFNetworkDownload_aB3xYz.tmp'],
])('keeps %s', async (_, directory, entryName) => {
  setOnlyEntry(directory, entryName);

  await removeTemporaryCopies();

  expect(unlink).not.toHaveBeenCalled();
});
