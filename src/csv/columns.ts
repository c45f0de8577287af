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
      team home, team 1, team a, heim, heimteam, heimmannschaft, heimverein, equipo local,
      équipe domicile, équipe à domicile, domicile, time da casa, squadra casa, casa, mandante,
      thuis, local`,
  },
  awayTeam: {
    label: 'Away team',
    aliases: `away team name, away name, away side, away club, visiting team, visitor team,
      road team, away, visitor, visitors, visiting, vis team, road, guest, guests, visitor neutral,
      team away, team 2, team b, gast, gastteam, gastmannschaft, gastverein, auswärtsteam,
      auswärtsmannschaft, auswärts, visitante, equipo visitante, équipe extérieur,
      équipe extérieure, extérieur, visiteur, squadra ospite, ospite, trasferta, uit`,
  },
  matchup: {
    label: 'Both teams',
    aliases: 'matchup, fixture, teams, begegnung, paarung, rencontre, partido, match, game, spiel',
  },
  ownTeam: { label: 'Your team', aliases: 'my team, team, tm, club, winner tie' },
  opponent: {
    label: 'Opponent',
    aliases: 'opponents, opposition, opp, loser tie, gegner, adversaire, rival',
  },
  ownSide: { label: 'Home or away', aliases: 'home away, h a, h a n, ven, heim auswärts' },
  score: {
    label: 'Score',
    aliases: `final score, full time score, ft score, score ft, score line, ft, full time, result,
      final result, final, ergebnis, endstand, resultado, marcador, placar, résultat, risultato,
      uitslag`,
  },
  winner: {
    label: 'Who won',
    aliases: 'winner, winning team, w l, w d l, w l d, w l t, win loss, outcome, won',
  },
  homeScore: {
    label: 'Home score',
    aliases: `home team score, home goals, home goal, home team goals, home points, home pts,
      home runs, score home, goals home, pts home, team 1 score, team a score, fthg, hg,
      h goal, h score, heimtore, tore heim, buts domicile, score domicile, goles local`,
  },
  awayScore: {
    label: 'Away score',
    aliases: `away team score, away goals, away goal, away team goals, away points, away pts,
      away runs, score away, goals away, pts away, visitor score, visitors score,
      visiting score, visiting team score, visitor goals, visitor points, visitor pts, road score,
      team 2 score, team b score, ftag, ag, v goal, a score, v score, gasttore, tore gast,
      auswärtstore, buts extérieur, score extérieur, goles visitante`,
  },
  ownScore: {
    label: 'Your team’s score',
    aliases: 'team score, our score, goals for, points for, for, gf, pf, pts w, f, r',
  },
  opponentScore: {
    label: 'Opponent’s score',
    aliases: `opponent score, opp score, their score, goals against, points against, against, ga,
      pa, pts l, a, ra`,
  },
  homeShootoutScore: { label: 'Home shoot-out', aliases: 'home penalties, home pens' },
  awayShootoutScore: { label: 'Away shoot-out', aliases: 'away penalties, away pens' },
  league: {
    label: 'League',
    aliases: `league name, competition, comp, tournament, division, div, liga, ligue, wettbewerb,
      championnat, competición, campeonato, competizione`,
  },
  // "Place" is left out, since it heads the seat in French.
  venue: {
    label: 'Venue',
    aliases: `venue name, stadium, stadium name, ground, arena, ballpark, park, rink, field,
      stadion, spielstätte, estadio, stade, stadio, campo, location, site, where, spielort, lieu`,
  },
  venueCity: { label: 'Venue city', aliases: 'city, town, stadt, ciudad, ville' },
  seatLabel: { label: 'Seat', aliases: 'seats, seating, section, stand, sitzplatz, asiento' },
  notes: {
    label: 'Notes',
    aliases: `note, game notes, match notes, comments, comment, memories, memory, remarks, memo,
      description, highlights, notizen, bemerkung, bemerkungen, kommentar, commentaire,
      commentaires, remarques, notas, observaciones, comentarios`,
  },
  isAttended: { label: 'I was there', aliases: 'attended' },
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

/** Only the app's own export has team levels. */
export function isExportMapping(mapping: ColumnMapping): boolean {
  return 'homeTeamLevel' in mapping && 'awayTeamLevel' in mapping;
}

/** One way in which a sheet gives the teams or the score. A mapping uses one layout of each. */
export interface ColumnLayout {
  requiredFields: CsvField[];
  optionalFields: CsvField[];
}

/** In order of precedence, as is `SCORE_LAYOUTS`. */
export const TEAM_LAYOUTS: ColumnLayout[] = [
  { requiredFields: ['homeTeam', 'awayTeam'], optionalFields: [] },
  { requiredFields: ['opponent'], optionalFields: ['ownTeam', 'ownSide'] },
  { requiredFields: ['matchup'], optionalFields: [] },
];

export const SCORE_LAYOUTS: ColumnLayout[] = [
  { requiredFields: ['homeScore', 'awayScore'], optionalFields: [] },
  { requiredFields: ['ownScore', 'opponentScore'], optionalFields: [] },
  { requiredFields: ['score'], optionalFields: ['winner'] },
];

export function findCompleteLayout(
  mapping: ColumnMapping,
  layouts: ColumnLayout[],
): ColumnLayout | undefined {
  return layouts.find(layout => layout.requiredFields.every(field => mapping[field] !== undefined));
}

/** Returns the required fields to which `mapping` assigns no column. */
export function listMissingFields(mapping: ColumnMapping): CsvField[] {
  const { requiredFields } = findCompleteLayout(mapping, TEAM_LAYOUTS) ?? TEAM_LAYOUTS[0];
  return ['date' as const, ...requiredFields].filter(field => mapping[field] === undefined);
}

/** Returns whether `left` and `right` belong to two layouts that exclude each other. */
export function areAlternatives(left: CsvField, right: CsvField): boolean {
  return [TEAM_LAYOUTS, SCORE_LAYOUTS].some(layouts => {
    const [leftLayout, rightLayout] = [left, right].map(field =>
      layouts.find(layout => [...layout.requiredFields, ...layout.optionalFields].includes(field)),
    );
    return leftLayout && rightLayout && leftLayout !== rightLayout;
  });
}

/**
 * Returns `mapping` with `field` read from `columnIndex`, or not read if that is null. The column
 * leaves its previous field, and the fields of the other layouts are removed.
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
