import { toBlob } from 'html-to-image';
import type { View } from 'react-native';

import type { ViewCapture } from '@/platform/ViewCapture';

import type { BrowserFileSystem } from './BrowserFileSystem';

export class BrowserViewCapture implements ViewCapture {
  constructor(private readonly fileSystem: BrowserFileSystem) {}

  async captureView(view: View): Promise<string> {
    // In react-native-web, a view's ref is its DOM element.
    const blob = await toBlob(view as unknown as HTMLElement, { pixelRatio: 3 });
    if (!blob) {
      throw new Error('Cannot capture a view whose width or height is 0');
    }
    return this.fileSystem.writeTemporaryFile('capture.png', blob);
  }
}
