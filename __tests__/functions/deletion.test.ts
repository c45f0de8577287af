import { parseDocument } from '@/domain/cloud/documentSchemas';
import { getMediaId } from '@/domain/cloud/media';
import { getCollectionPath, getCollectionSubpath } from '@/domain/cloud/paths';
import { createRandomId } from '@/domain/ids';

import {
  buildGameDocument,
  buildPhotoDocument,
  buildTombstone,
  DELETION_TIME,
  markDeleted,
} from '../support/documentFactories';
import {
  readDocument,
  readDocuments,
  readRecord,
  seedRecord,
} from '../support/emulators/adminFirestore';
import {
  acceptInvitation,
  createInvitation,
  createSharedCollection,
} from '../support/emulators/sharedCollections';
import { getOutcome, signInTestClients } from '../support/emulators/TestClient';

let owner, editor, collectionId;

beforeAll(async () => {
  [owner, editor] = await signInTestClients(2);
});

beforeEach(async () => {
  collectionId = await createSharedCollection(owner, { editor });
});

/** Resolves to the status codes for the full image and the thumbnail. */
async function requestImages(method, photo, body = undefined) {
  const full = await owner.requestMedia(method, collectionId, getMediaId(photo.id, 'full'), body);
  const thumbnail = await owner.requestMedia(
    method,
    collectionId,
    getMediaId(photo.id, 'thumbnail'),
    body,
  );
  return [full.status, thumbnail.status];
}

async function seedGameWithPhoto(creator) {
  const game = await seedRecord(
    collectionId,
    'game',
    buildGameDocument(collectionId, creator.userId),
  );
  const photo = await seedRecord(
    collectionId,
    'photo',
    buildPhotoDocument(game.id, creator.userId),
  );
  await requestImages('PUT', photo, Buffer.from('image'));
  return { game, photo };
}

function seedDeletion(kind, document, time = DELETION_TIME) {
  return seedRecord(collectionId, kind, markDeleted(kind, document, time));
}

async function purgeRecord(client, kind, { id, deletedAt }) {
  const records = [{ kind, id, expectedDeletedAt: deletedAt }];
  return (await client.callFunction('purgeRecords', { collectionId, records })).results[0];
}

describe('purgeRecords', () => {
  it('reduces a game and its photos to tombstones and removes only their images', async () => {
    const { game, photo } = await seedGameWithPhoto(editor);
    const other = await seedGameWithPhoto(editor);
    const deletedGame = await seedDeletion('game', game);

    const result = await purgeRecord(editor, 'game', deletedGame);

    expect(result).toEqual({ isRefused: false, document: buildTombstone(deletedGame) });
    expect(parseDocument('game', await readRecord(collectionId, 'game', game.id))).toEqual(
      result.document,
    );
    expect(parseDocument('photo', await readRecord(collectionId, 'photo', photo.id))).toEqual({
      ...buildTombstone(photo),
      deletedAt: deletedGame.deletedAt,
      isDeletedWithGame: true,
    });
    expect(await requestImages('GET', photo)).toEqual([404, 404]);
    expect(await requestImages('GET', other.photo)).toEqual([200, 200]);
  });

  it('purges a photo without its game, and can be repeated', async () => {
    const { game, photo } = await seedGameWithPhoto(editor);
    const deletedPhoto = await seedDeletion('photo', photo);
    const expected = { isRefused: false, document: buildTombstone(deletedPhoto) };

    expect(await purgeRecord(owner, 'photo', deletedPhoto)).toEqual(expected);
    expect(await purgeRecord(owner, 'photo', deletedPhoto)).toEqual(expected);
    expect(await requestImages('GET', photo)).toEqual([404, 404]);
    expect(await readRecord(collectionId, 'game', game.id)).toEqual(game);
  });

  it.each([
    ['restored', game => game],
    ['deleted again later', game => seedDeletion('game', game, DELETION_TIME + 1)],
  ])('keeps a game that was %s', async (_state, changeGame) => {
    const { game, photo } = await seedGameWithPhoto(owner);
    const current = await changeGame(game);

    const result = await purgeRecord(owner, 'game', markDeleted('game', game));

    expect(result).toEqual({ isRefused: false, document: current });
    expect(await requestImages('GET', photo)).toEqual([200, 200]);
  });

  it("refuses an editor's purge of the owner's game", async () => {
    const { game, photo } = await seedGameWithPhoto(owner);
    const deletedGame = await seedDeletion('game', game);

    expect(await purgeRecord(editor, 'game', deletedGame)).toEqual({
      isRefused: true,
      document: deletedGame,
    });
    expect(await requestImages('GET', photo)).toEqual([200, 200]);
  });

  it('reports a game that was never uploaded', async () => {
    const game = markDeleted('game', buildGameDocument(collectionId, owner.userId));

    expect(await purgeRecord(owner, 'game', game)).toEqual({ isRefused: false, document: null });
  });
});

describe('deleteCollection', () => {
  function deleteCollection(id = collectionId) {
    return owner.callFunction('deleteCollection', { collectionId: id, deviceId: 'owner-phone' });
  }

  it('leaves a tombstone with no participants or invitations', async () => {
    const { token } = await createInvitation(owner, collectionId);

    await deleteCollection();

    expect(
      parseDocument('collection', await readDocument(getCollectionPath(collectionId))),
    ).toMatchObject({
      deletedAt: expect.any(String),
      isShared: false,
      participantUserIds: [],
    });
    expect(await readDocuments(getCollectionSubpath(collectionId, 'participant'))).toEqual([]);
    expect(await getOutcome(acceptInvitation(editor, token))).toBe('invitationRevoked');
    expect(await getOutcome(createInvitation(owner, collectionId))).toBe('notAllowed');
  });

  it("makes every undeleted game recoverable on the caller's device", async () => {
    const games = Array.from({ length: 102 }, () => buildGameDocument(collectionId, editor.userId));
    await Promise.all(games.map(game => seedRecord(collectionId, 'game', game)));
    const deletedEarlier = await seedDeletion('game', games[0]);

    await deleteCollection();

    const storedGames = await readDocuments(getCollectionSubpath(collectionId, 'game'));
    expect(storedGames.filter(game => game.deletedOnDeviceId === 'owner-phone')).toHaveLength(101);
    expect(storedGames).toContainEqual(deletedEarlier);
  });

  it('lets only the owner download images, until their game is purged', async () => {
    const { game, photo } = await seedGameWithPhoto(editor);

    await deleteCollection();

    expect(await requestImages('GET', photo)).toEqual([200, 200]);
    expect(await requestImages('PUT', photo, Buffer.from('image'))).toEqual([403, 403]);
    expect((await editor.requestMedia('GET', collectionId, photo.id)).status).toBe(403);
    await purgeRecord(owner, 'game', await readRecord(collectionId, 'game', game.id));
    expect(await requestImages('GET', photo)).toEqual([404, 404]);
  });

  it('changes nothing if the collection is already deleted or was never uploaded', async () => {
    const missingId = createRandomId();
    await deleteCollection();
    const tombstone = await readDocument(getCollectionPath(collectionId));

    await deleteCollection();
    await deleteCollection(missingId);

    expect(await readDocument(getCollectionPath(collectionId))).toEqual(tombstone);
    expect(await readDocument(getCollectionPath(missingId))).toBeNull();
  });
});
