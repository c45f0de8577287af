import {
  getCollectionPath,
  getCollectionSubpath,
  getUserPath,
  getUserSubpath,
} from '@/domain/cloud/paths';
import { createRandomId } from '@/domain/ids';

import { createTemporaryDirectory } from '../../dev/fakes/temporaryDirectories';
import { createDevDependencies } from '../../dev/functions/createDevDependencies';
import { createTestCredential } from '../../dev/testIdentities';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import {
  buildCollectionDocument,
  buildGameDocument,
  buildUserDocument,
} from '../support/documentFactories';
import {
  adminApp,
  adminFirestore,
  readDocument,
  readRecord,
  seedRecord,
} from '../support/emulators/adminFirestore';
import {
  acceptInvitation,
  createInvitation,
  createSharedCollection,
  removeParticipant,
} from '../support/emulators/sharedCollections';
import {
  getOutcome,
  signInTestClient,
  signInTestClients,
  TestClient,
} from '../support/emulators/TestClient';

const dependencies = createDevDependencies(adminApp, createTemporaryDirectory());

async function findAuthUser(uid) {
  return (await dependencies.auth.getUsers([{ uid }])).users[0];
}

describe('createSignInToken', () => {
  it('gives a person the same account each time, with no personal details', async () => {
    const name = createRandomId();

    const phone = await signInTestClient(createTestCredential(name));
    const tablet = await signInTestClient(createTestCredential(name));

    expect(tablet.auth.currentUser.uid).toBe(phone.userId);
    expect(phone.userId).not.toContain(name);
    expect(await findAuthUser(phone.userId)).toMatchObject({
      email: undefined,
      displayName: undefined,
      providerData: [],
    });
  });

  it('keeps the same subject at Apple and at Google apart', async () => {
    const credential = createTestCredential(createRandomId());

    const googleUser = await signInTestClient(credential);
    const appleUser = await signInTestClient({ ...credential, provider: 'apple' });

    expect(appleUser.userId).not.toBe(googleUser.userId);
  });

  it('refuses a token that the verifier does not accept', async () => {
    const signIn = signInTestClient({ provider: 'google', identityToken: 'invalid' });

    expect(await getOutcome(signIn)).toBe('identityRefused');
  });
});

describe('deleteAccount', () => {
  let user, otherUser;

  beforeEach(async () => {
    [user, otherUser] = await signInTestClients(2);
  });

  function callDeleteAccount(client, credential = null) {
    return client.callFunction('deleteAccount', { credential });
  }

  it("removes the caller's Auth user and private documents, and can be repeated", async () => {
    const teamPaths = [user, otherUser].map(
      ({ userId }) => `${getUserSubpath(userId, 'team')}/team`,
    );
    await user.writeDocument(teamPaths[0], buildUserDocument('team', 'team'));
    await otherUser.writeDocument(teamPaths[1], buildUserDocument('team', 'team'));

    await callDeleteAccount(user);
    await deleteAccount({ ...dependencies, userId: user.userId }, { credential: null });

    expect(await findAuthUser(user.userId)).toBeUndefined();
    expect(await adminFirestore.doc(getUserPath(user.userId)).listCollections()).toEqual([]);
    expect(await otherUser.readDocument(teamPaths[1])).not.toBeNull();
  });

  it('leaves nothing of an own collection for someone who creates its id again', async () => {
    const collectionId = await createSharedCollection(user, { editor: otherUser });
    const { token } = await createInvitation(user, collectionId);
    await seedRecord(collectionId, 'game', buildGameDocument(collectionId, user.userId));
    await user.requestMedia('PUT', collectionId, 'photo', Buffer.from('image'));

    await callDeleteAccount(user);
    await otherUser.writeDocument(
      getCollectionPath(collectionId),
      buildCollectionDocument(otherUser.userId, { id: collectionId }),
    );

    expect(await otherUser.listDocuments(getCollectionSubpath(collectionId, 'game'))).toEqual([]);
    expect(
      await otherUser.listDocuments(getCollectionSubpath(collectionId, 'participant')),
    ).toEqual([]);
    expect((await otherUser.requestMedia('GET', collectionId, 'photo')).status).toBe(404);
    expect(await getOutcome(acceptInvitation(otherUser, token))).toBe('invitationMalformed');
  });

  it("erases the caller's label from other people's collections and leaves the games there", async () => {
    const currentId = await createSharedCollection(otherUser, { editor: user });
    const formerId = await createSharedCollection(otherUser, { editor: user });
    await removeParticipant(user, formerId, user.userId);
    const game = await seedRecord(currentId, 'game', buildGameDocument(currentId, user.userId));

    await callDeleteAccount(user);

    expect(await readRecord(currentId, 'participant', user.userId)).toBeNull();
    expect(await readRecord(formerId, 'participant', user.userId)).toBeNull();
    expect((await readDocument(getCollectionPath(currentId))).participantUserIds).toEqual([]);
    expect(await readRecord(currentId, 'game', game.id)).toEqual(game);
  });

  it('refuses a caller who is signed out', async () => {
    expect(await getOutcome(callDeleteAccount(new TestClient()))).toBe('signedOut');
  });

  it("refuses another account's credential", async () => {
    const deletion = callDeleteAccount(user, createTestCredential(createRandomId()));

    expect(await getOutcome(deletion)).toBe('identityRefused');
    expect(await findAuthUser(user.userId)).toBeDefined();
  });
});

describe('deleteAccount for an Apple account', () => {
  let credential, context, revokeAuthorization;

  beforeEach(async () => {
    credential = {
      ...createTestCredential(createRandomId()),
      provider: 'apple',
      authorizationCode: 'code',
    };
    revokeAuthorization = jest.fn();
    const { userId } = await signInTestClient(credential);
    context = { ...dependencies, tokenRevoker: { revokeAuthorization }, userId };
  });

  it('revokes the authorization', async () => {
    await deleteAccount(context, { credential });

    expect(revokeAuthorization).toHaveBeenCalledWith('code');
    expect(await findAuthUser(context.userId)).toBeUndefined();
  });

  it('requires a credential', async () => {
    expect(await getOutcome(deleteAccount(context, { credential: null }))).toBe(
      'credentialRequired',
    );
    expect(await findAuthUser(context.userId)).toBeDefined();
  });

  it('keeps the account if the revocation fails', async () => {
    revokeAuthorization.mockRejectedValue(new Error('unavailable'));

    await expect(deleteAccount(context, { credential })).rejects.toThrow('unavailable');
    expect(await findAuthUser(context.userId)).toBeDefined();
  });
});
