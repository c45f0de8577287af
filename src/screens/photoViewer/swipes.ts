/** How far a finger moves along an axis before a swipe on that axis starts. */
export const SWIPE_ACTIVATION_DISTANCE = 12;

const PROJECTION_SECONDS = 0.2;

/** Returns where a released swipe would come to rest, so that a short, fast swipe counts too. */
export function projectTranslation(translation: number, velocity: number): number {
  'worklet';
  return translation + velocity * PROJECTION_SECONDS;
}
