import { Alert } from 'react-native';

import { phoneDialogs } from '@/platform/phone/phoneDialogs';

function showDialog() {
  const alertSpy = jest.spyOn(Alert, 'alert');
  const result = phoneDialogs.showDialog({
    title: 'Delete this game?',
    actions: [{ value: 'delete', label: 'Delete', isDestructive: true }],
    cancelLabel: 'Keep',
  });
  const [, , buttons, options] = alertSpy.mock.lastCall;
  return { result, buttons, options };
}

it.each([
  ['destructive', 'delete'],
  ['cancel', null],
])('resolves the %s button to %s', async (style, expectedValue) => {
  const { result, buttons } = showDialog();
  buttons.find(button => button.style === style).onPress();
  expect(await result).toBe(expectedValue);
});

it("resolves to null when Android's back button dismisses it", async () => {
  const { result, options } = showDialog();
  options.onDismiss();
  expect(await result).toBeNull();
});
