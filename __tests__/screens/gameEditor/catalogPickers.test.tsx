import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  enterText,
  fillGameForm,
  pressButton,
  saveGameForm,
  searchRecords,
} from '../../support/editorSteps';
import { readJournal } from '../../support/journalSteps';
import { buildGame, buildLeague, buildTeam, buildVenue } from '../../support/recordFactories';
import { renderNewGameEditor, TEAM_FIELDS } from '../../support/renderEditor';

const ARSENAL = buildTeam('Arsenal');
const PIER_PARK = buildVenue('Pier Park', { city: 'Hove' });
const CUP = buildLeague('Cup');

/** Saves the open editor, and returns the stored records that the game refers to. */
async function saveAndReadChoices(services) {
  await saveGameForm();
  const { activeGames, teams, leagues, venues } = await readJournal(services);
  const [game] = activeGames;
  return {
    homeTeam: teams.get(game.homeTeamId),
    awayTeam: teams.get(game.awayTeamId),
    league: leagues.get(game.leagueId),
    venue: venues.get(game.venueId),
  };
}

describe('team picker', () => {
  it.each([
    ['listed', ARSENAL],
    ['hidden', { ...ARSENAL, isHidden: true }],
  ])('reuses a %s team typed in another case with a trailing space', async (_, team) => {
    const { services } = await renderNewGameEditor({ awayTeam: 'Owls' }, { team: [team] });

    await searchRecords('Home team', 'arsenal ');
    expect(screen.queryByRole('button', { name: /^Add “/ })).not.toBeOnTheScreen();
    await chooseOption('Arsenal');

    const { homeTeam } = await saveAndReadChoices(services);
    expect(homeTeam).toMatchObject({ id: ARSENAL.id, name: 'Arsenal', isHidden: false });
  });

  it('finds an accented name from plain letters', async () => {
    await renderNewGameEditor({}, { team: [ARSENAL, buildTeam('München')] });

    await searchRecords('Home team', 'munchen');

    expect(screen.getByRole('radio')).toHaveAccessibleName('München, Professional');
  });

  it('creates a team of the same name at another level', async () => {
    const { services } = await renderNewGameEditor({ awayTeam: 'Arsenal' });

    await searchRecords('Home team', 'arsenal');
    await pressButton('Same name, another level');
    await pressButton('School');
    await pressButton('Add “Arsenal”');

    expect(await saveAndReadChoices(services)).toMatchObject({
      homeTeam: { name: 'Arsenal', level: 'school' },
      awayTeam: { name: 'Arsenal', level: 'pro' },
    });
  });

  it('does not offer to create a name longer than 80 characters', async () => {
    await renderNewGameEditor();

    await searchRecords('Home team', 'x'.repeat(81));

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 80 characters.');
    expect(screen.queryByRole('button', { name: /^Add “/ })).not.toBeOnTheScreen();
  });
});

it('stores the season start of a new league', async () => {
  const { services } = await renderNewGameEditor(TEAM_FIELDS);

  await searchRecords('League', 'Coastal League');
  await pressButton('August');
  await pressButton('Add “Coastal League”');

  expect((await saveAndReadChoices(services)).league.seasonStartMonth).toBe(8);
});

describe('venue picker', () => {
  it('stores the map location of a new venue', async () => {
    const { services } = await renderNewGameEditor(TEAM_FIELDS);

    await searchRecords('Venue', 'North Bank');
    await pressButton('Map location');
    await enterText('Town or coordinates', '51.555, -0.108');
    await pressButton(/^Use these coordinates/);
    await pressButton('Save location');
    await pressButton('Add “North Bank”');

    const { venue } = await saveAndReadChoices(services);
    expect(venue).toMatchObject({ latitude: 51.555, longitude: -0.108 });
  });

  it('creates a venue of the same name in another city', async () => {
    const { services } = await renderNewGameEditor(TEAM_FIELDS, { venue: [PIER_PARK] });

    await searchRecords('Venue', 'Pier Park');
    await pressButton('Same name, another city');
    await enterText('City', 'Cromer ');
    await pressButton('Add “Pier Park”');

    expect((await saveAndReadChoices(services)).venue.city).toBe('Cromer');
    expect((await readJournal(services)).venues.size).toBe(2);
  });
});

describe('home team suggestions', () => {
  const records = {
    league: [CUP],
    venue: [PIER_PARK],
    game: [buildGame({ leagueId: CUP.id, venueId: PIER_PARK.id })],
  };

  it('fills in the last venue and league, and follows a change of home team', async () => {
    await renderNewGameEditor({ homeTeam: 'Gulls' }, records);
    expect(screen.getByLabelText('Venue: Pier Park, Hove')).toBeOnTheScreen();
    expect(screen.getByLabelText('League: Cup')).toBeOnTheScreen();

    await fillGameForm({ homeTeam: 'Owls' });

    expect(screen.getByLabelText('Venue')).toBeOnTheScreen();
  });

  it('keeps a venue that the user chose', async () => {
    await renderNewGameEditor({ venue: 'Wembley', homeTeam: 'Gulls' }, records);

    expect(screen.getByLabelText('Venue: Wembley')).toBeOnTheScreen();
    expect(screen.getByLabelText('League: Cup')).toBeOnTheScreen();
  });
});
