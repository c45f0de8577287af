import { cancel, subscribe, unzip, zip } from 'react-native-zip-archive';

import { phoneArchiver } from '@/platform/phone/phoneArchiver';
import { phoneFileSystem } from '@/platform/phone/phoneFileSystem';

jest.mock('react-native-zip-archive');
jest.mock('@/platform/phone/phoneFileSystem', () => ({
  phoneFileSystem: { removePath: jest.fn() },
}));

const subscription = { remove: jest.fn() };
let controller;
let options;

beforeEach(() => {
  jest.resetAllMocks();
  subscribe.mockReturnValue(subscription);
  controller = new AbortController();
  options = { onProgress: jest.fn(), signal: controller.signal };
});

it('replaces an existing archive with an uncompressed one', async () => {
  await phoneArchiver.createArchive(['/a.jpg'], '/backup.zip', options);
  expect(phoneFileSystem.removePath).toHaveBeenCalledWith('/backup.zip');
  expect(zip).toHaveBeenCalledWith(['/a.jpg'], '/backup.zip', 0);
});

it.each([
  ['iOS', [0, 0.5, 1, 1]],
  ['Android', [0, 1, 1, 1]],
])('reports the fraction of files archived on %s', async (_platform, nativeValues) => {
  zip.mockImplementation(async () => {
    const [listener] = subscribe.mock.lastCall;
    nativeValues.forEach(progress => listener({ progress, filePath: '' }));
  });
  await phoneArchiver.createArchive(['/a.jpg', '/b.jpg'], '/backup.zip', options);
  expect(options.onProgress.mock.calls.flat()).toEqual([0, 0.5, 1, 1]);
});

it('does not start when the signal is already aborted', async () => {
  controller.abort();
  await expect(phoneArchiver.extractArchive('/backup.zip', '/output', options)).rejects.toThrow(
    'aborted',
  );
  expect(unzip).not.toHaveBeenCalled();
});

it('cancels native work on abort, and rejects even if that work completes', async () => {
  unzip.mockImplementation(async () => controller.abort());
  await expect(phoneArchiver.extractArchive('/backup.zip', '/output', options)).rejects.toThrow(
    'aborted',
  );
  expect(cancel).toHaveBeenCalledTimes(1);
});

it('removes its listeners after a failure', async () => {
  unzip.mockRejectedValue(new Error('failed to open zip file'));
  await expect(phoneArchiver.extractArchive('/backup.zip', '/output', options)).rejects.toThrow(
    'failed to open',
  );
  controller.abort();
  expect(cancel).not.toHaveBeenCalled();
  expect(subscription.remove).toHaveBeenCalled();
});
