import { editRecord } from '@/domain/editRecord';

import {
  buildGameDocument,
  buildPhotoDocument,
  buildTombstone,
  DELETION_TIME,
  markDeleted,
} from '../support/documentFactories';
import { readRecord, seedRecord } from '../support/emulators/adminFirestore';
import { createCollection, createSharedCollection } from '../support/emulators/sharedCollections';
import { signInTestClients } from '../support/emulators/TestClient';

const EDIT_TIME = DELETION_TIME + 1000;

let owner, editor, collectionId;

beforeAll(async () => {
  [owner, editor] = await signInTestClients(2);
  collectionId = await createSharedCollection(owner, { editor });
});

async function updateRecord(client, kind, document, restoredAt = null) {
  const { results } = await client.callFunction('updateRecords', {
    collectionId: document.collectionId ?? collectionId,
    records: [{ kind, document, restoredAt }],
  });
  return results[0];
}

function seedGame(creator) {
  return seedRecord(collectionId, 'game', buildGameDocument(collectionId, creator.userId));
}

describe("an editor's update of the owner's game", () => {
  it('merges with a newer edit of another field group', async () => {
    const game = buildGameDocument(collectionId, owner.userId);
    await seedRecord(
      collectionId,
      'game',
      editRecord('game', game, { homeScore: 2 }, EDIT_TIME + 1),
    );

    const result = await updateRecord(
      editor,
      'game',
      editRecord('game', game, { notes: 'Rain' }, EDIT_TIME),
    );

    expect(result).toMatchObject({ isRefused: false, document: { homeScore: 2, notes: 'Rain' } });
    expect(await readRecord(collectionId, 'game', game.id)).toEqual(result.document);
  });

  it('cannot change its creator', async () => {
    const edited = editRecord('game', await seedGame(owner), { notes: 'Mine' }, EDIT_TIME);

    const { document } = await updateRecord(editor, 'game', {
      ...edited,
      createdBy: editor.userId,
    });

    expect(document).toMatchObject({ notes: 'Mine', createdBy: owner.userId });
  });

  it('cannot delete it, which does not hold up the rest of the request', async () => {
    const [deletedGame, editedGame] = [await seedGame(owner), await seedGame(owner)];
    const documents = [
      { ...markDeleted('game', deletedGame), createdBy: editor.userId },
      editRecord('game', editedGame, { notes: 'Rain' }, EDIT_TIME),
    ];

    const { results } = await editor.callFunction('updateRecords', {
      collectionId,
      records: documents.map(document => ({ kind: 'game', document, restoredAt: null })),
    });

    expect(results).toEqual([
      { isRefused: true, document: deletedGame },
      { isRefused: false, document: documents[1] },
    ]);
    expect(await readRecord(collectionId, 'game', deletedGame.id)).toEqual(deletedGame);
  });

  it.each([
    ['deletion', game => game],
    ['tombstone', buildTombstone],
  ])('cannot override its %s', async (_state, toStoredDocument) => {
    const game = buildGameDocument(collectionId, owner.userId);
    const stored = await seedRecord(
      collectionId,
      'game',
      toStoredDocument(markDeleted('game', game)),
    );

    const result = await updateRecord(
      editor,
      'game',
      { ...game, createdBy: editor.userId },
      EDIT_TIME,
    );

    expect(result).toEqual({ isRefused: true, document: stored });
  });

  it('cannot create it', async () => {
    const game = buildGameDocument(collectionId, owner.userId);

    expect(await updateRecord(editor, 'game', game)).toEqual({ isRefused: true, document: null });
  });
});

describe("the owner's update of an editor's game", () => {
  it('can delete it and restore it', async () => {
    const game = await seedGame(editor);

    const deletion = await updateRecord(owner, 'game', markDeleted('game', game));
    const restore = await updateRecord(owner, 'game', game, EDIT_TIME);

    expect(deletion).toEqual({ isRefused: false, document: markDeleted('game', game) });
    expect(restore).toMatchObject({ isRefused: false, document: { deletedAt: null } });
  });

  it('leaves its tombstone unless it is an explicit restore', async () => {
    const game = buildGameDocument(collectionId, editor.userId);
    const tombstone = await seedRecord(
      collectionId,
      'game',
      buildTombstone(markDeleted('game', game)),
    );

    expect(await updateRecord(owner, 'game', game)).toEqual({
      isRefused: false,
      document: tombstone,
    });
    expect((await updateRecord(owner, 'game', game, EDIT_TIME)).document.deletedAt).toBeNull();
  });

  it('cannot add it to a deleted collection', async () => {
    const deletedId = await createCollection(owner);
    await owner.callFunction('deleteCollection', { collectionId: deletedId, deviceId: 'device' });

    const result = await updateRecord(owner, 'game', buildGameDocument(deletedId, editor.userId));

    expect(result).toEqual({ isRefused: true, document: null });
  });

  it('can create it from a backup with a photo, which notifies nobody', async () => {
    const game = buildGameDocument(collectionId, editor.userId);
    const photo = buildPhotoDocument(game.id, editor.userId, { uploadBatchId: 'batch' });

    await owner.callFunction('updateRecords', {
      collectionId,
      records: [
        { kind: 'game', document: game, restoredAt: EDIT_TIME },
        { kind: 'photo', document: photo, restoredAt: EDIT_TIME },
      ],
    });

    expect(await readRecord(collectionId, 'game', game.id)).toEqual(game);
    expect(await readRecord(collectionId, 'photo', photo.id)).toEqual({
      ...photo,
      uploadBatchId: null,
    });
  });
});

describe('a photo', () => {
  it('can be marked as a favourite by an editor who did not add it', async () => {
    const game = await seedGame(owner);
    const photo = await seedRecord(
      collectionId,
      'photo',
      buildPhotoDocument(game.id, owner.userId, { uploadBatchId: 'batch' }),
    );
    const edited = editRecord('photo', photo, { isFavorite: true }, EDIT_TIME);

    expect(await updateRecord(editor, 'photo', edited)).toEqual({
      isRefused: false,
      document: edited,
    });
  });

  it('is refused without its game', async () => {
    const photo = buildPhotoDocument('missing-game', editor.userId);

    expect(await updateRecord(owner, 'photo', photo)).toEqual({ isRefused: true, document: null });
  });

  it.each([
    { isDeletedWithGame: true, isRefused: false },
    { isDeletedWithGame: false, isRefused: true },
  ])(
    "of the owner is restored with an editor's game only if it was purged with it: %j",
    async ({ isDeletedWithGame, isRefused }) => {
      const photo = buildPhotoDocument((await seedGame(editor)).id, owner.userId);
      await seedRecord(collectionId, 'photo', {
        ...buildTombstone(markDeleted('photo', photo)),
        isDeletedWithGame,
      });

      expect(await updateRecord(editor, 'photo', photo, EDIT_TIME)).toMatchObject({ isRefused });
    },
  );
});
