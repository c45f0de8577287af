import { parseGamesCsv } from '@/csv/parseGamesCsv';
import { formatScoreLine } from '@/domain/gameText';
import { mergeCatalogRecords } from '@/storage/mergeCatalogRecords';
import { updateCatalogRecord } from '@/storage/updateCatalogRecord';
import { createCsvActions } from '@/stores/csvActions';

import {
  createAbortingTask,
  createDevice,
  deleteStoredGame,
  listDanglingIds,
  listTemporaryFiles,
  relaunchDevice,
} from '../support/backupSteps';
import { buildCsvText, importContent } from '../support/csvSteps';
import {
  buildCollection,
  buildGame,
  buildLeague,
  buildParticipant,
  buildTeam,
  buildVenue,
  GULLS,
  OWLS,
} from '../support/recordFactories';

const SINGLE_GAME = 'Date,Home,Away,Score\n2026-05-30,Gulls,Owls,5-2';
const DOUBLEHEADER = `${SINGLE_GAME}\n2026-05-30,Gulls,Owls,3-7`;

function listScoreLines(device) {
  const { activeGames, teams } = device.getJournal();
  return activeGames.toReversed().map(game => formatScoreLine(teams, game));
}

function createParticipantDevice(role, games = []) {
  return createDevice({
    profile: { accountUserId: 'me' },
    collection: [buildCollection({ id: 'shared', ownerUserId: 'friend', isShared: true })],
    participant: [buildParticipant('shared', 'me', role)],
    game: games,
  });
}

describe('duplicates', () => {
  it('keeps a doubleheader in file order and writes nothing on a second import', async () => {
    const device = await createDevice();
    await importContent(device, DOUBLEHEADER);
    const { writeCount } = device.services.keyValueStorage;
    expect(await importContent(device, DOUBLEHEADER)).toEqual({ addedCount: 0, duplicateCount: 2 });
    expect(device.services.keyValueStorage.writeCount).toBe(writeCount);
    expect(listScoreLines(await relaunchDevice(device))).toEqual([
      'Gulls 5–2 Owls',
      'Gulls 3–7 Owls',
    ]);
  });

  it('leaves a game alone that has another score or collection in the journal', async () => {
    const game = buildGame({ collectionId: 'trips', homeScore: 1, awayScore: 1 });
    const device = await createDevice({
      collection: [buildCollection({ id: 'trips' })],
      game: [game],
    });
    await importContent(device, SINGLE_GAME);
    expect(device.getJournal().activeGames).toEqual([game]);
  });

  it('adds the half of a doubleheader that the journal lacks', async () => {
    const device = await createDevice({ game: [buildGame({ homeScore: 3, awayScore: 7 })] });
    await importContent(device, DOUBLEHEADER);
    expect(listScoreLines(device).sort()).toEqual(['Gulls 3–7 Owls', 'Gulls 5–2 Owls']);
  });

  it.each([
    ['the home team', [GULLS]],
    ['the away team', [OWLS]],
    ['both teams', [GULLS, OWLS]],
  ])('recognizes a game after a rename of %s', async (_, teams) => {
    const device = await createDevice();
    await importContent(device, SINGLE_GAME);
    await device.storage.repository.runTransaction(transaction =>
      teams.forEach(team =>
        updateCatalogRecord(transaction, 'team', team, { name: `${team.name} FC` }),
      ),
    );
    expect(await importContent(device, DOUBLEHEADER)).toEqual({ addedCount: 1, duplicateCount: 1 });
  });

  it('recognizes a game after its team was merged into another', async () => {
    const target = buildTeam('Harbor Gulls');
    const device = await createDevice({ team: [target] });
    await importContent(device, SINGLE_GAME);
    await device.storage.repository.runTransaction(transaction =>
      mergeCatalogRecords(transaction, 'team', GULLS, target),
    );
    expect((await importContent(device, SINGLE_GAME)).addedCount).toBe(0);
  });

  it('adds a game with the same date and score against another opponent', async () => {
    const device = await createDevice();
    await importContent(device, SINGLE_GAME);
    expect((await importContent(device, SINGLE_GAME.replace('Owls', 'Elk'))).addedCount).toBe(1);
  });

  it('imports a game again after its deletion', async () => {
    const game = buildGame();
    const device = await createDevice({ game: [game] });
    await deleteStoredGame(device, game.id);
    expect((await importContent(device, SINGLE_GAME)).addedCount).toBe(1);
  });

  it.each([
    [null, 1],
    ['shared', 0],
  ])(
    'with a friend’s record of the game and collectionId %s adds %i games',
    async (collectionId, expected) => {
      const device = await createParticipantDevice('editor', [
        buildGame({ collectionId: 'shared', createdBy: 'friend' }),
      ]);
      expect((await importContent(device, SINGLE_GAME, { collectionId })).addedCount).toBe(
        expected,
      );
    },
  );
});

