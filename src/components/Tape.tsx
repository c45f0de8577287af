import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '@/theme';

interface TapeProps {
  style?: StyleProp<ViewStyle>;
}

/** A strip of tape across the top edge of its parent. */
export function Tape({ style }: TapeProps): ReactElement {
  return <View style={[styles.tape, style]} />;
}

const styles = StyleSheet.create({
  tape: {
    position: 'absolute',
    top: -9,
    alignSelf: 'center',
    width: 60,
    height: 20,
    opacity: 0.85,
    pointerEvents: 'none',
    backgroundColor: colors.decoration,
    transform: [{ rotate: '-2deg' }],
  },
});
