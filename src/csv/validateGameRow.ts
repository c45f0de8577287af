import type Joi from 'joi';

import { gameFormSchema, parseScore } from '@/domain/gameFormSchema';
import { MAX_CATALOG_NAME_LENGTH, MAX_DATE, MAX_SCORE, MIN_DATE } from '@/domain/limits';

import { getExcerpt } from './cellText';
import { COLUMNS, type CsvField } from './columns';
import type { CsvGame, GameDetails, Rejection } from './CsvGame';

type ScoreField = 'homeScore' | 'awayScore' | 'homeShootoutScore' | 'awayShootoutScore';
/** A game whose scores are still text, as in the Game Editor. */
type RowValues = Omit<CsvGame, ScoreField> & Record<ScoreField, string>;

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

/** Checks `values` against the Game Editor's schema. */
export function validateGameRow(values: RowValues): CsvGame | Rejection {
  const violation = findViolation(values);
  if (violation) {
    return { cause: describeViolation(violation) };
  }
  return {
    ...values,
    homeScore: parseScore(values.homeScore),
    awayScore: parseScore(values.awayScore),
    homeShootoutScore: parseScore(values.homeShootoutScore),
    awayShootoutScore: parseScore(values.awayShootoutScore),
  };
}
