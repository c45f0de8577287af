import { truncateSync, writeFileSync } from 'node:fs';

import { strToU8, unzipSync, zipSync } from 'fflate';

import { openBackup } from '@/backup/openBackup';

import {
  createAbortingTask,
  createDevice,
  listTemporaryFiles,
  pickContent,
  readContents,
  restoreContent,
  saveBackup,
} from '../support/backupSteps';
import { buildGame, buildPhoto } from '../support/recordFactories';

let source;
let archive;
let files;
let device;

beforeAll(async () => {
  const game = buildGame();
  const photos = ['first', 'second'].map(id => buildPhoto(game.id, { id }));
  source = await createDevice({ game: [game], photo: photos });
  archive = (await saveBackup(source)).content;
  files = unzipSync(archive);
});

beforeEach(async () => {
  device = await createDevice();
});

function zipWithEditedManifest(editText) {
  const text = editText(Buffer.from(files['manifest.json']).toString());
  return zipSync({ ...files, 'manifest.json': strToU8(text) });
}

async function expectRefusal(openFile, cause) {
  const { keyValueStorage, fileSystem } = device.services;
  const { writeCount } = keyValueStorage;
  await expect(openFile()).rejects.toThrow(cause);
  expect(keyValueStorage.writeCount).toBe(writeCount);
  expect([...fileSystem.listDocumentFiles(), ...listTemporaryFiles(device.services)]).toEqual([]);
}

function stubEntrySizes(sizes) {
  const { archiver } = device.services;
  archiver.listEntries = async () =>
    Object.entries(sizes).map(([path, size]) => ({ path, size, isDirectory: false }));
  archiver.extractArchive = jest.fn();
}

it.each([
  [
    'zipped again on a Mac',
    () =>
      zipSync({
        __MACOSX: { 'My backup': { '._manifest.json': strToU8('attributes') } },
        'My backup': { ...files, '.DS_Store': strToU8('view settings') },
      }),
  ],
  ['saved with a byte order mark', () => zipWithEditedManifest(text => `\ufeff${text}`)],
  [
    'rearranged, with its manifest renamed',
    () => {
      const { 'manifest.json': manifest, ...images } = unzipSync(
        zipWithEditedManifest(text => text.replaceAll('"fileName":"', '"fileName":"images/')),
      );
      return zipSync({ 'journal.json': manifest, images });
    },
  ],
])('restores an archive that was %s', async (_, createContent) => {
  await restoreContent(device, createContent(), 'replace');
  expect(readContents(device)).toEqual(readContents(source));
});

it('reads a JSON file that is named like a zip', async () => {
  device.services.documentPicker.enqueueContent('backup.zip', files['manifest.json']);
  expect((await device.actions.pickBackup()).manifest.games).toHaveLength(1);
});

it('does not take a directory for an image', async () => {
  const content = zipSync({
    'manifest.json': files['manifest.json'],
    'first.jpg': { a: strToU8('a') },
  });
  expect((await pickContent(device, content)).imagePaths.size).toBe(0);
});

it.each([
  ['an empty file', () => '', 'The file is empty.'],
  ['a picture', () => files['first.jpg'], 'isn’t a Bleacherbook backup'],
  ['UTF-16 text', () => Buffer.from('\ufeff{}', 'utf16le'), 'Save it as UTF-8'],
  ['a truncated archive', () => archive.subarray(0, -40), 'zip file is damaged or incomplete'],
  [
    'an archive with a corrupted image',
    () => Buffer.from(archive.toString('latin1').replace('.heic', '.oops'), 'latin1'),
    'zip file is damaged or incomplete',
  ],
  ['an archive of other files', () => zipSync({ 'a.txt': strToU8('a') }), 'has no manifest.json'],
  ['an archive of two backups', () => zipSync({ a: files, b: files }), 'more than one backup'],
  [
    'two photos with one file name',
    () => zipWithEditedManifest(text => text.replace('"second.jpg"', '"first.jpg"')),
    'two photos have the same file name',
  ],
])('refuses %s and leaves no trace', (_, createContent, cause) =>
  expectRefusal(() => pickContent(device, createContent()), cause),
);

it.each(['"id":"first', '"fileName":"first', '"localUri":"photos'])(
  'refuses a parent directory in a photo’s %s',
  field => {
    const content = zipWithEditedManifest(text =>
      text.replace(field, field.replace(':"', ':"../')),
    );
    return expectRefusal(() => pickContent(device, content), 'There’s a problem with photo 1');
  },
);

it('does not call an archive damaged when the disk fills up during extraction', () => {
  device.services.archiver.extractArchive = () => Promise.reject(new Error('write: ENOSPC'));
  return expectRefusal(() => pickContent(device, archive), 'out of storage space');
});

it('leaves no trace when cancelled', () =>
  expectRefusal(() => pickContent(device, archive, createAbortingTask(0.8)), /abort/));

it('refuses a manifest above 100 MB without reading it', async () => {
  const { fileSystem } = device.services;
  const path = `${fileSystem.cacheDirectory}/large.json`;
  writeFileSync(path, '{');
  truncateSync(path, 100e6 + 1);
  fileSystem.failOperation('readText');
  await expectRefusal(() => openBackup(device.services, path), 'The limit is 100 MB');
});

it.each([
  [{ 'manifest.json': 100e6 + 1 }, 'The limit is 100 MB'],
  [{ 'manifest.json': 1, 'a.jpg': 40e9, 'b.jpg': 40e9 }, 'It needs 80 GB of free space'],
  [{ 'manifest.json': 1, '../a.jpg': 1 }, 'points outside the backup'],
])('refuses the entries %j without extracting them', async (sizes, cause) => {
  stubEntrySizes(sizes);
  await expectRefusal(() => pickContent(device, archive), cause);
  expect(device.services.archiver.extractArchive).not.toHaveBeenCalled();
});
