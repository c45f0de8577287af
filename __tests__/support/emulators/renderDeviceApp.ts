import { act, configure, fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../createTestServices';
import { openTab, pressButton } from '../editorSteps';
import { renderApp } from '../renderApp';

// The Functions emulator starts a process at a function's first call, and runs the calls and
// triggers of every test file through one queue.
configure({ asyncUtilTimeout: 60_000 });

// The emulators update the stores at any moment, so React must not warn of updates outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Ends the headless app of `device`, a `TestDevice`, and renders the whole app on its services. */
export async function renderDeviceApp(device) {
  device.quit();
  await device.storage?.repository.runTransaction(() => {});
  return renderApp({ services: createTestServices(device.services) });
}

/** Opens Settings and waits until the app has downloaded and uploaded everything. */
export async function waitUntilUpToDate() {
  await openTab('Settings');
  await screen.findByRole('button', { name: 'Sync, Up to date' });
}

export async function signInFromSettings() {
  await openTab('Settings');
  await pressButton('Sign in with test account');
  await waitUntilUpToDate();
}

export async function turnOnPhotoNotifications() {
  await openTab('Settings');
  const toggle = screen.getByRole('switch', { name: 'Shared photos' });
  await act(async () => fireEvent(toggle, 'valueChange', true));
}
