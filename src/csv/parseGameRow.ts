import type { IsoDate, Team } from '@/domain/records';
import { normalizeWhitespace } from '@/domain/text';

import { cleanCell, unescapeCell } from './cellText';
import { getMappedCell, type ColumnMapping, type CsvField } from './columns';
import type { DetailsParser } from './createDetailsParser';
import type { CsvGame, Rejection } from './CsvGame';
import type { CsvColumn } from './describeColumns';
import {
  hasUnnamedResult,
  parseCombinedScore,
  parseOwnScores,
  parseSideScores,
  removeZeroFraction,
  type ScoreOrder,
  type ScoreValues,
} from './parseScoreCells';
import {
  createRowTeams,
  parseMatchupCell,
  parseOpponentCells,
  type RowTeams,
  type Side,
} from './parseTeamCells';
import { validateGameRow } from './validateGameRow';

export interface RowFormat {
  columnMapping: ColumnMapping;
  scoreOrder: ScoreOrder;
  /** The team whose games the sheet lists, for rows that do not name it. */
  ownTeam: Pick<Team, 'name' | 'level'> | undefined;
  /** The side of the sheet's own team in a row without a marker such as "H" or "@". */
  unmarkedSide: Side | null;
  /** Whether a blank "I was there" cell means that the user did not attend. */
  isUnmarkedGameMissed: boolean;
  /** The columns whose cells are appended to the notes. */
  noteColumns: CsvColumn[];
  /** Whether the app wrote the file, in which case its text needs no clean-up. */
  isExport: boolean;
}

/** A score cell whose winner depends on the file's score order. */
export interface OrderedScore {
  text: string;
  game: CsvGame;
  /** Whether the row gives a reason to doubt that the home score comes first. */
  isAmbiguous: boolean;
}

export interface AcceptedRow {
  game: CsvGame;
  /** The text of a score cell from which no score could be read, or an empty string. */
  unreadScoreText: string;
  /** Whether the row has a result, such as "W", that does not say whose it is. */
  hasUnnamedResult: boolean;
  orderedScore: OrderedScore | null;
}

type CellGetter = (field: CsvField) => string;

const DITTO_PATTERN = /^(?:["“”〃]|''|ditto)$/i;

function readTeams(
  getCell: CellGetter,
  { columnMapping, ownTeam, unmarkedSide }: RowFormat,
): RowTeams | Rejection {
  const { homeTeam, awayTeam, opponent } = columnMapping;
  const ownTeamName = getCell('ownTeam') || (ownTeam?.name ?? '');
  if (homeTeam !== undefined && awayTeam !== undefined) {
    return homeTeam < awayTeam
      ? createRowTeams([getCell('homeTeam'), getCell('awayTeam')], 'home', ownTeamName)
      : createRowTeams([getCell('awayTeam'), getCell('homeTeam')], 'away', ownTeamName);
  }
  return opponent === undefined
    ? parseMatchupCell(getCell('matchup'), ownTeamName)
    : parseOpponentCells(getCell('opponent'), getCell('ownSide'), ownTeamName, unmarkedSide);
}

function readScores(getCell: CellGetter, teams: RowTeams, scoreOrder: ScoreOrder): ScoreValues {
  if (teams.inlineScore) {
    return { ...parseCombinedScore(teams.inlineScore, teams, 'homeFirst'), dependsOnOrder: false };
  }
  const combinedScore = getCell('score') || getCell('winner');
  if (combinedScore !== '') {
    return parseCombinedScore(combinedScore, teams, scoreOrder, getCell('winner'));
  }
  return getCell('ownScore') || getCell('opponentScore')
    ? parseOwnScores(getCell('ownScore'), getCell('opponentScore'), teams.ownSide)
    : parseSideScores(getCell('homeScore'), getCell('awayScore'));
}

function listLabeledCells(cells: readonly string[], columns: CsvColumn[]): string[] {
  return columns.flatMap(({ index, name }) => {
    const text = normalizeWhitespace(cleanCell(cells[index] ?? ''));
    return text === '' ? [] : [`${name}: ${text}`];
  });
}

export function parseGameRow(
  cells: readonly string[],
  date: IsoDate,
  format: RowFormat,
  parseDetails: DetailsParser,
): AcceptedRow | Rejection {
  const { columnMapping, ownTeam, isExport } = format;
  const getRawCell: CellGetter = field => getMappedCell(cells, columnMapping, field);
  const getCell: CellGetter = field => {
    const cell = getRawCell(field);
    return cell && (isExport ? unescapeCell(cell).trim() : cleanCell(cell));
  };

  const teams = readTeams(getCell, format);
  if ('cause' in teams) {
    return teams;
  }
  const names = [teams.homeName, teams.awayName, getCell('league'), getCell('venue')];
  if (!isExport && names.some(name => DITTO_PATTERN.test(name))) {
    return { cause: 'A cell has a ditto mark. Write the name in full.' };
  }
  const details = parseDetails(getCell);
  if ('cause' in details) {
    return details;
  }
  const scores = readScores(getCell, teams, format.scoreOrder);
  const notes = unescapeCell(getRawCell('notes'));
  const game = validateGameRow({
    date,
    homeTeamName: teams.homeName,
    awayTeamName: teams.awayName,
    homeScore: scores.homeScore,
    awayScore: scores.awayScore,
    homeShootoutScore: removeZeroFraction(getCell('homeShootoutScore')) || scores.homeShootoutScore,
    awayShootoutScore: removeZeroFraction(getCell('awayShootoutScore')) || scores.awayShootoutScore,
    leagueName: normalizeWhitespace(getCell('league')) || null,
    venueName: normalizeWhitespace(getCell('venue')) || null,
    seatLabel: getCell('seatLabel'),
    notes: [
      isExport ? notes : notes.trim().replace(/\r+\n?/g, '\n'),
      scores.remark,
      ...listLabeledCells(cells, format.noteColumns),
    ]
      .filter(Boolean)
      .join('\n'),
    ...(ownTeam?.name === teams.homeName && { homeTeamLevel: ownTeam.level }),
    ...(ownTeam?.name === teams.awayName && { awayTeamLevel: ownTeam.level }),
    ...(format.isUnmarkedGameMissed && { isAttended: false }),
    ...details,
  });
  if ('cause' in game) {
    return game;
  }
  const [text, winnerCell] = [getCell('score'), getCell('winner')];
  const isAmbiguous = teams.firstSide === 'away' || winnerCell !== '';
  return {
    game,
    unreadScoreText: scores.homeScore === '' ? scores.remark : '',
    hasUnnamedResult:
      teams.ownSide === null &&
      !teams.inlineScore &&
      (getCell('ownScore') !== '' || [text, winnerCell].some(hasUnnamedResult)),
    orderedScore: scores.dependsOnOrder ? { text, game, isAmbiguous } : null,
  };
}
