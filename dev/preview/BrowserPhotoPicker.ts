import type { PhotoPicker, PhotoPickResult, PhotoSource } from '@/platform/PhotoPicker';

import { chooseFiles } from './browserFiles';

/** Opens the file chooser for both the library and the camera. */
export class BrowserPhotoPicker implements PhotoPicker {
  async pickPhotos(
    _source: PhotoSource,
    options: { allowMultiple: boolean },
  ): Promise<PhotoPickResult> {
    const files = await chooseFiles({ accept: 'image/*', multiple: options.allowMultiple });
    const images = files.map(file => ({ uri: URL.createObjectURL(file), takenAt: null }));
    return images.length > 0 ? { status: 'picked', images } : { status: 'cancelled' };
  }
}
