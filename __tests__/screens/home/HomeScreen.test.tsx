import { screen } from '@testing-library/react-native';

import { addDays } from '@/domain/dates';

import { buildGame, GULLS } from '../../support/recordFactories';
import { renderSeededApp } from '../../support/renderSeededApp';

function buildDailyGames(startDate, gameCount) {
  return Array.from({ length: gameCount }, (_, index) =>
    buildGame({ date: addDays(startDate, index) }),
  );
}

it('offers to log, import or restore games when every game is deleted', async () => {
  await renderSeededApp({ game: [buildGame({ deletedAt: '2026-06-14T12:00:00.000Z' })] });

  expect(screen.getByRole('button', { name: 'Log your first game' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import a spreadsheet' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore a backup' })).toBeOnTheScreen();
});

it('shows the latest game, an upcoming game and earlier memories', async () => {
  await renderSeededApp({
    team: [{ ...GULLS, isFavorite: true }],
    game: [
      buildGame({ date: '2026-06-16' }),
      buildGame({ date: '2026-06-01', homeScore: 3, awayScore: 1 }),
      buildGame({ date: '2026-05-01', homeScore: 0, awayScore: 0 }),
    ],
  });

  expect(
    screen.getByRole('button', { name: 'Latest game: Gulls 3–1 Owls, 1 Jun 2026, win' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Tomorrow: Gulls v Owls, 16 Jun 2026' }),
  ).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: 'Gulls 0–0 Owls, 1 May 2026, draw' }),
  ).toBeOnTheScreen();
});

it('shows the two soonest upcoming games and opens the others from a sheet', async () => {
  const { user } = await renderSeededApp({ game: buildDailyGames('2026-06-16', 4) });
  expect(screen.getAllByRole('button', { name: /Gulls v Owls/ })).toHaveLength(2);

  await user.press(screen.getByRole('button', { name: 'See all 4' }));
  await user.press(await screen.findByRole('button', { name: /^In 4 days: / }));

  expect(await screen.findByText(/^Fri,? 19 Jun 2026$/)).toBeOnTheScreen();
});

it('mounts at most 500 host views with hundreds of upcoming and anniversary games', async () => {
  const anniversaryGames = Array.from({ length: 300 }, () =>
    buildGame({ date: '2020-06-15', homeScore: 2, awayScore: 1 }),
  );
  await renderSeededApp({
    team: [{ ...GULLS, isFavorite: true }],
    game: [...buildDailyGames('2026-06-16', 300), ...anniversaryGames],
  });
  await screen.findAllByRole('button', { name: /^Gulls 2–1 Owls/ });

  const hostViews = screen.root.findAll(node => typeof node.type === 'string');
  expect(hostViews.length).toBeLessThanOrEqual(500);
});
