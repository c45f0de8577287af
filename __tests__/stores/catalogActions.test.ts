import { listFavorites } from '@/domain/catalog/favorites';
import { RECORD_SCHEMAS } from '@/domain/recordSchemas';
import { createCatalogActions } from '@/stores/catalogActions';

import { createNodeServices } from '../../dev/fakes/createNodeServices';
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
import { openStorage, seedStorage } from '../support/testStorage';

const SEAGULLS = buildTeam('Seagulls');
const DELETION = { deletedAt: '2026-06-10T12:00:00.000Z', deletedOnDeviceId: 'device' };
const SIGNED_IN_RECORDS = {
  profile: { accountUserId: 'me' },
  collection: [
    buildCollection({ id: 'shared', ownerUserId: 'me', isShared: true }),
    buildCollection({ id: 'editable', ownerUserId: 'friend', isShared: true }),
    buildCollection({ id: 'readOnly', ownerUserId: 'friend', isShared: true }),
  ],
  participant: [
    buildParticipant('editable', 'me', 'editor'),
    buildParticipant('readOnly', 'me', 'viewer'),
  ],
  game: ['default', 'shared', 'editable', 'readOnly'].map(id =>
    buildGame({ id, collectionId: id }),
  ),
};

async function setUpCatalog(records = {}) {
  const services = createNodeServices();
  const storage = await seedStorage(services, { profile: { deviceId: 'device' }, ...records });
  return {
    services,
    actions: createCatalogActions({ services, storage }),
    readJournal: async () => (await openStorage(services)).repository.getJournal(),
  };
}

function listFavoriteNames(journal) {
  return listFavorites(journal.teams).map(team => team.name);
}

function listQueuedIds(journal, kind) {
  return [...journal.syncQueue.values()]
    .filter(entry => entry.kind === kind)
    .map(entry => entry.recordId)
    .sort();
}

describe('favorites', () => {
  it('follows new teams before any game, in the order in which they are starred', async () => {
    const { actions, readJournal } = await setUpCatalog();
    await actions.setFavorite('team', OWLS, true);
    await actions.setFavorite('team', GULLS, true);
    await actions.setFavorite('team', OWLS, true);

    expect(listFavoriteNames(await readJournal())).toEqual(['Owls', 'Gulls']);
  });

  it('stores a new order', async () => {
    const team = [GULLS, OWLS, SEAGULLS].map(record => ({ ...record, isFavorite: true }));
    const { actions, readJournal } = await setUpCatalog({ team });
    await actions.reorderFavorites('team', [SEAGULLS.id, GULLS.id, OWLS.id]);

    expect(listFavoriteNames(await readJournal())).toEqual(['Seagulls', 'Gulls', 'Owls']);
  });

  it('shows a hidden record again when it is starred', async () => {
    const { actions, readJournal } = await setUpCatalog({ team: [{ ...GULLS, isHidden: true }] });
    await actions.setFavorite('team', GULLS, true);

    expect(listFavoriteNames(await readJournal())).toEqual(['Gulls']);
  });

  it('stores a starred venue that passes its schema', async () => {
    const venue = buildVenue('Elm Park');
    const { actions, readJournal } = await setUpCatalog();
    await actions.setFavorite('venue', venue, true);

    const storedVenue = (await readJournal()).venues.get(venue.id);
    expect(RECORD_SCHEMAS.venue.validate(storedVenue)).toEqual({
      value: expect.objectContaining({ isFavorite: true }),
    });
  });
});

describe('editing', () => {
  it.each([{ name: 'Harbour Gulls' }, { level: 'local' }])(
    'queues the editable shared games after the change %j',
    async changes => {
      const { actions, readJournal } = await setUpCatalog(SIGNED_IN_RECORDS);
      await actions.updateRecord('team', GULLS.id, changes);

      const journal = await readJournal();
      expect(journal.teams.get(GULLS.id)).toMatchObject(changes);
      expect(listQueuedIds(journal, 'team')).toEqual([GULLS.id]);
      expect(listQueuedIds(journal, 'game')).toEqual(['editable', 'shared']);
    },
  );

  it('queues no game for a star', async () => {
    const { actions, readJournal } = await setUpCatalog(SIGNED_IN_RECORDS);
    await actions.setFavorite('team', GULLS, true);

    expect(listQueuedIds(await readJournal(), 'game')).toEqual([]);
  });

  it('makes an embedded record the user’s own when it is edited or starred', async () => {
    const team = [GULLS, OWLS, SEAGULLS].map(record => ({ ...record, isEmbedded: true }));
    const { actions, readJournal } = await setUpCatalog({ ...SIGNED_IN_RECORDS, team });
    await actions.updateRecord('team', GULLS.id, { name: 'Harbour Gulls' });
    await actions.setFavorite('team', OWLS, true);
    await actions.updateRecord('team', SEAGULLS.id, { name: SEAGULLS.name });

    const { teams } = await readJournal();
    expect([...teams.values()].filter(record => record.isEmbedded)).toEqual([team[2]]);
  });
});

describe('hiding', () => {
  it('hides and unstars a record that only a deleted game uses', async () => {
    const { actions, readJournal } = await setUpCatalog({
      team: [{ ...GULLS, isFavorite: true }],
      game: [buildGame(DELETION)],
    });
    await actions.hideRecord('team', GULLS.id);

    expect((await readJournal()).teams.get(GULLS.id)).toMatchObject({
      isHidden: true,
      isFavorite: false,
    });
  });

  it('refuses a record that a game uses', async () => {
    const { actions } = await setUpCatalog({ game: [buildGame()] });

    await expect(actions.hideRecord('team', OWLS.id)).rejects.toThrow('Owls is in 1 game.');
  });
});

