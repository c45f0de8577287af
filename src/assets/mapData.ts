import type { TownIndex } from '@/domain/map/townIndex';

// `npm run generate:map` writes both files. Each is required on first use, never at launch.

export function loadMapPage(): string {
  return require('./mapPage.generated.json').html;
}

export function loadTownIndex(): TownIndex {
  return require('./townIndex.generated.json');
}
