import Share from 'react-native-share';

import { phoneShareSheet } from '@/platform/phone/phoneShareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('shares a file by its encoded URI', async () => {
  Share.open.mockResolvedValue({ success: true, message: 'com.apple.UIKit.activity.AirDrop' });
  expect(await phoneShareSheet.shareFile('/cache/My games.csv', 'text/csv')).toBe(true);
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/My%20games.csv',
    type: 'text/csv',
  });
});

it('resolves to false on cancellation', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) =>
    failOnCancel
      ? Promise.reject(new Error('User did not share'))
      : { success: false, dismissedAction: true },
  );
  expect(await phoneShareSheet.shareText('Join my collection')).toBe(false);
});
