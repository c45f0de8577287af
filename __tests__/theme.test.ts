import { fontSources } from '@/assets/fonts';
import { colors, fonts, teamColors } from '@/theme';

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colorPair) {
  const luminances = colorPair.map(color => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  'background',
  'surface',
  'surfaceMuted',
  'print',
  'primaryContainer',
  'highlight',
  'errorContainer',
])('on %s', backgroundName => {
  it.each(['text', 'textSecondary', 'primary', 'onPrimaryContainer', 'error'])(
    '%s has a contrast of 4.5 or more',
    textName => {
      expect(calculateContrast(colors[textName], colors[backgroundName])).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );
});

it.each(teamColors)('initials have a contrast of 4.5 or more on %s', teamColor => {
  expect(calculateContrast(colors.onPrimary, teamColor)).toBeGreaterThanOrEqual(4.5);
});

it('outlines inputs at a contrast of 3 or more', () => {
  expect(calculateContrast(colors.borderStrong, colors.background)).toBeGreaterThanOrEqual(3);
});

it('bundles exactly the font families in use', () => {
  expect(Object.keys(fontSources).sort()).toEqual(Object.values(fonts).sort());
});
