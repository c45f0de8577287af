import { parseGamesCsv } from '@/csv/parseGamesCsv';

import { readFixture } from '../support/backupSteps';

const HEADER = 'Date,Home,Away,Score,Notes';
const ROW = '2020-03-07,Terns,Mules,2-1,Windy';

const parseLines = (lines, options?) => parseGamesCsv(lines.join('\n'), options);
const parseFixture = name => parseGamesCsv(readFixture(`csv/${name}`).toString());
const parseDates = (dates, options?) =>
  parseLines([HEADER, ...dates.map(date => `${date},Terns,Mules`)], options);
const listScoreLines = ({ games }) =>
  games.map(
    game =>
      `${game.date} ${game.homeTeamName} ${game.homeScore}-${game.awayScore} ${game.awayTeamName}`,
  );

describe('sample files', () => {
  it.each([
    [
      'groundhopping.csv',
      ['2021-08-14 VfR Mühlbach 2-0 SC Tannhöhe', '2021-10-03 SC Tannhöhe 1-1 Borussia Eck'],
    ],
    [
      'ballparks.csv',
      [
        '2009-06-27 Dune Terns 6-4 Canal Mules',
        '2009-06-27 Dune Terns 0-3 Canal Mules',
        '2011-08-03 Ridge Elk null-null Dune Terns',
      ],
    ],
    [
      'box-scores.csv',
      ['2022-10-18 Delta Cranes 126-117 Quarry Rams', '2022-11-02 Summit Lynx 104-99 Delta Cranes'],
    ],
    [
      'fixture-list.csv',
      ['2018-03-03 Oakby Town 2-1 Fenwick', '2018-04-21 Fenwick 0-3 Oakby Town'],
    ],
    ['team-log.csv', ['2021-08-14 Oakby Town 2-1 Fenwick', '2021-08-21 Aston Vale 3-0 Oakby Town']],
  ])('reads the games of %s', (name, expected) => {
    const result = parseFixture(name);
    expect(listScoreLines(result)).toEqual(expected);
    expect(result).toMatchObject({ rejectedRows: [], isDateOrderAmbiguous: false });
  });

  it('reads the optional columns, with NA as blank', () => {
    expect(parseFixture('ballparks.csv').games).toMatchObject([
      { venueName: 'Jetty Field', seatLabel: 'Box 12', notes: 'Walk-off, with "Pop"\nand Sam' },
      { notes: '' },
      { venueName: null, leagueName: null },
    ]);
  });

  it('lists the columns that it does not import', () => {
    expect(parseFixture('box-scores.csv').unmappedColumns).toEqual([
      { index: 1, name: 'Start (ET)', example: '7:30p' },
      { index: 6, name: 'Column 7', example: 'Box Score' },
    ]);
  });
});

describe('file layout', () => {
  const text = [HEADER, ROW, ROW].join('\n');

  it.each([
    ['semicolons', text.replaceAll(',', ';')],
    ['tabs', text.replaceAll(',', '\t')],
    ['pipes', text.replaceAll(',', ' | ')],
    ['a sep= line', `\ufeffsep=~\r\n${text.replaceAll(',', '~')}`],
    ['CR line breaks', text.replaceAll('\n', '\r')],
    ['mixed line breaks', `${HEADER}\r\n${ROW}\n${ROW}\r\r\n`],
    ['title rows with another delimiter', `Games, near, far\n\n${text.replaceAll(',', ';')}`],
    ['empty rows', `\n${HEADER}\n,,,,\n${ROW}\n \n"",""\n${ROW}\n\n`],
    ['empty columns', text.replace(/^|$/gm, ',').replaceAll(',', ',,')],
    ['trailing delimiters', text.replaceAll('Windy', 'Windy,')],
    ['a repeated header', [HEADER, ROW, `\ufeff${HEADER.toUpperCase()}`, ROW].join('\n')],
    ['non-breaking spaces', text.replaceAll(',', '\u00a0,\u00a0')],
    ['zero-width spaces', text.replaceAll('Terns', '\u200bTerns')],
    ['spaces around quoted cells', text.replace(/[^,\n]+/g, ' "$&" ')],
  ])('gives the same games with %s', (_, variant) => {
    expect(parseGamesCsv(variant)).toMatchObject({
      games: parseGamesCsv(text).games,
      rejectedRows: [],
      unmappedColumns: [],
    });
  });

  it('rejects the rows under a header with other columns', () => {
    const result = parseLines([HEADER, ROW, 'Date,Away,Home,Score,Notes', ROW, HEADER, ROW]);
    expect(result.games).toHaveLength(2);
    expect(result.rejectedRows).toEqual([
      { lineNumber: 4, cause: expect.stringContaining('headings on line 3') },
    ]);
  });

  it.each([
    ['an unknown header', ['Päivä;Koti;Vieras']],
    ['no header', []],
  ])('reads a file with %s once its columns are mapped', (_, headerLines) => {
    const lines = [...headerLines, '2020-03-07;Terns;Mules'];
    expect(parseLines(lines)).toMatchObject({
      games: [],
      missingFields: ['date', 'homeTeam', 'awayTeam'],
    });
    expect(
      parseLines(lines, { columnMapping: { date: 0, homeTeam: 2, awayTeam: 1 } }),
    ).toMatchObject({
      games: [{ homeTeamName: 'Mules' }],
      rejectedRows: [],
    });
  });

  it.each(['', '\ufeff\n,,\n'])('refuses the empty file %j', emptyText => {
    expect(() => parseGamesCsv(emptyText)).toThrow('empty');
  });
});

