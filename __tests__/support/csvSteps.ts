import { readFileSync } from 'node:fs';

import { addDays } from '@/domain/dates';
import { createCsvActions } from '@/stores/csvActions';

/** Each `device` is a result of `createDevice`. */
export async function importContent(device, content, { task, ...choices } = {}) {
  const actions = createCsvActions(device);
  device.services.documentPicker.enqueueContent('games.csv', content);
  const parsedCsv = await actions.parseFile(await actions.pickFile(), { dateOrder: 'dayFirst' });
  return actions.importGames(
    parsedCsv,
    { collectionId: null, seasonStartMonths: new Map(), ...choices },
    task,
  );
}

export async function exportContent(device) {
  await createCsvActions(device).exportGames('save');
  return readFileSync(device.services.documentPicker.savedDocuments.at(-1).path);
}

/** Returns a file with one game a day, each against another team. */
export function buildCsvText(rowCount) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `${addDays('1980-01-01', index)},Gulls,Équipe ${index}`,
  );
  return ['Date,Home,Away', ...rows].join('\n');
}
