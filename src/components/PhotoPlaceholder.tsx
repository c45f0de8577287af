import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, spacing } from '@/theme';

import { AppText } from './AppText';

interface PhotoPlaceholderProps {
  label: string;
  style: StyleProp<ViewStyle>;
}

const DRAWING_SOURCE = require('../assets/photo-placeholder.svg');

/** Stands in for a photo whose file is not on the device. */
export function PhotoPlaceholder({ label, style }: PhotoPlaceholderProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={[styles.placeholder, style]}>
      <Image source={DRAWING_SOURCE} contentFit="contain" style={styles.drawing} />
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
  drawing: { width: '36%', height: '26%' },
  label: { fontSize: 11, lineHeight: 14 },
});
