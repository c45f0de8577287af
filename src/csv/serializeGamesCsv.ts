import Papa from 'papaparse';

import { isMarkedAttended } from '@/domain/attendance';
import { getRecord, type Journal } from '@/domain/journal';
import { LongTask } from '@/domain/LongTask';
import type { Game } from '@/domain/records';
import { TEAM_LEVEL_LABELS } from '@/domain/teamLevels';

import { ESCAPED_TEXT_PATTERN } from './cellText';
import { COLUMNS } from './columns';

type CellValue = string | number | null | undefined;

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const EXPORTED_FIELDS = [
  'date',
  'homeTeam',
  'awayTeam',
  'homeScore',
  'awayScore',
  'homeShootoutScore',
  'awayShootoutScore',
  'league',
  'venue',
  'venueCity',
  'seatLabel',
  'notes',
  'isAttended',
  'homeTeamLevel',
  'awayTeamLevel',
  'seasonStartMonth',
  'venueCountry',
  'venueLatitude',
  'venueLongitude',
] as const;

function getCellValues(
  journal: Journal,
  game: Game,
): Record<(typeof EXPORTED_FIELDS)[number], CellValue> {
  const homeTeam = getRecord(journal.teams, game.homeTeamId);
  const awayTeam = getRecord(journal.teams, game.awayTeamId);
  const league = game.leagueId === null ? null : getRecord(journal.leagues, game.leagueId);
  const venue = game.venueId === null ? null : getRecord(journal.venues, game.venueId);
  return {
    date: game.date,
    homeTeam: homeTeam.name,
    awayTeam: awayTeam.name,
    homeScore: game.homeScore,
    awayScore: game.awayScore,
    homeShootoutScore: game.homeShootoutScore,
    awayShootoutScore: game.awayShootoutScore,
    league: league?.name,
    venue: venue?.name,
    venueCity: venue?.city,
    seatLabel: game.seatLabel,
    notes: game.notes,
    isAttended: isMarkedAttended(journal, game) ? 'Yes' : 'No',
    homeTeamLevel: TEAM_LEVEL_LABELS[homeTeam.level],
    awayTeamLevel: TEAM_LEVEL_LABELS[awayTeam.level],
    seasonStartMonth: league?.seasonStartMonth,
    venueCountry: venue?.country,
    venueLatitude: venue?.latitude,
    venueLongitude: venue?.longitude,
  };
}

function serializeRow(cells: CellValue[]): string {
  return `${Papa.unparse([cells], {
    escapeFormulae: ESCAPED_TEXT_PATTERN,
    // A spreadsheet that also splits at these characters would start a cell inside the text.
    quotes: (cell: CellValue) => /[;\t]/.test(String(cell)),
  })}\r\n`;
}

/** Resolves to the text of a CSV file with the undeleted games of `journal`, oldest first. */
export async function serializeGamesCsv(journal: Journal, task = new LongTask()): Promise<string> {
  const headers = [...EXPORTED_FIELDS.map(field => COLUMNS[field].label), 'Collection'];
  const lines = [BYTE_ORDER_MARK + serializeRow(headers)];
  await task.processItems(journal.activeGames.toReversed(), game => {
    const values = getCellValues(journal, game);
    const collection = getRecord(journal.collections, game.collectionId);
    lines.push(serializeRow([...EXPORTED_FIELDS.map(field => values[field]), collection.name]));
  });
  return lines.join('');
}
