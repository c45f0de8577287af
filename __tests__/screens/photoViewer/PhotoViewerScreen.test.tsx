import {
  act,
  configure,
  renderAsync,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { Skeleton } from '@/components/Skeleton';
import { ServicesContext } from '@/hooks/useServices';
import { StoresContext } from '@/hooks/useStores';
import { PhotoViewerScreen } from '@/screens/photoViewer/PhotoViewerScreen';
import { createStores } from '@/stores/createStores';

import { createTestServices } from '../../support/createTestServices';
import { pressButton } from '../../support/editorSteps';
import { buildGame, buildPhoto } from '../../support/recordFactories';
import { seedStorage } from '../../support/testStorage';

configure({ asyncUtilTimeout: 20_000 });

// The viewport is 320 × 640, in which each 4:3 photo fits at 320 × 240.
const CENTER = { x: 160, y: 320 };
const RECORDS = {
  game: [buildGame({ id: 'game' })],
  photo: [
    ...Array.from({ length: 6 }, (_, index) => buildPhoto('game', { id: `photo${index + 1}` })),
    buildPhoto('game', { id: 'ticket', isTicket: true }),
  ],
};

async function openViewer(photoId = 'photo2', kind = 'game') {
  const services = createTestServices();
  await seedStorage(services, RECORDS);
  const stores = createStores(services);
  await stores.journalStore.getState().loadJournal();
  const navigation = { goBack: jest.fn() };
  await renderAsync(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <StoresContext value={stores}>
          <PhotoViewerScreen
            navigation={navigation}
            route={{ params: { source: { kind, gameId: 'game' }, photoId } }}
          />
        </StoresContext>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Skeleton).length).toBe(0));
  return { navigation, stores };
}

async function fireGesture(testId, events = []) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  // Gesture handler passes new callbacks to an attached gesture in a later task.
  await act(() => new Promise(resolve => setImmediate(resolve)));
}

function firePan(testId, values, endState = State.END) {
  const startEvent = { translationX: 0, velocityX: 0 };
  const lastEvent = { ...startEvent, ...values };
  return fireGesture(testId, [
    { state: State.BEGAN },
    { ...startEvent, state: State.ACTIVE },
    lastEvent,
    { ...lastEvent, state: endState },
  ]);
}

function firePinch(scale, { x, y } = CENTER) {
  return fireGesture('pinch', [
    { state: State.BEGAN },
    { state: State.ACTIVE, scale: 1 },
    { scale, focalX: x, focalY: y },
  ]);
}

async function expectZoom({ scale, x = 0, y = 0 }) {
  await waitFor(() => {
    expect(getAnimatedStyle(screen.getByTestId('photoPage')).transform).toEqual([
      { translateX: expect.closeTo(x) },
      { translateY: expect.closeTo(y) },
      { scale: expect.closeTo(scale) },
    ]);
  });
}

describe('paging', () => {
  it('mounts only the open photo and its neighbours', async () => {
    await openViewer();

    expect(screen.getAllByTestId('photoPage', { includeHiddenElements: true })).toHaveLength(3);
  });

  it.each([
    ['a long swipe left', { translationX: -200 }, '3 of 6'],
    ['a long swipe right', { translationX: 200 }, '1 of 6'],
    ['a short, fast swipe', { translationX: -30, velocityX: -900 }, '3 of 6'],
    ['a short, slow swipe', { translationX: -30 }, '2 of 6'],
  ])('settles after %s', async (_, values, expectedPosition) => {
    await openViewer();

    await firePan('page', values);

    expect(screen.getByText(expectedPosition)).toBeOnTheScreen();
    await expectZoom({ scale: 1 });
  });

  it('stops at the first photo', async () => {
    await openViewer('photo1');

    await firePan('page', { translationX: 300 });

    expect(screen.getByText('1 of 6')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous photo' })).toBeDisabled();
  });

  it('pages by button, and resets the zoom', async () => {
    await openViewer();
    await firePinch(3);

    await pressButton('Next photo');

    expect(screen.getByText('3 of 6')).toBeOnTheScreen();
    await expectZoom({ scale: 1 });
  });

  it('keeps tickets apart from photos', async () => {
    await openViewer('ticket', 'tickets');

    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });
});

describe('zoom', () => {
  it('keeps the focal point of a pinch still', async () => {
    await openViewer();

    await firePinch(4, { x: CENTER.x + 50, y: CENTER.y - 20 });

    await expectZoom({ scale: 4, x: -150, y: 60 });
  });

  it.each([
    [20, 5],
    [1.05, 1],
    [0.3, 1],
  ])('settles a pinch to %d at scale %d', async (pinchScale, expectedScale) => {
    await openViewer();

    await firePinch(pinchScale);

    await expectZoom({ scale: expectedScale });
  });

  it('zooms in on a double tap, and out on the next', async () => {
    await openViewer();

    await fireGesture('doubleTap', [{ state: State.ACTIVE, x: CENTER.x - 100, y: CENTER.y }]);
    await expectZoom({ scale: 2.5, x: 150 });

    await fireGesture('doubleTap');
    await expectZoom({ scale: 1 });
  });

  it('pans no further than the edges of the photo', async () => {
    await openViewer();
    await firePinch(3);

    await firePan('pan', { translationX: -2000, translationY: 2000 });

    await expectZoom({ scale: 3, x: -320, y: 40 });
  });

  it('neither pages nor closes while zoomed', async () => {
    const { navigation } = await openViewer();
    await firePinch(3);

    await firePan('page', { translationX: -300 });
    await firePan('dismiss', { translationY: 300 });

    expect(navigation.goBack).not.toHaveBeenCalled();
    expect(screen.getByText('2 of 6')).toBeOnTheScreen();
  });
});

describe('swipe down', () => {
  it('closes the viewer', async () => {
    const { navigation } = await openViewer();

    await firePan('dismiss', { translationY: 220 });

    expect(navigation.goBack).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['is short', { translationY: 40 }, State.END],
    ['turns back', { translationY: 220, velocityY: -900 }, State.END],
    ['is cancelled', { translationY: 220 }, State.CANCELLED],
  ])('leaves it open if the swipe %s', async (_, values, endState) => {
    const { navigation } = await openViewer();

    await firePan('dismiss', values, endState);

    expect(navigation.goBack).not.toHaveBeenCalled();
  });
});

describe('overlay', () => {
  it('centres its text', async () => {
    await openViewer();

    for (const text of ['2 of 6', 'Gulls v Owls', '30 May 2026']) {
      expect(screen.getByText(text)).toHaveStyle({ textAlign: 'center' });
    }
  });

  it('ignores presses while a tap has hidden it', async () => {
    await openViewer();

    await fireGesture('tap');
    await userEvent.press(screen.getByRole('button', { name: 'Next photo' }));
    expect(screen.getByText('2 of 6')).toBeOnTheScreen();

    await fireGesture('tap');
    await userEvent.press(screen.getByRole('button', { name: 'Next photo' }));
    expect(screen.getByText('3 of 6')).toBeOnTheScreen();
  });
});

it('stops showing a photo that is deleted while it is open', async () => {
  const { stores } = await openViewer();

  await act(() => stores.journalActions.deleteGame('game'));

  expect(screen.getByText('This photo has been removed.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark favourite photo' })).toBeNull();
});

it('closes if the requested photo no longer exists', async () => {
  const { navigation } = await openViewer('missing');

  expect(navigation.goBack).toHaveBeenCalledTimes(1);
});
