import { screen, waitFor, within } from '@testing-library/react-native';

import { chooseOption, openTab, pressButton } from '../support/editorSteps';
import {
  buildGame,
  buildLeague,
  buildPhoto,
  buildTeam,
  buildVenue,
  GULLS,
} from '../support/recordFactories';
import { renderSeededApp } from '../support/renderSeededApp';
import { findDialog } from '../support/systemDialogs';

async function findPicture() {
  return within(await screen.findByLabelText('Picture to share'));
}

async function openReview(records, season = '2026') {
  const { services } = await renderSeededApp(records);
  await openTab('Stats');
  await pressButton(`${season} in review`);
  return { services, picture: await findPicture() };
}

it('reviews a season that crosses New Year, and shares it as a picture', async () => {
  const league = buildLeague('Winter League', { seasonStartMonth: 8 });
  const [oldVenue, newVenue] = [buildVenue('Harbour Park'), buildVenue('Mill Lane')];
  const game = [
    { date: '2025-05-01', homeScore: 9, awayScore: 0, venueId: oldVenue.id },
    { date: '2025-12-31', homeScore: 4, awayScore: 0, venueId: oldVenue.id },
    { date: '2026-01-01', homeScore: 0, awayScore: 6, venueId: newVenue.id },
  ].map(fields => buildGame({ leagueId: league.id, ...fields }));
  const photo = [buildPhoto(game[1].id, { isFavorite: true }), buildPhoto(game[2].id)];
  const { services, picture } = await openReview(
    {
      team: [{ ...GULLS, isFavorite: true }],
      league: [league],
      venue: [oldVenue, newVenue],
      game,
      photo,
    },
    '2025–26',
  );

  expect(picture.getByLabelText('Games: 2')).toBeOnTheScreen();
  expect(picture.getByLabelText('Gulls: 1 win, 0 draws, 1 loss')).toBeOnTheScreen();
  expect(picture.getByLabelText(/^Biggest win: Gulls 4–0 Owls, 31 Dec 2025/)).toBeOnTheScreen();
  expect(picture.getByText('1 new venue')).toBeOnTheScreen();
  expect(picture.getByText('Mill Lane')).toBeOnTheScreen();
  expect(await picture.findByLabelText(/^Photo of/)).toHaveAccessibleName(
    'Photo of Gulls 4–0 Owls',
  );
  await pressButton('Share picture');

  await waitFor(() =>
    expect(services.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'image/png' }]),
  );
});

it('fills the page with no favourite, no photo and an 80-character name', async () => {
  const team = buildTeam('Harbour Town '.repeat(6) + 'FC');
  const { picture } = await openReview({
    team: [team],
    game: [buildGame({ homeTeamId: team.id, homeScore: 2, awayScore: 1 })],
  });

  expect(picture.getByLabelText(`${team.name}: 1 win, 0 draws, 0 losses`)).toBeOnTheScreen();
  expect(
    picture.getByLabelText(`Biggest win: ${team.name} 2–1 Owls, 30 May 2026`),
  ).toBeOnTheScreen();
  expect(picture.queryByLabelText(/^Photo/)).toBeNull();
});

it('opens an older season from the list of all seasons', async () => {
  await renderSeededApp({
    game: [1999, 2024, 2025, 2026].map(year => buildGame({ date: `${year}-05-01` })),
  });
  await openTab('Stats');

  await pressButton('All seasons');
  await chooseOption('1999');

  expect(
    (await findPicture()).getByLabelText('Latest game: Gulls v Owls, 1 May 1999'),
  ).toBeOnTheScreen();
});

it('reports a failed capture and shares nothing', async () => {
  const { services } = await openReview({ game: [buildGame()] });
  jest.spyOn(services.viewCapture, 'captureView').mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButton('Share picture');

  expect((await findDialog()).getByText('Couldn’t share the picture')).toBeOnTheScreen();
  expect(services.shareSheet.sharedFiles).toEqual([]);
});
