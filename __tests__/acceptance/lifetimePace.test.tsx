import { screen } from '@testing-library/react-native';

import { createTestServices } from '../support/createTestServices';
import { openSetting, openTab } from '../support/editorSteps';
import { buildGame } from '../support/recordFactories';
import { renderSeededApp } from '../support/renderSeededApp';
import { pickDate } from '../support/systemDialogs';

async function renderPace(birthday, today) {
  const services = createTestServices();
  services.clock.setTime(`${today}T12:00`);
  await renderSeededApp(
    { game: Array.from({ length: 10 }, () => buildGame({ date: '2026-01-10' })) },
    services,
  );
  await openSetting('Birthday');
  await pickDate(birthday);
  await openTab('Stats');
}

it('shows 0.5 for 10 games in 20 years, until the birthday is cleared', async () => {
  await renderPace('2006-06-15', '2026-06-15');
  expect(await screen.findByLabelText('Games per year: 0.5')).toBeOnTheScreen();

  await openSetting('Clear birthday');
  await openTab('Stats');

  expect(screen.getByLabelText('Games: 10')).toBeOnTheScreen();
  expect(screen.queryByText('Games per year')).toBeNull();
});

it.each([
  ['—', '2025-06-16', '2026-06-15'],
  ['5.0', '2024-02-29', '2026-02-28'],
  ['0.1', '1955-03-01', '2026-06-15'],
])('shows %s for the birthday %s on %s', async (expectedPace, birthday, today) => {
  await renderPace(birthday, today);

  expect(await screen.findByLabelText(`Games per year: ${expectedPace}`)).toBeOnTheScreen();
});
