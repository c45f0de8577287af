import { applyFieldGroups, getFieldGroups } from '../fieldGroups';
import { mergeRecord } from '../mergeRecord';
import type { Deletion, IsoDateTime, SyncedKind } from '../records';
import {
  isTombstone,
  type CollectionDocument,
  type DocumentByKind,
  type GameDocument,
  type PhotoDocument,
  type ServerDocument,
  type Tombstone,
} from './documents';
import { embedCatalog, extractCatalog, mergeEmbeddedCatalogs } from './embeddedCatalog';
import type { CollectionRecordKind } from './paths';

/** How much later than a restore a deletion can be dated and still lose, since clocks differ. */
const RESTORE_TOLERANCE_MS = 60 * 60 * 1000;

function canOverrideDeletion(
  deletedAt: IsoDateTime,
  local: Deletion,
  restoredAt: number | null,
): boolean {
  return (
    restoredAt !== null &&
    local.deletedAt === null &&
    Date.parse(deletedAt) <= restoredAt + RESTORE_TOLERANCE_MS
  );
}

/** A restore stamps every group, so that it also wins on a device that still has the old record. */
function resolveOverTombstone<D extends GameDocument | PhotoDocument>(
  kind: CollectionRecordKind,
  tombstone: Tombstone,
  local: D,
  restoredAt: number | null,
): D | Tombstone {
  if (!canOverrideDeletion(tombstone.deletedAt, local, restoredAt)) {
    return tombstone;
  }
  const groups = getFieldGroups(kind, local).map(group => ({
    ...group,
    timestamp: Math.max(group.timestamp, tombstone.fieldUpdatedAt[group.name] + 1),
  }));
  return { ...applyFieldGroups(local, groups), createdBy: tombstone.createdBy };
}

/**
 * If only `server` is deleted, the restore rule decides the `deletion` group, whatever its
 * timestamps. The winner is stamped later than both, so that `mergeRecord` agrees on every device.
 */
function mergeWithRestoreRule<D extends GameDocument | PhotoDocument>(
  kind: CollectionRecordKind,
  server: D,
  local: D,
  restoredAt: number | null,
): D {
  const merged = mergeRecord(kind, server, local);
  if (server.deletedAt === null || local.deletedAt !== null) {
    return merged;
  }
  const isRestored = canOverrideDeletion(server.deletedAt, local, restoredAt);
  const { deletedAt, deletedOnDeviceId } = isRestored ? local : server;
  if (merged.deletedAt === deletedAt) {
    return merged;
  }
  const timestamp = merged.fieldUpdatedAt.deletion + 1;
  return applyFieldGroups(merged, [
    { name: 'deletion', values: { deletedAt, deletedOnDeviceId }, timestamp },
  ]);
}

function resolveGame(
  server: ServerDocument<'game'>,
  local: GameDocument,
  restoredAt: number | null,
): ServerDocument<'game'> {
  if (isTombstone(server)) {
    return resolveOverTombstone('game', server, local, restoredAt);
  }
  const merged = mergeWithRestoreRule('game', server, local, restoredAt);
  const copies = mergeEmbeddedCatalogs(merged, server, local);
  // Embedding the server's copies again gives their keys the same order as in `copies`.
  const serverCopies = embedCatalog(server, extractCatalog(server));
  return JSON.stringify(copies) === JSON.stringify(serverCopies)
    ? merged
    : { ...merged, ...copies };
}

function resolvePhoto(
  server: ServerDocument<'photo'>,
  local: PhotoDocument,
  restoredAt: number | null,
): ServerDocument<'photo'> {
  return isTombstone(server)
    ? resolveOverTombstone('photo', server, local, restoredAt)
    : mergeWithRestoreRule('photo', server, local, restoredAt);
}

/** Nothing overrides the deletion of a collection. */
function resolveCollection(
  server: CollectionDocument,
  local: CollectionDocument,
): CollectionDocument {
  return server.deletedAt === null ? mergeRecord('collection', server, local) : server;
}

const RESOLVERS: {
  [Kind in SyncedKind]: (
    server: ServerDocument<Kind>,
    local: DocumentByKind[Kind],
    restoredAt: number | null,
  ) => ServerDocument<Kind>;
} = {
  collection: resolveCollection,
  game: resolveGame,
  photo: resolvePhoto,
  team: (server, local) => mergeRecord('team', server, local),
  league: (server, local) => mergeRecord('league', server, local),
  venue: (server, local) => mergeRecord('venue', server, local),
  attendance: (server, local) => mergeRecord('attendance', server, local),
};

/**
 * Returns the document that the server must hold after the upload of `localDocument`, or
 * `serverDocument` itself if there is nothing to write.
 *
 * @param serverDocument Null if the server has no document at that path.
 * @param restoredAt When the user explicitly restored the record; null for any other change.
 */
export function resolveUpload<Kind extends SyncedKind>(
  kind: Kind,
  serverDocument: ServerDocument<Kind> | null,
  localDocument: DocumentByKind[Kind],
  restoredAt: number | null,
): ServerDocument<Kind> {
  return serverDocument === null
    ? localDocument
    : RESOLVERS[kind](serverDocument, localDocument, restoredAt);
}
