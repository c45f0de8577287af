import { Random } from '../Random';
import { getScenePicturePath, type Scene, type Viewpoint } from '../scenes';
import { Camera } from './Camera';
import { drawCrowd, drawForeground, drawPlayers } from './people';
import { drawSky } from './sky';
import { getStandPoint, STADIUMS } from './stadiums';
import { drawAdvertisingBoards, drawLights, drawStands, STAND_COLOR } from './stands';
import { drawBackground, drawDocument, drawElement, drawStops } from './svg';

const CAMERA_SETTINGS: Record<Viewpoint, { angle: number; pitch: number; focalLength: number }> = {
  corner: { angle: 1.2 * Math.PI, pitch: 0.11, focalLength: 900 },
  side: { angle: 1.53 * Math.PI, pitch: 0.15, focalLength: 720 },
  end: { angle: 0.98 * Math.PI, pitch: 0.14, focalLength: 860 },
};

/** Returns an SVG picture of a game as seen from the stands. */
export function drawScene(scene: Scene): string {
  const { lighting } = scene;
  const stadium = STADIUMS[scene.sport];
  const { angle, pitch, focalLength } = CAMERA_SETTINGS[scene.viewpoint];
  const position = getStandPoint(
    stadium,
    angle,
    stadium.rowCount * 0.75,
    stadium.seatSpacing * 3.5,
  );
  const camera = new Camera(position, pitch, focalLength);
  const teamColor = stadium.teamColors[lighting];
  const random = new Random(getScenePicturePath(scene));
  const context = { camera, stadium, lighting, teamColor, random };

  return drawDocument([
    drawBackground(STAND_COLOR),
    ...drawSky(context),
    ...drawLights(context),
    ...drawStands(context),
    ...drawCrowd(context, false),
    ...stadium.drawSurface(camera, teamColor),
    ...drawAdvertisingBoards(context),
    ...drawPlayers(context),
    ...drawCrowd(context, true),
    ...drawForeground(context),
    drawElement(
      'radialGradient',
      { id: 'vignette', r: 0.75 },
      drawStops(['#0000', '#0000', '#0005']),
    ),
    drawBackground('url(#vignette)'),
  ]);
}
