import { randomUUID } from 'node:crypto';

import type { PhotoPicker, PhotoPickResult, PickedImage } from '@/platform/PhotoPicker';

/** Returns an image with a unique URI, which `FakeImageEncoder` accepts. */
export function createPickedImage(takenAt: string | null = null): PickedImage {
  return { uri: `file:///picked/${randomUUID()}.heic`, takenAt };
}

/** Returns the queued results in order, then reports that the user cancelled. */
export class FakePhotoPicker implements PhotoPicker {
  private readonly results: PhotoPickResult[] = [];

  enqueueResult(result: PhotoPickResult): void {
    this.results.push(result);
  }

  /** Queues one selection of `imageCount` distinct images, and returns them. */
  enqueueImages(imageCount: number): PickedImage[] {
    const images = Array.from({ length: imageCount }, () => createPickedImage());
    this.enqueueResult({ status: 'picked', images });
    return images;
  }

  async pickPhotos(): Promise<PhotoPickResult> {
    return this.results.shift() ?? { status: 'cancelled' };
  }
}
