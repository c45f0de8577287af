import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { DISK_FULL_MESSAGE } from '@/domain/errors';

import { buildGame, buildPhoto, buildTeam, buildVenue } from '../support/recordFactories';
import { renderLatestRecap } from '../support/renderSeededApp';
import { findDialog, pressDialogButton } from '../support/systemDialogs';

const venue = buildVenue('Harbour Park');
const game = buildGame({
  homeScore: 3,
  awayScore: 1,
  venueId: venue.id,
  seatLabel: 'Row F, seat 12',
  notes: 'Late winner in the rain',
});

async function openShareCard(records = {}) {
  const app = await renderLatestRecap({ venue: [venue], game: [game], ...records });
  await app.user.press(screen.getByRole('button', { name: 'Share card' }));
  return { ...app, picture: within(await screen.findByLabelText('Picture to share')) };
}

function getImageUri(picture) {
  return picture.getByRole('img', { name: 'Photo on the card' }).props.source[0].uri;
}

it('previews the photo, teams, score, date and venue, and shares them as a picture', async () => {
  const { user, services, picture } = await openShareCard({ photo: [buildPhoto(game.id)] });

  expect(await picture.findByRole('img', { name: 'Photo on the card' })).toBeOnTheScreen();
  expect(picture.getByLabelText('Gulls 3')).toBeOnTheScreen();
  expect(picture.getByLabelText('Owls 1')).toBeOnTheScreen();
  expect(picture.getByText(/30 May 2026/)).toBeOnTheScreen();
  expect(picture.getByText('Harbour Park')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Share picture' }));

  await waitFor(() =>
    expect(services.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'image/png' }]),
  );
});

it('leaves out the notes and the seat until the user adds each', async () => {
  const { picture } = await openShareCard();
  expect(picture.queryByText(game.notes)).toBeNull();

  fireEvent(screen.getByRole('switch', { name: 'Add notes' }), 'valueChange', true);
  expect(picture.getByText(game.notes)).toBeOnTheScreen();
  expect(picture.queryByText(game.seatLabel)).toBeNull();

  fireEvent(screen.getByRole('switch', { name: 'Add seat' }), 'valueChange', true);
  expect(picture.getByText(game.seatLabel)).toBeOnTheScreen();
});

it('starts with the favourite photo and offers the others, but never a ticket', async () => {
  const firstPhoto = buildPhoto(game.id, { createdAt: '2026-05-30T15:00:00.000Z' });
  const favoritePhoto = buildPhoto(game.id, { isFavorite: true });
  const ticket = buildPhoto(game.id, { isTicket: true });
  const { user, picture } = await openShareCard({ photo: [firstPhoto, favoritePhoto, ticket] });
  await waitFor(() => expect(getImageUri(picture)).toContain(favoritePhoto.id));
  expect(screen.getAllByRole('radio')).toHaveLength(2);

  await user.press(screen.getByRole('radio', { name: 'Photo 1 of 2' }));

  await waitFor(() => expect(getImageUri(picture)).toContain(firstPhoto.id));
});

it('prints an 80-character team name in full on a card with no photo', async () => {
  const team = buildTeam('Harbour Town '.repeat(6) + 'FC');
  const { picture } = await openShareCard({
    team: [team],
    game: [buildGame({ homeTeamId: team.id })],
  });

  expect(picture.getByText(team.name).props.numberOfLines).toBeUndefined();
  expect(picture.queryByRole('img')).toBeNull();
});

it('names the cause of a failed capture, shares nothing, and allows another try', async () => {
  const { user, services } = await openShareCard();
  jest.spyOn(services.viewCapture, 'captureView').mockRejectedValueOnce(new Error('ENOSPC'));

  await user.press(screen.getByRole('button', { name: 'Share picture' }));
  const dialog = await findDialog();
  expect(dialog.getByText('Couldn’t share the picture')).toBeOnTheScreen();
  expect(dialog.getByText(DISK_FULL_MESSAGE)).toBeOnTheScreen();
  expect(services.shareSheet.sharedFiles).toEqual([]);

  await pressDialogButton('OK');
  await user.press(screen.getByRole('button', { name: 'Share picture' }));
  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
});
