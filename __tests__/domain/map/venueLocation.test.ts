import { loadTownIndex } from '@/assets/mapData';
import { findTownAt } from '@/domain/map/findTownAt';
import { moveLocation, NO_LOCATION } from '@/domain/map/venueLocation';

const NORTH_LONDON = { latitude: 51.555, longitude: -0.108 };
const WEMBLEY = { city: 'Wembley', country: 'GB', latitude: 51.552, longitude: -0.297 };

function moveToPoint(location, coordinates) {
  return moveLocation(location, coordinates, findTownAt(loadTownIndex(), coordinates));
}

it('fills the city and country of a point, preferring a city to its suburb', () => {
  expect(moveToPoint(NO_LOCATION, NORTH_LONDON)).toEqual({
    city: 'London',
    country: 'GB',
    ...NORTH_LONDON,
  });
});

it('does not choose a larger city across a border', () => {
  const windsor = { latitude: 42.3, longitude: -83.02 };

  expect(moveToPoint(NO_LOCATION, windsor)).toMatchObject({ city: 'Windsor', country: 'CA' });
});

it('keeps a typed city', () => {
  expect(moveToPoint({ ...NO_LOCATION, city: 'Holloway' }, NORTH_LONDON)).toMatchObject({
    city: 'Holloway',
    country: 'GB',
  });
});

it('keeps the city when the pin is adjusted nearby', () => {
  expect(moveToPoint(WEMBLEY, NORTH_LONDON)).toEqual({ ...WEMBLEY, ...NORTH_LONDON });
});

it('replaces the city and country when the pin moves far', () => {
  expect(moveToPoint(WEMBLEY, { latitude: 41.948, longitude: -87.655 })).toMatchObject({
    city: 'Chicago',
    country: 'US',
  });
});

it('has no city or country far from any town', () => {
  const origin = { latitude: 0, longitude: 0 };

  expect(moveToPoint(WEMBLEY, origin)).toEqual({ ...NO_LOCATION, ...origin });
});
