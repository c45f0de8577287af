import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../support/createTestServices';
import {
  buildCollection,
  buildGame,
  buildLeague,
  buildParticipant,
  buildPhoto,
  buildVenue,
  GULLS,
} from '../../support/recordFactories';
import { renderLatestRecap, renderSeededApp } from '../../support/renderSeededApp';
import { findDialog, pressDialogButton } from '../../support/systemDialogs';
import { seedStorage } from '../../support/testStorage';

const game = buildGame();

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

it('shows every field of the game and its milestones', async () => {
  const league = buildLeague('Coast League');
  const venue = buildVenue('Harbour Park', { city: 'Eastport' });
  const scores = { homeScore: 1, awayScore: 1, homeShootoutScore: 4, awayShootoutScore: 3 };
  await renderLatestRecap({
    team: [{ ...GULLS, isFavorite: true }],
    league: [league],
    venue: [venue],
    game: [
      buildGame({
        ...scores,
        leagueId: league.id,
        venueId: venue.id,
        seatLabel: 'Row F',
        notes: 'Tense',
      }),
    ],
  });

  for (const text of [
    'Coast League',
    'Harbour Park, Eastport',
    'Row F',
    'Shoot-out 4–3',
    'Tense',
    'First visit to Harbour Park',
    'First time seeing Owls',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByRole('img', { name: 'Draw' })).toBeOnTheScreen();
});

it('keeps a ticket photo out of the carousel', async () => {
  await renderLatestRecap({
    game: [game],
    photo: [buildPhoto(game.id), buildPhoto(game.id, { isTicket: true })],
  });

  expect(queryButton('Open photo 1 of 1')).toBeOnTheScreen();
  expect(queryButton('Open ticket 1 of 1')).toBeOnTheScreen();
});

it('mounts only the first pages of 200 photos', async () => {
  await renderLatestRecap({
    game: [game],
    photo: Array.from({ length: 200 }, () => buildPhoto(game.id)),
  });

  expect(screen.getAllByRole('button', { name: /^Open photo \d+ of 200$/ })).toHaveLength(2);
});

it('marks a favourite photo', async () => {
  const { user } = await renderLatestRecap({ game: [game], photo: [buildPhoto(game.id)] });

  await user.press(screen.getByRole('button', { name: 'Mark favourite photo 1', selected: false }));

  expect(
    await screen.findByRole('button', { name: 'Mark favourite photo 1', selected: true }),
  ).toBeOnTheScreen();
});

it.each([
  ['none', 'Photo missing'],
  ['uploaded', 'Not downloaded'],
])('labels an absent file whose uploadState is %p as %p', async (uploadState, expectedLabel) => {
  const services = createTestServices();
  const { repository } = await seedStorage(services, { game: [game] });
  await repository.runTransaction(transaction =>
    transaction.putRecord('photo', buildPhoto(game.id, { uploadState })),
  );

  await renderLatestRecap({}, services);

  expect(await screen.findByRole('img', { name: expectedLabel })).toBeOnTheScreen();
});

it('stays open and says so when the deletion cannot be stored', async () => {
  const { user, services } = await renderLatestRecap({ game: [game] });
  services.keyValueStorage.failWrites();

  await user.press(queryButton('Delete game'));
  await pressDialogButton('Delete');

  expect((await findDialog()).getByText('Couldn’t delete the game')).toBeOnTheScreen();
  await pressDialogButton('OK');
  expect(queryButton('Edit game')).toBeOnTheScreen();
});

it.each([
  ['2026-06-16', 1],
  ['2026-06-14', 0],
])('gives a game dated %s %i reminder switches', async (date, expectedCount) => {
  const { user } = await renderSeededApp({ game: [buildGame({ date })] });

  await user.press(screen.getByRole('button', { name: /Gulls v Owls/ }));

  await screen.findByRole('switch', { name: 'I was there' });
  expect(screen.queryAllByRole('switch', { name: 'Game-day reminder' })).toHaveLength(
    expectedCount,
  );
});

it('explains a game that is not on the device', async () => {
  const { services } = await renderSeededApp({});

  await act(async () => services.localNotifications.tapNotification({ gameId: game.id }));

  expect(
    await screen.findByRole('heading', { name: 'This game isn’t on this phone' }),
  ).toBeOnTheScreen();
});

describe('for another participant’s game', () => {
  function renderWithRole(role) {
    return renderLatestRecap({
      profile: { accountUserId: 'me' },
      collection: [buildCollection({ id: 'family', ownerUserId: 'Sam', isShared: true })],
      participant: [
        buildParticipant('family', 'Sam', 'owner'),
        buildParticipant('family', 'Ana', 'editor'),
        buildParticipant('family', 'me', role),
      ],
      game: [{ ...game, collectionId: 'family', createdBy: 'Sam' }],
      photo: [buildPhoto(game.id, { createdBy: 'Ana' })],
    });
  }

  it('names who added the game and each photo', async () => {
    await renderWithRole('viewer');

    expect(screen.getByText('Added by Sam')).toBeOnTheScreen();
    expect(screen.getByText('Added by Ana')).toBeOnTheScreen();
  });

  it('shows a viewer no edit control', async () => {
    await renderWithRole('viewer');

    expect(queryButton(/Edit|Delete|Mark favourite|Add photos/)).toBeNull();
  });

  it('lets an editor edit but not delete', async () => {
    await renderWithRole('editor');

    expect(queryButton('Edit game')).toBeOnTheScreen();
    expect(queryButton('Delete game')).toBeNull();
  });

  it('shows milestones only after "I was there" is turned on', async () => {
    await renderWithRole('viewer');
    expect(screen.queryByRole('heading', { name: 'Milestones' })).toBeNull();

    fireEvent(
      screen.getByRole('switch', { name: 'I was there', checked: false }),
      'valueChange',
      true,
    );

    expect(await screen.findByRole('heading', { name: 'Milestones' })).toBeOnTheScreen();
  });
});
