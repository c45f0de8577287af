import { describeError, DISK_FULL_MESSAGE, UserFacingError } from '@/domain/errors';
import type { DraftPhoto } from '@/domain/gameForm';
import { formatCount } from '@/domain/text';
import type { PickedImage } from '@/platform/PhotoPicker';

import type { PhotoFileStore } from './PhotoFileStore';

export interface ImportOptions {
  /** Once it is aborted, no further photo is reported or kept. */
  signal: AbortSignal;
  onImageStart: (imageIndex: number) => void;
  onPhotoImported: (photo: DraftPhoto) => void;
}

function describeFailures(errors: unknown[]): string {
  const photoCount = formatCount(errors.length, 'photo');
  return errors.some(error => describeError(error) === DISK_FULL_MESSAGE)
    ? `${photoCount} couldn’t be stored. ${DISK_FULL_MESSAGE}`
    : `${photoCount} couldn’t be read. A photo may be damaged, or in a format that this phone can’t open.`;
}

/**
 * Imports `images` one at a time, which bounds memory use. A failure does not stop the others; the
 * promise rejects at the end with the number that failed.
 */
export async function importImages(
  photoFiles: PhotoFileStore,
  images: readonly PickedImage[],
  { signal, onImageStart, onPhotoImported }: ImportOptions,
): Promise<void> {
  const errors: unknown[] = [];
  for (let imageIndex = 0; imageIndex < images.length && !signal.aborted; imageIndex++) {
    onImageStart(imageIndex);
    try {
      const photo = await photoFiles.importImage(images[imageIndex]);
      if (signal.aborted) {
        await photoFiles.removeFiles([photo]);
      } else {
        onPhotoImported(photo);
      }
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0 && !signal.aborted) {
    throw new UserFacingError(describeFailures(errors), { cause: errors[0] });
  }
}
