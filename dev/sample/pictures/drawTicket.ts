import { Random } from '../Random';
import { createRange, drawBackground, drawDocument, drawElement } from './svg';

const TABLE_COLOR = '#8A5C3B';
const PAPER_COLOR = '#FBF3DF';
const INK_COLOR = '#20263C';

function drawText(text: string, y: number, fontSize: number, fill = INK_COLOR): string {
  const font = { 'font-family': 'sans-serif', 'font-weight': 'bold', 'font-size': fontSize };
  return drawElement('text', { x: 44, y, fill, ...font }, [text]);
}

/** Returns an SVG picture of a paper ticket on a table. */
export function drawTicket(): string {
  const random = new Random('ticket');
  const woodGrain = createRange(60).map(index =>
    drawElement('rect', {
      y: index * 15,
      width: '100%',
      height: random.getNumber(1, 9),
      fill: '#00000012',
    }),
  );
  const barcode = createRange(32).map(index =>
    drawElement('rect', {
      x: 740,
      y: 130 + index * 8,
      width: 120,
      height: random.getNumber(1.5, 6.5),
      fill: INK_COLOR,
    }),
  );
  const ticket = drawElement('g', { transform: 'translate(125 300) rotate(-7)' }, [
    drawElement('rect', { x: 8, y: 14, width: 900, height: 420, fill: '#00000044' }),
    drawElement('rect', { width: 900, height: 420, fill: PAPER_COLOR }),
    drawElement('rect', { width: 900, height: 96, fill: '#D8402F' }),
    drawElement('path', {
      d: 'M700 0V420',
      stroke: TABLE_COLOR,
      'stroke-width': 4,
      'stroke-dasharray': '10 10',
    }),
    drawText('COASTAL LEAGUE · ADMIT ONE', 60, 32, PAPER_COLOR),
    drawText('Harbour City', 190, 62),
    drawText('v Redcliff Rovers', 256, 44),
    drawText('EAST STAND · ROW M · SEAT 114', 366, 28),
    ...barcode,
  ]);
  return drawDocument([drawBackground(TABLE_COLOR), ...woodGrain, ticket]);
}
