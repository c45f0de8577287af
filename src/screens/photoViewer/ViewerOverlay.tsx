import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

interface ViewerOverlayProps {
  isVisible: boolean;
  dismissTranslateY: SharedValue<number>;
  children: ReactNode;
}

/** Holds the viewer's two bars, which fade out while hidden and during a swipe down. */
export function ViewerOverlay({
  isVisible,
  dismissTranslateY,
  children,
}: ViewerOverlayProps): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible && dismissTranslateY.get() === 0 ? 1 : 0, { duration: 150 }),
  }));

  return (
    <Animated.View
      pointerEvents={isVisible ? 'box-none' : 'none'}
      style={[styles.overlay, fadeStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'space-between' },
});
