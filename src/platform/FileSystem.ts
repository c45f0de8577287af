/** File access. Every path is absolute, unescaped and has no URI scheme or trailing slash. */
export interface FileSystem {
  /** Permanent storage. Its value can change between launches, so it is never stored. */
  readonly documentsDirectory: string;
  /** Storage that the operating system may empty while the app is not running. */
  readonly cacheDirectory: string;
  /** Returns the URI with which an image view or encoder opens `path`. */
  getFileUri(path: string): string;
  hasPath(path: string): Promise<boolean>;
  /** Creates `path` and its parents. Succeeds if it exists. */
  createDirectory(path: string): Promise<void>;
  /** Returns the entry names in `path`, or an empty array if it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Replaces `targetPath` if it exists. Its parent directory must exist. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Replaces `targetPath` if it exists. Its parent directory must exist. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file, or a directory with its contents. Succeeds if `path` does not exist. */
  removePath(path: string): Promise<void>;
  /** Returns the size in bytes. */
  getFileSize(path: string): Promise<number>;
  /** Returns the bytes that the app can still write to the volume of `documentsDirectory`. */
  getFreeSpace(): Promise<number>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Reads at most the first `byteCount` bytes, as one character per byte. */
  readPrefix(path: string, byteCount: number): Promise<string>;
  /** Reads UTF-8. */
  readText(path: string): Promise<string>;
  /** Writes UTF-8, replacing `path` if it exists. Its parent directory must exist. */
  writeText(path: string, text: string): Promise<void>;
}
