import type { EncodedImage, ImageEncoder } from '@/platform/ImageEncoder';

import type { BrowserFileSystem } from './BrowserFileSystem';

export class BrowserImageEncoder implements ImageEncoder {
  constructor(private readonly fileSystem: BrowserFileSystem) {}

  async encodeJpeg(sourceUri: string, maxLongEdge: number): Promise<EncodedImage> {
    const response = await fetch(sourceUri);
    const image = await createImageBitmap(await response.blob());
    const scale = Math.min(1, maxLongEdge / Math.max(image.width, image.height));
    const width = Math.round(image.width * scale);
    const height = Math.round(image.height * scale);

    const canvas = new OffscreenCanvas(width, height);
    const resizedImage = await createImageBitmap(image, {
      resizeWidth: width,
      resizeHeight: height,
      resizeQuality: 'medium',
    });
    canvas.getContext('2d')?.drawImage(resizedImage, 0, 0);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
    return { path: await this.fileSystem.writeTemporaryFile('image.jpg', blob), width, height };
  }
}
