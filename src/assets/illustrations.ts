import { colors } from '@/theme';

/** An outlined SVG path in a 200 × 150 view box. */
interface Shape {
  d: string;
  fill?: string;
  stroke?: string;
  transform?: string;
}

export const BACKDROP_PATH =
  'M22 82C16 44 50 12 98 10c46-2 84 20 84 62 0 44-34 70-82 70-42 0-72-20-78-60z';

const GRASS_COLOR = '#8DBF6A';
const ACCENT_COLOR = '#E8705F';

function createCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

function rotateShapes(degrees: number, shapes: Shape[]): Shape[] {
  return shapes.map(shape => ({ ...shape, transform: `rotate(${degrees} 100 75)` }));
}

const TICKET_PATH = 'M40 46h120v20a9 9 0 0 0 0 18v20H40V84a9 9 0 0 0 0-18z';

export const illustrations = {
  stadium: [
    { d: 'M36 76V34M164 76V34M100 52V20' },
    { d: 'M24 20h24v15H24zM152 20h24v15h-24z', fill: colors.highlight },
    { d: 'M32 20v15M40 20v15M160 20v15M168 20v15' },
    { d: 'M100 20l24 8-24 8z', fill: ACCENT_COLOR },
    { d: 'M26 80l6 30c6 14 34 22 68 22s62-8 68-22l6-30z', fill: colors.print },
    { d: 'M26 80a74 29 0 1 0 148 0a74 29 0 1 0-148 0z', fill: colors.decoration },
    { d: 'M38 95c4-20 30-31 62-31s58 11 62 31' },
    { d: 'M52 102c4-16 24-25 48-25s44 9 48 25c-28 9.5-68 9.5-96 0z', fill: GRASS_COLOR },
    { d: 'M100 80v26M87 93a13 6 0 1 0 26 0a13 6 0 1 0-26 0z', stroke: colors.print },
    { d: 'M92 132v-7a8 8 0 0 1 16 0v7z', fill: colors.text },
    { d: 'M50 111v5M70 116v5M130 116v5M150 111v5' },
  ],
  ticket: [
    ...rotateShapes(10, [{ d: TICKET_PATH, fill: colors.print }]),
    ...rotateShapes(-9, [
      { d: TICKET_PATH, fill: colors.highlight },
      { d: 'M130 53v4M130 66v4M130 80v4M130 93v4M98 66h20M98 76h20M98 86h11' },
      {
        d: 'M73 61l4.5 9 10 1.5-7.2 7 1.7 10-9-4.7-9 4.7 1.7-10-7.2-7 10-1.5z',
        fill: ACCENT_COLOR,
      },
    ]),
    { d: 'M160 24l5-9M171 31l9-5M32 126l-7 6' },
  ],
  photos: [
    ...rotateShapes(-12, [
      { d: 'M38 24h76v92H38z', fill: colors.print },
      { d: 'M46 32h60v60H46z', fill: colors.highlight },
    ]),
    ...rotateShapes(7, [
      { d: 'M78 28h80v96H78z', fill: colors.print },
      { d: 'M86 38h64v60H86z', fill: colors.mapWater },
      { d: 'M86 82c20-9 44-9 64 0v16H86z', fill: GRASS_COLOR },
      { d: 'M110 86V50l24 8-24 9', fill: ACCENT_COLOR },
      { d: 'M92 112c5-7 7 5 12-1s7 4 12 0h12' },
      { d: 'M102 20h32v13h-32z', fill: colors.decoration },
    ]),
  ],
  search: [
    ...rotateShapes(-6, [
      { d: 'M48 24h78v100H48z', fill: colors.print },
      { d: 'M60 44h50M60 58h36M60 72h24M60 86h20M60 100h28' },
    ]),
    { d: 'M136 106l9-9 23 23a6 6 0 0 1-9 9z', fill: ACCENT_COLOR },
    { d: createCirclePath(121, 82, 29), fill: colors.highlight },
    { d: createCirclePath(121, 82, 21), fill: colors.mapWater },
    { d: 'M108 81a13 13 0 0 1 12-12', stroke: colors.print },
  ],
  chart: rotateShapes(-3, [
    { d: 'M44 26h112v100H44z', fill: colors.print },
    { d: 'M62 84h20v26H62z', fill: colors.highlight },
    { d: 'M90 68h20v42H90z', fill: ACCENT_COLOR },
    { d: 'M118 48h20v62h-20z', fill: GRASS_COLOR },
    { d: 'M55 110h90M58 46h26M58 56h14' },
    { d: 'M83 19h34v14H83z', fill: colors.decoration },
  ]),
  map: [
    { d: 'M34 54l44-12 44 12 44-12v74l-44 12-44-12-44 12z', fill: colors.print },
    { d: 'M78 42l44 12v74l-44-12z', fill: colors.mapWater },
    { d: 'M48 106l5-5M62 95l6-2M86 95l6 2M102 100h6' },
    { d: 'M122 92c-14-18-23-30-23-45a23 23 0 0 1 46 0c0 15-9 27-23 45z', fill: ACCENT_COLOR },
    { d: createCirclePath(122, 47, 8), fill: colors.print },
  ],
  people: [
    { d: 'M32 112c0-34 48-34 48 0z', fill: ACCENT_COLOR },
    { d: 'M120 112c0-34 48-34 48 0z', fill: colors.highlight },
    { d: 'M70 112c0-48 60-48 60 0z', fill: GRASS_COLOR },
    { d: createCirclePath(56, 69, 13), fill: colors.print },
    { d: createCirclePath(144, 69, 13), fill: colors.print },
    { d: createCirclePath(100, 54, 17), fill: colors.print },
    { d: 'M93 58q7 7 14 0M51 72q5 5 10 0M139 72q5 5 10 0M100 26v-8M82 31l-4-7M118 31l4-7' },
    { d: 'M24 110h152v12H24z', fill: colors.decoration },
    { d: 'M44 122v10M156 122v10' },
  ],
  box: [
    { d: 'M56 66l14-18h60l14 18z', fill: colors.highlight },
    { d: 'M56 66h88v60H56z', fill: colors.decoration },
    { d: 'M56 66L34 54l16-16 20 10zM144 66l22-12-16-16-20 10z', fill: colors.print },
    { d: 'M80 84h40v22H80z', fill: colors.print },
    { d: 'M89 95h22M100 34V22M84 36l-4-9M116 36l4-9' },
  ],
} satisfies Record<string, Shape[]>;

export type IllustrationName = keyof typeof illustrations;
