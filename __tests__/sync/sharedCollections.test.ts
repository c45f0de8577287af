import { getCollectionSubpath } from '@/domain/cloud/paths';
import { getRole } from '@/domain/roles';
import { updateCatalogRecord } from '@/storage/updateCatalogRecord';

import { readDocuments } from '../support/emulators/adminFirestore';
import { startDevice, startSharedCollection, waitUntil } from '../support/emulators/TestDevice';
import { buildTeam, GULLS } from '../support/recordFactories';

let owner, editor, collectionId, gameId, setRole, removeParticipant;

function updateTeam(device, teamId, changes) {
  return device.storage.repository.runTransaction(transaction =>
    updateCatalogRecord(transaction, 'team', device.journal.teams.get(teamId), changes),
  );
}

beforeEach(async () => {
  ({
    owner,
    participant: editor,
    collectionId,
    setRole,
    removeParticipant,
  } = await startSharedCollection('editor', { usesMediaFunction: true }));
  gameId = await owner.logGame({ collectionId, notes: 'Derby' });
  await owner.waitUntilSynced();
  await editor.reconnect();
});

it('sends an editor’s change to the owner’s game', async () => {
  await editor.editGame(gameId, { notes: 'Edited' });

  await waitUntil(() =>
    expect(owner.getGame(gameId)).toMatchObject({ notes: 'Edited', createdBy: owner.userId }),
  );
});

describe('the embedded catalog', () => {
  it('shows the owner’s rename, and not their favourite', async () => {
    await updateTeam(owner, GULLS.id, { name: 'Seagulls', isFavorite: true });

    await waitUntil(() =>
      expect(editor.journal.teams.get(GULLS.id)).toMatchObject({
        name: 'Seagulls',
        isFavorite: false,
      }),
    );
  });

  it('gives way to the participant’s own record', async () => {
    await updateTeam(editor, GULLS.id, { isFavorite: true });
    await updateTeam(owner, GULLS.id, { name: 'Seagulls' });
    await owner.waitUntilSynced();

    await editor.reconnect();

    expect(editor.journal.teams.get(GULLS.id).name).toBe('Gulls');
  });

  it('is brought up to date when a private collection becomes shared', async () => {
    const homeTeam = buildTeam('Rovers');
    const tour = await owner.actions.createCollection('Tour');
    await owner.logGame({ collectionId: tour.id, homeTeam });
    await owner.waitUntilSynced();
    await updateTeam(owner, homeTeam.id, { name: 'Wanderers' });

    await owner.shareCollection(tour.id, editor, 'viewer');

    await waitUntil(() => expect(editor.journal.teams.get(homeTeam.id).name).toBe('Wanderers'));
  });
});

describe('an editor who was demoted while offline', () => {
  beforeEach(async () => {
    editor.setOnline(false);
    await setRole('viewer');
  });

  it('has an edit undone and listed as failed, until Retry clears it', async () => {
    await editor.editGame(gameId, { notes: 'Refused' });

    await editor.reconnect();

    expect(editor.getGame(gameId)).toEqual(owner.getGame(gameId));
    expect(editor.syncState.failedItems).toMatchObject([
      { errorMessage: expect.stringContaining('undone') },
    ]);
    await editor.syncState.retryItems([editor.syncState.failedItems[0].id]);
    await waitUntil(() => expect(editor.journal.syncQueue.size).toBe(0));
  });

  it('keeps a photo that they added with a private copy of its game', async () => {
    const image = await editor.addPhoto(gameId);

    await editor.reconnect();

    expect(editor.listGames()).toEqual(['Family: Derby', 'My games: Derby']);
    const copy = editor.journal.activeGames.find(game => game.id !== gameId);
    expect([await editor.readImages(gameId), await editor.readImages(copy.id)]).toEqual([
      [],
      [image],
    ]);
  });

  it('has one private copy of a new game, after a crash at any write of the next sync', async () => {
    const { keyValueStorage } = editor.services;
    const expectedImages = {};
    const warning = jest.spyOn(console, 'warn').mockImplementation();
    for (let successCount = 0, hasCrashed = true; hasCrashed; successCount += 1) {
      const notes = `Crash after ${successCount} writes`;
      expectedImages[notes] = await editor.readImages(
        await editor.logGame({ collectionId, notes, photoCount: 1 }),
      );
      const lastWriteNumber = keyValueStorage.writeCount + successCount;
      keyValueStorage.failWrites({ successCount });
      editor.setOnline(true);
      await waitUntil(() => {
        hasCrashed = keyValueStorage.writeCount > lastWriteNumber;
        expect(hasCrashed || editor.journal.syncQueue.size === 0).toBe(true);
      });
      editor.quit();
      keyValueStorage.clearFailures();
      await editor.launch();
      await editor.waitUntilSynced();

      await setRole('editor');
      await waitUntil(() => expect(getRole(editor.journal, collectionId)).toBe('editor'));
      editor.setOnline(false);
      await setRole('viewer');
    }

    warning.mockRestore();

    const tablet = await startDevice(editor.accountName, { usesMediaFunction: true });
    const expectedGames = Object.keys(expectedImages).map(notes => `My games: ${notes}`);
    expect(tablet.listGames()).toEqual(['Family: Derby', ...expectedGames.sort()]);
    for (const game of tablet.journal.activeGames) {
      expect(await tablet.readImages(game.id)).toEqual(expectedImages[game.notes] ?? []);
    }
    expect(await readDocuments(getCollectionSubpath(collectionId, 'game'))).toHaveLength(1);
  });
});

