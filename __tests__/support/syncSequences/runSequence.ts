import { setTimeout as waitForTimeout } from 'node:timers/promises';

import fc from 'fast-check';

import { toRecord } from '@/domain/cloud/convertDocuments';
import { COLLECTIONS_PATH, getCollectionSubpath } from '@/domain/cloud/paths';
import { UserFacingError } from '@/domain/errors';
import { listAllPhotos, toSyncedPhoto } from '@/domain/photos';

import { adminFirestore, readDocuments } from '../emulators/adminFirestore';
import {
  closeTestDevices,
  startDevice,
  startSharedCollection,
  waitUntil,
} from '../emulators/TestDevice';
import { OPERATIONS } from './operations';

const CLOUD_OPTIONS = { usesMediaFunction: true };
const CLOCK_STEP_MS = 100;

/** Devices 0 and 1 are the owner's; device 2 is a participant's. `delayMs` varies how far sync gets. */
export const sequenceArbitrary = fc.array(
  fc.record({
    name: fc.oneof(
      ...Object.entries(OPERATIONS).map(([name, { weight }]) => ({
        arbitrary: fc.constant(name),
        weight,
      })),
    ),
    deviceIndex: fc.nat(2),
    randomIndex: fc.nat(11),
    delayMs: fc.constantFrom(0, 0, 5, 20, 50),
  }),
  { minLength: 8, maxLength: 24, size: 'max' },
);

/** Each user starts with a synced game and photo in the shared collection, and a backup. */
const INITIAL_STEPS = ['logGame', 'waitUntilSynced', 'exportBackup'].flatMap(name =>
  [0, 2].map(deviceIndex => ({ name, deviceIndex, randomIndex: 1, delayMs: 0 })),
);

function indexById(records) {
  return Object.fromEntries(records.map(record => [record.id, record]));
}

function getDeviceRecords({ journal }) {
  return indexById([...journal.games.values(), ...listAllPhotos(journal).map(toSyncedPhoto)]);
}

/** Resolves to the unpurged games and photos of every collection to which the user has access. */
async function readServerRecords({ userId }) {
  const collections = adminFirestore.collection(COLLECTIONS_PATH);
  const snapshots = await Promise.all([
    collections.where('ownerUserId', '==', userId).get(),
    collections.where('participantUserIds', 'array-contains', userId).get(),
  ]);
  const paths = snapshots
    .flatMap(snapshot => snapshot.docs)
    .flatMap(({ id }) => [getCollectionSubpath(id, 'game'), getCollectionSubpath(id, 'photo')]);
  const documents = (await Promise.all(paths.map(readDocuments))).flat();
  return indexById(documents.filter(document => !document.isPurged).map(toRecord));
}

async function readSyncState(devices) {
  const serverRecords = await Promise.all(devices.map(readServerRecords));
  return {
    serverRecords,
    deviceRecords: devices.map(getDeviceRecords),
    staleDeviceCount: devices.filter(device => !device.syncState.isCurrent).length,
    queueEntries: devices.flatMap(device => [...device.journal.syncQueue.values()]),
  };
}

export function expectConverged({ serverRecords, deviceRecords, staleDeviceCount, queueEntries }) {
  expect(staleDeviceCount).toBe(0);
  expect(queueEntries).toEqual([]);
  expect(deviceRecords).toEqual(serverRecords);
}

/** Brings every device online and retries its refused items. A timeout is left to the tests to report. */
async function waitForConvergence(devices) {
  devices.forEach(device => device.setOnline(true));
  const convergence = waitUntil(
    async () => {
      devices.forEach(device => device.assertSynced());
      expectConverged(await readSyncState(devices));
    },
    async () => {
      for (const { services, syncState } of devices) {
        await services.clock.advanceTime(CLOCK_STEP_MS);
        await syncState.retryItems(syncState.failedItems.map(item => item.id));
      }
    },
  );
  await Promise.allSettled([convergence]);
}

async function runStep(scenario, devices, { name, deviceIndex, randomIndex, delayMs }) {
  const { selectGame, run } = OPERATIONS[name];
  const device = devices[deviceIndex];
  await Promise.all(devices.map(({ services }) => services.clock.advanceTime(CLOCK_STEP_MS)));
  const game = selectGame?.(device, randomIndex);
  try {
    if (game || !selectGame) {
      await run({ ...scenario, device, game, randomIndex });
    }
  } catch (error) {
    // The app declines some operations, such as a backup that needs a download while offline.
    if (!(error instanceof UserFacingError)) {
      throw error;
    }
  }
  await waitForTimeout(delayMs);
}

async function readVisibleGames(device) {
  return Promise.all(
    device.journal.activeGames.map(async game => ({
      ...game,
      images: await device.readImages(game.id),
    })),
  );
}

/** Runs `steps` on three new devices, lets them sync, and resolves to what was done and what remains. */
export async function runSequence(steps) {
  try {
    const { participant, ...shared } = await startSharedCollection('editor', CLOUD_OPTIONS);
    const devices = [
      shared.owner,
      await startDevice(shared.owner.accountName, CLOUD_OPTIONS),
      participant,
    ];
    const history = {
      markers: [],
      deletedMarkers: [],
      restoredMarkers: [],
      discardedMarkers: new Set(),
      removedImages: new Set(),
      restoredIds: new Set(),
      photos: [],
      edits: [],
      purges: [],
      participantRoles: ['editor'],
    };
    const scenario = { ...shared, participant, history, backups: new Map() };
    for (const step of [...INITIAL_STEPS, ...steps]) {
      await runStep(scenario, devices, step);
    }
    await waitForConvergence(devices);
    const visibleGames = (await Promise.all(devices.map(readVisibleGames))).flat();
    return { ...(await readSyncState(devices)), history, visibleGames };
  } finally {
    await closeTestDevices();
  }
}
