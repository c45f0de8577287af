import { useRef, type RefObject } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { LayoutChangeEvent } from 'react-native';
import {
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import type { GameFormValues } from '@/domain/gameForm';

interface ErrorScrolling {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Returns the `onLayout` handler of the section that holds `fieldNames`. */
  trackSection: (
    fieldNames: readonly (keyof GameFormValues)[],
  ) => (event: LayoutChangeEvent) => void;
  /** A field outside the tracked sections is at the top of the form. */
  scrollToFirstError: (errors: FieldErrors<GameFormValues>) => void;
}

/** A message is below its input, so only this much of the end of a tall section is scrolled to. */
const MAX_REVEALED_HEIGHT = 240;

export function useErrorScrolling(): ErrorScrolling {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsByFieldName = useRef(new Map<string, number>()).current;

  return {
    scrollRef,
    trackSection: fieldNames => event => {
      const { y, height } = event.nativeEvent.layout;
      const offset = y + Math.max(0, height - MAX_REVEALED_HEIGHT);
      fieldNames.forEach(fieldName => offsetsByFieldName.set(fieldName, offset));
    },
    scrollToFirstError(errors) {
      const offsets = Object.keys(errors).map(fieldName => offsetsByFieldName.get(fieldName) ?? 0);
      // The scroll view sets its own offset on each frame while the keyboard closes.
      KeyboardController.dismiss().then(() =>
        scrollRef.current?.scrollTo({ y: Math.min(...offsets), animated: !isMotionReduced }),
      );
    },
  };
}
