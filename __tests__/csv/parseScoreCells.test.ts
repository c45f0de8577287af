import { parseCombinedScore, parseSideScores } from '@/csv/parseScoreCells';

const TEAM_NAMES = { homeName: 'Dune City Terns', awayName: 'Canal City 76ers', ownSide: null };

function summarizeValues(values) {
  return [
    `${values.homeScore}-${values.awayScore}`,
    `${values.homeShootoutScore}-${values.awayShootoutScore}`,
    values.remark,
  ];
}

describe('parseCombinedScore', () => {
  const parseCell = (cell, scoreOrder = 'homeFirst') =>
    summarizeValues(parseCombinedScore(cell, TEAM_NAMES, scoreOrder));

  it.each(['2-1', '2:1', '2–1', '2\u00a0—\u00a01', '2 x 1', "'2-1", '="2-1"', '２－１'])(
    'reads %s home first',
    cell => {
      expect(parseCell(cell)).toEqual(['2-1', '-', '']);
    },
  );

  it.each([
    '(aet)',
    'a.e.t.',
    'OT',
    '(2OT)',
    'SO',
    '(11)',
    'F/10',
    'n.V.',
    '(1:0)',
    '(1:0, 0:1, 1:0)',
    'a.p.',
    '(HT 0-0)',
  ])('keeps the score and notes the suffix %s', suffix => {
    expect(parseCell(`2-1 ${suffix}`)).toEqual(['2-1', '-', suffix]);
  });

  it.each([
    '1-1 (4-3 pens)',
    '1-1, 4-3 on penalties',
    '1-1 (p 4-3)',
    '1-1 (4-3p)',
    '1:1 (4:3 i.E.)',
    '1-1 (4-3 t.a.b.)',
    '(4) 1–1 (3)',
    '76ers L 1-1 (3-4 pens)',
  ])('reads the shoot-out in %s', cell => {
    expect(parseCell(cell)).toEqual(['1-1', '4-3', '']);
  });

  it('reads a score that a spreadsheet saved as a duration', () => {
    expect(parseCell('28:25:00')).toEqual(['28-25', '-', '']);
  });

  it('keeps a draw whose shoot-out is described in words', () => {
    expect(parseCell('0-0 (76ers won 5-4 on pens)')).toEqual([
      '0-0',
      '-',
      '(76ers won 5-4 on pens)',
    ]);
  });

  it.each([
    ['Dune City Terns L 9-7', '7-9'],
    ['terns won 7-9', '9-7'],
    ['76ers W, 9-7', '7-9'],
    ['76ers lost (9-7)', '9-7'],
    ['Away win 9-7', '7-9'],
    ['D 2-2', '2-2'],
  ])('gives the winner the higher number in %s, in either score order', (cell, expected) => {
    expect([parseCell(cell)[0], parseCell(cell, 'awayFirst')[0]]).toEqual([expected, expected]);
  });

  it.each([
    'W 2-1',
    '2-1 L',
    '2-1 76ers',
    'City W 2-1',
    'Elk W 2-1',
    'Terns W 2-2',
    'Terns W',
    'P-P',
    '1-0 abandoned',
    '4-3 pens',
    '02-Jan',
    '2022-02-01',
    '2/1/2022',
    '1-12 to 0-15',
    '3',
  ])('leaves %s unscored and keeps its text', cell => {
    expect(parseCell(cell)).toEqual(['-', '-', cell]);
  });

  it('swaps the score and the shoot-out when the away side is first', () => {
    expect([parseCell('2-1', 'awayFirst')[0], parseCell('1-1 (4-3 pens)', 'awayFirst')[1]]).toEqual(
      ['1-2', '3-4'],
    );
  });
});

describe('parseSideScores', () => {
  it.each([
    ['3.0', '0,0', ['3-0', '-', '']],
    ['３', '１', ['3-1', '-', '']],
    ['3', '', ['3-', '-', '']],
    ['1 (4)', '1 (3)', ['1-1', '4-3', '']],
    ['P', 'P', ['-', '-', 'P']],
    ['245/6', '198', ['-', '-', '245/6 – 198']],
  ])('reads "%s" and "%s"', (homeCell, awayCell, expected) => {
    expect(summarizeValues(parseSideScores(homeCell, awayCell))).toEqual(expected);
  });
});
