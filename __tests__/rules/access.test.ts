import { where } from 'firebase/firestore/lite';

import {
  COLLECTIONS_PATH,
  getCollectionPath,
  getCollectionSubpath,
  getUserPath,
  getUserSubpath,
} from '@/domain/cloud/paths';
import { createRandomId } from '@/domain/ids';

import { createTestCredential } from '../../dev/testIdentities';
import {
  buildCollectionDocument,
  buildGameDocument,
  buildPhotoDocument,
  buildUserDocument,
  markDeleted,
} from '../support/documentFactories';
import {
  getRecordPath,
  readDocument,
  seedDocument,
  seedRecord,
} from '../support/emulators/adminFirestore';
import {
  acceptInvitation,
  addParticipant,
  createInvitation,
  createSharedCollection,
  removeParticipant,
} from '../support/emulators/sharedCollections';
import { getOutcome, signInTestClients, TestClient } from '../support/emulators/TestClient';

const OWNER = ['owner'];
const WRITERS = ['owner', 'editor'];
const MEMBERS = [...WRITERS, 'viewer'];
const NON_MEMBERS = ['invited', 'removed', 'otherUser'];
const SIGNED_IN = [...MEMBERS, ...NON_MEMBERS];
const EVERYONE = [...SIGNED_IN, 'signedOut'];
const NOBODY = [];
const IMAGE = Buffer.from('image');

let clients, owner, collectionId;

/** Resolves to the id of a collection in which each of `clients` is what its name says. */
async function createCollectionWithEveryRole() {
  const id = await createSharedCollection(owner, {
    editor: clients.editor,
    viewer: clients.viewer,
  });
  await addParticipant(owner, id, clients.removed, 'editor');
  await removeParticipant(owner, id, clients.removed.userId);
  const { token } = await createInvitation(owner, id, 'editor');
  await clients.invited.callFunction('getInvitation', { token });
  return id;
}

beforeAll(async () => {
  const signedInClients = await signInTestClients(SIGNED_IN.length);
  clients = Object.fromEntries(SIGNED_IN.map((name, index) => [name, signedInClients[index]]));
  clients.signedOut = new TestClient();
  owner = clients.owner;
  collectionId = await createCollectionWithEveryRole();
});

/** Sends the request as each caller in turn. The owner is last, as their request may end access. */
async function expectAccess(sendRequest, allowedCallers, { allowed, refused, signedOut }) {
  const actual = {};
  const expected = {};
  for (const caller of EVERYONE.toReversed()) {
    const refusal = caller === 'signedOut' ? signedOut : refused;
    expected[caller] = allowedCallers.includes(caller) ? allowed : refusal;
    actual[caller] = await sendRequest(clients[caller]);
  }
  expect(actual).toEqual(expected);
}

function buildRecord(kind, createdBy, overrides = {}) {
  return kind === 'game'
    ? buildGameDocument(collectionId, createdBy, overrides)
    : buildPhotoDocument('game', createdBy, overrides);
}

