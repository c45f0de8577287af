import type { Camera, Point } from './Camera';
import { createArc, createFrame, createRectangle } from './shapes';
import { createRange } from './svg';

const WHITE = '#F7FAF2';
const GRASS_COLORS = ['#3F9A45', '#4DAA4F'];
const DIRT = '#CE8F5A';
const RINK_RED = '#D9453F';
const RINK_BLUE = '#2F6FC4';
const END_SIGNS = [-1, 1];

export function drawPitch(camera: Camera): string[] {
  const stripes = createRange(14).map(index => {
    const left = index * 7.5 - 52.5;
    return camera.drawPolygon(createRectangle(left, -34, left + 7.5, 34), GRASS_COLORS[index % 2]);
  });
  const halves = END_SIGNS.flatMap(sign => [
    camera.drawLine(createRectangle(0, -34, sign * 52.5, 34), WHITE),
    camera.drawLine(createRectangle(sign * 36, -20, sign * 52.5, 20), WHITE),
    camera.drawLine(createRectangle(sign * 47, -9, sign * 52.5, 9), WHITE),
    camera.drawLine(createArc([sign * 41.5, 0], -sign * 9.15, 0.92), WHITE),
    camera.drawPolygon(createFrame(sign * 53.5, 4.2, 0, 3), '#FFFFFF44'),
    camera.drawLine(createFrame(sign * 52.5, 4.2, 0, 3), WHITE, 3),
  ]);
  return [...stripes, camera.drawLine(createArc([0, 0], 9.15), WHITE), ...halves];
}

export function drawDiamond(camera: Camera): string[] {
  const homePlate: Point = [-38, 0];
  const bases: Point[] = [homePlate, [-19, -19], [0, 0], [-19, 19]];
  const mownArcs = createRange(7).map(index =>
    camera.drawPolygon(
      [homePlate, ...createArc(homePlate, 84 - index * 6, Math.PI / 4)],
      GRASS_COLORS[(index + 1) % 2],
    ),
  );
  return [
    ...mownArcs,
    camera.drawPolygon([[-41, 0], ...createArc([-20, 0], 27, 1.37)], DIRT),
    camera.drawPolygon(
      [
        [-35, 0],
        [-19, -16],
        [-3, 0],
        [-19, 16],
      ],
      GRASS_COLORS[1],
    ),
    camera.drawPolygon(createArc(homePlate, 4.5), DIRT),
    camera.drawPolygon(createArc([-20, 0], 2.8), DIRT),
    camera.drawLine([[21, -59], homePlate, [21, 59]], WHITE),
    ...bases.map(base => camera.drawPolygon(createArc(base, 0.6), WHITE)),
  ];
}

export function drawCourt(camera: Camera, teamColor: string): string[] {
  const boards = createRange(30).map(index =>
    camera.drawPolygon(
      createRectangle(-14, index / 2 - 7.5, 14, index / 2 - 7),
      ['#E9B974', '#E2AE66', '#EDC283'][index % 3],
    ),
  );
  const halves = END_SIGNS.flatMap(sign => [
    camera.drawPolygon(createRectangle(sign * 8.2, -2.45, sign * 14, 2.45), teamColor),
    camera.drawLine(createRectangle(0, -7.5, sign * 14, 7.5), WHITE),
    camera.drawLine(createArc([sign * 8.2, 0], 1.8), WHITE),
    camera.drawLine(createArc([sign * 12.4, 0], -sign * 6.75, 1.8), WHITE),
    camera.drawLine(
      [
        [sign * 15.5, 0],
        [sign * 15, 0, 3],
        [sign * 12.8, 0, 3.4],
      ],
      '#20242E',
      7,
    ),
    camera.drawPolygon(createFrame(sign * 12.8, 0.9, 2.9, 4), '#FFFFFFBB'),
    camera.drawLine(createArc([sign * 12.4, 0, 3.05], 0.3), '#F0662B', 3),
  ]);
  return [...boards, camera.drawPolygon(createArc([0, 0], 1.8), teamColor), ...halves];
}

export function drawRink(camera: Camera): string[] {
  const halves = END_SIGNS.flatMap(sign => [
    camera.drawPolygon(createRectangle(sign * 7, -14, sign * 7.4, 14), RINK_BLUE),
    camera.drawPolygon(createRectangle(0, -14, sign * 0.15, 14), RINK_RED),
    camera.drawPolygon(createRectangle(sign * 23, -12, sign * 23.05, 12), RINK_RED),
    ...[-6.5, 6.5].flatMap(y => [
      camera.drawLine(createArc([sign * 17, y], 4.2), RINK_RED),
      camera.drawPolygon(createArc([sign * 17, y], 0.35), RINK_RED),
    ]),
    camera.drawPolygon(createArc([sign * 23, 0], -sign * 1.9, Math.PI / 2), '#9CCBF0'),
    camera.drawLine(createFrame(sign * 23, 1, 0, 1.3), RINK_RED, 4),
  ]);
  return [camera.drawLine(createArc([0, 0], 4.2), RINK_BLUE), ...halves];
}
