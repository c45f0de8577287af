import { act, screen, waitFor } from '@testing-library/react-native';

import { INVITATION_APP_LINK_PREFIX, parseInvitationToken } from '@/domain/cloud/invitations';
import { getCollectionSubpath } from '@/domain/cloud/paths';
import { listInvitees } from '@/domain/sharing/participants';

import { enterText, openSetting, pressButton } from '../support/editorSteps';
import { renderDeviceApp } from '../support/emulators/renderDeviceApp';
import { startDevice } from '../support/emulators/TestDevice';
import { updateDocument } from '../support/emulators/unrestrictedFirestore';
import { renderApp } from '../support/renderApp';
import { findDialog } from '../support/systemDialogs';

function openUrl({ services }, url) {
  return act(async () => services.deepLinks.openUrl(url));
}

describe('in a build without a cloud', () => {
  it('says that it cannot open an invitation', async () => {
    await openUrl(await renderApp(), INVITATION_APP_LINK_PREFIX + '0'.repeat(32));
    expect(screen.getByRole('heading', { name: 'Sharing isn’t available' })).toBeOnTheScreen();
  });

  it('ignores any other URL', async () => {
    await openUrl(await renderApp(), 'bleacherbook://');
    expect(screen.getByRole('button', { name: 'Log your first game' })).toBeOnTheScreen();
  });
});

describe('while signed in', () => {
  let owner, guest, collectionId, invitationId, link;

  beforeEach(async () => {
    owner = await startDevice();
    guest = await startDevice();
    ({ id: collectionId } = await owner.actions.createCollection('Family'));
    const request = { collectionId, role: 'editor', displayLabel: 'Olive' };
    ({ invitationId, link } = await owner.stores.sharingActions.createInvitation(request));
  });

  function revokeInvitation() {
    return owner.stores.sharingActions.removeParticipant({
      collectionId,
      documentId: invitationId,
    });
  }

  function expireInvitation() {
    const path = getCollectionSubpath(collectionId, 'participant');
    return updateDocument(path, invitationId, { invitedAt: '2020-01-01T00:00:00.000Z' });
  }

  async function acceptAsAnotherUser() {
    const { sharingActions } = (await startDevice()).stores;
    await sharingActions.acceptInvitation({
      token: parseInvitationToken(link),
      displayLabel: 'Jo',
    });
  }

  function truncateLink() {
    link = INVITATION_APP_LINK_PREFIX + parseInvitationToken(link).slice(0, 20);
  }

  it('joins from a pasted message, under the chosen name', async () => {
    await renderDeviceApp(guest);
    await openSetting('Collections');
    await pressButton('Join with a link');
    await enterText('Invitation link', link.slice(0, -1));
    await pressButton('Open invitation');
    expect(screen.getByRole('alert')).toHaveTextContent(/Paste the whole invitation link/);

    await enterText('Invitation link', `Come along! ${link}.`);
    await pressButton('Open invitation');
    await pressButton('Accept invitation');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');

    await enterText('Your name', '  Sam   Carter ');
    await pressButton('Accept invitation');
    await screen.findByRole('heading', { name: 'You joined “Family”' });
    await waitFor(() =>
      expect(listInvitees(owner.journal, collectionId)).toMatchObject([
        { displayLabel: 'Sam Carter', role: 'editor', status: 'active' },
      ]),
    );
  });

  it.each([
    ['an expired', expireInvitation, /expired after 7 days/],
    ['a used', acceptAsAnotherUser, /already been used/],
    ['a revoked', revokeInvitation, /owner withdrew/],
    ['a malformed', truncateLink, /isn’t a complete invitation link/],
  ])('explains %s link', async (_description, invalidateLink, expectedMessage) => {
    await invalidateLink();
    await openUrl(await renderDeviceApp(guest), link);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    await pressButton('Paste another link');
    expect(screen.getByLabelText('Invitation link')).toBeOnTheScreen();
  });

  it('explains an invitation that is revoked while it is on screen', async () => {
    await openUrl(await renderDeviceApp(guest), link);
    await enterText('Your name', 'Sam');
    await revokeInvitation();
    await pressButton('Accept invitation');
    expect((await findDialog()).getByText(/owner withdrew/)).toBeOnTheScreen();
  });

  it('leads an owner who opens their own link to their collections', async () => {
    await openUrl(await renderDeviceApp(owner), link);
    await pressButton('See your collections');
    expect(screen.getByRole('button', { name: 'Share Family' })).toBeOnTheScreen();
  });

  it('opens a link that arrived offline once the connection returns', async () => {
    guest.setOnline(false);
    await openUrl(await renderDeviceApp(guest), link);
    await screen.findByText(/Sharing needs a connection/);
    await act(async () => guest.setOnline(true));
    expect(await screen.findByRole('heading', { name: 'Family' })).toBeOnTheScreen();
  });
});
