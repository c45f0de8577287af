import { moveFile } from '@dr.pogodin/react-native-fs';
import { captureRef } from 'react-native-view-shot';

import { phoneViewCapture } from '@/platform/phone/phoneViewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => false,
  moveFile: jest.fn(),
}));

const IOS_PATH = '/private/var/app/tmp/ReactNative/5F1B.png';
const EXTERNAL_PATH = '/storage/emulated/0/Android/data/app.bleacherbook/cache/snapshot1.png';

it.each([
  ['the iOS temporary directory', IOS_PATH, IOS_PATH],
  ['the Android external cache', `file://${EXTERNAL_PATH}`, EXTERNAL_PATH],
])('moves a capture from %s to the cache directory', async (_, nativeResult, capturePath) => {
  captureRef.mockResolvedValue(nativeResult);

  const path = await phoneViewCapture.captureView({});

  expect(path).toMatch(/^\/cache\/bleacherbook-[\da-f-]{36}\.png$/);
  expect(moveFile).toHaveBeenLastCalledWith(capturePath, path);
});
