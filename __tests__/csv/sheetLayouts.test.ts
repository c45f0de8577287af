import { parseGamesCsv } from '@/csv/parseGamesCsv';

const OWN_TEAM = { ownTeam: { name: 'Terns', level: 'local' } };

/** Adds a date column before `header` and each of `rows`. */
function parseSheet(header, rows, options?) {
  const lines = [`Date,${header}`, ...rows.map(row => `2020-03-07,${row}`)];
  return parseGamesCsv(lines.join('\n'), options);
}

function listScoreLines({ games }) {
  return games.map(
    game => `${game.homeTeamName} ${game.homeScore}-${game.awayScore} ${game.awayTeamName}`,
  );
}

describe('the log of one team', () => {
  it.each([
    ['Opponent,H/A,Result,Score', 'Mules,H,W,2-1', 'Elk,A,L,0-3'],
    ['Opponent,Home/Away,W/L,Score', 'Mules,Neutral,Won,1-2', 'Elk,away,Lost,3-0'],
    ['Venue,Result,GF,GA,Opponent', 'Home,W,2,1,Mules', 'Away,L,0,3,Elk'],
    ['Opposition,F,A', 'Mules (H),2,1', 'Elk (a),0,3'],
    ['Game,Opponent,Result', '1,vs. Mules,W 2-1', '2,@Elk,L 3-0'],
    ['Opponent,Result', 'Mules,W 2-1', 'at Elk,L 0-3'],
    ['Opponent,Result', 'vs #4 Mules,W2-1', '@ (12) Elk,0-3 (L)'],
    [',Opponent,,Tm,Opp', ',Mules,W,2,1', '@,Elk,L,0,3'],
    ['Home,Away,Result', 'Terns,Mules,W 2-1', 'Elk,Terns,L 0-3'],
    ['Home,Away,For,Against', 'Terns,Mules,2,1', 'Elk,Terns,0,3'],
  ])('gives each side its score under the header %s', (header, ...rows) => {
    const result = parseSheet(header, rows, OWN_TEAM);
    expect(listScoreLines(result)).toEqual(['Terns 2-1 Mules', 'Elk 3-0 Terns']);
    expect(result).toMatchObject({ isScoreOrderAmbiguous: false, hasUnnamedResults: false });
  });

  it.each([
    ['Tm,,Opp,R,RA', 'Terns,,Mules,2,1', 'Terns,@,Elk,3,0'],
    ['Team 1,,Team 2,Pts,Pts', 'Terns,vs,Mules,2,1', 'Terns,@,Elk,3,0'],
    ['Winner/tie,,Loser/tie,Pts,Pts', 'Terns,,Mules,2,1', 'Terns,@,Elk,3,0'],
  ])('takes the team from its column under the header %s', (header, ...rows) => {
    expect(listScoreLines(parseSheet(header, rows))).toEqual(['Terns 2-1 Mules', 'Elk 0-3 Terns']);
  });

  it.each(['At Sierra', 'V. Serra'])('finds no marker in the name %s', name => {
    expect(parseSheet('Opponent,H/A', [`${name},H`], OWN_TEAM).games).toMatchObject([
      { awayTeamName: name },
    ]);
  });

  it('parses no row until options.ownTeam is given', () => {
    expect(parseSheet('Opponent,H/A', ['Mules,H'])).toMatchObject({
      isOwnTeamMissing: true,
      games: [],
      rejectedRows: [],
    });
  });

  it.each(['', 'X', 'V'])('rejects a row whose side is "%s"', side => {
    const result = parseSheet('Opponent,H/A', ['Mules,H', `Elk,${side}`], OWN_TEAM);
    expect(result.rejectedRows).toEqual([
      { lineNumber: 3, cause: expect.stringContaining('doesn’t say home or away') },
    ]);
  });

  it.each([
    ['Result', 'L 0-3', 'L 0-3'],
    ['For,Against', '0,3', '0 – 3'],
  ])('leaves %s unscored while the team is unknown', (header, cells, notes) => {
    expect(parseSheet(`Home,Away,${header}`, [`Elk,Terns,${cells}`])).toMatchObject({
      games: [{ homeScore: null, awayScore: null, notes }],
      hasUnnamedResults: true,
      unreadScores: [{ text: notes }],
    });
  });
});

