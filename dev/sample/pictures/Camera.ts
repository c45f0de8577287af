import { drawElement, PICTURE_HEIGHT, PICTURE_WIDTH, type Attributes } from './svg';

/** Metres from the centre of the playing surface: x along it, y across it and z upwards. */
export type Point = [x: number, y: number, z?: number];

const MIN_DEPTH = 0.5;

/** Projects points in perspective and draws them as SVG. */
export class Camera {
  private readonly yaw: number;

  /** The camera faces the centre of the surface, tilted down by `pitch` radians. */
  constructor(
    private readonly position: Required<Point>,
    private readonly pitch: number,
    private readonly focalLength: number,
  ) {
    this.yaw = Math.atan2(-position[1], -position[0]);
  }

  /** `scale` is pixels per metre at the point; `depth` is metres in front of the camera. */
  projectPoint([x, y, z = 0]: Point): { x: number; y: number; scale: number; depth: number } {
    const [dx, dy, dz] = [x - this.position[0], y - this.position[1], z - this.position[2]];
    const forward = dx * Math.cos(this.yaw) + dy * Math.sin(this.yaw);
    const right = dx * Math.sin(this.yaw) - dy * Math.cos(this.yaw);
    const up = forward * Math.sin(this.pitch) + dz * Math.cos(this.pitch);
    const depth = forward * Math.cos(this.pitch) - dz * Math.sin(this.pitch);
    const scale = this.focalLength / Math.max(depth, MIN_DEPTH);
    return {
      x: PICTURE_WIDTH / 2 + right * scale,
      y: PICTURE_HEIGHT / 2 - up * scale,
      scale,
      depth,
    };
  }

  drawPolygon(points: Point[], fill: string): string {
    // The stroke covers the antialiasing seam between adjacent polygons.
    return this.drawPoints('polygon', points, { fill, stroke: fill, 'stroke-width': 0.7 });
  }

  drawLine(points: Point[], stroke: string, pixelWidth = 2): string {
    const style = { fill: 'none', 'stroke-linecap': 'round', 'stroke-linejoin': 'round' };
    return this.drawPoints('polyline', points, { ...style, stroke, 'stroke-width': pixelWidth });
  }

  /** Draws `children` facing the camera, in metres from `origin` with y pointing down. */
  drawSprite(origin: Point, children: string[]): string {
    const { x, y, scale, depth } = this.projectPoint(origin);
    const transform = `translate(${x.toFixed(1)} ${y.toFixed(1)}) scale(${scale.toFixed(2)})`;
    return depth < MIN_DEPTH ? '' : drawElement('g', { transform }, children);
  }

  private drawPoints(name: string, points: Point[], attributes: Attributes): string {
    const projections = points.map(point => this.projectPoint(point));
    if (projections.every(({ depth }) => depth < MIN_DEPTH)) {
      return '';
    }
    const coordinates = projections.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`);
    return drawElement(name, { points: coordinates.join(' '), ...attributes });
  }
}
