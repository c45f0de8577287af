import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  chooseOption,
  enterText,
  openSetting,
  pressBack,
  pressButton,
} from '../../support/editorSteps';
import { readJournal } from '../../support/journalSteps';
import {
  buildGame,
  buildLeague,
  buildTeam,
  buildVenue,
  GULLS,
  OWLS,
} from '../../support/recordFactories';
import { renderSeededApp } from '../../support/renderSeededApp';
import { findDialog, pressDialogButton } from '../../support/systemDialogs';

// A factory runs when its module is first required, which nothing in this file should cause.
const mockLoadMapData = jest.fn();
jest.mock('@/assets/mapPage.generated.json', () => mockLoadMapData());
jest.mock('@/assets/townIndex.generated.json', () => mockLoadMapData());

// The list renders further rows on a timer, which would otherwise fire outside `act`.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const FAVORITE_TEAMS = ['Gulls', 'Owls', 'Terns'].map((name, sortOrder) =>
  buildTeam(name, { isFavorite: true, sortOrder }),
);

let services;

async function openFavorites(records = {}) {
  ({ services } = await renderSeededApp(records));
  await openSetting('Favourites');
}

function listStarLabels(selected) {
  return screen
    .queryAllByRole('button', { name: /^Favourite /, selected })
    .map(button => button.props.accessibilityLabel.replace('Favourite ', ''));
}

/** Indexes count the heading above the favorites. */
function dropRow(from, to) {
  return act(async () =>
    fireEvent(screen.getByLabelText(/^Reorder Gulls/), 'reorder', { from, to }),
  );
}

it('launches and lists venues without evaluating the map page or the town list', async () => {
  await openFavorites({ venue: [buildVenue('Elm Park')] });
  await chooseOption('Venues');
  await pressButton(/^Elm Park/);

  expect(mockLoadMapData).not.toHaveBeenCalled();
});

it('follows a team before any game is logged', async () => {
  await openFavorites();
  await pressButton('Follow a team');
  await enterText('Search or add a team', 'Terns');
  await pressButton('Add “Terns”');

  expect(listStarLabels(true)).toEqual(['Terns']);
});

it('stars and unstars teams', async () => {
  await openFavorites({ team: [{ ...GULLS, isFavorite: true }, OWLS] });
  await pressButton('Favourite Owls');
  await pressButton('Favourite Gulls');

  expect(listStarLabels(true)).toEqual(['Owls']);
});

it('mounts a few of 2,000 teams, and searches them ignoring accents', async () => {
  const team = Array.from({ length: 2000 }, (_, index) => buildTeam(`Club ${index}`));
  await openFavorites({ team: [...team, buildTeam('München')] });
  expect(listStarLabels(false).length).toBeLessThan(50);

  await enterText('Search teams', 'munchen');

  expect(listStarLabels(false)).toEqual(['München']);
});

describe('reordering', () => {
  beforeEach(() => openFavorites({ team: [...FAVORITE_TEAMS, buildTeam('Wrens')] }));

  it('moves a favorite by accessibility action', async () => {
    const handle = screen.getByRole('button', { name: 'Reorder Terns, 3 of 3' });
    await act(async () =>
      fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } }),
    );

    expect(listStarLabels(true)).toEqual(['Gulls', 'Terns', 'Owls']);
  });

  it('puts a favorite that is dropped among the other teams last', async () => {
    await dropRow(1, 5);

    expect(listStarLabels(true)).toEqual(['Owls', 'Terns', 'Gulls']);
  });

  it('returns to the stored order if the save fails', async () => {
    services.keyValueStorage.failWrites();
    await dropRow(1, 2);
    await pressDialogButton('OK');

    expect(listStarLabels(true)).toEqual(['Gulls', 'Owls', 'Terns']);
  });
});

describe('the catalog editor', () => {
  it('saves the name and level of a team', async () => {
    await openFavorites({ game: [buildGame()] });
    await pressButton(/^Gulls, /);
    await enterText('Name', ' Harbour  Gulls ');
    await pressButton('College');
    await pressButton('Save team');

    expect(
      await screen.findByRole('button', { name: 'Harbour Gulls, College · 1 game' }),
    ).toBeOnTheScreen();
  });

  it('saves the season start of a league', async () => {
    const league = buildLeague('Coast League');
    await openFavorites({ league: [league] });
    await chooseOption('Leagues');
    await pressButton(/^Coast League/);
    await pressButton('August');
    await pressButton('Save league');

    expect((await readJournal(services)).leagues.get(league.id).seasonStartMonth).toBe(8);
  });

  it('refuses a blank name', async () => {
    await openFavorites({ team: [GULLS] });
    await pressButton(/^Gulls, /);
    await enterText('Name', '  ');
    await pressButton('Save team');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  });

  it('asks before discarding a change', async () => {
    await openFavorites({ team: [GULLS] });
    await pressButton(/^Gulls, /);
    await enterText('Name', 'Seagulls');

    await pressBack();

    expect((await findDialog()).getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('offers a merge when a new name is already in use', async () => {
    await openFavorites({ team: [buildTeam('Seagulls')], game: [buildGame()] });
    await pressButton(/^Gulls, /);
    await enterText('Name', 'seagulls');
    await pressButton('Save team');
    await pressDialogButton('Merge');

    expect(
      await screen.findByRole('button', { name: 'Seagulls, Professional · 1 game' }),
    ).toBeOnTheScreen();
    expect(listStarLabels(false)).toEqual(['Owls', 'Seagulls']);
  });

  it('explains why two opponents cannot be merged', async () => {
    await openFavorites({ game: [buildGame()] });
    await pressButton(/^Gulls, /);
    await pressButton(/^Merge into another team/);
    await chooseOption('Owls');
    await pressDialogButton('Merge');

    expect(await screen.findByText(/a team can’t play itself/)).toBeOnTheScreen();
  });

  it('hides an unused team, which can be shown again', async () => {
    await openFavorites({ team: [GULLS, OWLS] });
    await pressButton(/^Gulls, /);
    await pressButton(/^Hide this team/);
    await pressButton('See 1 hidden');
    expect(listStarLabels(false)).toEqual(['Owls']);

    await pressButton('Show Gulls again');

    expect(listStarLabels(false)).toEqual(['Gulls', 'Owls']);
  });
});
