import { createLeague, createTeam, createVenue } from '@/domain/catalogRecords';
import { editRecord } from '@/domain/editRecord';
import { mergeRecord } from '@/domain/mergeRecord';

const noRecords = new Map();

it('derives one team id from spellings that differ in case, accents and spacing', () => {
  expect(createTeam(noRecords, ' bayern  munchen', 'pro').id).toBe(
    createTeam(noRecords, 'Bayern München', 'pro').id,
  );
});

it('derives the id that stored journals already hold for a team', () => {
  expect(createTeam(noRecords, 'Arsenal', 'pro').id).toBe('b9907af7-5f5c-596b-813e-38dc7fd50380');
});

it('derives different ids for one team name at two levels', () => {
  expect(createTeam(noRecords, 'Tigers', 'college').id).not.toBe(
    createTeam(noRecords, 'Tigers', 'pro').id,
  );
});

it('derives different ids for one venue name in two cities', () => {
  expect(createVenue(noRecords, { name: 'Victoria Park', city: 'Hartlepool' }, 1).id).not.toBe(
    createVenue(noRecords, { name: 'Victoria Park', city: 'Dingwall' }, 1).id,
  );
});

it('does not reuse the id of a renamed team', () => {
  const renamedTeam = { ...createTeam(noRecords, 'City', 'pro'), name: 'Norwich City' };

  expect(createTeam(new Map([[renamedTeam.id, renamedTeam]]), 'City', 'pro').id).not.toBe(
    renamedTeam.id,
  );
});

it('keeps an earlier edit when another device creates the same league with defaults', () => {
  const fields = { name: 'County League', seasonStartMonth: 8 };
  const editedLeague = editRecord(
    'league',
    createLeague(noRecords, fields, 100),
    { isFavorite: true },
    200,
  );
  const laterLeague = createLeague(noRecords, { ...fields, seasonStartMonth: 1 }, 300);

  expect(mergeRecord('league', laterLeague, editedLeague)).toMatchObject({
    seasonStartMonth: 8,
    isFavorite: true,
  });
});
