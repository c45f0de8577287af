import { toDocument } from '@/domain/cloud/convertDocuments';
import { editRecord } from '@/domain/editRecord';
import { createTimestamps } from '@/domain/fieldGroups';
import { createRandomId } from '@/domain/ids';
import { toSyncedPhoto } from '@/domain/photos';

import {
  buildCollection,
  buildGame,
  buildLeague,
  buildPhoto,
  buildVenue,
  CREATION_TIME,
  GULLS,
  OWLS,
} from './recordFactories';

export const COAST_LEAGUE = buildLeague('Coast League');
export const HARBOUR_PARK = buildVenue('Harbour Park', {
  city: 'Torquay',
  country: 'GB',
  latitude: 50.476,
  longitude: -3.524,
});
export const DELETION_TIME = CREATION_TIME + 60_000;

export function buildCatalog({
  teams = [GULLS, OWLS],
  leagues = [COAST_LEAGUE],
  venues = [HARBOUR_PARK],
} = {}) {
  const indexById = records => new Map(records.map(record => [record.id, record]));
  return { teams: indexById(teams), leagues: indexById(leagues), venues: indexById(venues) };
}

export function buildCollectionDocument(ownerUserId, overrides = {}) {
  const collection = buildCollection({ id: createRandomId(), name: 'Away days', ownerUserId });
  return { ...toDocument('collection', collection, buildCatalog()), ...overrides };
}

/** A game of `GULLS` and `OWLS` in `COAST_LEAGUE` at `HARBOUR_PARK`. */
export function buildGameDocument(
  collectionId,
  createdBy,
  overrides = {},
  catalog = buildCatalog(),
) {
  const references = {
    collectionId,
    createdBy,
    leagueId: COAST_LEAGUE.id,
    venueId: HARBOUR_PARK.id,
  };
  return toDocument('game', buildGame({ ...references, ...overrides }), catalog);
}

export function buildPhotoDocument(gameId, createdBy, overrides = {}) {
  const photo = toSyncedPhoto(buildPhoto(gameId, { createdBy, ...overrides }));
  return toDocument('photo', photo, buildCatalog());
}

export function buildDeviceDocument(overrides = {}) {
  return { formatVersion: 1, pushToken: 'push-token', notifyOnSharedPhotos: true, ...overrides };
}

/** A valid document of one of the kinds that a user writes under their own path. */
export function buildUserDocument(kind, id) {
  if (kind === 'device') {
    return buildDeviceDocument();
  }
  const attendance = {
    gameId: id,
    isAttended: true,
    ...createTimestamps('attendance', CREATION_TIME),
  };
  const record = { team: GULLS, league: COAST_LEAGUE, venue: HARBOUR_PARK, attendance }[kind];
  return toDocument(kind, { ...record, id }, buildCatalog());
}

export function markDeleted(kind, document, time = DELETION_TIME) {
  const deletion = { deletedAt: new Date(time).toISOString(), deletedOnDeviceId: 'device' };
  return editRecord(kind, document, deletion, time);
}

/** What purging the deleted game or photo `document` leaves. */
export function buildTombstone({ id, gameId = null, createdBy, deletedAt, fieldUpdatedAt }) {
  const fields = { id, gameId, createdBy, deletedAt, fieldUpdatedAt };
  return { ...fields, formatVersion: 1, isPurged: true, isDeletedWithGame: false };
}
