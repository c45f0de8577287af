// The fixture holds each key and parsed value of schema version 1. Every later release must open it.
import { listRecoverableGames } from '@/domain/deletion';
import { listAllPhotos } from '@/domain/photos';
import { getRecordsById } from '@/storage/storedRecords';

import { createNodeServices } from '../../dev/fakes/createNodeServices';
import { readFixture } from '../support/backupSteps';
import { openStorage } from '../support/testStorage';

const VALUES = JSON.parse(readFixture('storage/version1.json'));

let services;
let storage;
let journal;

beforeAll(async () => {
  services = createNodeServices();
  for (const [key, value] of Object.entries(VALUES)) {
    services.keyValueStorage.entries.set(key, JSON.stringify(value));
  }
  storage = await openStorage(services);
  journal = storage.repository.getJournal();
});

it.each([
  ['collection', 2],
  ['participant', 1],
  ['team', 3],
  ['league', 1],
  ['venue', 1],
  ['game', 3],
  ['photo', 3],
  ['attendance', 1],
  ['syncQueueEntry', 2],
  ['syncCursor', 1],
  ['syncNotice', 1],
])('loads every %s', (kind, recordCount) => {
  const records =
    kind === 'photo' ? listAllPhotos(journal) : [...getRecordsById(journal, kind).values()];
  const keys = Object.keys(VALUES).filter(key => key.startsWith(`0/${kind}:`));
  expect(records).toHaveLength(recordCount);
  expect(records).toMatchObject(keys.map(key => VALUES[key]));
});

it('loads the profile', () => {
  expect(journal.profile).toMatchObject(VALUES['0/profile']);
});

it('loads the draft', async () => {
  expect(await storage.drafts.readDrafts()).toMatchObject(VALUES.gameDrafts);
});

it('lists the deleted game as recoverable', () => {
  expect(listRecoverableGames(journal, services.clock.getTime())).toMatchObject([
    { id: 'postponed' },
  ]);
});
