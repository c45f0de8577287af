import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { strToU8, zipSync } from 'fflate';

import { NodeArchiver } from '../../dev/fakes/NodeArchiver';
import { createTemporaryDirectory } from '../../dev/fakes/temporaryDirectories';

const archiver = new NodeArchiver();
const options = { onProgress: () => {}, signal: new AbortController().signal };

function writeTemporaryFile(fileName, content) {
  const path = join(createTemporaryDirectory(), fileName);
  writeFileSync(path, content);
  return path;
}

function createZipBytes(entryPath) {
  return Buffer.from(zipSync({ [entryPath]: strToU8('content') }, { level: 0 }));
}

function extractBytes(bytes, outputDirectory = createTemporaryDirectory()) {
  return archiver.extractArchive(writeTemporaryFile('test.zip', bytes), outputDirectory, options);
}

it('extracts the files that it archived', async () => {
  const directory = createTemporaryDirectory();
  const archivePath = join(directory, 'test.zip');

  await archiver.createArchive([writeTemporaryFile('a.txt', 'content')], archivePath, options);
  await archiver.extractArchive(archivePath, directory, options);

  expect(readFileSync(join(directory, 'a.txt'), 'utf8')).toBe('content');
});

it('rejects a missing source file', async () => {
  const directory = createTemporaryDirectory();

  await expect(
    archiver.createArchive([join(directory, 'missing')], join(directory, 'test.zip'), options),
  ).rejects.toMatchObject({ code: 'ENOENT' });
});

it('rejects a truncated archive', async () => {
  await expect(extractBytes(createZipBytes('a.txt').subarray(0, -10))).rejects.toThrow(
    /central directory/,
  );
});

it('rejects an entry whose bytes changed', async () => {
  const bytes = createZipBytes('a.txt');
  bytes.write('X', bytes.indexOf('content'));

  await expect(extractBytes(bytes)).rejects.toThrow(/CRC-32/);
});

it('writes nothing outside the output directory', async () => {
  const directory = createTemporaryDirectory();

  await expect(extractBytes(createZipBytes('../a.txt'), join(directory, 'output'))).rejects.toThrow(
    /relative path/,
  );
  expect(existsSync(join(directory, 'a.txt'))).toBe(false);
});
