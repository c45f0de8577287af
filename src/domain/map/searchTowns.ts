import {
  decodeTownRow,
  FIELD_SEPARATOR,
  getKeyPrefix,
  ROW_START,
  toSearchKey,
  type TownIndex,
  type TownRow,
} from './townIndex';
import { toTown, type Town } from './towns';

interface TownMatch {
  row: TownRow;
  score: number;
}

const MAX_RESULT_COUNT = 40;
/** Exceeds the number of towns that share any one name. */
const MAX_SAME_NAME_COUNT = 200;

/** A match's score is its row's weight times those of these factors that apply. */
const WHOLE_NAME_FACTOR = 30;
const WHOLE_WORD_FACTOR = 10;
const HOME_COUNTRY_FACTOR = 8;

/** Returns the first `maxCount` of `rows` that start with `prefix`. */
function findRows(rows: string, prefix: string, maxCount: number): TownRow[] {
  const matchingRows: TownRow[] = [];
  let offset = rows.indexOf(ROW_START + prefix);
  while (offset !== -1 && matchingRows.length < maxCount) {
    matchingRows.push(decodeTownRow(rows, offset));
    offset = rows.indexOf(ROW_START + prefix, offset + 1);
  }
  return matchingRows;
}

function scoreRows(rows: TownRow[], factor: number): TownMatch[] {
  return rows.map(row => ({ row, score: row.weight * factor }));
}

function matchWholeWords(rows: string, key: string): TownMatch[] {
  return [
    ...scoreRows(findRows(rows, key + FIELD_SEPARATOR, MAX_SAME_NAME_COUNT), WHOLE_NAME_FACTOR),
    ...scoreRows(findRows(rows, `${key} `, MAX_RESULT_COUNT), WHOLE_WORD_FACTOR),
  ];
}

/** Reads `key` as a name followed by its region or country, trying each word boundary. */
function matchNameAndArea(index: TownIndex, rows: string, key: string): TownMatch[] {
  const words = key.split(' ');
  return words.slice(1).flatMap((_, lastNameIndex) => {
    const nameKey = words.slice(0, lastNameIndex + 1).join(' ');
    const areaWords = words.slice(lastNameIndex + 1);
    return matchWholeWords(rows, nameKey).filter(({ row }) => {
      const keywords = ` ${index.areas[row.areaIndex].keywords}`;
      return areaWords.every(word => keywords.includes(` ${word}`));
    });
  });
}

/** Returns the best matches first. Larger towns, whole names and `homeCountry` rank higher. */
export function searchTowns(index: TownIndex, query: string, homeCountry: string | null): Town[] {
  const key = toSearchKey(query);
  const range = index.rangesByPrefix[getKeyPrefix(key)];
  if (!range) {
    return [];
  }
  const rows = index.rows.slice(...range);
  const matches = [
    ...matchWholeWords(rows, key),
    ...scoreRows(findRows(rows, key, MAX_RESULT_COUNT), 1),
  ];
  const areaMatches = matchNameAndArea(index, rows, key);

  const getRank = ({ row, score }: TownMatch): number =>
    index.areas[row.areaIndex].country === homeCountry ? score * HOME_COUNTRY_FACTOR : score;
  // Without a comma, "san j" more probably starts "San Jose" than names a "San …" in Japan.
  const matchGroups = query.includes(',') ? [areaMatches, matches] : [matches, areaMatches];
  const townsById = new Map<string, Town>();
  for (const group of matchGroups) {
    for (const { row } of group.sort((left, right) => getRank(right) - getRank(left))) {
      const town = toTown(index, row);
      townsById.set(town.id, town);
    }
  }
  return [...townsById.values()].slice(0, MAX_RESULT_COUNT);
}
