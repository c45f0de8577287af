import { Timestamp } from 'firebase-admin/firestore';

import { CURSOR_OVERLAP_MS, PAGE_SIZE } from '@/api/subscribeToChanges';
import { getUserSubpath } from '@/domain/cloud/paths';

import { adminFirestore } from '../support/emulators/adminFirestore';
import { startDevice } from '../support/emulators/TestDevice';

const SERVER_TIME = Date.now();
const OLD_TIME = SERVER_TIME - 10 * CURSOR_OVERLAP_MS;

let device, path;

async function seedDocuments(ids, time) {
  const batch = adminFirestore.batch();
  ids.forEach(id =>
    batch.set(adminFirestore.doc(`${path}/${id}`), { syncedAt: Timestamp.fromMillis(time) }),
  );
  await batch.commit();
}

/** Resolves to every value up to the first that is current. */
function collectChanges(cursor) {
  const values = [];
  return new Promise((resolve, onError) => {
    const unsubscribe = device.connection.records.subscribeToChanges(
      { path, cursor, serverTime: SERVER_TIME },
      {
        onValue({ documents, ...changes }) {
          values.push({ ...changes, ids: documents.map(document => document.id) });
          if (changes.isCurrent) {
            unsubscribe();
            resolve(values);
          }
        },
        onError,
      },
    );
  });
}

beforeEach(async () => {
  device = await startDevice();
  device.quit();
  path = getUserSubpath(device.userId, 'team');
});

it('starts one overlap before the cursor', async () => {
  await seedDocuments(['outside'], OLD_TIME - CURSOR_OVERLAP_MS - 1);
  await seedDocuments(['inside'], OLD_TIME - CURSOR_OVERLAP_MS + 1);

  expect(await collectChanges(OLD_TIME)).toEqual([
    { ids: ['inside'], cursor: SERVER_TIME, isCurrent: true },
  ]);
});

describe('more than a page of documents with one timestamp', () => {
  const ids = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => `id${1000 + index}`);

  it('arrives in pages that each have a cursor', async () => {
    await seedDocuments(ids, OLD_TIME);

    expect(await collectChanges(0)).toEqual([
      { ids: ids.slice(0, PAGE_SIZE), cursor: OLD_TIME, isCurrent: false },
      { ids: ids.slice(PAGE_SIZE), cursor: SERVER_TIME, isCurrent: true },
    ]);
  });

  it('leaves a cursor that covers a late write before a recent page boundary', async () => {
    await seedDocuments(ids, SERVER_TIME);
    await seedDocuments(['latest'], SERVER_TIME + 2 * CURSOR_OVERLAP_MS);
    const { cursor } = (await collectChanges(0)).at(-1);

    await seedDocuments(['late'], SERVER_TIME - 1);

    expect((await collectChanges(cursor)).flatMap(changes => changes.ids)).toContain('late');
  });
});
