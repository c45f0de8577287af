import { accessSync } from 'node:fs';

import type { ShareSheet } from '@/platform/ShareSheet';

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: { path: string; mimeType: string }[] = [];
  readonly sharedTexts: string[] = [];
  shouldCancel = false;

  async shareFile(path: string, mimeType: string): Promise<boolean> {
    accessSync(path);
    if (!this.shouldCancel) {
      this.sharedFiles.push({ path, mimeType });
    }
    return !this.shouldCancel;
  }

  async shareText(text: string): Promise<boolean> {
    if (!this.shouldCancel) {
      this.sharedTexts.push(text);
    }
    return !this.shouldCancel;
  }
}
