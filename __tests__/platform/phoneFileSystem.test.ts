import { phoneFileSystem as fileSystem } from '@/platform/phone/phoneFileSystem';

import { createTemporaryDirectory } from '../../dev/fakes/temporaryDirectories';

// As on iOS, a missing path and an existing target are both errors.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = require('node:fs');
  const copyFile = (source, target) =>
    fs.promises.copyFile(source, target, fs.constants.COPYFILE_EXCL);
  return {
    exists: async path => fs.existsSync(path),
    getFSInfo: async () => ({ freeSpace: 134_221_824 }),
    readdir: fs.promises.readdir,
    unlink: path => fs.promises.rm(path, { recursive: true }),
    copyFile,
    moveFile: (source, target) => copyFile(source, target).then(() => fs.promises.rm(source)),
  };
});

jest.mock('expo-file-system', () => {
  const fs = require('node:fs');
  const { fileURLToPath } = require('node:url');
  return {
    File: jest.fn(uri => ({
      text: () => fs.promises.readFile(fileURLToPath(uri), 'utf8'),
      write: text => fs.writeFileSync(fileURLToPath(uri), text),
    })),
  };
});

jest.mock('expo-file-system/legacy', () => ({ getFreeDiskStorageAsync: async () => 4096 }));

let directory;

beforeEach(() => {
  directory = createTemporaryDirectory();
});

describe.each(['copyFile', 'moveFile'])('%s', operation => {
  it('replaces an existing target', async () => {
    await fileSystem.writeText(`${directory}/source`, 'new');
    await fileSystem.writeText(`${directory}/target`, 'old');
    await fileSystem[operation](`${directory}/source`, `${directory}/target`);
    expect(await fileSystem.readText(`${directory}/target`)).toBe('new');
  });

  it('keeps the target when the source is missing', async () => {
    await fileSystem.writeText(`${directory}/target`, 'old');
    await expect(
      fileSystem[operation](`${directory}/source`, `${directory}/target`),
    ).rejects.toThrow('ENOENT');
    expect(await fileSystem.readText(`${directory}/target`)).toBe('old');
  });
});

it('writes a file whose name has reserved URL characters', async () => {
  await fileSystem.writeText(`${directory}/50% #1.json`, '{}');
  expect(await fileSystem.listDirectory(directory)).toEqual(['50% #1.json']);
});

it('turns a synchronous write error into a rejection', async () => {
  await expect(fileSystem.writeText(`${directory}/missing/file`, '')).rejects.toThrow('ENOENT');
});

it('lists a missing directory as empty', async () => {
  expect(await fileSystem.listDirectory(`${directory}/missing`)).toEqual([]);
});

it('removes a missing path without an error', async () => {
  await expect(fileSystem.removePath(`${directory}/missing`)).resolves.toBeUndefined();
});

it('leaves the blocks that Android reserves out of the free space', async () => {
  expect(await fileSystem.getFreeSpace()).toBe(4096);
});
