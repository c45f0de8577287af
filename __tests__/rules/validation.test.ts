import { Timestamp } from 'firebase/firestore/lite';

import { parseDocument } from '@/domain/cloud/documentSchemas';
import { COLLECTIONS_PATH, getCollectionSubpath, getUserSubpath } from '@/domain/cloud/paths';
import { createRandomId } from '@/domain/ids';

import {
  buildCollectionDocument,
  buildGameDocument,
  buildPhotoDocument,
  buildUserDocument,
  markDeleted,
} from '../support/documentFactories';
import { addParticipant, createCollection } from '../support/emulators/sharedCollections';
import { getOutcome, signInTestClient } from '../support/emulators/TestClient';
import { GULLS } from '../support/recordFactories';

const createText = length => 'é'.repeat(length);

/** Each row is a kind, a field, a value that is refused and its nearest accepted value. */
const FIELD_CASES = [
  ['collection', 'name', createText(61), createText(60)],
  ['collection', 'name', '', 'A'],
  ['collection', 'name', ' Padded', 'Padded'],
  ['collection', 'isDefault', 'yes', true],
  ['collection', 'createdAt', 'June', '2026-06-01T12:00:00.000Z'],
  ['collection', 'fieldUpdatedAt.name', -1, 0],
  ['game', 'homeScore', 1000, 999],
  ['game', 'awayScore', -1, 0],
  ['game', 'homeShootoutScore', 1.5, 1],
  ['game', 'awayShootoutScore', '4', 4],
  ['game', 'notes', createText(5001), createText(5000)],
  ['game', 'notes', ['⚽'], '🏟'.repeat(2500)],
  ['game', 'seatLabel', createText(81), createText(80)],
  ['game', 'externalFixtureId', createText(129), createText(128)],
  ['game', 'date', '1849-12-31', '1850-01-01'],
  ['game', 'date', '2200-01-01', '2199-12-31'],
  ['game', 'date', '2026-13-01', '2026-12-01'],
  ['game', 'awayTeamId', GULLS.id, 'another-team'],
  ['game', 'homeTeamId', 'a/b', 'a-b'],
  ['game', 'leagueId', null, 'league'],
  ['game', 'venueId', null, 'venue'],
  ['game', 'deletedAt', true, '2026-06-02T12:00:00.000Z'],
  ['game', 'deletedOnDeviceId', 7, 'device'],
  ['game', 'fieldUpdatedAt.notes', Date.UTC(10000, 0), Date.UTC(10000, 0) - 1],
  ['game', 'homeTeam.name', createText(81), createText(80)],
  ['game', 'awayTeam.level', 'semi-pro', 'college'],
  ['game', 'league.seasonStartMonth', 13, 12],
  ['game', 'venue.latitude', 90.5, 90],
  ['game', 'homeTeam.isFavorite', true, undefined],
  ['game', 'league.sortOrder', 1, undefined],
  ['game', 'venue.fieldUpdatedAt.preferences', 1, undefined],
  ['photo', 'width', 0, 1],
  ['photo', 'height', 1.5, 2],
  ['photo', 'gameId', '', 'game'],
  ['photo', 'isFavorite', 1, true],
  ['photo', 'isTicket', null, true],
  ['photo', 'takenAt', 'noon', '2026-05-30T15:00:00.000Z'],
  ['photo', 'uploadBatchId', 'a/b', 'batch'],
  ['photo', 'localUri', 'photos/1.jpg', undefined],
  ['team', 'name', createText(81), createText(80)],
  ['team', 'level', 'semi-pro', 'other'],
  ['team', 'sortOrder', 0.5, -1],
  ['team', 'isFavorite', 'true', true],
  ['league', 'seasonStartMonth', 0, 1],
  ['league', 'isHidden', null, true],
  ['venue', 'city', createText(81), createText(80)],
  ['venue', 'country', 'GBR', 'GB'],
  ['venue', 'latitude', '50', null],
  ['venue', 'longitude', -180.5, -180],
  ['attendance', 'isAttended', null, false],
  ['device', 'pushToken', createText(1025), createText(1024)],
  ['device', 'notifyOnSharedPhotos', null, false],
  ['device', 'birthday', '1990-01-01', undefined],
].map(([kind, field, refusedValue, acceptedValue]) => ({
  kind,
  field,
  refusedValue,
  acceptedValue,
}));

const KINDS = [...new Set(FIELD_CASES.map(({ kind }) => kind))];

