import { existsSync } from 'node:fs';
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';

import { ConnectionError, RefusedError } from '@/api/cloudErrors';
import type { MediaStore } from '@/api/MediaStore';

/** Read at each request, so a test can change it while the app runs. */
export interface FakeMediaBehavior {
  outcome: 'succeed' | 'fail' | 'refuse';
  delayMs: number;
}

/** Keeps one collection's images in a local directory. */
export class FakeMediaStore implements MediaStore {
  constructor(
    private readonly directory: string,
    private readonly behavior: FakeMediaBehavior,
  ) {}

  async put(mediaId: string, filePath: string): Promise<void> {
    await this.beginRequest();
    await cp(filePath, this.getPath(mediaId), { force: false });
  }

  getUrl(mediaId: string): string {
    return pathToFileURL(this.getPath(mediaId)).href;
  }

  async download(mediaId: string, filePath: string): Promise<boolean> {
    await this.beginRequest();
    const hasImage = existsSync(this.getPath(mediaId));
    if (hasImage) {
      await cp(this.getPath(mediaId), filePath);
    }
    return hasImage;
  }

  async remove(mediaId: string): Promise<void> {
    await this.beginRequest();
    await rm(this.getPath(mediaId), { force: true });
  }

  private getPath(mediaId: string): string {
    return join(this.directory, `${mediaId}.jpg`);
  }

  private async beginRequest(): Promise<void> {
    await waitForTimeout(this.behavior.delayMs, undefined, { ref: false });
    if (this.behavior.outcome === 'fail') {
      throw new ConnectionError();
    }
    if (this.behavior.outcome === 'refuse') {
      throw new RefusedError('notAllowed');
    }
  }
}
