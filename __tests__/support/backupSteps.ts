import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { createTimestamps } from '@/domain/fieldGroups';
import { LongTask } from '@/domain/LongTask';
import { listAllPhotos } from '@/domain/photos';
import { deleteGame } from '@/storage/deleteGame';
import { createBackupActions } from '@/stores/backupActions';

import { createNodeServices } from '../../dev/fakes/createNodeServices';
import { CREATION_TIME } from './recordFactories';
import { openStorage, seedStorage } from './testStorage';

/** Returns a phone without sync whose journal holds `records` (see `seedStorage`). */
export async function createDevice(records = {}) {
  const services = createNodeServices();
  return toDevice(services, await seedStorage(services, records));
}

export async function relaunchDevice({ services }) {
  return toDevice(services, await openStorage(services));
}

function toDevice(services, storage) {
  return {
    services,
    storage,
    actions: createBackupActions({ services, storage }, { runWithSyncPaused: task => task() }),
    getJournal: () => storage.repository.getJournal(),
  };
}

/** Resolves to the saved file's `content` and the backup's `summary`. */
export async function saveBackup({ actions, services }, includesPhotos = true) {
  const summary = await actions.exportBackup({ includesPhotos, destination: 'save' });
  return { summary, content: readFileSync(services.documentPicker.savedDocuments.at(-1).path) };
}

/** Resolves to the file content of a backup that another phone made of `records`. */
export async function createBackupContent(records, includesPhotos = true) {
  return (await saveBackup(await createDevice(records), includesPhotos)).content;
}

export function pickContent({ actions, services }, content, task?) {
  services.documentPicker.enqueueContent('document', content);
  return actions.pickBackup(task);
}

export async function restoreContent(device, content, mode) {
  return device.actions.restoreBackup(await pickContent(device, content), mode);
}

/** Returns null if the device does not have the full image. */
export function readImage({ storage }, photo) {
  const path = storage.photoFiles.getPath(photo, 'full');
  return existsSync(path) ? readFileSync(path, 'latin1') : null;
}

/** Returns everything that a backup carries from one phone to another, image bytes included. */
export function readContents(device) {
  const journal = device.getJournal();
  const { collections, games, teams, leagues, venues, attendance, profile } = journal;
  const photos = new Map(
    listAllPhotos(journal).map(photo => [photo.id, { ...photo, image: readImage(device, photo) }]),
  );
  const { birthday } = profile;
  return { collections, games, photos, teams, leagues, venues, attendance, birthday };
}

export function listTemporaryFiles({ fileSystem }) {
  return readdirSync(fileSystem.cacheDirectory, { recursive: true }).filter(path =>
    statSync(join(fileSystem.cacheDirectory, path)).isFile(),
  );
}

/** Returns the ids that a record of `journal` refers to and that no record has. */
export function listDanglingIds(journal) {
  const references = [
    ...[...journal.games.values()].flatMap(game => [
      [journal.collections, game.collectionId],
      [journal.teams, game.homeTeamId],
      [journal.teams, game.awayTeamId],
      [journal.leagues, game.leagueId],
      [journal.venues, game.venueId],
    ]),
    ...[...journal.photosByGameId.keys()].map(gameId => [journal.games, gameId]),
  ];
  return references.filter(([records, id]) => id !== null && !records.has(id)).map(([, id]) => id);
}

export function buildAttendance(gameId, isAttended) {
  return { id: gameId, gameId, isAttended, ...createTimestamps('attendance', CREATION_TIME) };
}

export function readFixture(path) {
  return readFileSync(join(__dirname, '../fixtures', path));
}

/** Returns a task that aborts itself once its progress reaches `abortFraction`. */
export function createAbortingTask(abortFraction) {
  const controller = new AbortController();
  return new LongTask({
    signal: controller.signal,
    onProgress: fraction => fraction >= abortFraction && controller.abort(),
  });
}

export function deleteStoredGame({ storage }, gameId) {
  return storage.repository.runTransaction(transaction =>
    deleteGame(transaction, transaction.journal.games.get(gameId)),
  );
}
