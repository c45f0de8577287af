import { isDeepStrictEqual } from 'node:util';

import { getSyncQueueEntryId } from '@/domain/syncRecords';
import { removeUnreferencedData } from '@/storage/removeUnreferencedData';

import {
  createAbortingTask,
  createBackupContent,
  createDevice,
  listDanglingIds,
  listTemporaryFiles,
  pickContent,
  readContents,
  relaunchDevice,
  restoreContent,
} from '../support/backupSteps';
import { buildCollection, buildGame, buildPhoto, buildTeam } from '../support/recordFactories';

const WRITE_METHODS = {
  keyValueStorage: ['setMany', 'removeMany'],
  fileSystem: ['createDirectory', 'moveFile', 'copyFile', 'writeText', 'removePath'],
  archiver: ['extractArchive'],
};

let oldBackup;
let newBackup;

function buildRecords(name, gameCount) {
  const team = buildTeam(name);
  const games = Array.from({ length: gameCount }, () =>
    buildGame({ collectionId: name, homeTeamId: team.id }),
  );
  return {
    collection: [buildCollection({ id: name, isDefault: true })],
    team: [team],
    game: games,
    photo: games.slice(0, 2).map(game => buildPhoto(game.id)),
  };
}

beforeAll(async () => {
  oldBackup = await createBackupContent(buildRecords('old', 2));
  // With their queue entries, these are more records than one storage call takes.
  newBackup = await createBackupContent(buildRecords('new', 500));
  // A failed clean-up only logs.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

async function createOldDevice() {
  const device = await createDevice({ profile: { accountUserId: 'me' } });
  await restoreContent(device, oldBackup, 'replace');
  return device;
}

/** Restores `newBackup` while `shouldFail(writeIndex)` decides each storage, file and archive write. */
async function restoreWithFailures(mode, shouldFail) {
  const device = await createOldDevice();
  let writeCount = 0;
  const spies = Object.entries(WRITE_METHODS).flatMap(([serviceName, methodNames]) =>
    methodNames.map(methodName => {
      const service = device.services[serviceName];
      const write = service[methodName].bind(service);
      return jest
        .spyOn(service, methodName)
        .mockImplementation((...parameters) =>
          shouldFail(writeCount++)
            ? Promise.reject(new Error('Injected failure'))
            : write(...parameters),
        );
    }),
  );
  const [{ status }] = await Promise.allSettled([restoreContent(device, newBackup, mode)]);
  spies.forEach(spy => spy.mockRestore());
  const relaunchedDevice = await relaunchDevice(device);
  await removeUnreferencedData(relaunchedDevice.storage);
  return { device: relaunchedDevice, writeCount, isReportedComplete: status === 'fulfilled' };
}

/** `toEqual` takes far longer on hundreds of games, so it runs only to print a difference. */
function expectContents(device, expectedContents) {
  const contents = readContents(device);
  if (!isDeepStrictEqual(contents, expectedContents)) {
    expect(contents).toEqual(expectedContents);
  }
}

function listUnqueuedGameIds({ games, syncQueue }) {
  return [...games.keys()].filter(id => !syncQueue.has(getSyncQueueEntryId('game', id)));
}

describe.each([
  ['one write fails', (writeIndex, failureIndex) => writeIndex === failureIndex],
  ['the app stops at any write', (writeIndex, failureIndex) => writeIndex >= failureIndex],
])('when %s', (_, shouldFail) => {
  async function checkEveryWrite(mode, checkOutcome) {
    const { device, writeCount } = await restoreWithFailures(mode, () => false);
    expect(writeCount).toBeGreaterThan(10);
    for (let failureIndex = 0; failureIndex < writeCount; failureIndex += 1) {
      const outcome = await restoreWithFailures(mode, index => shouldFail(index, failureIndex));
      expect(listUnqueuedGameIds(outcome.device.getJournal())).toEqual([]);
      await checkOutcome(outcome, readContents(device));
    }
  }

  it('Replace leaves the old journal or the new one, whole and as it reported', async () => {
    const oldContents = readContents(await createOldDevice());
    await checkEveryWrite('replace', ({ device, isReportedComplete }, newContents) =>
      expectContents(device, isReportedComplete ? newContents : oldContents),
    );
  });

  it('Merge leaves a consistent journal, which a second Merge completes', async () => {
    await checkEveryWrite('merge', async ({ device, isReportedComplete }, mergedContents) => {
      expect(listDanglingIds(device.getJournal())).toEqual([]);
      expect([...readContents(device).photos.values()].map(photo => photo.image)).not.toContain(
        null,
      );
      if (!isReportedComplete) {
        await restoreContent(device, newBackup, 'merge');
      }
      expectContents(device, mergedContents);
    });
  });
});

it.each([
  ['replace', 0],
  ['replace', 0.5],
  ['replace', 1],
  ['merge', 0],
  ['merge', 0.5],
])('changes nothing when %s is cancelled at progress %d', async (mode, abortFraction) => {
  const device = await createOldDevice();
  const { fileSystem } = device.services;
  const [contents, files] = [readContents(device), fileSystem.listDocumentFiles()];
  const backup = await pickContent(device, newBackup);
  await expect(
    device.actions.restoreBackup(backup, mode, createAbortingTask(abortFraction)),
  ).rejects.toThrow('aborted');
  expectContents(await relaunchDevice(device), contents);
  expect(fileSystem.listDocumentFiles()).toEqual(files);
  expect(listTemporaryFiles(device.services)).toHaveLength(0);
});
