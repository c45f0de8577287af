import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import type { DocumentPicker, PickedDocument } from '@/platform/DocumentPicker';
import type { FileSystem } from '@/platform/FileSystem';

import { createTemporaryDirectory } from './temporaryDirectories';

/** Picks the queued files in order, then reports that the user cancelled. */
export class FakeDocumentPicker implements DocumentPicker {
  /** Each `path` is a copy outside the app's directories. */
  readonly savedDocuments: { path: string; fileName: string; mimeType: string }[] = [];
  shouldCancelSave = false;
  private readonly queuedPaths: string[] = [];

  constructor(private readonly fileSystem: FileSystem) {}

  enqueueFile(path: string): void {
    this.queuedPaths.push(path);
  }

  enqueueContent(fileName: string, content: string | Uint8Array): void {
    const path = join(createTemporaryDirectory(), fileName);
    writeFileSync(path, content);
    this.enqueueFile(path);
  }

  async pickDocument(): Promise<PickedDocument | null> {
    const sourcePath = this.queuedPaths.shift();
    if (sourcePath === undefined) {
      return null;
    }
    const fileName = basename(sourcePath);
    const path = join(this.fileSystem.cacheDirectory, `${randomUUID()}-${fileName}`);
    await copyFile(sourcePath, path);
    return { path, fileName };
  }

  async saveDocument(sourcePath: string, mimeType: string): Promise<boolean> {
    if (this.shouldCancelSave) {
      return false;
    }
    const fileName = basename(sourcePath);
    const path = join(createTemporaryDirectory(), fileName);
    await copyFile(sourcePath, path);
    this.savedDocuments.push({ path, fileName, mimeType });
    return true;
  }
}
