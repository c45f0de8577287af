import { act, screen, waitFor } from '@testing-library/react-native';

import { getUserSubpath } from '@/domain/cloud/paths';

import { addPhotos, pressBack, pressButton, saveGameForm } from '../support/editorSteps';
import {
  renderDeviceApp,
  turnOnPhotoNotifications,
  waitUntilUpToDate,
} from '../support/emulators/renderDeviceApp';
import { startSharedCollection } from '../support/emulators/TestDevice';
import { readDocuments } from '../support/emulators/unrestrictedFirestore';

it('notifies the owner, naming the collection, when an editor adds a photo', async () => {
  const { owner, participant: editor, collectionId } = await startSharedCollection('editor');
  await owner.logGame({ collectionId, notes: 'Derby day' });
  await owner.waitUntilSynced();
  await renderDeviceApp(owner);
  await turnOnPhotoNotifications();
  await waitFor(async () =>
    expect(await readDocuments(getUserSubpath(owner.userId, 'device'))).toMatchObject([
      { notifyOnSharedPhotos: true },
    ]),
  );
  await screen.unmountAsync();

  await renderDeviceApp(editor);
  await pressButton(/^Latest game: Gulls v Owls/);
  await pressButton('Edit game');
  await addPhotos(editor.services, 1);
  await saveGameForm();
  await pressBack();
  await waitUntilUpToDate();
  await screen.unmountAsync();

  await renderDeviceApp(owner);
  const { localNotifications } = owner.services;
  const expectedNotification = { title: 'Family', body: 'Sam added photos to Family.' };
  await waitFor(() =>
    expect(localNotifications.shownNotifications).toMatchObject([expectedNotification]),
  );

  await act(async () =>
    localNotifications.tapNotification(localNotifications.shownNotifications[0]),
  );
  expect(await screen.findByRole('button', { name: 'Open photo 1 of 1' })).toBeOnTheScreen();
  expect(screen.getByText('Derby day')).toBeOnTheScreen();
  expect(screen.getByText(/Added by Sam/)).toBeOnTheScreen();
});
