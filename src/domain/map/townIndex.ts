import { normalizeName } from '../text';
import type { Coordinates } from './coordinates';

/** A country, or one of its regions where those have well-known names. */
export interface TownArea {
  /** ISO 3166-1 alpha-2 code. */
  country: string;
  region: string | null;
  /** The search keys of its names and abbreviations. */
  keywords: string;
}

/**
 * The generated town list. It is searched in place, so loading it parses nothing, and it is ASCII,
 * which Hermes stores at one byte per character.
 */
export interface TownIndex {
  areas: TownArea[];
  /** The results of `encodeTownRow`, grouped by key prefix, then in descending order of weight. */
  rows: string;
  /** The start and end offsets in `rows` for each result of `getKeyPrefix`. */
  rangesByPrefix: Record<string, [number, number] | undefined>;
  /** Space-separated offsets in `rows`, in `OFFSET_RADIX`, for each result of `getCellKey`. */
  offsetsByCell: Record<string, string | undefined>;
}

/** A town has one row for its name, and one for each other key by which it is found. */
export interface TownRow extends Coordinates {
  key: string;
  name: string;
  areaIndex: number;
  /** Proportional to the town's population. */
  weight: number;
  /** A larger town nearby if the area has several towns of this name, or else empty. */
  nearbyName: string;
}

export const ROW_START = '\n';
export const FIELD_SEPARATOR = '|';
export const OFFSET_RADIX = 36;
export const KEY_PREFIX_LENGTH = 2;

const ABBREVIATIONS: Record<string, string> = {
  st: 'saint',
  ste: 'sainte',
  ft: 'fort',
  mt: 'mount',
};

/** Returns lower-case ASCII words, such as "saint johns" for "St. John’s". */
export function toSearchKey(text: string): string {
  return normalizeName(text)
    .replace(/['`ʻʼ]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()
    .replace(/\b(st|ste|ft|mt)(?= )/g, abbreviation => ABBREVIATIONS[abbreviation]);
}

export function getKeyPrefix(key: string): string {
  return key.slice(0, KEY_PREFIX_LENGTH);
}

/** Identifies the one-degree grid cell that contains a point. */
export function getCellKey({ latitude, longitude }: Coordinates): string {
  return `${Math.floor(latitude)},${Math.floor(longitude)}`;
}

function toTitleCase(key: string): string {
  return key.replace(/\b[a-z]/g, letter => letter.toUpperCase());
}

function escapeName(name: string): string {
  return name.replace(/[^ -~]+|[%|]/g, encodeURIComponent);
}

/** Omits a name that is its key in title case, as most are. */
export function encodeTownRow(row: TownRow): string {
  const { key, name, areaIndex, latitude, longitude, weight, nearbyName } = row;
  const storedName = name === toTitleCase(key) ? '' : escapeName(name);
  const fields = [key, latitude, longitude, areaIndex, weight, storedName, escapeName(nearbyName)];
  return ROW_START + fields.join(FIELD_SEPARATOR);
}

/** `offset` is the index of the row's `ROW_START` in `rows`. */
export function decodeTownRow(rows: string, offset: number): TownRow {
  const endOffset = rows.indexOf(ROW_START, offset + 1);
  const [key, latitude, longitude, areaIndex, weight, storedName, nearbyName] = rows
    .slice(offset + 1, endOffset === -1 ? rows.length : endOffset)
    .split(FIELD_SEPARATOR);
  return {
    key,
    name: storedName ? decodeURIComponent(storedName) : toTitleCase(key),
    areaIndex: Number(areaIndex),
    latitude: Number(latitude),
    longitude: Number(longitude),
    weight: Number(weight),
    nearbyName: decodeURIComponent(nearbyName),
  };
}
