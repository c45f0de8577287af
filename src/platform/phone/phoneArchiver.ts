import {
  cancel,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

import type { ArchiveOptions, Archiver } from '../Archiver';
import { phoneFileSystem } from './phoneFileSystem';

/**
 * Settles only after native code has stopped, so the caller can remove partial output. The
 * library's own `signal` option rejects while native code is still writing.
 */
async function runOperation(
  startOperation: () => Promise<unknown>,
  { onProgress, signal }: ArchiveOptions,
): Promise<void> {
  assertNotAborted(signal);
  const subscription = subscribe(event => onProgress(event.progress));
  signal.addEventListener('abort', cancel);
  try {
    await startOperation();
  } finally {
    signal.removeEventListener('abort', cancel);
    subscription.remove();
  }
  assertNotAborted(signal);
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The archive operation was aborted by its signal');
  }
}

export const phoneArchiver: Archiver = {
  async createArchive(sourcePaths, archivePath, { onProgress, signal }) {
    // Android appends to an existing archive.
    await phoneFileSystem.removePath(archivePath);
    // Both platforms emit one event at the start and one per file, but Android's value is always 1.
    let eventCount = 0;
    await runOperation(() => zip(sourcePaths, archivePath, NO_COMPRESSION), {
      onProgress: () => onProgress(Math.min(eventCount++ / sourcePaths.length, 1)),
      signal,
    });
  },
  listEntries: archivePath => listContents(archivePath),
  extractArchive: (archivePath, outputDirectory, options) =>
    runOperation(() => unzip(archivePath, outputDirectory), options),
};
