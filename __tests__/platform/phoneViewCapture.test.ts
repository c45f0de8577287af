import { captureRef } from 'react-native-view-shot';

import { phoneViewCapture } from '@/platform/phone/phoneViewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it.each([
  ['iOS', '/cache/card.png'],
  ['Android', 'file:///cache/card.png'],
])('resolves to a path on %s', async (_platform, nativeResult) => {
  captureRef.mockResolvedValue(nativeResult);
  expect(await phoneViewCapture.captureView({})).toBe('/cache/card.png');
});
