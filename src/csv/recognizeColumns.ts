import { normalizeName } from '@/domain/text';

import {
  COLUMNS,
  CSV_FIELDS,
  findCompleteLayout,
  listMissingFields,
  SCORE_LAYOUTS,
  TEAM_LAYOUTS,
  type ColumnLayout,
  type ColumnMapping,
  type CsvField,
} from './columns';
import { parseSideMarker } from './parseTeamCells';

interface ColumnMatch {
  field: CsvField;
  /** Lower is more specific. */
  rank: number;
}

/** A name that heads one side's score if it occurs twice: "PTS" and "PTS", "Score 1" and "Score 2". */
const SIDE_SCORE_PATTERN = /^(score|pts|points|goals|runs|g|r|ft|result|tore)[12]?$/;
/** The names that head a score, not a team, if the column holds numbers. */
const SCORE_FIELDS_BY_NAME = new Map<string, CsvField>([
  ['home', 'homeScore'],
  ['away', 'awayScore'],
  ['visitor', 'awayScore'],
  ['tm', 'ownScore'],
  ['opp', 'opponentScore'],
]);

function normalizeHeader(header: string): string {
  return normalizeName(header).replace(/[^a-z0-9]/g, '');
}

const MATCHES_BY_NAME = new Map<string, ColumnMatch>(
  CSV_FIELDS.flatMap(field =>
    [COLUMNS[field].label, ...COLUMNS[field].aliases.split(',')]
      .filter(name => name !== '')
      .map((name, rank) => [normalizeHeader(name), { field, rank }] as const),
  ),
);

/** Accepts a format hint, as in "Date (dd/mm/yyyy)". A hint such as "(HT)" changes a score's meaning. */
function matchHintedHeader(header: string): ColumnMatch | undefined {
  const match = MATCHES_BY_NAME.get(normalizeHeader(header.replace(/[([].*/, '')));
  return match && !/score/i.test(match.field) ? match : undefined;
}

function matchColumn(header: string, example: string): ColumnMatch | undefined {
  const name = normalizeHeader(header);
  const scoreField = SCORE_FIELDS_BY_NAME.get(name);
  if (scoreField && /^\d+$/.test(example)) {
    return { field: scoreField, rank: 1 };
  }
  const match = MATCHES_BY_NAME.get(name) ?? matchHintedHeader(header);
  // Sports-Reference marks away and neutral games in a column without a header.
  const holdsSides = match
    ? match.field === 'venue' && parseSideMarker(example) !== null
    : name === '' && /^(@|N|at|vs\.?)$/.test(example);
  return holdsSides ? { field: 'ownSide', rank: 1 } : match;
}

/** Assigns two columns with the same name, such as "PTS", in the order of the team columns. */
function assignScorePair(mapping: ColumnMapping, names: string[]): void {
  const stems = names.map(name => SIDE_SCORE_PATTERN.exec(name)?.[1]);
  const indexes = [...new Set(stems)]
    .filter(stem => stem !== undefined)
    .map(stem => [...stems.keys()].filter(index => stems[index] === stem))
    .find(stemIndexes => stemIndexes.length === 2);
  const [firstTeam, secondTeam, firstScore, secondScore] =
    'opponent' in mapping
      ? ([mapping.ownTeam, mapping.opponent, 'ownScore', 'opponentScore'] as const)
      : ([mapping.homeTeam, mapping.awayTeam, 'homeScore', 'awayScore'] as const);
  if (indexes && firstTeam !== undefined && secondTeam !== undefined) {
    const [firstIndex, secondIndex] = firstTeam < secondTeam ? indexes : indexes.toReversed();
    mapping[firstScore] ??= firstIndex;
    mapping[secondScore] ??= secondIndex;
  }
}

function removeOtherLayouts(
  mapping: ColumnMapping,
  layouts: ColumnLayout[],
  keptLayout: ColumnLayout | undefined,
): void {
  layouts
    .filter(layout => layout !== keptLayout)
    .flatMap(layout => [...layout.requiredFields, ...layout.optionalFields])
    .forEach(field => delete mapping[field]);
}

/**
 * Returns the fields that `headers` name. Of two columns for one field, the more specific wins.
 * `examples`, each column's first value, decide between the meanings of a name such as "Venue".
 */
export function recognizeColumns(
  headers: readonly string[],
  examples: readonly string[] = [],
): ColumnMapping {
  const names = headers.map(normalizeHeader);
  const matches = headers.flatMap((header, columnIndex) => {
    const match = matchColumn(header, examples[columnIndex] ?? '');
    return match ? [{ ...match, columnIndex }] : [];
  });
  matches.sort((left, right) => left.rank - right.rank || left.columnIndex - right.columnIndex);
  const mapping: ColumnMapping = {};
  for (const { field, columnIndex } of matches) {
    mapping[field] ??= columnIndex;
  }
  // "Team 1" is not the home team if a column of "@" and "vs" follows it.
  const { homeTeam = -1, ownSide } = mapping;
  if (ownSide === homeTeam + 1 && /^team[1a]$/.test(names[homeTeam])) {
    mapping.ownTeam = homeTeam;
    mapping.opponent = ownSide + 1;
    delete mapping.homeTeam;
    delete mapping.homeScore;
  }
  const teamLayout = findCompleteLayout(mapping, TEAM_LAYOUTS) ?? TEAM_LAYOUTS[0];
  removeOtherLayouts(mapping, TEAM_LAYOUTS, teamLayout);

  // Beside a "Score" column, "Result" says who won.
  const resultIndex = names.indexOf('result');
  if (resultIndex !== -1 && resultIndex !== mapping.score) {
    mapping.winner ??= resultIndex;
  }
  assignScorePair(mapping, names);
  // Without its counterpart, a name such as "Home runs" is not a score.
  removeOtherLayouts(mapping, SCORE_LAYOUTS, findCompleteLayout(mapping, SCORE_LAYOUTS));
  if (mapping.venue === undefined) {
    delete mapping.venueCity;
  }
  return mapping;
}

/** Returns whether `cells` name a date and the teams. */
export function isHeaderRow(cells: readonly string[]): boolean {
  return listMissingFields(recognizeColumns(cells)).length === 0;
}
