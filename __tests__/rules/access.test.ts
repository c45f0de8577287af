import { collectionGroup, getDocs, where } from 'firebase/firestore/lite';

import {
  COLLECTIONS_PATH,
  getCollectionPath,
  getCollectionSubpath,
  getUserPath,
  getUserSubpath,
} from '@/domain/cloud/paths';
import { createRandomId } from '@/domain/ids';

import { createTestCredential } from '../../dev/testIdentities';
import { createFunctions } from '../../functions/src/createFunctions';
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
  createCollection,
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

const FIRESTORE_OUTCOMES = {
  allowed: 'allowed',
  refused: 'permission-denied',
  signedOut: 'permission-denied',
};
const MEDIA_OUTCOMES = { allowed: 200, refused: 403, signedOut: 401 };
const CALLABLE_OUTCOMES = { allowed: 'allowed', refused: 'notAllowed', signedOut: 'signedOut' };

let clients, owner, collectionId, privateCollectionId;

/** Resolves to a client for each of `EVERYONE`, by name. */
async function createClients() {
  const signedInClients = await signInTestClients(SIGNED_IN.length);
  const entries = SIGNED_IN.map((name, index) => [name, signedInClients[index]]);
  return { ...Object.fromEntries(entries), signedOut: new TestClient() };
}

/** Resolves to the id of a collection in which each of `callers` is what its name says. */
async function createCollectionWithEveryRole(callers = clients) {
  const { editor, viewer, removed, invited } = callers;
  const id = await createSharedCollection(callers.owner, { editor, viewer });
  await addParticipant(callers.owner, id, removed, 'editor');
  await removeParticipant(callers.owner, id, removed.userId);
  const { token } = await createInvitation(callers.owner, id, 'editor');
  await invited.callFunction('getInvitation', { token });
  return id;
}

beforeAll(async () => {
  clients = await createClients();
  owner = clients.owner;
  collectionId = await createCollectionWithEveryRole();
  privateCollectionId = await createCollection(owner);
});

