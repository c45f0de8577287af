import type { PhotoVariant } from '@/domain/photos';
import type { Photo } from '@/domain/records';
import type { PhotoFile } from '@/stores/photoStore';

import { usePhotoFile } from './usePhotoFile';

/** Returns the `variant` file of `photo`, or its thumbnail while only that is on the device. */
export function useDisplayedPhotoFile(photo: Photo, variant: PhotoVariant): PhotoFile {
  const thumbnailFile = usePhotoFile(photo, 'thumbnail');
  const file = usePhotoFile(photo, variant);
  return file.status !== 'available' && thumbnailFile.status === 'available' ? thumbnailFile : file;
}
