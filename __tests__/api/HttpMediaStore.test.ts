import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import { MAX_MEDIA_BYTE_COUNT } from '@/domain/cloud/media';

import { startSharedCollection } from '../support/emulators/TestDevice';

let owner, ownerStore, viewerStore, uploadPath, downloadPath;

beforeEach(async () => {
  const shared = await startSharedCollection('viewer', { usesMediaFunction: true });
  owner = shared.owner;
  ownerStore = owner.connection.createMediaStore(shared.collectionId);
  viewerStore = shared.participant.connection.createMediaStore(shared.collectionId);
  uploadPath = `${owner.services.fileSystem.cacheDirectory}/upload.jpg`;
  downloadPath = `${owner.services.fileSystem.cacheDirectory}/download.jpg`;
  writeFileSync(uploadPath, randomBytes(100));
});

it('gives a participant the bytes of an image at the size limit', async () => {
  const bytes = randomBytes(MAX_MEDIA_BYTE_COUNT);
  writeFileSync(uploadPath, bytes);

  await ownerStore.put('photo', uploadPath);

  expect(await viewerStore.download('photo', downloadPath)).toBe(true);
  expect(readFileSync(downloadPath).equals(bytes)).toBe(true);
});

it('refuses a larger image without sending it, and names the limit', async () => {
  const uploadFile = jest.spyOn(owner.services.fileTransfer, 'uploadFile');
  writeFileSync(uploadPath, Buffer.alloc(MAX_MEDIA_BYTE_COUNT + 1));

  await expect(ownerStore.put('photo', uploadPath)).rejects.toThrow('8 MB limit');

  expect(uploadFile).not.toHaveBeenCalled();
});

it('finds no image after its removal', async () => {
  await ownerStore.put('photo', uploadPath);

  await ownerStore.remove('photo');

  expect(await ownerStore.download('photo', downloadPath)).toBe(false);
});

it('reports a viewer’s upload as refused', async () => {
  await expect(viewerStore.put('photo', uploadPath)).rejects.toMatchObject({
    reason: 'notAllowed',
  });
});

it('reports a server error as one that can be retried', async () => {
  jest.spyOn(owner.services.fileTransfer, 'uploadFile').mockResolvedValue(503);

  await expect(ownerStore.put('photo', uploadPath)).rejects.toMatchObject({
    name: 'ConnectionError',
  });
});
