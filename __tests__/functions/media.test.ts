import { randomBytes } from 'node:crypto';

import { getMediaHeaders, getMediaId, getMediaUrl } from '@/domain/cloud/media';
import { createRandomId } from '@/domain/ids';

import { createTemporaryDirectory } from '../../dev/fakes/temporaryDirectories';
import { DirectoryBlobStore } from '../../dev/functions/DirectoryBlobStore';
import { FirestoreBlobStore } from '../../functions/src/media/FirestoreBlobStore';
import {
  buildGameDocument,
  buildPhotoDocument,
  buildTombstone,
  markDeleted,
} from '../support/documentFactories';
import { adminFirestore, seedRecord } from '../support/emulators/adminFirestore';
import { createCollection, createSharedCollection } from '../support/emulators/sharedCollections';
import { FUNCTIONS_URL, signInTestClients } from '../support/emulators/TestClient';

const EIGHT_MEGABYTES = 8 * 1024 * 1024;
const IMAGE = Buffer.from('image');

describe('the media function', () => {
  let owner, editor, collectionId;

  beforeAll(async () => {
    [owner, editor] = await signInTestClients(2);
    collectionId = await createSharedCollection(owner, { editor });
  });

  async function getStatus(client, method, mediaId, body = undefined) {
    return (await client.requestMedia(method, collectionId, mediaId, body)).status;
  }

  it('returns an 8 MB image byte for byte', async () => {
    const image = randomBytes(EIGHT_MEGABYTES);

    expect(await getStatus(editor, 'PUT', 'largest', image)).toBe(200);
    expect((await owner.requestMedia('GET', collectionId, 'largest')).body.equals(image)).toBe(
      true,
    );
  });

  it('refuses a larger image, names the limit and stores nothing', async () => {
    const { status, body } = await editor.requestMedia(
      'PUT',
      collectionId,
      'too-large',
      randomBytes(EIGHT_MEGABYTES + 1),
    );

    expect(status).toBe(413);
    expect(String(body)).toContain('the limit is 8 MB');
    expect(await getStatus(owner, 'GET', 'too-large')).toBe(404);
  });

  it('never overwrites an image', async () => {
    await getStatus(owner, 'PUT', 'original', IMAGE);

    expect(await getStatus(editor, 'PUT', 'original', Buffer.from('replacement'))).toBe(200);
    expect((await owner.requestMedia('GET', collectionId, 'original')).body).toEqual(IMAGE);
  });

  describe("an editor's upload of the image of the owner's photo", () => {
    async function seedOwnerPhoto(gameCreator) {
      const game = buildGameDocument(collectionId, gameCreator.userId);
      await seedRecord(collectionId, 'game', game);
      return seedRecord(collectionId, 'photo', buildPhotoDocument(game.id, owner.userId));
    }

    it.each(['full', 'thumbnail'])(
      "is refused for a %s image in the owner's game",
      async variant => {
        const mediaId = getMediaId((await seedOwnerPhoto(owner)).id, variant);

        expect(await getStatus(editor, 'PUT', mediaId, IMAGE)).toBe(403);
        expect(await getStatus(owner, 'GET', mediaId)).toBe(404);
        expect(await getStatus(owner, 'PUT', mediaId, IMAGE)).toBe(200);
      },
    );

    it("is accepted in the editor's game", async () => {
      const photo = await seedOwnerPhoto(editor);

      expect(await getStatus(editor, 'PUT', photo.id, IMAGE)).toBe(200);
    });

    it('is refused once the photo is purged', async () => {
      const photo = await seedOwnerPhoto(editor);
      await seedRecord(collectionId, 'photo', buildTombstone(markDeleted('photo', photo)));

      expect(await getStatus(editor, 'PUT', photo.id, IMAGE)).toBe(403);
    });
  });

  it('does not serve an image through another collection', async () => {
    await owner.requestMedia('PUT', await createCollection(owner), 'private', IMAGE);

    expect(await getStatus(editor, 'GET', 'private')).toBe(404);
  });

  it.each(['full', 'thumbnail'])(
    'removes a %s image only once its photo is purged, and not for another editor',
    async variant => {
      const photo = await seedRecord(
        collectionId,
        'photo',
        buildPhotoDocument('game', owner.userId),
      );
      const mediaId = getMediaId(photo.id, variant);
      await getStatus(owner, 'PUT', mediaId, IMAGE);

      expect(await getStatus(owner, 'DELETE', mediaId)).toBe(409);
      await seedRecord(collectionId, 'photo', buildTombstone(markDeleted('photo', photo)));
      expect(await getStatus(editor, 'DELETE', mediaId)).toBe(403);
      expect(await getStatus(owner, 'GET', mediaId)).toBe(200);
      expect(await getStatus(owner, 'DELETE', mediaId)).toBe(200);
      expect(await getStatus(owner, 'GET', mediaId)).toBe(404);
    },
  );

  it.each([
    ['an empty image', 400, 'PUT', 'empty'],
    ['a media id with a dot', 400, 'GET', 'photo.jpg'],
    ['a longer path', 400, 'GET', 'photo/chunks'],
    ['another method', 405, 'POST', 'photo'],
  ])('answers %s with status %i', async (_description, expectedStatus, method, mediaId) => {
    expect(await getStatus(owner, method, mediaId)).toBe(expectedStatus);
  });

  it('refuses a malformed ID token', async () => {
    const response = await fetch(getMediaUrl(FUNCTIONS_URL, collectionId, 'photo'), {
      headers: getMediaHeaders('malformed'),
    });

    expect(response.status).toBe(401);
    expect(await response.text()).toContain('ID token');
  });
});

describe.each([
  ['FirestoreBlobStore', () => new FirestoreBlobStore(adminFirestore)],
  ['DirectoryBlobStore', () => new DirectoryBlobStore(createTemporaryDirectory())],
])('%s', (_name, createStore) => {
  let store, key;

  beforeEach(() => {
    store = createStore();
    key = { collectionId: createRandomId(), mediaId: 'photo' };
  });

  it.each([1, 1_000_000, 1_000_001, EIGHT_MEGABYTES])(
    'returns a blob of %i bytes',
    async byteCount => {
      const bytes = randomBytes(byteCount);

      await store.createBlob(key, bytes);

      expect((await store.readBlob(key)).equals(bytes)).toBe(true);
    },
  );

  it('keeps the first blob whole when a longer one has the same key', async () => {
    await store.createBlob(key, IMAGE);

    await store.createBlob(key, randomBytes(1_000_001));

    expect((await store.readBlob(key)).equals(IMAGE)).toBe(true);
  });

  it('removes one blob, twice over', async () => {
    const otherKey = { ...key, mediaId: 'photo-thumbnail' };
    await store.createBlob(key, randomBytes(1_000_001));
    await store.createBlob(otherKey, IMAGE);

    await store.removeBlob(key);
    await store.removeBlob(key);

    expect(await store.readBlob(key)).toBeNull();
    expect(await store.readBlob(otherKey)).toEqual(IMAGE);
  });

  it("removes one collection's blobs", async () => {
    const otherKey = { ...key, collectionId: createRandomId() };
    await store.createBlob(key, IMAGE);
    await store.createBlob(otherKey, IMAGE);

    await store.removeCollectionBlobs(key.collectionId);

    expect(await store.readBlob(key)).toBeNull();
    expect(await store.readBlob(otherKey)).toEqual(IMAGE);
  });
});