/** Sends the request as each caller in turn. The owner is last, as their request may end access. */
async function expectAccess(sendRequest, allowedCallers, { allowed, refused, signedOut }) {
  const actual = {};
  const expected = {};
  for (const caller of EVERYONE.toReversed()) {
    const refusal = caller === 'signedOut' ? signedOut : refused;
    expected[caller] = allowedCallers.includes(caller) ? allowed : refusal;
    actual[caller] = await sendRequest(clients[caller], caller);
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
    WRITERS.map(creator => ({
      name: `the ${creator}'s ${kind}`,
      getParentPath: () => getCollectionSubpath(collectionId, kind),
      buildDocument: id => buildRecord(kind, clients[creator].userId, { id }),
      readers: MEMBERS,
      writers: [creator],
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
    { name: 'a media blob', getParentPath: () => `media/${collectionId}/blobs` },
    { name: 'a media chunk', getParentPath: () => `media/${collectionId}/blobs/photo/chunks` },
    { name: 'an unknown path', getParentPath: () => `${getCollectionPath(collectionId)}/comments` },
  ];

  function expectFirestoreAccess(sendRequest, allowedCallers) {
    return expectAccess(
      client => getOutcome(sendRequest(client)),
      allowedCallers,
      FIRESTORE_OUTCOMES,
    );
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

  describe.each(['game', 'photo'])("the caller's own %s", kind => {
    it.each([
      ['created', WRITERS, document => document],
      ['updated', WRITERS, document => seedRecord(collectionId, kind, document)],
    ])('can be %s only by %j', (_operation, allowedCallers, prepareDocument) =>
      expectFirestoreAccess(async client => {
        const document = await prepareDocument(buildRecord(kind, client.userId));
        await client.writeDocument(getRecordPath(collectionId, kind, document.id), document);
      }, allowedCallers),
    );
  });

  describe("the owner's other collection", () => {
    it('can be read only by the owner', () =>
      expectFirestoreAccess(
        client => client.readDocument(getCollectionPath(privateCollectionId)),
        OWNER,
      ));

    it.each(['game', 'photo', 'participant'])('lists each %s only to the owner', kind =>
      expectFirestoreAccess(
        client => client.listDocuments(getCollectionSubpath(privateCollectionId, kind)),
        OWNER,
      ),
    );
  });

  it.each(['games', 'photos', 'participants', 'teams'])(
    'refuses everyone a collection group query of %s',
    groupId =>
      expectFirestoreAccess(client => getDocs(collectionGroup(client.firestore, groupId)), NOBODY),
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
  async function expectMediaAccess(method, targetCollectionId, allowedCallers) {
    const mediaId = createRandomId();
    await owner.requestMedia('PUT', targetCollectionId, mediaId, IMAGE);
    const body = method === 'PUT' ? IMAGE : undefined;

    await expectAccess(
      async client => (await client.requestMedia(method, targetCollectionId, mediaId, body)).status,
      allowedCallers,
      MEDIA_OUTCOMES,
    );
  }

  it.each([
    ['GET', MEMBERS],
    ['PUT', WRITERS],
    ['DELETE', WRITERS],
  ])('takes a %s only from %j', (method, allowedCallers) =>
    expectMediaAccess(method, collectionId, allowedCallers),
  );

  it.each(['GET', 'PUT', 'DELETE'])(
    "takes a %s in the owner's other collection only from the owner",
    method => expectMediaAccess(method, privateCollectionId, OWNER),
  );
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

  const ROLE_CASES = [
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
      () => ({ collectionId, documentId: clients.viewer.userId, role: 'viewer' }),
    ],
    ['removeParticipant', OWNER, buildInvitationReference],
  ];
  const TOKEN_CASES = [
    ['getInvitation', (client, token) => client.callFunction('getInvitation', { token })],
    ['acceptInvitation', acceptInvitation],
  ];

  it.each(ROLE_CASES)('%s answers only %j', async (name, allowedCallers, buildRequest) => {
    const request = await buildRequest();

    await expectAccess(
      client => getOutcome(client.callFunction(name, request)),
      allowedCallers,
      CALLABLE_OUTCOMES,
    );
  });

  it.each(TOKEN_CASES)(
    '%s answers only a signed-in holder of the token who has no role',
    async (_name, sendRequest) => {
      const targetCollectionId = await createCollectionWithEveryRole();

      await expectAccess(
        async client =>
          getOutcome(
            sendRequest(client, (await createInvitation(owner, targetCollectionId)).token),
          ),
        NON_MEMBERS,
        { ...CALLABLE_OUTCOMES, refused: 'alreadyParticipant' },
      );
    },
  );

  it('removeParticipant removes a viewer only for the owner or that viewer', async () => {
    const targetCollectionId = await createCollectionWithEveryRole();

    await expectAccess(
      client => getOutcome(removeParticipant(client, targetCollectionId, clients.viewer.userId)),
      ['owner', 'viewer'],
      CALLABLE_OUTCOMES,
    );
  });

  it('deleteAccount answers only a signed-in caller', async () => {
    const temporaryClients = await createClients();
    await createCollectionWithEveryRole(temporaryClients);

    await expectAccess(
      (_client, caller) =>
        getOutcome(temporaryClients[caller].callFunction('deleteAccount', { credential: null })),
      SIGNED_IN,
      CALLABLE_OUTCOMES,
    );
  });

  it('table has a case for every callable that is deployed', () => {
    const { invite, media, notifyPhotoAdded, ...callables } = createFunctions({
      tokenRevokerSecrets: [],
    });
    const testedNames = [...ROLE_CASES, ...TOKEN_CASES].map(([name]) => name);

    expect([...testedNames, 'deleteAccount'].sort()).toEqual(Object.keys(callables).sort());
  });
});
