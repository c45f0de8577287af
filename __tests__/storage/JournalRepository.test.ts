import { describeError } from '@/domain/errors';

import { createNodeServices } from '../../dev/fakes/createNodeServices';
import { buildGame, buildTeam } from '../support/recordFactories';
import { openStorage, seedStorage } from '../support/testStorage';

let services;

beforeEach(() => {
  services = createNodeServices();
});

async function reloadJournal() {
  return (await openStorage(services)).repository.getJournal();
}

describe('loadJournal', () => {
  it('loads 1,500 games with 5,000-character notes', async () => {
    const games = Array.from({ length: 1500 }, () => buildGame({ notes: 'é'.repeat(5000) }));
    await seedStorage(services, { game: games });

    expect([...(await reloadJournal()).games.values()]).toEqual(games);
  });

  it('keeps the device id when the id from the operating system changes', async () => {
    const { deviceId } = (await reloadJournal()).profile;
    services.device.uniqueId = 'id-after-update';

    expect((await reloadJournal()).profile.deviceId).toBe(deviceId);
  });

  it('rejects when a record is unreadable', async () => {
    const game = buildGame();
    await seedStorage(services, { game: [game] });
    services.keyValueStorage.entries.set(`0/game:${game.id}`, '{"id":');

    await expect(reloadJournal()).rejects.toThrow(/JSON/);
  });

  it('asks for an update when the stored schema version is newer', async () => {
    services.keyValueStorage.entries.set('schemaVersion', '2');

    expect(await reloadJournal().catch(describeError)).toMatch(/newer version of Bleacherbook/);
  });
});

describe('runTransaction', () => {
  it('leaves the snapshot unchanged when the write fails', async () => {
    const { repository } = await openStorage(services);
    const journal = repository.getJournal();
    services.keyValueStorage.failWrites();

    await expect(
      repository.runTransaction(transaction => transaction.insertRecord('team', buildTeam('Pike'))),
    ).rejects.toThrow('write failure');

    expect(repository.getJournal()).toBe(journal);
  });

  it('gives each concurrent transaction the result of the previous one', async () => {
    const game = buildGame({ homeScore: 0 });
    const { repository } = await seedStorage(services, { game: [game] });
    const incrementScore = () =>
      repository.runTransaction(transaction => {
        const storedGame = transaction.findRecord('game', game.id);
        transaction.updateRecord('game', storedGame, { homeScore: storedGame.homeScore + 1 });
      });

    await Promise.all([incrementScore(), incrementScore(), incrementScore()]);

    expect((await reloadJournal()).games.get(game.id).homeScore).toBe(3);
  });

  it('stores a record and its sync queue entry in one write', async () => {
    const team = buildTeam('Pike');
    const { repository } = await seedStorage(services, { profile: { accountUserId: 'fan' } });
    services.keyValueStorage.failWrites({ successCount: 1 });

    await repository.runTransaction(transaction => transaction.insertRecord('team', team));

    const journal = await reloadJournal();
    expect(journal.teams.get(team.id)).toEqual(team);
    expect([...journal.syncQueue.values()]).toMatchObject([{ recordId: team.id, version: 1 }]);
  });

  it('queues nothing before the journal is bound to an account', async () => {
    const { repository } = await openStorage(services);

    await repository.runTransaction(transaction =>
      transaction.insertRecord('team', buildTeam('Pike')),
    );

    expect(repository.getJournal().syncQueue.size).toBe(0);
  });

  it('stores a removal and an insertion together when the process ends after one write', async () => {
    const [oldGame, newGame] = [buildGame(), buildGame()];
    const { repository } = await seedStorage(services, { game: [oldGame] });
    services.keyValueStorage.failWrites({ successCount: 1 });
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await repository.runTransaction(transaction => {
      transaction.insertRecord('game', newGame);
      transaction.removeRecord('game', oldGame);
    });

    expect((await reloadJournal()).activeGames).toEqual([newGame]);
  });

  it('keeps the games newest first when a date changes', async () => {
    const games = ['2026-03-01', '2026-02-01', '2026-01-01'].map(date => buildGame({ date }));
    const { repository } = await seedStorage(services, { game: games });

    await repository.runTransaction(transaction =>
      transaction.updateRecord('game', games[2], { date: '2026-02-15' }),
    );

    expect(repository.getJournal().activeGames.map(game => game.date)).toEqual([
      '2026-03-01',
      '2026-02-15',
      '2026-02-01',
    ]);
  });

  it('orders the games of one date by creation time', async () => {
    const firstGame = buildGame({ createdAt: '2026-05-30T14:00:00.000Z' });
    const secondGame = buildGame({ createdAt: '2026-05-30T19:00:00.000Z' });
    const { repository } = await seedStorage(services, { game: [firstGame, secondGame] });

    expect(repository.getJournal().activeGames).toEqual([secondGame, firstGame]);
  });
});

describe('replaceJournal', () => {
  const insertTeams = teams => transaction =>
    teams.forEach(team => transaction.insertRecord('team', team));

  it('keeps the profile', async () => {
    const { repository } = await seedStorage(services, { profile: { birthday: '1980-04-05' } });

    await repository.replaceJournal(insertTeams([]));

    expect((await reloadJournal()).profile.birthday).toBe('1980-04-05');
  });

  it('does not bring back the records of an interrupted attempt', async () => {
    const { repository } = await openStorage(services);
    services.keyValueStorage.failWrites({ successCount: 1 });
    await expect(repository.replaceJournal(insertTeams([buildTeam('Pike')]))).rejects.toThrow(
      'write failure',
    );
    services.keyValueStorage.clearFailures();

    await repository.replaceJournal(insertTeams([buildTeam('Otters')]));

    expect([...(await reloadJournal()).teams.values()]).toEqual([buildTeam('Otters')]);
  });
});
