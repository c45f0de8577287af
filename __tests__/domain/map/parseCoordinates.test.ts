import fc from 'fast-check';

import { formatCoordinates } from '@/domain/map/coordinates';
import { parseCoordinates } from '@/domain/map/parseCoordinates';

it.each([
  '51.555, -0.108',
  '51.555,-0.108',
  '  51.555 \t -0.108\n',
  '51.555 , - 0.108.',
  '(51.555, -0.108)',
  '[51.555; -0.108]',
  '"51.555, -0.108"',
  '+51.555/-.108',
  '51.555, −0.108',
  '51.555,\u00a0–0.108',
  '\u202a51.555, \u200e-0.108\u202c',
  '51,555 -0,108',
  '51,555; -0,108',
  '51,555, -0,108',
  '51,555,-0,108',
  '51.555°, -0.108°',
  '51.555° -0.108°',
  '51.555° N, 0.108° W',
  '51,555º N 0,108º W',
  '51.555n0.108w',
  'N51.555 W0.108',
  'N 51.555, W 0.108',
  '0.108 W, 51.555 N',
  `51°33'18"N 0°06'28.8"W`,
  `51° 33' 18'' N, 0° 6' 28.8'' W`,
  '51°33′18″N 0°6′28.8″W',
  '51°33’18” -0°6’28,8”',
  '51 33 18 N 0 6 28.8 W',
  `N 51° 33.3' W 0° 6.48'`,
  'Lat: 51.555, Long: -0.108',
  'longitude -0.108 latitude 51.555',
  'geo:51.555,-0.108?z=10',
  'https://maps.example/place/Ground/@51.555,-0.108,17z',
  'https://maps.example/?ll=51.555%2C-0.108',
])('reads %j', text => {
  expect(parseCoordinates(text)).toEqual({ coordinates: { latitude: 51.555, longitude: -0.108 } });
});

it.each([
  ['0,0', 0, 0],
  ['-0, -0', 0, 0],
  ['51 33', 51, 33],
  ['-90, 180', -90, 180],
  ['37.82 S 144.983 E', -37.82, 144.983],
  ['48,2188, 11,6247', 48.2188, 11.6247],
  ['48.218812345678, 11.624707654321', 48.21881, 11.62471],
])('reads %j as %d, %d', (text, latitude, longitude) => {
  expect(parseCoordinates(text)).toEqual({ coordinates: { latitude, longitude } });
});

it.each([
  ['151.2, -33.8', /Latitude must be between -90 and 90, and this is 151.2/],
  ['51.5, 181', /Longitude must be between -180 and 180, and this is 181/],
  ['51,5,3', /commas can be read in two ways/],
  ['51.555', /Enter two numbers/],
  [`51°33'18"N`, /Enter two numbers/],
  ['51.5, 0.1, 12', /Enter two numbers/],
  ['51.5 N 0.1', /Enter two numbers/],
  ['51.5 N, 0.1 S', /One number needs N or S/],
  ['51.5 N, -0.1 W', /either a minus sign or/],
  [`51°73'N 0°6'W`, /Minutes and seconds must be under 60/],
  ['https://maps.example/Ab3dE', /link has no coordinates/],
])('refuses %j and names the cause', (text, expectedMessage) => {
  expect(parseCoordinates(text)).toEqual({ errorMessage: expect.stringMatching(expectedMessage) });
});

it.each(['', 'Essen', 'Long Beach', 'New', '100 Mile House'])(
  'leaves %j to the town search',
  text => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

it('reads back any coordinates that the app displays', () => {
  const generateDegrees = limit =>
    fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map(value => value / 1e5);

  fc.assert(
    fc.property(
      fc.record({ latitude: generateDegrees(90), longitude: generateDegrees(180) }),
      coordinates => {
        expect(parseCoordinates(formatCoordinates(coordinates))).toEqual({ coordinates });
      },
    ),
    { seed: 1 },
  );
});
