import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { projectTranslation, SWIPE_ACTIVATION_DISTANCE } from './swipes';

interface Paging {
  index: number;
  /** The scroll position in pages. In points it would exceed float precision at 50,000 photos. */
  position: SharedValue<number>;
  gesture: PanGesture;
  showPage: (index: number) => void;
}

/** Both are fractions of a page. */
const PAGE_CHANGE_THRESHOLD = 0.35;
const MAX_OVERSCROLL = 0.15;

export function usePaging(initialIndex: number, pageCount: number, pageWidth: number): Paging {
  const [index, setIndex] = useState(initialIndex);
  const position = useSharedValue(initialIndex);
  const startPosition = useSharedValue(initialIndex);
  // The UI thread's copy of `index`: a second swipe can end before React has rendered the first.
  const targetIndex = useSharedValue(initialIndex);
  const lastIndex = pageCount - 1;

  function showPage(requestedIndex: number): void {
    'worklet';
    const newIndex = clamp(requestedIndex, 0, lastIndex);
    targetIndex.set(newIndex);
    position.set(withTiming(newIndex, { duration: 240, easing: Easing.out(Easing.cubic) }));
    scheduleOnRN(setIndex, newIndex);
  }

  const gesture = Gesture.Pan()
    .withTestId('page')
    .maxPointers(1)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onStart(() => startPosition.set(position.get()))
    .onUpdate(event => {
      const newPosition = startPosition.get() - event.translationX / pageWidth;
      position.set(clamp(newPosition, -MAX_OVERSCROLL, lastIndex + MAX_OVERSCROLL));
    })
    .onEnd((event, isCompleted) => {
      const distance = -projectTranslation(event.translationX, event.velocityX) / pageWidth;
      const changesPage = isCompleted && Math.abs(distance) > PAGE_CHANGE_THRESHOLD;
      showPage(targetIndex.get() + (changesPage ? Math.sign(distance) : 0));
    });

  return { index, position, gesture, showPage };
}
