import { createStore, delMany, entries, set, type UseStore } from 'idb-keyval';

import type { FileSystem } from '@/platform/FileSystem';

/** An image view fails to load this, as it does a missing file. */
const MISSING_FILE_URI = 'data:,';

/** Keeps one blob per path in IndexedDB. A directory exists while it contains a file. */
export class BrowserFileSystem implements FileSystem {
  readonly documentsDirectory = '/documents';
  readonly cacheDirectory = '/cache';
  private readonly objectUrls = new WeakMap<Blob, string>();

  static async open(deviceName: string): Promise<BrowserFileSystem> {
    const store = createStore(`${deviceName}-files`, 'files');
    return new BrowserFileSystem(store, new Map(await entries<string, Blob>(store)));
  }

  private constructor(
    private readonly store: UseStore,
    private readonly blobs: Map<string, Blob>,
  ) {}

  readBlob(path: string): Blob {
    const blob = this.blobs.get(path);
    if (!blob) {
      throw new Error(`No file at path ${path}`);
    }
    return blob;
  }

  async writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, this.store);
    this.blobs.set(path, blob);
  }

  /** Writes `blob` to a new path in `cacheDirectory` that ends with `fileName`, and returns it. */
  async writeTemporaryFile(fileName: string, blob: Blob): Promise<string> {
    const path = `${this.cacheDirectory}/${crypto.randomUUID()}-${fileName}`;
    await this.writeBlob(path, blob);
    return path;
  }

  getFileUri(path: string): string {
    const blob = this.blobs.get(path);
    if (!blob) {
      return MISSING_FILE_URI;
    }
    const objectUrl = this.objectUrls.get(blob) ?? URL.createObjectURL(blob);
    this.objectUrls.set(blob, objectUrl);
    return objectUrl;
  }

  async hasPath(path: string): Promise<boolean> {
    return this.blobs.has(path) || this.findDescendantPaths(path).length > 0;
  }

  async createDirectory(): Promise<void> {}

  async listDirectory(path: string): Promise<string[]> {
    const entryNames = this.findDescendantPaths(path).map(
      descendantPath => descendantPath.slice(path.length + 1).split('/')[0],
    );
    return [...new Set(entryNames)];
  }

  async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    await this.writeBlob(targetPath, this.readBlob(sourcePath));
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    await this.copyFile(sourcePath, targetPath);
    await this.removePath(sourcePath);
  }

  async removePath(path: string): Promise<void> {
    const removedPaths = [path, ...this.findDescendantPaths(path)];
    await delMany(removedPaths, this.store);
    removedPaths.forEach(removedPath => this.blobs.delete(removedPath));
  }

  async getFileSize(path: string): Promise<number> {
    return this.readBlob(path).size;
  }

  async getFreeSpace(): Promise<number> {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  }

  async readBytes(path: string): Promise<Uint8Array> {
    return new Uint8Array(await this.readBlob(path).arrayBuffer());
  }

  async readPrefix(path: string, byteCount: number): Promise<string> {
    const buffer = await this.readBlob(path).slice(0, byteCount).arrayBuffer();
    return String.fromCharCode(...new Uint8Array(buffer));
  }

  async readText(path: string): Promise<string> {
    return this.readBlob(path).text();
  }

  writeText(path: string, text: string): Promise<void> {
    return this.writeBlob(path, new Blob([text]));
  }

  private findDescendantPaths(directory: string): string[] {
    return [...this.blobs.keys()].filter(path => path.startsWith(`${directory}/`));
  }
}
