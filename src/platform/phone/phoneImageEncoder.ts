import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { ImageEncoder } from '../ImageEncoder';
import { toFilePath } from './fileUris';

const JPEG_QUALITY = 0.85;

export const phoneImageEncoder: ImageEncoder = {
  async encodeJpeg(sourceUri, maxLongEdge) {
    const context = ImageManipulator.manipulate(sourceUri);
    let image: ImageRef | undefined;
    try {
      // The first render applies the EXIF orientation, which decides which edge is the long one.
      image = await context.renderAsync();
      if (Math.max(image.width, image.height) > maxLongEdge) {
        const size = image.width >= image.height ? { width: maxLongEdge } : { height: maxLongEdge };
        const resizedImage = await context.resize(size).renderAsync();
        image.release();
        image = resizedImage;
      }
      const { uri, width, height } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      return { path: toFilePath(uri), width, height };
    } finally {
      // Each holds a decoded bitmap (48 MB at 12 megapixels) until released or garbage collected.
      image?.release();
      context.release();
    }
  },
};
