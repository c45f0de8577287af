export const PICTURE_WIDTH = 1200;
export const PICTURE_HEIGHT = 900;

export type Attributes = Record<string, string | number>;

export function drawElement(name: string, attributes: Attributes, children: string[] = []): string {
  const attributeTexts = Object.entries(attributes).map(
    ([key, value]) => `${key}="${typeof value === 'number' ? value.toFixed(2) : value}"`,
  );
  return `<${name} ${attributeTexts.join(' ')}>${children.join('')}</${name}>`;
}

export function drawDocument(children: string[]): string {
  const size = { width: PICTURE_WIDTH, height: PICTURE_HEIGHT };
  return drawElement('svg', { xmlns: 'http://www.w3.org/2000/svg', ...size }, children);
}

export function drawBackground(fill: string): string {
  return drawElement('rect', { width: PICTURE_WIDTH, height: PICTURE_HEIGHT, fill });
}

/** Returns evenly spaced gradient stops. */
export function drawStops(colors: string[]): string[] {
  return colors.map((color, index) =>
    drawElement('stop', { offset: index / (colors.length - 1), 'stop-color': color }),
  );
}

export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}
