import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { phonePhotoPicker } from '@/platform/phone/phonePhotoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const pickPhotos = (source, allowMultiple = true) =>
  phonePhotoPicker.pickPhotos(source, { allowMultiple });

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ didCancel: true });
  launchImageLibrary.mockResolvedValue({ didCancel: true });
});

it('reports a cancelled picker', async () => {
  expect(await pickPhotos('library')).toEqual({ status: 'cancelled' });
});

it.each([
  [true, 0],
  [false, 1],
])('maps allowMultiple %s to selectionLimit %i', async (allowMultiple, selectionLimit) => {
  await pickPhotos('library', allowMultiple);
  expect(launchImageLibrary).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit }));
});

it('opens the iOS library without asking for access', async () => {
  await pickPhotos('library');
  expect(request).not.toHaveBeenCalled();
  expect(launchImageLibrary).toHaveBeenCalledWith(expect.objectContaining({ includeExtra: false }));
});

it('does not open the iOS camera when its permission is blocked', async () => {
  request.mockResolvedValue('blocked');
  expect(await pickPhotos('camera')).toEqual({ status: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

it('opens the Android camera without a permission request', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await pickPhotos('camera');
  expect(request).not.toHaveBeenCalled();
  expect(launchCamera).toHaveBeenCalled();
});

it.each([
  ['2026-05-02T19:30:00.000+0100', '2026-05-02T18:30:00.000Z'],
  ['0002-11-30T00:00:00.000+0000', null],
  [null, null],
  [undefined, null],
])('maps timestamp %s to takenAt %s', async (timestamp, takenAt) => {
  const uri = 'file:///cache/rn_image_picker_lib_temp_1.jpg';
  launchImageLibrary.mockResolvedValue({ assets: [{ uri, timestamp, type: 'image/jpeg' }] });
  expect(await pickPhotos('library')).toEqual({ status: 'picked', images: [{ uri, takenAt }] });
});

it.each([
  [{ errorCode: 'camera_unavailable' }, 'No camera is available'],
  [{ errorCode: 'others', errorMessage: 'Activity error' }, 'Activity error'],
  [{ errorCode: 'others' }, 'errorCode others'],
])('rejects for the response %j', async (response, expectedMessage) => {
  launchCamera.mockResolvedValue(response);
  await expect(pickPhotos('camera')).rejects.toThrow(expectedMessage);
});
