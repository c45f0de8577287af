import { useEffect, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radius } from '@/theme';

interface SkeletonProps {
  style: StyleProp<ViewStyle>;
}

/** A block that pulses while content loads. Reanimated holds it still under reduced motion. */
export function Skeleton({ style }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return <Animated.View aria-hidden style={[styles.block, style, pulseStyle]} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.sm, backgroundColor: colors.border },
});
