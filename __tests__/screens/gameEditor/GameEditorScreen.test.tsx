import { act, fireEvent, screen } from '@testing-library/react-native';

import { DISK_FULL_MESSAGE } from '@/domain/errors';

import { buildSharedRecords } from '../../support/buildSharedRecords';
import {
  enterText,
  fillGameForm,
  pressBack,
  pressButton,
  saveGameForm,
} from '../../support/editorSteps';
import { readJournal } from '../../support/journalSteps';
import { buildGame, buildPhoto, GULLS } from '../../support/recordFactories';
import {
  renderLatestGameEditor,
  renderNewGameEditor,
  TEAM_FIELDS,
} from '../../support/renderEditor';
import { findDialog, pressDialogButton } from '../../support/systemDialogs';

const FAVORITE_GULLS = { team: [{ ...GULLS, isFavorite: true }] };

describe('validation', () => {
  it('shows a message for each invalid field and stores nothing', async () => {
    const fields = { homeScore: '1000', awayScore: '1.5', notes: 'x'.repeat(5001) };
    const { services } = await renderNewGameEditor(fields);

    await pressButton('Save game');

    expect(screen.getAllByRole('alert').map(alert => alert.props.children)).toEqual([
      'Choose the home team.',
      'Enter a whole number from 0 to 999.',
      'Choose the away team.',
      'Enter a whole number from 0 to 999.',
      'Notes can have at most 5000 characters.',
    ]);
    expect((await readJournal(services)).games.size).toBe(0);
  });

  it('rejects one team on both sides until either side changes', async () => {
    await renderNewGameEditor({ homeTeam: 'Gulls', awayTeam: 'Gulls' });

    await pressButton('Save game');
    expect(screen.getByRole('alert')).toHaveTextContent('The two teams must be different.');

    await fillGameForm({ homeTeam: 'Owls' });
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('warns about a date after tomorrow, and still saves it', async () => {
    await renderNewGameEditor({ ...TEAM_FIELDS, date: '2026-06-16' });
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();

    await fillGameForm({ date: '2026-06-17' });

    expect(screen.getByRole('alert')).toHaveTextContent(/in the future/);
    await saveGameForm();
  });
});

describe('saving', () => {
  it('stores every field, dated today by default', async () => {
    const fields = { ...TEAM_FIELDS, league: 'Cup', venue: 'Pier Park', notes: 'Rain.' };
    const { services } = await renderNewGameEditor(fields);

    await pressButton('Seat, ticket and shoot-out');
    await enterText('Seat', ' Row F ');
    await enterText('Home shoot-out', 4);
    await enterText('Away shoot-out', 3);
    await saveGameForm();

    const { activeGames, leagues, venues } = await readJournal(services);
    const [game] = activeGames;
    expect(game).toMatchObject({
      date: '2026-06-15',
      notes: 'Rain.',
      seatLabel: 'Row F',
      homeShootoutScore: 4,
      awayShootoutScore: 3,
    });
    expect(leagues.get(game.leagueId).name).toBe('Cup');
    expect(venues.get(game.venueId).name).toBe('Pier Park');
  });

  it('saves 0–0 as a draw', async () => {
    await renderNewGameEditor({ ...TEAM_FIELDS, homeScore: 0, awayScore: 0 }, FAVORITE_GULLS);

    await saveGameForm();

    expect(screen.getByLabelText('Draw')).toBeOnTheScreen();
  });

  it('saves a game with one blank score as unscored', async () => {
    const fields = { ...TEAM_FIELDS, homeScore: 3 };
    const { services } = await renderNewGameEditor(fields, FAVORITE_GULLS);

    await saveGameForm();

    const { activeGames } = await readJournal(services);
    expect(activeGames).toMatchObject([{ homeScore: 3, awayScore: null }]);
    expect(screen.queryByLabelText(/^(Win|Loss|Draw)$/)).not.toBeOnTheScreen();
  });

  it('saves one game and opens one Recap when Save is tapped twice', async () => {
    const { services } = await renderNewGameEditor(TEAM_FIELDS);
    const saveButton = screen.getByRole('button', { name: 'Save game' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await screen.findByRole('button', { name: 'Edit game' });
    await pressBack();

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
    expect((await readJournal(services)).games.size).toBe(1);
  });

  it('keeps the values and names the cause when the disk is full', async () => {
    const fields = { ...TEAM_FIELDS, notes: 'Rain.', photoCount: 1 };
    const { services } = await renderNewGameEditor(fields);
    services.keyValueStorage.failWrites({ error: new Error('database or disk is full') });

    await pressButton('Save game');
    expect((await findDialog()).getByText(DISK_FULL_MESSAGE)).toBeOnTheScreen();
    await pressDialogButton('OK');
    const { games, teams } = await readJournal(services);
    expect([games.size, teams.size]).toEqual([0, 0]);

    services.keyValueStorage.clearFailures();
    await saveGameForm();
    expect(screen.getByText('Rain.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open photo 1 of 1' })).toBeOnTheScreen();
  });
});

describe('shared collections', () => {
  it('does not offer a collection that the user can only view', async () => {
    await renderNewGameEditor({}, buildSharedRecords('viewer'));

    await pressButton('Collection: My games');

    expect(screen.getByRole('radio')).toHaveAccessibleName('My games, Private');
  });

  it('says that the game will be shared once a shared collection is chosen', async () => {
    await renderNewGameEditor({}, buildSharedRecords('editor'));
    expect(screen.queryByText(/with everyone in/)).not.toBeOnTheScreen();

    await fillGameForm({ collection: 'Family' });

    expect(screen.getByText(/with everyone in “Family”/)).toBeOnTheScreen();
  });

  it('keeps an editor from taking another person’s game or photo out of the collection', async () => {
    const game = buildGame({ collectionId: 'family', createdBy: 'owner' });
    const photo = [
      buildPhoto(game.id, { id: 'first', createdBy: 'owner' }),
      buildPhoto(game.id, { id: 'second', createdBy: 'me' }),
    ];

    await renderLatestGameEditor(buildSharedRecords('editor', { game: [game], photo }));

    expect(screen.queryByRole('button', { name: /^Collection/ })).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Remove/ })).toHaveAccessibleName('Remove photo 2');
  });

  it('replaces the original’s Recap with the copy’s when a synced game moves', async () => {
    const game = buildGame({ createdBy: 'me' });
    const records = buildSharedRecords('editor', { game: [game] });
    const { services } = await renderLatestGameEditor(records);

    await fillGameForm({ collection: 'Family', photoCount: 1 }, services);
    await saveGameForm();
    await pressBack();

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
    const { activeGames } = await readJournal(services);
    expect(activeGames).toMatchObject([{ collectionId: 'family' }]);
    expect(activeGames[0].id).not.toBe(game.id);
    expect(services.fileSystem.listDocumentFiles()).toHaveLength(2);
  });
});
