import { act, screen } from '@testing-library/react-native';

import { chooseOption, enterText, openSetting, pressButton } from '../support/editorSteps';
import { createTestServices } from '../support/createTestServices';
import { buildGame, buildVenue } from '../support/recordFactories';
import { renderApp } from '../support/renderApp';
import { findDialog } from '../support/systemDialogs';
import { openStorage, seedStorage } from '../support/testStorage';

const ELM_PARK = buildVenue('Elm Park', { latitude: 51.555, longitude: -0.108 });
const DOCK_ROAD = buildVenue('Dock Road', { latitude: 53.43, longitude: -2.96 });
const THE_REC = buildVenue('The Rec');
const RECORDS = {
  venue: [ELM_PARK, DOCK_ROAD, THE_REC],
  game: [ELM_PARK, ELM_PARK, DOCK_ROAD, THE_REC].map(venue => buildGame({ venueId: venue.id })),
};

let services;

function emitPageEvent(event) {
  return act(async () => services.htmlPage.emitMessage(JSON.stringify(event)));
}

function getPostedPins() {
  return services.htmlPage.postedMessages
    .map(message => JSON.parse(message))
    .findLast(command => command.type === 'setPins').pins;
}

async function openVenueMap(records) {
  services = createTestServices();
  await seedStorage(services, records);
  await renderApp({ services });
  await openSetting('Favourites');
  await chooseOption('Venues');
  await pressButton('Venue map');
  await emitPageEvent({ type: 'ready' });
}

async function readVenue(venueId) {
  return (await openStorage(services)).repository.getJournal().venues.get(venueId);
}

it('shows two pins and lists the venue without coordinates', async () => {
  await openVenueMap(RECORDS);

  expect(getPostedPins()).toMatchObject([
    { id: ELM_PARK.id, latitude: 51.555, longitude: -0.108 },
    { id: DOCK_ROAD.id, latitude: 53.43, longitude: -2.96 },
  ]);
  expect(screen.getByRole('button', { name: /^Add pin for/ })).toHaveAccessibleName(
    'Add pin for The Rec',
  );
});

it('leads from a tapped pin to the games at its venue', async () => {
  await openVenueMap(RECORDS);
  await emitPageEvent({ type: 'pinPress', pinId: ELM_PARK.id });
  expect(screen.getByRole('heading', { name: 'Elm Park' })).toBeOnTheScreen();

  await pressButton('See 2 games');

  expect(await screen.findByRole('tab', { name: 'History', selected: true })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Gulls v Owls/ })).toHaveLength(2);
});

it('lists each pin as a button for a screen reader', async () => {
  await openVenueMap(RECORDS);

  expect(screen.getByRole('button', { name: 'Elm Park, 2 games' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Dock Road, 1 game' })).toBeOnTheScreen();
});

it('pins a venue at 0, 0 and shows a name with markup as typed', async () => {
  const venue = buildVenue(`<b>"O'Neil" Park</b>`, { latitude: 0, longitude: 0 });
  await openVenueMap({ venue: [venue], game: [buildGame({ venueId: venue.id })] });
  await emitPageEvent({ type: 'pinPress', pinId: venue.id });

  expect(getPostedPins()).toEqual([{ id: venue.id, isFavorite: false, latitude: 0, longitude: 0 }]);
  expect(screen.getByRole('heading', { name: `<b>"O'Neil" Park</b>` })).toBeOnTheScreen();
});

it('counts no upcoming, deleted or unattended game', async () => {
  const game = [
    { date: '2026-12-01' },
    { deletedAt: '2026-06-10T12:00:00.000Z', deletedOnDeviceId: 'other' },
    { createdBy: 'friend' },
  ].map(fields => buildGame({ ...fields, venueId: ELM_PARK.id }));
  await openVenueMap({ venue: [ELM_PARK], game: [...game, buildGame()] });

  expect(screen.getByRole('heading', { name: 'No venues yet' })).toBeOnTheScreen();
});

it('sends the pins again when the page reloads', async () => {
  await openVenueMap(RECORDS);
  services.htmlPage.postedMessages.length = 0;
  await emitPageEvent({ type: 'ready' });

  expect(getPostedPins()).toHaveLength(2);
});

describe('adding a pin', () => {
  beforeEach(async () => {
    await openVenueMap(RECORDS);
    await pressButton('Add pin for The Rec');
  });

  it('saves a searched town, adjusted by a tap on the map', async () => {
    await enterText('Town or coordinates', 'portland');
    await pressButton('Portland, OR, United States');
    await emitPageEvent({ type: 'mapPress', coordinates: { latitude: 45.52, longitude: -122.69 } });
    await pressButton('Save location');

    expect(await readVenue(THE_REC.id)).toMatchObject({
      city: 'Portland',
      country: 'US',
      latitude: 45.52,
      longitude: -122.69,
    });
    expect(getPostedPins()).toHaveLength(3);
  });

  it('explains out-of-range numbers and saves corrected ones', async () => {
    await enterText('Town or coordinates', '144.983, -37.82');
    expect(screen.getByRole('alert')).toHaveTextContent(/Latitude must be between -90 and 90/);

    await enterText('Town or coordinates', '-37.82, 144.983');
    await pressButton(/^Use these coordinates/);
    await pressButton('Save location');

    expect(await readVenue(THE_REC.id)).toMatchObject({ country: 'AU', latitude: -37.82 });
  });

  it('keeps the chosen location on screen if the save fails', async () => {
    await emitPageEvent({ type: 'mapPress', coordinates: { latitude: 53.8, longitude: -1.55 } });
    services.keyValueStorage.failWrites();
    await pressButton('Save location');

    expect((await findDialog()).getByText('Couldn’t save the location')).toBeOnTheScreen();
    expect(screen.getByText('Leeds, United Kingdom')).toBeOnTheScreen();
  });
});
