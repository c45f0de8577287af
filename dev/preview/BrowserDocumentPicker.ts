import type { DocumentPicker, PickedDocument } from '@/platform/DocumentPicker';

import { chooseFiles, downloadBlob, getFileName } from './browserFiles';
import type { BrowserFileSystem } from './BrowserFileSystem';

export class BrowserDocumentPicker implements DocumentPicker {
  constructor(private readonly fileSystem: BrowserFileSystem) {}

  async pickDocument(): Promise<PickedDocument | null> {
    const [file] = await chooseFiles();
    if (!file) {
      return null;
    }
    return { path: await this.fileSystem.writeTemporaryFile(file.name, file), fileName: file.name };
  }

  async saveDocument(path: string): Promise<boolean> {
    downloadBlob(this.fileSystem.readBlob(path), getFileName(path));
    return true;
  }
}
