import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, spacing } from '@/theme';

import { AppText } from './AppText';

interface PhotoPlaceholderProps {
  label: string;
  style: StyleProp<ViewStyle>;
}

const LANDSCAPE_PATH =
  'M2 2h36v26H2zM2 23l10-9 9 8 6-5 11 8M26 9a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0';

/** Stands in for a photo whose file is not on the device. */
export function PhotoPlaceholder({ label, style }: PhotoPlaceholderProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={[styles.placeholder, style]}>
      <Svg width="36%" height="26%" viewBox="0 0 40 30">
        <Path
          d={LANDSCAPE_PATH}
          fill="none"
          stroke={colors.borderStrong}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
      <AppText
        variant="label"
        color="textSecondary"
        align="center"
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  label: { fontSize: 11, lineHeight: 14 },
});
