import { latitudeSchema, longitudeSchema } from '../fieldSchemas';
import { roundDegrees, type Coordinates } from './coordinates';

export type CoordinatesResult = { coordinates: Coordinates } | { errorMessage: string };

interface Angle {
  /** Degrees, then any minutes and seconds. */
  parts: number[];
  hasMinusSign: boolean;
  /** One of N, S, E and W, or empty. */
  hemisphere: string;
}

const EXAMPLE = '51.555, -0.108';
const LINK_PATTERN = /\b(https?:\/\/|geo:)/i;
const LINK_COORDINATES_PATTERN = /[@=:](-?\d+(?:\.\d+)?)(?:,|%2C)(-?\d+(?:\.\d+)?)/i;
const AXIS_LABEL_PATTERN = /\b(LAT(ITUDE)?|LONG?(ITUDE)?|LNG)\b\.? ?[:=]?/g;
const LONGITUDE_FIRST_PATTERN = /\b(lon|lng).*\blat/i;
const COORDINATE_CHARACTERS_PATTERN = /^[\d NSEW°'".,;/+-]+$/;
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE_PATTERN = new RegExp(
  `^([NSEW]?) ?([+-]?) ?${NUMBER}(?:(?:° ?| )${NUMBER}(?:(?:' ?| )${NUMBER}"?|')?|°)? ?([NSEW]?)$`,
);

function normalizeSymbols(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(AXIS_LABEL_PATTERN, ' ')
    .replace(/[−‐‑‒–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’´]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/，/g, ',')
    .replace(/[\s()[\]{}<>]+/g, ' ')
    .replace(/ (?=[°'"])/g, '')
    .replace(/(?<!\d)\.(?=\d)/g, '0.')
    .replace(/^ |[ .,;]+$/g, '')
    .replace(/^"(.*)"$/, '$1');
}

function parseAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, prefix, sign, degrees, minutes, seconds, suffix] = match;
  const hemisphere = prefix + suffix;
  const numbers = [degrees, minutes, seconds].filter(Boolean);
  // "51 33" is two angles, unless a degree sign or a hemisphere marks it as one.
  const isUnmarked = numbers.length > 1 && hemisphere === '' && !text.includes('°');
  const hasInnerFraction = numbers.slice(0, -1).some(number => /[.,]/.test(number));
  if (hemisphere.length > 1 || isUnmarked || hasInnerFraction) {
    return null;
  }
  const parts = numbers.map(number => Number(number.replace(',', '.')));
  return { parts, hasMinusSign: sign === '-', hemisphere };
}

/** Returns each distinct way of splitting `text` into two angles. */
function listAnglePairs(text: string): [Angle, Angle][] {
  // A comma is never a decimal mark in text that has a decimal point.
  const source = text.includes('.') ? text.replaceAll(',', ';') : text;
  const pairs = new Map<string, [Angle, Angle]>();
  for (const { index, 0: separator } of source.matchAll(/ ?[,;/] ?| |(?=[NSEW])|(?<=[NSEW])/g)) {
    const first = parseAngle(source.slice(0, index));
    const second = parseAngle(source.slice(index + separator.length));
    if (first && second && first.hemisphere.length === second.hemisphere.length) {
      pairs.set(JSON.stringify([first, second]), [first, second]);
    }
  }
  return [...pairs.values()];
}

function toDegrees({ parts, hasMinusSign, hemisphere }: Angle): number {
  const [degrees, minutes = 0, seconds = 0] = parts;
  const sign = hasMinusSign || hemisphere === 'S' || hemisphere === 'W' ? -1 : 1;
  return roundDegrees(sign * (degrees + minutes / 60 + seconds / 3600));
}

function isEastOrWest({ hemisphere }: Angle): boolean {
  return hemisphere === 'E' || hemisphere === 'W';
}

function getNotationError(angles: [Angle, Angle]): string | null {
  if (angles.some(angle => angle.hasMinusSign && angle.hemisphere !== '')) {
    return 'Use either a minus sign or N, S, E and W, not both.';
  }
  if (angles[0].hemisphere !== '' && isEastOrWest(angles[0]) === isEastOrWest(angles[1])) {
    return 'One number needs N or S, and the other E or W.';
  }
  if (angles.some(angle => angle.parts.slice(1).some(part => part >= 60))) {
    return 'Minutes and seconds must be under 60.';
  }
  return null;
}

function getRangeError({ latitude, longitude }: Coordinates): string | null {
  if (latitudeSchema.validate(latitude).error) {
    return `Latitude must be between -90 and 90, and this is ${latitude}. Are the numbers the other way round?`;
  }
  if (longitudeSchema.validate(longitude).error) {
    return `Longitude must be between -180 and 180, and this is ${longitude}.`;
  }
  return null;
}

function parseAnglePair(text: string, isLongitudeFirst: boolean): CoordinatesResult {
  const [angles, ...otherPairs] = listAnglePairs(text);
  if (!angles) {
    return { errorMessage: `Enter two numbers, latitude then longitude, like ${EXAMPLE}.` };
  }
  if (otherPairs.length > 0) {
    return {
      errorMessage: `Those commas can be read in two ways. Use decimal points, like ${EXAMPLE}.`,
    };
  }
  const isReversed = angles[0].hemisphere === '' ? isLongitudeFirst : isEastOrWest(angles[0]);
  const [latitude, longitude] = (isReversed ? angles.toReversed() : angles).map(toDegrees);
  const coordinates = { latitude, longitude };
  const errorMessage = getNotationError(angles) ?? getRangeError(coordinates);
  return errorMessage === null ? { coordinates } : { errorMessage };
}

/** Reads typed or pasted coordinates, or a map link. Returns null for other text, such as a name. */
export function parseCoordinates(text: string): CoordinatesResult | null {
  if (LINK_PATTERN.test(text)) {
    const match = LINK_COORDINATES_PATTERN.exec(text);
    return match
      ? parseAnglePair(`${match[1]} ${match[2]}`, false)
      : { errorMessage: `That link has no coordinates in it. Paste the numbers, like ${EXAMPLE}.` };
  }
  const normalizedText = normalizeSymbols(text);
  return /\d/.test(normalizedText) && COORDINATE_CHARACTERS_PATTERN.test(normalizedText)
    ? parseAnglePair(normalizedText, LONGITUDE_FIRST_PATTERN.test(text))
    : null;
}
