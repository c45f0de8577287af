import { getInvitationExpiry } from '@/domain/cloud/invitations';
import {
  isExpiredInvitation,
  listInvitees,
  suggestDisplayLabel,
} from '@/domain/sharing/participants';

import { buildParticipant, buildTestJournal } from '../../support/recordFactories';

const invitation = {
  ...buildParticipant('family', 'link', 'viewer'),
  userId: null,
  status: 'invited',
};
const editor = buildParticipant('family', 'sam', 'editor');
const journal = buildTestJournal({
  profile: { accountUserId: 'me' },
  participant: [
    { ...buildParticipant('club', 'me', 'viewer'), displayLabel: 'Olive' },
    { ...buildParticipant('family', 'me', 'owner'), displayLabel: 'Mum' },
    { ...buildParticipant('family', 'jo', 'viewer'), status: 'removed' },
    invitation,
    editor,
  ],
});

it('lists people before invitations, without the owner or anyone who was removed', () => {
  expect(listInvitees(journal, 'family')).toEqual([editor, invitation]);
});

it('suggests the label that the user has in the collection', () => {
  expect(suggestDisplayLabel(journal, 'family')).toBe('Mum');
});

it('suggests a label from another collection for one that is not yet shared', () => {
  expect(suggestDisplayLabel(journal, 'private')).toBe('Olive');
});

it('expires an invitation at its expiry time, and never a participant', () => {
  const expiryTime = getInvitationExpiry(invitation.invitedAt);
  expect(isExpiredInvitation(invitation, expiryTime - 1)).toBe(false);
  expect(isExpiredInvitation(invitation, expiryTime)).toBe(true);
  expect(isExpiredInvitation(editor, expiryTime)).toBe(false);
});
