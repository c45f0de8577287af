import Joi from 'joi';

import { catalogNameSchema, latitudeSchema, longitudeSchema } from '@/domain/fieldSchemas';
import { TEAM_LEVELS } from '@/domain/records';
import { RECORD_SCHEMAS } from '@/domain/recordSchemas';
import { TEAM_LEVEL_LABELS } from '@/domain/teamLevels';
import { normalizeWhitespace } from '@/domain/text';

import { getExcerpt } from './cellText';
import { COLUMNS, type CsvField } from './columns';
import type { GameDetails, Rejection } from './CsvGame';

function parseLevel(cell: string): string {
  const text = cell.toLowerCase();
  return TEAM_LEVELS.find(level => TEAM_LEVEL_LABELS[level].toLowerCase() === text) ?? text;
}

function parseDecimal(cell: string): number {
  return Number(cell.replace(',', '.').replace('−', '-'));
}

const levelSchema = RECORD_SCHEMAS.team.extract('level');

const DETAIL_PARSERS: [keyof GameDetails, (cell: string) => unknown, Joi.Schema][] = [
  ['isAttended', String, Joi.boolean().truthy('yes', 'y', '1').falsy('no', 'n', '0')],
  ['homeTeamLevel', parseLevel, levelSchema],
  ['awayTeamLevel', parseLevel, levelSchema],
  ['seasonStartMonth', parseDecimal, RECORD_SCHEMAS.league.extract('seasonStartMonth')],
  ['venueCity', normalizeWhitespace, catalogNameSchema],
  ['venueCountry', cell => cell.toUpperCase(), RECORD_SCHEMAS.venue.extract('country')],
  ['venueLatitude', parseDecimal, latitudeSchema],
  ['venueLongitude', parseDecimal, longitudeSchema],
];

export function parseGameDetails(getCell: (field: CsvField) => string): GameDetails | Rejection {
  const details: GameDetails = {};
  for (const [field, parseCell, schema] of DETAIL_PARSERS) {
    const cell = getCell(field);
    if (cell !== '') {
      const { value, error } = schema.validate(parseCell(cell));
      if (error) {
        return { cause: `“${getExcerpt(cell)}” isn’t valid under “${COLUMNS[field].label}”.` };
      }
      details[field] = value;
    }
  }
  return (details.venueLatitude === undefined) === (details.venueLongitude === undefined)
    ? details
    : { cause: 'The venue needs both a latitude and a longitude, or neither.' };
}