describe('date order', () => {
  it('applies the order of a later row to an earlier one', () => {
    expect(parseDates(['3/4/2022', '3/14/2022']).games[0].date).toBe('2022-03-04');
  });

  it.each([
    [['3/4/2022', '2022-03-14'], true],
    [['3/4/2022', '31/2/2022'], true],
    [['3/4/2022', '14/3/2022', '3/14/2022'], true],
    [['3/3/2022'], false],
  ])('finds the ambiguity of %j to be %s', (dates, expected) => {
    expect(parseDates(dates).isDateOrderAmbiguous).toBe(expected);
  });

  it('follows options.dateOrder and rejects a row that contradicts it', () => {
    expect(parseDates(['3/4/2022', '14/3/2022'], { dateOrder: 'monthFirst' })).toMatchObject({
      isDateOrderAmbiguous: false,
      games: [{ date: '2022-03-04' }],
      rejectedRows: [{ lineNumber: 3, cause: expect.stringContaining('has the day first') }],
    });
  });

  it('asks about dates that are in order only with the year first', () => {
    const dates = ['19-08-09', '19-08-24', '19-09-14', '19-10-05', '20-01-18', '20-02-01'];
    const result = parseDates(dates);
    expect(result).toMatchObject({ dateOrder: 'yearFirst', isDateOrderAmbiguous: true });
    expect(result.games.map(game => game.date)).toEqual(dates.map(date => `20${date}`));
  });

  it('does not ask about day-first dates that could also start with the year', () => {
    const dates = ['09-08-19', '24-08-19', '14-09-19', '05-10-19', '18-01-20', '01-02-20'];
    expect(parseDates(dates)).toMatchObject({ dateOrder: 'dayFirst', isDateOrderAmbiguous: false });
  });

  it('takes the century from options.today', () => {
    expect(parseDates(['1 May 31', '1 May 32'], { today: '2030-06-01' }).games).toMatchObject([
      { date: '2031-05-01' },
      { date: '1932-05-01' },
    ]);
  });
});

