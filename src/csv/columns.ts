/**
 * Every field that a column can hold. `label` heads the field on screen and in an export. The label
 * and the comma-separated `aliases` are its header names, from the most specific to the least.
 */
export const COLUMNS = {
  date: {
    label: 'Date',
    aliases: `game date, match date, date attended, date played, date of game, date of match,
      event date, fixture date, start date, local date, date time, date and time, date utc, datum,
      schedule date, fecha, data, dato, when, played, game day, kick off, day`,
  },
  homeTeam: {
    label: 'Home team',
    aliases: `home team name, home name, home side, home club, home, host, hosts, home neutral,
      team home, team 1, team a, heim, heimteam, heimmannschaft, equipo local, domicile,
      casa, mandante, thuis, local`,
  },
  awayTeam: {
    label: 'Away team',
    aliases: `away team name, away name, away side, away club, visiting team, visitor team,
      road team, away, visitor, visitors, visiting, vis team, road, guest, guests, visitor neutral,
      team away, team 2, team b, gast, gastteam, gastmannschaft, auswärts, visitante,
      equipo visitante, extérieur, ospite, trasferta, uit`,
  },
  matchup: { label: 'Both teams', aliases: 'matchup, fixture, teams, match, game' },
  score: {
    label: 'Score',
    aliases: `final score, full time score, ft score, score ft, score line, ft, full time, result,
      final result, final, ergebnis, resultado, résultat, risultato, uitslag`,
  },
  homeScore: {
    label: 'Home score',
    aliases: `home team score, home goals, home goal, home team goals, home points, home pts,
      home runs, score home, goals home, pts home, team 1 score, team a score, fthg, hg,
      h goal, h score, heimtore, tore heim`,
  },
  awayScore: {
    label: 'Away score',
    aliases: `away team score, away goals, away goal, away team goals, away points, away pts,
      away runs, score away, goals away, pts away, visitor score, visitors score,
      visiting score, visiting team score, visitor goals, visitor points, visitor pts, road score,
      team 2 score, team b score, ftag, ag, v goal, a score, v score, gasttore, tore gast`,
  },
  homeShootoutScore: { label: 'Home shoot-out', aliases: 'home penalties, home pens' },
  awayShootoutScore: { label: 'Away shoot-out', aliases: 'away penalties, away pens' },
  league: {
    label: 'League',
    aliases: 'league name, competition, comp, tournament, division, div, liga, ligue, wettbewerb',
  },
  venue: {
    label: 'Venue',
    aliases: `venue name, stadium, stadium name, ground, arena, ballpark, park, rink, field,
      stadion, estadio, stade, stadio, location, site, place, where`,
  },
  venueCity: { label: 'Venue city', aliases: 'city, town, stadt, ciudad, ville' },
  seatLabel: { label: 'Seat', aliases: 'seats, seating, section, stand' },
  notes: {
    label: 'Notes',
    aliases: `note, game notes, match notes, comments, comment, memories, memory, remarks, memo,
      description, highlights, notizen, bemerkung, notas`,
  },
  isAttended: { label: 'I was there', aliases: '' },
  homeTeamLevel: { label: 'Home team level', aliases: '' },
  awayTeamLevel: { label: 'Away team level', aliases: '' },
  seasonStartMonth: { label: 'Season start month', aliases: '' },
  venueCountry: { label: 'Venue country code', aliases: '' },
  venueLatitude: { label: 'Venue latitude', aliases: '' },
  venueLongitude: { label: 'Venue longitude', aliases: '' },
} as const;

export type CsvField = keyof typeof COLUMNS;
export const CSV_FIELDS = Object.keys(COLUMNS) as CsvField[];

/** The 0-based column index of each field that the file has. */
export type ColumnMapping = Partial<Record<CsvField, number>>;

/** Each entry is a field that holds both sides, followed by the two fields that replace it. */
export const COMBINED_FIELDS = [
  ['matchup', 'homeTeam', 'awayTeam'],
  ['score', 'homeScore', 'awayScore'],
] as const;

/** Returns the required fields to which `mapping` assigns no column. */
export function listMissingFields(mapping: ColumnMapping): CsvField[] {
  const requiredFields: CsvField[] =
    mapping.matchup === undefined ? ['date', 'homeTeam', 'awayTeam'] : ['date'];
  return requiredFields.filter(field => mapping[field] === undefined);
}

function areAlternatives(left: CsvField, right: CsvField): boolean {
  return COMBINED_FIELDS.some(
    (fields: readonly CsvField[]) =>
      fields.includes(left) && fields.includes(right) && [left, right].includes(fields[0]),
  );
}

/**
 * Returns `mapping` with `field` read from `columnIndex`, or not read if that is null. The column
 * leaves its previous field, and a combined field and its two sides replace each other.
 */
export function assignColumn(
  mapping: ColumnMapping,
  field: CsvField,
  columnIndex: number | null,
): ColumnMapping {
  const result: ColumnMapping = columnIndex === null ? {} : { [field]: columnIndex };
  for (const otherField of CSV_FIELDS) {
    const isReplaced =
      otherField === field ||
      mapping[otherField] === columnIndex ||
      (columnIndex !== null && areAlternatives(field, otherField));
    if (!isReplaced && mapping[otherField] !== undefined) {
      result[otherField] = mapping[otherField];
    }
  }
  return result;
}

/** Returns an empty string if `field` has no column or the row ends before it. */
export function getMappedCell(
  cells: readonly string[],
  mapping: ColumnMapping,
  field: CsvField,
): string {
  const columnIndex = mapping[field];
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}
