import type { Lighting } from '../scenes';
import type { SceneContext } from './SceneContext';
import { createRange, drawElement, drawStops, PICTURE_WIDTH } from './svg';

const SKY_HEIGHT = 400;
const SKIES: Record<Lighting, { gradient: string[]; cloud: string; skyline: string }> = {
  dusk: {
    gradient: ['#2C3478', '#8A4E9A', '#F2806A', '#FFD58A'],
    cloud: '#FFB79B',
    skyline: '#7A4A78',
  },
  day: { gradient: ['#2F80D6', '#6DB4EE', '#D6EEFA'], cloud: '#FFFFFF', skyline: '#92B6D2' },
  night: { gradient: ['#060B24', '#122456', '#2F5590'], cloud: '#33508C', skyline: '#14234A' },
};

export function drawSky({ stadium, lighting, teamColor, random }: SceneContext): string[] {
  const { gradient, cloud, skyline } = SKIES[lighting];
  const colors = stadium.isIndoor ? ['#090B18', '#171A33', teamColor] : gradient;
  const background = [
    drawElement('linearGradient', { id: 'sky', x2: 0, y2: 1 }, drawStops(colors)),
    drawElement('rect', { width: PICTURE_WIDTH, height: SKY_HEIGHT, fill: 'url(#sky)' }),
  ];
  if (stadium.isIndoor) {
    return background;
  }

  const clouds = createRange(22).map(() =>
    drawElement('ellipse', {
      cx: random.getNumber(0, PICTURE_WIDTH),
      cy: random.getNumber(50, 300),
      rx: random.getNumber(90, 260),
      ry: random.getNumber(10, 30),
      fill: 'url(#cloud)',
    }),
  );
  const buildings = createRange(40).map(() => {
    const height = random.getNumber(40, 115);
    return drawElement('rect', {
      x: random.getNumber(0, PICTURE_WIDTH),
      y: SKY_HEIGHT - height,
      width: random.getNumber(14, 44),
      height,
      fill: skyline,
    });
  });
  const cloudGradient = drawElement(
    'radialGradient',
    { id: 'cloud' },
    drawStops([`${cloud}AA`, `${cloud}00`]),
  );
  return [...background, cloudGradient, ...clouds, ...buildings];
}
