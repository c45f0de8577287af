import type { SceneContext } from './SceneContext';
import { getStandPoint } from './stadiums';
import { createRange, drawElement, drawStops } from './svg';

export const STAND_COLOR = '#20263C';
const STEEL_COLOR = '#161A2B';
const SECTION_COUNT = 72;
const SECTION_ANGLE = (2 * Math.PI) / SECTION_COUNT;

/** A row index and a height above that row, in seat spacings. */
type Edge = [rowIndex: number, height: number];

/** Draws a band around the stadium between two edges, with `colors` alternating by section. */
function drawBand(
  { camera, stadium }: SceneContext,
  from: Edge,
  to: Edge,
  colors: string[],
): string[] {
  return createRange(SECTION_COUNT).map(index => {
    const corners = [from, to, to, from].map(([rowIndex, height], cornerIndex) => {
      const angle = (cornerIndex < 2 ? index : index + 1) * SECTION_ANGLE;
      return getStandPoint(stadium, angle, rowIndex, height * stadium.seatSpacing);
    });
    const isInFront = corners.every(corner => camera.projectPoint(corner).depth > 1);
    return isInFront ? camera.drawPolygon(corners, colors[index % colors.length]) : '';
  });
}

export function drawStands(context: SceneContext): string[] {
  const { camera, stadium, teamColor } = context;
  const { rowCount } = stadium;
  const floor = createRange(SECTION_COUNT).map(index =>
    getStandPoint(stadium, index * SECTION_ANGLE, 0),
  );
  return [
    ...drawBand(context, [0, 0], [rowCount, 0], [STAND_COLOR]),
    ...drawBand(context, [rowCount, 0], [rowCount, 2.4], [STEEL_COLOR, STAND_COLOR]),
    ...drawBand(context, [rowCount, 2.4], [rowCount, 3.1], [teamColor, teamColor, '#F4EEDF']),
    camera.drawPolygon(floor, stadium.floorColor),
  ];
}

export function drawAdvertisingBoards(context: SceneContext): string[] {
  return drawBand(context, [0, 0], [0, 1], [context.teamColor, '#F4EEDF', '#1D3566', '#F4EEDF']);
}

function drawFloodlight({ lighting }: SceneContext): string[] {
  const lamps = createRange(15).map(index =>
    drawElement('circle', {
      cx: (index % 5) * 1.7 - 3.4,
      cy: Math.floor(index / 5) * 1.6 - 25.6,
      r: 0.66,
      fill: '#FFFBE6',
    }),
  );
  return [
    drawElement('path', { d: 'M-.7 0L-.3 -21.4H-4.6V-26.6H4.6V-21.4H.3L.7 0Z', fill: '#39415A' }),
    lighting === 'day' ? '' : drawElement('circle', { cy: -24, r: 24, fill: 'url(#glow)' }),
    ...lamps,
  ];
}

function drawSpotlight(): string[] {
  return [
    drawElement('circle', { cy: -4, r: 3, fill: 'url(#glow)' }),
    drawElement('circle', { cy: -4, r: 0.25, fill: '#FFFBE6' }),
  ];
}

function drawScoreboard({ camera, stadium, teamColor }: SceneContext): string {
  const textStyle = { 'font-family': 'sans-serif', 'font-weight': 'bold', 'text-anchor': 'middle' };
  return camera.drawSprite(
    [0, 0, stadium.rowCount * stadium.seatSpacing],
    [
      drawElement('path', { d: 'M-2 -30V-2M2 -30V-2', stroke: '#39415A', 'stroke-width': 0.06 }),
      drawElement('rect', { x: -2.8, y: -2.4, width: 5.6, height: 2.8, rx: 0.3, fill: '#2B3150' }),
      drawElement('rect', { x: -2.5, y: -2.1, width: 5, height: 2.2, rx: 0.15, fill: teamColor }),
      drawElement('text', { y: -0.7, 'font-size': 0.8, fill: '#FFFBE6', ...textStyle }, [
        'LET’S GO!',
      ]),
    ],
  );
}

export function drawLights(context: SceneContext): string[] {
  const { camera, stadium } = context;
  const lightCount = stadium.isIndoor ? 36 : 8;
  const sprite = stadium.isIndoor ? drawSpotlight() : drawFloodlight(context);
  const lights = createRange(lightCount).map(index => {
    const angle = ((index + 0.5) / lightCount) * 2 * Math.PI;
    return camera.drawSprite(getStandPoint(stadium, angle, stadium.rowCount, 1), sprite);
  });
  const glowColors = ['#FFFBE6EE', '#FFF3C466', '#FFF3C422', '#FFF3C400'];
  return [
    drawElement('radialGradient', { id: 'glow' }, drawStops(glowColors)),
    ...lights,
    stadium.isIndoor ? drawScoreboard(context) : '',
  ];
}
