import { getRefusalReason } from '@/domain/cloud/callables';

import { buildGameDocument, buildPhotoDocument } from '../support/documentFactories';
import { signInTestClient } from '../support/emulators/TestClient';

const collectionId = 'collection';

function buildUpdate(overrides = {}) {
  return {
    kind: 'game',
    document: buildGameDocument(collectionId, 'user', overrides),
    restoredAt: null,
  };
}

let client;

beforeAll(async () => {
  client = await signInTestClient();
});

it.each([
  [
    'createSignInToken',
    '"provider" must be one of [apple, google]',
    { provider: 'email', identityToken: 'token' },
  ],
  ['createSignInToken', '"identityToken" is required', { provider: 'apple' }],
  ['updateRecords', '"value" must be of type object', null],
  ['updateRecords', '"records" must contain at least 1 items', { collectionId, records: [] }],
  [
    'updateRecords',
    '"records" must contain less than or equal to 100 items',
    { collectionId, records: Array.from({ length: 101 }, () => buildUpdate()) },
  ],
  [
    'updateRecords',
    '"records[1]" contains a duplicate value',
    { collectionId, records: [buildUpdate({ id: 'game' }), buildUpdate({ id: 'game' })] },
  ],
  [
    'updateRecords',
    '"records[0].document.homeScore" must be less than or equal to 999',
    { collectionId, records: [buildUpdate({ homeScore: 1000 })] },
  ],
  [
    'updateRecords',
    '"records[0].document.collectionId" must be',
    { collectionId, records: [buildUpdate({ collectionId: 'another-id' })] },
  ],
  [
    'updateRecords',
    '"records[0].document.date" is required',
    { collectionId, records: [{ ...buildUpdate(), document: buildPhotoDocument('game', 'user') }] },
  ],
  [
    'purgeRecords',
    '"records[0].expectedDeletedAt" must be a string',
    { collectionId, records: [{ kind: 'game', id: 'game', expectedDeletedAt: null }] },
  ],
  [
    'deleteCollection',
    '"collectionId" with value "a/games/b" fails',
    { collectionId: 'a/games/b', deviceId: 'device' },
  ],
  ['deleteAccount', '"userId" is not allowed', { credential: null, userId: 'someone' }],
  [
    'createInvitation',
    '"role" must be one of [editor, viewer]',
    { collectionId, role: 'owner', displayLabel: 'Olive' },
  ],
  [
    'createInvitation',
    '"displayLabel" is not allowed to be empty',
    { collectionId, role: 'viewer', displayLabel: '  ' },
  ],
  ['getInvitation', '"token" must be a string', { token: 1 }],
  [
    'acceptInvitation',
    '"displayLabel" length must be less than or equal to 40',
    { token: 'token', displayLabel: 'a'.repeat(41) },
  ],
  [
    'setParticipantRole',
    '"role" must be one of [editor, viewer]',
    { collectionId, documentId: 'user', role: 'owner' },
  ],
  ['removeParticipant', '"documentId" is required', { collectionId }],
])('%s refuses a request in which %s', async (name, expectedMessage, request) => {
  const error = await client.callFunction(name, request).catch(caught => caught);

  expect(error.code).toBe('functions/invalid-argument');
  expect(error.message).toContain(expectedMessage);
  expect(getRefusalReason(error)).toBe('invalidRequest');
});
