import { getCollectionPath, getUserPath } from '@/domain/cloud/paths';
import { updateCatalogRecord } from '@/storage/updateCatalogRecord';

import { adminFirestore } from '../support/emulators/adminFirestore';
import { startSharedCollection } from '../support/emulators/TestDevice';
import { GULLS } from '../support/recordFactories';

let owner, collectionId;

/** Resolves to the JSON of the document at `path` and of each document in its subcollections. */
async function serializeDocumentTree(path) {
  const reference = adminFirestore.doc(path);
  const subcollections = await reference.listCollections();
  const querySnapshots = await Promise.all(subcollections.map(query => query.get()));
  const snapshots = [await reference.get(), ...querySnapshots.flatMap(({ docs }) => docs)];
  return JSON.stringify(snapshots.map(snapshot => snapshot.data()));
}

/** Resolves, once the owner has synced, to everything that the rules let the participant read. */
async function serializeSharedDocuments() {
  await owner.waitUntilSynced();
  const json = await serializeDocumentTree(getCollectionPath(collectionId));
  expect(json).toContain(GULLS.name);
  return json;
}

beforeEach(async () => {
  ({ owner, collectionId } = await startSharedCollection('viewer'));
  await owner.logGame({ collectionId });
});

it('changes no shared document when the owner makes one of its teams a favourite', async () => {
  const initialJson = await serializeSharedDocuments();

  await owner.storage.repository.runTransaction(transaction =>
    updateCatalogRecord(transaction, 'team', owner.journal.teams.get(GULLS.id), {
      isFavorite: true,
    }),
  );

  expect(await serializeSharedDocuments()).toBe(initialJson);
  expect(initialJson).not.toMatch(/isFavorite|sortOrder|preferences/);
});

it('changes no shared document when the owner adds to another collection', async () => {
  const initialJson = await serializeSharedDocuments();

  await owner.logGame({ collectionId: (await owner.actions.createCollection('Private')).id });

  expect(await serializeSharedDocuments()).toBe(initialJson);
});

it("does not upload the owner's birthday", async () => {
  await owner.actions.updateProfile({ birthday: '1990-04-01' });
  await owner.reconnect();

  expect(await serializeSharedDocuments()).not.toContain('1990-04-01');
  expect(await serializeDocumentTree(getUserPath(owner.userId))).not.toContain('1990-04-01');
});
