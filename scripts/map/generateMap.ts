/** Generates the map page, the town index and the country names from installed packages. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildMapPage } from './buildMapPage';
import { buildTownIndex } from './buildTownIndex';
import { readTowns } from './readTowns';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

function writeJson(relativePath: string, value: object): void {
  const json = JSON.stringify(value);
  writeFileSync(path.join(ROOT_DIRECTORY, relativePath), json);
  console.log(`${relativePath}: ${Math.round(json.length / 1000)} kB`);
}

const towns = readTowns();
const countryNames = Object.fromEntries(towns.map(({ area }) => [area.country, area.countryName]));

writeJson('src/domain/map/countryNames.generated.json', countryNames);
writeJson('src/assets/townIndex.generated.json', buildTownIndex(towns));
writeJson('src/assets/mapPage.generated.json', { html: buildMapPage(towns) });
