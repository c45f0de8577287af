import { resolveUpload } from '@/domain/cloud/resolveUpload';
import { NO_DELETION } from '@/domain/deletion';
import { editRecord } from '@/domain/editRecord';
import { mergeRecord } from '@/domain/mergeRecord';

import {
  buildCatalog,
  buildCollectionDocument,
  buildGameDocument,
  buildPhotoDocument,
  buildTombstone,
  DELETION_TIME,
  markDeleted,
} from '../../support/documentFactories';
import { buildTeam, CREATION_TIME, GULLS, OWLS } from '../../support/recordFactories';

const HOUR_MS = 60 * 60 * 1000;
const EDIT_TIME = CREATION_TIME + 1000;

function buildGameWithTeams(teams, overrides = {}) {
  return buildGameDocument(
    'collection',
    'user',
    { id: 'game', ...overrides },
    buildCatalog({ teams }),
  );
}

const GAME = buildGameWithTeams([GULLS, OWLS]);

describe.each([
  ['game', GAME],
  ['photo', buildPhotoDocument('game', 'user')],
])('the upload of a %s', (kind, document) => {
  const deleted = markDeleted(kind, document);

  it('writes a document that the server lacks', () => {
    expect(resolveUpload(kind, null, document, null)).toBe(document);
  });

  it('writes nothing if the server already has it', () => {
    expect(resolveUpload(kind, document, { ...document }, null)).toBe(document);
  });

  it('writes a deletion', () => {
    expect(resolveUpload(kind, document, deleted, null)).toEqual(deleted);
  });

  describe.each([
    ['deletion', deleted],
    ['tombstone', buildTombstone(deleted)],
  ])('over a %s', (_state, server) => {
    it('writes nothing without an explicit restore', () => {
      expect(resolveUpload(kind, server, document, null)).toBe(server);
    });

    it('writes nothing for a restore made over an hour before the deletion', () => {
      expect(resolveUpload(kind, server, document, DELETION_TIME - HOUR_MS - 1)).toBe(server);
    });

    it('writes nothing for a restore that was deleted again', () => {
      expect(resolveUpload(kind, server, deleted, DELETION_TIME)).toBe(server);
    });

    it('writes a later restore so that it wins on the deleting device, once', () => {
      const restoredAt = DELETION_TIME - HOUR_MS;

      const restored = resolveUpload(kind, server, document, restoredAt);

      expect(mergeRecord(kind, deleted, restored)).toMatchObject(NO_DELETION);
      expect(resolveUpload(kind, restored, document, restoredAt)).toBe(restored);
    });
  });

  it('makes a deletion win on a device whose clock is ahead', () => {
    const local = editRecord(kind, deleted, NO_DELETION, DELETION_TIME + HOUR_MS);

    const resolved = resolveUpload(kind, deleted, local, null);

    expect(mergeRecord(kind, local, resolved).deletedAt).toBe(deleted.deletedAt);
  });

  it('stamps every group of a restore later than the tombstone, and keeps its creator', () => {
    const tombstone = buildTombstone(deleted);

    const restored = resolveUpload(
      kind,
      tombstone,
      { ...document, createdBy: 'other' },
      DELETION_TIME,
    );

    expect(restored.createdBy).toBe('user');
    for (const [group, timestamp] of Object.entries(tombstone.fieldUpdatedAt)) {
      expect(restored.fieldUpdatedAt[group]).toBeGreaterThan(timestamp);
    }
  });
});

describe("a game's embedded teams", () => {
  const renamed = buildGameWithTeams([
    editRecord('team', GULLS, { name: 'Seagulls' }, EDIT_TIME),
    OWLS,
  ]);

  it('follow the version whose teams win the merge', () => {
    const foxes = buildTeam('Foxes');
    const server = buildGameWithTeams([GULLS, foxes], {
      awayTeamId: foxes.id,
      fieldUpdatedAt: { ...GAME.fieldUpdatedAt, teamsAndScores: EDIT_TIME },
    });
    const local = editRecord('game', GAME, { notes: 'Rain' }, EDIT_TIME + 1);
    const expected = { awayTeamId: foxes.id, awayTeam: { name: 'Foxes' }, notes: 'Rain' };

    expect(resolveUpload('game', server, local, null)).toMatchObject(expected);
    expect(resolveUpload('game', local, server, null)).toMatchObject(expected);
  });

  it('take a rename although the game did not change', () => {
    expect(resolveUpload('game', GAME, renamed, null)).toEqual(renamed);
  });

  it('keep a rename against a stale copy', () => {
    expect(resolveUpload('game', renamed, GAME, null)).toBe(renamed);
  });
});

describe('the upload of a collection', () => {
  const collection = buildCollectionDocument('user');
  const renamed = editRecord('collection', collection, { name: 'Cup run' }, EDIT_TIME);

  it('changes the name and keeps what the server wrote', () => {
    const sharing = { isShared: true, participantUserIds: ['editor'] };

    expect(resolveUpload('collection', { ...collection, ...sharing }, renamed, null)).toEqual({
      ...renamed,
      ...sharing,
    });
  });

  it('never overrides its deletion', () => {
    const server = { ...collection, deletedAt: new Date(DELETION_TIME).toISOString() };

    expect(resolveUpload('collection', server, renamed, DELETION_TIME + 1)).toBe(server);
  });
});
