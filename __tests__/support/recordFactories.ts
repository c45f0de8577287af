import { createGameRecord } from '@/domain/applyGameDraft';
import { createLeague, createTeam, createVenue } from '@/domain/catalogRecords';
import { createCollectionRecord } from '@/domain/collections';
import { NO_DELETION } from '@/domain/deletion';
import { createTimestamps } from '@/domain/fieldGroups';
import { createEmptyFormValues } from '@/domain/gameForm';
import { createRandomId } from '@/domain/ids';
import { createProfile } from '@/domain/journal';
import { toLocalPhoto } from '@/domain/photos';
import { getParticipantId } from '@/domain/roles';
import { buildJournal } from '@/storage/buildJournal';

/** When every built record was created: two weeks before the time at which `FakeClock` starts. */
export const CREATION_TIME = Date.parse('2026-06-01T12:00:00Z');

export function buildCollection(overrides = {}) {
  const fields = { name: 'My games', ownerUserId: null, isDefault: !('id' in overrides) };
  return { ...createCollectionRecord(fields, CREATION_TIME), id: 'default', ...overrides };
}

export function buildTeam(name, overrides = {}) {
  return { ...createTeam(new Map(), name, 'pro'), ...overrides };
}

export function buildLeague(name, overrides = {}) {
  return { ...createLeague(new Map(), { name, seasonStartMonth: 1 }, CREATION_TIME), ...overrides };
}

export function buildVenue(name, overrides = {}) {
  return { ...createVenue(new Map(), { name }, CREATION_TIME), ...overrides };
}

export const GULLS = buildTeam('Gulls');
export const OWLS = buildTeam('Owls');

/** By default an unscored game of `GULLS` at home to `OWLS`, in the default collection. */
export function buildGame(overrides = {}) {
  const fields = {
    id: createRandomId(),
    collectionId: 'default',
    createdBy: null,
    date: '2026-05-30',
    homeTeamId: GULLS.id,
    awayTeamId: OWLS.id,
    homeScore: null,
    awayScore: null,
    homeShootoutScore: null,
    awayShootoutScore: null,
    leagueId: null,
    venueId: null,
    seatLabel: '',
    notes: '',
  };
  return { ...createGameRecord(fields, CREATION_TIME), ...overrides };
}

export function buildPhoto(gameId, overrides = {}) {
  const fields = {
    id: createRandomId(),
    gameId,
    width: 2048,
    height: 1536,
    isFavorite: false,
    isTicket: false,
    takenAt: null,
    createdBy: null,
    createdAt: new Date(CREATION_TIME).toISOString(),
    uploadBatchId: null,
    ...NO_DELETION,
    ...createTimestamps('photo', CREATION_TIME),
    ...overrides,
  };
  return { ...toLocalPhoto(fields, 'none'), ...overrides };
}

export function buildParticipant(collectionId, userId, role) {
  const invitedAt = new Date(CREATION_TIME).toISOString();
  const id = getParticipantId(collectionId, userId);
  return { id, collectionId, userId, displayLabel: userId, role, status: 'active', invitedAt };
}

/** A draft of a new game of `GULLS` at home to `OWLS`. */
export function buildDraft(values = {}) {
  const initialValues = createEmptyFormValues('2026-06-15');
  return {
    id: createRandomId(),
    gameId: createRandomId(),
    isNewGame: true,
    initialValues,
    values: { ...initialValues, homeTeam: GULLS, awayTeam: OWLS, ...values },
  };
}

/** Adds the default collection, `GULLS` and `OWLS` where the games in `records` need them. */
export function addReferencedDefaults(records) {
  const referencedIds = new Set(
    (records.game ?? []).flatMap(game => [game.collectionId, game.homeTeamId, game.awayTeamId]),
  );
  const addDefaults = (defaults, givenRecords = []) => [
    ...defaults.filter(
      ({ id }) => referencedIds.has(id) && !givenRecords.some(record => record.id === id),
    ),
    ...givenRecords,
  ];
  const { collection, team, ...otherRecords } = records;
  return {
    collection: addDefaults([buildCollection()], collection),
    team: addDefaults([GULLS, OWLS], team),
    ...otherRecords,
  };
}

/** `records` has an array per record kind, such as `{ game: [buildGame()] }`. */
export function buildTestJournal({ profile = {}, ...records } = {}) {
  return buildJournal({ ...createProfile('device'), ...profile }, addReferencedDefaults(records));
}
