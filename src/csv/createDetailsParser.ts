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

const ATTENDED_MARKERS = ['true', 'yes', 'y', '1', 'x', '✓', '✔', '✅'];

export function isAttendedMarker(cell: string): boolean {
  return ATTENDED_MARKERS.includes(cell.toLowerCase());
}

const levelSchema = RECORD_SCHEMAS.team.extract('level');

const DETAIL_PARSERS: [keyof GameDetails, (cell: string) => unknown, Joi.Schema][] = [
  [
    'isAttended',
    String,
    Joi.boolean()
      .truthy(...ATTENDED_MARKERS)
      .falsy('no', 'n', '0'),
  ],
  ['homeTeamLevel', parseLevel, levelSchema],
  ['awayTeamLevel', parseLevel, levelSchema],
  ['seasonStartMonth', parseDecimal, RECORD_SCHEMAS.league.extract('seasonStartMonth')],
  ['venueCity', normalizeWhitespace, catalogNameSchema],
  ['venueCountry', cell => cell.toUpperCase(), RECORD_SCHEMAS.venue.extract('country')],
  ['venueLatitude', parseDecimal, latitudeSchema],
  ['venueLongitude', parseDecimal, longitudeSchema],
];

export type DetailsParser = (getCell: (field: CsvField) => string) => GameDetails | Rejection;

/** Returns a parser for one file. These columns repeat few values, so it validates each value once. */
export function createDetailsParser(): DetailsParser {
  const results = new Map<string, Joi.ValidationResult>();
  return getCell => {
    const details: GameDetails = {};
    for (const [field, parseCell, schema] of DETAIL_PARSERS) {
      const cell = getCell(field);
      if (cell === '') {
        continue;
      }
      const key = `${field}:${cell}`;
      const result = results.get(key) ?? schema.validate(parseCell(cell));
      results.set(key, result);
      if (result.error) {
        return { cause: `“${getExcerpt(cell)}” isn’t valid under “${COLUMNS[field].label}”.` };
      }
      details[field] = result.value;
    }
    return (details.venueLatitude === undefined) === (details.venueLongitude === undefined)
      ? details
      : { cause: 'The venue needs both a latitude and a longitude, or neither.' };
  };
}
