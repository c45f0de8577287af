import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { projectTranslation, SWIPE_ACTIVATION_DISTANCE } from './swipes';

interface DismissGesture {
  translateY: SharedValue<number>;
  gesture: PanGesture;
}

const DISMISS_DISTANCE = 140;

export function useDismissGesture(onDismiss: () => void): DismissGesture {
  const translateY = useSharedValue(0);

  const gesture = Gesture.Pan()
    .withTestId('dismiss')
    .maxPointers(1)
    .activeOffsetY(SWIPE_ACTIVATION_DISTANCE)
    .onUpdate(event => translateY.set(Math.max(0, event.translationY)))
    .onEnd((event, isCompleted) => {
      const distance = projectTranslation(event.translationY, event.velocityY);
      if (isCompleted && distance > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        translateY.set(withTiming(0));
      }
    });

  return { translateY, gesture };
}
