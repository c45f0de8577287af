import fc from 'fast-check';

import { UserFacingError } from '@/domain/errors';

import {
  createBackupContent,
  createDevice,
  listDanglingIds,
  listTemporaryFiles,
  readContents,
  readFixture,
  relaunchDevice,
  restoreContent,
  saveBackup,
} from '../support/backupSteps';
import { journalArbitrary } from '../support/journalArbitrary';

const SEED = 20260615;

it('gives the same records and image bytes after backup and Replace', async () => {
  const property = fc.asyncProperty(
    journalArbitrary,
    journalArbitrary,
    async (records, oldRecords) => {
      const source = await createDevice(records);
      // Seeding would give a photo id of both journals two different images.
      const target = await createDevice({ ...oldRecords, photo: [] });
      await restoreContent(target, (await saveBackup(source)).content, 'replace');
      expect(readContents(await relaunchDevice(target))).toEqual(readContents(source));
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 40 });
});

describe.each([null, 'me'])('Merge with accountUserId %s', accountUserId => {
  function assertAfterMerge(checkDevice) {
    const property = fc.asyncProperty(
      journalArbitrary,
      journalArbitrary,
      async (records, backupRecords) => {
        const device = await createDevice({
          ...records,
          profile: { ...records.profile, accountUserId },
        });
        const content = await createBackupContent(backupRecords);
        await restoreContent(device, content, 'merge');
        await checkDevice(device, content, [records, backupRecords]);
      },
    );
    return fc.assert(property, { seed: SEED, numRuns: 25 });
  }

  it('writes nothing the second time', () =>
    assertAfterMerge(async (device, content) => {
      const contents = readContents(device);
      const { writeCount } = device.services.keyValueStorage;
      await device.services.clock.advanceDays(1);
      await restoreContent(device, content, 'merge');
      expect(device.services.keyValueStorage.writeCount).toBe(writeCount);
      expect(readContents(device)).toEqual(contents);
    }));

  it('keeps every game and photo of both journals, with one default collection', () =>
    assertAfterMerge((device, _, journals) => {
      const { games, photos, collections } = readContents(device);
      const ids = journals.flatMap(({ game, photo }) => [...game, ...photo]).map(({ id }) => id);
      expect(new Set([...games.keys(), ...photos.keys()])).toEqual(new Set(ids));
      expect([...collections.values()].filter(({ isDefault }) => isDefault)).toHaveLength(1);
      expect(listDanglingIds(device.getJournal())).toEqual([]);
    }));
});

describe('a mutated file', () => {
  const JSON_CONTENT = readFixture('backup/version1.json');

  function generateByteMutation(content) {
    const edit = fc.tuple(
      fc.nat(content.length - 1),
      fc.constantFrom(0, 1, 1, 1, content.length),
      fc.array(fc.nat(255), { maxLength: 1 }),
    );
    return fc
      .noBias(edit)
      .map(([offset, removedCount, bytes]) =>
        Uint8Array.from([...content].toSpliced(offset, removedCount, ...bytes)),
      );
  }

  /** Returns each object or array in `value` with each of its keys. */
  function listProperties(value) {
    return typeof value === 'object' && value !== null
      ? Object.keys(value).flatMap(key => [[value, key], ...listProperties(value[key])])
      : [];
  }

  function generateValueMutation(content) {
    const value = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.constantFrom(
        undefined,
        null,
        '',
        '../a',
        'cup-final',
        -1,
        1e21,
        '1969-01-01',
        '+275760-09-13T00:00:00Z',
      ),
    );
    return fc.tuple(fc.noBias(fc.nat()), value).map(([index, newValue]) => {
      const manifest = JSON.parse(content);
      const properties = listProperties(manifest);
      const [parent, key] = properties[index % properties.length];
      parent[key] = newValue;
      return JSON.stringify(manifest);
    });
  }

  it.each([
    ['JSON bytes', generateByteMutation(JSON_CONTENT)],
    ['zip bytes', generateByteMutation(readFixture('backup/version1.zip'))],
    ['JSON values', generateValueMutation(JSON_CONTENT)],
    [
      'JSON values, with no optional fields',
      generateValueMutation(readFixture('backup/requiredFields.json')),
    ],
  ])('restores to a valid journal, or is refused with nothing written: %s', async (_, mutation) => {
    const property = fc.asyncProperty(
      mutation,
      fc.constantFrom('merge', 'replace'),
      async (content, mode) => {
        const device = await createDevice();
        const { fileSystem, keyValueStorage } = device.services;
        await restoreContent(device, JSON_CONTENT, 'replace');
        const { writeCount } = keyValueStorage;
        const [{ reason: error }] = await Promise.allSettled([
          restoreContent(device, content, mode),
        ]);
        if (error) {
          expect(error).toBeInstanceOf(UserFacingError);
          expect(keyValueStorage.writeCount).toBe(writeCount);
          expect(fileSystem.listDocumentFiles()).toHaveLength(0);
        } else {
          expect(listDanglingIds(device.getJournal())).toEqual([]);
          expect((await saveBackup(device, false)).summary.damagedRecordCount).toBe(0);
        }
        expect(listTemporaryFiles(device.services)).toHaveLength(0);
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: 100 });
  });
});
