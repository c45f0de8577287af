import { createDraft } from '@/domain/gameEditor/drafts';

import { buildSharedRecords } from '../../support/buildSharedRecords';
import { buildGame, buildTestJournal } from '../../support/recordFactories';

const TODAY = '2026-06-15';

it.each([
  ['a viewer’s game', { collectionId: 'family' }],
  ['a deleted game', { deletedAt: '2026-06-10T12:00:00.000Z' }],
])('returns null for %s', (_, overrides) => {
  const game = buildGame(overrides);
  const journal = buildTestJournal(buildSharedRecords('viewer', { game: [game] }));

  expect(createDraft(journal, { gameId: game.id }, TODAY)).toBeNull();
});

it('starts a new game with the requested date and collection', () => {
  const request = { date: '2026-05-01', collectionId: 'family' };
  const journal = buildTestJournal(buildSharedRecords('editor'));

  expect(createDraft(journal, request, TODAY).values).toMatchObject(request);
});

it('ignores a requested collection that the user can only view', () => {
  const journal = buildTestJournal(buildSharedRecords('viewer'));

  expect(createDraft(journal, { collectionId: 'family' }, TODAY).values.collectionId).toBeNull();
});
