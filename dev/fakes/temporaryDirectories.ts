import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const createdDirectories: string[] = [];

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'bleacherbook-'));
  createdDirectories.push(directory);
  return directory;
}

/** Removes every directory that `createTemporaryDirectory` returned. */
export function removeTemporaryDirectories(): void {
  for (const directory of createdDirectories.splice(0)) {
    rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}
