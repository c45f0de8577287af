import { getCollectionSubpath } from '@/domain/cloud/paths';
import { getGamePhotos } from '@/domain/photos';

import { readDocuments } from '../support/emulators/adminFirestore';
import { startDevicePair, waitUntil } from '../support/emulators/TestDevice';

let phone, tablet, gameId;

function readServerPhotos() {
  return readDocuments(getCollectionSubpath(phone.getGame(gameId).collectionId, 'photo'));
}

function getPhoto(device) {
  return getGamePhotos(device.journal, gameId)[0];
}

beforeEach(async () => {
  [phone, tablet] = await startDevicePair();
  gameId = await phone.logGame();
  await phone.waitUntilSynced();
  await Promise.all([phone.reconnect(), tablet.reconnect()]);
});

describe('a download', () => {
  it('fetches a file only when it is needed, and keeps it', async () => {
    const image = await phone.addPhoto(gameId);
    await waitUntil(() => expect(getPhoto(tablet)).toBeDefined());
    expect(tablet.services.fileSystem.listDocumentFiles()).toEqual([]);

    await tablet.storage.photoLoader.loadFile(getPhoto(tablet), 'thumbnail');
    expect(tablet.services.fileSystem.listDocumentFiles()).toEqual([
      `thumbnails/${getPhoto(tablet).id}.jpg`,
    ]);

    await tablet.readImages(gameId);
    tablet.setOnline(false);
    expect(await tablet.readImages(gameId)).toEqual([image]);
  });

  it('names the missing connection while offline', async () => {
    await phone.addPhoto(gameId);
    await waitUntil(() => expect(getPhoto(tablet)).toBeDefined());

    tablet.setOnline(false);

    await expect(tablet.readImages(gameId)).rejects.toThrow('couldn’t reach the server');
  });

  it('reads the game of a photo that arrives first', async () => {
    await tablet.dropRemoteChanges(/\/games$/);

    const newGameId = await phone.logGame({ photoCount: 1 });

    await waitUntil(() => expect(tablet.getGame(newGameId)).toBeDefined());
    expect(await tablet.readImages(newGameId)).toEqual(await phone.readImages(newGameId));
  });
});

describe('an upload', () => {
  it('sends the record of a photo whose files are gone', async () => {
    phone.setOnline(false);
    await phone.addPhoto(gameId);
    await phone.storage.photoFiles.removeFiles([getPhoto(phone)]);

    await phone.reconnect();

    await tablet.reconnect();
    expect(await tablet.readImages(gameId)).toEqual([null]);
  });

  it('does not hold up an edit while an image is slow', async () => {
    phone.services.cloud.mediaBehavior.delayMs = 600_000;
    await phone.addPhoto(gameId);

    await phone.editGame(gameId, { notes: 'Half-time' });

    await waitUntil(() => expect(tablet.getGame(gameId).notes).toBe('Half-time'));
    expect(await readServerPhotos()).toEqual([]);
  });

  it('fails at once and keeps the photo when the media store refuses it', async () => {
    phone.services.cloud.mediaBehavior.outcome = 'refuse';

    const image = await phone.addPhoto(gameId);

    await waitUntil(() => expect(getPhoto(phone).uploadState).toBe('failed'));
    expect(await phone.readImages(gameId)).toEqual([image]);
  });
});

describe('an upload that keeps failing', () => {
  const RETRY_DELAYS_MS = [2000, 4000, 8000, 16_000];
  let image;

  beforeEach(async () => {
    const { clock, cloud } = phone.services;
    cloud.mediaBehavior.outcome = 'fail';
    jest.spyOn(phone.connection, 'createMediaStore');
    image = await phone.addPhoto(gameId);
    for (const delayMs of RETRY_DELAYS_MS) {
      await waitUntil(() => expect(clock.getPendingDelays()).toContain(delayMs));
      await clock.advanceTime(delayMs);
    }
    await waitUntil(() => expect(getPhoto(phone).uploadState).toBe('failed'));
    cloud.mediaBehavior.outcome = 'succeed';
  });

  it('stops after five attempts, is listed with its cause, and tells nobody of the photo', async () => {
    expect(phone.connection.createMediaStore).toHaveBeenCalledTimes(5);
    expect(phone.syncState.failedItems).toMatchObject([
      { label: 'Photo of Gulls v Owls', errorMessage: expect.stringContaining('couldn’t reach') },
    ]);
    expect(await readServerPhotos()).toEqual([]);
  });

  it.each([
    ['the network returns', () => phone.reconnect()],
    ['the app returns to the foreground', () => phone.services.device.enterForeground()],
    ['the user retries it', () => phone.syncState.retryItems([phone.syncState.failedItems[0].id])],
  ])('is sent again when %s', async (_, triggerRetry) => {
    await triggerRetry();

    await waitUntil(async () => expect(await tablet.readImages(gameId)).toEqual([image]));
    expect(phone.syncState.failedItems).toEqual([]);
  });
});