describe('rows', () => {
  it.each(
    [
      [',Terns,Mules', 'The date is missing.'],
      ['spring 2004,Terns,Mules', '“spring 2004” isn’t a date'],
      ['1700-01-01,Terns,Mules', 'from 1850 to 2199'],
      ['2020-03-07,"""",Mules', 'A cell has a ditto mark.'],
      ['2020-03-07,Terns', 'The away team is missing.'],
      ['2020-03-07,Terns, TÉRNS', 'The two teams must be different.'],
      [
        '2020-03-07,Terns,Mules,1000-1',
        'The home score, “1000”, isn’t a whole number from 0 to 999.',
      ],
      [`2020-03-07,${'T'.repeat(81)},Mules`, 'The home team’s name is over 80 characters.'],
      [`2020-03-07,Terns,Mules,,${'n'.repeat(5001)}`, 'Notes can have at most 5000 characters.'],
      [`2020-03-07,Terns,Mules,,${'n'.repeat(60_000)}`, 'too long'],
      ['2020-03-07,Terns, Dune,Mules,2-1,Windy', 'more cells than there are headings'],
      ['2020-03-07,Terns, Dune,Mules,2-1,', 'contains the separator'],
      ['2020-03-07,Terns,Mules,2-1,"Windy', 'quotation mark'],
    ].map(([row, cause]) => ({ row, cause })),
  )('rejects one row with the cause $cause', ({ row, cause }) => {
    const result = parseLines([HEADER, row, ROW, '2020-03-08,Terns,Mules,,"Cold, wet"']);
    expect(result.rejectedRows).toEqual([{ lineNumber: 2, cause: expect.stringContaining(cause) }]);
    expect(result.games).toHaveLength(2);
  });

  it.each(['-1', '2.5', '1.000'])('rejects the score %s', score => {
    const result = parseLines([
      'Date,Home,Away,Home score,Away score',
      `2020-03-07,Terns,Mules,1,${score}`,
    ]);
    expect(result.rejectedRows[0].cause).toContain(`The away score, “${score}”`);
  });

  it.each([
    ['Home team level', 'Galactic', '“Galactic” isn’t valid under “Home team level”.'],
    ['Season start month', '13', '“13” isn’t valid under “Season start month”.'],
    ['Venue latitude', '51.5', 'The venue needs both a latitude and a longitude, or neither.'],
  ])('rejects a row whose only detail is the %s %s', (header, cell, cause) => {
    const result = parseLines([`${HEADER},${header}`, `${ROW},${cell}`]);
    expect(result.rejectedRows).toEqual([{ lineNumber: 2, cause }]);
  });

  it('reads a row with several cells that span lines', () => {
    expect(parseLines([HEADER, '2020-03-07,"Dune\nTerns",Mules,,"One\ntwo"']).games).toMatchObject([
      { homeTeamName: 'Dune Terns', notes: 'One\ntwo' },
    ]);
  });

  it('counts title lines, empty lines and the lines of a note in lineNumber', () => {
    const lines = [
      'sep=,',
      'My games',
      HEADER,
      '2020-03-07,Terns,Mules,,"One\n""two""',
      'three"',
      '',
      'soon,Terns,Mules',
    ];
    expect(parseGamesCsv(lines.join('\r\n'))).toMatchObject({
      games: [{ notes: 'One\n"two"\nthree' }],
      rejectedRows: [{ lineNumber: 8 }],
    });
  });

  it('appends unread score text to the notes and counts it', () => {
    expect(parseLines([HEADER, '2020-03-07,Terns,Mules,Abandoned,Fog'])).toMatchObject({
      games: [{ homeScore: null, awayScore: null, notes: 'Fog\nAbandoned' }],
      unreadScores: [{ lineNumber: 2, text: 'Abandoned' }],
    });
  });

  it('keeps a leading apostrophe that escapes nothing', () => {
    expect(parseLines([HEADER, "2020-03-07,'t Zand,Mules,,'Twas cold"]).games).toMatchObject([
      { homeTeamName: "'t Zand", notes: "'Twas cold" },
    ]);
  });
});

describe('limits', () => {
  it('reads 20,000 rows, however many empty ones follow', () => {
    expect(
      parseGamesCsv(HEADER + `\n${ROW}`.repeat(20_000) + '\n,,,,'.repeat(30_000)).games,
    ).toHaveLength(20_000);
  });

  it('refuses 20,001 rows', () => {
    expect(() => parseGamesCsv(HEADER + `\n${ROW}`.repeat(20_001))).toThrow('20,000 rows');
  });
});

it.each([
  ['5-2', true],
  ['2-5', false],
])('with eight home wins and then %s, sets hasOneSidedScores to %s', (lastScore, expected) => {
  const lines = [HEADER, ...Array(8).fill(ROW), `2020-04-01,Terns,Mules,${lastScore}`];
  expect(parseLines(lines).hasOneSidedScores).toBe(expected);
});
