import { unzipSync, zipSync, type Zippable } from 'fflate';

import type { ArchiveEntry, Archiver } from '@/platform/Archiver';

import { getFileName } from './browserFiles';
import type { BrowserFileSystem } from './BrowserFileSystem';

/** Holds a whole archive in memory, and reports no progress. */
export class BrowserArchiver implements Archiver {
  constructor(private readonly fileSystem: BrowserFileSystem) {}

  async createArchive(sourcePaths: string[], archivePath: string): Promise<void> {
    const files: Zippable = {};
    for (const sourcePath of sourcePaths) {
      files[getFileName(sourcePath)] = await this.fileSystem.readBytes(sourcePath);
    }
    await this.writeBytes(archivePath, zipSync(files, { level: 0 }));
  }

  async listEntries(archivePath: string): Promise<ArchiveEntry[]> {
    const files = await this.readArchive(archivePath);
    return files.map(([path, bytes]) => ({
      path,
      size: bytes.length,
      isDirectory: path.endsWith('/'),
    }));
  }

  async extractArchive(archivePath: string, outputDirectory: string): Promise<void> {
    for (const [path, bytes] of await this.readArchive(archivePath)) {
      if (path.split('/').includes('..')) {
        throw new Error(`Entry ${path} leaves outputDirectory ${outputDirectory}`);
      }
      if (!path.endsWith('/')) {
        await this.writeBytes(`${outputDirectory}/${path}`, bytes);
      }
    }
  }

  private async readArchive(archivePath: string): Promise<[string, Uint8Array][]> {
    return Object.entries(unzipSync(await this.fileSystem.readBytes(archivePath)));
  }

  private writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    return this.fileSystem.writeBlob(path, new Blob([new Uint8Array(bytes)]));
  }
}
