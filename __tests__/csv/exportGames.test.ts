import Papa from 'papaparse';

import { createDevice, deleteStoredGame } from '../support/backupSteps';
import { exportContent, importContent } from '../support/csvSteps';
import {
  buildCollection,
  buildGame,
  buildLeague,
  buildTeam,
  buildVenue,
} from '../support/recordFactories';

it('writes a byte order mark, then the undeleted games oldest first', async () => {
  const games = ['2026-05-03', '2026-05-01', '2026-05-02'].map(date => buildGame({ date }));
  const device = await createDevice({ game: games });
  await deleteStoredGame(device, games[2].id);
  const lines = (await exportContent(device)).toString().split('\r\n');
  expect(lines.map(line => line.split(',')[0])).toEqual([
    '\ufeffDate',
    '2026-05-01',
    '2026-05-03',
    '',
  ]);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n+1'])(
  'escapes %j in every text column',
  async text => {
    const device = await createDevice({
      collection: [buildCollection({ name: text })],
      team: [buildTeam(text, { id: 'home' }), buildTeam(text, { id: 'away' })].map(team => ({
        ...team,
        name: text,
      })),
      league: [buildLeague(text, { id: 'league', name: text })],
      venue: [buildVenue(text, { id: 'venue', name: text, city: text })],
      game: [
        buildGame({
          homeTeamId: 'home',
          awayTeamId: 'away',
          leagueId: 'league',
          venueId: 'venue',
          seatLabel: text,
          notes: text,
        }),
      ],
    });
    const cells = Papa.parse((await exportContent(device)).toString(), { delimiter: ',' }).data[1];
    expect(cells.filter(cell => cell.endsWith(text))).toEqual(Array(8).fill(`'${text}`));
  },
);

it.each([
  '=1+1',
  "'=1+1",
  "''",
  "'Twas",
  'NA',
  "'NA",
  ' NA ',
  '-',
  '  padded ',
  ' ',
  '\nOne\r\n\ntwo\r',
  'a, "b", ',
  '"',
  'sep=;',
])('imports the exported note %j unchanged', async notes => {
  const device = await createDevice();
  await importContent(
    device,
    await exportContent(await createDevice({ game: [buildGame({ notes })] })),
  );
  expect(device.getJournal().activeGames).toMatchObject([{ notes }]);
});
