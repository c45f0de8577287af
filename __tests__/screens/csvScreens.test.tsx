import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildCsvText } from '../support/csvSteps';
import { chooseRecord, openSetting, openTab, pressBack, pressButton } from '../support/editorSteps';
import {
  buildCollection,
  buildGame,
  buildParticipant,
  buildTeam,
} from '../support/recordFactories';
import { renderSeededApp } from '../support/renderSeededApp';
import { pressDialogButton } from '../support/systemDialogs';
import { openStorage } from '../support/testStorage';

async function openFile(content, records = {}) {
  const { services } = await renderSeededApp(records);
  services.documentPicker.enqueueContent('games.csv', content);
  await (records.game ? openSetting : pressButton)('Import a spreadsheet');
  await pressButton('Choose a CSV file');
  return services;
}

async function pressRadio(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function chooseColumn(fieldLabel, columnName) {
  await screen.findByRole('button', { name: 'Continue' });
  await pressButton(new RegExp(`^${fieldLabel} column`));
  await pressRadio(new RegExp(`^${columnName}`));
}

async function readJournal(services) {
  return (await openStorage(services)).repository.getJournal();
}

describe('import', () => {
  it('previews a file, then imports it with the chosen collection and season start', async () => {
    const services = await openFile(
      'Date,Home,Away,Score,League,Weather\n2020-03-07,Terns,Mules,2-1,Coast League,Sun\nsoon,Terns,Elk',
      {
        profile: { accountUserId: 'me' },
        collection: [
          buildCollection({ id: 'trips', name: 'Trips' }),
          buildCollection({ id: 'shared', name: 'View only', ownerUserId: 'friend' }),
        ],
        participant: [buildParticipant('shared', 'me', 'viewer')],
      },
    );
    await screen.findByLabelText('Terns 2');
    expect(screen.getByText('1 column won’t be imported')).toBeOnTheScreen();
    await pressButton('Continue');
    await pressButton('Collection: My games');
    expect(screen.queryByRole('radio', { name: /View only/ })).toBeNull();
    await pressRadio(/Trips/);
    await pressButton('Coast League, Starts in January');
    await pressButton('August');
    expect((await readJournal(services)).games.size).toBe(0);
    await pressButton('Import 1 game');

    await screen.findByText('1 game imported');
    expect(screen.getByText('Line 3')).toBeOnTheScreen();
    const { activeGames, leagues } = await readJournal(services);
    expect(activeGames).toMatchObject([{ collectionId: 'trips' }]);
    expect([...leagues.values()]).toMatchObject([{ seasonStartMonth: 8 }]);
    await pressButton('Done');
    await screen.findByRole('button', { name: /Terns 2–1 Mules/ });
  });

  it('asks for the columns and the date order, and keeps the answers after Back', async () => {
    const services = await openFile('Päivä;Koti;Vieras;Tulos\n3/4/2022;Terns;Mules;2-1');
    await screen.findByText('Which column is which?');
    await chooseColumn('Date', 'Päivä');
    await chooseColumn('Home team', 'Koti');
    await chooseColumn('Away team', 'Vieras');
    await chooseColumn('Score', 'Tulos');
    expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
    await pressRadio('Month');
    await pressRadio('Away');
    await pressButton('Continue');
    await screen.findByRole('button', { name: 'Import 1 game' });
    await pressBack();
    await pressButton('Continue');
    await pressButton('Import 1 game');

    await screen.findByText('1 game imported');
    expect((await readJournal(services)).activeGames).toMatchObject([
      { date: '2022-03-04', homeScore: 1, awayScore: 2 },
    ]);
  });

  it('asks whose log it is and whose score is first, and gives opponents that team’s level', async () => {
    const services = await openFile('Date,Opponent,H/A,Score\n2020-03-07,Mules,A,2-1', {
      team: [buildTeam('Terns', { level: 'local' })],
    });
    await chooseRecord('Your team', 'Terns');
    await screen.findByText('The sheet has “2-1” for Terns away at Mules.');
    expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
    await pressRadio('Your team');
    await screen.findByText('“2-1” is read as Mules 1, Terns 2.');
    await pressButton('Continue');
    await pressButton('Import 1 game');

    await screen.findByText('1 game imported');
    const { activeGames, teams } = await readJournal(services);
    expect(activeGames).toMatchObject([{ homeScore: 1, awayScore: 2 }]);
    expect([...teams.values()].map(team => team.level)).toEqual(['local', 'local']);
  });

  it('keeps the other columns in the notes on request', async () => {
    await openFile('Date,Home,Away,Weather\n2020-03-07,Terns,Mules,Sun');
    fireEvent(await screen.findByRole('switch', { name: /Keep in/ }), 'valueChange', true);
    expect(await screen.findByText('Weather: Sun')).toBeOnTheScreen();
  });

  it('offers nothing to import when the journal has every game', async () => {
    await openFile('Date,Home,Away\n2026-05-30,Gulls,Owls', { game: [buildGame()] });
    await pressButton('Continue');
    await pressButton('Finish');
    expect(await screen.findByText('Nothing new to import')).toBeOnTheScreen();
  });

  it('sets the season start of every new league at once', async () => {
    await openFile('Date,Home,Away,League\n2020-03-07,Terns,Elk,Cup\n2020-03-08,Elk,Terns,Shield');
    await pressButton('Continue');
    await pressButton('Set all at once');
    await pressButton('August');
    expect((await screen.findAllByText('Starts in August')).length).toBe(2);
  });

  it('says how to save a file that is not UTF-8', async () => {
    await openFile(Buffer.from(buildCsvText(1), 'latin1'));
    expect(await screen.findByText(/isn’t a UTF-8 text file/)).toBeOnTheScreen();
  });

  it('mounts only the visible part of 5,000 rejected rows', async () => {
    await openFile(`Date,Home,Away${'\nsoon,Terns,Mules'.repeat(5000)}`);
    await pressButton('See all rows');
    expect((await screen.findAllByText(/^Line \d+$/)).length).toBeLessThan(100);
  });

  it('keeps the stored games after Cancel and offers the rest', async () => {
    const services = await openFile(buildCsvText(200));
    await pressButton('Continue');
    const { keyValueStorage } = services;
    const writeStarted = new Promise(reportStart => {
      jest.spyOn(keyValueStorage, 'setMany').mockImplementationOnce(async entries => {
        await new Promise(resumeWrite => reportStart(resumeWrite));
        await keyValueStorage.setMany(entries);
      });
    });
    await pressButton('Import 200 games');
    const resumeWrite = await act(() => writeStarted);
    await pressButton('Cancel');
    resumeWrite();
    await pressButton('Import 120 games');

    await screen.findByText('120 games imported');
    expect((await readJournal(services)).games.size).toBe(200);
  });
});

describe('export', () => {
  async function exportGames(buttonName, configureServices = () => {}) {
    const { services } = await renderSeededApp({ game: [buildGame()] });
    configureServices(services);
    await openSetting('Export a spreadsheet');
    await pressDialogButton(buttonName);
    return services;
  }

  it('saves a dated file', async () => {
    const { documentPicker } = await exportGames('Save');
    await screen.findByText('1 game exported');
    expect(documentPicker.savedDocuments).toMatchObject([
      { fileName: 'bleacherbook-games-2026-06-15.csv', mimeType: 'text/csv' },
    ]);
  });

  it('sends the file', async () => {
    const { shareSheet } = await exportGames('Send');
    await screen.findByText('1 game exported');
    expect(shareSheet.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]);
  });

  it('reports a full disk', async () => {
    await exportGames('Save', services => (services.fileSystem.freeSpace = 0));
    expect(await screen.findByText(/out of storage space/)).toBeOnTheScreen();
  });

  it('is disabled while the journal has no games', async () => {
    await renderSeededApp({});
    await openTab('Settings');
    expect(await screen.findByRole('button', { name: /^Export a spreadsheet/ })).toBeDisabled();
  });
});
