import * as fs from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileSystem } from '@/platform/FileSystem';

import { createTemporaryDirectory } from './temporaryDirectories';

type FileOperation = Exclude<
  keyof FileSystem,
  'documentsDirectory' | 'cacheDirectory' | 'getFileUri'
>;

/** Real files in a temporary directory. Synchronous calls keep the order of events deterministic. */
export class FakeFileSystem implements FileSystem {
  documentsDirectory = createTemporaryDirectory();
  readonly cacheDirectory = createTemporaryDirectory();
  /** Bytes that `getFreeSpace` reports. Writing or copying a larger file rejects with ENOSPC. */
  freeSpace = 64 * 1024 ** 3;
  private readonly failures = new Map<FileOperation, { successCount: number; error: Error }>();

  /** Lets `successCount` more calls of `operation` succeed, then rejects it until `clearFailures`. */
  failOperation(
    operation: FileOperation,
    { successCount = 0, error = new Error(`Injected ${operation} failure`) } = {},
  ): void {
    this.failures.set(operation, { successCount, error });
  }

  clearFailures(): void {
    this.failures.clear();
  }

  /** Moves the documents to a new absolute path, as an iOS update does. */
  relocateDocumentsDirectory(): void {
    const newDirectory = join(createTemporaryDirectory(), 'Documents');
    fs.renameSync(this.documentsDirectory, newDirectory);
    this.documentsDirectory = newDirectory;
  }

  /** Returns the sorted relative paths of all files under `documentsDirectory`. */
  listDocumentFiles(): string[] {
    return fs
      .readdirSync(this.documentsDirectory, { recursive: true, encoding: 'utf8' })
      .filter(path => fs.statSync(join(this.documentsDirectory, path)).isFile())
      .sort();
  }

  getFileUri(path: string): string {
    return pathToFileURL(path).href;
  }

  async hasPath(path: string): Promise<boolean> {
    this.beginOperation('hasPath');
    return fs.existsSync(path);
  }

  async createDirectory(path: string): Promise<void> {
    this.beginOperation('createDirectory');
    fs.mkdirSync(path, { recursive: true });
  }

  async listDirectory(path: string): Promise<string[]> {
    this.beginOperation('listDirectory');
    return fs.existsSync(path) ? [...fs.readdirSync(path)] : [];
  }

  async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    this.beginOperation('copyFile');
    this.assertFreeSpace(fs.statSync(sourcePath).size);
    fs.copyFileSync(sourcePath, targetPath);
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    this.beginOperation('moveFile');
    fs.renameSync(sourcePath, targetPath);
  }

  async removePath(path: string): Promise<void> {
    this.beginOperation('removePath');
    fs.rmSync(path, { recursive: true, force: true });
  }

  async getFileSize(path: string): Promise<number> {
    this.beginOperation('getFileSize');
    return fs.statSync(path).size;
  }

  async getFreeSpace(): Promise<number> {
    this.beginOperation('getFreeSpace');
    return this.freeSpace;
  }

  async readBytes(path: string): Promise<Uint8Array> {
    this.beginOperation('readBytes');
    return new Uint8Array(fs.readFileSync(path));
  }

  async readPrefix(path: string, byteCount: number): Promise<string> {
    this.beginOperation('readPrefix');
    const buffer = Buffer.alloc(byteCount);
    const descriptor = fs.openSync(path, 'r');
    const readByteCount = fs.readSync(descriptor, buffer);
    fs.closeSync(descriptor);
    return buffer.toString('latin1', 0, readByteCount);
  }

  async readText(path: string): Promise<string> {
    this.beginOperation('readText');
    return fs.readFileSync(path, 'utf8');
  }

  async writeText(path: string, text: string): Promise<void> {
    this.beginOperation('writeText');
    this.assertFreeSpace(Buffer.byteLength(text));
    fs.writeFileSync(path, text);
  }

  private beginOperation(operation: FileOperation): void {
    const failure = this.failures.get(operation);
    if (!failure) {
      return;
    }
    if (failure.successCount === 0) {
      throw failure.error;
    }
    failure.successCount -= 1;
  }

  private assertFreeSpace(byteCount: number): void {
    if (byteCount > this.freeSpace) {
      const message = `ENOSPC: no space left on device for byteCount ${byteCount}`;
      throw Object.assign(new Error(message), { code: 'ENOSPC' });
    }
  }
}
