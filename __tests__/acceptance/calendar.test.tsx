import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { buildSharedRecords } from '../support/buildSharedRecords';
import { createTestServices } from '../support/createTestServices';
import {
  chooseOption,
  enterText,
  fillGameForm,
  openTab,
  pressBack,
  pressButton,
  saveGameForm,
} from '../support/editorSteps';
import { buildGame, buildLeague, GULLS } from '../support/recordFactories';
import { renderSeededApp } from '../support/renderSeededApp';

const FAVORITE_GULLS = { ...GULLS, isFavorite: true };
const WIN = buildGame({ date: '2026-06-13', homeScore: 3, awayScore: 1, notes: 'Day game' });
const LOSS = buildGame({
  date: '2026-06-13',
  homeScore: 0,
  awayScore: 2,
  notes: 'Night game',
  createdAt: '2026-06-13T22:00:00.000Z',
});

async function openCalendar(records, services?) {
  await renderSeededApp(records, services);
  await openTab('History');
  await chooseOption('Calendar');
}

function listMarkers(dayName) {
  return within(screen.getByLabelText(dayName))
    .queryAllByLabelText(/^(Win|Loss|Draw|Game)$/)
    .map(marker => marker.props['aria-label']);
}

function getDaySheet() {
  return within(screen.getByLabelText(/^Sat,? 13 Jun 2026$/));
}

it('shows both results of a doubleheader and opens each game', async () => {
  await openCalendar({ team: [FAVORITE_GULLS], game: [WIN, LOSS] });

  expect(listMarkers(/ 13 June 2026, 2 games, win, loss$/)).toEqual(['Win', 'Loss']);
  expect(screen.getByText('1 won, 1 lost')).toBeOnTheScreen();
  for (const [name, notes] of [
    [/^Gulls 3–1 Owls/, WIN.notes],
    [/^Gulls 0–2 Owls/, LOSS.notes],
  ]) {
    await pressButton(/ 13 June 2026/);
    await fireEventAsync.press(getDaySheet().getByRole('button', { name }));
    expect(await screen.findByText(notes)).toBeOnTheScreen();
    await pressBack();
  }
});

it('shows a dot where no favourite played', async () => {
  await openCalendar({ game: [WIN] });

  expect(listMarkers(/ 13 June 2026, 1 game$/)).toEqual(['Game']);
});

it('counts the games whose markers do not fit, and lists them all', async () => {
  await openCalendar({ game: Array.from({ length: 4 }, () => buildGame({ date: WIN.date })) });

  expect(screen.getByText('+3')).toBeOnTheScreen();
  await pressButton(/ 13 June 2026, 4 games$/);
  expect(getDaySheet().getAllByRole('button', { name: /^Gulls v Owls/ })).toHaveLength(4);
});

it('applies the search', async () => {
  await openCalendar({ team: [FAVORITE_GULLS], game: [WIN, LOSS] });

  await enterText('Search teams and notes', 'night');

  expect(listMarkers(/ 13 June 2026/)).toEqual(['Loss']);
});

it('applies a season filter on both sides of New Year', async () => {
  const league = buildLeague('Winter League', { seasonStartMonth: 8 });
  const leagueGames = ['2025-12-31', '2026-01-01'].map(date =>
    buildGame({ date, leagueId: league.id }),
  );
  await openCalendar({ league: [league], game: [WIN, ...leagueGames] });

  await pressButton('Season: All seasons');
  await chooseOption('2025–26');

  expect(listMarkers(/ 13 June 2026/)).toEqual([]);
  await pressButton('Go to January 2026');
  expect(listMarkers(/ 1 January 2026/)).toEqual(['Game']);
  await pressButton('Previous month');
  expect(listMarkers(/ 31 December 2025/)).toEqual(['Game']);
});

it('jumps to 29 February of a distant year', async () => {
  await openCalendar({ team: [FAVORITE_GULLS], game: [{ ...WIN, date: '1964-02-29' }] });

  await pressButton('Choose month: June 2026');
  await pressButton('Choose year: 2026');
  await enterText('Type a year', '1964');
  await chooseOption('1964');
  await pressButton('February 1964, 1 game');

  expect(listMarkers(/^Saturday,? 29 February 1964/)).toEqual(['Win']);
});

it('logs a game on an empty day', async () => {
  await openCalendar({});

  await pressButton(/ 9 June 2026, no games$/);
  await pressButton('Log a game on this day');
  await fillGameForm({ homeTeam: 'Gulls', awayTeam: 'Owls' });
  await saveGameForm();
  await pressBack();

  expect(await screen.findByRole('button', { name: / 9 June 2026, 1 game$/ })).toBeOnTheScreen();
});

it('does not offer to log a game in a collection that the user can only view', async () => {
  await openCalendar(buildSharedRecords('viewer'));
  await pressButton('Collection: All collections');
  await chooseOption('Family');

  await pressButton(/ 9 June 2026/);

  expect(screen.getByText('No matching games on this day.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Log a game on this day' })).toBeNull();
});

it.each([
  ['en-GB', 'Mon'],
  ['en-US', 'Sun'],
])('starts the week in %s on %s', async (locale, expectedWeekday) => {
  const services = createTestServices();
  services.device.locale = locale;
  await openCalendar({}, services);

  const [firstWeekday] = screen.getAllByText(/^(Mon|Sun)$/, { includeHiddenElements: true });
  expect(firstWeekday).toHaveTextContent(expectedWeekday);
});
