import { screen } from '@testing-library/react-native';

import { buildSharedRecords } from '../../support/buildSharedRecords';
import { createTestServices } from '../../support/createTestServices';
import {
  chooseOption,
  enterText,
  openSetting,
  pressBack,
  pressButton,
} from '../../support/editorSteps';
import {
  buildCollection,
  buildGame,
  buildParticipant,
  buildPhoto,
} from '../../support/recordFactories';
import { renderSeededApp } from '../../support/renderSeededApp';
import { findDialog, pressDialogButton } from '../../support/systemDialogs';

const TRIP_GAME = buildGame({ collectionId: 'trips', homeScore: 2, awayScore: 0 });
const RECORDS = {
  collection: [buildCollection({ id: 'trips', name: 'Trips' })],
  game: [buildGame(), TRIP_GAME],
  photo: [buildPhoto(TRIP_GAME.id), buildPhoto(TRIP_GAME.id)],
};
const SIGNED_OUT_CLOUD = { identityProviders: [], functionsUrl: '', getConnection: jest.fn() };

async function renderCollections(records, cloud = null) {
  await renderSeededApp(records, createTestServices({ cloud }));
  await openSetting('Collections');
}

it('creates a collection', async () => {
  await renderCollections({});

  await pressButton('New collection');
  await enterText('Name', ' Away  days ');
  await pressButton('Create');

  expect(await screen.findByLabelText('Away days, 0 games · 0 photos')).toBeOnTheScreen();
});

it('renames a collection once the name is valid', async () => {
  await renderCollections(RECORDS);

  await pressButton('Rename Trips');
  await enterText('Name', 'my games');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/already have a collection/);

  await enterText('Name', 'Tours');
  await pressButton('Save');
  expect(await screen.findByLabelText('Tours, 1 game · 2 photos')).toBeOnTheScreen();
});

it('counts the games and photos of a collection and moves them when it is deleted', async () => {
  await renderCollections(RECORDS);

  await pressButton('Delete Trips');
  expect(screen.getByText(/It has 1 game and 2 photos/)).toBeOnTheScreen();
  await pressButton('Delete collection');

  expect(await screen.findByLabelText('My games, 2 games · 2 photos')).toBeOnTheScreen();
  expect(screen.queryByText('Trips')).not.toBeOnTheScreen();
});

it('sends the games that are not moved to Recently Deleted', async () => {
  await renderCollections(RECORDS);

  await pressButton('Delete Trips');
  await chooseOption('Move to Recently Deleted');
  await pressButton('Delete collection');
  await pressBack();
  await openSetting('Recently Deleted');

  expect(await screen.findByRole('button', { name: /^Restore Gulls 2–0/ })).toBeOnTheScreen();
});

it('opens History filtered to the collection', async () => {
  await renderCollections(RECORDS);

  await pressButton(/^Trips, /);

  expect(await screen.findByRole('button', { name: /^Gulls 2–0 Owls/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Gulls v Owls/ })).not.toBeOnTheScreen();
});

it('hides the sharing controls in a build without a cloud', async () => {
  await renderCollections(buildSharedRecords('editor'));

  expect(screen.getByText('Family')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Share|Leave|Join)/ })).not.toBeOnTheScreen();
});

it('shows a participant their role, with no action of the owner', async () => {
  await renderCollections(buildSharedRecords('editor'), SIGNED_OUT_CLOUD);

  expect(screen.getByText('Editor')).toBeOnTheScreen();
  expect(screen.getByText('Shared')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Leave Family' })).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^(Share|Rename|Delete) Family$/ }),
  ).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share My games' })).toBeOnTheScreen();
});

describe('for a viewer', () => {
  beforeEach(() => {
    const participant = [
      { ...buildParticipant('family', 'owner', 'owner'), displayLabel: 'Olive' },
      { ...buildParticipant('family', 'me', 'viewer'), displayLabel: 'Sam' },
      { ...buildParticipant('family', 'jo', 'editor'), displayLabel: 'Jo', status: 'removed' },
    ];
    return renderCollections(buildSharedRecords('viewer', { participant }), SIGNED_OUT_CLOUD);
  });

  it('names the owner of a shared collection', () => {
    expect(screen.getByText('Shared by Olive')).toBeOnTheScreen();
  });

  it('lists its current members, read-only', async () => {
    await pressButton('People Family');

    expect(screen.getByText('Olive')).toBeOnTheScreen();
    expect(screen.getByText('Sam (you)')).toBeOnTheScreen();
    expect(screen.queryByText('Jo')).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Olive|Sam)/ })).not.toBeOnTheScreen();
  });
});

it('tells a signed-out participant to sign in before leaving', async () => {
  await renderCollections(buildSharedRecords('viewer'), SIGNED_OUT_CLOUD);

  await pressButton('Leave Family');
  await pressDialogButton('Leave');

  await screen.findByText('Couldn’t leave the collection');
  expect((await findDialog()).getByText(/sign in/i)).toBeOnTheScreen();
});
