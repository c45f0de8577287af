import { renderAsync } from '@testing-library/react-native';

import { ServicesContext } from '@/hooks/useServices';
import { StoresContext } from '@/hooks/useStores';
import { VenueMapScreen } from '@/screens/venueMap/VenueMapScreen';
import { createStores } from '@/stores/createStores';

import { createTestServices } from '../../support/createTestServices';
import { pressButton } from '../../support/editorSteps';
import { buildCollection, buildGame, buildVenue } from '../../support/recordFactories';
import { seedStorage } from '../../support/testStorage';

it('counts the games in the season and collection of its route, and opens the same games', async () => {
  const venue = buildVenue('Elm Park');
  const services = createTestServices();
  await seedStorage(services, {
    collection: [buildCollection({ id: 'trips' })],
    venue: [venue],
    game: [
      buildGame({ venueId: venue.id, collectionId: 'trips', date: '2025-05-01' }),
      buildGame({ venueId: venue.id, collectionId: 'trips', date: '2026-05-01' }),
      buildGame({ venueId: venue.id, date: '2025-05-01' }),
    ],
  });
  const stores = createStores(services);
  await stores.journalStore.getState().loadJournal();
  const navigation = { navigate: jest.fn() };
  const params = { season: '2025', collectionId: 'trips' };
  await renderAsync(
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <VenueMapScreen navigation={navigation} route={{ params }} />
      </StoresContext>
    </ServicesContext>,
  );

  await pressButton('Elm Park, 1 game');

  const filter = { ...params, venueId: venue.id, isAttendedOnly: true };
  expect(navigation.navigate).toHaveBeenCalledWith(
    'Tabs',
    { screen: 'History', params: { filter } },
    { pop: true },
  );
});
