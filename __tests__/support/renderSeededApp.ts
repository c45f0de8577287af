import { screen } from '@testing-library/react-native';

import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';
import { seedStorage } from './testStorage';

/** Launches the app on a journal that holds `records` (see `seedStorage`). */
export async function renderSeededApp(records, services = createTestServices()) {
  await seedStorage(services, records);
  return renderApp({ services });
}

/** Launches the app on `records` and opens the Recap of the latest game. */
export async function renderLatestRecap(records, services = createTestServices()) {
  const app = await renderSeededApp(records, services);
  await app.user.press(await screen.findByRole('button', { name: /^Latest game: / }));
  await screen.findByRole('switch', { name: 'I was there' });
  return app;
}
