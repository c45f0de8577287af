import { canDeleteRecord, canEditGames, getRole } from '@/domain/roles';

import {
  buildCollection,
  buildGame,
  buildParticipant,
  buildTestJournal,
} from '../support/recordFactories';

function buildSharedJournal(accountUserId) {
  return buildTestJournal({
    profile: { accountUserId },
    collection: [buildCollection({ id: 'family', ownerUserId: 'owner', isShared: true })],
    participant: [
      buildParticipant('family', 'editor', 'editor'),
      buildParticipant('family', 'viewer', 'viewer'),
    ],
  });
}

it('treats a user whose participant record has not arrived as a viewer', () => {
  expect(getRole(buildSharedJournal('newcomer'), 'family')).toBe('viewer');
});

it.each([
  ['owner', true],
  ['editor', true],
  ['viewer', false],
])('reports whether the %s can edit games', (userId, isAllowed) => {
  expect(canEditGames(buildSharedJournal(userId), 'family')).toBe(isAllowed);
});

it.each([
  ['owner', 'editor', true],
  ['editor', 'editor', true],
  ['editor', 'owner', false],
  ['viewer', 'viewer', false],
])('reports whether the %s can delete a game created by the %s', (userId, createdBy, isAllowed) => {
  expect(canDeleteRecord(buildSharedJournal(userId), 'family', buildGame({ createdBy }))).toBe(
    isAllowed,
  );
});
