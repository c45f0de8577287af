import { screen } from '@testing-library/react-native';

import { SyncBanner } from '@/components/SyncBanner';
import { GalleryScreen } from '@/screens/gallery/GalleryScreen';

import { buildSharedRecords } from '../../support/buildSharedRecords';
import { chooseOption, openTab, pressButton } from '../../support/editorSteps';
import {
  buildCollection,
  buildGame,
  buildParticipant,
  buildPhoto,
} from '../../support/recordFactories';
import { renderSeededApp } from '../../support/renderSeededApp';

const RECORDS = {
  collection: [buildCollection({ id: 'trips', name: 'Trips' })],
  game: [
    buildGame({ id: 'recent' }),
    buildGame({ id: 'trip', date: '2024-02-29', collectionId: 'trips', notes: 'Leap day' }),
  ],
  photo: [
    buildPhoto('recent', { isFavorite: true }),
    buildPhoto('recent'),
    buildPhoto('recent', { isTicket: true }),
    buildPhoto('trip', { isFavorite: true }),
  ],
};

async function openGallery(records = RECORDS) {
  await renderSeededApp(records);
  await openTab('Gallery');
}

function countPhotos() {
  return screen.queryAllByRole('button', { name: /^(Photo of|Ticket for) / }).length;
}

it('leads to History when no game has a photo', async () => {
  await openGallery({ game: [buildGame()] });

  await pressButton('Choose a game');

  expect(screen.getByRole('tab', { name: 'History' })).toBeSelected();
});

it('mounts one sync banner while it is empty', async () => {
  await openGallery({});

  expect(screen.UNSAFE_getByType(GalleryScreen).findAllByType(SyncBanner).length).toBe(1);
});

it('shows photos by season, without tickets', async () => {
  await openGallery();

  const headings = screen.getAllByRole('heading', { name: / season$/ });
  expect(headings.map(heading => heading.props.children)).toEqual(['2026 season', '2024 season']);
  expect(countPhotos()).toBe(3);
});

it('tells the user’s collection from a friend’s of the same name', async () => {
  const records = buildSharedRecords('viewer');
  Object.assign(records.collection[1], { name: 'My games', createdAt: '2020-01-01T00:00:00.000Z' });
  records.participant.push({
    ...buildParticipant('family', 'owner', 'owner'),
    displayLabel: 'Dad',
  });
  await openGallery(records);

  await pressButton(/^Collection/);

  const [ownOption, sharedOption] = await screen.findAllByRole('radio', { name: /^My games/ });
  expect(ownOption).toHaveAccessibleName('My games, Private');
  expect(sharedOption).toHaveAccessibleName('My games, Shared by Dad');
});

it('combines the favourites and collection filters', async () => {
  await openGallery();

  await pressButton('Favourites only');
  expect(countPhotos()).toBe(2);

  await pressButton('Collection: All collections');
  await chooseOption('Trips');
  expect(countPhotos()).toBe(1);
});

it('offers no collection filter for a journal with one collection', async () => {
  await openGallery({ game: [buildGame({ id: 'recent' })], photo: [buildPhoto('recent')] });

  expect(screen.queryAllByRole('button', { name: /^Collection: / })).toHaveLength(0);
});

it('opens the viewer on the tapped photo, and its game from there', async () => {
  await openGallery();

  await pressButton(/^Photo of Gulls v Owls, 29 Feb 2024/);
  expect(await screen.findByText('3 of 3')).toBeOnTheScreen();

  await pressButton('View game');
  expect(await screen.findByText('Leap day')).toBeOnTheScreen();
});

it('keeps an unmarked favourite in the viewer until it closes', async () => {
  await openGallery();
  await pressButton('Favourites only');
  await pressButton(/^Photo of Gulls v Owls, 30 May 2026/);

  await pressButton('Mark favourite photo');

  await screen.findByRole('button', { name: 'Mark favourite photo', selected: false });
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  await pressButton('Close photo');
  expect(countPhotos()).toBe(1);
});

it.each([
  ['editor', 1],
  ['viewer', 0],
])('shows the %s of a shared collection %i favourite buttons', async (role, expectedCount) => {
  const game = buildGame({ collectionId: 'family', createdBy: 'owner' });
  await openGallery(buildSharedRecords(role, { game: [game], photo: [buildPhoto(game.id)] }));

  await pressButton(/^Photo of /);

  await screen.findByText('1 of 1');
  expect(screen.queryAllByRole('button', { name: 'Mark favourite photo' })).toHaveLength(
    expectedCount,
  );
});
