import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text,
  type AccessibilityProps,
  type StyleProp,
  type TextStyle,
} from 'react-native';

import { colors, fonts, radius } from '@/theme';

interface MonogramProps extends AccessibilityProps {
  /** One or two letters. */
  text: string;
  backgroundColor: string;
  size: number;
  style?: StyleProp<TextStyle>;
}

export function Monogram({
  text,
  backgroundColor,
  size,
  style,
  ...accessibilityProps
}: MonogramProps): ReactElement {
  const fontSize = Math.round(size * (text.length > 1 ? 0.38 : 0.5));

  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.circle,
        { width: size, height: size, lineHeight: size, fontSize, backgroundColor },
        style,
      ]}
      {...accessibilityProps}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  circle: {
    flexShrink: 0,
    overflow: 'hidden',
    borderRadius: radius.full,
    color: colors.onPrimary,
    fontFamily: fonts.extraBold,
    textAlign: 'center',
  },
});