describe('score order', () => {
  it.each([
    ['Away,Home,Score', 'Mules,Terns,4-6', true],
    ['Game,Score', 'Mules @ Terns,4-6', true],
    ['Home,Away,W/L,Score', 'Terns,Mules,W,6-4', true],
    ['Team,Opponent,H/A,Score', 'Terns,Mules,A,6-4', true],
    ['Home,Away,Score', 'Terns,Mules,4-6', false],
    ['Away,Home,Score', 'Mules,Terns,4-4', false],
    ['Away,Home,Score', 'Mules,Terns,Terns W 6-4', false],
  ])('finds the ambiguity of %s with %s to be %s', (header, row, expected) => {
    expect(parseSheet(header, [row]).isScoreOrderAmbiguous).toBe(expected);
  });

  it('applies ownFirst to home and away games, with the ambiguous score as the example', () => {
    const result = parseSheet('Opponent,H/A,Score', ['Mules,H,2-1', 'Elk,A,0-3'], {
      ...OWN_TEAM,
      scoreOrder: 'ownFirst',
    });
    expect(listScoreLines(result)).toEqual(['Terns 2-1 Mules', 'Elk 3-0 Terns']);
    expect(result).toMatchObject({ isScoreOrderAmbiguous: false, scoreExample: { text: '0-3' } });
  });

  it.each([
    ['Winner', 'Mules'],
    ['Winner', 'Away'],
    ['Result', 'Terns L'],
  ])('gives the winner the higher number when %s is %s', (header, cell) => {
    const result = parseSheet(`Home,Away,${header},Score`, [`Terns,Mules,${cell},6-4`]);
    expect(listScoreLines(result)).toEqual(['Terns 4-6 Mules']);
  });
});

describe('both teams in one cell', () => {
  it.each([
    ['Terns v Mules', 'Terns null-null Mules'],
    ['Terns – Mules', 'Terns null-null Mules'],
    ['Mules @ Terns', 'Terns null-null Mules'],
    ['Mules at Terns', 'Terns null-null Mules'],
    ['Terns 2-1 Mules', 'Terns 2-1 Mules'],
    ['Eck 96 0 - 3 Mules', 'Eck 96 0-3 Mules'],
    ['Eck 04 - 1860 Aue', 'Eck 04 null-null 1860 Aue'],
    ['Eck 96 - 1 FC Aue', 'Eck 96 null-null 1 FC Aue'],
    ['Eck 96 - 1. FC Aue', 'Eck 96 null-null 1. FC Aue'],
  ])('reads %s', (cell, expected) => {
    expect(listScoreLines(parseSheet('Match', [cell]))).toEqual([expected]);
  });

  it('rejects a cell with a title before the teams', () => {
    expect(parseSheet('Match', ['Game 3: Mules @ Terns']).rejectedRows).toEqual([
      { lineNumber: 2, cause: expect.stringContaining('doesn’t name two teams') },
    ]);
  });

  it.each([
    'Terns v Mules 2-1',
    'Terns 1 v 1 Mules',
    'Mules 4 @ Terns 6',
    'Terns 1-1 Mules (4-3 pens)',
    'Terns 2-1 Mules (aet)',
  ])('rejects %s, so that no score becomes part of a name', cell => {
    expect(parseSheet('Match', [cell]).rejectedRows).toEqual([
      { lineNumber: 2, cause: expect.stringContaining('a score among its names') },
    ]);
  });
});

it.each([
  [
    ['TRUE', 'FALSE'],
    [true, false],
  ],
  [
    ['x', ''],
    [true, false],
  ],
  [
    ['', 'No'],
    [undefined, false],
  ],
])('reads the attendance marks %j', (cells, expected) => {
  const { games } = parseSheet(
    'Home,Away,Attended?',
    cells.map(cell => `Terns,Mules,${cell}`),
  );
  expect(games.map(game => game.isAttended)).toEqual(expected);
});

it('appends the unmapped columns to the notes if options.keepsUnmappedColumns is set', () => {
  const { games } = parseSheet(
    'Home,Away,With,Notes,Weather,Price',
    ['Terns,Mules,Dad,Windy,,£12'],
    {
      keepsUnmappedColumns: true,
    },
  );
  expect(games[0].notes).toBe('Windy\nWith: Dad\nPrice: £12');
});
