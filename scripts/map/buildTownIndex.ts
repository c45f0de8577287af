import { groupByKey } from '@/domain/arrays';
import { estimateDistanceKm } from '@/domain/map/coordinates';
import {
  encodeTownRow,
  getCellKey,
  getKeyPrefix,
  OFFSET_RADIX,
  toSearchKey,
  type TownArea,
  type TownIndex,
} from '@/domain/map/townIndex';

import { COUNTRY_ALIASES, TOWN_ALIASES } from './placeNames';
import type { SourceArea, SourceTown } from './readTowns';

interface IndexEntry {
  town: SourceTown;
  key: string;
  weight: number;
}

const POPULATION_PER_WEIGHT = 1000;
/** A town of this size is also found by the later words of its name: "Vegas", "Tyne". */
const MIN_WORD_INDEX_POPULATION = 15_000;
const SECONDARY_KEY_FACTOR = 0.1;
const MIN_LATER_WORD_LENGTH = 4;
/** Towns of one name are told apart by the nearest of this many largest towns in their area. */
const REFERENCE_TOWN_COUNT = 300;

function toTownArea({ country, countryName, regionNames }: SourceArea): TownArea {
  const names = [...regionNames, country, countryName, COUNTRY_ALIASES[country] ?? ''];
  return { country, region: regionNames[0] ?? null, keywords: names.map(toSearchKey).join(' ') };
}

function listEntries(town: SourceTown): IndexEntry[] {
  const weight = Math.max(1, Math.round(town.population / POPULATION_PER_WEIGHT));
  const aliases = TOWN_ALIASES[town.area.country]?.[town.name] ?? [];
  const words = toSearchKey(town.name).split(' ');
  const laterKeys = words.flatMap((word, wordIndex) =>
    wordIndex > 0 &&
    word.length >= MIN_LATER_WORD_LENGTH &&
    town.population >= MIN_WORD_INDEX_POPULATION
      ? words.slice(wordIndex).join(' ')
      : [],
  );
  const secondaryWeight = Math.ceil(weight * SECONDARY_KEY_FACTOR);
  return [
    { town, key: words.join(' '), weight },
    ...[...aliases.map(toSearchKey), ...laterKeys].map(key => ({
      town,
      key,
      weight: secondaryWeight,
    })),
  ].filter(({ key }) => key !== '');
}

function findNearbyName(town: SourceTown, referenceTowns: SourceTown[]): string {
  let nearest = { name: '', distance: Infinity };
  for (const referenceTown of referenceTowns) {
    const distance = estimateDistanceKm(town, referenceTown);
    if (distance < nearest.distance && referenceTown.name !== town.name) {
      nearest = { name: referenceTown.name, distance };
    }
  }
  return nearest.name;
}

/** Covers each town whose name recurs in its area, except the largest if that is well known. */
function findNearbyNames(towns: SourceTown[]): Map<SourceTown, string> {
  const nearbyNames = new Map<SourceTown, string>();
  for (const areaTowns of groupByKey(towns, town => town.area).values()) {
    const referenceTowns = areaTowns.slice(0, REFERENCE_TOWN_COUNT);
    for (const homonyms of groupByKey(areaTowns, town => town.name).values()) {
      const isLargestUnambiguous = homonyms.length === 1 || referenceTowns.includes(homonyms[0]);
      for (const town of homonyms.slice(isLargestUnambiguous ? 1 : 0)) {
        nearbyNames.set(town, findNearbyName(town, referenceTowns));
      }
    }
  }
  return nearbyNames;
}

/** Leaves out districts, so that a point belongs to a city and not to its quarter. */
function buildOffsetsByCell(offsetsByTown: Map<SourceTown, number>): TownIndex['offsetsByCell'] {
  const entries = [...offsetsByTown].filter(([town]) => !town.isDistrict);
  return Object.fromEntries(
    Array.from(
      groupByKey(entries, ([town]) => getCellKey(town)),
      ([cellKey, cellEntries]) => [
        cellKey,
        cellEntries.map(([, offset]) => offset.toString(OFFSET_RADIX)).join(' '),
      ],
    ),
  );
}

/** `towns` are in descending order of population. */
export function buildTownIndex(towns: SourceTown[]): TownIndex {
  const areas = [...new Set(towns.map(town => town.area))];
  const nearbyNames = findNearbyNames(towns);
  const entries = towns.flatMap(listEntries).sort((left, right) => right.weight - left.weight);

  let rows = '';
  const rangesByPrefix: TownIndex['rangesByPrefix'] = {};
  const offsetsByTown = new Map<SourceTown, number>();
  for (const [prefix, prefixEntries] of groupByKey(entries, entry => getKeyPrefix(entry.key))) {
    const startOffset = rows.length;
    for (const { town, key, weight } of prefixEntries) {
      const { name, latitude, longitude } = town;
      const areaIndex = areas.indexOf(town.area);
      const nearbyName = nearbyNames.get(town) ?? '';
      offsetsByTown.set(town, rows.length);
      rows += encodeTownRow({ key, name, latitude, longitude, areaIndex, weight, nearbyName });
    }
    rangesByPrefix[prefix] = [startOffset, rows.length];
  }
  return {
    areas: areas.map(toTownArea),
    rows,
    rangesByPrefix,
    offsetsByCell: buildOffsetsByCell(offsetsByTown),
  };
}
