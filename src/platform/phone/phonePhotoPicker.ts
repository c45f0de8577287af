import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { UserFacingError } from '@/domain/errors';

import type { PhotoPicker, PhotoPickResult } from '../PhotoPicker';

/**
 * Only the iOS camera needs a permission. Both system photo pickers and Android's camera app run
 * in another process and return just the chosen images.
 */
export const phonePhotoPicker: PhotoPicker = {
  async pickPhotos(source, { allowMultiple }) {
    const options: OptionsCommon = {
      mediaType: 'photo',
      assetRepresentationMode: 'compatible',
      // Adds `timestamp`. On iOS it would ask for access to the whole library.
      includeExtra: Platform.OS === 'android',
    };
    if (source === 'library') {
      const selectionLimit = allowMultiple ? 0 : 1;
      return toPickResult(await launchImageLibrary({ ...options, selectionLimit }));
    }
    // With the permission denied, iOS opens a black camera view and reports no error.
    if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED) {
      return { status: 'denied' };
    }
    return toPickResult(await launchCamera({ ...options, presentationStyle: 'fullScreen' }));
  },
};

function toPickResult({
  didCancel,
  errorCode,
  errorMessage,
  assets = [],
}: ImagePickerResponse): PhotoPickResult {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode === 'camera_unavailable') {
    throw new UserFacingError('No camera is available. Choose a photo from your library instead.');
  }
  if (errorCode) {
    throw new Error(`The image picker failed: ${errorMessage ?? `errorCode ${errorCode}`}`);
  }
  const images = assets.flatMap(({ uri, timestamp }) =>
    uri ? [{ uri, takenAt: timestamp ? parseTimestamp(timestamp) : null }] : [],
  );
  return { status: 'picked', images };
}

/** The library omits the colon in the UTC offset, and reports a zeroed EXIF date as the year 2. */
function parseTimestamp(timestamp: string): string | null {
  const time = Date.parse(timestamp.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'));
  return time > 0 ? new Date(time).toISOString() : null;
}