describe('catalog', () => {
  const text =
    'Date,Home,Away,League,Venue\n2026-05-30,GULLS,Élan,coast  league,Pier\n2026-05-31,elan,Gulls,Cup,pier';

  it('resolves other spellings to the stored records, whatever their level or city', async () => {
    const team = buildTeam('Gulls', { level: 'college' });
    const league = buildLeague('Coast League');
    const venue = buildVenue('Pier', { city: 'Eastport' });
    const device = await createDevice({ team: [team], league: [league], venue: [venue] });
    await importContent(device, text);
    const { activeGames, teams, venues } = device.getJournal();
    expect(activeGames[1]).toMatchObject({
      homeTeamId: team.id,
      leagueId: league.id,
      venueId: venue.id,
    });
    expect([teams.size, venues.size]).toEqual([2, 1]);
  });

  it('prefers the favourite of two teams with one name', async () => {
    const favorite = buildTeam('Gulls', { id: 'favorite', level: 'school', isFavorite: true });
    const device = await createDevice({ team: [GULLS, favorite] });
    await importContent(device, SINGLE_GAME);
    expect(device.getJournal().activeGames[0].homeTeamId).toBe('favorite');
  });

  it('gives a new league the chosen season start', async () => {
    const device = await createDevice();
    await importContent(device, text, { seasonStartMonths: new Map([['Cup', 8]]) });
    expect([...device.getJournal().leagues.values()]).toMatchObject([
      { name: 'coast league', seasonStartMonth: 1 },
      { name: 'Cup', seasonStartMonth: 8 },
    ]);
  });
});

describe('collection', () => {
  it('queues an editor’s games for upload', async () => {
    const device = await createParticipantDevice('editor');
    await importContent(device, SINGLE_GAME, { collectionId: 'shared' });
    const { activeGames, syncQueue } = device.getJournal();
    expect(activeGames).toMatchObject([{ collectionId: 'shared', createdBy: 'me' }]);
    expect([...syncQueue.values()].map(entry => entry.kind)).toEqual(['team', 'team', 'game']);
  });

  it('refuses a collection in which the user is a viewer', async () => {
    const device = await createParticipantDevice('viewer');
    await expect(importContent(device, SINGLE_GAME, { collectionId: 'shared' })).rejects.toThrow(
      'can no longer add games',
    );
    expect(device.getJournal().teams.size).toBe(0);
  });
});

describe('interruption', () => {
  const text = buildCsvText(200);

  it.each([0, 1, 2])('completes on a second attempt after write %i fails', async successCount => {
    const device = await createDevice();
    device.services.keyValueStorage.failWrites({ successCount });
    await expect(importContent(device, text)).rejects.toThrow('Injected');
    device.services.keyValueStorage.clearFailures();
    const relaunchedDevice = await relaunchDevice(device);
    expect(listDanglingIds(relaunchedDevice.getJournal())).toEqual([]);
    await importContent(relaunchedDevice, text);
    expect(relaunchedDevice.getJournal().games.size).toBe(200);
  });

  it('writes nothing once its task is aborted', async () => {
    const device = await createDevice();
    await expect(importContent(device, text, { task: createAbortingTask(0.2) })).rejects.toThrow(
      'aborted',
    );
    expect(device.getJournal().games.size).toBe(0);
  });
});

describe('file', () => {
  it.each([
    ['Windows-1252', Buffer.from(buildCsvText(1), 'latin1'), 'CSV UTF-8'],
    ['UTF-16', Buffer.from(`\ufeff${SINGLE_GAME}`, 'utf16le'), 'CSV UTF-8'],
    ['truncated', Buffer.from(`${SINGLE_GAME}é`).subarray(0, -1), 'CSV UTF-8'],
    ['oversized', Buffer.alloc(10_000_001, 0xff), '10 MB'],
    ['overlong', SINGLE_GAME + '\nrow'.repeat(20_000), '20,000 rows'],
  ])('refuses a file that is %s and leaves nothing behind', async (_, content, cause) => {
    const device = await createDevice();
    const journal = device.getJournal();
    await expect(importContent(device, content)).rejects.toThrow(cause);
    expect(device.getJournal()).toBe(journal);
    expect(listTemporaryFiles(device.services)).toEqual([]);
  });

  it('decodes characters that span two chunks', async () => {
    const device = await createDevice();
    const notes = '⚽'.repeat(5000);
    await importContent(
      device,
      `Date,Home,Away,Notes${`\n2026-05-30,Gulls,Owls,${notes}`.repeat(3)}`,
    );
    expect(device.getJournal().activeGames.map(game => game.notes)).toEqual([notes, notes, notes]);
  });

  it('refuses to import while the date order is ambiguous', async () => {
    const parsedCsv = parseGamesCsv('Date,Home,Away\n3/4/2022,Gulls,Owls');
    const choices = { collectionId: null, seasonStartMonths: new Map() };
    await expect(
      createCsvActions(await createDevice()).importGames(parsedCsv, choices),
    ).rejects.toThrow('isDateOrderAmbiguous');
  });

  it('imports 15,000 rows', async () => {
    const device = await createDevice();
    await importContent(device, buildCsvText(15_000));
    expect(device.getJournal().activeGames).toHaveLength(15_000);
  });
});
