import type Joi from 'joi';

import { gameFormSchema, parseScore } from '@/domain/gameFormSchema';
import type { TeamNames } from '@/domain/gameText';
import { MAX_CATALOG_NAME_LENGTH, MAX_DATE, MAX_SCORE, MIN_DATE } from '@/domain/limits';
import type { IsoDate } from '@/domain/records';
import { normalizeWhitespace } from '@/domain/text';

import { cleanCell, getExcerpt, unescapeCell } from './cellText';
import { COLUMNS, getMappedCell, type ColumnMapping, type CsvField } from './columns';
import type { DetailsParser } from './createDetailsParser';
import type { CsvGame, GameDetails, Rejection } from './CsvGame';
import { parseMatchupCell } from './parseMatchupCell';
import {
  parseCombinedScore,
  parseSideScores,
  removeZeroFraction,
  type ScoreOrder,
  type ScoreValues,
} from './parseScoreCells';

export interface RowFormat {
  columnMapping: ColumnMapping;
  scoreOrder: ScoreOrder;
  /** Whether the app wrote the file, in which case its text needs no clean-up. */
  isExport: boolean;
}

export interface AcceptedRow {
  game: CsvGame;
  /** Whether a score cell held text from which no score could be read. */
  hasUnreadScore: boolean;
}

type CellGetter = (field: CsvField) => string;
type RowValues = Omit<CsvGame, keyof ScoreValues> & Omit<ScoreValues, 'remark'>;

function readTeamNames(getCell: CellGetter): TeamNames | null {
  const matchup = getCell('matchup');
  return matchup === ''
    ? {
        homeName: normalizeWhitespace(getCell('homeTeam')),
        awayName: normalizeWhitespace(getCell('awayTeam')),
      }
    : parseMatchupCell(matchup);
}

function readScores(
  getCell: CellGetter,
  teamNames: TeamNames,
  scoreOrder: ScoreOrder,
): ScoreValues {
  const combinedScore = getCell('score');
  const scores =
    combinedScore === ''
      ? parseSideScores(getCell('homeScore'), getCell('awayScore'))
      : parseCombinedScore(combinedScore, teamNames, scoreOrder);
  return {
    ...scores,
    homeShootoutScore: removeZeroFraction(getCell('homeShootoutScore')) || scores.homeShootoutScore,
    awayShootoutScore: removeZeroFraction(getCell('awayShootoutScore')) || scores.awayShootoutScore,
  };
}

/** The schema's messages are written to stand beside a form field, so most do not name it. */
function describeViolation({ path, type, message, context }: Joi.ValidationErrorItem): string {
  const field = path[0] as CsvField;
  const label = COLUMNS[field].label.toLowerCase();
  if (field === 'date') {
    return `The year must be from ${MIN_DATE.slice(0, 4)} to ${MAX_DATE.slice(0, 4)}.`;
  }
  if (field.endsWith('Score')) {
    return `The ${label}, “${getExcerpt(context?.value)}”, isn’t a whole number from 0 to ${MAX_SCORE}.`;
  }
  if (path[1] === 'name') {
    return type === 'string.max'
      ? `The ${label}’s name is over ${MAX_CATALOG_NAME_LENGTH} characters.`
      : `The ${label} is missing.`;
  }
  return message;
}

function hasDistinctLevels({ homeTeamLevel, awayTeamLevel }: GameDetails): boolean {
  return Boolean(homeTeamLevel && awayTeamLevel && homeTeamLevel !== awayTeamLevel);
}

function findViolation(values: RowValues): Joi.ValidationErrorItem | undefined {
  // The schema compares teams by id if they have one. Teams at two levels differ, whatever their names.
  const [homeId, awayId] = hasDistinctLevels(values) ? ['home', 'away'] : [];
  return gameFormSchema.validate({
    ...values,
    homeTeam: { id: homeId, name: values.homeTeamName },
    awayTeam: { id: awayId, name: values.awayTeamName },
    league: values.leagueName === null ? undefined : { name: values.leagueName },
    venue: values.venueName === null ? undefined : { name: values.venueName },
  }).error?.details[0];
}

export function parseGameRow(
  cells: readonly string[],
  date: IsoDate,
  { columnMapping, scoreOrder, isExport }: RowFormat,
  parseDetails: DetailsParser,
): AcceptedRow | Rejection {
  const getRawCell: CellGetter = field => getMappedCell(cells, columnMapping, field);
  const getCell: CellGetter = field =>
    isExport ? unescapeCell(getRawCell(field)).trim() : cleanCell(getRawCell(field));

  const teamNames = readTeamNames(getCell);
  if (teamNames === null) {
    const excerpt = getExcerpt(getCell('matchup'));
    return {
      cause: `“${excerpt}” doesn’t name two teams, as “Home v Away” or “Away @ Home” does.`,
    };
  }
  const details = parseDetails(getCell);
  if ('cause' in details) {
    return details;
  }
  const { remark, ...scores } = readScores(getCell, teamNames, scoreOrder);
  const notes = unescapeCell(getRawCell('notes'));
  const values: RowValues = {
    date,
    homeTeamName: teamNames.homeName,
    awayTeamName: teamNames.awayName,
    ...scores,
    leagueName: normalizeWhitespace(getCell('league')) || null,
    venueName: normalizeWhitespace(getCell('venue')) || null,
    seatLabel: getCell('seatLabel'),
    notes: [isExport ? notes : notes.trim().replace(/\r+\n?/g, '\n'), remark]
      .filter(Boolean)
      .join('\n'),
    ...details,
  };
  const violation = findViolation(values);
  if (violation) {
    return { cause: describeViolation(violation) };
  }
  return {
    game: {
      ...values,
      homeScore: parseScore(scores.homeScore),
      awayScore: parseScore(scores.awayScore),
      homeShootoutScore: parseScore(scores.homeShootoutScore),
      awayShootoutScore: parseScore(scores.awayShootoutScore),
    },
    hasUnreadScore: remark !== '' && scores.homeScore === '',
  };
}
