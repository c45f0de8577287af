import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import * as yauzl from 'yauzl';
import * as yazl from 'yazl';

import type { ArchiveEntry, ArchiveOptions, Archiver } from '@/platform/Archiver';

const openZipFile = promisify<string, yauzl.Options, yauzl.ZipFile>(yauzl.open);

/** Rejects, before calling `processEntries`, if the archive is truncated or has an unsafe path. */
async function readArchive<Result>(
  archivePath: string,
  processEntries: (entries: yauzl.Entry[], zipFile: yauzl.ZipFile) => Promise<Result>,
): Promise<Result> {
  const zipFile = await openZipFile(archivePath, { autoClose: false, lazyEntries: true });
  try {
    const entries: yauzl.Entry[] = [];
    zipFile.on('entry', entry => {
      entries.push(entry);
      zipFile.readEntry();
    });
    zipFile.readEntry();
    await once(zipFile, 'end');
    return await processEntries(entries, zipFile);
  } finally {
    zipFile.close();
  }
}

function isDirectory(entry: yauzl.Entry): boolean {
  return entry.fileName.endsWith('/');
}

async function extractFile(
  zipFile: yauzl.ZipFile,
  entry: yauzl.Entry,
  outputPath: string,
  signal: AbortSignal,
): Promise<void> {
  async function* verifyChecksum(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    let checksum = 0;
    for await (const chunk of chunks) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (checksum !== entry.crc32) {
      throw new Error(`Entry ${entry.fileName} has CRC-32 ${checksum}; expected ${entry.crc32}`);
    }
  }

  await mkdir(dirname(outputPath), { recursive: true });
  const source = await promisify<yauzl.Entry, Readable>(zipFile.openReadStream).call(
    zipFile,
    entry,
  );
  await pipeline(verifyChecksum(source), createWriteStream(outputPath), { signal });
}

/** Streams real zip files, with constant memory use. */
export class NodeArchiver implements Archiver {
  async createArchive(
    sourcePaths: string[],
    archivePath: string,
    { onProgress, signal }: ArchiveOptions,
  ): Promise<void> {
    const zipFile = new yazl.ZipFile();
    const output = createWriteStream(archivePath);
    zipFile.on('error', error => output.destroy(error));
    for (const sourcePath of sourcePaths) {
      zipFile.addFile(sourcePath, basename(sourcePath), { compress: false });
    }
    zipFile.end();
    onProgress(0);
    await pipeline(zipFile.outputStream, output, { signal });
    onProgress(1);
  }

  listEntries(archivePath: string): Promise<ArchiveEntry[]> {
    return readArchive(archivePath, async entries =>
      entries.map(entry => ({
        path: entry.fileName,
        size: entry.uncompressedSize,
        isDirectory: isDirectory(entry),
      })),
    );
  }

  extractArchive(
    archivePath: string,
    outputDirectory: string,
    { onProgress, signal }: ArchiveOptions,
  ): Promise<void> {
    return readArchive(archivePath, async (entries, zipFile) => {
      const fileEntries = entries.filter(entry => !isDirectory(entry));
      for (const [index, entry] of fileEntries.entries()) {
        await extractFile(zipFile, entry, join(outputDirectory, entry.fileName), signal);
        onProgress((index + 1) / fileEntries.length);
      }
    });
  }
}
