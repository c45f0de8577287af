const { Dimensions } = require('react-native');

// The preset's default has fontScale 2. This size matches the list size in FlashList's set-up file.
const PHONE_DIMENSIONS = { width: 400, height: 900, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });

// Each factory runs on first import, so a test that renders nothing loads none of these libraries.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  reanimated.setUpTests();
  return reanimated;
});
