import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type AccessibilityProps } from 'react-native';

import { colors, fonts, radius } from '@/theme';

interface MonogramProps extends AccessibilityProps {
  /** One or two letters. */
  text: string;
  backgroundColor: string;
  size: number;
}

export function Monogram({
  text,
  backgroundColor,
  size,
  ...accessibilityProps
}: MonogramProps): ReactElement {
  const fontSize = Math.round(size * (text.length > 1 ? 0.38 : 0.5));

  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
      {...accessibilityProps}>
      <Text allowFontScaling={false} style={[styles.text, { fontSize }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  text: { color: colors.onPrimary, fontFamily: fonts.extraBold },
});
