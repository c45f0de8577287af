import { readRecord } from '../support/emulators/adminFirestore';
import { startDevice, startSharedCollection, waitUntil } from '../support/emulators/TestDevice';

describe('createInvitation', () => {
  /** Calls it for a new collection that cannot upload until `whilePaused` has resolved. */
  async function inviteBeforeUpload(owner, whilePaused = async () => {}) {
    const { cloud, sharingActions } = owner.stores;
    const { settlement } = await cloud.runWithSyncPaused(async () => {
      const { id: collectionId } = await owner.actions.createCollection('Family');
      const request = { collectionId, role: 'viewer', displayLabel: 'Olive' };
      const result = { settlement: Promise.allSettled([sharingActions.createInvitation(request)]) };
      await whilePaused();
      return result;
    });
    return (await settlement)[0];
  }

  it('waits for a new collection to upload', async () => {
    const { value } = await inviteBeforeUpload(await startDevice());
    expect(value.link).toMatch(/\/invite#[0-9a-f]{32}$/);
  });

  it('rejects if the collection has not uploaded after a minute', async () => {
    const owner = await startDevice();
    const { reason } = await inviteBeforeUpload(owner, () =>
      owner.services.clock.advanceTime(60_000),
    );
    expect(reason.message).toMatch(/couldn’t reach the server/);
  });
});

describe('leaveCollection', () => {
  let editor, collectionId, gameId;

  beforeEach(async () => {
    ({ participant: editor, collectionId } = await startSharedCollection('editor'));
    gameId = await editor.logGame({ collectionId, notes: 'Derby' });
    await editor.waitUntilSynced();
  });

  function leaveCollection() {
    return editor.stores.sharingActions.leaveCollection(collectionId);
  }

  it('sends a queued edit first', async () => {
    editor.setOnline(false);
    await editor.editGame(gameId, { notes: 'Last word' });
    editor.setOnline(true);
    await leaveCollection();
    expect(await readRecord(collectionId, 'game', gameId)).toMatchObject({ notes: 'Last word' });
  });

  it('keeps a photo that has not uploaded in a private collection', async () => {
    editor.services.cloud.mediaBehavior.outcome = 'fail';
    const image = await editor.addPhoto(gameId);
    await leaveCollection();
    await waitUntil(() => expect(editor.listGames()).toEqual(['My games: Derby']));
    expect(await editor.readImages(editor.journal.activeGames[0].id)).toEqual([image]);
  });

  it('needs a connection', async () => {
    editor.setOnline(false);
    await expect(leaveCollection()).rejects.toThrow('Sharing needs a connection');
  });

  it('needs a sign-in', async () => {
    await editor.account.signOut();
    await expect(leaveCollection()).rejects.toThrow('You’re signed out');
  });
});
