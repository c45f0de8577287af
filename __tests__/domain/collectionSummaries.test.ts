import { summarizeCollections } from '@/domain/collectionSummaries';

import { buildSharedRecords } from '../support/buildSharedRecords';
import { buildGame, buildPhoto, buildTestJournal } from '../support/recordFactories';

const GAME = buildGame({ id: 'game' });

it('counts neither deleted games nor removed photos', () => {
  const deletedAt = '2026-06-10T12:00:00.000Z';
  const journal = buildTestJournal({
    game: [GAME, buildGame({ deletedAt })],
    photo: [buildPhoto(GAME.id), buildPhoto(GAME.id, { deletedAt })],
  });

  expect(summarizeCollections(journal)).toMatchObject([{ gameCount: 1, photoCount: 1 }]);
});

it('reports local before the first sign-in', () => {
  expect(summarizeCollections(buildTestJournal({ game: [GAME] }))[0].syncState).toBe('local');
});

it.each([
  ['synced', { kind: 'team', recordId: 'team' }],
  ['pending', { kind: 'collection', recordId: 'default' }],
  ['pending', { kind: 'game', recordId: 'game' }],
  ['error', { kind: 'photo', recordId: 'photo', gameId: 'game', errorMessage: 'Refused.' }],
])('reports %s, for that collection alone, with the queue entry %j', (expectedState, fields) => {
  const syncQueueEntry = [{ id: 'entry', gameId: null, errorMessage: null, ...fields }];
  const journal = buildTestJournal(buildSharedRecords('editor', { game: [GAME], syncQueueEntry }));

  const syncStates = summarizeCollections(journal).map(summary => summary.syncState);

  expect(syncStates).toEqual([expectedState, 'synced']);
});
