import type { Random } from '../Random';
import type { Lighting } from '../scenes';
import type { Camera } from './Camera';
import type { Stadium } from './stadiums';

export interface SceneContext {
  camera: Camera;
  stadium: Stadium;
  lighting: Lighting;
  teamColor: string;
  random: Random;
}
