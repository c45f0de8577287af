import { listPickerRecords } from '@/domain/listPickerRecords';

import { buildGame, buildTeam, buildTestJournal, GULLS } from '../support/recordFactories';

function listTeamNames(records) {
  const { teams, activeGames } = buildTestJournal(records);
  return listPickerRecords(teams, activeGames).map(team => team.name);
}

it('lists favourites, then recent teams, then the rest by name', () => {
  const terns = buildTeam('Terns');
  const team = [
    buildTeam('Bees'),
    buildTeam('ants'),
    terns,
    buildTeam('Zebras', { isFavorite: true }),
  ];
  const game = [buildGame(), buildGame({ date: '2026-06-01', homeTeamId: terns.id })];

  expect(listTeamNames({ team, game })).toEqual([
    'Zebras',
    'Terns',
    'Owls',
    'Gulls',
    'ants',
    'Bees',
  ]);
});

it('omits a hidden team that has games', () => {
  const records = { team: [{ ...GULLS, isHidden: true }], game: [buildGame()] };

  expect(listTeamNames(records)).toEqual(['Owls']);
});
