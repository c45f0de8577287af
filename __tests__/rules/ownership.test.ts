import { or, orderBy, where } from 'firebase/firestore/lite';

import { COLLECTIONS_PATH, getCollectionPath, getCollectionSubpath } from '@/domain/cloud/paths';

import {
  buildCollectionDocument,
  buildGameDocument,
  buildPhotoDocument,
  buildTombstone,
  markDeleted,
} from '../support/documentFactories';
import { getRecordPath, readDocument, seedRecord } from '../support/emulators/adminFirestore';
import { createCollection, createSharedCollection } from '../support/emulators/sharedCollections';
import { getOutcome, signInTestClient, signInTestClients } from '../support/emulators/TestClient';

const SERVER_FIELDS = [
  { ownerUserId: 'someone' },
  { participantUserIds: ['someone'] },
  { isShared: true },
  { deletedAt: '2026-06-02T12:00:00.000Z' },
];

let owner, editor, collectionId;

beforeAll(async () => {
  [owner, editor] = await signInTestClients(2);
  collectionId = await createSharedCollection(owner, { editor });
});

/** Expects `document` to be refused with `changes` and then accepted without them. */
async function expectChangesRefused(client, path, document, changes) {
  const outcomes = [
    await getOutcome(client.writeDocument(path, { ...document, ...changes })),
    await getOutcome(client.writeDocument(path, document)),
  ];
  expect(outcomes).toEqual(['permission-denied', 'allowed']);
}

describe('a collection', () => {
  it.each(SERVER_FIELDS)('cannot be created with %j', async changes => {
    const document = buildCollectionDocument(owner.userId);

    await expectChangesRefused(owner, getCollectionPath(document.id), document, changes);
  });

  it.each([...SERVER_FIELDS, { isDefault: true }, { createdAt: '2020-01-01T00:00:00.000Z' }])(
    'cannot be updated with %j',
    async changes => {
      const path = getCollectionPath(await createCollection(owner));

      await expectChangesRefused(owner, path, await readDocument(path), changes);
    },
  );

  it("is listed for a participant without its owner's other collections", async () => {
    const viewer = await signInTestClient();
    const ownId = await createCollection(viewer);
    const sharedId = await createSharedCollection(owner, { viewer });

    const collections = await viewer.listDocuments(
      COLLECTIONS_PATH,
      or(
        where('ownerUserId', '==', viewer.userId),
        where('participantUserIds', 'array-contains', viewer.userId),
      ),
    );

    expect(collections.map(({ id }) => id).sort()).toEqual([ownId, sharedId].sort());
  });

  it('must exist before a game is written in it', async () => {
    const collection = buildCollectionDocument(owner.userId);
    const game = buildGameDocument(collection.id, owner.userId);
    const path = getRecordPath(collection.id, 'game', game.id);

    expect(await getOutcome(owner.writeDocument(path, game))).toBe('permission-denied');
    await owner.writeDocument(getCollectionPath(collection.id), collection);
    expect(await getOutcome(owner.writeDocument(path, game))).toBe('allowed');
  });
});

describe('a deleted collection', () => {
  let deletedId;

  beforeAll(async () => {
    deletedId = await createSharedCollection(owner, { editor });
    await owner.callFunction('deleteCollection', { collectionId: deletedId, deviceId: 'device' });
  });

  it('cannot be created again or read by a former participant', async () => {
    const document = buildCollectionDocument(editor.userId, { id: deletedId });
    const gamesPath = getCollectionSubpath(deletedId, 'game');

    expect(await getOutcome(editor.writeDocument(getCollectionPath(deletedId), document))).toBe(
      'permission-denied',
    );
    expect(await getOutcome(editor.listDocuments(gamesPath, orderBy('syncedAt')))).toBe(
      'permission-denied',
    );
    expect(await getOutcome(owner.listDocuments(gamesPath, orderBy('syncedAt')))).toBe('allowed');
  });

  it('cannot be renamed', async () => {
    const path = getCollectionPath(deletedId);
    const renamed = { ...(await readDocument(path)), name: 'Renamed' };

    expect(await getOutcome(owner.writeDocument(path, renamed))).toBe('permission-denied');
  });

  it('takes only deleted games', async () => {
    const game = markDeleted('game', buildGameDocument(deletedId, owner.userId));

    await expectChangesRefused(owner, getRecordPath(deletedId, 'game', game.id), game, {
      deletedAt: null,
    });
  });
});

describe('a game', () => {
  it.each([
    ['document', game => game],
    ['tombstone', game => buildTombstone(markDeleted('game', game))],
  ])(
    'cannot be taken over by writing another creator to its %s',
    async (_state, toStoredDocument) => {
      const game = buildGameDocument(collectionId, editor.userId);
      const path = getRecordPath(collectionId, 'game', game.id);
      await seedRecord(collectionId, 'game', toStoredDocument(game));

      const takeover = owner.writeDocument(path, { ...game, createdBy: owner.userId });

      expect(await getOutcome(takeover)).toBe('permission-denied');
      await expectChangesRefused(editor, path, game, { createdBy: owner.userId });
    },
  );

  it('cannot be purged by a client', async () => {
    const game = markDeleted('game', buildGameDocument(collectionId, owner.userId));
    const path = getRecordPath(collectionId, 'game', game.id);

    expect(await getOutcome(owner.writeDocument(path, game))).toBe('allowed');
    expect(await getOutcome(owner.writeDocument(path, buildTombstone(game)))).toBe(
      'permission-denied',
    );
  });
});

it('keeps a photo with its game', async () => {
  const photo = await seedRecord(collectionId, 'photo', buildPhotoDocument('game', owner.userId));

  await expectChangesRefused(owner, getRecordPath(collectionId, 'photo', photo.id), photo, {
    gameId: 'another-game',
  });
});

it('does not let a participant write their own role', async () => {
  const path = getRecordPath(collectionId, 'participant', editor.userId);
  const promoted = { ...(await readDocument(path)), role: 'owner' };

  expect(await getOutcome(editor.writeDocument(path, promoted))).toBe('permission-denied');
});
