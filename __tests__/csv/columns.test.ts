import { assignColumn } from '@/csv/columns';
import { isHeaderRow, recognizeColumns } from '@/csv/recognizeColumns';

const TEAMS = { date: 0, homeTeam: 1, awayTeam: 2 };

describe('recognizeColumns', () => {
  it.each([
    [' MATCH_DATE ,home-team,Away\u00a0Team:', TEAMS],
    ['Date (dd/mm/yyyy),Team 1,Team 2', TEAMS],
    ['Day,Date,Home,Away', { date: 1, homeTeam: 2, awayTeam: 3 }],
    ['Date,Home,Away,Result,Score', { ...TEAMS, winner: 3, score: 4 }],
    ['Date,Home,Away,Score (HT),Score (FT)', { ...TEAMS, score: 4 }],
    ['Date,Home,Away,Score (1st half)', TEAMS],
    ['Date,Home,Away,Home runs', TEAMS],
    ['Date,Home,Away,Home runs,Away runs', { ...TEAMS, homeScore: 3, awayScore: 4 }],
    ['Date,Home,Away,FTHG,FTAG,Result,HTHG,HS,AS', { ...TEAMS, homeScore: 3, awayScore: 4 }],
    [
      'Date,Home,Score,Score,Away',
      { date: 0, homeTeam: 1, homeScore: 2, awayScore: 3, awayTeam: 4 },
    ],
    ['Date,Visitor,G,Home,G.1', { date: 0, awayTeam: 1, awayScore: 2, homeTeam: 3, homeScore: 4 }],
    ['Date,Home,Away,Location,Stadium,City', { ...TEAMS, venue: 4, venueCity: 5 }],
    ['Date,Domicile,Extérieur,Place', TEAMS],
    ['Fecha,Local,Visitante,Goles local,Goles visitante', { ...TEAMS, homeScore: 3, awayScore: 4 }],
    ['Date,Home,Away,Opponent,H/A,Winner', TEAMS],
    ['Date,Home,Away,City,Fixture,constructor', TEAMS],
  ])('maps %s', (header, expected) => {
    expect(recognizeColumns(header.split(','))).toEqual(expected);
  });

  it('takes Home and Away for scores if they hold numbers', () => {
    expect(
      recognizeColumns(
        ['Date', 'Fixture', 'Home', 'Away'],
        ['2020-03-07', 'Terns v Elk', '2', '1'],
      ),
    ).toEqual({ date: 0, matchup: 1, homeScore: 2, awayScore: 3 });
  });

  it.each(['Date,Team,Score', 'Date,Winner,Loser', 'Home,Away,Score'])(
    'does not take %s for a header',
    header => {
      expect(isHeaderRow(header.split(','))).toBe(false);
    },
  );
});

describe('assignColumn', () => {
  it('takes the column from its previous field', () => {
    expect(assignColumn(TEAMS, 'homeTeam', 2)).toEqual({ date: 0, homeTeam: 2 });
  });

  it('replaces two score columns with a combined one', () => {
    expect(assignColumn({ homeScore: 3, awayScore: 4 }, 'score', 5)).toEqual({ score: 5 });
  });

  it('keeps the other side when one score column changes', () => {
    expect(assignColumn({ homeScore: 3, awayScore: 4 }, 'homeScore', 5)).toEqual({
      homeScore: 5,
      awayScore: 4,
    });
  });

  it('removes a field whose columnIndex is null', () => {
    expect(assignColumn(TEAMS, 'date', null)).toStrictEqual({ homeTeam: 1, awayTeam: 2 });
  });
});
