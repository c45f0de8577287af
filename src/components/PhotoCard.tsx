import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, pressedStyle, shadows, spacing, tilts, type Tilt } from '@/theme';

import { AppText } from './AppText';
import { Tape } from './Tape';

interface PhotoCardProps {
  /** The picture, which fills the frame's opening. */
  children: ReactNode;
  caption?: string;
  footer?: ReactNode;
  tilt?: Tilt;
  size?: 'small' | 'large';
  aspectRatio?: number;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** An instant print with a strip of tape and a handwritten caption. */
export function PhotoCard({
  children,
  caption,
  footer,
  tilt = 'none',
  size = 'small',
  aspectRatio = 1,
  onPress,
  accessibilityLabel = caption,
  style,
}: PhotoCardProps): ReactElement {
  const isLarge = size === 'large';
  const frameStyle = [styles.frame, isLarge && styles.largeFrame, tilts[tilt], style];
  const content = (
    <>
      <View style={[styles.picture, { aspectRatio }]}>{children}</View>
      {caption ? (
        <AppText variant={isLarge ? 'handwritingLarge' : 'handwriting'} numberOfLines={2}>
          {caption}
        </AppText>
      ) : null}
      {footer}
      <Tape style={isLarge && styles.largeTape} />
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [frameStyle, pressed && pressedStyle]}>
      {content}
    </Pressable>
  ) : (
    <View style={frameStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: 3,
    backgroundColor: colors.print,
    ...shadows.print,
  },
  largeFrame: { gap: spacing.sm, padding: spacing.md },
  picture: { width: '100%', overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  largeTape: { top: -12, width: 96, height: 28 },
});
