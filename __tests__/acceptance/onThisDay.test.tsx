import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '../support/createTestServices';
import { buildGame } from '../support/recordFactories';
import { renderSeededApp } from '../support/renderSeededApp';

function renderOnDate(today, games) {
  const services = createTestServices();
  services.clock.setTime(`${today}T12:00`);
  return renderSeededApp({ game: games }, services);
}

it('shows a game from this date in an earlier year and opens its Recap', async () => {
  const { user } = await renderOnDate('2026-06-15', [
    buildGame({ date: '2026-06-15' }),
    buildGame({ date: '2025-06-16' }),
    buildGame({ date: '2023-06-15', notes: 'First game with Dad' }),
  ]);

  expect(screen.getByRole('heading', { name: 'On this day' })).toBeOnTheScreen();
  const note = screen.getByRole('button', { name: / ago: / });
  expect(note).toHaveAccessibleName('3 years ago: Gulls v Owls, 15 Jun 2023');
  await user.press(note);

  expect(await screen.findByText('First game with Dad')).toBeOnTheScreen();
});

it('shows both games of a doubleheader', async () => {
  await renderOnDate('2026-06-15', [
    buildGame({ date: '2025-06-15', homeScore: 4, awayScore: 2 }),
    buildGame({ date: '2025-06-15', homeScore: 0, awayScore: 7 }),
  ]);

  expect(screen.getByRole('button', { name: /^1 year ago: Gulls 4–2 Owls/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^1 year ago: Gulls 0–7 Owls/ })).toBeOnTheScreen();
});

it('shows a game from 29 February on 28 February of a common year', async () => {
  await renderOnDate('2027-02-28', [buildGame({ date: '2024-02-29' })]);

  expect(screen.getByRole('button', { name: /^3 years ago: .*29 Feb 2024/ })).toBeOnTheScreen();
});

it('appears when the date changes while the app is open', async () => {
  const { services } = await renderOnDate('2026-06-15', [buildGame({ date: '2020-06-16' })]);
  expect(screen.queryByRole('heading', { name: 'On this day' })).toBeNull();

  await act(() => services.clock.advanceDays(1));

  expect(await screen.findByRole('button', { name: /^6 years ago: / })).toBeOnTheScreen();
});