let owner, collectionId;

beforeAll(async () => {
  owner = await signInTestClient();
  collectionId = await createCollection(owner);
});

function buildValidWrite(kind, id = createRandomId()) {
  const { userId } = owner;
  const [parentPath, document] = {
    collection: [COLLECTIONS_PATH, buildCollectionDocument(userId, { id })],
    game: [
      getCollectionSubpath(collectionId, 'game'),
      buildGameDocument(collectionId, userId, { id }),
    ],
    photo: [
      getCollectionSubpath(collectionId, 'photo'),
      buildPhotoDocument('game', userId, { id }),
    ],
  }[kind] ?? [getUserSubpath(userId, kind), buildUserDocument(kind, id)];
  return { path: `${parentPath}/${id}`, document };
}

/** Returns `document` with `value` at the dotted `fieldPath`; undefined removes the field. */
function setField(document, fieldPath, value) {
  const [field, ...nestedFields] = fieldPath.split('.');
  const { [field]: oldValue, ...otherFields } = document;
  const newValue =
    nestedFields.length > 0 ? setField(oldValue, nestedFields.join('.'), value) : value;
  return newValue === undefined ? otherFields : { ...otherFields, [field]: newValue };
}

function tryWrite(path, document) {
  return getOutcome(owner.writeDocument(path, document));
}

it.each(FIELD_CASES)(
  'validates $field of a $kind as the document schema does (%#)',
  async ({ kind, field, refusedValue, acceptedValue }) => {
    const { path, document } = buildValidWrite(kind);
    const refusedDocument = setField(document, field, refusedValue);
    const acceptedDocument = setField(document, field, acceptedValue);

    expect(await tryWrite(path, refusedDocument)).toBe('permission-denied');
    expect(await tryWrite(path, acceptedDocument)).toBe('allowed');
    expect(await tryWrite(path, refusedDocument)).toBe('permission-denied');
    expect(parseDocument(kind, refusedDocument)).toBeNull();
    expect(parseDocument(kind, await owner.readDocument(path))).toEqual(acceptedDocument);
  },
);

describe.each(KINDS)('a %s document', kind => {
  it('needs every field', async () => {
    const { path, document } = buildValidWrite(kind);

    for (const field of Object.keys(document)) {
      const outcome = await tryWrite(path, setField(document, field, undefined));
      expect({ field, outcome }).toEqual({ field, outcome: 'permission-denied' });
    }
    expect(await tryWrite(path, document)).toBe('allowed');
  });

  it.each([
    ['an unknown field', { role: 'owner' }],
    ['another format version', { formatVersion: 2 }],
    ['an id that is not its own', { id: 'another-id' }],
    ['a syncedAt that the client chose', { syncedAt: Timestamp.fromMillis(0) }],
  ])('cannot have %s', async (_description, fields) => {
    const { path, document } = buildValidWrite(kind);

    expect(await tryWrite(path, { ...document, ...fields })).toBe('permission-denied');
    expect(await tryWrite(path, document)).toBe('allowed');
  });
});

it.each([
  ['game', 'collectionId'],
  ['attendance', 'gameId'],
])('refuses a %s whose %s differs from its path', async (kind, field) => {
  const { path, document } = buildValidWrite(kind);

  expect(await tryWrite(path, { ...document, [field]: 'another-id' })).toBe('permission-denied');
  expect(await tryWrite(path, document)).toBe('allowed');
});

it('refuses a photo whose id is that of a thumbnail', async () => {
  const refused = buildValidWrite('photo', 'photo-thumbnail');
  const accepted = buildValidWrite('photo', 'photo-thumbnails');

  expect(await tryWrite(refused.path, refused.document)).toBe('permission-denied');
  expect(parseDocument('photo', refused.document)).toBeNull();
  expect(await tryWrite(accepted.path, accepted.document)).toBe('allowed');
});

it("evaluates an editor's update of a game with every field set within the expression limit", async () => {
  const editor = await signInTestClient();
  await addParticipant(owner, collectionId, editor, 'editor');
  const { path, document } = buildValidWrite('game');
  const scores = { homeScore: 1, awayScore: 1, homeShootoutScore: 5, awayShootoutScore: 4 };
  const game = { ...document, ...scores, createdBy: editor.userId, externalFixtureId: 'fixture' };
  await editor.writeDocument(path, game);

  await expect(editor.writeDocument(path, markDeleted('game', game))).resolves.toBeUndefined();
});