describe('Firestore', () => {
  const RECORD_PATHS = ['game', 'photo'].flatMap(kind =>
    SIGNED_IN.map(creator => ({
      name: `a ${kind} whose creator is ${creator}`,
      getParentPath: () => getCollectionSubpath(collectionId, kind),
      buildDocument: id => buildRecord(kind, clients[creator].userId, { id }),
      readers: MEMBERS,
      writers: WRITERS.includes(creator) ? [creator] : NOBODY,
    })),
  );
  const USER_PATHS = ['team', 'league', 'venue', 'attendance', 'device'].map(kind => ({
    name: `the owner's ${kind}`,
    getParentPath: () => getUserSubpath(owner.userId, kind),
    buildDocument: id => buildUserDocument(kind, id),
    readers: OWNER,
    writers: OWNER,
    deleters: kind === 'device' ? OWNER : NOBODY,
  }));
  const SERVER_PATHS = [
    {
      name: 'a participant',
      getParentPath: () => getCollectionSubpath(collectionId, 'participant'),
      buildDocument: () =>
        readDocument(getRecordPath(collectionId, 'participant', clients.removed.userId)),
      readers: MEMBERS,
    },
    {
      name: "the owner's push message",
      getParentPath: () => getUserSubpath(owner.userId, 'pushMessage'),
      readers: OWNER,
    },
    {
      name: "the owner's push receipt",
      getParentPath: () => `${getUserPath(owner.userId)}/pushReceipts`,
    },
    { name: 'a user', getParentPath: () => 'users' },
    { name: 'an invitation token', getParentPath: () => 'invitationTokens' },
    { name: 'a media chunk', getParentPath: () => `media/${collectionId}/blobs/photo/chunks` },
    { name: 'an unknown path', getParentPath: () => `${getCollectionPath(collectionId)}/comments` },
  ];

  function expectFirestoreAccess(sendRequest, allowedCallers) {
    return expectAccess(client => getOutcome(sendRequest(client)), allowedCallers, {
      allowed: 'allowed',
      refused: 'permission-denied',
      signedOut: 'permission-denied',
    });
  }

  describe.each([...RECORD_PATHS, ...USER_PATHS, ...SERVER_PATHS])(
    '$name',
    ({
      getParentPath,
      buildDocument = id => ({ id }),
      readers = NOBODY,
      writers = NOBODY,
      deleters = NOBODY,
    }) => {
      let path, document;

      beforeAll(async () => {
        const id = createRandomId();
        path = `${getParentPath()}/${id}`;
        document = await seedDocument(path, await buildDocument(id));
      });

      async function createDocument(client) {
        const id = createRandomId();
        await client.writeDocument(`${getParentPath()}/${id}`, await buildDocument(id));
      }

      it.each([
        ['read', readers, client => client.readDocument(path)],
        ['listed', readers, client => client.listDocuments(getParentPath())],
        ['created', writers, createDocument],
        ['updated', writers, client => client.writeDocument(path, document)],
        ['deleted', deleters, client => client.deleteDocument(path)],
      ])('can be %s only by %j', (_operation, allowedCallers, sendRequest) =>
        expectFirestoreAccess(sendRequest, allowedCallers),
      );
    },
  );

  describe('a collection', () => {
    function createForOwner(client) {
      const document = buildCollectionDocument(owner.userId);
      return client.writeDocument(getCollectionPath(document.id), document);
    }

    async function renameCollection(client) {
      const path = getCollectionPath(collectionId);
      await client.writeDocument(path, { ...(await readDocument(path)), name: 'Renamed' });
    }

    it.each([
      ['read', MEMBERS, client => client.readDocument(getCollectionPath(collectionId))],
      [
        'found to be missing',
        SIGNED_IN,
        client => client.readDocument(getCollectionPath('missing')),
      ],
      ['listed with all others', NOBODY, client => client.listDocuments(COLLECTIONS_PATH)],
      [
        "listed with its owner's others",
        OWNER,
        client => client.listDocuments(COLLECTIONS_PATH, where('ownerUserId', '==', owner.userId)),
      ],
      ['created', OWNER, createForOwner],
      ['renamed', OWNER, renameCollection],
      ['deleted', NOBODY, client => client.deleteDocument(getCollectionPath(collectionId))],
    ])('can be %s only by %j', (_operation, allowedCallers, sendRequest) =>
      expectFirestoreAccess(sendRequest, allowedCallers),
    );
  });
});

describe('the media function', () => {
  it.each([
    ['GET', MEMBERS],
    ['PUT', WRITERS],
    ['DELETE', WRITERS],
  ])('takes a %s only from %j', async (method, allowedCallers) => {
    const mediaId = createRandomId();
    await owner.requestMedia('PUT', collectionId, mediaId, IMAGE);
    const body = method === 'PUT' ? IMAGE : undefined;

    await expectAccess(
      async client => (await client.requestMedia(method, collectionId, mediaId, body)).status,
      allowedCallers,
      { allowed: 200, refused: 403, signedOut: 401 },
    );
  });
});

describe('the callable', () => {
  async function buildInvitationReference() {
    return { collectionId, documentId: (await createInvitation(owner, collectionId)).invitationId };
  }

  async function buildPurgeRequest() {
    const game = markDeleted('game', buildRecord('game', clients.editor.userId));
    await seedRecord(collectionId, 'game', game);
    return {
      collectionId,
      records: [{ kind: 'game', id: game.id, expectedDeletedAt: game.deletedAt }],
    };
  }

  function buildUpdateRequest() {
    const document = buildRecord('game', clients.editor.userId);
    return { collectionId, records: [{ kind: 'game', document, restoredAt: null }] };
  }

  it.each([
    ['createSignInToken', EVERYONE, () => createTestCredential(createRandomId())],
    ['updateRecords', WRITERS, buildUpdateRequest],
    ['purgeRecords', WRITERS, buildPurgeRequest],
    [
      'deleteCollection',
      OWNER,
      async () => ({ collectionId: await createCollectionWithEveryRole(), deviceId: 'device' }),
    ],
    ['createInvitation', OWNER, () => ({ collectionId, role: 'editor', displayLabel: 'Olive' })],
    [
      'setParticipantRole',
      OWNER,
      async () => ({ ...(await buildInvitationReference()), role: 'editor' }),
    ],
    ['removeParticipant', OWNER, buildInvitationReference],
  ])('%s answers only %j', async (name, allowedCallers, buildRequest) => {
    const request = await buildRequest();

    await expectAccess(client => getOutcome(client.callFunction(name, request)), allowedCallers, {
      allowed: 'allowed',
      refused: 'notAllowed',
      signedOut: 'signedOut',
    });
  });

  it.each([
    ['getInvitation', (client, token) => client.callFunction('getInvitation', { token })],
    ['acceptInvitation', acceptInvitation],
  ])(
    '%s answers only a signed-in holder of the token who has no role',
    async (_name, sendRequest) => {
      const invitingId = await createCollectionWithEveryRole();

      await expectAccess(
        async client =>
          getOutcome(sendRequest(client, (await createInvitation(owner, invitingId)).token)),
        NON_MEMBERS,
        { allowed: 'allowed', refused: 'alreadyParticipant', signedOut: 'signedOut' },
      );
    },
  );
});
