import Joi from 'joi';

import { catalogNameSchema, dateSchema, notesSchema, seatLabelSchema } from './fieldSchemas';
import { MAX_SCORE } from './limits';
import type { Team } from './records';
import { normalizeName } from './text';

/** A spreadsheet row names its teams before they have ids. */
type TeamReference = Pick<Team, 'name'> & Partial<Pick<Team, 'id'>>;

function isSameTeam(left: TeamReference, right: TeamReference): boolean {
  return left.id === undefined
    ? normalizeName(left.name) === normalizeName(right.name)
    : left.id === right.id;
}

function validateAwayTeam(
  awayTeam: TeamReference,
  helpers: Joi.CustomHelpers,
): TeamReference | Joi.ErrorReport {
  const homeTeam: TeamReference | null = helpers.state.ancestors[0].homeTeam;
  return homeTeam && isSameTeam(homeTeam, awayTeam)
    ? helpers.message({ custom: 'The two teams must be different.' })
    : awayTeam;
}

/** Returns null for blank `text`, which has passed `gameFormSchema`. */
export function parseScore(text: string): number | null {
  return text.trim() === '' ? null : Number(text);
}

function validateScoreText(text: string, helpers: Joi.CustomHelpers): string | Joi.ErrorReport {
  return /^\s*\d*\s*$/.test(text) && Number(text) <= MAX_SCORE
    ? text
    : helpers.message({ custom: `Enter a whole number from 0 to ${MAX_SCORE}.` });
}

const scoreTextSchema = Joi.string().allow('').custom(validateScoreText);
const catalogReferenceSchema = Joi.object({ name: catalogNameSchema.label('A name') })
  .unknown()
  .empty(null);

/** The rules of a game as it is entered, in the Game Editor or in a spreadsheet row. */
export const gameFormSchema = Joi.object({
  date: dateSchema.required().label('date'),
  homeTeam: catalogReferenceSchema.required().label('home team'),
  awayTeam: catalogReferenceSchema.required().custom(validateAwayTeam).label('away team'),
  homeScore: scoreTextSchema,
  awayScore: scoreTextSchema,
  homeShootoutScore: scoreTextSchema,
  awayShootoutScore: scoreTextSchema,
  league: catalogReferenceSchema,
  venue: catalogReferenceSchema,
  seatLabel: seatLabelSchema.label('The seat'),
  notes: notesSchema.label('Notes'),
})
  .unknown()
  .prefs({ errors: { wrap: { label: false } } })
  .messages({
    'any.required': 'Choose the {#label}.',
    'any.invalid': 'Choose a valid {#label}.',
    'string.max': '{#label} can have at most {#limit} characters.',
  });
