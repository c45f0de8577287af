import type { Point } from './Camera';
import type { SceneContext } from './SceneContext';
import { getStandPoint } from './stadiums';
import { createRange, drawElement, PICTURE_HEIGHT, PICTURE_WIDTH } from './svg';

const SKIN_COLORS = ['#F0C3A0', '#D9A077', '#A86F48', '#70452C'];
const HAIR_COLORS = ['#2A1E1A', '#4A3122', '#15151C', '#8A6238'];
const COAT_COLORS = ['#EDE7D8', '#3A4568', '#2A3150', '#66729A'];
const SILHOUETTE_COLOR = '#0D1020';
const SEATS_PER_BLOCK = 16;

function getSeatPoints({ stadium, random }: SceneContext): Point[] {
  const seatCount = Math.round(
    (4.6 * (stadium.halfLength + stadium.halfWidth)) / stadium.seatSpacing,
  );
  return createRange(stadium.rowCount).flatMap(rowIndex =>
    createRange(seatCount)
      .filter(seatIndex => seatIndex % SEATS_PER_BLOCK !== 0 && random.getNumber() < 0.93)
      .map(seatIndex => {
        const angle = ((seatIndex + random.getNumber(-0.25, 0.25)) / seatCount) * 2 * Math.PI;
        return getStandPoint(stadium, angle, rowIndex + random.getNumber(0.5, 0.9));
      }),
  );
}

/** Draws the spectators on the camera's side of the stadium if `isNearSide`, or else the others. */
export function drawCrowd(context: SceneContext, isNearSide: boolean): string[] {
  const { camera, stadium, teamColor, random } = context;
  const nearSideDepth = camera.projectPoint([0, 0]).depth * 0.6;
  const coatColors = [teamColor, teamColor, teamColor, ...COAT_COLORS];
  return getSeatPoints(context)
    .map(point => camera.projectPoint(point))
    .filter(({ x, depth }) => x > -50 && x < PICTURE_WIDTH + 50 && depth > 6 * stadium.seatSpacing)
    .filter(({ depth }) => depth < nearSideDepth === isNearSide)
    .sort((first, second) => second.depth - first.depth)
    .flatMap(({ x, y, scale }) => {
      const size = scale * stadium.seatSpacing;
      const headColor = random.pickItem(isNearSide ? HAIR_COLORS : SKIN_COLORS);
      return [
        drawElement('rect', {
          x: x - size * 0.36,
          y: y - size * 0.8,
          width: size * 0.72,
          height: size * 0.9,
          rx: size * 0.28,
          fill: random.pickItem(coatColors),
        }),
        drawElement('circle', { cx: x, cy: y - size * 0.96, r: size * 0.21, fill: headColor }),
      ];
    });
}

function drawStroke(path: string, stroke: string, width: number): string {
  const style = { fill: 'none', 'stroke-linecap': 'round', 'stroke-linejoin': 'round' };
  return drawElement('path', { d: path, stroke, 'stroke-width': width, ...style });
}

export function drawPlayers({ camera, stadium, teamColor, random }: SceneContext): string[] {
  const size = 0.45 + stadium.seatSpacing * 0.75;
  return createRange(stadium.playerCount)
    .map((): Point => [
      random.getNumber(-0.65, 0.45) * stadium.halfLength,
      random.getNumber(-0.5, 0.5) * stadium.halfWidth,
    ])
    .sort((first, second) => camera.projectPoint(second).depth - camera.projectPoint(first).depth)
    .map((position, index) => {
      const skinColor = random.pickItem(SKIN_COLORS);
      const transform = `scale(${random.pickItem([-size, size])} ${size})`;
      const figure = drawElement('g', { transform }, [
        drawElement('ellipse', { rx: 0.6, ry: 0.13, fill: '#00000033' }),
        drawStroke('M-.45 -.2L-.12 -.42L0 -.85L.25 -.5L.2 0', '#1B2036', 0.19),
        drawStroke('M-.35 -1L-.2 -1.3L.1 -1.4L.35 -1.12L.55 -1.25', skinColor, 0.13),
        drawStroke('M0 -.98L.08 -1.32', index % 2 === 0 ? teamColor : '#FBF3D5', 0.42),
        drawElement('circle', { cx: 0.15, cy: -1.7, r: 0.17, fill: skinColor }),
      ]);
      return camera.drawSprite(position, [figure]);
    });
}

/** Draws the row in front of the camera as silhouettes, some holding up scarves. */
export function drawForeground({ teamColor, random }: SceneContext): string[] {
  const scarfPath = 'M-84 -122Q0 -98 84 -126';
  const raisedScarf = [
    drawElement('path', { d: scarfPath, fill: 'none', stroke: teamColor, 'stroke-width': 34 }),
    drawElement('path', {
      d: scarfPath,
      fill: 'none',
      stroke: '#F4EEDF',
      'stroke-width': 34,
      'stroke-dasharray': '19 19',
    }),
    drawStroke('M-50 70L-84 -20L-84 -114M50 70L86 -24L84 -118', SILHOUETTE_COLOR, 25),
  ];
  return createRange(10).map(index => {
    const x = index * 132 + random.getNumber(-25, 25);
    const y = PICTURE_HEIGHT - random.getNumber(35, 85);
    return drawElement(
      'g',
      { transform: `translate(${x} ${y}) rotate(${random.getNumber(-7, 7)})` },
      [
        ...(index % 3 === 1 && random.getNumber() < 0.7 ? raisedScarf : []),
        drawElement('ellipse', { rx: 31, ry: 38, fill: SILHOUETTE_COLOR }),
        drawElement('rect', {
          x: -74,
          y: 32,
          width: 148,
          height: 160,
          rx: 50,
          fill: SILHOUETTE_COLOR,
        }),
      ],
    );
  });
}
