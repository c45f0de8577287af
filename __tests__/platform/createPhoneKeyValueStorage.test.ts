import { mkdir } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { setImmediate as waitForImmediate } from 'node:timers/promises';

import { createPhoneKeyValueStorage } from '@/platform/phone/createPhoneKeyValueStorage';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  mkdir: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('react-native-device-info', () => ({ getBundleId: () => 'app.bleacherbook' }));

it('clears the iOS backup exclusion only after the database has opened', async () => {
  let finishOpening;
  createAsyncStorage.mockReturnValue({
    getMany: () => new Promise(resolve => (finishOpening = resolve)),
  });
  createPhoneKeyValueStorage();
  await waitForImmediate();
  expect(mkdir).not.toHaveBeenCalled();

  finishOpening({});
  await waitForImmediate();
  expect(mkdir).toHaveBeenCalledWith(
    '/Library/Application Support/app.bleacherbook/async-storage/databases/journal',
    { NSURLIsExcludedFromBackupKey: false },
  );
});
