import { toDocument, toParticipant, toRecord } from '@/domain/cloud/convertDocuments';
import { DOCUMENT_SCHEMAS, parseDocument } from '@/domain/cloud/documentSchemas';
import { extractCatalog } from '@/domain/cloud/embeddedCatalog';
import { editRecord } from '@/domain/editRecord';
import { RECORD_SCHEMAS } from '@/domain/recordSchemas';

import VERSION_1_DOCUMENTS from '../../fixtures/firestoreDocumentsV1.json';
import {
  buildCatalog,
  buildGameDocument,
  COAST_LEAGUE,
  HARBOUR_PARK,
} from '../../support/documentFactories';
import { CREATION_TIME, GULLS, OWLS } from '../../support/recordFactories';

describe('format version 1', () => {
  it('has a fixture for every kind of document', () => {
    expect(new Set(VERSION_1_DOCUMENTS.map(({ kind }) => kind))).toEqual(
      new Set(Object.keys(DOCUMENT_SCHEMAS)),
    );
  });

  it.each(VERSION_1_DOCUMENTS)('stays readable at $path', ({ kind, data }) => {
    const { syncedAt, expireAt, ...expected } = data;

    expect(parseDocument(kind, data)).toEqual(expected);
  });

  it.each(VERSION_1_DOCUMENTS.filter(({ kind, data }) => kind in RECORD_SCHEMAS && !data.isPurged))(
    'converts $path to a valid record and back',
    ({ kind, data }) => {
      const document = parseDocument(kind, data);
      const catalog = kind === 'game' ? extractCatalog(document) : buildCatalog();

      const record = toRecord(document);

      expect(RECORD_SCHEMAS[kind].validate(record).error).toBeUndefined();
      expect(toDocument(kind, record, catalog)).toEqual(document);
    },
  );

  it('identifies a participant by collection and document', () => {
    const { data } = VERSION_1_DOCUMENTS.find(({ kind }) => kind === 'participant');

    expect(toParticipant('away-days', 'sam', parseDocument('participant', data))).toEqual({
      id: 'away-days:sam',
      collectionId: 'away-days',
      userId: 'sam',
      displayLabel: 'Sam',
      role: 'editor',
      status: 'removed',
      invitedAt: data.invitedAt,
    });
  });
});

describe('a game document', () => {
  const document = buildGameDocument('collection', 'user', { id: 'game' });

  it("does not depend on its writer's favourites", () => {
    const preferences = { isFavorite: true, isHidden: true, sortOrder: 3 };
    const setPreferences = (kind, record) =>
      editRecord(kind, record, preferences, CREATION_TIME + 1);
    const catalog = buildCatalog({
      teams: [setPreferences('team', GULLS), setPreferences('team', OWLS)],
      leagues: [setPreferences('league', COAST_LEAGUE)],
      venues: [setPreferences('venue', HARBOUR_PARK)],
    });

    expect(buildGameDocument('collection', 'user', { id: 'game' }, catalog)).toEqual(document);
  });

  it('gives a reader its teams, league and venue as embedded records', () => {
    const { teams, leagues, venues } = extractCatalog(document);

    expect([...teams.values(), ...leagues.values(), ...venues.values()]).toEqual(
      [GULLS, OWLS, COAST_LEAGUE, HARBOUR_PARK].map(record => ({ ...record, isEmbedded: true })),
    );
  });
});
