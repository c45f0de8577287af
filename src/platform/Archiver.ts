export interface ArchiveOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
  /** Aborting it rejects the operation. */
  signal: AbortSignal;
}

export interface ArchiveEntry {
  /** Relative to the archive root, with forward slashes. */
  path: string;
  /** Uncompressed bytes. */
  size: number;
  isDirectory: boolean;
}

/** Reads and writes zip files without loading their contents into JavaScript. */
export interface Archiver {
  /** Stores each file of `sourcePaths`, uncompressed, at the archive root under its file name. */
  createArchive(sourcePaths: string[], archivePath: string, options: ArchiveOptions): Promise<void>;
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /** Rejects if the archive is damaged or an entry would leave `outputDirectory`. */
  extractArchive(
    archivePath: string,
    outputDirectory: string,
    options: ArchiveOptions,
  ): Promise<void>;
}
