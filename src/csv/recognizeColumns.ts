import { normalizeName } from '@/domain/text';

import {
  COLUMNS,
  COMBINED_FIELDS,
  CSV_FIELDS,
  listMissingFields,
  type ColumnMapping,
} from './columns';

/** A name that heads one side's score if it occurs twice: "PTS" and "PTS", "Score 1" and "Score 2". */
const SIDE_SCORE_PATTERN = /^(score|pts|points|goals|runs|g|r|ft|result|tore)[12]?$/;

function normalizeHeader(header: string): string {
  return normalizeName(header).replace(/[^a-z0-9]/g, '');
}

const HEADER_NAMES = new Map(
  CSV_FIELDS.flatMap(field =>
    [COLUMNS[field].label, ...COLUMNS[field].aliases.split(',')]
      .filter(name => name !== '')
      .map((name, rank) => [normalizeHeader(name), { field, rank }] as const),
  ),
);

/** Accepts a format hint, as in "Date (dd/mm/yyyy)". A hint such as "(HT)" changes a score's meaning. */
function findHintedName(header: string): string | undefined {
  const name = normalizeHeader(header.replace(/[([].*/, ''));
  const field = HEADER_NAMES.get(name)?.field;
  return field && !/score/i.test(field) ? name : undefined;
}

function findScorePair(names: string[]): number[] | undefined {
  const stems = names.map(name => SIDE_SCORE_PATTERN.exec(name)?.[1]);
  return [...new Set(stems)]
    .filter(stem => stem !== undefined)
    .map(stem => [...stems.keys()].filter(index => stems[index] === stem))
    .find(indexes => indexes.length === 2);
}

/** Returns the fields that `headers` name. Of two columns for one field, the more specific wins. */
export function recognizeColumns(headers: readonly string[]): ColumnMapping {
  const names = headers.map(normalizeHeader);
  const matches = names.flatMap((name, columnIndex) => {
    const match =
      HEADER_NAMES.get(name) ?? HEADER_NAMES.get(findHintedName(headers[columnIndex]) ?? '');
    return match ? [{ ...match, columnIndex }] : [];
  });
  const mapping: ColumnMapping = {};
  matches.sort((left, right) => left.rank - right.rank || left.columnIndex - right.columnIndex);
  for (const { field, columnIndex } of matches) {
    mapping[field] ??= columnIndex;
  }

  const { homeTeam, awayTeam } = mapping;
  const scorePair = findScorePair(names);
  if (scorePair && homeTeam !== undefined && awayTeam !== undefined) {
    const [homeIndex, awayIndex] = homeTeam < awayTeam ? scorePair : scorePair.toReversed();
    mapping.homeScore ??= homeIndex;
    mapping.awayScore ??= awayIndex;
  }
  for (const [combinedField, homeField, awayField] of COMBINED_FIELDS) {
    if (homeField in mapping && awayField in mapping) {
      delete mapping[combinedField];
    } else if (combinedField in mapping || combinedField === 'score') {
      // Without its counterpart, a name such as "Home runs" is not a score.
      delete mapping[homeField];
      delete mapping[awayField];
    }
  }
  if (mapping.venue === undefined) {
    delete mapping.venueCity;
  }
  return mapping;
}

/** Returns whether `cells` name a date and two teams. */
export function isHeaderRow(cells: readonly string[]): boolean {
  return listMissingFields(recognizeColumns(cells)).length === 0;
}
