import { act, screen } from '@testing-library/react-native';

import { HistoryScreen } from '@/screens/history/HistoryScreen';

import { chooseOption, enterText, openTab, pressButton } from '../../support/editorSteps';
import {
  buildCollection,
  buildGame,
  buildLeague,
  buildTeam,
  buildVenue,
} from '../../support/recordFactories';
import { renderSeededApp } from '../../support/renderSeededApp';

const SEARCH_LABEL = 'Search teams and notes';
const MUNICH = buildTeam('München');
const LEAGUE = buildLeague('Coast League');
const VENUE = buildVenue('Pier Park');
const RECORDS = {
  collection: [buildCollection({ id: 'trips', name: 'Trips' })],
  team: [MUNICH],
  league: [LEAGUE],
  venue: [VENUE],
  game: [
    buildGame({ date: '2026-07-01', venueId: VENUE.id }),
    buildGame({ date: '2025-05-02', leagueId: LEAGUE.id }),
    buildGame({
      date: '2025-05-20',
      awayTeamId: MUNICH.id,
      leagueId: LEAGUE.id,
      venueId: VENUE.id,
      collectionId: 'trips',
    }),
  ],
};

async function openHistory(records = RECORDS) {
  await renderSeededApp(records);
  await openTab('History');
}

async function chooseFilter(label, option) {
  await pressButton(new RegExp(`^${label}: `));
  await chooseOption(option);
}

/** Navigates as Stats, the map and Collections do. */
async function sendFilter(filter) {
  const { navigation } = screen.UNSAFE_getByType(HistoryScreen).props;
  await openTab('Home');
  await act(async () =>
    navigation.navigate('Tabs', { screen: 'History', params: { filter } }, { pop: true }),
  );
}

/** The order is that of the views, which differs from the screen's once rows have been recycled. */
function listDates() {
  return screen
    .queryAllByRole('button', { name: /^Gulls v / })
    .map(row => row.props.accessibilityLabel.split(', ')[1]);
}

it('offers to add a game to an empty journal', async () => {
  await openHistory({});

  await pressButton('Log your first game');

  expect(await screen.findByRole('button', { name: 'Save game' })).toBeOnTheScreen();
});

it('lists games newest first, under one counted heading per month', async () => {
  await openHistory();

  expect(listDates()).toEqual(['1 Jul 2026', '20 May 2025', '2 May 2025']);
  expect(screen.getByText('3 games in your journal')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'May 2025' })).toBeOnTheScreen();
  expect(screen.getByText('2 games')).toBeOnTheScreen();
});

it('counts down to an upcoming game only', async () => {
  await openHistory();

  expect(screen.getByText(/^In .* days$/)).toHaveTextContent('In 16 days');
});

it('finds an accented team name from a plain query', async () => {
  await openHistory();

  await enterText(SEARCH_LABEL, 'munchen');

  expect(listDates()).toEqual(['20 May 2025']);
});

it.each([
  ['Team', 'München', ['20 May 2025']],
  ['Season', '2026', ['1 Jul 2026']],
  ['League', 'Coast League', ['20 May 2025', '2 May 2025']],
  ['Venue', 'Pier Park', ['1 Jul 2026', '20 May 2025']],
  ['Collection', 'Trips', ['20 May 2025']],
])('filters by %s', async (label, option, expectedDates) => {
  await openHistory();

  await chooseFilter(label, option);

  expect(listDates()).toEqual(expectedDates);
});

it('combines filters, and removes one at a time', async () => {
  await openHistory();

  await chooseFilter('League', 'Coast League');
  await chooseFilter('Venue', 'Pier Park');
  expect(listDates()).toEqual(['20 May 2025']);

  await chooseFilter('League', 'All leagues');
  expect(new Set(listDates())).toEqual(new Set(['1 Jul 2026', '20 May 2025']));
});

it('clears the search and the filters when nothing matches', async () => {
  await openHistory();
  await chooseFilter('Season', '2026');
  await enterText(SEARCH_LABEL, 'munchen');
  expect(screen.getByText('No games found')).toBeOnTheScreen();

  await pressButton('Clear all');

  expect(listDates()).toHaveLength(3);
});

describe('a filter from another screen', () => {
  const filter = { venueId: VENUE.id, isAttendedOnly: true };

  it('replaces the search and the filters, also when it is sent twice', async () => {
    await openHistory();
    await sendFilter(filter);
    await chooseFilter('Season', '2026');
    await enterText(SEARCH_LABEL, 'owls');

    await sendFilter(filter);

    expect(listDates()).toEqual(['20 May 2025']);
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });

  it('shows attendance as a removable chip', async () => {
    await openHistory();
    await sendFilter(filter);

    await pressButton('Remove filter: I was there');

    expect(new Set(listDates())).toEqual(new Set(['1 Jul 2026', '20 May 2025']));
  });

  it('is not applied again by a press of the tab', async () => {
    await openHistory();
    await sendFilter(filter);
    await pressButton('Clear all');
    await enterText(SEARCH_LABEL, 'owls');

    await openTab('Home');
    await openTab('History');

    expect(new Set(listDates())).toEqual(new Set(['1 Jul 2026', '2 May 2025']));
  });
});
