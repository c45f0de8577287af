import { configure, renderAsync, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Services } from '@/stores/Services';

import App from '../../App';
import { FakeDialogHost } from '../../dev/fakes/FakeDialogHost';
import type { FakeDialogs } from '../../dev/fakes/FakeDialogs';
import { createTestServices, type TestServices } from './createTestServices';

type AppServices = Services & { dialogs: FakeDialogs };

// The default of one second is too short for a whole-app render on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

async function launchApp(services: AppServices) {
  await renderAsync(
    <>
      <App services={services} />
      <FakeDialogHost dialogs={services.dialogs} />
    </>,
  );
  await waitFor(() => expect(screen.queryAllByLabelText('Opening your journal').length).toBe(0));
}

/** Renders the whole app, and resolves once the journal has loaded or failed to load. */
export async function renderApp<S extends AppServices = TestServices>({
  services = createTestServices() as AppServices as S,
}: { services?: S } = {}) {
  await launchApp(services);
  return {
    services,
    user: userEvent.setup(),
    /** Ends the app, then starts it on the same services and stored data. */
    async relaunch() {
      await screen.unmountAsync();
      services.dialogs.openDialogs.setState([], true);
      await launchApp(services);
    },
  };
}
