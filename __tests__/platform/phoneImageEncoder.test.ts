import { ImageManipulator } from 'expo-image-manipulator';

import { phoneImageEncoder } from '@/platform/phone/phoneImageEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Returns the set of native objects that have not been released. */
function mockSourceImage(sourceSize, saveError = null) {
  const retainedObjects = new Set();
  function createSharedObject(properties) {
    const object = { ...properties, release: () => retainedObjects.delete(object) };
    retainedObjects.add(object);
    return object;
  }
  let scale = 1;
  const context = createSharedObject({
    resize({ width, height }) {
      scale = width ? width / sourceSize.width : height / sourceSize.height;
      return context;
    },
    async renderAsync() {
      const size = { width: sourceSize.width * scale, height: sourceSize.height * scale };
      const result = { uri: 'file:///cache/ImageManipulator/1.jpg', ...size };
      return createSharedObject({
        ...size,
        saveAsync: async () => (saveError ? Promise.reject(saveError) : result),
      });
    },
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  return retainedObjects;
}

const encodeImage = () => phoneImageEncoder.encodeJpeg('file:///tmp/source.heic', 2048);

it.each([
  ['scales down a landscape image', { width: 4096, height: 3072 }, { width: 2048, height: 1536 }],
  ['scales down a portrait image', { width: 3072, height: 4096 }, { width: 1536, height: 2048 }],
  ['keeps the size of a small image', { width: 640, height: 480 }, { width: 640, height: 480 }],
])('%s', async (_name, sourceSize, expectedSize) => {
  mockSourceImage(sourceSize);
  expect(await encodeImage()).toEqual({ path: '/cache/ImageManipulator/1.jpg', ...expectedSize });
});

it('releases every bitmap, even when saving fails', async () => {
  const retainedObjects = mockSourceImage({ width: 4096, height: 3072 }, new Error('ENOSPC'));
  await expect(encodeImage()).rejects.toThrow('ENOSPC');
  expect(retainedObjects.size).toBe(0);
});
