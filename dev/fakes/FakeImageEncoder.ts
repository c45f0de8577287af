import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { FileSystem } from '@/platform/FileSystem';
import type { EncodedImage, ImageEncoder } from '@/platform/ImageEncoder';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);
const JPEG_END = Buffer.from([0xff, 0xd9]);
const ASPECT_RATIO = 4 / 3;

/** Writes the arguments between JPEG markers, so each source and size has distinct bytes. */
export class FakeImageEncoder implements ImageEncoder {
  /** Sources for which `encodeJpeg` rejects. */
  readonly unreadableUris = new Set<string>();

  constructor(private readonly fileSystem: FileSystem) {}

  async encodeJpeg(sourceUri: string, maxLongEdge: number): Promise<EncodedImage> {
    if (this.unreadableUris.has(sourceUri)) {
      throw new Error(`Cannot decode sourceUri ${sourceUri}`);
    }
    const path = join(this.fileSystem.cacheDirectory, `${randomUUID()}.jpg`);
    const content = Buffer.from(`${sourceUri} ${maxLongEdge}`);
    writeFileSync(path, Buffer.concat([JPEG_START, content, JPEG_END]));
    return { path, width: maxLongEdge, height: Math.round(maxLongEdge / ASPECT_RATIO) };
  }
}