describe('merging', () => {
  it('repoints home, away and deleted games, and hides the source', async () => {
    const { actions, readJournal } = await setUpCatalog({
      collection: [buildCollection({ id: 'removed', deletedAt: DELETION.deletedAt })],
      team: [SEAGULLS],
      game: [
        buildGame({ id: 'home' }),
        buildGame({ id: 'away', homeTeamId: OWLS.id, awayTeamId: GULLS.id }),
        buildGame({ id: 'deleted', collectionId: 'removed', ...DELETION }),
      ],
    });
    await actions.mergeRecords('team', GULLS.id, SEAGULLS.id);

    const { games, teams } = await readJournal();
    expect(Object.fromEntries(games)).toMatchObject({
      home: { homeTeamId: SEAGULLS.id, awayTeamId: OWLS.id },
      away: { homeTeamId: OWLS.id, awayTeamId: SEAGULLS.id },
      deleted: { homeTeamId: SEAGULLS.id, ...DELETION },
    });
    expect(teams.get(GULLS.id).isHidden).toBe(true);
  });

  it('leaves a game that the user can only view', async () => {
    const { actions, readJournal } = await setUpCatalog({ ...SIGNED_IN_RECORDS, team: [SEAGULLS] });
    await actions.mergeRecords('team', GULLS.id, SEAGULLS.id);

    const journal = await readJournal();
    expect(journal.games.get('readOnly').homeTeamId).toBe(GULLS.id);
    expect(listQueuedIds(journal, 'game')).toEqual(['default', 'editable', 'shared']);
  });

  it.each([
    [{}, 'play each other in 1 game'],
    [DELETION, 'play each other in a game in Recently Deleted'],
  ])('refuses to make a team play itself, and changes nothing (%#)', async (fields, message) => {
    const { actions, readJournal } = await setUpCatalog({ game: [buildGame(fields)] });
    const expectedJournal = await readJournal();

    await expect(actions.mergeRecords('team', GULLS.id, OWLS.id)).rejects.toThrow(message);
    expect(await readJournal()).toEqual(expectedJournal);
  });

  it('skips a game between the two teams that another device deleted', async () => {
    const game = buildGame({ ...DELETION, deletedOnDeviceId: 'other' });
    const { actions, readJournal } = await setUpCatalog({ game: [game] });
    await actions.mergeRecords('team', GULLS.id, OWLS.id);

    expect((await readJournal()).games.get(game.id)).toEqual(game);
  });

  it('gives the target the star and position of the source', async () => {
    const { actions, readJournal } = await setUpCatalog({
      team: [
        { ...OWLS, isFavorite: true, sortOrder: 1 },
        { ...SEAGULLS, isFavorite: true, sortOrder: 2 },
        GULLS,
      ],
    });
    await actions.mergeRecords('team', SEAGULLS.id, GULLS.id);

    expect(listFavoriteNames(await readJournal())).toEqual(['Owls', 'Gulls']);
  });

  it.each([
    ['gives the target the location of the source', {}],
    ['keeps the location of the target', { city: 'York', latitude: 53.9, longitude: -1.1 }],
  ])('%s', async (_, targetLocation) => {
    const sourceLocation = { city: 'Leeds', country: 'GB', latitude: 0, longitude: 0 };
    const source = buildVenue('Elm Pk', sourceLocation);
    const target = buildVenue('Elm Park', targetLocation);
    const { actions, readJournal } = await setUpCatalog({ venue: [source, target] });
    await actions.mergeRecords('venue', source.id, target.id);

    expect((await readJournal()).venues.get(target.id)).toMatchObject({
      ...sourceLocation,
      ...targetLocation,
    });
  });

  it('applies unsaved edits of the source to the target only', async () => {
    const source = buildLeague('Prem');
    const target = buildLeague('Premier League');
    const { actions, readJournal } = await setUpCatalog({ league: [source, target] });
    await actions.mergeRecords('league', source.id, target.id, {
      name: 'premier league',
      seasonStartMonth: 8,
    });

    const { leagues } = await readJournal();
    expect(leagues.get(target.id)).toMatchObject({ name: 'Premier League', seasonStartMonth: 8 });
    expect(leagues.get(source.id)).toMatchObject({ name: 'Prem', seasonStartMonth: 1 });
  });

  it('completes an interrupted merge when it is repeated', async () => {
    const game = Array.from({ length: 1200 }, () => buildGame());
    const { services, actions, readJournal } = await setUpCatalog({ team: [SEAGULLS], game });
    services.keyValueStorage.failWrites({ successCount: 1 });
    await expect(actions.mergeRecords('team', GULLS.id, SEAGULLS.id)).rejects.toThrow();
    services.keyValueStorage.clearFailures();
    expect((await readJournal()).teams.get(GULLS.id).isHidden).toBe(false);

    await actions.mergeRecords('team', GULLS.id, SEAGULLS.id);

    const { activeGames } = await readJournal();
    expect(activeGames.filter(({ homeTeamId }) => homeTeamId === SEAGULLS.id)).toHaveLength(1200);
  });
});
