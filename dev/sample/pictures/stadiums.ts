import type { Lighting, Sport } from '../scenes';
import type { Camera, Point } from './Camera';
import { drawCourt, drawDiamond, drawPitch, drawRink } from './surfaces';

export interface Stadium {
  /** Metres from the centre to the first row of the stands. */
  halfLength: number;
  halfWidth: number;
  rowCount: number;
  /** Metres between seats and between rows; people are drawn to the same scale. */
  seatSpacing: number;
  isIndoor: boolean;
  floorColor: string;
  teamColors: Record<Lighting, string>;
  playerCount: number;
  drawSurface(camera: Camera, teamColor: string): string[];
}

export const STADIUMS: Record<Sport, Stadium> = {
  football: {
    halfLength: 62,
    halfWidth: 43,
    rowCount: 17,
    seatSpacing: 1.5,
    isIndoor: false,
    floorColor: '#368A3F',
    teamColors: { dusk: '#D8402F', day: '#2E6FD0', night: '#E9B226' },
    playerCount: 22,
    drawSurface: drawPitch,
  },
  baseball: {
    halfLength: 50,
    halfWidth: 62,
    rowCount: 13,
    seatSpacing: 1.5,
    isIndoor: false,
    floorColor: '#3F9A45',
    teamColors: { dusk: '#1F8F95', day: '#E2662C', night: '#3F5FC4' },
    playerCount: 11,
    drawSurface: drawDiamond,
  },
  basketball: {
    halfLength: 18,
    halfWidth: 11,
    rowCount: 15,
    seatSpacing: 0.7,
    isIndoor: true,
    floorColor: '#39304A',
    teamColors: { dusk: '#7A45B5', day: '#D9572B', night: '#1C8A78' },
    playerCount: 10,
    drawSurface: drawCourt,
  },
  hockey: {
    halfLength: 27,
    halfWidth: 14,
    rowCount: 15,
    seatSpacing: 0.85,
    isIndoor: true,
    floorColor: '#EAF4FB',
    teamColors: { dusk: '#C4313E', day: '#1F8F95', night: '#2E6FD0' },
    playerCount: 12,
    drawSurface: drawRink,
  },
};

const SUPERELLIPSE_EXPONENT = 5;
const ROW_RISE = 0.68;

/** Returns the point at `angle` radians around the stands, `height` metres above `rowIndex`. */
export function getStandPoint(
  stadium: Stadium,
  angle: number,
  rowIndex: number,
  height = 0,
): Required<Point> {
  const offset = rowIndex * stadium.seatSpacing;
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const radius =
    (Math.abs(cosine) ** SUPERELLIPSE_EXPONENT + Math.abs(sine) ** SUPERELLIPSE_EXPONENT) **
    (-1 / SUPERELLIPSE_EXPONENT);
  return [
    (stadium.halfLength + offset) * radius * cosine,
    (stadium.halfWidth + offset) * radius * sine,
    offset * ROW_RISE + height,
  ];
}