describe.each([
  ['who is removed', () => removeParticipant()],
  [
    'whose collection is deleted',
    () => owner.actions.deleteCollection(collectionId).then(() => owner.waitUntilSynced()),
  ],
])('a participant %s', (_, endAccess) => {
  it('loses the collection’s records, files and cursors', async () => {
    await owner.addPhoto(gameId);
    await waitUntil(async () => expect(await editor.readImages(gameId)).toHaveLength(1));

    await endAccess();

    await waitUntil(() => expect(editor.journal.collections.size).toBe(0));
    const { games, photosByGameId, teams, participants, syncCursors } = editor.journal;
    expect([...games, ...photosByGameId, ...teams, ...participants]).toEqual([]);
    expect([...syncCursors.keys()].join()).not.toContain(collectionId);
    expect(editor.services.fileSystem.listDocumentFiles()).toEqual([]);
  });

  it('keeps the game and the photo that they had not sent, and is told', async () => {
    editor.setOnline(false);
    const image = await editor.addPhoto(gameId);
    await editor.logGame({ collectionId, notes: 'Unsent' });
    await endAccess();

    await editor.reconnect();

    expect(editor.listGames()).toEqual(['My games: Derby', 'My games: Unsent']);
    const copy = editor.journal.activeGames.find(game => game.notes === 'Derby');
    expect(await editor.readImages(copy.id)).toEqual([image]);
    const [notice] = editor.syncState.notices;
    expect(notice.message).toMatch(/“Family”.*“My games”/);
    await editor.syncState.dismissNotice(notice.id);
    expect(editor.syncState.notices).toEqual([]);
  });
});

it('gives a removed editor’s restored game no placeholder for an image that they never had', async () => {
  const ownGameId = await editor.logGame({ collectionId, photoCount: 1 });
  const ownImages = await editor.readImages(ownGameId);
  await editor.waitUntilSynced();
  await owner.reconnect();
  await owner.addPhoto(ownGameId);
  await owner.waitUntilSynced();
  await editor.reconnect();
  editor.setOnline(false);
  await editor.actions.deleteGame(ownGameId);
  await editor.actions.restoreGame(ownGameId);
  await removeParticipant();

  await editor.reconnect();

  expect(await editor.readImages(editor.journal.activeGames[0].id)).toEqual(ownImages);
});

it('relocates nothing into a default collection that is shared', async () => {
  const ownGameId = await editor.logGame({ notes: 'Own' });
  await editor.shareCollection(editor.getGame(ownGameId).collectionId, owner, 'viewer');
  editor.setOnline(false);
  await editor.logGame({ collectionId, notes: 'Unsent' });
  await removeParticipant();

  await editor.reconnect();

  expect(editor.listGames()).toEqual(['Kept games: Unsent', 'My games: Own']);
});
