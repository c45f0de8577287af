export const SPORTS = ['football', 'baseball', 'basketball', 'hockey'] as const;
export const LIGHTINGS = ['dusk', 'day', 'night'] as const;
export const VIEWPOINTS = ['corner', 'side', 'end'] as const;

export type Sport = (typeof SPORTS)[number];
export type Lighting = (typeof LIGHTINGS)[number];
export type Viewpoint = (typeof VIEWPOINTS)[number];

export interface Scene {
  sport: Sport;
  lighting: Lighting;
  viewpoint: Viewpoint;
}

/** Picture paths are relative to the preview's public directory, which Metro serves. */
export const TICKET_PICTURE_PATH = 'pictures/ticket.generated.jpg';

export function getScenePicturePath({ sport, lighting, viewpoint }: Scene): string {
  return `pictures/${sport}-${lighting}-${viewpoint}.generated.jpg`;
}
