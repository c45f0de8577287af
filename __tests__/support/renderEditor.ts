import { fillGameForm, pressButton } from './editorSteps';
import { renderLatestRecap, renderSeededApp } from './renderSeededApp';

export const TEAM_FIELDS = { homeTeam: 'Gulls', awayTeam: 'Owls' };

/** Launches the app on `records`, opens the editor for a new game and enters `fields`. */
export async function renderNewGameEditor(fields = {}, records = {}) {
  const app = await renderSeededApp(records);
  await pressButton('Log a game');
  await fillGameForm(fields, app.services);
  return app;
}

/** Launches the app on `records` and edits the latest game. */
export async function renderLatestGameEditor(records) {
  const app = await renderLatestRecap(records);
  await pressButton('Edit game');
  return app;
}
